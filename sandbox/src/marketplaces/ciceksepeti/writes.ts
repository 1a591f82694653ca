import { type } from 'arktype';
import { REVIEW_DELAY_MS } from '../../clock.ts';
import { isBanned } from '../../taxonomy.ts';
import { toKurus } from '../common/money.ts';
import { takeDue } from '../common/queue.ts';
import { attributesOfLeaf, leaves } from './categories.ts';
import { type Context, DAY_MS } from './protocol.ts';
import type { Batch, ItemResult, Product } from './state.ts';

const content = type({
  productName: 'string > 0',
  mainProductCode: 'string > 0',
  stockCode: 'string > 0',
  description: 'string',
  images: 'string.url[]',
  deliveryType: '1 | 2 | 3',
  deliveryMessageType: '1 | 4 | 5 | 6 | 7 | 13 | 18 | 19',
});
export const newProduct = content.and({
  categoryId: 'number.integer',
  stockQuantity: 'number.integer >= 0',
  salesPrice: 'number > 0',
  'listPrice?': 'number | null',
  'barcode?': 'string | null',
  'attributes?': type({ id: 'number.integer', valueId: 'number.integer' }).array(),
});
export const productEdit = content.and({ isActive: 'boolean' });
export const offer = type({
  stockCode: 'string > 0',
  'stockQuantity?': 'number.integer | null',
  'salesPrice?': 'number | null',
  'listPrice?': 'number | null',
});

const result = (status: ItemResult['status'], messages: string[] = [], code = 4001): ItemResult => ({
  status,
  failureReasons: messages.map((message) => ({ message, code })),
});
const UNKNOWN_CODE = result('Failed', ['Girmiş olduğunuz kod bulunmamaktadır'], 4000);

function* contentProblems({ productName, description, images }: typeof content.infer): Generator<string> {
  if (productName.length > 255) yield 'Ürün adı en fazla 255 karakter olabilir.';
  if (description.length > 20_000) yield 'Ürün açıklaması en fazla 20000 karakter olabilir.';
  else if (description.replace(/<[^<>]*>/g, '').trim().length < 30)
    yield 'Ürün açıklaması en az 30 karakter olmalıdır.';
  if (images.length === 0) yield 'En az bir görsel gönderilmelidir.';
}

function* categoryProblems({ categoryId, attributes = [] }: typeof newProduct.infer): Generator<string> {
  const leaf = leaves.get(categoryId);
  if (!leaf) return yield 'Ürün yalnızca en alt kategoriye eklenebilir.';
  const known = attributesOfLeaf(leaf);
  for (const { attributeId, attributeName, required } of known) {
    if (required && !attributes.some(({ id }) => id === attributeId)) yield `Zorunlu özellik eksik: ${attributeName}`;
  }
  for (const { id, valueId } of attributes) {
    const values = known.find(({ attributeId }) => attributeId === id)?.attributeValues;
    if (!values?.some((value) => value.id === valueId)) yield `Özellik değeri geçersiz: ${id}/${valueId}`;
  }
}

function* discountProblems({ salesPrice, listPrice }: typeof offer.infer): Generator<string> {
  if (listPrice == null) return;
  if (salesPrice == null) return yield 'Üstü çizili fiyat, satış fiyatı olmadan gönderilemez.';
  const list = toKurus(listPrice);
  const gap = list - toKurus(salesPrice);
  if (gap * 100n < list || gap * 100n > list * 80n) yield 'İndirim oranı %1 ile %80 arasında olmalıdır.';
}

function* offerProblems(item: typeof offer.infer, product: Product): Generator<string> {
  const { stockQuantity, salesPrice } = item;
  if (stockQuantity == null && salesPrice == null) yield 'Stok veya satış fiyatı gönderilmelidir.';
  if (stockQuantity != null && stockQuantity < 0) yield 'Stok sıfırdan küçük olamaz.';
  if (salesPrice != null && toKurus(salesPrice) * 2n < product.price) yield "Fiyat %50'den fazla düşürülemez.";
  yield* discountProblems(item);
}

