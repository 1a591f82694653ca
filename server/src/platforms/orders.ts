import { type Bps, fold, type Minor, type ParcelStep } from '@reseller/core';

/** What a connector wants back later. It is stored as JSON, and only that connector reads it. */
export type Handle = Record<string, string>;

export interface OrderQuery {
  /** Everything changed since then is wanted. The caller has allowed for overlap. */
  since: Date;
  /** Parts that are not finished, for platforms that cannot list by time of change. */
  open: OrderPart[];
}

/**
 * The smallest piece of an order that has a status of its own on the platform: a package, a shipment, a line or
 * the whole order. Parts with one `orderNumber` make one order of ours.
 */
export interface OrderPart {
  /** Unique in the shop, and the same on every read. */
  id: string;
  orderNumber: string;
  /** Ids of the parts that a split or a partial cancellation retired in favour of this one. */
  replaces: string[];
  /** `unpaid` makes no order yet. `superseded` was split, and its goods live on in other parts. */
  status: 'unpaid' | 'ready' | 'accepted' | 'shipped' | 'delivered' | 'returned' | 'cancelled' | 'superseded';
  /** Set on a cancelled part when some of its goods may yet reappear in a new one. */
  mayBeReplaced?: boolean;
  placedAt: Date;
  /** Lets a stale copy be told from a fresh one, where the platform says. */
  changedAt?: Date;
  shipBy?: Date;
  /** Every line, ours or not. Units that were cancelled from a live part are left out of `qty`. */
  lines: OrderPartLine[];
  /** Empty text where the platform withholds a field. */
  recipient: { name: string; phone: string; address: string; district: string; city: string };
  /** True when the platform bills the seller for a parcel sent under its own label. */
  platformBillsParcel: boolean;
  carrier?: string;
  /** The platform's cargo code, or the tracking number that it was given. */
  trackingNo?: string;
  trackingUrl?: string;
  history?: ParcelEvent[];
  handle: Handle;
}

interface ParcelEvent {
  at: Date;
  /** The platform's own name for the step. */
  text: string;
  step: ParcelStep;
}

/** The platform gives at least one. A sku may come back in another case. */
export interface GoodsRef {
  sku?: string;
  barcode?: string;
  /** Some of the listing's own `ids`, where an order gives them. They hold when a merchant renames the sku. */
  ids?: Handle;
}

export interface OrderPartLine extends GoodsRef {
  qty: number;
  /** For all `qty` units: VAT included, less the seller's own discounts. */
  revenue: Minor;
  /** The real commission, as a rate or an amount, where the platform gives either. */
  commissionBps?: Bps;
  commission?: Minor;
}

/** Stands in a page for an order that could not be read, so that it blocks no other. */
export interface UnreadableOrder {
  unreadable: string;
  orderNumber: string | null;
}

export interface RemoteReturn {
  id: string;
  orderNumber: string;
  status: 'open' | 'accepted' | 'withdrawn';
  reason: string;
  lines: (GoodsRef & { qty: number })[];
  handle: Handle;
}

export interface Shipment {
  /** As `CARRIERS` in core names it, or as staff typed it. */
  carrier: string;
  trackingNo: string;
  trackingUrl?: string;
}

export const isUnshipped = ({ status }: OrderPart): boolean => status === 'ready' || status === 'accepted';

export const unitCount = (lines: { qty: number }[]): number => lines.reduce((units, { qty }) => units + qty, 0);

/** Oldest first. `steps` is by lower-case name, and leaves out what the order's own timeline tells. */
export function parcelEvents(
  steps: Record<string, ParcelStep>,
  history: Pick<ParcelEvent, 'at' | 'text'>[],
): ParcelEvent[] {
  const events = history.flatMap(({ at, text }) => {
    const step = steps[text.toLowerCase()];
    return step ? { at, text, step } : [];
  });
  return events.sort((a, b) => +a.at - +b.at);
}

const NEIGHBOURHOOD_WORD = / (mahallesi|mah|mh)\b\.?/g;

/** Buyers often type the neighbourhood into the street line as well. Its bare name there may be a street's. */
export function streetAddress(neighbourhood: string | null | undefined, street: string | null | undefined): string {
  const name = fold(neighbourhood ?? '').replace(NEIGHBOURHOOD_WORD, '');
  const isTyped = ` ${fold(street ?? '')}`.replace(NEIGHBOURHOOD_WORD, ' mah.').includes(` ${name} mah.`);
  return [!isTyped && neighbourhood, street].filter(Boolean).join(', ');
}

/** For a claim that decides each unit by itself. Withdrawn units drop out, unless all are. */
export function returnOfUnits(
  all: (Pick<RemoteReturn, 'status' | 'reason'> & { barcode: string })[],
): Pick<RemoteReturn, 'status' | 'reason' | 'lines'> {
  const standing = all.filter(({ status }) => status !== 'withdrawn');
  const units = standing.length > 0 ? standing : all;
  return {
    status: units.some(({ status }) => status === 'open') ? 'open' : (units[0]?.status ?? 'withdrawn'),
    reason: units[0]?.reason ?? '',
    lines: [...Map.groupBy(units, ({ barcode }) => barcode)].map(([barcode, same]) => ({ barcode, qty: same.length })),
  };
}
