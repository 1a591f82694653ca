import { type } from 'arktype';
import type { ItemResult, ListingDraft, RemoteListing, WriteOutcome } from '../connector.ts';
import { read } from '../replies.ts';
import { refused, skuTaken, vetted } from '../results.ts';
import { EAN, searchCatalog } from './catalog.ts';
import { type AmazonShop, call, MARKETPLACE_ID } from './client.ts';
import { submitFeed, submittedNow } from './feeds.ts';
import { findListings } from './listings.ts';
import { availability, MOST_SINGLE_CALLS, purchasableOffer, submitOne } from './offers.ts';

const HANDLING_DAYS = 2;
const MAX_SKU_LENGTH = 40;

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
    return skuTaken(sku, `The SKU ${sku} is in use for another item (${heldAsin})`);
  // A rejected offer is mended by sending it again.
  if (held && held.state !== 'rejected') return { sku, outcome: 'exists', ids: held.ids };

  const [asin, ...others] = asins;
  if (!asin)
    return refused(sku, `Amazon's catalog has no item with the barcode ${barcode}. Add it in Seller Central first`);
  if (others.length > 0)
    return refused(sku, `The barcode ${barcode} matches several items on Amazon: ${asins.join(', ')}`);
  return { draft, asin };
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
