import { fold, trackingUrlOf } from '@reseller/core';
import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { OrderPart, Shipment } from '../orders.ts';
import { read } from '../replies.ts';
import { call, callOrRefusal, type Keys } from './client.ts';
import { partOf, shipmentPages } from './orders.ts';

const REASON_TTL_MS = 86_400_000;

const reasonList = type({ id: 'number', name: 'string' }).array();

type Move = { path: string; json: object; leadsTo: OrderPart['status'][] };

/** What these calls answer is not documented, and a repeat is refused, so the shipment itself says how it went. */
async function move(shop: Shop<Keys>, part: OrderPart, { path, json, leadsTo }: Move): Promise<void> {
  if (leadsTo.includes(part.status)) return;
  const reply = await callOrRefusal(shop, `/oms/{vendor}/${part.id}/${path}`, { json });
  for await (const rows of shipmentPages(shop, { ids: part.id })) {
    if (rows.map(partOf).some(({ id, status }) => id === part.id && leadsTo.includes(status))) return;
  }
  throw reply instanceof PlatformError
    ? reply
    : new PlatformError('unavailable', 'idefix has not shown the change yet');
}

export async function accept(shop: Shop<Keys>, parts: OrderPart[]): Promise<void> {
  const json = { status: 'picking' };
  for (const part of parts) {
    await move(shop, part, { path: 'update-shipment-status', json, leadsTo: ['accepted', 'shipped', 'delivered'] });
  }
}

export async function ship(shop: Shop<Keys>, parts: OrderPart[], shipment: Shipment): Promise<void> {
  await accept(shop, parts);
  // A tracking number would take a parcel off the platform's cargo contract and put it on the seller's own.
  for (const part of parts.filter(({ platformBillsParcel }) => !platformBillsParcel)) {
    const trackingUrl = shipment.trackingUrl ?? trackingUrlOf(shipment.carrier, shipment.trackingNo);
    if (!trackingUrl) throw new PlatformError('refused', 'idefix needs a tracking link for this carrier');
    const json = { trackingNumber: shipment.trackingNo, trackingUrl };
    await move(shop, part, { path: 'update-tracking-number', json, leadsTo: ['shipped', 'delivered'] });
  }
}

function outOfStockReasonId(shop: Shop<Keys>): Promise<number> {
  return shop.remember('no-ship reason', async () => {
    const reasons = read(reasonList, await call(shop, '/oms/{vendor}/reasons/noship'));
    const reason = reasons.find(({ name }) => /sto[kg]|tedarik/.test(fold(name))) ?? reasons[0];
    if (!reason) throw new PlatformError('refused', 'idefix lists no reason for cancelling. Cancel in its panel');
    return { value: reason.id, ttlMs: REASON_TTL_MS };
  });
}

export async function cancel(shop: Shop<Keys>, parts: OrderPart[]): Promise<void> {
  const reasonId = await outOfStockReasonId(shop);
  for (const part of parts) {
    const items = part.handle.unitIds?.split(',').map((id) => ({ id: Number(id), reasonId }));
    await move(shop, part, { path: 'unsupplied', json: { items }, leadsTo: ['cancelled'] });
  }
}
