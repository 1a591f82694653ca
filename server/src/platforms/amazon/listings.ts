import { CURRENCY } from '@reseller/core';
import { type } from 'arktype';
import type { ItemResult, ListingRef, RemoteListing } from '../connector.ts';
import { amount, chunked, read } from '../replies.ts';
import { EAN, IDENTIFIERS_PER_SEARCH, searchCatalog } from './catalog.ts';
import { type AmazonShop, call, failureOf, listingsPath, MARKETPLACE_ID, send } from './client.ts';

/** A listing that Amazon has accepted cannot be found for some minutes. */
const APPEARS_WITHIN_MS = 3_600_000;
const MOST_SUSPECTS = 500;

export const Issues = type({ severity: 'string', message: 'string', 'messageId?': 'number' }).array();

export const errorsIn = (issues: typeof Issues.infer = []): string =>
  issues
    .filter(({ severity }) => severity === 'ERROR')
    .map(({ message }) => message)
    .join('; ')
    .slice(0, 500);

const Item = type({
  sku: 'string',
  'summaries?': type({ 'asin?': 'string', status: 'string[]' }).array(),
  'issues?': Issues,
  'offers?': type({ offerType: 'string', price: { currencyCode: 'string', amount } }).array(),
  'fulfillmentAvailability?': type({ fulfillmentChannelCode: 'string', 'quantity?': 'number' }).array(),
});
const Items = type({ items: Item.array() });

const QUERY = {
  marketplaceIds: MARKETPLACE_ID,
  issueLocale: 'tr_TR',
  includedData: 'summaries,issues,offers,fulfillmentAvailability',
};

export async function findListings(shop: AmazonShop, listings: ListingRef[]): Promise<Map<string, RemoteListing>> {
  // A search separates skus with commas, and cannot escape one.
  const skus = listings.map(({ sku }) => sku);
  const { alone = [], together = [] } = Object.groupBy(skus, (sku) => (sku.includes(',') ? 'alone' : 'together'));
  const items: (typeof Item.infer)[] = [];
  for (const some of chunked(together, IDENTIFIERS_PER_SEARCH)) {
    const query = { ...QUERY, identifiersType: 'SKU', identifiers: some.join(','), pageSize: IDENTIFIERS_PER_SEARCH };
    items.push(...read(Items, await call(shop, 'searchListingsItems', listingsPath(shop), { query })).items);
  }
  for (const sku of alone) {
    const reply = await send(shop, 'getListingsItem', listingsPath(shop, sku), { query: QUERY });
    if (reply.ok) items.push(read(Item, reply.json));
    else if (reply.status !== 404) throw failureOf(reply);
  }
  return new Map(items.map((item) => [item.sku, toListing(item)]));
}

/** The seller may use our sku for another item, so an offer that we are not known to have made must have our barcode. */
async function findOurs(shop: AmazonShop, listings: ListingRef[]): Promise<Map<string, RemoteListing>> {
  const found = await findListings(shop, listings);
  const asinOf = (sku: string) => found.get(sku)?.ids?.asin ?? '';
  const doubtful = listings.filter(({ sku, ids }) => asinOf(sku) && !ids.asin && !ids.submittedAt);
  const barcodes = doubtful.map(({ barcode }) => barcode).filter((barcode) => EAN.test(barcode));
  const asins = await searchCatalog(shop, barcodes);
  for (const { sku, barcode } of doubtful) if (!asins.get(barcode)?.has(asinOf(sku))) found.delete(sku);
  return found;
}

export async function readListings(shop: AmazonShop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const found = await findOurs(shop, listings);
  return listings.flatMap(({ sku, ids }): RemoteListing[] => {
    const listing = found.get(sku);
    if (listing) return [listing];
    return Date.now() - Date.parse(ids.submittedAt ?? '') < APPEARS_WITHIN_MS ? [{ sku, state: 'in_review' }] : [];
  });
}

/** A patch of a deleted listing is refused like any bad patch, so only looking for it tells the two apart. */
export async function withMissing(
  shop: AmazonShop,
  patched: ListingRef[],
  results: ItemResult[],
): Promise<ItemResult[]> {
  const refused = new Set(results.filter(({ outcome }) => outcome === 'refused').map(({ sku }) => sku));
  const suspects = patched.filter(({ sku }) => refused.has(sku)).slice(0, MOST_SUSPECTS);
  const gone = new Set(suspects.map(({ sku }) => sku));
  for (const { sku } of await readListings(shop, suspects)) gone.delete(sku);
  return results.map((result) => (gone.has(result.sku) ? { sku: result.sku, outcome: 'missing' } : result));
}

function toListing({ sku, summaries, issues, offers, fulfillmentAvailability }: typeof Item.infer): RemoteListing {
  const { asin, status = [] } = summaries?.[0] ?? {};
  const price = offers?.find((offer) => offer.offerType === 'B2C' && offer.price.currencyCode === CURRENCY)?.price;
  const stock = fulfillmentAvailability?.find((channel) => channel.fulfillmentChannelCode === 'DEFAULT')?.quantity;
  const listing = { sku, price: price?.amount, stock, ids: { submittedAt: '', ...(asin && { asin }) } };
  if (status.includes('BUYABLE')) return { ...listing, state: 'live' };
  const reason = errorsIn(issues);
  if (reason) return { ...listing, state: 'rejected', reason };
  // Nothing is buyable at stock 0.
  return { ...listing, state: stock === 0 ? 'live' : 'in_review' };
}
