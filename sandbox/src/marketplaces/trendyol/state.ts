import type { SimulatorContext } from '../../simulator.ts';
import type { PackageStore } from '../common/packages.ts';
import type { SellerAccount } from '../common/sellers.ts';

export interface Product {
  barcode: string;
  stockCode: string;
  productMainId: string;
  title: string;
  description: string;
  brandId: number;
  categoryId: number;
  vatRate: number;
  images: { url: string }[];
  attributes: { attributeId: number; attributeName: string; attributeValue: string }[];
  stock: number;
  salePrice: bigint;
  listPrice: bigint;
  stage: 'pendingApproval' | 'rejected' | 'approved';
  archivedAt: number | null;
  variantId: number;
  /** The content id: that of the page which the product joins on approval. */
  productId: number;
  createdAt: number;
  modifiedAt: number;
}

export type WriteKind = 'create' | 'repair' | 'content' | 'variant' | 'delivery' | 'archive' | 'delete' | 'offer';

export interface Batch {
  id: string;
  kind: WriteKind;
  queuedAt: number;
  items: Record<string, unknown>[];
  /** A reason for each item that failed. Null while the batch is queued. */
  faults: (string | undefined)[] | null;
}

export interface Webhook {
  id: string;
  url: string;
  headers: Record<string, string>;
  authenticationType: string;
  subscribedStatuses: string[];
  status: 'ACTIVE' | 'PASSIVE';
}

export interface Seller extends SellerAccount {
  apiSecret: string;
  commissionPct: number;
  discountPerLine: bigint;
  products: Map<string, Product>;
  unapproved: Set<Product>;
  /** Approved products by content id. */
  contents: Map<number, Product[]>;
  contentIds: Map<string, number>;
  queue: Batch[];
  reviews: { product: Product; since: number }[];
  batches: Map<string, Batch>;
  /** When each recent body was sent, by its hash. */
  recentBodies: Map<string, { queuedAt: number }>;
  store: PackageStore;
  labelled: Set<number>;
  webhooks: Map<string, Webhook>;
  /** What was last announced of each package. */
  announced: Map<number, string>;
  redeliveries: { webhook: Webhook; body: string; attempts: number; failedAt: number }[];
}

export const initialState = () => ({
  lastId: 0,
  sellers: new Map<string, Seller>(),
  sellerIdOfKey: new Map<string, string>(),
  sellersOfBarcode: new Map<string, Set<Seller>>(),
  rivals: new Map<string, { price: bigint; wins: boolean }>(),
});

export type State = ReturnType<typeof initialState>;
export type Context = SimulatorContext<State>;

export function approvedProduct(seller: Seller, barcode: string): Product | undefined {
  const product = seller.products.get(barcode);
  return product?.stage === 'approved' ? product : undefined;
}

export function listedProduct(seller: Seller, barcode: string): Product | undefined {
  const product = approvedProduct(seller, barcode);
  return product?.archivedAt === null ? product : undefined;
}

export const isOnSale = (product: Product): boolean => product.archivedAt === null && product.stock > 0;
