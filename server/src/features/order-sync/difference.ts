import type { Units } from '../inventory/index.ts';
import { carries, type KnownPart, standing, unitsIn, unreplaced, variantsIn } from './parts.ts';

interface Holdings {
  /** Our orders that are not cancelled. */
  live: { lines: Units[] }[];
  /** Those that staff cancelled without the platform's word. Their goods are not ordered again. */
  forgone: { lines: Units[] }[];
}

export interface Difference {
  /** Sold on the platform, and in no order of ours. */
  missing: Units[];
  /** In our orders, and no longer sold. */
  excess: Units[];
  /** Variants that look cancelled, and may yet reappear in a new part. */
  inDoubt: string[];
  /** When the earliest grace period that put something off ends. */
  recheckAt: Date | null;
}

/**
 * What our orders must gain or lose to match the platform's parts. It counts units and follows no history, so the
 * order in which copies arrived does not matter.
 */
export function differenceOf(parts: KnownPart[], { live, forgone }: Holdings, now: Date, graceMs: number): Difference {
  const difference: Difference = { missing: [], excess: [], inDoubt: [], recheckAt: null };
  function waitsFor(some: KnownPart[]): boolean {
    const endsAt = Math.max(...some.map(({ seenAt }) => seenAt.getTime() + graceMs));
    if (endsAt <= now.getTime()) return false;
    difference.recheckAt = new Date(Math.min(endsAt, difference.recheckAt?.getTime() ?? endsAt));
    return true;
  }

  const heldVariants = live.flatMap(({ lines }) => lines.map(({ variantId }) => variantId));
  for (const variantId of new Set([...variantsIn(parts), ...heldVariants])) {
    const carrying = (some: KnownPart[]) => some.filter((part) => carries(part, variantId));
    const [sold, held] = [unitsIn(standing(parts), variantId), unitsIn(live, variantId)];
    const lacking = sold - held - unitsIn(forgone, variantId);
    // More of what we already hold may be the halves of a split, read before the whole was seen to end.
    if (lacking > 0 && !(held > 0 && waitsFor(carrying(standing(parts))))) {
      difference.missing.push({ variantId, qty: lacking });
    }
    if (sold >= held) continue;

    const cancelled = carrying(unreplaced(parts)).filter(({ status }) => status === 'cancelled');
    const split = carrying(parts).filter(({ status }) => status === 'superseded');
    const isAccountedFor = sold + unitsIn(cancelled, variantId) >= held;
    // A split cancels nothing, so goods whose new parts have not shown up at all stay ordered.
    const awaitsSuccessors = split.length > 0 && split.length === carrying(parts).length;
    if (waitsFor([...cancelled.filter((part) => part.mayBeReplaced), ...(isAccountedFor ? [] : split)])) {
      difference.inDoubt.push(variantId);
    } else if (!awaitsSuccessors) {
      difference.excess.push({ variantId, qty: held - sold });
    }
  }
  return difference;
}
