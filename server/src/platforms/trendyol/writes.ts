import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import type { Handle, ItemResult, ListingDraft, ListingRef, OfferUpdate, WriteOutcome } from '../connector.ts';
import type { Reply } from '../http.ts';
import { read, toLira } from '../replies.ts';
import { vetted } from '../results.ts';
import { bodyOf, send, type TrendyolShop } from './client.ts';
import { barcodeOf, PRODUCTS, readListings } from './listings.ts';

export const MAX_BATCH_ITEMS = 1000;
const MAX_STOCK = 20_000;
const REPEAT_WINDOW_MS = 15 * 60_000;
/** A lost or expired batch reads as blank, and so may a new one for a moment. */
const BLANK_ANSWERS_BEFORE_GIVING_UP = 10;

const receipt = type({ batchRequestId: 'string' });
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

const isRefusedRepeat = (reply: Reply) => !reply.ok && /batchRequest\.recurring|15 dakika boyunca/.test(reply.text);
const ticketOf = (kind: 'create' | 'offers', reply: Reply): Handle => ({
  kind,
  batchId: read(receipt, bodyOf(reply)).batchRequestId,
});
const afterRepeatWindow = ({ sku }: ListingRef): ItemResult => ({
  sku,
  outcome: 'later',
  reason: 'Trendyol refuses the same request for 15 minutes',
  afterMs: REPEAT_WINDOW_MS,
});

function problemOf(draft: ListingDraft): string | undefined {
  if (!/^[\p{L}\d._-]{1,40}$/u.test(barcodeOf(draft)))
    return 'Trendyol needs a barcode of up to 40 letters, digits and . - _';
  if (draft.title.length > 100) return 'Trendyol needs a title of at most 100 characters';
  if (draft.sku.length > 100) return 'Trendyol needs a stock code of at most 100 characters';
  if (draft.description.length > 30_000) return 'Trendyol needs a description of at most 30,000 characters';
  if (![0, 1, 10, 20].includes(draft.vatPct)) return 'Trendyol needs a VAT rate of 0, 1, 10 or 20';
  if (!Number(draft.brand.id) || !Number(draft.category.id)) return 'Trendyol needs a mapped brand and category';
  if (draft.imageUrls.length === 0) return 'Trendyol needs a picture';
  return draft.price > 0n ? undefined : 'Trendyol needs a price above zero';
}

function productOf(draft: ListingDraft) {
  return {
    barcode: barcodeOf(draft),
    title: draft.title,
    productMainId: draft.modelCode,
    brandId: Number(draft.brand.id),
    categoryId: Number(draft.category.id),
    quantity: Math.min(draft.stock, MAX_STOCK),
    stockCode: draft.sku,
    dimensionalWeight: draft.desi,
    description: draft.description,
    listPrice: toLira(draft.price),
    salePrice: toLira(draft.price),
    vatRate: draft.vatPct,
    origin: draft.attributes.find(({ name, value }) => name === 'Menşei' && /^[A-Z]{2}$/.test(value))?.value,
    images: draft.imageUrls.slice(0, 8).map((url) => ({ url })),
    attributes: draft.attributes.map(({ id, valueId, value }) => ({
      attributeId: Number(id),
      ...(valueId ? { attributeValueId: Number(valueId) } : { customAttributeValue: value }),
    })),
  };
}

export async function createListings(shop: TrendyolShop, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const { valid, results } = vetted(drafts, problemOf);
  if (valid.length === 0) return { results };
  const reply = await send(shop, {
    method: 'POST',
    path: '/product/sellers/{seller}/v2/products',
    json: { items: valid.map(productOf) },
    quota: 'productWrites',
  });
  if (!isRefusedRepeat(reply)) return { results, ticket: ticketOf('create', reply) };

  const listed = new Set((await readListings(shop, valid)).map(({ sku }) => sku));
  for (const draft of valid) {
    results.push(listed.has(draft.sku) ? { sku: draft.sku, outcome: 'exists' } : afterRepeatWindow(draft));
  }
  return { results };
}

function offerItemOf(offer: OfferUpdate) {
  return {
    barcode: barcodeOf(offer),
    ...(offer.changed.stock && { quantity: Math.min(offer.stock, MAX_STOCK) }),
    ...(offer.changed.price && { salePrice: toLira(offer.price), listPrice: toLira(offer.price) }),
  };
}

export async function updateOffers(shop: TrendyolShop, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const post = (items: object[]) =>
    send(shop, {
      method: 'POST',
      path: '/inventory/sellers/{seller}/products/price-and-inventory',
      json: { items },
      quota: 'offers',
    });
  const items = offers.map(offerItemOf);
  const first = await post(items);
  if (!isRefusedRepeat(first)) return { results: [], ticket: ticketOf('offers', first) };

  // Stock that goes 0, 5, 0 repeats a body, and the second zero cannot wait. A row for a barcode that no shop has
  // makes the body new, fails alone and touches no listing.
  const room = MAX_BATCH_ITEMS - 1;
  const second = await post([...items.slice(0, room), { barcode: `NONE${randomUUID()}`, quantity: 0 }]);
  if (isRefusedRepeat(second)) return { results: offers.map(afterRepeatWindow) };
  return {
    results: offers.slice(room).map(({ sku }) => ({ sku, outcome: 'later', reason: 'The batch was full', afterMs: 0 })),
    ticket: ticketOf('offers', second),
  };
}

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

export async function checkBatch(shop: TrendyolShop, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const reply = await send(shop, { path: `${PRODUCTS}/batch-requests/${ticket.batchId}`, quota: 'batches' });
  const report = read(batchReport, reply.status === 404 ? {} : bodyOf(reply));
  if (!report.status && !report.itemCount && !report.items?.length) {
    const blanks = Number(ticket.blanks ?? 0) + 1;
    if (blanks >= BLANK_ANSWERS_BEFORE_GIVING_UP) return { results: [] };
    return { results: [], ticket: { ...ticket, blanks: String(blanks) } };
  }

  const byBarcode = new Map(
    report.items?.map((item) => [item.requestItem.barcode ?? item.requestItem.product?.barcode, item]),
  );
  const results: ItemResult[] = [];
  const failures: Failure[] = [];
  for (const listing of waiting) {
    const item = byBarcode.get(barcodeOf(listing));
    if (item?.status === 'SUCCESS') results.push({ sku: listing.sku, outcome: 'accepted' });
    if (item?.status === 'FAILED') failures.push({ listing, reason: item.failureReasons?.join('; ') || item.status });
  }
  results.push(...(ticket.kind === 'create' ? failures.map(failedCreate) : await failedOffers(shop, failures)));
  // A price and stock batch has no status of its own: it ends when every item has one.
  return report.status === 'COMPLETED' || results.length === waiting.length ? { results } : { results, ticket };
}
