import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import type { ItemResult, ListingDraft, ListingRef, OfferUpdate, WriteOutcome } from '../connector.ts';
import type { Reply } from '../http.ts';
import { read, toLira } from '../replies.ts';
import { vetted } from '../results.ts';
import { bodyOf, send, type TrendyolShop } from './client.ts';
import { barcodeOf, PRODUCTS, readListings, wasRejected } from './listings.ts';

export const MAX_BATCH_ITEMS = 1000;
const MAX_STOCK = 20_000;
const REPEAT_WINDOW_MS = 15 * 60_000;

const receipt = type({ batchRequestId: 'string' });

const isRefusedRepeat = (reply: Reply) => !reply.ok && /batchRequest\.recurring|15 dakika boyunca/.test(reply.text);
const batchIdIn = (reply: Reply) => read(receipt, bodyOf(reply)).batchRequestId;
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

function contentOf(draft: ListingDraft) {
  return {
    barcode: barcodeOf(draft),
    title: draft.title,
    productMainId: draft.modelCode,
    brandId: Number(draft.brand.id),
    categoryId: Number(draft.category.id),
    stockCode: draft.sku,
    dimensionalWeight: draft.desi,
    description: draft.description,
    vatRate: draft.vatPct,
    origin: draft.attributes.find(({ name, value }) => name === 'Menşei' && /^[A-Z]{2}$/.test(value))?.value,
    images: draft.imageUrls.slice(0, 8).map((url) => ({ url })),
  };
}

const CREATE = {
  path: '/product/sellers/{seller}/v2/products',
  itemOf: (draft: ListingDraft) => ({
    ...contentOf(draft),
    quantity: Math.min(draft.stock, MAX_STOCK),
    listPrice: toLira(draft.price),
    salePrice: toLira(draft.price),
    attributes: draft.attributes.map(({ id, valueId, value }) => ({
      attributeId: Number(id),
      ...(valueId ? { attributeValueId: Number(valueId) } : { customAttributeValue: value }),
    })),
  }),
};

/** Sends a rejected product back to review. It wants every field, and names attributes otherwise than a create. */
const CORRECT = {
  path: `${PRODUCTS}/unapproved-bulk-update`,
  itemOf: (draft: ListingDraft) => ({
    ...contentOf(draft),
    attributes: draft.attributes.map(({ id, valueId, value }) => ({
      attributeId: Number(id),
      ...(valueId ? { attributeValueIds: [Number(valueId)] } : { attributeValue: value }),
    })),
  }),
};

async function afterRefusedRepeat(shop: TrendyolShop, drafts: ListingDraft[]): Promise<ItemResult[]> {
  const listed = new Set((await readListings(shop, drafts)).map(({ sku }) => sku));
  return drafts.map((draft) =>
    listed.has(draft.sku) ? { sku: draft.sku, outcome: 'exists' } : afterRepeatWindow(draft),
  );
}

export async function createListings(shop: TrendyolShop, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const { valid, results } = vetted(drafts, problemOf);
  // The seller may have corrected or deleted a rejected product in the panel since.
  const reviewed = await readListings(shop, valid.filter(wasRejected));
  const rejected = new Set(reviewed.filter(({ state }) => state === 'rejected').map(({ sku }) => sku));
  const batchIds: string[] = [];
  for (const [{ path, itemOf }, some] of Map.groupBy(valid, ({ sku }) => (rejected.has(sku) ? CORRECT : CREATE))) {
    const json = { items: some.map<object>(itemOf) };
    const reply = await send(shop, { method: 'POST', path, json, quota: 'productWrites' });
    if (isRefusedRepeat(reply)) results.push(...(await afterRefusedRepeat(shop, some)));
    else batchIds.push(batchIdIn(reply));
  }
  return { results, ...(batchIds.length > 0 && { ticket: { kind: 'create', batchId: batchIds.join() } }) };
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
  if (!isRefusedRepeat(first)) return { results: [], ticket: { kind: 'offers', batchId: batchIdIn(first) } };

  // Stock that goes 0, 5, 0 repeats a body, and the second zero cannot wait. A row for a barcode that no shop has
  // makes the body new, fails alone and touches no listing.
  const room = MAX_BATCH_ITEMS - 1;
  const second = await post([...items.slice(0, room), { barcode: `NONE${randomUUID()}`, quantity: 0 }]);
  if (isRefusedRepeat(second)) return { results: offers.map(afterRepeatWindow) };
  return {
    results: offers.slice(room).map(({ sku }) => ({ sku, outcome: 'later', reason: 'The batch was full', afterMs: 0 })),
    ticket: { kind: 'offers', batchId: batchIdIn(second) },
  };
}
