import { type } from 'arktype';
import type { ListingRef, RemoteListing } from '../connector.ts';
import { amount, chunked, read } from '../replies.ts';
import { readBarcodes, readReviews } from './catalog.ts';
import { call, type HepsiburadaShop, merchantSkuOf } from './client.ts';

export const LISTINGS = '/listings/merchantid/{merchant}';
export const STOCK_IS_THEIRS = "Hepsiburada's own warehouse holds this listing's stock";

const SKUS_PER_FILTER = 50;

const listingRow = type({
  hepsiburadaSku: 'string',
  merchantSku: 'string',
  price: amount,
  availableStock: 'number',
  'isSalable?': 'boolean | null',
  'deactivationReasons?': 'string[] | null',
  'isSuspended?': 'boolean | null',
  'isLocked?': 'boolean | null',
  'lockReasons?': 'string[] | null',
  'isFrozen?': 'boolean | null',
  'freezeReasons?': 'string[] | null',
  'isFulfilledByHB?': 'boolean | null',
});
export const listingPage = type({ totalCount: 'number', 'listings?': listingRow.array().or('null') });

function pauseReasonOf(row: typeof listingRow.infer): string | undefined {
  if (row.isLocked) return row.lockReasons?.join(', ') || 'Locked by Hepsiburada';
  if (row.isFrozen) return row.freezeReasons?.join(', ') || 'Frozen by Hepsiburada';
  if (row.isSuspended) return 'Suspended on Hepsiburada';
  if (row.isFulfilledByHB) return STOCK_IS_THEIRS;
  const isOffSaleWithAnOffer = row.isSalable === false && row.price > 0n && row.availableStock > 0;
  return isOffSaleWithAnOffer ? row.deactivationReasons?.join(', ') || 'Taken off sale on Hepsiburada' : undefined;
}

async function readOffers(shop: HepsiburadaShop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const found: RemoteListing[] = [];
  for (const some of chunked(listings, SKUS_PER_FILTER)) {
    const skus = new Map(some.map((listing) => [merchantSkuOf(listing), listing.sku]));
    const query = { offset: 0, limit: 100, merchantSkuList: [...skus.keys()].join(',') };
    const page = read(listingPage, await call(shop, 'listing', { path: LISTINGS, query }));
    for (const row of page.listings ?? []) {
      const sku = skus.get(row.merchantSku.toUpperCase());
      if (!sku) continue;
      const reason = pauseReasonOf(row);
      found.push({
        sku,
        state: reason ? 'paused' : 'live',
        reason,
        price: row.price,
        stock: row.availableStock,
        ids: { hbSku: row.hepsiburadaSku, warehouse: row.isFulfilledByHB ? 'hepsiburada' : 'seller' },
      });
    }
  }
  return found;
}

export async function readListings(shop: HepsiburadaShop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const offers = await readOffers(shop, listings);
  const listed = new Set(offers.map(({ sku }) => sku));
  const unlisted = listings.filter(({ sku }) => !listed.has(sku));
  const reviews = await readReviews(shop, unlisted);
  // An accepted product with no listing was either accepted just now, or had its listing deleted.
  const accepted = new Set(reviews.filter(({ state }) => state === 'live').map(({ sku }) => sku));
  const justListed = await readOffers(
    shop,
    unlisted.filter(({ sku }) => accepted.has(sku)),
  );
  const found = [...offers, ...justListed, ...reviews.filter(({ sku }) => !accepted.has(sku))];
  // A barcode costs a call, so it is read only where we neither imported the product nor have adopted its listing.
  const foundSkus = new Set(found.map(({ sku }) => sku));
  const doubtful = listings.filter(({ sku, ids }) => foundSkus.has(sku) && !ids.isImported && !ids.warehouse);
  const barcodes = await readBarcodes(shop, doubtful);
  return found.map((remote) => ({ ...remote, barcode: barcodes.get(remote.sku) }));
}
