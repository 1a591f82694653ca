import type { BuyerLine, SimulatorContext } from '../../simulator.ts';
import type { Spending } from '../common/allowance.ts';
import type { SellerAccount } from '../common/sellers.ts';

export interface Product {
  merchantSku: string;
  barcode: string;
  title: string;
  brand: string;
  vatRate: number;
  /** What the listing opens with. */
  opening: { price: bigint; stock: number };
  status: 'WAITING' | 'MISSING_INFO' | 'PRE_MATCHED' | 'MATCHED' | 'REJECTED';
  hbSku: string | null;
  validationResults: { attributeName: string; message: string }[];
  rejectReasons: string[];
}

export interface Import {
  queuedAt: number;
  /** A row has neither a product nor a fault until it leaves the queue. */
  rows: { sent: unknown; merchantSku: string; product?: Product; fault?: string }[];
}

export interface Listing {
  id: string;
  hbSku: string;
  product: Product;
  price: bigint;
  stock: number;
  /** The out-of-band price that locked the listing. */
  lockedPrice: bigint | null;
  isSuspended: boolean;
}

export interface Upload {
  kind: 'price' | 'stock';
  queuedAt: number;
  total: number;
  /** Emptied once they are applied. */
  rows: Record<string, unknown>[];
  errors: object[];
  priceValidations: object[];
}

export interface Line extends BuyerLine {
  id: string;
  order: Order;
  hbSku: string;
  merchantSku: string;
  title: string;
  price: bigint;
  vatRate: number;
  stage: 'unpaid' | 'open' | 'packed' | 'cancelled';
  changedAt: number;
  parcel: Parcel | null;
  wasUnpacked: boolean;
  cancelledBy: 'Customer' | 'Merchant' | null;
}

export interface Parcel {
  id: string;
  number: string;
  lines: Line[];
  stage: 'packed' | 'shipped' | 'delivered' | 'unpacked';
  changedAt: number;
  trackingNo: string | null;
}

export interface Claim {
  id: string;
  number: string;
  line: Line;
  qty: number;
  createdAt: number;
  acceptedAt: number | null;
}

export interface Order {
  id: string;
  number: string;
  placedAt: number;
  malformed: boolean;
  lines: Line[];
  claims: Claim[];
}

export interface Seller extends SellerAccount {
  serviceKey: string;
  commissionPct: number;
  products: Map<string, Product>;
  imports: Map<string, Import>;
  importQueue: Import[];
  reviews: { product: Product; since: number }[];
  /** By Hepsiburada's SKU. */
  listings: Map<string, Listing>;
  uploads: Map<string, Upload>;
  uploadQueue: Upload[];
  uploadedRows: Spending;
  orders: Map<string, Order>;
  lines: Map<string, Line>;
  lineFeeds: Record<Line['stage'], Set<Line>>;
  parcels: Map<string, Parcel>;
  parcelFeeds: Record<Parcel['stage'], Set<Parcel>>;
  claims: Map<string, Claim>;
}

export const initialState = () => ({
  lastId: 0,
  sellers: new Map<string, Seller>(),
  /** The product pages, which all sellers share, by barcode. */
  pages: new Map<string, { hbSku: string; productName: string; brand: string }>(),
});

export type State = ReturnType<typeof initialState>;
export type Context = SimulatorContext<State>;

/** One band serves every category. */
export const PRICE_BAND = { min: 100n, max: 25_000_000n };
export const isInBand = (price: bigint): boolean => price >= PRICE_BAND.min && price <= PRICE_BAND.max;

export const listingOfSku = (seller: Seller, merchantSku: string): Listing | undefined =>
  seller.listings.get(seller.products.get(merchantSku)?.hbSku ?? '');

export const listingOfBarcode = (state: State, seller: Seller, barcode: string): Listing | undefined =>
  seller.listings.get(state.pages.get(barcode)?.hbSku ?? '');

export const isOpen = (listing: Listing): boolean => listing.lockedPrice === null && !listing.isSuspended;
export const isSalable = (listing: Listing): boolean => isOpen(listing) && listing.price > 0n && listing.stock > 0;
