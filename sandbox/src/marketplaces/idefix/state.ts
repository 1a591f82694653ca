import type { BuyerLine } from '../../simulator.ts';
import type { SellerAccount } from '../common/sellers.ts';

/** The fields of a create that later stages read. The rest are kept beside them, and echoed. */
export interface Submission {
  barcode: string;
  title: string;
  vendorStockCode: string;
  brandId: number;
  categoryId: number;
  vatRate: number;
  price: number;
  comparePrice?: number | null;
  inventoryQuantity: number;
}

/** A product as it was first sent, and how far it has come. */
export interface PoolItem {
  sent: Submission;
  status:
    | 'created'
    | 'decline'
    | 'waiting_catalog_action'
    | 'waiting_vendor_approve'
    | 'vendor_declined'
    | 'platform_declined'
    | 'ready_for_sale';
  reference: number | null;
  pooledAt: number;
  failure?: string;
  match?: Submission;
}

export interface Offer {
  sent: Submission;
  price: bigint | null;
  comparePrice: bigint;
  stock: number;
}

export interface InventoryItem {
  sent: { barcode: string };
  status: 'created' | 'completed' | 'decline';
  failure?: string;
}

export type Work = { kind: 'create' | 'fast'; items: PoolItem[] } | { kind: 'inventory'; items: InventoryItem[] };

export type Batch = Work & { id: string; seller: Seller; createdAt: number; dueAt: number; done: boolean };

export type ShipmentStatus =
  | 'created'
  | `shipment_${'ready' | 'picking' | 'invoiced' | 'in_cargo' | 'delivered' | 'cancelled' | 'unsupplied' | 'split'}`;

/** Always one unit. */
export interface Unit extends BuyerLine {
  id: number;
  sku: string;
  name: string;
  vatRate: number;
  price: bigint;
  returnState?: 'waiting_vendor_approve' | 'approved' | 'vendor_decline_request';
}

export interface Shipment {
  id: number;
  order: Order;
  status: ShipmentStatus;
  histories: { state: ShipmentStatus; at: number }[];
  createdAt: number;
  updatedAt: number;
  units: Unit[];
  usesOwnCargo: boolean;
  cargoKey: string | null;
  tracking?: { number: string; url: string };
}

export interface Order {
  id: number;
  number: string;
  placedAt: number;
  malformed: boolean;
  shipments: Shipment[];
}

export interface Claim {
  id: number;
  order: Order;
  createdAt: number;
  lines: { id: number; unit: Unit }[];
}

export interface Seller extends SellerAccount {
  commissionPct: number;
  switches: {
    cargoModel: 'platform' | 'own';
    priceUnit: 'lira' | 'kurus';
    failureShape: 'object' | 'array' | 'string';
    /** A product that staff approve opens with no price and no stock. */
    staffApprovalDropsOffer: boolean;
  };
  pool: Map<string, PoolItem>;
  inventory: Map<string, Offer>;
  batches: Map<string, Batch>;
  orders: Map<string, Order>;
  shipments: Map<number, Shipment>;
  claims: Map<number, Claim>;
}

export const initialState = () => ({
  lastId: 60_000_000,
  sellers: new Map<string, Seller>(),
  /** By `apiKey:apiSecret`. */
  sellerIdOfKeys: new Map<string, string>(),
  catalogue: new Map<string, Submission>(),
  queue: [] as Batch[],
  reviews: [] as { seller: Seller; item: PoolItem; dueAt: number }[],
});

export type State = ReturnType<typeof initialState>;
