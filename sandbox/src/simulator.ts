import type { Request, Response, Router } from 'express';
import type { Clock } from './clock.ts';

export interface SimulatorContext<State> {
  /** Plain data (objects, arrays, maps, sets), saved between runs of the demo. Time acts on it lazily, never by timers. */
  state: State;
  clock: Clock;
  /** Counts a call, and answers how many real milliseconds remain when it is over the quota, else 0. */
  overQuota(key: string, limit: number, perMs: number): number;
  /** True once for each `lose-batch` fault set on the seller: the write is applied, and its result never found. */
  losesBatch(sellerId: string): boolean;
}

/** One outside service, speaking its real protocol at `{sandboxUrl}/{its host}/{its path}`. */
export interface Service {
  servesHost(host: string): boolean;
  /** Sees the path without the host, which is in `res.locals.host`. It parses its own bodies. */
  api: Router;
  /** Control routes of its own, under `/control/{its name}`. */
  control?: Router;
}

export interface Marketplace extends Service {
  /** Whose keys or token a request carries, judged before its body is read. Faults are set per seller. */
  sellerOf(req: Request, host: string): string | undefined;
  /** Answers as this platform does when it throttles. */
  throttle(req: Request, res: Response): void;

  /** `keys` are what the seller would type into the app. */
  createSeller(options: { commissionPct: number }): { id: string; keys: Record<string, string> };
  sellerIds(): string[];
  /** From now on the seller's keys and tokens are refused. */
  revokeKeys(sellerId: string): void;
  /** Those on sale or sold out. */
  listings(sellerId: string): SimulatedListing[];
  /** What a seller does in the platform's own panel, behind our back. */
  editListing(sellerId: string, barcode: string, edit: ListingEdit): void;
  /** A buyer's order. Stock falls, and a line that asks for more than is listed is refused unless `oversell`. */
  placeOrder(sellerId: string, order: BuyerOrder): { number: string };
  orders(sellerId: string): SimulatedOrder[];
  /** What the buyer, the carrier or the platform does. `lines` makes a cancel, split or return partial. */
  actOnOrder(sellerId: string, number: string, act: { action: OrderAction; lines?: BuyerLine[] }): void;
}

export interface Definition<State, Made extends Service = Marketplace> {
  initialState(): State;
  create(context: SimulatorContext<State>): Made;
}

export interface SimulatedListing {
  barcode: string;
  sku: string;
  title: string;
  /** Lira with two decimals, as text. */
  price: string;
  stock: number;
}

interface ListingEdit {
  price?: string;
  stock?: number;
  /** Only the two stores, Shopify and WooCommerce, heed this. */
  sku?: string;
  deleted?: boolean;
}

export interface BuyerLine {
  barcode: string;
  qty: number;
}

export interface BuyerOrder {
  /** A `foreign` line is goods that the seller lists by other means: no listing is needed for it. */
  lines: (BuyerLine & { foreign?: boolean })[];
  unpaid?: boolean;
  oversell?: boolean;
  /** Served without a field that no reader can do without. */
  malformed?: boolean;
  placedAt?: number;
}

export type OrderAction = 'pay' | 'ship' | 'deliver' | 'cancel' | 'split' | 'return';

export interface SimulatedOrder {
  number: string;
  status: 'unpaid' | 'ready' | 'accepted' | 'shipped' | 'delivered' | 'cancelled';
  /** What has not been cancelled. */
  lines: BuyerLine[];
  trackingNo: string | null;
  returnStatus: 'open' | 'accepted' | null;
}

/** A control request that cannot be met. It is answered with this status and message. */
export class ControlError extends Error {
  readonly status: number;

  constructor(status: 400 | 404 | 409, message: string) {
    super(message);
    this.status = status;
  }
}
