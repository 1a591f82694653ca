import { ApiError } from '@reseller/core';
import type { Tx } from '../../infra/context.ts';
import { countStock, lockStock } from '../inventory/index.ts';

/** What staff say can still be sold of a variant, and what they saw before. */
interface Count {
  id: string;
  stock?: number | undefined;
  expectedStock?: number | null | undefined;
}

/** Refused whole when any stock has moved since staff saw it. */
export async function recount(tx: Tx, counts: Count[]): Promise<void> {
  if (counts.length === 0) return;
  const stocks = await lockStock(
    tx,
    counts.map(({ id }) => id),
  );
  for (const { id, expectedStock } of counts) {
    if (typeof expectedStock === 'number' && stocks.has(id) && expectedStock !== stocks.get(id))
      throw new ApiError('stock_changed', `The stock is now ${stocks.get(id)}, not ${expectedStock}`);
  }
  const units = counts.flatMap(({ id, stock }) => (stock === undefined ? [] : [{ variantId: id, qty: stock }]));
  if (units.length > 0) await countStock(tx, 'sellable', units);
}
