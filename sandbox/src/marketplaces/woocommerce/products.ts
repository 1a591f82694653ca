import { type } from 'arktype';
import { isBanned } from '../../taxonomy.ts';
import { metaInput, metaView, restError } from './rest.ts';
import type { Product, Store } from './store.ts';

const STATUSES = ['draft', 'pending', 'private', 'publish'];
const IMAGE_PATH = /\.(jpe?g|png|gif|webp|avif)$/i;

const imageInput = type({ 'id?': 'number', 'src?': 'string' });

/** As a batch entry is read: hardly anything is checked. */
export const productInput = type({
  'name?': 'string',
  'type?': 'string',
  'status?': 'string',
  'description?': 'string',
  'sku?': 'string',
  'global_unique_id?': 'string',
  'regular_price?': 'string | number',
  'sale_price?': 'string | number',
  'manage_stock?': 'boolean',
  'stock_quantity?': 'number | string.numeric | null',
  'categories?': type({ 'id?': 'number' }).array(),
  'images?': imageInput.array(),
  'image?': imageInput,
  'attributes?': 'object[]',
  'meta_data?': metaInput,
});
type ProductInput = typeof productInput.infer;

export const checkedProductInput = productInput.and({
  'regular_price?': 'string',
  'sale_price?': 'string',
  'status?': type.enumerated(...STATUSES),
  'type?': "'simple' | 'variable' | 'grouped' | 'external'",
});

/** Whatever is not a digit or a dot is dropped, so "19,90" becomes 1990. */
function readPrice(price: string | number): string {
  const digits = String(price).replace(/[^\d.]/g, '');
  return Number.isNaN(Number(digits)) ? '' : digits;
}

export function sellingPrice({ regularPrice, salePrice }: Product): string {
  return salePrice !== '' && Number(salePrice) < Number(regularPrice) ? salePrice : regularPrice;
}

export const nameOf = (product: Product): string => (product.parent ?? product).name;

export const isOnSale = (product: Product): boolean =>
  product.type !== 'variable' &&
  product.status === 'publish' &&
  (product.parent ?? product).status === 'publish' &&
  sellingPrice(product) !== '';

function refuseDuplicates(store: Store, { sku = '', global_unique_id = '' }: ProductInput, product?: Product): void {
  const skuHolder = store.productsBySku.get(sku.toLowerCase());
  if (skuHolder && skuHolder !== product) {
    if (skuHolder.status === 'trash') {
      const message = `The product with SKU (${sku}) you are trying to insert is already present in the lookup table`;
      throw restError(400, 'woocommerce_rest_product_not_created', message);
    }
    const data = { resource_id: skuHolder.id, unique_sku: `${sku}-1` };
    throw restError(400, 'product_invalid_sku', 'Invalid or duplicated SKU.', data);
  }
  const barcodeHolder = store.productsByBarcode.get(global_unique_id);
  if (barcodeHolder && barcodeHolder !== product && barcodeHolder.status !== 'trash') {
    const message = 'Invalid or duplicated GTIN, UPC, EAN or ISBN.';
    throw restError(400, 'product_invalid_global_unique_id', message, { resource_id: barcodeHolder.id });
  }
}

function storeImage(store: Store, { id, src = '' }: typeof imageInput.infer): Product['images'][number] {
  if (id) return { id, src };
  const refuse = (message: string) => restError(400, 'woocommerce_product_image_upload_error', message);
  const url = URL.parse(src);
  if (!url || store.switches.brokenImages) throw refuse(`Error getting remote image ${src}. Error: Not Found`);
  if (!IMAGE_PATH.test(url.pathname)) {
    throw refuse('Invalid image: Sorry, you are not allowed to upload this file type.');
  }
  return { id: ++store.lastId, src };
}

export function newProduct(store: Store, parent: Product | undefined): Product {
  return {
    id: ++store.lastId,
    parent,
    variations: new Map(),
    type: parent ? 'variation' : 'simple',
    status: 'publish',
    name: 'Product',
    description: '',
    sku: '',
    barcode: '',
    regularPrice: '',
    salePrice: '',
    managesStock: false,
    stock: 0,
    categoryIds: [],
    images: [],
    attributes: [],
    meta: new Map(),
  };
}

function unindex(store: Store, { sku, barcode }: Product): void {
  store.productsBySku.delete(sku.toLowerCase());
  store.productsByBarcode.delete(barcode);
}

export function saveProduct(store: Store, product: Product, input: ProductInput): Product {
  if (isBanned(input.name ?? '')) throw restError(400, 'product_not_allowed', 'This store may not sell this product.');
  refuseDuplicates(store, input, product);
  const images = input.image ? [input.image] : input.images;
  product.images = images?.map((image) => storeImage(store, image)) ?? product.images;

  unindex(store, product);
  product.name = input.name ?? product.name;
  product.description = input.description ?? product.description;
  product.sku = input.sku ?? product.sku;
  product.barcode = input.global_unique_id ?? product.barcode;
  product.attributes = input.attributes ?? product.attributes;
  product.categoryIds = input.categories?.map(({ id = 0 }) => id) ?? product.categoryIds;
  product.managesStock = input.manage_stock ?? product.managesStock;
  if (!product.parent) product.type = input.type ?? product.type;
  if (input.status) product.status = STATUSES.includes(input.status) ? input.status : 'draft';
  if (product.managesStock) product.stock = Math.trunc(Number(input.stock_quantity ?? product.stock));
  if (product.type !== 'variable') {
    product.regularPrice = readPrice(input.regular_price ?? product.regularPrice);
    product.salePrice = readPrice(input.sale_price ?? product.salePrice);
  }
  for (const { key, value } of input.meta_data ?? []) product.meta.set(key, value);

  store.products.set(product.id, product);
  product.parent?.variations.set(product.id, product);
  if (product.sku) store.productsBySku.set(product.sku.toLowerCase(), product);
  if (product.barcode) store.productsByBarcode.set(product.barcode, product);
  return product;
}

/** A product goes to the trash, where it keeps its SKU, unless forced. */
export function deleteProduct(store: Store, product: Product, force: boolean): Product {
  for (const variation of product.variations.values()) deleteProduct(store, variation, force);
  product.status = 'trash';
  if (force) {
    unindex(store, product);
    store.products.delete(product.id);
    product.parent?.variations.delete(product.id);
  }
  return product;
}

export function productView(store: Store, product: Product) {
  const { id, type, status, description, sku, images, attributes, managesStock, stock } = product;
  return {
    id,
    parent_id: product.parent?.id ?? 0,
    name: nameOf(product),
    permalink: `https://${store.id}.woo.example/?p=${id}`,
    type,
    status,
    description,
    sku,
    global_unique_id: product.barcode,
    price: sellingPrice(product),
    regular_price: product.regularPrice,
    sale_price: product.salePrice,
    manage_stock: managesStock,
    stock_quantity: managesStock ? stock : null,
    stock_status: managesStock && stock <= 0 ? 'outofstock' : 'instock',
    categories: product.categoryIds.flatMap((categoryId) => store.categories.get(categoryId) ?? []),
    ...(product.parent ? { image: images[0] ?? null } : { images, variations: [...product.variations.keys()] }),
    attributes,
    meta_data: metaView(product.meta),
  };
}
