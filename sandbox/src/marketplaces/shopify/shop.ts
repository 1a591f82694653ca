import { randomBytes } from 'node:crypto';
import { type } from 'arktype';
import type { Clock } from '../../clock.ts';
import type { BuyerLine } from '../../simulator.ts';
import type { SellerAccount } from '../common/sellers.ts';

export const switchChanges = type({
  '+': 'reject',
  'currency?': "'TRY' | 'USD' | 'EUR' | 'GBP'",
  'scopes?': 'string[]',
  /** 0 denies orders altogether, 1 only the buyer's name, address and phone. */
  'customerDataLevel?': '0 | 1 | 2',
  'tokenError?': "'app_not_installed' | 'shop_not_permitted' | null",
  'htmlTokenErrors?': 'boolean',
  /** A frozen store, an address outside the app's allowlist, a locked store. */
  'blockedWith?': '402 | 403 | 423 | null',
  'brokenImages?': 'boolean',
  'testOrders?': 'boolean',
  /** The merchant refunds a return at once, which takes its units off the order. */
  'refundsReturns?': 'boolean',
});

export interface Product {
  id: string;
  handle: string;
  title: string;
  descriptionHtml: string;
  vendor: string;
  productType: string;
  tags: string[];
  status: string;
  publications: Set<string>;
  variants: Variant[];
  images: { id: string; addedAt: number; broken: boolean }[];
}

export interface Variant {
  id: string;
  inventoryItemId: string;
  product: Product;
  selectedOptions: { name: string; value: string }[];
  sku: string | null;
  barcode: string | null;
  priceKurus: bigint;
  compareAtPrice: string | null;
  inventoryPolicy: string;
  tracked: boolean;
  /** Shopify's `available`. */
  stock: number;
  /** Sold and not yet shipped. */
  committed: number;
}

export interface OrderLine extends BuyerLine {
  id: string;
  fulfillmentOrderLineId: string;
  variantId: string | null;
  sku: string | null;
  title: string;
  priceKurus: bigint;
  orderedQty: number;
  shippedQty: number;
}

export interface Units {
  line: OrderLine;
  qty: number;
}

export interface Tracking {
  company?: string;
  number?: string;
  url?: string;
}

export interface Fulfillment {
  id: string;
  order: Order;
  units: Units[];
  tracking: Tracking | undefined;
  deliveredAt: number | null;
}

export interface Order {
  id: string;
  fulfillmentOrderId: string;
  serial: number;
  createdAt: number;
  updatedAt: number;
  cancelledAt: number | null;
  financialStatus: 'PENDING' | 'PAID' | 'PARTIALLY_REFUNDED' | 'REFUNDED' | 'VOIDED';
  test: boolean;
  malformed: boolean;
  lines: OrderLine[];
  fulfillments: Fulfillment[];
  returns: { id: string; createdAt: number; units: Units[] }[];
}

interface BulkOperation {
  at: number;
  status: 'RUNNING' | 'COMPLETED' | 'FAILED';
  mutation: string;
  jsonl: string;
  resultPath: string;
  objectCount: number;
}

export interface UserError {
  field: (string | number)[] | null;
  message: string;
  code?: string;
}

export interface Shop extends SellerAccount {
  clientId: string;
  clientSecret: string;
  legacyToken: string;
  token: { value: string; expiresAt: number } | null;
  switches: Required<typeof switchChanges.infer>;
  bucket: { spent: number; at: number };
  lastId: number;
  products: Map<string, Product>;
  productsByHandle: Map<string, Product>;
  variants: Map<string, Variant>;
  variantsByItem: Map<string, Variant>;
  variantsByBarcode: Map<string, Variant>;
  /** By idempotency key, oldest first. */
  stockWrites: Map<string, { at: number; inputHash: string; payload: object }>;
  orders: Map<string, Order>;
  ordersByFulfillmentOrder: Map<string, Order>;
  timeline: Order[];
  fulfillments: Map<string, Fulfillment>;
  cancelJobs: { id: string; at: number; order: Order; restock: boolean; refund: boolean }[];
  bulkOperations: Map<string, BulkOperation>;
  /** Staged uploads and bulk results, by path. */
  files: Map<string, string>;
}

/** What every resolver works on. */
export interface Visit {
  shop: Shop;
  clock: Clock;
}

export const DOMAIN_SUFFIX = '.myshopify.com';
export const LOCATION = {
  id: 'gid://shopify/Location/7001',
  name: 'Depo',
  isActive: true,
  fulfillsOnlineOrders: true,
};
export const ONLINE_STORE_ID = 'gid://shopify/Publication/8002';
export const PUBLICATIONS = [
  { id: 'gid://shopify/Publication/8001', handle: 'pos', title: 'Satış Noktası' },
  { id: ONLINE_STORE_ID, handle: 'online_store', title: 'Online Mağaza' },
];

export const newSecret = (prefix: string): string => prefix + randomBytes(16).toString('hex');

export const newId = (shop: Shop, kind: string): string => `gid://shopify/${kind}/${++shop.lastId}`;

export function newShop(serial: number): Shop {
  return {
    id: `magaza-${serial}`,
    revoked: false,
    clientId: newSecret(''),
    clientSecret: newSecret('shpss_'),
    legacyToken: newSecret('shpat_'),
    token: null,
    switches: {
      currency: 'TRY',
      scopes: [
        'write_products',
        'write_inventory',
        'read_locations',
        'write_publications',
        'write_orders',
        'read_returns',
        'write_merchant_managed_fulfillment_orders',
        'write_fulfillments',
      ],
      customerDataLevel: 2,
      tokenError: null,
      htmlTokenErrors: false,
      blockedWith: null,
      brokenImages: false,
      testOrders: false,
      refundsReturns: false,
    },
    bucket: { spent: 0, at: 0 },
    lastId: serial * 1_000_000_000,
    products: new Map(),
    productsByHandle: new Map(),
    variants: new Map(),
    variantsByItem: new Map(),
    variantsByBarcode: new Map(),
    stockWrites: new Map(),
    orders: new Map(),
    ordersByFulfillmentOrder: new Map(),
    timeline: [],
    fulfillments: new Map(),
    cancelJobs: [],
    bulkOperations: new Map(),
    files: new Map(),
  };
}

export const isOnSale = ({ product }: Variant): boolean =>
  product.status === 'ACTIVE' && product.publications.has(ONLINE_STORE_ID);

export function forgetVariant(shop: Shop, variant: Variant): void {
  shop.variants.delete(variant.id);
  shop.variantsByItem.delete(variant.inventoryItemId);
  if (variant.barcode) shop.variantsByBarcode.delete(variant.barcode);
}

/** A product goes with its last variant. */
export function deleteVariant(shop: Shop, variant: Variant): void {
  const { product } = variant;
  forgetVariant(shop, variant);
  product.variants = product.variants.filter((other) => other !== variant);
  if (product.variants.length > 0) return;
  shop.products.delete(product.id);
  shop.productsByHandle.delete(product.handle);
}
