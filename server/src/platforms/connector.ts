import type { Bps, FeeSchedule, Minor, PlatformId } from '@reseller/core';
import type { PlatformHttp, Quota, ReplyHooks } from './http.ts';
import type { Handle, OrderPart, OrderQuery, RemoteReturn, Shipment, UnreadableOrder } from './orders.ts';

export type { Handle };

/**
 * One platform, as translation only: no database, no clock of its own, no retries.
 * A call that fails as a whole throws a `PlatformError`; what befalls one item is a result.
 * An optional call is absent where the platform has none, and the product then asks a person to do it.
 */
export interface Connector<Keys = Record<string, string>> extends ReplyHooks {
  keyFields: KeyField[];
  /** Requests name these. */
  quotas: Record<string, Quota>;
  /** The most listings that one call below is given. */
  batchSizes: { create: number; update: number; read: number; buybox?: number };
  /** How soon to ask again about an open batch, and how often to read orders, within the quotas. */
  pollMs: { batch: number; orders: number };
  /** How many batches of offers the platform lets a seller have unfinished. Unlimited when absent. */
  maxOpenBatches?: number;
  /** What a product must have before it can be created here. */
  needs: Need[];
  /** The starting value of the operator's dated fee table. */
  fees: FeeSchedule;
  /** Days after delivery when the platform's rules have recipients' details erased. */
  recipientRetentionDays?: number;

  /** The same text for every set of keys that opens the same shop. */
  shopId(keys: Keys): string;
  /** Throws with the platform's own message unless the keys can do everything that we need. */
  test(shop: Shop<Keys>): Promise<void>;

  /** Only those that take products. */
  categories?(shop: Shop<Keys>): Promise<RemoteCategory[]>;
  attributes?(shop: Shop<Keys>, categoryId: string): Promise<RemoteAttribute[]>;
  /** Absent where a brand is free text. */
  brands?(shop: Shop<Keys>, name: string): Promise<Named[]>;

