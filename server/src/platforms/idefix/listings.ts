import { type } from 'arktype';
import type { ListingRef, RemoteListing, Shop } from '../connector.ts';
import { amount, chunked, id, read } from '../replies.ts';
import { call, type Keys, pagesOf } from './client.ts';

const POOL = '/pim/pool/{vendor}/list';
const INVENTORY = '/pim/catalog/{vendor}/inventory/list';
export const ITEMS_PER_REQUEST = 200;

export const poolRow = type({ barcode: id, 'status?': 'string | null', 'failureReasons?': 'unknown' });
const stockRow = type({ barcode: id, 'price?': amount.or('null'), 'inventoryQuantity?': 'number | null' });
const poolPage = type({ products: poolRow.array().or('null') });
const inventoryPage = type({ items: stockRow.array().or('null'), 'pageCount?': 'number' });
const withMessage = type({ message: 'string' });
type PoolRow = typeof poolRow.infer;

/** `failureReasons` may be text, a list or an object. */
export function reasonIn(failure: unknown): string {
  if (failure == null) return '';
  if (withMessage.allows(failure)) return failure.message;
  return typeof failure === 'object' ? Object.values(failure).map(reasonIn).join('; ') : String(failure);
}

export const isDeclined = (status: string) =>
  /^(missing_info|platform_declined|vendor_declined|decline)$/i.test(status);

function stateOf(row: PoolRow | undefined, isInInventory: boolean): Pick<RemoteListing, 'state' | 'reason'> {
  const status = row?.status?.toLowerCase() ?? '';
  if (isDeclined(status)) return { state: 'rejected', reason: reasonIn(row?.failureReasons) || status };
  if (status === 'waiting_vendor_approve') return { state: 'needs_approval' };
  if (status === 'waiting_catalog_action' || status === 'not_matched') return { state: 'in_review' };
  return { state: isInInventory || status === 'ready_for_sale' ? 'live' : 'in_review' };
}

/** Stops at the page that completes the search. A lone barcode is named, which spares the walk where that works. */
async function findRows<Row extends { barcode: string }>(
  barcodes: string[],
  pages: (query: { barcode?: string }) => AsyncIterable<Row[]>,
) {
  const wanted = new Set(barcodes);
  const found = new Map<string, Row>();
  let pagesRead = 0;
  if (wanted.size === 0) return { found, pagesRead };
  for await (const rows of pages(wanted.size === 1 ? { barcode: barcodes[0] } : {})) {
    if (rows.length > 0) pagesRead++;
    for (const row of rows) if (wanted.has(row.barcode)) found.set(row.barcode, row);
    if (found.size === wanted.size) break;
  }
  return { found, pagesRead };
}

async function findInPool(shop: Shop<Keys>, barcodes: string[]): Promise<Map<string, PoolRow>> {
  const readPage = (reply: unknown) => ({ items: read(poolPage, reply).products });
  return (await findRows(barcodes, (query) => pagesOf(shop, POOL, query, readPage))).found;
}

/** The pool knows the state. Its price and stock may be those first sent, so these come from the inventory. */
export async function readListings(shop: Shop<Keys>, listings: ListingRef[]): Promise<RemoteListing[]> {
  const barcodes = listings.map(({ barcode }) => barcode);
  const inventory = await findRows(barcodes, (query) =>
    pagesOf(shop, INVENTORY, query, (reply) => read(inventoryPage, reply)),
  );
  // The pool is about as long as the inventory, which tells whether asking barcode by barcode is shorter.
  const searches = barcodes.length < inventory.pagesRead ? barcodes.map((barcode) => [barcode]) : [barcodes];
  const pool = new Map<string, PoolRow>();
  for (const search of searches) for (const [barcode, row] of await findInPool(shop, search)) pool.set(barcode, row);

  return listings.flatMap(({ sku, barcode }) => {
    const offer = inventory.found.get(barcode);
    if (!offer && !pool.has(barcode)) return [];
    const state = stateOf(pool.get(barcode), offer !== undefined);
    return [{ sku, ...state, price: offer?.price ?? undefined, stock: offer?.inventoryQuantity ?? undefined }];
  });
}

export async function approveMatches(shop: Shop<Keys>, listings: ListingRef[]): Promise<void> {
  for (const some of chunked(listings, ITEMS_PER_REQUEST)) {
    await call(shop, '/pim/pool/{vendor}/approve-item', { json: { items: some.map(({ barcode }) => ({ barcode })) } });
  }
}
