import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { type RemoteReturn, returnOfUnits } from '../orders.ts';
import { allRows } from '../paging.ts';
import { id, read } from '../replies.ts';
import { RETURN_LIFE_MS } from '../time.ts';
import { callOrRefusal, type Keys, pagesOf } from './client.ts';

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

const ENDED: Record<string, RemoteReturn['status']> = { approved: 'accepted', decline: 'withdrawn' };

function returnOf({ id, orderNumber, items }: typeof claimRow.infer): RemoteReturn {
  const units = items.map(({ barcode, state, customerReason, vendorReason }) => ({
    barcode,
    status: ENDED[state] ?? 'open',
    reason: customerReason ?? vendorReason ?? '',
  }));
  const undecidedIds = items.flatMap((unit) => (ENDED[unit.state] ? [] : unit.id)).join();
  return { id, orderNumber, ...returnOfUnits(units), handle: { undecidedIds } };
}

async function claims(shop: Shop<Keys>, query: Record<string, string>): Promise<RemoteReturn[]> {
  const pages = pagesOf(shop, '/oms/{vendor}/claim-list', query, (reply) => read(claimPage, reply));
  return (await allRows(pages)).map(returnOf);
}

export function readReturns(shop: Shop<Keys>, since: Date): Promise<RemoteReturn[]> {
  const day = new Date(Math.max(0, since.getTime() - RETURN_LIFE_MS)).toISOString().slice(0, 10);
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
