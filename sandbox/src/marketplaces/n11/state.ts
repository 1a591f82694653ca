import type { SimulatorContext } from '../../simulator.ts';
import type { Spending } from '../common/allowance.ts';
import type { PackageStore } from '../common/packages.ts';
import type { SellerAccount } from '../common/sellers.ts';

export const SHIPMENT_TEMPLATE = 'Standart Teslimat';

export interface Product {
  productId: number;
  stockCode: string;
  /** As sent, or else the stock code: control requests name a product by it. */
  barcode: string;
  productMainId: string;
  title: string;
  categoryId: number;
  preparingDay: number;
  vatRate: number;
  imageUrls: string[];
  attributes: { attributeId: number; attributeName: string; attributeValue: string }[];
  salePrice: bigint;
  listPrice: bigint;
  stock: number;
  status: 'InCatalogApproval' | 'Active' | 'Suspended' | 'CatalogRejected';
}

export type TaskType = 'PRODUCT_CREATE' | 'SKU_UPDATE' | 'PRODUCT_UPDATE' | 'PRODUCT_DELETE';

interface Task {
  type: TaskType;
  queuedAt: number;
  /** Emptied once they are applied. */
  skus: Record<string, unknown>[];
  results: object[];
}

export interface Seller extends SellerAccount {
  appSecret: string;
  commissionPct: number;
  /** By stock code. */
  products: Map<string, Product>;
  productOfBarcode: Map<string, Product>;
  tasks: Map<number, Task>;
  queue: Task[];
  reviews: { product: Product; since: number }[];
  createdRows: Spending;
  store: PackageStore;
}

export const initialState = () => ({
  lastId: 0,
  sellers: new Map<string, Seller>(),
  sellerIdOfKey: new Map<string, string>(),
});

export type State = ReturnType<typeof initialState>;
export type Context = SimulatorContext<State>;

export function activeProduct(seller: Seller, barcode: string): Product | undefined {
  const product = seller.productOfBarcode.get(barcode);
  return product?.status === 'Active' ? product : undefined;
}

export function removeProduct(seller: Seller, product: Product): void {
  seller.products.delete(product.stockCode);
  if (seller.productOfBarcode.get(product.barcode) === product) seller.productOfBarcode.delete(product.barcode);
}
