import { sql } from 'kysely';
import { rowsOf, type Tx } from '../../infra/context.ts';
import { fewIds } from '../../infra/db.ts';
import { noteOfferChange } from '../offer-changes/index.ts';

/**
 * The only code that changes stock. A variant has units `onHand`, of which open orders have `reserved` some;
 * `stock`, what can still be sold, is the database's own difference of the two.
 */

export interface Units {
  variantId: string;
  qty: number;
}

/** In id order, and before any write, so that two transactions never wait for each other. Answers each one's stock. */
export async function lockStock(tx: Tx, variantIds: string[]): Promise<Map<string, number>> {
  const rows = await rowsOf(
    tx,
    sql<{
      id: string;
      stock: number;
    }>`select id, stock from variants where id = any(${variantIds}) order by id for no key update`,
  );
  return new Map(rows.map(({ id, stock }) => [id, stock]));
}

/** How each kind of move changes the two counts, for every unit. */
const MOVES = {
  reserve: { onHand: 0, reserved: 1 },
  release: { onHand: 0, reserved: -1 },
  dispatch: { onHand: -1, reserved: -1 },
  restock: { onHand: 1, reserved: 0 },
};

/** The caller has locked these variants, and names each once. */
export function moveStock(tx: Tx, move: keyof typeof MOVES, units: Units[]): void {
  const variantIds = units.map(({ variantId }) => variantId);
  const { onHand, reserved } = MOVES[move];
  tx.send(sql`
    update variants v
    set on_hand = greatest(on_hand + qty * ${onHand}, 0), reserved = reserved + qty * ${reserved}
    from unnest(${fewIds(variantIds)}, ${units.map(({ qty }) => qty)}::integer[]) as moved (id, qty)
    where v.id = moved.id`);
  if (move !== 'dispatch') noteOfferChange(tx, { variantIds });
}

/**
 * Records counts, and answers the variants that they changed. A `shelf` count, as a supplier's feed gives, includes the
 * units that open orders hold; a `sellable` count, as staff type, does not.
 */
export async function countStock(tx: Tx, kind: 'shelf' | 'sellable', counts: Units[]): Promise<string[]> {
  const ids = counts.map(({ variantId }) => variantId);
  await lockStock(tx, ids);
  const [current, onHand] = kind === 'shelf' ? [sql`on_hand`, sql`qty`] : [sql`stock`, sql`qty + reserved`];
  const changed = await rowsOf(
    tx,
    sql<{ id: string }>`
      update variants v set on_hand = ${onHand}
      from unnest(${ids}::uuid[], ${counts.map(({ qty }) => qty)}::integer[]) as counted (id, qty)
      where v.id = counted.id and ${current} <> qty
      returning v.id`,
  );
  const variantIds = changed.map(({ id }) => id);
  if (variantIds.length > 0) noteOfferChange(tx, { variantIds });
  return variantIds;
}
