import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import { type Request, Router } from 'express';
import { QUEUE_DELAY_MS } from '../../clock.ts';
import { queryNumber, queryText } from '../common/http.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { toLira } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { leaves } from './categories.ts';
import { answer, type Context, limited, read, refusal } from './protocol.ts';
import type { Batch, Product, Seller } from './state.ts';
import { newProduct, offer, productEdit } from './writes.ts';

const BATCHES_KEPT = 1000;
const MAX_PAGE_SIZE = 60;

const createBody = type({ products: newProduct.array().atLeastLength(1).atMostLength(1000) });
const editBody = type({ products: productEdit.array().atLeastLength(1).atMostLength(200) });
const offerBody = type({ items: offer.array().atLeastLength(1).atMostLength(200) });

function statusOf({ review, isActive, stock }: Product) {
  if (review === 'pending') return { id: 2, text: 'ONAY_BEKLIYOR' };
  if (review === 'rejected') return { id: 4, text: 'REDDEDILDI' };
  if (!isActive) return { id: 5, text: 'SATISA_KAPALI' };
  return stock > 0 ? { id: 3, text: 'YAYINDA' } : { id: 7, text: 'STOKTA_YOK' };
}

const productRow = ({ switches }: Seller, product: Product) => ({
  productName: product.name,
  productCode: product.productCode,
  stockCode: product.stockCode,
  mainProductCode: product.mainProductCode,
  variantName: product.name,
  categoryId: product.categoryId,
  categoryName: leaves.get(product.categoryId)?.name,
  productStatusType: statusOf(product).text,
  isActive: product.isActive,
  passiveDescription: product.review === 'rejected' ? 'Satışı yasak olan ürünler listelenemez.' : null,
  barcode: product.hasBarcode ? product.barcode : null,
  link: `https://www.ciceksepeti.com/urun-${product.productCode}`,
  description: product.description,
  images: product.images,
  attributes: product.attributes.map(({ id, valueId }) => ({ id: valueId, parentId: id })),
  listPrice: toLira(product.listPrice ?? 0n),
  [switches.priceField]: toLira(product.price),
  [switches.priceField === 'salesPrice' ? 'stockQuantity' : 'StockQuantity']: product.stock,
});

function findProducts({ byStockCode }: Seller, req: Request): { count: number; products: Iterable<Product> } {
  const stockCode = queryText(req, 'StockCode');
  const statusId = queryNumber(req, 'ProductStatus');
  const name = queryText(req, 'variantName');
  if (!stockCode && !statusId && !name) return { count: byStockCode.size, products: byStockCode.values() };
  const products = (stockCode ? [byStockCode.get(stockCode)] : [...byStockCode.values()])
    .filter((product) => product !== undefined)
    .filter((product) => (!statusId || statusOf(product).id === statusId) && product.name.includes(name ?? ''));
  return { count: products.length, products };
}

function listProducts(seller: Seller, req: Request) {
  const page = queryNumber(req, 'Page') ?? 1;
  const size = queryNumber(req, 'PageSize') ?? MAX_PAGE_SIZE;
  if (page < 1) throw refusal('page.should.be.greater.than.zero');
  if (size < 1 || size > MAX_PAGE_SIZE) throw refusal(`PageSize 1 ile ${MAX_PAGE_SIZE} arasında olmalıdır.`);
  const { count, products } = findProducts(seller, req);
  return {
    totalCount: count,
    products: sliceOf(products, (page - 1) * size, size).map((product) => productRow(seller, product)),
  };
}

export function productRoutes(context: Context): Router {
  const { state, clock } = context;

  const enqueue = (kind: Batch['kind'], itemsOf: (body: unknown) => unknown[]) =>
    answer((seller, req) => {
      const items = itemsOf(req.body).map((data) => ({ itemId: randomUUID(), data }));
      const batch = { id: randomUUID(), kind, seller, items, dueAt: clock.now() + clock.scaled(QUEUE_DELAY_MS) };
      state.queue.push(batch);
      if (!context.losesBatch(seller.id)) seller.batches.set(batch.id, batch);
      for (const id of seller.batches.keys()) {
        if (seller.batches.size <= BATCHES_KEPT) break;
        seller.batches.delete(id);
      }
      return { batchId: batch.id };
    });

  function batchStatus(seller: Seller, req: Request) {
    const batch = seller.batches.get(String(req.params.id));
    if (!batch) throw refusal('Batch bulunamadı.', 404);
    const lastModificationDate = istanbulTime(Math.min(batch.dueAt, clock.now()));
    const pending = { status: 'Pending', failureReasons: null };
    return {
      batchId: batch.id,
      itemCount: batch.items.length,
      items: batch.items.map(({ result = pending, ...item }) => ({ ...item, ...result, lastModificationDate })),
    };
  }

  const create = enqueue('create', (body) => read(createBody, body).products);
  const edit = enqueue('edit', (body) => read(editBody, body).products);
  const updateOffers = enqueue('offer', (body) => read(offerBody, body).items);
  return Router()
    .get('/Products', limited(context, { seconds: 5, repeatMinutes: 10 }), answer(listProducts))
    .post('/Products', limited(context, { seconds: 5 }), create)
    .put('/Products', limited(context, { seconds: 1 }), edit)
    .put('/Products/price-and-stock', limited(context, { seconds: 1, repeatMinutes: 30 }), updateOffers)
    .get(
      '/Products/batch-status/:id',
      limited(context, { seconds: 1, calls: 5, repeatMinutes: 1 }),
      answer(batchStatus),
    );
}
