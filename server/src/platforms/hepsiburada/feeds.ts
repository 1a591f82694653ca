import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import { read } from '../replies.ts';
import { call, type HepsiburadaShop } from './client.ts';

export const ORDERS = '/orders/merchantid/{merchant}';
export const PACKAGES = '/packages/merchantid/{merchant}';

const MAX_PAGES = 2000;

const rows = type('Record<string, unknown>[]');
export const feedPage = type({ items: rows.or('null'), 'totalCount?': 'number' });

/** A time with no zone is Turkey's. */
export function timeOf(text: string | null | undefined): Date | undefined {
  const time = new Date(/(Z|[+-]\d\d:?\d\d)$/.test(text ?? '') ? `${text}` : `${text?.replace(' ', 'T')}+03:00`);
  return Number.isNaN(time.getTime()) ? undefined : time;
}

/** Reads a feed whole: its date filters fail or silently drop rows. Some feeds are bare arrays. */
export async function readFeed(shop: HepsiburadaShop, path: string, limit: number) {
  const feed = new Map<string, Record<string, unknown>>();
  for (let offset = 0; offset < MAX_PAGES * limit; offset += limit) {
    // The package feed alone spells it with a capital, and may repeat its first page otherwise.
    const query = { offset, limit, Offset: path === PACKAGES ? offset : undefined };
    const body = await call(shop, 'orders', { path, query });
    const { items, totalCount } = read(feedPage, Array.isArray(body) ? { items: body } : body);
    const sizeBefore = feed.size;
    for (const row of items ?? []) feed.set(JSON.stringify(row), row);
    const isLast = (items?.length ?? 0) < limit || offset + limit === totalCount;
    if (isLast || feed.size === sizeBefore) return [...feed.values()];
  }
  throw new PlatformError('unreadable', 'The list of orders did not end');
}
