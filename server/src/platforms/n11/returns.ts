import { type } from 'arktype';
import { caught, PlatformError } from '../errors.ts';
import type { RemoteReturn } from '../orders.ts';
import { allRows, numberedPages } from '../paging.ts';
import { id, read } from '../replies.ts';
import { DAY_MS, RETURN_LIFE_MS } from '../time.ts';
import type { N11Shop } from './client.ts';
import { packagePages } from './orders.ts';
import { soap } from './soap.ts';

const claim = type({
  claimReturnId: 'string',
  status: 'string',
  orderNumber: 'string',
  productId: 'string',
  quantity: 'string.integer.parse',
  'returnReasonType?': 'string',
  'returnReasonDescription?': 'string',
});
type Claim = typeof claim.infer;
/** An empty XML element reads as empty text. */
const claimPage = type({
  'claimReturnList?': type({ claimReturn: claim.array() }).or("''"),
  'pagingData?': { 'pageCount?': 'string' },
});
const orderedProducts = type({ lines: type({ productId: id, stockCode: id }).array() }).array();

const ENDED: Record<string, RemoteReturn['status']> = {
  APPROVED: 'accepted',
  MANUAL_REFUND: 'accepted',
  DENIED: 'withdrawn',
  CANCELLED: 'withdrawn',
};

const dayInTurkey = new Intl.DateTimeFormat('en-GB', { timeZone: 'Europe/Istanbul' });

function readClaims(shop: N11Shop, search: object): Promise<Claim[]> {
  const pages = numberedPages(async (currentPage) => {
    const fields = { searchData: { status: 'ALL', ...search }, pagingData: { currentPage } };
    const answer = await soap(shop, 'returnService', 'ClaimReturnList', fields);
    const { claimReturnList, pagingData } = read(claimPage, answer);
    const rows = claimReturnList ? claimReturnList.claimReturn : [];
    return { rows, isLast: rows.length === 0 || currentPage + 1 >= Number(pagingData?.pageCount ?? 0) };
  });
  return allRows(pages);
}

/** A return names n11's product and not our stock code; its order has both. */
async function skuOf(shop: N11Shop, { orderNumber, productId }: Claim): Promise<string | undefined> {
  const skus = await shop.remember('stock codes', async () => ({ value: new Map<string, string>(), ttlMs: DAY_MS }));
  if (!skus.has(productId)) {
    for await (const page of packagePages(shop, { orderNumber })) {
      for (const line of read(orderedProducts, page).flatMap(({ lines }) => lines))
        skus.set(line.productId, line.stockCode);
    }
  }
  return skus.get(productId);
}

export async function readReturns(shop: N11Shop, since: Date): Promise<RemoteReturn[]> {
  const period = {
    startDate: dayInTurkey.format(since.getTime() - RETURN_LIFE_MS),
    endDate: dayInTurkey.format(Date.now() + DAY_MS),
  };
  return Array.fromAsync(await readClaims(shop, { period }), async (row) => {
    const sku = await skuOf(shop, row);
    return {
      id: row.claimReturnId,
      orderNumber: row.orderNumber,
      status: ENDED[row.status] ?? 'open',
      reason: row.returnReasonDescription || row.returnReasonType || '',
      lines: sku ? [{ sku, qty: row.quantity }] : [],
      handle: {},
    };
  });
}

export async function approveReturn(shop: N11Shop, { id: claimReturnId, orderNumber }: RemoteReturn): Promise<void> {
  const reply = await soap(shop, 'returnService', 'ClaimReturnApprove', { claimReturnId }).catch(caught('refused'));
  if (!(reply instanceof PlatformError)) return;
  const claims = await readClaims(shop, { searchInfoType: 'ORDERID', searchQuery: orderNumber });
  if (!claims.some((row) => row.claimReturnId === claimReturnId && ENDED[row.status] === 'accepted')) throw reply;
}
