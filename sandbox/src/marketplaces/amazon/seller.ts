import { randomBytes } from 'node:crypto';
import { type } from 'arktype';
import type { Clock } from '../../clock.ts';
import type { BuyerLine } from '../../simulator.ts';
import type { SellerAccount } from '../common/sellers.ts';

export const MARKETPLACE_ID = 'A33AVAJ2PDY3EV';

export const switchChanges = type({
  '+': 'reject',
  'unknownBarcodes?': 'string[]',
  /** Each gives a second ASIN, a multipack. */
  'ambiguousBarcodes?': 'string[]',
  'restrictedBarcodes?': 'string[]',
  /** Tokens are still issued, and then refused. */
  'secretExpired?': 'boolean',
  'missingRoles?': "('listings' | 'orders')[]",
  /** Without the restricted role, an address is either cut short or denied. */
  'addressAccess?': "'full' | 'partial' | 'denied'",
  'participating?': 'boolean',
  'suspendedListings?': 'boolean',
  'easyShip?': 'boolean',
});

export interface Issue {
  code: string;
  severity: 'ERROR';
  message: string;
  attributeNames: string[];
  categories: string[];
}

/** What a submission sets; the rest of a listing stays. */
export interface OfferChange {
  asin?: string;
  priceKurus?: bigint;
  stock?: number;
  handlingDays?: number | null;
}

export interface Listing extends Required<OfferChange> {
  sku: string;
  createdAt: number;
  updatedAt: number;
}

export interface OrderLine extends BuyerLine {
  id: string;
  asin: string;
  sku: string;
  priceKurus: bigint;
  orderedQty: number;
  cancelledBy: 'BUYER' | 'MERCHANT' | null;
}

export interface Parcel {
  carrier: string;
  trackingNumber: string;
  shippedAt: number;
  items: { orderItemId: string; quantity: number }[];
}

export interface Order {
  id: string;
  serial: number;
  createdAt: number;
  updatedAt: number;
  paid: boolean;
  delivered: boolean;
  returned: boolean;
  malformed: boolean;
  easyShip: boolean;
  cancellationRequested: boolean;
  lines: OrderLine[];
  /** By `packageReferenceId`. */
  parcels: Map<string, Parcel>;
}

export interface FeedDocument {
  id: string;
  sellerId: string;
  contentType: string;
  linkedAt: number;
  isReport: boolean;
  text: string | undefined;
}

export interface Feed {
  id: string;
  type: string;
  createdAt: number;
  input: FeedDocument;
  result?: { status: 'DONE' | 'FATAL'; documentId: string };
}

export interface Seller extends SellerAccount {
  clientId: string;
  clientSecret: string;
  refreshToken: string;
  switches: Required<typeof switchChanges.infer>;
  listings: Map<string, Listing>;
  listingsByAsin: Map<string, Listing>;
  /** Accepted and not yet applied, oldest first. */
  queue: ({ at: number; sku: string; change: OfferChange } | { at: number; feed: Feed })[];
  feeds: Map<string, Feed>;
  orders: Map<string, Order>;
  timeline: Order[];
}

export interface AmazonState {
  sellers: Map<string, Seller>;
  sellersByClientId: Map<string, Seller>;
  tokens: Map<string, { seller: Seller; expiresAt: number }>;
  documents: Map<string, FeedDocument>;
  lastId: number;
}

export interface Visit {
  state: AmazonState;
  seller: Seller;
  clock: Clock;
}

export const newSecret = (prefix: string): string => prefix + randomBytes(16).toString('hex');

export function newSeller(serial: number): Seller {
  return {
    id: `A1SATICI${String(serial).padStart(6, '0')}`,
    revoked: false,
    clientId: newSecret('amzn1.application-oa2-client.'),
    clientSecret: newSecret('amzn1.oa2-cs.v1.'),
    refreshToken: newSecret('Atzr|'),
    switches: {
      unknownBarcodes: [],
      ambiguousBarcodes: [],
      restrictedBarcodes: [],
      secretExpired: false,
      missingRoles: [],
      addressAccess: 'full',
      participating: true,
      suspendedListings: false,
      easyShip: false,
    },
    listings: new Map(),
    listingsByAsin: new Map(),
    queue: [],
    feeds: new Map(),
    orders: new Map(),
    timeline: [],
  };
}
