import { fold, toDecimal } from '@reseller/core';
import { type } from 'arktype';
import { FormData } from 'undici';
import type { ItemResult, ListingDraft, ListingRef, RemoteListing, WriteOutcome } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { chunked, id, read } from '../replies.ts';
import { vetted } from '../results.ts';
import { callCatalog, catalogRows, type HepsiburadaShop, merchantSkuOf } from './client.ts';

export const MAX_IMPORT_ITEMS = 99;
/** For more than this, the whole catalog is read. */
const MOST_SINGLE_LOOKUPS = 10;
const DEFAULT_WARRANTY_MONTHS = 24;

/** Each status may come as its code or as its Turkish label. */
const STATUSES = [
  { code: 'WAITING', label: 'İncelenecek', state: 'in_review' },
  { code: 'IN_EXTERNAL_PROGRESS', label: 'Katalog Sürecinde', state: 'in_review' },
  { code: 'MATCHED_WITH_STAGED', label: 'Ön Katalog Eşleşen', state: 'in_review' },
  { code: 'PRE_MATCHED', label: 'Eşleşen', state: 'needs_approval' },
  { code: 'MATCHED', label: 'Satışa Hazır', state: 'live' },
  { code: 'CREATED', label: 'Yaratıldı', state: 'live' },
  { code: 'MISSING_INFO', label: 'Ürün bilgileri eksik', state: 'rejected' },
  { code: 'REJECTED', label: 'Reddedilen', state: 'rejected' },
  { code: 'BLOCKED', label: 'Engelli', state: 'rejected' },
] as const;
const STATUS_BY_NAME = new Map(STATUSES.flatMap((row) => [row.code, row.label].map((name) => [fold(name), row])));
const statusNamed = (name?: string | null) => STATUS_BY_NAME.get(fold(name ?? '').trim());

const receipt = type({ trackingId: 'string' });
const productRow = type({
  'merchantSku?': 'string | null',
  'barcode?': id.or('null'),
  'hbSku?': 'string | null',
  'importStatus?': 'string | null',
  'productStatus?': 'string | null',
  'importMessages?': type({ 'severity?': 'string | null', 'message?': 'string | null' }).array().or('null'),
  'validationResults?': type({ 'attributeName?': 'string | null', 'message?': 'string | null' }).array().or('null'),
  'taskDetails?': type({ 'reason?': 'string | null' }).array().or('null'),
  'rejectReasonsMessages?': 'string[] | null',
});
const productRows = productRow.array();
const statusReport = type({
  skuStatusList: type({ merchantSku: 'string', 'status?': 'string | null' }).array(),
}).array();

const bySku = <Row extends { merchantSku?: string | null }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.merchantSku?.toUpperCase(), row]));

function reasonOf(row: typeof productRow.infer): string {
  const reasons = [
    row.importMessages?.filter(({ severity }) => severity !== 'INFORMATION').map(({ message }) => message),
    row.validationResults?.map(({ attributeName, message }) => [attributeName, message].filter(Boolean).join(': ')),
    row.taskDetails?.map(({ reason }) => reason),
    row.rejectReasonsMessages,
  ];
  return reasons.flat().filter(Boolean).join('; ');
}

function problemOf(draft: ListingDraft): string | undefined {
  if (!/^[\w-]+$/.test(draft.sku)) return 'Hepsiburada needs a SKU made of A-Z, 0-9, - and _';
  if (!Number(draft.category.id)) return 'Hepsiburada needs a mapped category';
  // The catalog would take any price, and open the listing at zero.
  return draft.price > 0n ? undefined : 'Hepsiburada needs a price above zero';
}

function productOf(merchant: string, draft: ListingDraft) {
  return {
    categoryId: Number(draft.category.id),
    merchant,
    attributes: {
      GarantiSuresi: DEFAULT_WARRANTY_MONTHS,
      ...Object.fromEntries(draft.attributes.map(({ id, value }) => [id, value])),
      ...Object.fromEntries(draft.imageUrls.slice(0, 5).map((url, at) => [`Image${at + 1}`, url])),
      merchantSku: merchantSkuOf(draft),
      VaryantGroupID: draft.modelCode,
      Barcode: draft.barcode,
      UrunAdi: draft.title,
      UrunAciklamasi: draft.description,
      Marka: draft.brand.name,
      // Desi, despite the name.
      kg: String(Math.max(Math.ceil(draft.desi), 1)),
      tax_vat_rate: String(draft.vatPct),
      price: toDecimal(draft.price).replace('.', ','),
      stock: String(draft.stock),
    },
  };
}

