import { type } from 'arktype';
import type { ListingRef, RemoteListing } from '../connector.ts';
import type { PlatformRequest } from '../http.ts';
import { amount, id, percent, read } from '../replies.ts';
import { call, type N11Shop } from './client.ts';
import { withFees } from './fees.ts';

const PAGE_SIZE = 250;
/** A scan can step over a row when the list shifts under it, so a few absentees are asked for by name. */
const MAX_SECOND_LOOKS = 25;

const STATES: Record<string, RemoteListing['state']> = {
  Active: 'live',
  InCatalogApproval: 'in_review',
  InApproval: 'in_review',
  CatalogRejected: 'rejected',
  Prohibited: 'rejected',
};

const product = type({
  n11ProductId: id,
  'stockCode?': id.or('null'),
  'barcode?': id.or('null'),
  'productMainId?': id.or('null'),
  status: 'string',
  'saleStatus?': 'string | null',
  'currencyType?': 'string | null',
  'salePrice?': amount.or('null'),
  'quantity?': 'number | null',
  'commissionRate?': percent.or('null'),
  'rejectInfo?': 'unknown',
});
const productPage = type({ content: product.array(), 'totalPages?': 'number' });
type Product = typeof product.infer;

export const queryProducts = async (shop: N11Shop, query: PlatformRequest['query']) =>
  read(productPage, await call(shop, '/ms/product-query', { query }));

/** The shape of `rejectInfo` is not documented, so every text in it is shown. */
function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
}

function listingOf(sku: string, row: Product): RemoteListing {
  const isClosed = row.status === 'Active' && row.saleStatus === 'Sale_Closed' && Boolean(row.quantity);
  const status = isClosed ? 'Sale_Closed' : row.status;
  const state = STATES[status] ?? 'paused';
  return {
    sku,
    state,
    reason: state === 'rejected' || state === 'paused' ? textsIn(row.rejectInfo).join('; ') || status : undefined,
    price: (row.currencyType ?? 'TL') === 'TL' ? (row.salePrice ?? undefined) : undefined,
    stock: row.quantity ?? undefined,
    commissionBps: row.commissionRate == null ? undefined : withFees(row.commissionRate),
    ids: { productId: row.n11ProductId },
    barcode: row.barcode ?? undefined,
    modelCode: row.productMainId ?? undefined,
  };
}

/** n11 filters by one stock code at a time, so the shop is scanned for as long as that costs fewer calls. */
export async function readListings(shop: N11Shop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const unseen = new Set(listings.map(({ sku }) => sku));
  const found: RemoteListing[] = [];
  async function look(query: PlatformRequest['query']): Promise<number> {
    const { content, totalPages = 0 } = await queryProducts(shop, query);
    for (const row of content)
      if (row.stockCode && unseen.delete(row.stockCode)) found.push(listingOf(row.stockCode, row));
    return content.length > 0 ? totalPages : 0;
  }

  let page = 0;
  let pages = 1;
  while (page < pages && unseen.size > pages - page) pages = await look({ page: page++, size: PAGE_SIZE });
  const isScanned = page >= pages;
  if (isScanned && (page === 1 || unseen.size > MAX_SECOND_LOOKS)) return found;
  for (const stockCode of [...unseen]) await look({ stockCode, page: 0, size: 20 });
  return found;
}
