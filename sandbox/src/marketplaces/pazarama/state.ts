import type { BuyerLine } from '../../simulator.ts';
import type { SellerAccount } from '../common/sellers.ts';

/** What every seller of one barcode shares. */
export interface Content {
  productId: string;
  code: string;
  name: string;
  displayName: string;
  description: string;
  brandId: string;
  categoryId: string;
  groupCode: string;
  vatRate: number;
  images: { imageurl: string }[];
  attributes: { attributeId: string; attributeValueId: string }[];
}

export const REVIEW = { pending: 1, approved: 3, rejected: 6, resubmitted: 7 } as const;

export interface Product {
  content: Content;
  stockCode: string;
  stock: number;
  listPrice: bigint;
  salePrice: bigint;
  state: (typeof REVIEW)[keyof typeof REVIEW];
  closed: boolean;
  /** The price update that waits for staff. */
  heldPrice?: OfferRow;
}

export const OUTCOME = { applied: 0, refused: 1, processing: 3, withStaff: 5 } as const;

export interface OfferRow {
  code: string;
  change: { count: number } | { listPrice: number; salePrice: number };
  status: (typeof OUTCOME)[keyof typeof OUTCOME];
  detail?: string;
}

export type Work =
  | {
      kind: 'create';
      products: unknown[];
      failures?: { productName: string; productCode: string; errorReason: string }[];
    }
  | { kind: 'offer'; rows: OfferRow[] };

export type Batch = Work & { seller: Seller; sentAt: number; dueAt: number };

export const STATUS = {
  received: 3,
  shipped: 5,
  cancelled: 6,
  returnBegun: 7,
  returnApproved: 8,
  returnRefused: 9,
  delivered: 11,
  preparing: 12,
  unsupplied: 13,
  undelivered: 14,
  cancelAsked: 18,
} as const;

export interface Line extends BuyerLine {
  id: string;
  content: Pick<Content, 'productId' | 'name' | 'vatRate'>;
  stockCode: string | null;
  price: bigint;
  status: number;
  shipmentCode: string;
  cargo: { companyName: string; trackingNumber: string | null; trackingUrl: string | null };
}

export interface Order {
  id: string;
  number: number;
  placedAt: number;
  paid: boolean;
  malformed: boolean;
  lines: Line[];
}

export const REFUND = { pending: 1, approved: 2, refused: 3 } as const;

/** A buyer's request to cancel or to return one line. */
export interface Refund {
  id: string;
  number: number;
  order: Order;
  lineId: string;
  askedAt: number;
  status: number;
}

export interface Seller extends SellerAccount {
  secret: string;
  commissionPct: number;
  switches: {
    cargoModel: 'platform' | 'own';
    refusalStatus: 200 | 400;
    throttleReply: 'status' | 'envelope';
    /** A buyer who cancels an accepted line only asks, and the seller decides. */
    cancelNeedsApproval: boolean;
  };
  approved: Map<string, Product>;
  unapproved: Map<string, Product>;
  batches: Map<string, Batch>;
  orders: Map<number, Order>;
  refunds: { cancel: Map<string, Refund>; return: Map<string, Refund> };
}

export const initialState = () => ({
  lastNumber: 900_000_000,
  /** By client id. */
  sellers: new Map<string, Seller>(),
  tokens: new Map<string, { sellerId: string; expiresAt: number }>(),
  catalogue: new Map<string, Content>(),
  queue: [] as Batch[],
  reviews: [] as { seller: Seller; product: Product; dueAt: number; priceRow?: OfferRow }[],
});

export type State = ReturnType<typeof initialState>;
