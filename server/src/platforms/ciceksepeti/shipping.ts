import { type Carrier, carrierNamed, trackingUrlOf } from '@reseller/core';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { isUnshipped, type OrderPart, type Shipment } from '../orders.ts';
import { act, type Keys } from './client.ts';
import { partsOfOrder } from './orders.ts';

const WITH_THE_CARRIER = 5;

/** DHL eCommerce is listed under its former name, MNG. */
const CARGO_BUSINESS_IDS: Partial<Record<Carrier, number>> = {
  'DHL eCommerce': 1,
  'Yurtiçi Kargo': 2,
  'Sürat Kargo': 25,
  'Aras Kargo': 43,
  'PTT Kargo': 44,
  UPS: 45,
  'Kolay Gelsin': 117,
};

const isNew = ({ status }: OrderPart) => status === 'ready';

/** The platform refuses a move that was made already, so after a refusal the order itself is asked. */
async function move(shop: Shop<Keys>, parts: OrderPart[], isBehind: typeof isNew, path: string, json: object) {
  const [first] = parts;
  if (!first) return;
  const refusal = await act(shop, { method: 'PUT', path, quota: 'cargo' }, json);
  if (!refusal) return;
  const now = await partsOfOrder(shop, first.orderNumber);
  const moved = new Set(now.filter((part) => part.status !== 'cancelled' && !isBehind(part)).map(({ id }) => id));
  if (!parts.every(({ id }) => moved.has(id))) throw refusal;
}

/** Opens the parcel under the platform's cargo contract. A shop with its own carrier has nothing to accept. */
export async function accept(shop: Shop<Keys>, parts: OrderPart[]): Promise<void> {
  const lines = parts.filter((part) => part.platformBillsParcel && isNew(part));
  const orderItemsGroup = [{ orderItemIds: lines.map(({ id }) => Number(id)) }];
  await move(shop, lines, isNew, '/Order/readyforcargowithcsintegration', { orderItemsGroup });
}

export async function ship(shop: Shop<Keys>, parts: OrderPart[], shipment: Shipment): Promise<void> {
  await accept(shop, parts);
  const lines = parts.filter((part) => !part.platformBillsParcel && isUnshipped(part));
  if (lines.length === 0) return;
  const carrier = carrierNamed(shipment.carrier);
  const cargoBusinessId = carrier && CARGO_BUSINESS_IDS[carrier];
  if (!cargoBusinessId) throw new PlatformError('refused', `Çiçeksepeti does not work with ${shipment.carrier}`);
  const shipmentTrackingUrl = shipment.trackingUrl ?? trackingUrlOf(shipment.carrier, shipment.trackingNo);
  if (!shipmentTrackingUrl) throw new PlatformError('refused', 'Çiçeksepeti needs a tracking link for this carrier');
  const orderItems = lines.map(({ id }) => ({
    orderItemId: Number(id),
    orderItemStatusId: WITH_THE_CARRIER,
    cargoBusinessId,
    shipmentNumber: shipment.trackingNo,
    shipmentTrackingUrl,
  }));
  await move(shop, lines, isUnshipped, '/Order/statusupdatewithsupplierintegration', { orderItems });
}
