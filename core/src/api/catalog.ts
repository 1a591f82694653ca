import { LIMITS } from '../limits.ts';
import * as s from './shapes.ts';

const productRow = {
  id: s.id,
  name: s.string,
  thumbnailUrl: s.nullable(s.string),
  /** The lowest among its variants. For a customer, the customer price. */
  resellerPrice: s.amount,
  stock: s.count,
};

const variant = s.object({
  id: s.id,
  sku: s.string,
  barcode: s.string,
  options: s.dictionary(s.string),
  resellerPrice: s.amount,
  stock: s.count,
  /** Resellers only: null unless it is in My Store. */
  salePrice: s.optional(s.nullable(s.amount)),
  /** Staff only. */
  customerPrice: s.optional(s.nullable(s.amount)),
  reserved: s.optional(s.count),
  active: s.optional(s.boolean()),
});

const product = s.object({
  ...productRow,
  categoryId: s.id,
  brand: s.nullable(s.string),
  /** Plain text. */
  description: s.string,
  /** Addresses are relative to the server. `jpegUrl` is for sharing. */
  images: s.list(s.object({ id: s.id, url: s.string, jpegUrl: s.string })),
  shippingCost: s.amount,
  vatPct: s.count,
  desi: s.number,
  weightKg: s.number,
  attributes: s.dictionary(s.string),
  variants: s.list(variant),
  isFavorite: s.boolean(),
  /** Staff only. */
  descriptionHtml: s.optional(s.string),
  active: s.optional(s.boolean()),
});

const stock = s.integer(0, LIMITS.stock);
const variantDetails = {
  /** An in-house EAN-13 is given when there is none. */
  barcode: s.optional(s.text(40)),
  options: s.optional(s.dictionary(s.text(100), 10)),
  customerPrice: s.optional(s.nullable(s.price)),
};
const newVariant = s.object({ sku: s.text(100), resellerPrice: s.price, stock, ...variantDetails });
const productDetails = {
  description: s.optional(s.text(30_000, 0)),
  brand: s.optional(s.nullable(s.text(100))),
  vatPct: s.optional(s.integer(0, 99)),
  desi: s.optional(s.measure(1000)),
  weightKg: s.optional(s.measure(1000)),
  attributes: s.optional(s.dictionary(s.text(300), 100)),
  active: s.optional(s.boolean()),
};
const someVariants = { minItems: 1, maxItems: LIMITS.variantsPerProduct };
const variants = s.list(newVariant, someVariants);
const variantPut = s.object({
  sku: s.text(100),
  resellerPrice: s.price,
  /** What can still be sold. Left out, it stays as it is, and a new variant starts at 0. */
  stock: s.optional(stock),
  /** The stock that you saw, or null for a sku that you take to be new. */
  expectedStock: s.optional(s.nullable(stock)),
  ...variantDetails,
});
const category = s.object({ id: s.id, name: s.string, parentId: s.nullable(s.id) });

export const catalogRoutes = {
  'GET /categories': { summary: 'List every category', access: 'signedIn', reply: s.page(category) },
  'GET /products': {
    summary: 'Page through the catalog, or search it by name, sku or barcode. A category includes those under it',
    access: 'signedIn',
    query: s.object({
      q: s.search,
      categoryId: s.optional(s.id),
      tab: s.optional(s.oneOf(['all', 'favorites', 'store'])),
      cursor: s.cursor,
    }),
    /** `salePrice` comes on the store tab. */
    reply: s.page(s.object({ ...productRow, salePrice: s.optional(s.amount) })),
  },
  'GET /products/{id}': { summary: 'Read a product', access: 'signedIn', reply: product },
  'PUT /favorites/{productId}': { summary: 'Add a favorite', access: 'member', reply: s.nothing },
  'DELETE /favorites/{productId}': { summary: 'Remove a favorite', access: 'member', reply: s.nothing },
  'GET /images/{id}/{size}': {
    summary: 'Fetch a product picture: `thumb.webp`, `large.webp` or `full.jpg`',
    access: 'public',
    reply: s.file('image/*'),
  },
  'GET /admin/products': {
    summary: 'List products, inactive ones too',
    access: 'staff',
    query: s.object({
      q: s.search,
      categoryId: s.optional(s.id),
      show: s.optional(s.oneOf(['all', 'low_stock', 'inactive'])),
      cursor: s.cursor,
    }),
    reply: s.page(s.object({ ...productRow, sku: s.string, variantCount: s.count, active: s.boolean() })),
  },
  'POST /admin/products': {
    summary: 'Create a product',
    access: 'staff',
    body: s.object({ name: s.text(300), categoryId: s.id, shippingCost: s.charge, variants, ...productDetails }),
    reply: product,
    status: 201,
  },
  'PATCH /admin/products/{id}': {
    summary:
      'Edit a product. Variants given are added, or updated by sku; a `stock` sent with `expectedStock` is refused if a sale has moved it. `imageIds` orders and removes pictures',
    access: 'staff',
    body: s.object({
      name: s.optional(s.text(300)),
      categoryId: s.optional(s.id),
      shippingCost: s.optional(s.charge),
      variants: s.optional(s.list(variantPut, someVariants)),
      imageIds: s.optional(s.list(s.id, { maxItems: LIMITS.imagesPerProduct })),
      ...productDetails,
    }),
    reply: product,
  },
  'POST /admin/products/{id}/images': {
    summary: 'Add a picture',
    access: 'staff',
    uploadBytes: LIMITS.imageBytes,
    reply: product,
    status: 201,
  },
  'PATCH /admin/variants/{id}': {
    summary: 'Edit a variant. `stock` is what can still be sold; it is refused when `expectedStock` no longer holds',
    access: 'staff',
    body: s.object({
      stock: s.optional(stock),
      expectedStock: s.optional(stock),
      resellerPrice: s.optional(s.price),
      active: s.optional(s.boolean()),
      ...variantDetails,
    }),
    reply: variant,
  },
  'POST /admin/categories': {
    summary: 'Create a category',
    access: 'staff',
    body: s.object({ name: s.text(100), parentId: s.optional(s.nullable(s.id)) }),
    reply: category,
    status: 201,
  },
  'PATCH /admin/categories/{id}': {
    summary: 'Rename a category',
    access: 'staff',
    body: s.object({ name: s.text(100) }),
    reply: category,
  },
} satisfies s.Routes;
