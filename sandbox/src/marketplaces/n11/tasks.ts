import { type } from 'arktype';
import express, { type ErrorRequestHandler, type Request, Router } from 'express';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { isBanned } from '../../taxonomy.ts';
import { spendAllowance } from '../common/allowance.ts';
import { isEan13 } from '../common/barcodes.ts';
import { queryText, Refusal } from '../common/http.ts';
import { toLira } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { takeDue } from '../common/queue.ts';
import { faultOf, readOr } from '../common/reading.ts';
import { route, serverException } from './gate.ts';
import { productWrites } from './products.ts';
import { type Context, type Product, type Seller, SHIPMENT_TEMPLATE, type TaskType } from './state.ts';

export const SUCCEEDED = 'Başarıyla tamamlandı.';
const CREATE_ALLOWANCE = { rows: 10_000, perMs: 3_600_000 };
const taskEnvelope = type({ payload: 'object' });
const taskPayload = type({ integrator: 'string > 0', skus: type('Record<string, unknown>').array().atLeastLength(1) });
const detailsRequest = type({
  taskId: 'number',
  pageable: { page: 'number.integer >= 0', size: 'number.integer > 0' },
});
const productQuery = type({
  page: type('string.integer.parse').to('number >= 0').default('0'),
  size: type('string.integer.parse').to('0 < number <= 250').default('20'),
  'saleStatus?': "'' | 'Before_Sale' | 'On_Sale' | 'Out_Of_Stock' | 'Sale_Closed'",
  'productStatus?':
    "'' | 'Active' | 'InCatalogApproval' | 'InApproval' | 'Suspended' | 'CatalogRejected' | 'Unlisted' | 'Prohibited'",
});

const taskError = (errorCode: string) => (errorMessage: string) => new Refusal(500, { errorCode, errorMessage });
const queuedNotice = (count: number) => [`${count} sku işlenmeye alındı.`];

/** Runs whatever has come due for a seller, tasks and reviews in the order that they would have happened. */
export function taskRunner({ state, clock }: Context) {
  const writes = productWrites(state);

  function reviewUpTo(seller: Seller, time: number): void {
    for (const { product } of takeDue(seller.reviews, ({ since }) => since + clock.scaled(REVIEW_DELAY_MS) <= time)) {
      product.status = isBanned(product.title) ? 'CatalogRejected' : 'Active';
    }
  }

  return (seller: Seller): Seller => {
    for (const task of takeDue(seller.queue, ({ queuedAt }) => clock.hasPassed(queuedAt, QUEUE_DELAY_MS))) {
      const at = task.queuedAt + clock.scaled(QUEUE_DELAY_MS);
      reviewUpTo(seller, at);
      task.results = task.skus.splice(0).map((sku) => {
        const fault = faultOf(() => writes[task.type](seller, sku, at));
        const product = fault ? undefined : seller.products.get(String(sku.stockCode));
        return {
          itemCode: sku.stockCode,
          status: fault ? 'FAIL' : 'SUCCESS',
          reasons: [fault ?? SUCCEEDED],
          sku: product && { ...offerView(product), stock: product.stock },
        };
      });
    }
    reviewUpTo(seller, clock.now());
    return seller;
  };
}

function springPage<Row>(rows: Iterable<Row>, totalElements: number, { page, size }: { page: number; size: number }) {
  const content = sliceOf(rows, page * size, size);
  const totalPages = Math.ceil(totalElements / size);
  const position = { number: page, first: page === 0, last: page + 1 >= totalPages, empty: content.length === 0 };
  return { content, totalElements, totalPages, size, numberOfElements: content.length, ...position };
}

function saleStatusOf({ status, stock }: Product): string {
  if (status !== 'Active') return status === 'InCatalogApproval' ? 'Before_Sale' : 'Sale_Closed';
  return stock > 0 ? 'On_Sale' : 'Out_Of_Stock';
}

const offerView = (product: Product) => ({
  n11ProductId: product.productId,
  status: product.status,
  currencyType: 'TL',
  salePrice: toLira(product.salePrice),
  listPrice: toLira(product.listPrice),
});

