import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { OrderPart, Shipment } from '../orders.ts';
import { id, read } from '../replies.ts';
import { bodyOf, call, failureOf, type HepsiburadaShop, send } from './client.ts';
import { PACKAGES } from './feeds.ts';
import { linesOfOrder, type OrderLine, statusNamed } from './lines.ts';

const OUT_OF_STOCK = 83;

const trackingRows = type({ 'barcode?': id.or('null'), 'trackingInfoUrl?': 'string | null' }).array();
const labelReply = type({ 'data?': 'string[] | null' });

const packagePath = (packageNumber: string) => `${PACKAGES}/packagenumber/${encodeURIComponent(packageNumber)}`;
const hasLeft = (line: OrderLine) => ['shipped', 'delivered'].includes(statusNamed(line.status) ?? '');
const isPacked = (line: OrderLine) => Boolean(line.packageNumber) && line.status?.toLowerCase() !== 'unpacked';
const packagesOf = (lines: OrderLine[]) => new Set(lines.filter(isPacked).flatMap((line) => line.packageNumber ?? []));

export async function trackingOf(shop: HepsiburadaShop, packageNumber: string, part: OrderPart) {
  const reply = await send(shop, 'orders', { path: packagePath(packageNumber) });
  const [row] = reply.status === 404 ? [] : read(trackingRows, [bodyOf(reply)].flat());
  return { trackingNo: part.trackingNo ?? row?.barcode ?? undefined, trackingUrl: row?.trackingInfoUrl || undefined };
}

/** No action here may be repeated, so each starts from the parts' uncancelled lines as they stand now. */
async function standingLines(shop: HepsiburadaShop, parts: OrderPart[]): Promise<OrderLine[]> {
  const [first] = parts;
  const lines = first ? await linesOfOrder(shop, first.orderNumber) : [];
  if (first && lines.length === 0) throw new PlatformError('refused', 'Hepsiburada does not know this order');
  const ids = new Set(parts.map((part) => part.id));
  return lines.filter((line) => ids.has(line.id) && statusNamed(line.status) !== 'cancelled');
}

async function pack(shop: HepsiburadaShop, lines: OrderLine[]): Promise<void> {
  const lineItemRequests = lines.map((line) => ({ id: line.id, quantity: line.quantity }));
  const json = { lineItemRequests, parcelQuantity: 1, deci: 1 };
  const reply = await send(shop, 'orders', { method: 'POST', path: PACKAGES, json });
  if (reply.ok) return;
  if (lines.length === 1) throw failureOf(reply);
  // Not every two lines may share a box.
  for (const line of lines) await pack(shop, [line]);
}

/** Packing is the acceptance, and gives the parcel its cargo code. */
export async function accept(shop: HepsiburadaShop, parts: OrderPart[]): Promise<void> {
  const unpacked = (await standingLines(shop, parts)).filter((line) => !isPacked(line) && !hasLeft(line));
  if (unpacked.length > 0) await pack(shop, unpacked);
}

/** Only for a seller's own carrier: Hepsiburada's carriers report their parcels themselves. */
export async function ship(shop: HepsiburadaShop, parts: OrderPart[], shipment: Shipment): Promise<void> {
  const ownCarrier = parts.filter((part) => !part.platformBillsParcel);
  await accept(shop, ownCarrier);
  const waiting = (await standingLines(shop, ownCarrier)).filter((line) => !hasLeft(line));
  for (const packageNumber of packagesOf(waiting)) {
    const { trackingNo: trackingNumber, trackingUrl } = shipment;
    const json = { shippedDate: new Date().toISOString(), trackingNumber, trackingUrl };
    await call(shop, 'orders', { method: 'POST', path: `${packagePath(packageNumber)}/intransit`, json });
  }
}

export async function cancel(shop: HepsiburadaShop, parts: OrderPart[]): Promise<void> {
  const lines = await standingLines(shop, parts);
  for (const packageNumber of packagesOf(lines)) {
    await call(shop, 'orders', { method: 'POST', path: `${packagePath(packageNumber)}/unpack`, json: {} });
  }
  for (const lineId of new Set(lines.map((line) => line.id))) {
    const path = `/lineitems/merchantid/{merchant}/id/${encodeURIComponent(lineId)}/cancelbymerchant`;
    await call(shop, 'orders', { method: 'POST', path, json: { reasonId: OUT_OF_STOCK } });
  }
}

export async function label(shop: HepsiburadaShop, { handle }: OrderPart) {
  if (!handle.packageNumber) return undefined;
  const path = `${packagePath(handle.packageNumber)}/labels`;
  const reply = await send(shop, 'orders', { path, query: { format: 'zpl' } });
  // Only some carriers have labels.
  if (!reply.ok && failureOf(reply).kind === 'refused') return undefined;
  const zpl = read(labelReply, bodyOf(reply)).data?.join('\n');
  return zpl ? { format: 'zpl' as const, bytes: Buffer.from(zpl) } : undefined;
}
