import type { Clock } from '../../clock.ts';
import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { found } from './sellers.ts';
import { divideLines, returnStock, takeStock } from './stock.ts';

/** Trendyol and n11 both keep an order as packages, which a split or a partial cancel replaces with new ones. */
const ORDER_STATUS = {
  Awaiting: 'unpaid',
  Created: 'ready',
  Picking: 'accepted',
  Invoiced: 'accepted',
  Shipped: 'shipped',
  Delivered: 'delivered',
  Cancelled: 'cancelled',
  UnSupplied: 'cancelled',
  UnPacked: 'cancelled',
} as const;
type PackageStatus = keyof typeof ORDER_STATUS;

interface Goods {
  productId: number;
  stockCode: string;
  title: string;
  salePrice: bigint;
  vatRate: number;
}

export interface PackageLine extends BuyerLine, Goods {
  lineId: number;
  /** The seller's discount on each unit. */
  discounts: bigint[];
}

export interface Package {
  id: number;
  orderNumber: string;
  status: PackageStatus;
  lines: PackageLine[];
  placedAt: number;
  modifiedAt: number;
  /** Rises with each change, and so orders the changes of one millisecond. */
  revision: number;
  history: { createdDate: number; status: PackageStatus }[];
  origin: { packageId: number; by: 'split' | 'cancel' } | null;
  malformed: boolean;
}

export interface Claim {
  id: number;
  parcel: Package;
  lines: PackageLine[];
  createdAt: number;
  acceptedAt: number | null;
}

export const emptyPackageStore = () => ({
  packages: new Map<number, Package>(),
  packageOfLine: new Map<number, Package>(),
  orders: new Map<string, { packages: Package[]; claims: Claim[] }>(),
  /** By last change, oldest first. */
  timeline: [] as Package[],
  claims: new Map<number, Claim>(),
});
export type PackageStore = ReturnType<typeof emptyPackageStore>;

export function modifiedBetween({ timeline }: PackageStore, from: number, to: number): Package[] {
  const first = timeline.findLastIndex(({ modifiedAt }) => modifiedAt < from) + 1;
  return timeline.slice(first, timeline.findLastIndex(({ modifiedAt }) => modifiedAt <= to) + 1);
}

export const hasLeft = ({ status }: Package): boolean => status === 'Shipped' || status === 'Delivered';
const isLive = ({ status }: Package): boolean => ORDER_STATUS[status] !== 'cancelled';
export const isWithSeller = (parcel: Package): boolean => isLive(parcel) && !hasLeft(parcel);

const FOREIGN_GOODS = { productId: 1, title: 'Mağazanın Kendi Ürünü', salePrice: 9990n, vatRate: 20 };

/** As even as whole kuruş allow. */
const spread = (amount: bigint, units: number): bigint[] =>
  Array.from({ length: units }, (_, unit) => (amount + BigInt(units - 1 - unit)) / BigInt(units));

interface DeskParts {
  store: PackageStore;
  clock: Clock;
  nextId(): number;
  listingOf(barcode: string): (Goods & { stock: number }) | undefined;
  trackingNoOf(parcel: Package): string;
  isAccepted(claim: Claim): boolean;
  onChange?(parcel: Package): void;
}

