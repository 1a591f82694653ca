import { randomBytes } from 'node:crypto';
import { type } from 'arktype';
import type { Clock } from '../../clock.ts';
import type { BuyerLine } from '../../simulator.ts';
import type { SellerAccount } from '../common/sellers.ts';

export const switchChanges = type({
  '+': 'reject',
  'currency?': /^[A-Z]{3}$/,
  'permission?': "'read' | 'write' | 'read_write'",
  'userMayManage?': 'boolean',
  /** The host strips the Authorization header, so only keys in the query arrive. */
  'dropsAuthorization?': 'boolean',
  /** A badly set up proxy makes WordPress ignore the keys. */
  'seesPlainHttp?': 'boolean',
  'brokenImages?': 'boolean',
  'batchLimit?': 'number.integer > 0',
  /** Above 0, prices include this tax and order lines show it apart. */
  'vatPct?': 'number.integer >= 0',
  /** Taxes are on, although prices are entered without them. */
  'addsTax?': 'boolean',
});

/** A variation is a product with a parent, as in WooCommerce's own tables. */
export interface Product {
  id: number;
  parent: Product | undefined;
  variations: Map<number, Product>;
  type: string;
  status: string;
  name: string;
  description: string;
  sku: string;
  barcode: string;
  regularPrice: string;
  salePrice: string;
  managesStock: boolean;
  stock: number;
  categoryIds: number[];
  images: { id: number; src: string }[];
  attributes: object[];
  meta: Map<string, unknown>;
}

export interface OrderLine extends BuyerLine {
  id: number;
  name: string;
  productId: number;
  variationId: number;
  priceKurus: bigint;
}

export interface Order {
  id: number;
  status: string;
  createdAt: number;
  updatedAt: number;
  paidAt: number | null;
  completedAt?: number;
  delivered: boolean;
  malformed: boolean;
  holdsStock: boolean;
  lines: OrderLine[];
  refunds: { id: number; at: number; lines: OrderLine[] }[];
  notes: { id: number; note: string; customer_note: boolean }[];
  meta: Map<string, unknown>;
}

export interface Store extends SellerAccount {
  consumerKey: string;
  consumerSecret: string;
  switches: Required<typeof switchChanges.infer>;
  lastId: number;
  /** Variations too. */
  products: Map<number, Product>;
  /** In lower case. */
  productsBySku: Map<string, Product>;
  productsByBarcode: Map<string, Product>;
  categories: Map<number, { id: number; name: string; parent: number }>;
  orders: Map<number, Order>;
  timeline: Order[];
}

export interface Visit {
  store: Store;
  clock: Clock;
}

export const DOMAIN_SUFFIX = '.woo.example';

export function newStore(serial: number): Store {
  return {
    id: `dukkan-${serial}`,
    revoked: false,
    consumerKey: `ck_${randomBytes(20).toString('hex')}`,
    consumerSecret: `cs_${randomBytes(20).toString('hex')}`,
    switches: {
      currency: 'TRY',
      permission: 'read_write',
      userMayManage: true,
      dropsAuthorization: false,
      seesPlainHttp: false,
      brokenImages: false,
      batchLimit: 100,
      vatPct: 0,
      addsTax: false,
    },
    lastId: 100,
    products: new Map(),
    productsBySku: new Map(),
    productsByBarcode: new Map(),
    categories: new Map([[15, { id: 15, name: 'Uncategorized', parent: 0 }]]),
    orders: new Map(),
    timeline: [],
  };
}
