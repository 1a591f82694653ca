import { type } from 'arktype';
import sanitizeHtml from 'sanitize-html';
import { PlatformError } from '../errors.ts';
import type { OrderPart, Shipment } from '../orders.ts';
import { read } from '../replies.ts';
import { call, type WooShop } from './client.ts';
import { Order, refundsOf, SHIPMENT_KEYS, unitsLeft } from './orders.ts';

const CLOSED_STATUSES = ['cancelled', 'refunded', 'trash'];
const Notes = type({ note: 'string' }).array();

/** The store allows any change of status, so the order is read before each one. */
async function openOrder(shop: WooShop, parts: OrderPart[]) {
  const path = `/orders/${parts[0]?.handle.orderId}`;
  const reply = await call(shop, path);
  const order = read(Order, reply);
  const ours = new Set(parts.map(({ handle }) => handle.lineId));
  const refunds = await refundsOf(shop, reply);
  const isAllOurs = [...unitsLeft(order, refunds)].every(([lineId, units]) => units === 0 || ours.has(lineId));
  return { path, status: order.status, lineIds: [...ours], isAllOurs };
}

const asHtml = (text: string) => sanitizeHtml(text, { allowedTags: [], disallowedTagsMode: 'escape' });

/** Tells the buyer in a note, and completes the order unless the store has goods of its own to send. */
export async function ship(shop: WooShop, parts: OrderPart[], shipment: Shipment): Promise<void> {
  const { path, status, lineIds, isAllOurs } = await openOrder(shop, parts);
  if (CLOSED_STATUSES.includes(status)) throw new PlatformError('refused', `The order is ${status} in the store`);

  const { carrier, trackingNo, trackingUrl } = shipment;
  const notes = read(Notes, await call(shop, `${path}/notes`));
  if (!notes.some(({ note }) => note.includes(asHtml(`${carrier} ${trackingNo}`)))) {
    const note = asHtml([carrier, trackingNo, trackingUrl].filter(Boolean).join(' '));
    await call(shop, `${path}/notes`, { method: 'POST', json: { note, customer_note: true } });
  }
  const json = {
    // Completing an order that waits for its payment would stamp it as paid.
    ...(isAllOurs && status === 'processing' && { status: 'completed' }),
    meta_data: [
      { key: SHIPMENT_KEYS.carrier, value: carrier },
      { key: SHIPMENT_KEYS.trackingNo, value: trackingNo },
      { key: SHIPMENT_KEYS.lines, value: lineIds.join(',') },
    ],
  };
  await call(shop, path, { method: 'PUT', json, repeatable: true });
}

/** The store refunds nothing by itself: the seller pays the buyer back. */
export async function cancel(shop: WooShop, parts: OrderPart[]): Promise<void> {
  const { path, status, isAllOurs } = await openOrder(shop, parts);
  if (CLOSED_STATUSES.includes(status)) return;
  if (status === 'completed') throw new PlatformError('refused', 'The order is already completed in the store');
  if (!isAllOurs)
    throw new PlatformError('refused', 'The order also holds other goods. Refund just these lines in the store');
  await call(shop, path, { method: 'PUT', json: { status: 'cancelled' }, repeatable: true });
}
