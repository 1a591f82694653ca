import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import express, { type Request, Router } from 'express';
import { queryText, Refusal } from '../common/http.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { readOr } from '../common/reading.ts';
import { catalogFailure, catalogPage, categoryRoutes, succeeded } from './categories.ts';
import { route } from './gate.ts';
import { accept, reject } from './review.ts';
import type { Context, Import, Product, Seller } from './state.ts';

const importFile = type('string.json.parse').to(
  type({ attributes: 'Record<string, unknown>' }).array().atLeastLength(1),
);
const skuLists = type({ merchant: 'string', merchantSkuList: 'string[]' }).array();

const springError = (req: Request, status: number, error: string) =>
  new Refusal(status, { timestamp: new Date().toISOString(), status, error, message: error, path: req.path });

async function uploadedRows(req: Request) {
  if (!req.is('multipart/form-data')) throw springError(req, 415, 'Unsupported Media Type');
  const upload = new Response(req.body, { headers: { 'content-type': req.get('content-type') ?? '' } });
  const file = await upload.formData().then(
    (form) => form.get('file'),
    () => null,
  );
  if (!(file instanceof File)) throw catalogFailure(3003, 'File not found');
  if (!file.name.endsWith('.json')) throw catalogFailure(3002, 'File type is not valid');
  return readOr(importFile, await file.text(), () => catalogFailure(3001, 'File content is not valid'));
}

function namedProducts(seller: Seller, req: Request): Product[] {
  return readOr(skuLists, req.body, () => springError(req, 400, 'Bad Request'))
    .flatMap(({ merchant, merchantSkuList }) => (merchant === seller.id ? merchantSkuList : []))
    .flatMap((sku) => seller.products.get(sku) ?? []);
}

function statuses(seller: Seller, req: Request) {
  const skuStatusList = namedProducts(seller, req).map(({ merchantSku, status }) => ({ merchantSku, status }));
  return succeeded([{ merchant: seller.id, skuStatusList }]);
}

function allProducts(seller: Seller, req: Request) {
  const [sku, wantedBarcode, wantedHbSku] = ['merchantSku', 'barcode', 'hbSku'].map((name) => queryText(req, name));
  const rows = (sku ? [seller.products.get(sku) ?? []].flat() : [...seller.products.values()]).filter(
    ({ barcode, hbSku }) => barcode === (wantedBarcode ?? barcode) && hbSku === (wantedHbSku ?? hbSku),
  );
  return catalogPage(req, rows, ({ merchantSku, barcode, hbSku, title, brand, status, rejectReasons }) => ({
    merchantSku,
    barcode,
    hbSku,
    productName: title,
    brand,
    price: '',
    status,
    rejectReasons,
  }));
}

const history = (seller: Seller, req: Request) =>
  catalogPage(req, [...seller.imports].reverse(), ([trackingId, { queuedAt }]) => ({
    trackingId,
    createdDate: istanbulTime(queuedAt),
  }));

export function catalogRoutes({ state, clock, losesBatch }: Context): Router {
  function productView(product: Product | undefined) {
    const match = product?.status === 'PRE_MATCHED' && state.pages.get(product.barcode);
    return {
      merchantSku: product?.merchantSku,
      hbSku: product?.hbSku ?? null,
      barcode: product?.barcode ?? null,
      productName: product?.title ?? null,
      productStatus: product?.status ?? null,
      validationResults: product?.validationResults ?? [],
      taskDetails: [],
      rejectReasonsMessages: product?.rejectReasons ?? [],
      matchedHbProductInfo: match ? [{ ...match, images: [] }] : [],
    };
  }

  async function startImport(seller: Seller, req: Request) {
    const rows = (await uploadedRows(req)).map((sent) => ({
      sent,
      merchantSku: String(sent.attributes.merchantSku ?? '').toUpperCase(),
    }));
    const trackingId = randomUUID();
    const queued: Import = { queuedAt: clock.now(), rows };
    seller.importQueue.push(queued);
    if (!losesBatch(seller.id)) seller.imports.set(trackingId, queued);
    return succeeded({ trackingId });
  }

  function importStatus(seller: Seller, req: Request) {
    const rows = seller.imports.get(String(req.params.trackingId))?.rows;
    if (!rows) throw catalogFailure(4000, 'Tracking id not found');
    return catalogPage(req, [...rows.entries()], ([itemOrderID, { merchantSku, product, fault }]) => ({
      ...productView(product),
      itemOrderID,
      merchant: seller.id,
      merchantSku,
      importStatus: fault ? 'FAILED' : product ? 'SUCCESS' : 'PROCESSING',
      importMessages: fault ? [{ severity: 'ERROR', message: fault }] : [],
    }));
  }

  function byStatus(seller: Seller, req: Request) {
    if (queryText(req, 'merchantId') !== seller.id) throw springError(req, 400, 'Bad Request');
    const wanted = queryText(req, 'productStatus');
    return catalogPage(req, [...seller.products.values().filter(({ status }) => status === wanted)], productView);
  }

  const decideMatch = (decide: (seller: Seller, product: Product) => void) =>
    route((seller, req) => {
      for (const product of namedProducts(seller, req)) if (product.status === 'PRE_MATCHED') decide(seller, product);
      return succeeded(null);
    });
  const approveMatch = decideMatch((seller, product) => accept(state, seller, product));
  const rejectMatch = decideMatch((_seller, product) => reject(product, 'Eşleşme satıcı tarafından reddedildi.'));

  const products = Router()
    .post('/import', express.raw({ type: 'multipart/form-data', limit: '50mb' }), route(startImport))
    .get('/status/:trackingId', route(importStatus))
    .post('/check-product-status', route(statuses))
    .get('/products-by-merchant-and-status', route(byStatus))
    .post('/approve-prematch', approveMatch)
    .post('/reject-prematch', rejectMatch)
    .get('/all-products-of-merchant/:merchantId', route(allProducts))
    .get('/trackingId-history', route(history));
  return Router()
    .use('/product/api/categories', categoryRoutes())
    .use('/product/api/products', products)
    .use((req) => {
      throw springError(req, 404, 'Not Found');
    });
}
