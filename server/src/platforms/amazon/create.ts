import { type } from 'arktype';
import type { ItemResult, ListingDraft, RemoteListing, WriteOutcome } from '../connector.ts';
import { allRows } from '../paging.ts';
import { chunked, read } from '../replies.ts';
import { refused, vetted } from '../results.ts';
import { type AmazonShop, call, MARKETPLACE_ID, pagesOf } from './client.ts';
import { submitFeed, submittedNow } from './feeds.ts';
import { findListings, IDENTIFIERS_PER_SEARCH } from './listings.ts';
import { availability, MOST_SINGLE_CALLS, purchasableOffer, submitOne } from './offers.ts';

const HANDLING_DAYS = 2;
const MAX_SKU_LENGTH = 40;
const EAN = /^\d{13}$/;

const CatalogPage = type({
  items: type({
    asin: 'string',
    'identifiers?': type({ identifiers: type({ identifier: 'string' }).array() }).array(),
  }).array(),
});
const Restrictions = type({ restrictions: type({ 'reasons?': type({ message: 'string' }).array() }).array() });

type Match = { draft: ListingDraft; asin: string };

/** Makes offers on pages that Amazon's catalog has. A page of our own would need its product type's attributes. */
export async function createListings(shop: AmazonShop, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const { valid: sendable, results } = vetted(drafts, problemOf);
  const asinsByBarcode = await searchCatalog(
    shop,
    sendable.map(({ barcode }) => barcode),
  );
  // A put overwrites whatever the seller has under that sku.
  const held = await findListings(shop, sendable);

  const matches: Match[] = [];
  for (const draft of sendable) {
    const verdict = judge(draft, [...(asinsByBarcode.get(draft.barcode) ?? [])], held.get(draft.sku));
    if ('outcome' in verdict) results.push(verdict);
    else matches.push(verdict);
  }
  if (matches.length <= MOST_SINGLE_CALLS) {
    for (const match of matches) results.push(await putOne(shop, match));
    return { results };
  }
  const messages = matches.map((match) => ({ sku: match.draft.sku, operationType: 'UPDATE', ...listingOf(match) }));
  const feed = await submitFeed(shop, messages);
  return { ...feed, results: [...results, ...feed.results] };
}

/** Either would fail a search for twenty. */
function problemOf({ sku, barcode }: ListingDraft): string | undefined {
  if (sku.length > MAX_SKU_LENGTH) return `Amazon takes a SKU of at most ${MAX_SKU_LENGTH} characters`;
  return EAN.test(barcode) ? undefined : 'Amazon needs a barcode of 13 digits';
}

function judge(draft: ListingDraft, asins: string[], held: RemoteListing | undefined): Match | ItemResult {
  const { sku, barcode } = draft;
  const heldAsin = held?.ids?.asin;
  if (heldAsin && !asins.includes(heldAsin))
    return refused(sku, `The SKU ${sku} is in use for another item (${heldAsin})`);
  // A rejected offer is mended by sending it again.
  if (held && held.state !== 'rejected') return { sku, outcome: 'exists', ids: held.ids };

  const [asin, ...others] = asins;
  if (!asin)
    return refused(sku, `Amazon's catalog has no item with the barcode ${barcode}. Add it in Seller Central first`);
  if (others.length > 0)
    return refused(sku, `The barcode ${barcode} matches several items on Amazon: ${asins.join(', ')}`);
  return { draft, asin };
}

async function searchCatalog(shop: AmazonShop, barcodes: string[]): Promise<Map<string, Set<string>>> {
  const asins = new Map<string, Set<string>>();
  for (const some of chunked([...new Set(barcodes)], IDENTIFIERS_PER_SEARCH)) {
    const query = {
      marketplaceIds: MARKETPLACE_ID,
      identifiersType: 'EAN',
      identifiers: some.join(','),
      includedData: 'identifiers',
      pageSize: IDENTIFIERS_PER_SEARCH,
    };
    const pages = pagesOf(
      (pageToken) => call(shop, 'searchCatalogItems', '/catalog/2022-04-01/items', { query: { ...query, pageToken } }),
      (page) => read(CatalogPage, page).items,
    );
    for (const { asin, identifiers = [] } of await allRows(pages)) {
      for (const { identifier } of identifiers.flatMap((market) => market.identifiers)) {
        // The same code also comes as a 12-digit UPC or a 14-digit GTIN.
        const barcode = identifier.replace(/^0+/, '').padStart(13, '0');
        asins.set(barcode, (asins.get(barcode) ?? new Set<string>()).add(asin));
      }
    }
  }
  return asins;
}

async function putOne(shop: AmazonShop, match: Match): Promise<ItemResult> {
  const { sku } = match.draft;
  const reply = await call(shop, 'getListingsRestrictions', '/listings/2021-08-01/restrictions', {
    query: {
      asin: match.asin,
      sellerId: shop.keys.sellerId,
      marketplaceIds: MARKETPLACE_ID,
      conditionType: 'new_new',
      reasonLocale: 'tr_TR',
    },
  });
  const [restriction] = read(Restrictions, reply).restrictions.flatMap(({ reasons = [] }) => reasons);
  if (restriction) return refused(sku, restriction.message);
  const result = await submitOne(shop, 'PUT', sku, listingOf(match));
  return result.outcome === 'accepted' ? { ...result, ids: { asin: match.asin, ...submittedNow() } } : result;
}

function listingOf({ draft, asin }: Match) {
  return {
    productType: 'PRODUCT',
    requirements: 'LISTING_OFFER_ONLY',
    attributes: {
      merchant_suggested_asin: [{ value: asin, marketplace_id: MARKETPLACE_ID }],
      condition_type: [{ value: 'new_new', marketplace_id: MARKETPLACE_ID }],
      purchasable_offer: purchasableOffer(draft),
      fulfillment_availability: [{ ...availability(draft), lead_time_to_ship_max_days: HANDLING_DAYS }],
    },
  };
}
