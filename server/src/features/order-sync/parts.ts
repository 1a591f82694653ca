import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  type GoodsRef,
  type Handle,
  isUnshipped,
  type OrderPart,
  type OrderPartLine,
  unitCount,
} from '../../platforms/orders.ts';

export interface KnownLine extends OrderPartLine {
  /** Null for goods that are not ours. It is decided at first sight, and stays so. */
  variantId: string | null;
}

/** A part as it is stored. Its `recipient` is blank, and the digest tells when the real one changes. */
export interface KnownPart extends OrderPart {
  lines: KnownLine[];
  recipientDigest: string;
  /** When we first saw it in this status. Grace periods count from here. */
  seenAt: Date;
}

export const NO_RECIPIENT = { name: '', phone: '', address: '', district: '', city: '' };

const STAGES: Record<OrderPart['status'], number> = {
  unpaid: 0,
  ready: 1,
  // A package can be unpacked again, so neither is later than the other.
  accepted: 1,
  shipped: 2,
  delivered: 3,
  returned: 4,
  cancelled: 4,
  superseded: 4,
};

export const hasLeft = ({ status }: OrderPart): boolean => ['shipped', 'delivered', 'returned'].includes(status);
export const isPaidFor = (part: OrderPart): boolean => isUnshipped(part) || hasLeft(part);
export const isOurs = (part: KnownPart): boolean => part.lines.some(({ variantId }) => variantId);
export const carries = (part: KnownPart, variantId: string): boolean =>
  part.lines.some((line) => line.variantId === variantId);

export const unitsIn = (holders: { lines: { variantId: string | null; qty: number }[] }[], variantId: string): number =>
  unitCount(holders.flatMap(({ lines }) => lines).filter((line) => line.variantId === variantId));

export const variantsIn = (parts: KnownPart[]): string[] => [
  ...new Set(parts.flatMap(({ lines }) => lines.flatMap(({ variantId }) => variantId ?? []))),
];

/** A part that another replaces is over, whatever its own last copy says. */
export const unreplaced = (parts: KnownPart[]): KnownPart[] =>
  parts.filter(({ id }) => !parts.some((other) => other.id !== id && other.replaces.includes(id)));

/** The parts that the buyer has paid for and is to receive, or has. */
export const standing = (parts: KnownPart[]): KnownPart[] => unreplaced(parts).filter(isPaidFor).filter(isOurs);

/** An unpaid part may come back under a new id, so it is waited for only while its goods are in no other. */
export function unfinished(parts: KnownPart[]): KnownPart[] {
  const elsewhere = variantsIn(parts.filter(({ status }) => status !== 'unpaid'));
  return unreplaced(parts).filter((part) =>
    part.status === 'unpaid'
      ? variantsIn([part]).some((variantId) => !elsewhere.includes(variantId))
      : isOurs(part) && (isUnshipped(part) || part.status === 'shipped'),
  );
}

const hasIds = (goods: GoodsRef, ids: Handle) => Object.entries(ids).every(([name, id]) => goods.ids?.[name] === id);

/** Ids come first, then the sku: a platform may show its catalog's barcode in place of ours. */
export function findGoods<Goods extends GoodsRef>(candidates: Goods[], wanted: GoodsRef): Goods | undefined {
  const { ids, sku, barcode } = wanted;
  return (
    candidates.find((goods) => ids && hasIds(goods, ids)) ??
    candidates.find((goods) => sku && goods.sku?.toUpperCase() === sku.toUpperCase()) ??
    candidates.find((goods) => barcode && goods.barcode === barcode)
  );
}

/** Where the platform's times cannot tell, a copy is stale if it goes backwards or brings units back. */
function isStale(copy: OrderPart, known: KnownPart): boolean {
  if (copy.status === 'unpaid' && known.status !== 'unpaid') return true;
  // Shopify cannot say which of an order's refunded lines came back, and which never left.
  if (copy.status === 'returned' && known.status === 'cancelled') return true;
  const newerByMs = Number(copy.changedAt) - Number(known.changedAt);
  if (newerByMs) return newerByMs < 0;
  const bringsUnitsBack = isPaidFor(copy) && isPaidFor(known) && unitCount(copy.lines) > unitCount(known.lines);
  return STAGES[copy.status] < STAGES[known.status] || bringsUnitsBack;
}

export type Identify = (line: OrderPartLine) => Pick<KnownLine, 'variantId' | 'commissionBps'>;

/** Answers the same array when the copy says nothing new. */
export function withCopy(parts: KnownPart[], copy: OrderPart, identify: Identify, now: Date): KnownPart[] {
  const known = parts.find(({ id }) => id === copy.id);
  if (known && isStale(copy, known)) return parts;
  function seenBefore(line: OrderPartLine): KnownLine | undefined {
    // A store names a line by its product as that is now, which may have been renamed or deleted since.
    if (known?.lines.length === 1 && copy.lines.length === 1) return known.lines[0];
    // Two variants of a store may share a sku, so a line with ids is never taken for its neighbour.
    const knownLines = line.ids ? [] : parts.flatMap((part) => part.lines);
    return findGoods(knownLines, line);
  }
  // A return changes nothing of what was sold. Its units are counted by its claim.
  const { lines } = known && copy.status === 'returned' ? known : copy;
  const part: KnownPart = {
    ...copy,
    replaces: [...new Set([...(known?.replaces ?? []), ...copy.replaces])],
    lines: lines.map((line) => {
      const { variantId, commissionBps } = seenBefore(line) ?? identify(line);
      return { ...line, variantId, commissionBps: line.commissionBps ?? commissionBps };
    }),
    recipient: NO_RECIPIENT,
    recipientDigest: hash('sha256', JSON.stringify(copy.recipient)).slice(0, 8),
    seenAt: known?.status === copy.status ? known.seenAt : now,
  };
  if (!known) return [...parts, part];
  return isDeepStrictEqual(known, part) ? parts : parts.with(parts.indexOf(known), part);
}

/** The variants whose count the platform has changed by itself, through a sale or a cancellation. */
export function variantsMoved(before: KnownPart[], after: KnownPart[]): string[] {
  const sold = (parts: KnownPart[]) => unreplaced(parts).filter((part) => part.status === 'unpaid' || isPaidFor(part));
  const wasKnown = variantsIn(before);
  return variantsIn([...before, ...after]).filter(
    (id) =>
      !wasKnown.includes(id) ||
      unitsIn(sold(before), id) !== unitsIn(sold(after), id) ||
      unitsIn(standing(before), id) !== unitsIn(standing(after), id),
  );
}
