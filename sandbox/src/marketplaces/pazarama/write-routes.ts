import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import { type Request, type RequestHandler, Router } from 'express';
import { NIL } from 'uuid';
import { QUEUE_DELAY_MS } from '../../clock.ts';
import { queryNumber, queryText, Refusal } from '../common/http.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { pageOf } from '../common/paging.ts';
import { answer, type Context, callerOf, Declined, failure, HOUR_MS, read, throttle } from './protocol.ts';
import { type Batch, type OfferRow, OUTCOME, type Seller, type Work } from './state.ts';
import { intakeProblems, namedProduct } from './writes.ts';

const WRITE_GAP_MS = 10_000;
const RESULT_LIFE_MS = 4 * HOUR_MS;
const OUTCOME_TEXT = { 0: 'Başarılı', 1: 'Tamamlanamadı', 3: 'İşleniyor', 5: 'Onaya gönderildi' };

const code = '0 < string <= 100';
const createBody = type({ products: namedProduct.array().atLeastLength(1).atMostLength(500) });
const stockBody = type({
  items: type({ code, stockCount: 'number.integer >= 0' }).array().atLeastLength(1).atMostLength(3000),
});
const priceBody = type({
  items: type({ code, listPrice: 'number > 0', salePrice: 'number > 0' }).array().atLeastLength(1).atMostLength(3000),
});

const noSuchBatch = () => new Refusal(404, failure('İşlem bulunamadı.'));

function projection({ code, change, status, detail }: OfferRow) {
  const result = { status, operationDetail: detail ?? OUTCOME_TEXT[status], ...change };
  const isStock = 'count' in change;
  return {
    code,
    price: isStock ? null : result,
    stock: isStock ? result : null,
    operationStatusText: OUTCOME_TEXT[status],
  };
}

export function writeRoutes({ state, clock, overQuota, losesBatch }: Context): Router {
  const hasExpired = (batch: Batch) => clock.hasPassed(batch.sentAt, RESULT_LIFE_MS);

  const spaced =
    (slot: string): RequestHandler =>
    (_req, res, next) =>
      overQuota(`${callerOf(res).id} ${slot}`, 1, WRITE_GAP_MS) ? throttle(callerOf(res), res) : next();

  function enqueue(seller: Seller, work: Work): string {
    for (const [id, earlier] of seller.batches) {
      if (!hasExpired(earlier)) break;
      seller.batches.delete(id);
    }
    const id = randomUUID();
    const batch = { ...work, seller, sentAt: clock.now(), dueAt: clock.now() + clock.scaled(QUEUE_DELAY_MS) };
    state.queue.push(batch);
    if (!losesBatch(seller.id)) seller.batches.set(id, batch);
    return id;
  }

  function create(seller: Seller, req: Request) {
    const { products } = read(createBody, req);
    if (new Set(products.map((product) => product.code)).size < products.length) {
      throw new Declined('Aynı barkod bir istekte birden fazla kez gönderilemez.');
    }
    // A lone product gets no batch to poll, so its faults are told at once.
    const isAlone = products.length === 1;
    const errors = isAlone ? [...intakeProblems(seller, products[0])] : [];
    const id = errors.length === 0 ? enqueue(seller, { kind: 'create', products }) : NIL;
    return {
      batchRequestId: isAlone ? NIL : id,
      creationDate: `${istanbulTime(clock.now())}+03:00`,
      error: { errors, message: null },
    };
  }

  function createResult(seller: Seller, req: Request) {
    const batchRequestId = queryText(req, 'BatchRequestId') ?? '';
    const batch = seller.batches.get(batchRequestId);
    if (batch?.kind !== 'create' || hasExpired(batch)) throw noSuchBatch();
    const { products, failures } = batch;
    const failedCount = new Set(failures?.map(({ productCode }) => productCode)).size;
    return {
      status: failures ? 2 : 1,
      batchRequestId,
      batchResult: [],
      totalCount: products.length,
      successfulCount: failures ? products.length - failedCount : 0,
      failedCount,
      failedProducts: failures ?? [],
    };
  }

  const enqueueOffers = (seller: Seller, rows: Omit<OfferRow, 'status'>[]) =>
    enqueue(seller, { kind: 'offer', rows: rows.map((row) => ({ ...row, status: OUTCOME.processing })) });

  function updateStock(seller: Seller, req: Request) {
    const rows = read(stockBody, req).items.map(({ code, stockCount }) => ({ code, change: { count: stockCount } }));
    return enqueueOffers(seller, rows);
  }

  function updatePrice(seller: Seller, req: Request) {
    const { items } = read(priceBody, req);
    const rows = items.map(({ code, listPrice, salePrice }) => ({ code, change: { listPrice, salePrice } }));
    return enqueueOffers(seller, rows);
  }

  function offerResult(seller: Seller, req: Request) {
    const batch = seller.batches.get(String(req.params.id));
    if (batch?.kind !== 'offer') throw noSuchBatch();
    const pageIndex = queryNumber(req, 'page') ?? 1;
    const pageSize = queryNumber(req, 'pageSize') ?? 10;
    const count = (wanted: number) => batch.rows.filter(({ status }) => status === wanted).length;
    return {
      data: pageOf(batch.rows, pageIndex - 1, pageSize).content.map(projection),
      successCount: count(OUTCOME.applied),
      notCompletedCount: count(OUTCOME.refused),
      failedCount: 0,
      processingCount: count(OUTCOME.processing),
      totalCount: batch.rows.length,
      pageIndex,
      pageSize,
    };
  }

  return Router()
    .post('/product/create', spaced('create'), answer(create))
    .get('/product/getProductBatchResult', answer(createResult, 'BSK0'))
    .post('/product/updateStock-v2', spaced('offer'), answer(updateStock))
    .post('/product/updatePrice-v2', spaced('offer'), answer(updatePrice))
    .get('/listing-state/batch-id/:id/lake-projections', answer(offerResult, 'MSS0'));
}
