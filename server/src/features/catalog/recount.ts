import { ApiError } from '@reseller/core';
import { sql } from 'kysely';
import { v7 as idAt } from 'uuid';
import { rowsOf, type Tx } from '../../infra/context.ts';
import { countStock, lockStock } from '../inventory/index.ts';

/** How long ago a form or a script may have read the stock that it sends back. */
const LONGEST_OPEN_FORM_MS = 7 * 24 * 3_600_000;

/** What staff say can still be sold of a variant, and what they saw before. */
interface Count {
  id: string;
  stock?: number | undefined;
  expectedStock?: number | null | undefined;
}

const lockStockOf = (tx: Tx, counts: Count[]) =>
  lockStock(
    tx,
    counts.map(({ id }) => id),
  );

/** Refused whole when any stock has moved since staff saw it. */
export async function recount(tx: Tx, counts: Count[]): Promise<void> {
  if (counts.length === 0) return;
  const stocks = await lockStockOf(tx, counts);
  for (const { id, expectedStock } of counts) {
    if (typeof expectedStock === 'number' && stocks.has(id) && expectedStock !== stocks.get(id))
      throw new ApiError('stock_changed', `The stock is now ${stocks.get(id)}, not ${expectedStock}`);
  }
  const units = counts.flatMap(({ id, stock }) => (stock === undefined ? [] : [{ variantId: id, qty: stock }]));
  if (units.length > 0) await countStock(tx, 'sellable', units);
}

/**
 * A whole product is often sent back as it was read. A stock in it that is higher than the present one, with no word
 * of what was seen, may be from before a sale, and would put the sold units on sale again.
 */
export async function refuseUndoingSales(tx: Tx, counts: Count[]): Promise<void> {
  const blind = counts.filter(({ expectedStock }) => expectedStock === undefined);
  if (blind.length === 0) return;
  const stocks = await lockStockOf(tx, blind);
  const raisedIds = blind.filter(({ id, stock = 0 }) => stock > (stocks.get(id) ?? 0)).map(({ id }) => id);
  if (raisedIds.length === 0) return;
  // Ids are in order of time, so this reads only the recent lines.
  const [sold] = await rowsOf(
    tx,
    sql<{ sku: string; stock: number }>`
    select sku, stock from order_lines line join variants v on v.id = line.variant_id
    where line.id > ${idAt({ msecs: Date.now() - LONGEST_OPEN_FORM_MS })} and line.variant_id = any(${raisedIds}) limit 1`,
  );
  if (!sold) return;
  throw new ApiError(
    'stock_changed',
    `"${sold.sku}" has sold lately, and its stock is now ${sold.stock}. Send that as expectedStock to raise it, or leave stock out`,
  );
}
