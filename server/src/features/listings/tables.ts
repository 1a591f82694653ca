import type { Bps, Minor, PlatformId, PricedBy, Withheld } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import type { Handle } from '../../platforms/connector.ts';

export type Reason = NonNullable<ItemOf<'GET /listings'>['reason']>;

/** `unsent` waits to be created, `unconfirmed` may have been, and `gone` is not on the platform. */
type State = 'unsent' | 'unconfirmed' | 'in_review' | 'live' | 'paused' | 'rejected' | 'gone';

/** The states in which a platform takes a new offer for a listing. */
export const LISTED_STATES: State[] = ['in_review', 'live', 'paused'];

/** What the reconciler decides by. */
export interface Listing {
  id: string;
  integrationId: string;
  userId: string;
  platform: PlatformId;
  productId: string;
  sku: string;
  barcode: string;
  ids: Handle;

  state: State;
  submittedAt: Date | null;
  commissionBps: Bps | null;
  hasWrongPrice: boolean;

  price: Minor;
  stock: number;
  withheld: Withheld | null;
  breakEven: Minor;
  isLosing: boolean;

  sentPrice: Minor | null;
  sentStock: number | null;
  heldPrice: Minor | null;

  batchId: string | null;
  isSendingStock: boolean;
  zeroBatchId: string | null;
  isOvertaken: boolean;
  /** Rises whenever the platform's offer may have moved, so that a read-back begun earlier is not believed. */
  revision: number;

  attempts: number;
  /** What the next read-back must settle: a price that was answered or put off, or a write that may still arrive. */
  doubt: 'price' | 'put_off' | 'arrival' | null;
  awaited: 'create' | 'update' | null;
}

/** With the columns that only queries read. */
export interface ListingRow extends Listing {
  variantId: string;
  reason: Reason | null;
  detail: string | null;
  undercutPrice: Minor | null;
  pricedBy: PricedBy;
  /** The catalog's facts, other than stock, that the offer was worked out from. */
  goods: string;
  syncedAt: Date | null;
  retryAt: Date;
  zeroRetryAt: Date;
  readAt: Date;
  failure: Reason | null;
  failureDetail: string | null;
}

type Identity = 'id' | 'integrationId' | 'variantId' | 'userId' | 'platform' | 'productId' | 'sku' | 'barcode';

export type Change = Partial<Omit<ListingRow, Identity>>;

/** What a connection takes turns at. Zeros need no turn. */
export type Duty = 'write' | 'read';

export interface Batch {
  id: string;
  integrationId: string;
  kind: 'create' | 'update' | 'zero';
  listingIds: string[];
}

declare module '../../infra/db.ts' {
  interface Tables {
    listings: ListingRow & { shownState: ItemOf<'GET /listings'>['state'] };
  }
}

declare module '../../infra/bus.ts' {
  interface Messages {
    listingWorkDue: Duty | 'zero';
    /** Listings of this connection that a publish job waited for have their answer. */
    listingsAnswered: { integrationId: string };
  }
}