const productView = (product: Product, seller: Seller) => ({
  ...offerView(product),
  sellerId: Number(seller.id),
  stockCode: product.stockCode,
  title: product.title,
  categoryId: product.categoryId,
  productMainId: product.productMainId,
  saleStatus: saleStatusOf(product),
  preparingDay: product.preparingDay,
  shipmentTemplate: SHIPMENT_TEMPLATE,
  barcode: isEan13(product.barcode) ? product.barcode : null,
  quantity: product.stock,
  attributes: product.attributes,
  imageUrls: product.imageUrls,
  vatRate: product.vatRate,
  commissionRate: seller.commissionPct,
  ...(product.status === 'CatalogRejected' && { rejectInfo: { reason: 'Satışı yasak olan ürün.' } }),
});

function queryProducts(seller: Seller, req: Request) {
  const query = readOr(productQuery, { ...req.query }, (why) =>
    serverException(`ConstraintViolationException: ${why}`),
  );
  const [stockCode, id, mainId] = ['stockCode', 'id', 'productMainId'].map((name) => queryText(req, name));
  const matches = (product: Product) =>
    (!id || product.productId === Number(id)) &&
    (!mainId || product.productMainId === mainId) &&
    (!query.productStatus || product.status === query.productStatus) &&
    (!query.saleStatus || saleStatusOf(product) === query.saleStatus);
  const named = stockCode ? new Set([seller.products.get(stockCode) ?? []].flat()) : seller.products;
  const rows =
    id || mainId || query.productStatus || query.saleStatus ? new Set(named.values().filter(matches)) : named;
  const page = springPage(rows.values(), rows.size, query);
  return { ...page, content: page.content.map((product) => productView(product, seller)) };
}

function taskDetails(seller: Seller, req: Request) {
  const { taskId, pageable } = readOr(detailsRequest, req.body, taskError('TASK_ERR_000'));
  const task = seller.tasks.get(taskId);
  if (!task) return {};
  const isQueued = task.skus.length > 0;
  const rows = isQueued ? [{ status: 'FAIL', reasons: queuedNotice(task.skus.length) }] : task.results;
  return { taskId, status: isQueued ? 'IN_QUEUE' : 'PROCESSED', skus: springPage(rows, rows.length, pageable) };
}

const refuseBrokenJson: ErrorRequestHandler = (error, _req, _res, next) =>
  next(error instanceof SyntaxError ? taskError('TASK_ERR_006')(error.message) : error);

export function productRoutes(context: Context): Router {
  const enqueue = (taskType: TaskType) =>
    route((seller, req) => {
      const { payload } = readOr(taskEnvelope, req.body, taskError('TASK_ERR_000'));
      const { skus } = readOr(taskPayload, payload, taskError('TASK_ERR_008'));
      const receipt = { id: 3_400_000_000 + ++context.state.lastId, type: taskType };
      const rejected = (reason: string) => ({ ...receipt, status: 'REJECT', reasons: [reason] });
      if (skus.length > 1000) return rejected('Bir istekte en fazla 1000 sku gönderilebilir.');
      if (
        taskType === 'PRODUCT_CREATE' &&
        !spendAllowance(context, seller.createdRows, skus.length, CREATE_ALLOWANCE)
      ) {
        return rejected('Saatlik ürün yükleme limiti aşıldı.');
      }
      const task = { type: taskType, queuedAt: context.clock.now(), skus, results: [] };
      seller.queue.push(task);
      if (!context.losesBatch(seller.id)) seller.tasks.set(receipt.id, task);
      return { ...receipt, status: 'IN_QUEUE', reasons: queuedNotice(skus.length) };
    });

  return Router()
    .use(express.json({ limit: '50mb' }), refuseBrokenJson)
    .get('/product-query', route(queryProducts))
    .post('/product/tasks/product-create', enqueue('PRODUCT_CREATE'))
    .post('/product/tasks/price-stock-update', enqueue('SKU_UPDATE'))
    .post('/product/tasks/product-update', enqueue('PRODUCT_UPDATE'))
    .post('/product/tasks/product-delete', enqueue('PRODUCT_DELETE'))
    .post('/product/task-details/page-query', route(taskDetails));
}
