import { ArkErrors, type } from 'arktype';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { toKurus, toLira } from '../common/money.ts';
import { asinsOf, restrictionOf, titleOf } from './catalog.ts';
import { money, timeText } from './protocol.ts';
import { type Issue, type Listing, MARKETPLACE_ID, type OfferChange, type Seller, type Visit } from './seller.ts';

const MAX_SKU_LENGTH = 40;

export const patchList = type({
  op: "'add' | 'replace' | 'merge' | 'delete'",
  path: 'string',
  'value?': 'object[]',
}).array();

const ourMarketplace = type.enumerated(MARKETPLACE_ID);
const knownAttributes = type({
  'merchant_suggested_asin?': [{ value: 'string', 'marketplace_id?': ourMarketplace }],
  'externally_assigned_product_identifier?': [{ type: 'string', value: 'string' }],
  'condition_type?': [{ value: "'new_new'", 'marketplace_id?': ourMarketplace }],
  'purchasable_offer?': [
    {
      'marketplace_id?': ourMarketplace,
      'currency?': "'TRY'",
      our_price: [{ schedule: [{ value_with_tax: 'number > 0' }] }],
    },
  ],
  'fulfillment_availability?': [
    {
      fulfillment_channel_code: "'DEFAULT'",
      'quantity?': 'number.integer >= 0',
      'lead_time_to_ship_max_days?': '0 <= number.integer <= 120',
    },
  ],
});

/** A submission after the first checks: refused when it has issues. */
export interface Checked {
  issues: Issue[];
  change: OfferChange;
}

function issue(code: string, category: string, attribute: string, message: string): Issue {
  return { code, severity: 'ERROR', message, attributeNames: [attribute], categories: [category] };
}

const missing = (name: string) => issue('90220', 'MISSING_ATTRIBUTE', name, `'${name}' is required but not supplied.`);

const invalid = (name: string, message: string): Checked => ({
  issues: [issue('4000001', 'INVALID_ATTRIBUTE', name, message)],
  change: {},
});

function checkAttributes(seller: Seller, given: object, keepsHandlingDays: boolean): Checked {
  const attributes = knownAttributes(given);
  if (attributes instanceof ArkErrors) return invalid(String(attributes.issues[0]?.path[0]), attributes.summary);
  const barcode = attributes.externally_assigned_product_identifier?.[0].value;
  const price = attributes.purchasable_offer?.[0].our_price[0].schedule[0].value_with_tax;
  const availability = attributes.fulfillment_availability?.[0];
  const change = {
    asin: attributes.merchant_suggested_asin?.[0].value ?? asinsOf(seller, barcode ?? '')[0],
    priceKurus: price === undefined ? undefined : toKurus(price),
    stock: availability?.quantity,
    handlingDays: availability && (availability.lead_time_to_ship_max_days ?? (keepsHandlingDays ? undefined : null)),
  };
  return { issues: [], change };
}

/** A put replaces the listing: what it leaves out is emptied. */
export function checkPut(seller: Seller, sku: string, attributes: object, requirements = 'LISTING'): Checked {
  if (sku.length > MAX_SKU_LENGTH) return invalid('sku', 'A SKU has at most 40 characters.');
  const { issues, change } = checkAttributes(seller, attributes, false);
  if (issues.length > 0) return { issues, change };
  if (requirements !== 'LISTING_OFFER_ONLY') issues.push(missing('item_name'));
  if (!change.asin) issues.push(missing('merchant_suggested_asin'));
  if (!('condition_type' in attributes)) issues.push(missing('condition_type'));
  const { asin, priceKurus = 0n, stock = 0, handlingDays = null } = change;
  return { issues, change: { asin, priceKurus, stock, handlingDays } };
}

