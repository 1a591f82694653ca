import { type } from 'arktype';
import type { ListingRef, RemoteListing, Shop } from '../connector.ts';
import { amount, id, read } from '../replies.ts';
import { call, type Keys } from './client.ts';

const PAGE_SIZE = 100;
const REJECTED = 6;
const CLOSED = 10;

const productRow = type({
  'code?': id.or('null'),
  'salePrice?': amount.or('null'),
  'stockCount?': 'number | null',
  'state?': 'number | null',
  'productStatus?': 'unknown',
  'waitingApproveExp?': 'string | null',
});
const rows = productRow.array().or('null');
const approvedPage = type({ data: type({ sellerProducts: rows, 'nextCursor?': 'string | null' }).or('null') });
const unapprovedPage = type({ data: rows, 'hasNextPage?': 'boolean' });
type Row = typeof productRow.infer;

/** One of the two lists of products. Which list a row is in says more than its own `state`. */
interface ProductList {
  page(shop: Shop<Keys>, at: { Code?: string; next?: string }): Promise<{ rows: Row[]; next?: string | null }>;
  stateOf(row: Row): Pick<RemoteListing, 'state' | 'reason'>;
}

export const approved: ProductList = {
  async page(shop, { Code, next }) {
    const query = { Size: PAGE_SIZE, Cursor: next, Code };
    const { data } = read(
      approvedPage,
      await call(shop, { path: '/product/products/approved', query, quota: 'reads' }),
    );
    return { rows: data?.sellerProducts ?? [], next: data?.nextCursor };
  },
  stateOf: (row) => ({ state: row.productStatus === CLOSED ? 'paused' : 'live' }),
};

const unapproved: ProductList = {
  async page(shop, { Code, next = '1' }) {
    // Which of the two size parameters counts is not known.
    const query = { pageIndex: next, pageSize: PAGE_SIZE, Size: PAGE_SIZE, Code };
    const reply = await call(shop, { path: '/product/products/unapproved', query, quota: 'reads' });
    const { data, hasNextPage = data?.length === PAGE_SIZE } = read(unapprovedPage, reply);
    return { rows: data ?? [], next: hasNextPage ? String(Number(next) + 1) : null };
  },
  stateOf: (row) =>
    row.state === REJECTED ? { state: 'rejected', reason: row.waitingApproveExp ?? undefined } : { state: 'in_review' },
};

/** Walks a list until its fruitless pages have cost what asking barcode by barcode would, and then does that. */
async function findIn(shop: Shop<Keys>, list: ProductList, listings: ListingRef[]): Promise<RemoteListing[]> {
  const wanted = new Map(listings.map(({ barcode, sku }) => [barcode, sku]));
  const found: RemoteListing[] = [];
  function take(row: Row) {
    const sku = wanted.get(row.code ?? '');
    if (sku === undefined) return;
    wanted.delete(row.code ?? '');
    found.push({ sku, ...list.stateOf(row), price: row.salePrice ?? undefined, stock: row.stockCount ?? undefined });
  }

  let next: string | undefined;
  let lastOpening: Row['code'];
  let fruitlessPages = 0;
  while (fruitlessPages + 1 < wanted.size) {
    const page = await list.page(shop, { next });
    if (!page.rows.some(({ code }) => wanted.has(code ?? ''))) fruitlessPages++;
    page.rows.forEach(take);
    if (!page.next) return found;
    const isRepeat = page.rows[0]?.code === lastOpening;
    if (isRepeat) break;
    lastOpening = page.rows[0]?.code;
    next = page.next;
  }
  for (const Code of wanted.keys()) (await list.page(shop, { Code })).rows.forEach(take);
  return found;
}

export async function readListings(shop: Shop<Keys>, listings: ListingRef[]): Promise<RemoteListing[]> {
  const found = new Map<string, RemoteListing>();
  // The approved list comes twice, or a product approved between the two reads would seem not to exist.
  for (const list of [approved, unapproved, approved]) {
    const unseen = listings.filter(({ sku }) => !found.has(sku));
    for (const listing of await findIn(shop, list, unseen)) found.set(listing.sku, listing);
  }
  return [...found.values()];
}
