import { randomInt, randomUUID } from 'node:crypto';
import { divideRoundedUp, highestOf, type Minor } from '@reseller/core';
import { type } from 'arktype';
import type { Handle, ItemResult, ListingDraft, ListingRef, OfferUpdate, Shop, WriteOutcome } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { id, read, toLira } from '../replies.ts';
import { packSkus, unpackSkus } from '../results.ts';
import { anyCase, call, callOnce, type Keys } from './client.ts';
import { readListings } from './listings.ts';
import { prepareProducts } from './products.ts';

export const OFFERS_PER_REQUEST = 200;
const UNKNOWN_STOCK_CODE = '4000';
const STEP_DOWN = {
  outcome: 'later',
  reason: 'Çiçeksepeti lets a price fall by half at a time, so it is being lowered in steps',
  afterMs: 60_000,
} as const;

const receipt = anyCase.to({ batchid: 'string > 0' });
const failureReason = type({ 'message?': 'string | null', 'code?': id.or('null') }).or('string');
const batchItem = type({
  data: anyCase.to({ stockcode: id }),
  status: 'string.lower',
  'failureReasons?': failureReason.array().or('null'),
});
const batch = type({ 'itemCount?': 'number', 'items?': batchItem.array().or('null') });

export async function createListings(shop: Shop<Keys>, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const { products, refused } = await prepareProducts(shop, drafts);
  if (products.length === 0) return { results: refused };
  const reply = await call(shop, { method: 'POST', path: '/Products', quota: 'create' }, () => ({
    json: { products },
  }));
  return { results: refused, ticket: { kind: 'create', batchId: read(receipt, reply).batchid } };
}

/** The nearest to the wanted price that one update may reach. */
function reachablePrice({ price, previousPrice }: OfferUpdate): Minor {
  return previousPrice ? highestOf(price, divideRoundedUp(previousPrice, 2n)) : price;
}

/**
 * The same offers in a body that the platform has not seen, since stock that goes 0, 1, 0 cannot wait half an hour.
 * The added code belongs to no product and fails alone. A full request has no room for it, and is reordered.
 */
function reworded(items: object[]): object[] {
  if (items.length < OFFERS_PER_REQUEST) return [...items, { stockCode: `RETRY-${randomUUID()}`, stockQuantity: 0 }];
  const cut = randomInt(1, items.length);
  return [...items.slice(cut), ...items.slice(0, cut)];
}

export async function updateOffers(shop: Shop<Keys>, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const items = offers.map((offer) => ({
    stockCode: offer.sku,
    ...((offer.changed.stock || !offer.changed.price) && { stockQuantity: offer.stock }),
    ...(offer.changed.price && { salesPrice: toLira(reachablePrice(offer)) }),
  }));
  const endpoint = { method: 'PUT', path: '/Products/price-and-stock', quota: 'offers', repeatable: true } as const;
  const reply = await call(shop, endpoint, (isRetry) => ({ json: { items: isRetry ? reworded(items) : items } }));
  const stepped = offers.filter((offer) => offer.changed.price && reachablePrice(offer) !== offer.price);
  const batchId = read(receipt, reply).batchid;
  return { results: [], ticket: { kind: 'offers', batchId, stepped: packSkus(stepped) } };
}

function resultOf(sku: string, item: typeof batchItem.infer, isStep: boolean): ItemResult[] {
  if (item.status === 'success' || item.status === 'warning') {
    return [isStep ? { sku, ...STEP_DOWN } : { sku, outcome: 'accepted' }];
  }
  if (item.status !== 'failed') return [];
  const reasons = (item.failureReasons ?? []).map((it) => (typeof it === 'string' ? { message: it, code: null } : it));
  const reason = reasons.map(({ message }) => message).join('; ') || 'Çiçeksepeti gave no reason';
  const isUnknown = reasons.some(({ code }) => code === UNKNOWN_STOCK_CODE) || /olduğunuz kod bulunma/.test(reason);
  return [isUnknown ? { sku, outcome: 'missing' } : { sku, outcome: 'refused', reason }];
}

/** The wording for a stock code that is taken is not known, so the shop is asked about every failed create. */
async function adoptExisting(shop: Shop<Keys>, results: ItemResult[], waiting: ListingRef[]): Promise<ItemResult[]> {
  const failed = new Set(results.filter(({ outcome }) => outcome !== 'accepted').map(({ sku }) => sku));
  const suspects = waiting.filter(({ sku }) => failed.has(sku));
  const existing = new Set((await readListings(shop, suspects)).map(({ sku }) => sku));
  return results.map((result) => (existing.has(result.sku) ? { sku: result.sku, outcome: 'exists' } : result));
}

export async function checkBatch(shop: Shop<Keys>, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const path = `/Products/batch-status/${ticket.batchId}`;
  const reply = await callOnce(shop, { path, quota: 'batch' }).catch(caught('throttled', 'refused'));
  if (reply instanceof PlatformError) return { results: [], ...(reply.kind === 'throttled' && { ticket }) };
  const { items, itemCount = 0 } = read(batch, reply);
  const byCode = new Map(items?.map((item) => [item.data.stockcode.toUpperCase(), item]));
  const stepped = new Set(unpackSkus(ticket.stepped));
  const results = waiting.flatMap(({ sku }) => {
    const item = byCode.get(sku.toUpperCase());
    return item ? resultOf(sku, item, stepped.has(sku)) : [];
  });
  const isOpen = (items?.length ?? 0) < itemCount || items?.some(({ status }) => /pending|processing/.test(status));
  return {
    results: ticket.kind === 'create' ? await adoptExisting(shop, results, waiting) : results,
    ...(isOpen && results.length < waiting.length && { ticket }),
  };
}
