import { carrierNamed, fold } from '@reseller/core';
import type { Shop } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { isUnshipped, type OrderPart, type Shipment } from '../orders.ts';
import { call, type Keys } from './client.ts';
import { deliveryOf, rereadOrder } from './orders.ts';
import { grantCancellation } from './refunds.ts';

const PREPARING = 12;
const SHIPPED = 5;
const NOT_SUPPLIED = 13;
const BUYER_ASKS_TO_CANCEL = '18';
const BY_CARGO = 1;

/** Each act starts from the lines as they are now, so that repeating it does nothing. */
async function current(shop: Shop<Keys>, parts: OrderPart[]): Promise<OrderPart[]> {
  const order = parts[0] ? (await rereadOrder(shop, parts[0])).filter((part) => 'id' in part) : [];
  return parts.map((part) => order.find(({ id }) => id === part.id) ?? part);
}

function setStatus(shop: Shop<Keys>, { orderNumber, id }: OrderPart, status: number, cargo?: object) {
  const json = { orderNumber: Number(orderNumber), item: { orderItemId: id, status, ...cargo } };
  return call(shop, { method: 'PUT', path: '/order/updateOrderStatus', json, quota: 'orders' });
}

/** Answers with the lines that are left to ship. */
async function prepare(shop: Shop<Keys>, parts: OrderPart[]): Promise<OrderPart[]> {
  const lines = await current(shop, parts);
  if (lines.some(({ status }) => status === 'cancelled')) {
    throw new PlatformError('refused', 'A line of this order was cancelled on Pazarama');
  }
  for (const line of lines) if (line.status === 'ready') await setStatus(shop, line, PREPARING);
  return lines.filter(isUnshipped);
}

export async function accept(shop: Shop<Keys>, parts: OrderPart[]): Promise<void> {
  await prepare(shop, parts);
}

/** The platform may run a name's words together, and may list DHL eCommerce under its former name, MNG. */
function carrierKey(name: string): string {
  const spaced = fold(name).replace(/kargo/, ' kargo').replace(/^mng/, 'dhl').replace('kolaygelsin', 'kolay');
  return carrierNamed(spaced) ?? spaced.replace(/kargo|\s/g, '');
}

export async function ship(shop: Shop<Keys>, parts: OrderPart[], shipment: Shipment): Promise<void> {
  const lines = await prepare(shop, parts);
  const { isPlatformCargo, carriers } = await deliveryOf(shop);
  if (isPlatformCargo || lines.length === 0) return;
  const carrier = carriers.find(
    ({ cargoCompanyName }) => carrierKey(cargoCompanyName) === carrierKey(shipment.carrier),
  );
  if (!carrier) throw new PlatformError('refused', `Add ${shipment.carrier} to the shop's carriers on Pazarama`);
  const cargo = {
    deliveryType: BY_CARGO,
    cargoCompanyId: carrier.cargoCompanyId,
    shippingTrackingNumber: shipment.trackingNo,
    trackingUrl: shipment.trackingUrl,
  };
  for (const line of lines) await setStatus(shop, line, SHIPPED, cargo);
}

async function cancelLine(shop: Shop<Keys>, line: OrderPart): Promise<void> {
  if (line.handle.status === BUYER_ASKS_TO_CANCEL) return grantCancellation(shop, line);
  if (line.status === 'ready') {
    // Whether a new line may be given up without being accepted first is not known.
    const reply = await setStatus(shop, line, NOT_SUPPLIED).catch(caught('refused'));
    if (!(reply instanceof PlatformError)) return;
    await setStatus(shop, line, PREPARING);
  }
  await setStatus(shop, line, NOT_SUPPLIED);
}

export async function cancel(shop: Shop<Keys>, parts: OrderPart[]): Promise<void> {
  for (const line of await current(shop, parts)) if (line.status !== 'cancelled') await cancelLine(shop, line);
}