/** Everything that happens to one seller's packages. */
export function packageDesk({ store, clock, nextId, listingOf, trackingNoOf, isAccepted, onChange }: DeskParts) {
  const orderOf = (number: string) => found(store.orders.get(number), `order ${number}`);

  function move(parcel: Package, status: PackageStatus, at = clock.now()): void {
    const { timeline } = store;
    if (parcel.history.length > 0) timeline.splice(timeline.lastIndexOf(parcel), 1);
    Object.assign(parcel, { status, modifiedAt: at, revision: nextId() });
    parcel.history.push({ createdDate: at, status });
    timeline.splice(timeline.findLastIndex(({ modifiedAt }) => modifiedAt <= at) + 1, 0, parcel);
    onChange?.(parcel);
  }

  function open(draft: Omit<Package, 'id' | 'modifiedAt' | 'revision' | 'history'>, at: number): void {
    const lines = draft.lines.map((line) => ({ ...line, lineId: 5_500_000_000 + nextId() }));
    const parcel: Package = { ...draft, lines, id: 4_400_000_000 + nextId(), modifiedAt: at, revision: 0, history: [] };
    store.packages.set(parcel.id, parcel);
    for (const { lineId } of lines) store.packageOfLine.set(lineId, parcel);
    orderOf(parcel.orderNumber).packages.push(parcel);
    move(parcel, parcel.status, at);
  }

  /** Retires a package. Each group of lines lives on in a new one, under new line ids. */
  function replace(parent: Package, retiredAs: PackageStatus, groups: PackageLine[][]): void {
    const { status } = parent;
    const origin = { packageId: parent.id, by: retiredAs === 'UnPacked' ? 'split' : 'cancel' } as const;
    move(parent, retiredAs);
    for (const lines of groups) if (lines.length > 0) open({ ...parent, status, lines, origin }, clock.now());
  }

  /** Shares the named units out among packages, and leaves out those that hold none of them. */
  function shareOut(parcels: Package[], named: BuyerLine[] | undefined) {
    const owned = parcels.flatMap((parcel) => parcel.lines.map((line) => ({ ...line, parcel })));
    const { chosen, rest } = divideLines(owned, named);
    const of = (lines: typeof owned, owner: Package) =>
      lines.filter(({ parcel }) => parcel === owner).map(({ parcel: _, ...line }) => line);
    return parcels
      .map((parcel) => ({ parcel, chosen: of(chosen, parcel), rest: of(rest, parcel) }))
      .filter((share) => share.chosen.length > 0);
  }

  function advance(parcel: Package, steps: PackageStatus[]): void {
    if (parcel.status === 'Awaiting') move(parcel, 'Created');
    for (const step of steps) if (parcel.status !== step && parcel.status !== 'Delivered') move(parcel, step);
  }

  function act(number: string, { action, lines }: { action: OrderAction; lines?: BuyerLine[] }): void {
    const order = orderOf(number);
    const parcels = order.packages.filter(action === 'cancel' || action === 'split' ? isWithSeller : isLive);
    const firstLine = parcels[0]?.lines[0];
    if (!firstLine) throw new ControlError(409, `Order ${number} has nothing left to ${action}`);
    if (action === 'split') {
      const single = parcels[0]?.lines.length === 1 ? { ...firstLine, qty: 1 } : firstLine;
      const shares = shareOut(parcels, lines ?? [single]).filter(({ rest }) => rest.length > 0);
      if (shares.length === 0) throw new ControlError(409, 'A split must leave something in each package');
      for (const { parcel, chosen, rest } of shares) replace(parcel, 'UnPacked', [chosen, rest]);
      return;
    }
    for (const { parcel, chosen, rest } of shareOut(parcels, lines)) {
      if (action === 'cancel') {
        returnStock(chosen, listingOf);
        replace(parcel, 'Cancelled', [rest]);
      } else advance(parcel, action === 'pay' ? [] : action === 'ship' ? ['Shipped'] : ['Shipped', 'Delivered']);
      if (action === 'return') {
        const claim = { id: nextId(), parcel, lines: chosen, createdAt: clock.now(), acceptedAt: null };
        store.claims.set(claim.id, claim);
        order.claims.push(claim);
      }
    }
  }

  function place(order: BuyerOrder, orderNumber: string, discountPerLine = 0n): { number: string } {
    const lines = takeStock(order, listingOf).map(({ barcode, qty, listing }) => {
      const { productId, stockCode, title, salePrice, vatRate } = listing ?? { ...FOREIGN_GOODS, stockCode: barcode };
      const discounts = spread(discountPerLine, qty);
      return { lineId: 0, barcode, qty, productId, stockCode, title, salePrice, vatRate, discounts };
    });
    const { placedAt = clock.now(), malformed = false } = order;
    store.orders.set(orderNumber, { packages: [], claims: [] });
    const status = order.unpaid ? 'Awaiting' : 'Created';
    open({ orderNumber, status, lines, placedAt, origin: null, malformed }, placedAt);
    return { number: orderNumber };
  }

  const summaries = (): SimulatedOrder[] =>
    [...store.orders].map(([number, { packages, claims }]) => {
      const live = packages.filter(isLive);
      const slowest = live.find(isWithSeller) ?? live[0];
      const quantities = new Map<string, number>();
      for (const { barcode, qty } of live.flatMap(({ lines }) => lines)) {
        quantities.set(barcode, (quantities.get(barcode) ?? 0) + qty);
      }
      return {
        number,
        status: slowest ? ORDER_STATUS[slowest.status] : 'cancelled',
        lines: [...quantities].map(([barcode, qty]) => ({ barcode, qty })),
        trackingNo: slowest ? trackingNoOf(slowest) : null,
        returnStatus: claims.length === 0 ? null : claims.every(isAccepted) ? 'accepted' : 'open',
      };
    });

  return { move, replace, act, place, summaries };
}