function sendToReview({ state, clock }: Context, product: Product, from: number): void {
  product.review = 'pending';
  state.reviews.push({ product, dueAt: from + clock.scaled(REVIEW_DELAY_MS) });
}

function create(context: Context, { seller, dueAt }: Batch, data: unknown): ItemResult {
  const item = newProduct.assert(data);
  const barcode = item.barcode ?? item.stockCode;
  const problems = [...contentProblems(item), ...categoryProblems(item), ...discountProblems(item)];
  if (item.barcode != null && !/^.{3,50}$/.test(barcode)) problems.push('Barkod 3 ile 50 karakter arasında olmalıdır.');
  if (seller.byStockCode.has(item.stockCode)) problems.push('Bu stok kodu ile kayıtlı bir ürününüz var.');
  else if (seller.byBarcode.has(barcode)) problems.push('Bu barkod ile kayıtlı bir ürününüz var.');
  if (problems.length > 0) return result('Failed', problems);
  const product: Product = {
    productCode: `kc${++context.state.lastId}`,
    stockCode: item.stockCode,
    mainProductCode: item.mainProductCode,
    barcode,
    hasBarcode: item.barcode != null,
    name: item.productName,
    description: item.description,
    images: item.images,
    categoryId: item.categoryId,
    attributes: item.attributes ?? [],
    stock: item.stockQuantity,
    price: toKurus(item.salesPrice),
    listPrice: item.listPrice == null ? null : toKurus(item.listPrice),
    pastPrices: [],
    review: 'pending',
    isActive: true,
  };
  seller.byStockCode.set(product.stockCode, product);
  seller.byBarcode.set(barcode, product);
  sendToReview(context, product, dueAt);
  return result('Success');
}

function edit(context: Context, { seller, dueAt }: Batch, data: unknown): ItemResult {
  const item = productEdit.assert(data);
  const product = seller.byStockCode.get(item.stockCode);
  if (!product) return UNKNOWN_CODE;
  const problems = [...contentProblems(item)];
  if (problems.length > 0) return result('Failed', problems);
  if (product.review === 'rejected' || item.productName !== product.name) sendToReview(context, product, dueAt);
  const { productName: name, description, images, isActive } = item;
  Object.assign(product, { name, description, images, isActive });
  return result('Success');
}

function updateOffer({ clock }: Context, { seller, dueAt }: Batch, data: unknown): ItemResult {
  const item = offer.assert(data);
  const product = seller.byStockCode.get(item.stockCode);
  if (!product) return UNKNOWN_CODE;
  const problems = [...offerProblems(item, product)];
  if (problems.length > 0) return result('Failed', problems);
  product.stock = item.stockQuantity ?? product.stock;
  if (item.salesPrice == null) return result('Success');
  product.pastPrices = [
    ...product.pastPrices.filter(
      ({ price, endedAt }) => price < product.price && !clock.hasPassed(endedAt, 30 * DAY_MS),
    ),
    { price: product.price, endedAt: dueAt },
  ];
  product.price = toKurus(item.salesPrice);
  if (item.listPrice == null) return result('Success');
  const listPrice = toKurus(item.listPrice);
  product.listPrice = listPrice;
  return product.pastPrices.some(({ price }) => price < listPrice)
    ? result('Warning', ['Üstü çizili fiyat son 30 günün en düşük fiyatından yüksek.'])
    : result('Success');
}

const APPLY = { create, edit, offer: updateOffer };

/** Applies the batches and ends the reviews whose time has come. */
export function settle(context: Context): void {
  const isDue = ({ dueAt }: { dueAt: number }) => dueAt <= context.clock.now();
  for (const batch of takeDue(context.state.queue, isDue)) {
    for (const item of batch.items) item.result = APPLY[batch.kind](context, batch, item.data);
  }
  for (const { product } of takeDue(context.state.reviews, isDue)) {
    product.review = isBanned(product.name) ? 'rejected' : 'approved';
  }
}