export async function createListings(shop: HepsiburadaShop, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const { valid, results } = vetted(drafts, problemOf);
  if (valid.length === 0) return { results };
  const products = valid.map((draft) => productOf(shop.keys.merchantId, draft));
  const body = new FormData();
  body.set('file', new File([JSON.stringify(products)], 'products.json', { type: 'application/json' }));
  const { data } = await callCatalog(shop, { method: 'POST', path: '/products/import', query: { version: 1 }, body });
  return { results, ticket: { trackingId: read(receipt, data).trackingId } };
}

function importResultOf(sku: string, row: typeof productRow.infer): ItemResult {
  const reason = reasonOf(row);
  const ids = row.hbSku ? { hbSku: row.hbSku } : undefined;
  if (reason.includes('Can not update product in matched')) return { sku, outcome: 'exists', ids };
  const status = statusNamed(row.productStatus);
  if (row.importStatus === 'SUCCESS' && status?.state !== 'rejected')
    return { sku, outcome: 'accepted', ids: { ...ids, isImported: 'yes' } };
  return { sku, outcome: 'refused', reason: reason || status?.label || 'Hepsiburada could not import the product' };
}

export async function checkImport(
  shop: HepsiburadaShop,
  trackingId: string,
  waiting: ListingRef[],
): Promise<WriteOutcome> {
  const rows = await catalogRows(shop, { path: `/products/status/${trackingId}` }, 100).catch(caught('refused'));
  // The catalog no longer knows this import, so its products are read back.
  if (rows instanceof PlatformError) return { results: [] };
  const all = read(productRows, rows);
  const ended = all.filter(({ importStatus }) => importStatus === 'SUCCESS' || importStatus === 'FAILED');
  const endedBySku = bySku(ended);
  const results = waiting.flatMap((listing) => {
    const row = endedBySku.get(merchantSkuOf(listing));
    return row ? importResultOf(listing.sku, row) : [];
  });
  return all.length > 0 && ended.length === all.length ? { results } : { results, ticket: { trackingId } };
}

function postSkus(shop: HepsiburadaShop, path: string, listings: ListingRef[]) {
  const json = [{ merchant: shop.keys.merchantId, merchantSkuList: listings.map(merchantSkuOf) }];
  return callCatalog(shop, { method: 'POST', path, json, repeatable: true });
}

export async function approveMatches(shop: HepsiburadaShop, listings: ListingRef[]): Promise<void> {
  for (const some of chunked(listings, MAX_IMPORT_ITEMS)) await postSkus(shop, '/products/approve-prematch', some);
}

async function productsIn(shop: HepsiburadaShop, productStatus: string) {
  const query = { merchantId: shop.keys.merchantId, productStatus };
  const rows = await catalogRows(shop, { path: '/products/products-by-merchant-and-status', query }, 100);
  return bySku(read(productRows, rows));
}

/** By sku. The catalog knows only products that the shop imported, and not those that it picked from existing pages. */
export async function readBarcodes(shop: HepsiburadaShop, listings: ListingRef[]) {
  const queries =
    listings.length > MOST_SINGLE_LOOKUPS ? [{}] : listings.map((listing) => ({ merchantSku: merchantSkuOf(listing) }));
  const path = '/products/all-products-of-merchant/{merchant}';
  const pages = await Array.fromAsync(queries, (query) => catalogRows(shop, { path, query }, 100));
  const rows = bySku(read(productRows, pages.flat()));
  return new Map(listings.map((listing) => [listing.sku, rows.get(merchantSkuOf(listing))?.barcode ?? undefined]));
}

/** Where the catalog's review of these products stands. `live` only means that it has accepted one. */
export async function readReviews(shop: HepsiburadaShop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const reviews: RemoteListing[] = [];
  const rejected = new Map<string, Awaited<ReturnType<typeof productsIn>>>();
  for (const some of chunked(listings, MAX_IMPORT_ITEMS)) {
    const { data } = await postSkus(shop, '/products/check-product-status', some);
    const statuses = bySku(read(statusReport, data ?? []).flatMap(({ skuStatusList }) => skuStatusList));
    for (const listing of some) {
      const status = statusNamed(statuses.get(merchantSkuOf(listing))?.status);
      if (status?.state === 'rejected') {
        if (!rejected.has(status.code)) rejected.set(status.code, await productsIn(shop, status.code));
        const row = rejected.get(status.code)?.get(merchantSkuOf(listing));
        reviews.push({ sku: listing.sku, state: 'rejected', reason: reasonOf(row ?? {}) || status.label });
      } else if (status) {
        reviews.push({ sku: listing.sku, state: status.state });
      }
    }
  }
  return reviews;
}
