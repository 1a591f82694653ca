import type { Bps, Minor, PlatformId, PricedBy, Withheld } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import type { Handle } from '../../platforms/connector.ts';

export type Reason = NonNullable<ItemOf<'GET /listings'>['reason']>;

/** `unsent` waits to be created, `unconfirmed` may have been, and `gone` is not on the platform. */
type State = 'unsent' | 'unconfirmed' | 'in_review' | 'live' | 'paused' | 'rejected' | 'gone';

export interface Listing {
  id: string;
  integrationId: string;
  variantId: string;
  userId: string;
  platform: PlatformId;
  productId: string;
  sku: string;
  barcode: string;
  ids: Handle;

  state: State;
  reason: Reason | null;
  detail: string | null;
  submittedAt: Date | null;

  commissionBps: Bps | null;
  undercutPrice: Minor | null;
  hasWrongPrice: boolean;

  price: Minor;
  stock: number;
  pricedBy: PricedBy;
  withheld: Withheld | null;
  breakEven: Minor;
  isLosing: boolean;
  /** The catalog's facts, other than stock, that the offer was worked out from. */
  goods: string;

  sentPrice: Minor | null;
  sentStock: number | null;
  heldPrice: Minor | null;
  syncedAt: Date | null;

  batchId: string | null;
  isSendingStock: boolean;
  zeroBatchId: string | null;
  isOvertaken: boolean;
  /** Rises whenever the platform's offer may have moved, so that a read-back begun earlier is not believed. */
  revision: number;

  attempts: number;
  /** What the next read-back must settle: a price that was answered or put off, or a write that may still arrive. */
  doubt: 'price' | 'put_off' | 'arrival' | null;
  retryAt: Date;
  zeroRetryAt: Date;
  readAt: Date;

  awaited: 'create' | 'update' | null;
  failure: Reason | null;
  failureDetail: string | null;
}

export type Change = Partial<Listing>;

export interface Batch {
  id: string;
  integrationId: string;
  kind: 'create' | 'update' | 'zero';
  listingIds: string[];
}

declare module '../../infra/db.ts' {
  interface Tables {
    listings: Listing & { shownState: ItemOf<'GET /listings'>['state'] };
  }
}

declare module '../../infra/bus.ts' {
  interface Messages {
    /** Listings of this connection that a publish job waited for have their answer. */
    listingsAnswered: { integrationId: string };
  }
}
