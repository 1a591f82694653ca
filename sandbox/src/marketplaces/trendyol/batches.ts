import { hash, randomUUID } from 'node:crypto';
import { type } from 'arktype';
import { type Request, Router } from 'express';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { takeDue } from '../common/queue.ts';
import { faultOf } from '../common/reading.ts';
import { type Gate, readBody, refusal } from './gate.ts';
import { productWrites, review } from './products.ts';
import type { Batch, Context, Seller, WriteKind } from './state.ts';

const REPEAT_WINDOW_MS = 15 * 60_000;
const RESULT_LIFE_MS = 4 * 3_600_000;
const envelope = type({ items: type('Record<string, unknown>').array().atLeastLength(1).atMostLength(1000) });

const BATCH_TYPES: Partial<Record<WriteKind, string>> = {
  create: 'ProductV2OnBoarding',
  offer: 'ProductInventoryUpdate',
  archive: 'ProductArchiveUpdate',
  delete: 'ProductDeletion',
};
const REPEAT_KEYS: Partial<Record<WriteKind, string>> = {
  create: 'batchRequest.recurring.product.create.not.allowed',
  offer: 'batchRequest.recurring.product.update.not.allowed',
};

/** Runs whatever has come due for a seller, batches and reviews in the order that they would have happened. */
export function batchRunner(context: Context) {
  const { clock } = context;
  const writes = productWrites(context);

  function reviewUpTo(seller: Seller, time: number): void {
    const due = takeDue(seller.reviews, ({ since }) => since + clock.scaled(REVIEW_DELAY_MS) <= time);
    for (const { product } of due) review(context, seller, product);
  }

  function forgetOlder(entries: Map<string, { queuedAt: number }>, lifeMs: number): void {
    for (const [key, { queuedAt }] of entries) {
      if (!clock.hasPassed(queuedAt, lifeMs)) return;
      entries.delete(key);
    }
  }

  return (seller: Seller): void => {
    for (const batch of takeDue(seller.queue, ({ queuedAt }) => clock.hasPassed(queuedAt, QUEUE_DELAY_MS))) {
      const at = Math.floor(batch.queuedAt + clock.scaled(QUEUE_DELAY_MS));
      reviewUpTo(seller, at);
      const seen = new Set<unknown>();
      batch.faults = batch.items.map((item) => {
        const key = item.barcode ?? item.contentId;
        if (seen.has(key)) return `Aynı barkod bir istekte birden fazla gönderilemez. Barkod: ${key}`;
        seen.add(key);
        return faultOf(() => writes[batch.kind](seller, item, at));
      });
    }
    reviewUpTo(seller, clock.now());
    forgetOlder(seller.batches, RESULT_LIFE_MS);
    forgetOlder(seller.recentBodies, REPEAT_WINDOW_MS);
  };
}

function batchView({ id, kind, queuedAt, items, faults }: Batch) {
  const results = (faults ?? []).map((fault, index) => {
    const item = items[index];
    const barcode = kind === 'create' ? String(item?.barcode).replaceAll(' ', '') : item?.barcode;
    return {
      requestItem:
        kind === 'offer'
          ? { ...item, updateRequestDate: new Date(queuedAt).toISOString() }
          : { barcode, product: { ...item, barcode } },
      status: fault ? 'FAILED' : 'SUCCESS',
      failureReasons: fault ? [fault] : [],
    };
  });
  return {
    batchRequestId: id,
    ...(kind !== 'offer' && { status: faults ? 'COMPLETED' : 'IN_PROGRESS' }),
    batchRequestType: BATCH_TYPES[kind] ?? 'ProductV2Update',
    sourceType: 'API',
    itemCount: items.length,
    failedItemCount: faults?.filter(Boolean).length ?? 0,
    creationDate: queuedAt,
    lastModification: queuedAt,
    items: results,
  };
}

export function batchRoutes({ clock, losesBatch }: Context, gate: Gate): Router {
  const enqueue = (kind: WriteKind) =>
    gate.seller(kind === 'offer' ? 'offers' : 'productWrite', (seller, req) => {
      const { items } = readBody(envelope, req);
      const queuedAt = clock.now();
      const repeatKey = REPEAT_KEYS[kind];
      if (repeatKey) {
        const digest = hash('sha256', kind + JSON.stringify(items));
        if (seller.recentBodies.has(digest)) {
          throw refusal(400, repeatKey, '15 dakika boyunca aynı isteği tekrarlı olarak atamazsınız!');
        }
        seller.recentBodies.set(digest, { queuedAt });
      }
      const batch = { id: `${randomUUID()}-${Math.floor(queuedAt / 1000)}`, kind, queuedAt, items, faults: null };
      seller.queue.push(batch);
      if (!losesBatch(seller.id)) seller.batches.set(batch.id, batch);
      return { batchRequestId: batch.id };
    });

  function result(seller: Seller, req: Request) {
    const batch = seller.batches.get(String(req.params.batchId));
    return batch ? batchView(batch) : { batchRequestId: req.params.batchId, items: [] };
  }

  const products = '/product/sellers/:sellerId/products';
  return Router()
    .post('/product/sellers/:sellerId/v2/products', enqueue('create'))
    .post(`${products}/unapproved-bulk-update`, enqueue('repair'))
    .post(`${products}/content-bulk-update`, enqueue('content'))
    .post(`${products}/variant-bulk-update`, enqueue('variant'))
    .post(`${products}/delivery-info-bulk-update`, enqueue('delivery'))
    .put(`${products}/archive-state`, enqueue('archive'))
    .delete(products, enqueue('delete'))
    .post('/inventory/sellers/:sellerId/products/price-and-inventory', enqueue('offer'))
    .get(`${products}/batch-requests/:batchId`, gate.seller('productRead', result));
}
