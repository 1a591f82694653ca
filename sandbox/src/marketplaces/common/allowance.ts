import type { SimulatorContext } from '../../simulator.ts';
import { takeDue } from './queue.ts';

export type Spending = { at: number; rows: number }[];

/** A quota counted in rows, not calls. Records the rows and answers true when they fit. */
export function spendAllowance(
  { clock, overQuota }: SimulatorContext<unknown>,
  spent: Spending,
  rows: number,
  allowance: { rows: number; perMs: number },
): boolean {
  takeDue(spent, ({ at }) => clock.hasPassed(at, allowance.perMs));
  const isOver = spent.reduce((sum, earlier) => sum + earlier.rows, rows) > allowance.rows;
  // Two calls break a quota of one, unless this sandbox has its quotas lifted.
  const breakQuota = () => overQuota('allowance', 1, allowance.perMs) > 0;
  if (isOver && (breakQuota() || breakQuota())) return false;
  spent.push({ at: clock.now(), rows });
  return true;
}
