import type { SellingTerms } from './fees.ts';
import type { Minor } from './money.ts';
import { undercutFloor } from './offer.ts';
import type { PriceRule } from './price-rule.ts';

export type BuyboxDecision =
  'no_data' | 'holding' | 'undercut_off' | 'already_cheapest' | 'undercut' | 'floor_blocked' | 'climbed' | 'restored';

interface Standing {
  holdsBox: boolean;
  bestPrice: Minor;
  hasRivals: boolean;
  runnerUpPrice: Minor | null;
}

interface Position {
  price: Minor;
  /** What the listing would ask with no rival. */
  ownPrice: Minor;
  rule: PriceRule;
  terms: SellingTerms;
}

/** `newPrice` is absent when the price stays. */
type Move = { decision: BuyboxDecision; newPrice?: Minor };

function whileHolding({ price, ownPrice, rule, terms }: Position, { hasRivals, runnerUpPrice }: Standing): Move {
  if (price >= ownPrice) return { decision: 'holding' };
  if (!hasRivals) return { decision: 'restored', newPrice: ownPrice };
  // Climbing past an unseen runner-up would lose the box, and the price would swing.
  if (runnerUpPrice === null) return { decision: 'holding' };
  const target = runnerUpPrice - rule.undercutStep;
  if (target >= ownPrice) return { decision: 'restored', newPrice: ownPrice };
  // A higher price can fall in a dearer cargo band, and earn less than the margin.
  const isGain = target > price && undercutFloor(rule, terms, target) === target;
  return isGain ? { decision: 'climbed', newPrice: target } : { decision: 'holding' };
}

function whileLosing({ price, rule, terms }: Position, { bestPrice }: Standing): Move {
  if (price <= bestPrice) return { decision: 'already_cheapest' };
  const target = bestPrice - rule.undercutStep;
  const isSafe = undercutFloor(rule, terms, target) === target;
  return isSafe ? { decision: 'undercut', newPrice: target } : { decision: 'floor_blocked' };
}

/** What one buybox check does to a listing's price. */
export function decideUndercut(position: Position, standing: Standing | undefined): Move {
  if (!standing) return { decision: 'no_data' };
  if (!position.rule.undercut) return { decision: standing.holdsBox ? 'holding' : 'undercut_off' };
  return standing.holdsBox ? whileHolding(position, standing) : whileLosing(position, standing);
}
