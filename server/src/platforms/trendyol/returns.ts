import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest } from '../http.ts';
import { type RemoteReturn, returnOfUnits } from '../orders.ts';
import { allRows, numberedPages } from '../paging.ts';
import { id, read } from '../replies.ts';
import { RETURN_LIFE_MS } from '../time.ts';
import { call, callList, type TrendyolShop } from './client.ts';
import { ORDERS, windowEnd } from './orders.ts';

const claimRow = type({
  claimId: id,
  orderNumber: id,
  items: type({
    orderLine: { barcode: id },
    claimItems: type({
      id,
      claimItemStatus: { name: 'string' },
      'customerClaimItemReason?': type({ 'name?': 'string | null' }).or('null'),
    }).array(),
  }).array(),
});
const claimPage = type({ 'content?': claimRow.array().or('null'), 'totalPages?': 'number | null' });

const ENDED: Record<string, RemoteReturn['status']> = {
  Accepted: 'accepted',
  Rejected: 'withdrawn',
  Cancelled: 'withdrawn',
};

/** Each claim item is one unit with a status of its own. */
const unitsOf = (claim: typeof claimRow.infer) =>
  claim.items.flatMap(({ orderLine, claimItems }) =>
    claimItems.map((item) => ({
      id: item.id,
      barcode: orderLine.barcode,
      stage: item.claimItemStatus.name,
      status: ENDED[item.claimItemStatus.name] ?? 'open',
      reason: item.customerClaimItemReason?.name ?? '',
    })),
  );

const returnOf = (claim: typeof claimRow.infer): RemoteReturn => ({
  id: claim.claimId,
  orderNumber: claim.orderNumber,
  ...returnOfUnits(unitsOf(claim)),
  handle: {},
});

function readClaims(shop: TrendyolShop, filter: PlatformRequest['query']) {
  const pages = numberedPages(async (page) => {
    const query = { ...filter, page, size: 50 };
    const found = read(claimPage, await callList(shop, { path: `${ORDERS}/claims`, query, quota: 'claims' }));
    return { rows: found.content ?? [], isLast: page + 1 >= (found.totalPages ?? 0) };
  });
  return allRows(pages);
}

export async function readReturns(shop: TrendyolShop, since: Date): Promise<RemoteReturn[]> {
  const window = { startDate: Math.max(since.getTime() - RETURN_LIFE_MS, 0), endDate: windowEnd() };
  return (await readClaims(shop, window)).map(returnOf);
}

export async function approveReturn(shop: TrendyolShop, claim: RemoteReturn): Promise<void> {
  const units = (await readClaims(shop, { claimIds: claim.id })).flatMap(unitsOf);
  const arrived = units.filter((unit) => unit.stage === 'WaitingInAction');
  if (arrived.length > 0) {
    await call(shop, {
      method: 'PUT',
      path: `${ORDERS}/claims/${encodeURIComponent(claim.id)}/items/approve`,
      json: { claimLineItemIdList: arrived.map((unit) => unit.id), params: {} },
      quota: 'claimApprovals',
    });
  } else if (!units.some((unit) => unit.status === 'accepted' || unit.stage === 'WaitingFraudCheck')) {
    throw new PlatformError('refused', `Trendyol does not let this return be approved (${units[0]?.stage ?? 'gone'})`);
  }
}
