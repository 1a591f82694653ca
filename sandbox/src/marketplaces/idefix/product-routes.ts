import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import { type Request, Router } from 'express';
import { QUEUE_DELAY_MS } from '../../clock.ts';
import { queryText } from '../common/http.ts';
import { toLira } from '../common/money.ts';
import { taxonomy } from './lookups.ts';
import { answer, type Context, DAY_MS, type Handler, paged, read, refusal, zonedTime } from './protocol.ts';
import type { Batch, PoolItem, Seller, Submission, Work } from './state.ts';
import { fastListing, newProduct, openForSale } from './writes.ts';

const MAX_ITEMS = 200;
const BATCHES_KEPT = 1000;

const createBody = type({ products: newProduct.array().atLeastLength(1).atMostLength(MAX_ITEMS) });
const fastBody = type({ items: fastListing.array().atLeastLength(1).atMostLength(MAX_ITEMS) });
const barcodesBody = type({ items: type({ barcode: 'string' }).array().atLeastLength(1).atMostLength(MAX_ITEMS) });

const toPoolItem = (sent: Submission): PoolItem => ({ sent, status: 'created', reference: null, pooledAt: 0 });

function poolRow({ switches }: Seller, { sent, status, reference, failure, match }: PoolItem) {
  const shapes = { object: { message: failure }, array: [failure], string: failure };
  return {
    ...sent,
    status,
    reference,
    failureReasons: failure ? shapes[switches.failureShape] : null,
    matchedProduct: match
      ? { name: match.title, brand: taxonomy.brands.get(match.brandId)?.name, slug: `urun-p-${match.barcode}` }
      : null,
  };
}

function batchReply(batch: Batch) {
  const rows =
    batch.kind === 'inventory'
      ? batch.items.map(({ sent, status, failure }) => ({ ...sent, status, failureReasons: failure ?? null }))
      : batch.items.map((item) => poolRow(batch.seller, item));
  return {
    batchRequestId: batch.id,
    status: batch.done ? 'completed' : 'created',
    createdAt: zonedTime(batch.createdAt),
    lastUpdatedAt: zonedTime(batch.done ? batch.dueAt : batch.createdAt),
    completedAt: batch.done ? zonedTime(batch.dueAt) : null,
    [batch.kind === 'create' ? 'products' : 'items']: rows,
  };
}

const resultOf = (kind: Batch['kind']) =>
  answer((seller, req) => {
    const batch = seller.batches.get(String(req.params.id));
    if (batch?.kind !== kind) throw refusal(kind === 'create' ? 'NO_BATCH_ID_EXIST' : 'BATCH_NOT_EXIST');
    return batchReply(batch);
  });

const listPool: Handler = (seller, req) => {
  const barcode = queryText(req, 'barcode');
  const state = queryText(req, 'state');
  const items = Iterator.from(barcode ? [seller.pool.get(barcode)] : seller.pool.values())
    .filter((item) => item !== undefined)
    .filter(({ status }) => !state || status === state);
  return { products: paged(req, items, seller.pool.size, (item) => poolRow(seller, item)).items };
};

const listInventory: Handler = ({ inventory }, req) =>
  paged(req, inventory.values(), inventory.size, ({ sent, price, comparePrice, stock }) => ({
    barcode: sent.barcode,
    stockCode: sent.vendorStockCode,
    price: toLira(price ?? 0n),
    comparePrice: toLira(comparePrice),
    inventoryQuantity: stock,
  }));

function awaitingSeller(seller: Seller, req: Request): PoolItem[] {
  return read(barcodesBody, req).items.map(({ barcode }) => {
    const item = seller.pool.get(barcode);
    if (item?.status !== 'waiting_vendor_approve')
      throw refusal(item ? 'PRODUCT_NOT_WAITING_APPROVE' : 'PRODUCT_NOT_FOUND');
    return item;
  });
}

const declineMatches: Handler = (seller, req) => {
  for (const item of awaitingSeller(seller, req)) item.status = 'vendor_declined';
};

export function productRoutes({ state, clock, losesBatch }: Context): Router {
  const enqueue = (workOf: (req: Request) => Work) =>
    answer((seller, req) => {
      const createdAt = clock.now();
      const dueAt = createdAt + clock.scaled(QUEUE_DELAY_MS);
      const batch = { ...workOf(req), id: randomUUID(), seller, createdAt, dueAt, done: false };
      state.queue.push(batch);
      if (!losesBatch(seller.id)) seller.batches.set(batch.id, batch);
      const [oldestId] = seller.batches.keys();
      if (oldestId && seller.batches.size > BATCHES_KEPT) seller.batches.delete(oldestId);
      return batchReply(batch);
    });

  const create = enqueue((req) => ({ kind: 'create', items: read(createBody, req).products.map(toPoolItem) }));
  const listFast = enqueue((req) => ({
    kind: 'fast',
    // The catalogue supplies these three at intake.
    items: read(fastBody, req).items.map((sent) => toPoolItem({ ...sent, brandId: 0, categoryId: 0, vatRate: 0 })),
  }));
  const uploadInventory = enqueue((req) => ({
    kind: 'inventory',
    items: read(barcodesBody, req).items.map((sent) => ({ sent, status: 'created' })),
  }));

  const approveMatches: Handler = (seller, req) => {
    for (const item of awaitingSeller(seller, req)) openForSale(seller, item, !clock.hasPassed(item.pooledAt, DAY_MS));
  };

  return Router()
    .post('/pool/:vendor/create', create)
    .get('/pool/:vendor/batch-result/:id', resultOf('create'))
    .get('/pool/:vendor/list', answer(listPool))
    .post('/pool/:vendor/approve-item', answer(approveMatches))
    .post('/pool/:vendor/decline-item', answer(declineMatches))
    .post('/catalog/:vendor/fast-listing', listFast)
    .all('/catalog/:vendor/fast-listing-result/:id', resultOf('fast'))
    .post('/catalog/:vendor/inventory-upload', uploadInventory)
    .get('/catalog/:vendor/inventory-result/:id', resultOf('inventory'))
    .get('/catalog/:vendor/inventory/list', answer(listInventory));
}
