import type { BuyerLine } from '../../simulator.ts';
import type { SellerAccount } from '../common/sellers.ts';

export interface Product {
  productCode: string;
  stockCode: string;
  mainProductCode: string;
  /** The stock code, when the seller gave no barcode. */
  barcode: string;
  hasBarcode: boolean;
  name: string;
  description: string;
  images: string[];
  categoryId: number;
  attributes: { id: number; valueId: number }[];
  stock: number;
  price: bigint;
  listPrice: bigint | null;
  /** Earlier prices that may still be the lowest of the last 30 days, lowest first. */
  pastPrices: { price: bigint; endedAt: number }[];
  review: 'pending' | 'approved' | 'rejected';
  isActive: boolean;
}

export interface ItemResult {
  status: 'Success' | 'Warning' | 'Failed';
  failureReasons: { message: string; code: number }[];
}

export interface Batch {
  id: string;
  kind: 'create' | 'edit' | 'offer';
  seller: Seller;
  dueAt: number;
  items: { itemId: string; data: unknown; result?: ItemResult }[];
}

export const STATUS = {
  new: 1,
  preparing: 2,
  onVehicle: 3,
  shipped: 5,
  delivered: 7,
  readyForCarrier: 11,
  returnBegun: 20,
  returnAtSeller: 22,
} as const;

export interface Line extends BuyerLine {
  id: number;
  stockCode: string;
  productCode: string;
  name: string;
  price: bigint;
  statusId: number;
  modifiedAt: number;
  cancelledAt?: number;
  partialNumber?: string;
  cargo?: { company: string; number: string; url: string };
  claim?: { openedAt: number; decision?: 'approved' | 'rejected' };
}

export interface Order {
  id: number;
  placedAt: number;
  paid: boolean;
  malformed: boolean;
  lines: Line[];
}

export interface Seller extends SellerAccount {
  commissionPct: number;
  switches: {
    cargoModel: 'platform' | 'own';
    badKeyReply: 'json' | 'empty';
    addressBlocked: boolean;
    /** Each line of an order is a gift to someone else. */
    addressPerLine: boolean;
    /** What every buyer types as the street line. */
    street?: string;
    priceField: 'salesPrice' | 'totalPrice';
  };
  byStockCode: Map<string, Product>;
  byBarcode: Map<string, Product>;
  batches: Map<string, Batch>;
  orders: Map<number, Order>;
  orderOfLine: Map<number, Order>;
}

export const initialState = () => ({
  lastId: 700_000_000,
  sellers: new Map<string, Seller>(),
  sellerIdOfKey: new Map<string, string>(),
  queue: [] as Batch[],
  reviews: [] as { product: Product; dueAt: number }[],
});

export type State = ReturnType<typeof initialState>;

export const isListed = (product: Product): boolean => product.review === 'approved' && product.isActive;
