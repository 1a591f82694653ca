import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest } from '../http.ts';
import type { RemoteReturn } from '../orders.ts';
import { id, read } from '../replies.ts';
import { call, callList, type TrendyolShop } from './client.ts';
import { ORDERS } from './orders.ts';
import { ISTANBUL_OFFSET_MS } from './packages.ts';

/** The dates may filter on a claim's creation, so the read goes back as far as one stays open. */
const CLAIM_LIFE_MS = 30 * 86_400_000;
const MAX_PAGES = 200;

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

function returnOf(claim: typeof claimRow.infer): RemoteReturn {
  const all = unitsOf(claim);
  const standing = all.filter((unit) => unit.status !== 'withdrawn');
  const units = standing.length > 0 ? standing : all;
  return {
    id: claim.claimId,
    orderNumber: claim.orderNumber,
    status: units.some((unit) => unit.status === 'open') ? 'open' : (units[0]?.status ?? 'withdrawn'),
    reason: units[0]?.reason ?? '',
    lines: [...Map.groupBy(units, (unit) => unit.barcode)].map(([barcode, same]) => ({ barcode, qty: same.length })),
    handle: {},
  };
}

async function readClaims(shop: TrendyolShop, filter: PlatformRequest['query']) {
  const claims: (typeof claimRow.infer)[] = [];
  for (let page = 0; page < MAX_PAGES; page++) {
    const query = { ...filter, page, size: 50 };
    const found = read(claimPage, await callList(shop, { path: `${ORDERS}/claims`, query, quota: 'claims' }));
    claims.push(...(found.content ?? []));
    if (page + 1 >= (found.totalPages ?? 0)) break;
  }
  return claims;
}

export async function readReturns(shop: TrendyolShop, since: Date): Promise<RemoteReturn[]> {
  const window = { startDate: Math.max(since.getTime() - CLAIM_LIFE_MS, 0), endDate: Date.now() + ISTANBUL_OFFSET_MS };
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
