import { type } from 'arktype';
import type { Handle, ItemResult, ListingRef, WriteOutcome } from '../connector.ts';
import { read } from '../replies.ts';
import { bodyOf, send, type TrendyolShop } from './client.ts';
import { barcodeOf, PRODUCTS, readListings, wasRejected } from './listings.ts';

/** A lost or expired batch reads as blank, and so may a new one for a moment. */
const BLANK_ANSWERS_BEFORE_GIVING_UP = 10;

const batchReport = type({
  'status?': 'string | null',
  'itemCount?': 'number | null',
  'items?': type({
    requestItem: { 'barcode?': 'string | null', 'product?': type({ 'barcode?': 'string | null' }).or('null') },
    'status?': 'string | null',
    'failureReasons?': 'string[] | null',
  })
    .array()
    .or('null'),
});

type Failure = { listing: ListingRef; reason: string };

function failedCreate({ listing: { sku }, reason }: Failure): ItemResult {
  return reason.includes('Aynı barkodlu bir ürününüz')
    ? { sku, outcome: 'exists' }
    : { sku, outcome: 'refused', reason };
}

/** Failures come as free text, so the listing itself tells one that is gone from one that is still in review. */
async function failedOffers(shop: TrendyolShop, failures: Failure[]): Promise<ItemResult[]> {
  const listings = failures.map(({ listing }) => listing);
  const states = new Map((await readListings(shop, listings)).map(({ sku, state }) => [sku, state]));
  return failures.map(({ listing: { sku }, reason }) => {
    if (!states.has(sku)) return { sku, outcome: 'missing' };
    const mayPassLater = states.get(sku) === 'in_review' || /dakika|minute/i.test(reason);
    return mayPassLater ? { sku, outcome: 'later', reason, afterMs: 60_000 } : { sku, outcome: 'refused', reason };
  });
}

async function reportOn(shop: TrendyolShop, batchId: string) {
  const reply = await send(shop, { path: `${PRODUCTS}/batch-requests/${batchId}`, quota: 'batches' });
  return read(batchReport, reply.status === 404 ? {} : bodyOf(reply));
}

/** A ticket names two batches when new and corrected products went together. */
export async function checkBatch(shop: TrendyolShop, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const reports = await Array.fromAsync(ticket.batchId?.split(',') ?? [], (batchId) => reportOn(shop, batchId));
  if (reports.some(({ status, itemCount, items }) => !status && !itemCount && !items?.length)) {
    const blanks = Number(ticket.blanks ?? 0) + 1;
    if (blanks >= BLANK_ANSWERS_BEFORE_GIVING_UP) return { results: [] };
    return { results: [], ticket: { ...ticket, blanks: String(blanks) } };
  }

  const items = reports.flatMap((report) => report.items ?? []);
  const byBarcode = new Map(items.map((item) => [item.requestItem.barcode ?? item.requestItem.product?.barcode, item]));
  const isCreate = ticket.kind === 'create';
  const results: ItemResult[] = [];
  const failures: Failure[] = [];
  for (const listing of waiting) {
    const item = byBarcode.get(barcodeOf(listing));
    // A correction carries no price or stock, so the product keeps those that it was first sent with.
    const outcome = isCreate && wasRejected(listing) ? 'exists' : 'accepted';
    if (item?.status === 'SUCCESS') results.push({ sku: listing.sku, outcome });
    if (item?.status === 'FAILED') failures.push({ listing, reason: item.failureReasons?.join('; ') || item.status });
  }
  results.push(...(isCreate ? failures.map(failedCreate) : await failedOffers(shop, failures)));
  // A price and stock batch has no status of its own: it ends when every item has one.
  const hasEnded = reports.every(({ status }) => status === 'COMPLETED') || results.length === waiting.length;
  return hasEnded ? { results } : { results, ticket };
}
