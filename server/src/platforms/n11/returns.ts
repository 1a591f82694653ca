import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { RemoteReturn } from '../orders.ts';
import { id, read } from '../replies.ts';
import type { N11Shop } from './client.ts';
import { packagePages } from './orders.ts';
import { soap } from './soap.ts';

const DAY_MS = 86_400_000;
/** The period filters on the day that a return was asked for, so the read goes back as far as one stays open. */
const RETURN_LIFE_MS = 30 * DAY_MS;
const MAX_PAGES = 500;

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

async function readClaims(shop: N11Shop, search: object): Promise<Claim[]> {
  const claims: Claim[] = [];
  for (let currentPage = 0; currentPage < MAX_PAGES; currentPage++) {
    const fields = { searchData: { status: 'ALL', ...search }, pagingData: { currentPage } };
    const { claimReturnList, pagingData } = read(
      claimPage,
      await soap(shop, 'returnService', 'ClaimReturnList', fields),
    );
    if (!claimReturnList) break;
    claims.push(...claimReturnList.claimReturn);
    if (currentPage + 1 >= Number(pagingData?.pageCount ?? 0)) break;
  }
  return claims;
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
  try {
    await soap(shop, 'returnService', 'ClaimReturnApprove', { claimReturnId });
  } catch (error) {
    if (!(error instanceof PlatformError && error.kind === 'refused')) throw error;
    const claims = await readClaims(shop, { searchInfoType: 'ORDERID', searchQuery: orderNumber });
    if (!claims.some((row) => row.claimReturnId === claimReturnId && ENDED[row.status] === 'accepted')) throw error;
  }
}