export function checkPatches(seller: Seller, sku: string, patches: typeof patchList.infer): Checked {
  if (!seller.listings.has(sku)) return { issues: [missing('merchant_suggested_asin')], change: {} };
  const attributes = new Map<string, unknown>();
  for (const { op, path, value } of patches) {
    const name = /^\/attributes\/(\w+)$/.exec(path)?.[1];
    if (!name) return invalid(path, 'Only top-level attributes can be patched.');
    if (op === 'delete' || !value) return invalid(name, `'${name}' needs a value.`);
    attributes.set(name, value);
  }
  const merges = patches.some(({ op, path }) => op === 'merge' && path.endsWith('fulfillment_availability'));
  const checked = checkAttributes(seller, Object.fromEntries(attributes), merges);
  return { ...checked, change: { ...checked.change, asin: undefined } };
}

export function deleteListing(seller: Seller, sku: string): void {
  const listing = seller.listings.get(sku);
  if (listing && seller.listingsByAsin.get(listing.asin) === listing) seller.listingsByAsin.delete(listing.asin);
  seller.listings.delete(sku);
}

/** Only a change that names an ASIN makes a listing. */
export function applyChange(seller: Seller, sku: string, change: OfferChange, at: number): void {
  const blank = { sku, asin: '', priceKurus: 0n, stock: 0, handlingDays: null, createdAt: at, updatedAt: at };
  const listing: Listing | undefined = seller.listings.get(sku) ?? (change.asin ? blank : undefined);
  if (!listing) return;
  if (change.asin && change.asin !== listing.asin) deleteListing(seller, sku);
  listing.asin = change.asin ?? listing.asin;
  listing.priceKurus = change.priceKurus ?? listing.priceKurus;
  listing.stock = change.stock ?? listing.stock;
  if (change.handlingDays !== undefined) listing.handlingDays = change.handlingDays;
  listing.updatedAt = at;
  seller.listings.set(sku, listing);
  seller.listingsByAsin.set(listing.asin, listing);
}

export const isVisible = ({ clock }: Visit, listing: Listing): boolean =>
  clock.hasPassed(listing.createdAt, QUEUE_DELAY_MS);

const isReviewed = ({ clock }: Visit, listing: Listing) => clock.hasPassed(listing.createdAt, REVIEW_DELAY_MS);

/** An offer has no title of its own, so its SKU is what gets it banned. */
function reviewIssues(seller: Seller, { sku, asin }: Listing): Issue[] {
  const reason = sku.includes('YASAKLI') ? 'This product is prohibited.' : restrictionOf(seller, asin)?.message;
  return reason ? [issue('18304', 'QUALIFICATION_REQUIRED', 'merchant_suggested_asin', reason)] : [];
}

export const isOnSale = (visit: Visit, listing: Listing): boolean =>
  isReviewed(visit, listing) && listing.priceKurus > 0n && reviewIssues(visit.seller, listing).length === 0;

export function listingBlocks(visit: Visit, listing: Listing) {
  const { asin, priceKurus, stock, handlingDays } = listing;
  const marketplaceId = MARKETPLACE_ID;
  const liveStatus = stock > 0 ? ['BUYABLE', 'DISCOVERABLE'] : ['DISCOVERABLE'];
  const our_price = [{ schedule: [{ value_with_tax: toLira(priceKurus) }] }];
  return {
    summaries: [
      {
        marketplaceId,
        asin,
        productType: 'HOME',
        itemName: titleOf(asin),
        status: isOnSale(visit, listing) ? liveStatus : [],
        createdDate: timeText(listing.createdAt),
        lastUpdatedDate: timeText(listing.updatedAt),
      },
    ],
    attributes: {
      merchant_suggested_asin: [{ value: asin, marketplace_id: marketplaceId }],
      condition_type: [{ value: 'new_new', marketplace_id: marketplaceId }],
      purchasable_offer: [{ marketplace_id: marketplaceId, currency: 'TRY', audience: 'ALL', our_price }],
      fulfillment_availability: [
        { fulfillment_channel_code: 'DEFAULT', quantity: stock, lead_time_to_ship_max_days: handlingDays ?? undefined },
      ],
    },
    issues: isReviewed(visit, listing) ? reviewIssues(visit.seller, listing) : [],
    offers: priceKurus > 0n ? [{ marketplaceId, offerType: 'B2C', price: money(priceKurus) }] : [],
    fulfillmentAvailability: [{ fulfillmentChannelCode: 'DEFAULT', quantity: stock }],
  };
}
