import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { RemoteReturn } from '../orders.ts';
import { id, read } from '../replies.ts';
import { callOrRefusal, type Keys, pagesOf } from './client.ts';

/** Claims are filtered by when they were opened, and may be decided this much later. */
const LONGEST_CLAIM_MS = 30 * 86_400_000;

const claimRow = type({
  id,
  orderNumber: id,
  items: type({
    id,
    barcode: id,
    state: 'string.lower',
    'customerReason?': 'string | null',
    'vendorReason?': 'string | null',
  }).array(),
});
const claimPage = type({ items: claimRow.array().or('null'), 'pageCount?': 'number' });

function returnOf({ id, orderNumber, items }: typeof claimRow.infer): RemoteReturn {
  const standing = items.filter(({ state }) => state !== 'decline');
  const undecided = standing.filter(({ state }) => state !== 'approved');
  const units = standing.length > 0 ? standing : items;
  const decision = standing.length > 0 ? 'accepted' : 'withdrawn';
  return {
    id,
    orderNumber,
    status: undecided.length > 0 ? 'open' : decision,
    reason: units[0]?.customerReason ?? units[0]?.vendorReason ?? '',
    lines: [...Map.groupBy(units, ({ barcode }) => barcode)].map(([barcode, same]) => ({ barcode, qty: same.length })),
    handle: { undecidedIds: undecided.map((unit) => unit.id).join() },
  };
}

async function claims(shop: Shop<Keys>, query: Record<string, string>): Promise<RemoteReturn[]> {
  const pages = pagesOf(shop, '/oms/{vendor}/claim-list', query, (reply) => read(claimPage, reply));
  return (await Array.fromAsync(pages)).flat().map(returnOf);
}

export function readReturns(shop: Shop<Keys>, since: Date): Promise<RemoteReturn[]> {
  const day = new Date(Math.max(0, since.getTime() - LONGEST_CLAIM_MS)).toISOString().slice(0, 10);
  return claims(shop, { startDate: `${day.replaceAll('-', '/')} 00:00:00` });
}

export async function approveReturn(shop: Shop<Keys>, claim: RemoteReturn): Promise<void> {
  if (claim.status === 'accepted') return;
  const json = { claimLineIds: claim.handle.undecidedIds?.split(',') };
  const reply = await callOrRefusal(shop, `/oms/{vendor}/${claim.id}/claim-approve`, { json });
  if (!(reply instanceof PlatformError)) return;
  const now = await claims(shop, { ids: claim.id });
  if (!now.some(({ id, status }) => id === claim.id && status === 'accepted')) throw reply;
}
