import { type } from 'arktype';
import { isSecureImageUrl } from '../common/addresses.ts';
import { toKurus, toLira } from '../common/money.ts';
import { ItemFault, readItem } from '../common/reading.ts';
import { leafOf } from './categories.ts';
import { type Product, removeProduct, type Seller, SHIPMENT_TEMPLATE, type State, type TaskType } from './state.ts';

/** One band serves every category. */
const [LOWEST_LIRA, HIGHEST_LIRA] = [1, 250_000];
const quantity = type('0 <= number.integer <= 999999');
const vatRate = type('0 | 1 | 10 | 20');
const currencyType = type("'TL' | 'USD' | 'EUR'");
const sentAttribute = type({ id: 'number', 'valueId?': "number | 'null' | null", 'customValue?': 'string | null' });
const newProduct = type({
  title: 'string >= 15',
  description: 'string > 0',
  categoryId: 'number',
  currencyType,
  productMainId: 'string > 0',
  preparingDay: 'number.integer > 0',
  shipmentTemplate: 'string',
  stockCode: '0 < string <= 255',
  'barcode?': 'string | number | null',
  quantity,
  images: type({ url: 'string', order: 'number' }).array().atLeastLength(1).atMostLength(8),
  attributes: sentAttribute.array(),
  salePrice: 'number',
  listPrice: 'number',
  vatRate,
});
const offer = type({ quantity, salePrice: 'number', listPrice: 'number', currencyType }).partial();
const productEdit = type({
  vatRate,
  'status?': "'Active' | 'Suspended'",
  'preparingDay?': 'number.integer > 0',
  'shipmentTemplate?': 'string',
});

function readPrices(salePrice: number | undefined, listPrice: number | undefined) {
  if (listPrice === undefined) throw new ItemFault('list price boş olamaz');
  if (salePrice === undefined) throw new ItemFault('sale price boş olamaz');
  if ([salePrice, listPrice].some((price) => toLira(toKurus(price)) !== price)) {
    throw new ItemFault('Fiyat en fazla 2 ondalık basamak içerebilir.');
  }
  if (listPrice < salePrice) throw new ItemFault('Liste fiyatı satış fiyatından düşük olamaz.');
  if (salePrice < LOWEST_LIRA || salePrice > HIGHEST_LIRA) {
    throw new ItemFault(`Bu tutar fahiş fiyat sayılır; sınırlar ${LOWEST_LIRA} TL ve ${HIGHEST_LIRA} TL.`);
  }
  return { salePrice: toKurus(salePrice), listPrice: toKurus(listPrice) };
}

function readAttributes(categoryId: number, sent: (typeof sentAttribute.infer)[]): Product['attributes'] {
  const leaf = leafOf(categoryId);
  if (!leaf) throw new ItemFault('Kategori geçersiz.');
  return leaf.attributes.flatMap(({ id, name, required, allowsCustom, values }) => {
    const given = sent.find((attribute) => attribute.id === id);
    if (!given && !required) return [];
    const custom = allowsCustom && given?.customValue !== 'null' ? given?.customValue : undefined;
    const value = typeof given?.valueId === 'number' ? values.find((one) => one.id === given.valueId)?.name : custom;
    if (!value) throw new ItemFault(`${name} özelliği eksik veya geçersiz.`);
    return { attributeId: id, attributeName: name, attributeValue: value };
  });
}

function checkTemplate(name = SHIPMENT_TEMPLATE): void {
  if (name !== SHIPMENT_TEMPLATE) throw new ItemFault(`${name} adında bir kargo şablonu bulunamadı.`);
}

function existing(seller: Seller, { stockCode }: Record<string, unknown>): Product {
  const product = seller.products.get(String(stockCode));
  if (!product) throw new ItemFault(`${stockCode} stok kodlu ürün bulunamadı.`);
  return product;
}

function updatable(seller: Seller, sku: Record<string, unknown>): Product {
  const product = existing(seller, sku);
  if (product.status === 'Active' || product.status === 'Suspended') return product;
  throw new ItemFault(`${product.status} statüsündeki ürün güncellenemez.`);
}

type Write = (seller: Seller, sku: Record<string, unknown>, at: number) => void;

/** What one row of each kind of task does, once it leaves the queue at `at`. */
export const productWrites = (state: State): Record<TaskType, Write> => ({
  PRODUCT_CREATE(seller, sku, at) {
    const sent = readItem(newProduct, sku);
    const { stockCode, productMainId, title, categoryId, preparingDay } = sent;
    const imageUrls = sent.images.map(({ url }) => url);
    checkTemplate(sent.shipmentTemplate);
    if (seller.products.has(stockCode)) throw new ItemFault(`${stockCode} stok kodu zaten kullanılıyor.`);
    if (!imageUrls.some(isSecureImageUrl)) throw new ItemFault('All Images are invalid');
    const product: Product = {
      productId: 700_000_000 + ++state.lastId,
      stockCode,
      barcode: String(sent.barcode || stockCode),
      productMainId,
      title,
      categoryId,
      preparingDay,
      vatRate: sent.vatRate,
      imageUrls,
      attributes: readAttributes(categoryId, sent.attributes),
      ...readPrices(sent.salePrice, sent.listPrice),
      stock: sent.quantity,
      status: 'InCatalogApproval',
    };
    seller.products.set(stockCode, product);
    seller.productOfBarcode.set(product.barcode, product);
    seller.reviews.push({ product, since: at });
  },
  SKU_UPDATE(seller, sku) {
    const product = updatable(seller, sku);
    const { quantity: stock, salePrice, listPrice } = readItem(offer, sku);
    const hasPrice = salePrice !== undefined || listPrice !== undefined;
    if (!hasPrice && stock === undefined) throw new ItemFault('Güncellenecek bir alan bulunamadı.');
    Object.assign(product, hasPrice && readPrices(salePrice, listPrice), { stock: stock ?? product.stock });
  },
  PRODUCT_UPDATE(seller, sku) {
    const product = updatable(seller, sku);
    const edit = readItem(productEdit, sku);
    checkTemplate(edit.shipmentTemplate);
    const { status = product.status, preparingDay = product.preparingDay } = edit;
    Object.assign(product, { status, preparingDay, vatRate: edit.vatRate });
  },
  PRODUCT_DELETE: (seller, sku) => removeProduct(seller, existing(seller, sku)),
});
