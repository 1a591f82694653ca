import { type } from 'arktype';
import type { BuyboxStanding, ListingRef, RemoteListing } from '../connector.ts';
import { numberedPages } from '../paging.ts';
import { amount, chunked, id, percent, read } from '../replies.ts';
import { call, callList, type TrendyolShop } from './client.ts';

export const PRODUCTS = '/product/sellers/{seller}/products';

const BARCODES_PER_FILTER = 50;
/** Up to this many are asked for one by one; for more, the whole unapproved list costs fewer calls. */
const FEW_BARCODES = 2;
const UNAPPROVED_PAGE_SIZE = 1000;
const NUMBERED_PAGES = 10;

/** Trendyol drops a barcode's spaces, and knows it only in that form from then on. */
export const barcodeOf = ({ barcode }: ListingRef): string => barcode.replaceAll(' ', '');

/** Whether any read-back has found it rejected. It spares a create from asking about every product. */
export const wasRejected = ({ ids }: ListingRef): boolean => ids.rejected !== undefined;

const approvedVariant = type({
  barcode: 'string',
  'commission?': percent.or('null'),
  'price?': type({ 'salePrice?': amount.or('null') }).or('null'),
  'stock?': type({ 'quantity?': 'number | null' }).or('null'),
  'locked?': 'boolean | null',
  'lockReason?': 'string | null',
  'archived?': 'boolean | null',
  'blacklisted?': 'boolean | null',
});
export const approvedPage = type({ content: type({ contentId: id, variants: approvedVariant.array() }).array() });

const unapprovedRow = type({
  barcode: 'string',
  'status?': 'string | null',
  'rejectReasonDetails?': type({ 'rejectReason?': 'string | null', 'rejectReasonDetail?': 'string | null' })
    .array()
    .or('null'),
});
const unapprovedPage = type({
  content: unapprovedRow.array(),
  'totalPages?': 'number',
  'nextPageToken?': 'string | null',
});

/** By barcode. */
type Found = Map<string, Omit<RemoteListing, 'sku'>>;

function pauseReasonOf(variant: typeof approvedVariant.infer): string | undefined {
  if (variant.locked) return variant.lockReason || 'Locked by Trendyol';
  if (variant.blacklisted) return 'Blacklisted by Trendyol';
  return variant.archived ? 'Archived on Trendyol' : undefined;
}

async function findApproved(shop: TrendyolShop, barcodes: string[], found: Found): Promise<void> {
  for (const some of chunked(barcodes, BARCODES_PER_FILTER)) {
    const query = { barcodes: some.join(','), page: 0, size: 100 };
    const page = read(approvedPage, await callList(shop, { path: `${PRODUCTS}/approved`, query, quota: 'listings' }));
    for (const { contentId, variants } of page.content) {
      for (const variant of variants) {
        const reason = pauseReasonOf(variant);
        found.set(variant.barcode, {
          state: reason ? 'paused' : 'live',
          reason,
          price: variant.price?.salePrice ?? undefined,
          stock: variant.stock?.quantity ?? undefined,
          commissionBps: variant.commission ?? undefined,
          ids: { contentId },
        });
      }
    }
  }
}

function reviewOf({ status, rejectReasonDetails }: typeof unapprovedRow.infer): Omit<RemoteListing, 'sku'> {
  const reason = rejectReasonDetails
    ?.map((detail) => [detail.rejectReason, detail.rejectReasonDetail].filter(Boolean).join(': '))
    .join('; ');
  const isRejected = status ? status === 'rejected' : Boolean(reason);
  return isRejected ? { state: 'rejected', reason, ids: { rejected: 'once' } } : { state: 'in_review' };
}

/** Never filtered by status or date, which has hidden waiting products. */
async function findUnapproved(shop: TrendyolShop, barcode: string | undefined, found: Found): Promise<void> {
  let nextPageToken: string | undefined;
  const pages = numberedPages(async (page) => {
    const query = { barcode, size: UNAPPROVED_PAGE_SIZE, ...(page < NUMBERED_PAGES ? { page } : { nextPageToken }) };
    const body = await callList(shop, { path: `${PRODUCTS}/unapproved`, query, quota: 'listings' });
    const { content, totalPages, nextPageToken: token } = read(unapprovedPage, body);
    nextPageToken = token ?? undefined;
    return { rows: content, isLast: content.length < UNAPPROVED_PAGE_SIZE || page + 1 === totalPages };
  });
  for await (const rows of pages) {
    for (const row of rows) if (!found.has(row.barcode)) found.set(row.barcode, reviewOf(row));
  }
}

export async function readListings(shop: TrendyolShop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const found: Found = new Map();
  const unseen = () => listings.map(barcodeOf).filter((barcode) => !found.has(barcode));
  await findApproved(shop, unseen(), found);
  const unapproved = unseen();
  if (unapproved.length > FEW_BARCODES) await findUnapproved(shop, undefined, found);
  else for (const barcode of unapproved) await findUnapproved(shop, barcode, found);
  // A product approved between the two reads was in neither list.
  await findApproved(shop, unseen(), found);
  return listings.flatMap((listing) => {
    const remote = found.get(barcodeOf(listing));
    return remote ? { ...remote, sku: listing.sku } : [];
  });
}

const buyboxReply = type({
  buyboxInfo: type({
    barcode: 'string',
    'buyboxOrder?': 'number | null',
    'buyboxPrice?': amount.or('null'),
    'hasMultipleSeller?': 'boolean | null',
    'secondBuyboxPrice?': amount.or('null'),
  }).array(),
});

export async function buybox(shop: TrendyolShop, listings: ListingRef[]): Promise<BuyboxStanding[]> {
  const body = await call(shop, {
    method: 'POST',
    path: `${PRODUCTS}/buybox-information`,
    json: { barcodes: listings.map(barcodeOf) },
    quota: 'productWrites',
    repeatable: true,
  });
  const byBarcode = new Map(read(buyboxReply, body).buyboxInfo.map((info) => [info.barcode, info]));
  return listings.flatMap((listing) => {
    const info = byBarcode.get(barcodeOf(listing));
    if (!info?.buyboxOrder || !info.buyboxPrice) return [];
    const holdsBox = info.buyboxOrder === 1;
    const hasRivals = !holdsBox || Boolean(info.hasMultipleSeller);
    const runnerUpPrice = (hasRivals && info.secondBuyboxPrice) || null;
    return { sku: listing.sku, holdsBox, bestPrice: info.buyboxPrice, hasRivals, runnerUpPrice };
  });
}
