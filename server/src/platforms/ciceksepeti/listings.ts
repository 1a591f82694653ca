import { randomInt } from 'node:crypto';
import { fold } from '@reseller/core';
import type { ListingRef, RemoteListing, Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { amount, id, read } from '../replies.ts';
import { anyCase, call, type Keys } from './client.ts';

const PRODUCTS = { path: '/Products', quota: 'products' } as const;
const LARGEST_PAGE = 60;
const MOST_ROWS = 200_000;
const OLDEST_FIRST = 7;

const productRow = anyCase.to({
  'stockcode?': id.or('null'),
  'barcode?': id.or('null'),
  'mainproductcode?': id.or('null'),
  'productstatustype?': id.or('null'),
  'isactive?': 'boolean | null',
  'passivedescription?': 'string | null',
  'salesprice?': amount.or('null'),
  'totalprice?': amount.or('null'),
  'stockquantity?': 'number | null',
  'stock?': 'number | null',
});
const productPage = anyCase.to({ totalcount: 'number', products: productRow.array().or('null') });
type Row = typeof productRow.infer;

/** Only `YAYINDA` is confirmed, so the other states are known by their stems, or by the filter's numbers. */
function stateOf(row: Row): RemoteListing['state'] {
  const status = fold(row.productstatustype ?? '');
  if (/^4$|(^|[ _])re[dt]|reject|onaylanmadi/.test(status)) return 'rejected';
  if (/^2$|bekl|pending|waiting/.test(status)) return 'in_review';
  if (/^7$|sto[kg]|tuken/.test(status)) return 'live';
  return /^(3|yayinda|satista)$/.test(status) && row.isactive !== false ? 'live' : 'paused';
}

function listingOf(sku: string, row: Row): RemoteListing {
  const state = stateOf(row);
  const isStopped = state === 'rejected' || state === 'paused';
  return {
    sku,
    state,
    price: row.salesprice ?? row.totalprice ?? undefined,
    stock: row.stockquantity ?? row.stock ?? undefined,
    reason: (isStopped && (row.passivedescription || row.productstatustype)) || undefined,
    barcode: row.barcode ?? undefined,
    modelCode: row.mainproductcode ?? undefined,
  };
}

/** One query is answered once in ten minutes. With another page size it is another query. */
const anotherPageSize = () => randomInt(LARGEST_PAGE / 2, LARGEST_PAGE);

async function lookUp(shop: Shop<Keys>, sku: string): Promise<Row[]> {
  const reply = await call(shop, PRODUCTS, () => ({
    query: { StockCode: sku, Page: 1, PageSize: anotherPageSize(), SortMethod: randomInt(1, 9) },
  }));
  return read(productPage, reply).products ?? [];
}

/** Every call costs five seconds, so the shop is walked only while that is shorter than asking code by code. */
export async function readListings(shop: Shop<Keys>, listings: ListingRef[]): Promise<RemoteListing[]> {
  const wanted = new Map(listings.map(({ sku }) => [sku.toUpperCase(), sku]));
  const found: RemoteListing[] = [];
  function take(rows: Row[]) {
    for (const row of rows) {
      const code = row.stockcode?.toUpperCase() ?? '';
      const sku = wanted.get(code);
      if (sku !== undefined) found.push(listingOf(sku, row));
      wanted.delete(code);
    }
  }

  let pageSize = LARGEST_PAGE;
  let rowsRead = 0;
  let pagesLeft = 1;
  while (wanted.size > pagesLeft) {
    if (rowsRead > MOST_ROWS) throw new PlatformError('unreadable', 'The shop has too many products to read');
    const nextPage = () => Math.floor(rowsRead / pageSize) + 1;
    const reply = await call(shop, PRODUCTS, (isRetry) => {
      if (isRetry) pageSize = anotherPageSize();
      return { query: { Page: nextPage(), PageSize: pageSize, SortMethod: OLDEST_FIRST } };
    });
    const { products, totalcount } = read(productPage, reply);
    take(products ?? []);
    rowsRead = nextPage() * pageSize;
    if (rowsRead >= totalcount) return found;
    pagesLeft = Math.ceil((totalcount - rowsRead) / pageSize);
  }
  for (const sku of wanted.values()) take(await lookUp(shop, sku));
  return found;
}
