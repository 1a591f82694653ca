import { type } from 'arktype';
import type { ItemResult } from './connector.ts';
import { read } from './replies.ts';

export const refused = (sku: string, reason: string): ItemResult => ({ sku, outcome: 'refused', reason });

/** For a sku that the shop uses for other goods. The mark stays in the listing's ids, and keeps their sales from us. */
export const SKU_TAKEN = { skuTaken: 'yes' };

export const skuTaken = (sku: string, reason: string): ItemResult => ({ ...refused(sku, reason), ids: SKU_TAKEN });

/** Sets aside the items that have a problem, since one of them can have a whole request refused. */
export function vetted<Item extends { sku: string }>(items: Item[], problemOf: (item: Item) => string | undefined) {
  const valid: Item[] = [];
  const results: ItemResult[] = [];
  for (const item of items) {
    const problem = problemOf(item);
    if (problem) results.push(refused(item.sku, problem));
    else valid.push(item);
  }
  return { valid, results };
}

const skuList = type('string.json.parse').to('string[]');

/** A ticket holds only text. */
export const packSkus = (items: { sku: string }[]): string => JSON.stringify(items.map(({ sku }) => sku));
export const unpackSkus = (packed = '[]'): string[] => read(skuList, packed);
