import { type } from 'arktype';
import { allRows, numberedPages } from '../paging.ts';
import { read } from '../replies.ts';
import { call, type HepsiburadaShop } from './client.ts';

export const ORDERS = '/orders/merchantid/{merchant}';
export const PACKAGES = '/packages/merchantid/{merchant}';

export const feedPage = type({ items: 'Record<string, unknown>[] | null', 'totalCount?': 'number' });

/** Reads a feed whole: its date filters fail or silently drop rows. Some feeds are bare arrays. */
export function readFeed(shop: HepsiburadaShop, path: string, limit: number) {
  const seen = new Set<string>();
  function isNew(row: object): boolean {
    const sizeBefore = seen.size;
    return seen.add(JSON.stringify(row)).size > sizeBefore;
  }
  const pages = numberedPages(async (page) => {
    const offset = page * limit;
    // The package feed alone spells it with a capital, and may repeat its first page otherwise.
    const query = { offset, limit, Offset: path === PACKAGES ? offset : undefined };
    const body = await call(shop, 'orders', { path, query });
    const { items, totalCount } = read(feedPage, Array.isArray(body) ? { items: body } : body);
    const rows = items?.filter(isNew) ?? [];
    return { rows, isLast: rows.length === 0 || (items?.length ?? 0) < limit || offset + limit === totalCount };
  });
  return allRows(pages);
}
