import type { Minor } from '@reseller/core';
import type { Tx } from '../../infra/context.ts';
import { recomputeSoon } from './backlog.ts';
import { changeListings, lockListings, withIds } from './rows.ts';

/** By listing id; null goes back to the reseller's own price. */
export async function setUndercutPrices(tx: Tx, prices: Map<string, Minor | null>): Promise<void> {
  if (prices.size === 0) return;
  const which = withIds([...prices.keys()]);
  await changeListings(tx, await lockListings(tx, which), ({ id }) => ({ undercutPrice: prices.get(id) ?? null }));
  recomputeSoon(tx, which);
}
