import { LIMITS } from '../limits.ts';
import * as s from './shapes.ts';

/** What a file's columns can be read as. Rows with the same `productCode` are variants of one product. */
const IMPORT_FIELDS = [
  'productCode',
  'name',
  'description',
  'brand',
  'category',
  'images',
  'vatPct',
  'desi',
  'weightKg',
  'shippingCost',
  'sku',
  'barcode',
  'options',
  'price',
  'customerPrice',
  'currency',
  'stock',
] as const;

/** Why a row is skipped. */
const IMPORT_REASONS = [
  'missing_sku',
  'missing_name',
  'missing_price',
  'invalid_price',
  'invalid_stock',
  'invalid_number',
  'ambiguous_number',
  'other_currency',
  'vat_excluded',
  'mangled_code',
  'duplicate_sku',
  'barcode_taken',
  'too_long',
  'too_many_variants',
  'not_shippable',
  'uneven_row',
] as const;

const mapping = s.object({
  /** Columns by `IMPORT_FIELDS` name. `images` and `options` take several; the others use the first that is filled. */
  fields: s.dictionary(s.list(s.text(300), { maxItems: 40 }), IMPORT_FIELDS.length),
  /** Left out, it is settled by the file's own numbers; where they cannot settle it, `1.250` is skipped as ambiguous. */
  decimalMark: s.optional(s.oneOf(['.', ','])),
  /** `included` takes prices as they stand and `add` adds each product's VAT. Left out, prices marked as without VAT are skipped. */
  vat: s.optional(s.oneOf(['included', 'add'])),
  /** What one unit of another currency costs in ours, by ISO code: `{ "USD": "41.25" }`. */
  rates: s.optional(s.dictionary(s.price, 10)),
  /** The count for a row that says only "in stock". Left out, such a row leaves stock alone, and a new item starts at 0. */
  inStockCount: s.optional(s.integer(0, LIMITS.stock)),
  /** For new products whose row gives none. */
  shippingCost: s.optional(s.charge),
});

/** `reason` is worded by the client; `detail` is English, and names the column, the value and the fix. */
const problem = s.object({ line: s.count, sku: s.string, reason: s.oneOf(IMPORT_REASONS), detail: s.string });

/** `detail` is English. */
const pictureFailure = s.object({
  productId: s.id,
  name: s.string,
  url: s.string,
  detail: s.string,
  willRetry: s.boolean(),
});

const summary = {
  id: s.id,
  filename: s.string,
  feedId: s.nullable(s.id),
  createdAt: s.moment,
  /** Poll while `reading` or `applying`. `ready` and `held` wait for staff to apply or discard them. */
  status: s.oneOf(['reading', 'ready', 'held', 'applying', 'done', 'failed', 'discarded']),
  /** Why it failed, in English. */
  error: s.nullable(s.string),
  heldFor: s.nullable(s.oneOf(['zeroes', 'prices'])),
  /** In a full file, items that the same source supplied before and that are now missing go to 0. */
  full: s.boolean(),
  /** In the file, skipped ones included, unless they cannot be shipped. */
  products: s.count,
  variants: s.count,
  units: s.count,
  images: s.count,
  /** These count variants. */
  added: s.count,
  changed: s.count,
  unchanged: s.count,
  zeroed: s.count,
  skipped: s.count,
  /** Of the current step, `reading` or `applying`. */
  progressPct: s.count,
};

const preview = s.object({
  ...summary,
  shape: s.oneOf(['shopify', 'woocommerce', 'google', 'ticimax', 'other']),
  mappingFrom: s.oneOf(['recognised', 'saved', 'suggested']),
  mapping,
  columns: s.list(s.object({ name: s.string, samples: s.list(s.string) })),
  /** Columns that look like prices, and that a `suggested` mapping passed over. */
  otherPrices: s.list(s.string),
  /** The first hundred. */
  problems: s.list(problem),
  /** Once applied: the present state of the pictures that this run's source gave, in this run or another. */
  pictures: s.object({
    /** These count products. One with a picture that will be tried again is in both. */
    waiting: s.count,
    failed: s.count,
    /** The first hundred. */
    failures: s.list(pictureFailure),
  }),
});

const outcome = s.oneOf(['added', 'changed', 'zeroed', 'skipped']);
const previewRow = s.object({
  line: s.nullable(s.count),
  outcome,
  sku: s.string,
  name: s.string,
  price: s.nullable(s.amount),
  stock: s.nullable(s.count),
  /** `field` is one of `IMPORT_FIELDS`. */
  changes: s.list(s.object({ field: s.string, old: s.string, new: s.string })),
  reason: s.nullable(s.oneOf(IMPORT_REASONS)),
  detail: s.nullable(s.string),
});

const feedFields = {
  name: s.text(100),
  url: s.text(2000),
  everyMinutes: s.integer(15, 10_080),
  full: s.boolean(),
  active: s.optional(s.boolean()),
};
const feed = s.object({
  id: s.id,
  name: s.string,
  /** Only the address's host: the rest often holds a token. */
  host: s.string,
  everyMinutes: s.count,
  full: s.boolean(),
  active: s.boolean(),
  nextRunAt: s.moment,
  lastImport: s.nullable(s.object(summary)),
});

export const importRoutes = {
  'POST /admin/imports': {
    summary:
      'Preview an XML, CSV or XLSX catalog; nothing changes yet. A large file answers while it is still `reading`',
    access: 'staff',
    query: s.object({ filename: s.optional(s.text(255)), mode: s.optional(s.oneOf(['partial', 'full'])) }),
    uploadBytes: LIMITS.importBytes,
    reply: preview,
    status: 201,
  },
  'GET /admin/imports': {
    summary: 'List imports, newest first',
    access: 'staff',
    query: s.object({ show: s.optional(s.oneOf(['all', 'held'])), cursor: s.cursor }),
    reply: s.page(s.object(summary)),
  },
  'GET /admin/imports/{id}': { summary: 'Read an import and its progress', access: 'staff', reply: preview },
  'GET /admin/imports/{id}/rows': {
    summary: 'Page through what an import adds, changes, zeroes or skips',
    access: 'staff',
    query: s.object({ outcome, cursor: s.cursor }),
    reply: s.page(previewRow),
  },
  'PUT /admin/imports/{id}/mapping': {
    summary: 'Choose the fields and preview again. Once applied, the mapping is reused for files of this shape',
    access: 'staff',
    body: mapping,
    reply: preview,
  },
  'POST /admin/imports/{id}/apply': {
    summary: 'Apply a ready or held import. It answers when done, or after some ten seconds with progress to poll',
    access: 'staff',
    reply: preview,
  },
  'POST /admin/imports/{id}/discard': { summary: 'Discard a ready or held import', access: 'staff', reply: preview },
  'GET /admin/feeds': { summary: 'List scheduled feeds', access: 'staff', reply: s.page(feed) },
  'POST /admin/feeds': {
    summary: 'Schedule a feed. Its first run waits for staff to check the preview',
    access: 'staff',
    body: s.object(feedFields),
    reply: feed,
    status: 201,
  },
  'PATCH /admin/feeds/{id}': {
    summary: 'Edit or pause a feed',
    access: 'staff',
    body: s.partial(s.object(feedFields)),
    reply: feed,
  },
  'DELETE /admin/feeds/{id}': { summary: 'Remove a feed; its products stay', access: 'staff', reply: s.nothing },
  'POST /admin/feeds/{id}/run': {
    summary: 'Fetch a feed now. It answers the new import, to poll',
    access: 'staff',
    reply: preview,
    status: 202,
  },
} satisfies s.Routes;