  /**
   * A product's variants arrive in one call. What the shop has already is `exists`, never a second listing; if it was
   * rejected, its content is sent again where the platform allows.
   */
  createListings(shop: Shop<Keys>, drafts: ListingDraft[]): Promise<WriteOutcome>;
  updateOffers(shop: Shop<Keys>, offers: OfferUpdate[]): Promise<WriteOutcome>;
  /** Asks once about an open batch. `waiting` are its listings that have no result yet. */
  checkBatch?(shop: Shop<Keys>, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome>;
  /** Leaves out the listings that the shop does not have. `ids` may be empty, as after a create that timed out. */
  readListings(shop: Shop<Keys>, listings: ListingRef[]): Promise<RemoteListing[]>;
  /** Joins listings that read `needs_approval` to the catalog page that their barcode matched. */
  approveMatches?(shop: Shop<Keys>, listings: ListingRef[]): Promise<void>;
  /** Leaves out the listings that the platform has no data on. */
  buybox?(shop: Shop<Keys>, listings: ListingRef[]): Promise<BuyboxStanding[]>;

  /** A page at a time. Parts may repeat and come in any order. */
  readOrders(shop: Shop<Keys>, query: OrderQuery): AsyncIterable<(OrderPart | UnreadableOrder)[]>;
  readReturns?(shop: Shop<Keys>, since: Date): Promise<RemoteReturn[]>;
  /** These three take the live parts of one order, with blank recipients, and succeed again when repeated. */
  accept?(shop: Shop<Keys>, parts: OrderPart[]): Promise<void>;
  /** Absent where the platform follows the parcel under its own cargo code. */
  ship?(shop: Shop<Keys>, parts: OrderPart[], shipment: Shipment): Promise<void>;
  cancel?(shop: Shop<Keys>, parts: OrderPart[]): Promise<void>;
  approveReturn?(shop: Shop<Keys>, claim: RemoteReturn): Promise<void>;
  /** Undefined where this parcel's carrier has none. */
  label?(shop: Shop<Keys>, part: OrderPart): Promise<{ format: 'zpl' | 'pdf'; bytes: Buffer } | undefined>;
}

/** One seller's shop on one platform. */
export interface Shop<Keys = Record<string, string>> {
  keys: Keys;
  http: PlatformHttp;
  /** Keeps a token or a looked-up id in memory for these keys. Callers that overlap share one load. */
  remember<T>(name: string, load: () => Promise<{ value: T; ttlMs: number }>): Promise<T>;
  forget(name: string): void;
}

export interface KeyField {
  name: string;
  secret?: boolean;
  optional?: boolean;
  /** Checked on Save. Values are trimmed first. */
  pattern?: RegExp;
}

/** `category` and `brand` are the operator's mappings; `ean13` is a barcode with a valid check digit. */
export type Need = 'category' | 'brand' | 'image' | 'ean13';

export interface Named {
  id: string;
  name: string;
}

export interface RemoteCategory extends Named {
  /** From the root down to and including this one. */
  path: string[];
}

export interface RemoteAttribute extends Named {
  required: boolean;
  allowsCustom: boolean;
  /** Tells one variant from another, as colour and size do. */
  variesByVariant: boolean;
  values: Named[];
}

export interface ListingRef {
  /** Results name a listing by this, exactly as it was given. */
  sku: string;
  barcode: string;
  /** Every id that results and read-backs have reported for this listing, merged. */
  ids: Handle;
}

export interface Offer {
  /** VAT included. */
  price: Minor;
  stock: number;
}

export interface ListingDraft extends ListingRef, Offer {
  /** Shared by a product's variants: at most 40 of `A-Z 0-9 -`. */
  modelCode: string;
  /** Whether the product has other variants, in this call or not. */
  hasSiblings: boolean;
  title: string;
  /** Safe HTML, never empty. */
  description: string;
  /** Such as `{ Renk: 'Mavi' }`. */
  options: Record<string, string>;
  brand: { name: string; id: string | null };
  category: { name: string; id: string | null };
  /** `valueId` is null for free text. */
  attributes: { id: string; name: string; valueId: string | null; value: string }[];
  /** Public HTTPS addresses ending in `.jpg`. */
  imageUrls: string[];
  vatPct: number;
  desi: number;
  weightKg: number;
}

export interface OfferUpdate extends ListingRef, Offer {
  /** What did not change is left out where the platform allows: a resent stock gives back units just sold. */
  changed: { price: boolean; stock: boolean };
  /** The price that the platform holds, as far as we know. */
  previousPrice: Minor | null;
}

export type ItemResult = { sku: string; ids?: Handle } & (
  | /** Taken as sent. `live` when a new listing is on sale with no review. */ { outcome: 'accepted'; live?: boolean }
  | /** The shop had it already; its offer is unknown. */ { outcome: 'exists' }
  | /** It may hold another offer than was sent, so it is read back. */ { outcome: 'unsure' }
  | /** Not now: the same write may pass later. */ { outcome: 'later'; reason: string; afterMs: number }
  | /** The shop no longer has this listing. */ { outcome: 'missing' }
  | { outcome: 'refused'; reason: string }
);

/** Items without a result are waited for while there is a ticket; with none, they are read back. */
export interface WriteOutcome {
  results: ItemResult[];
  ticket?: Handle;
}

export interface RemoteListing extends Partial<Offer> {
  sku: string;
  /** Sold out is still `live`. `paused` is the platform's own lock or archive. */
  state: 'in_review' | 'needs_approval' | 'live' | 'rejected' | 'paused';
  reason?: string;
  commissionBps?: Bps;
  ids?: Handle;
  /** Where a shop finds goods by sku alone, these tell ours from the merchant's own. */
  barcode?: string;
  modelCode?: string;
}

export interface BuyboxStanding {
  sku: string;
  holdsBox: boolean;
  /** The winner's price: our own when we hold the box. */
  bestPrice: Minor;
  hasRivals: boolean;
  runnerUpPrice: Minor | null;
}

export type Connectors = Record<PlatformId, Connector>;
