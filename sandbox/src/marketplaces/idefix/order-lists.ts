import type { Request } from 'express';
import { buyerNumber } from '../../taxonomy.ts';
import { queryText } from '../common/http.ts';
import { toLira } from '../common/money.ts';
import { CARRIER } from './lookups.ts';
import { DAY_MS, type Handler, paged, refusal, zonedTime } from './protocol.ts';
import type { Claim, Seller, Shipment, Unit } from './state.ts';

const SORT_FIELDS: Record<string, 'id' | 'createdAt' | 'updatedAt'> = {
  id: 'id',
  createAt: 'createdAt',
  updateAt: 'updatedAt',
};

function unitRow({ commissionPct }: Seller, unit: Unit, lastShipmentDate: string) {
  const commission = BigInt(Math.round((Number(unit.price) * commissionPct) / 100));
  return {
    id: unit.id,
    barcode: unit.barcode,
    merchantSku: unit.sku,
    productName: unit.name,
    image: `https://static.idefix.net/resize/{size}product/${unit.barcode}.jpg`,
    price: toLira(unit.price),
    platformDiscount: 0,
    vendorDiscount: 0,
    discountedTotalPrice: toLira(unit.price),
    currency: 'TL',
    vatRate: unit.vatRate,
    commissionAmount: toLira(commission),
    earningAmount: toLira(unit.price - commission),
    lastShipmentDate,
  };
}

function shipmentRow(seller: Seller, { order, units, ...shipment }: Shipment) {
  const { firstName, lastName, phone, address, district, city } = buyerNumber(order.id);
  const shippingAddress = {
    firstName,
    lastName,
    fullName: `${firstName} ${lastName}`,
    phone: phone.slice(1),
    address1: address,
    fullAddress: address,
    neighboorhood: 'Merkez',
    county: district,
    city,
  };
  const totalPrice = toLira(units.reduce((sum, { price }) => sum + price, 0n));
  const shipBy = zonedTime(order.placedAt + 2 * DAY_MS);
  return {
    id: shipment.id,
    orderNumber: order.number,
    vendorId: Number(seller.id),
    status: shipment.status,
    orderDate: zonedTime(order.placedAt),
    createdAt: zonedTime(shipment.createdAt),
    updatedAt: zonedTime(shipment.updatedAt),
    totalPrice,
    totalPlatformDiscount: 0,
    totalVendorDiscount: 0,
    discountedTotalPrice: totalPrice,
    customerContactName: shippingAddress.fullName,
    shippingAddress,
    invoiceAddress: shippingAddress,
    cargoCompany: CARRIER.title,
    cargoProfileName: `${CARRIER.title} ${shipment.usesOwnCargo ? 'Satıcı' : 'Platform'} Öder`,
    cargoKey: shipment.cargoKey,
    cargoTrackingNumber: shipment.tracking?.number ?? null,
    cargoTrackingUrl: shipment.tracking?.url ?? null,
    // The platform keeps these in no order of time.
    histories: shipment.histories
      .map(({ state, at }) => ({ state, createdAt: zonedTime(at) }))
      .sort((a, b) => a.state.localeCompare(b.state)),
    items: order.malformed ? undefined : units.map((unit) => unitRow(seller, unit, shipBy)),
  };
}

const claimRow = ({ id, order, createdAt, lines }: Claim) => ({
  id,
  orderNumber: order.number,
  createdAt: zonedTime(createdAt),
  orderCreatedAt: zonedTime(order.placedAt),
  cargoKey: `CLMY${id}`,
  items: lines.map(({ id: lineId, unit }) => ({
    id: lineId,
    orderLineId: unit.id,
    barcode: unit.barcode,
    productName: unit.name,
    state: unit.returnState,
    totalPrice: toLira(unit.price),
    customerReason: 'Vazgeçtim',
    autoApproveDate: zonedTime(createdAt + 2 * DAY_MS),
  })),
});

function queryTime(req: Request, name: string): number | undefined {
  const text = queryText(req, name);
  if (!text) return undefined;
  const at = Date.parse(`${text.replaceAll('/', '-').replace(' ', 'T')}+03:00`);
  if (!/^\d{4}\/\d\d\/\d\d \d\d:\d\d:\d\d$/.test(text) || Number.isNaN(at)) throw refusal('DATE_FORMAT_NOT_VALID');
  return at;
}

/** The filters that both lists take. `lastUpdatedAt` is accepted and ignored: nothing shows that it works. */
function filtered<T extends Shipment | Claim>(req: Request, all: Map<number, T>): T[] {
  const ids = queryText(req, 'ids')?.split(',');
  const number = queryText(req, 'orderNumber');
  const start = queryTime(req, 'startDate') ?? 0;
  const end = (queryTime(req, 'endDate') ?? Infinity) + 1000;
  return (ids ? ids.flatMap((id) => all.get(Number(id)) ?? []) : [...all.values()]).filter(
    ({ order, createdAt }) => (!number || order.number === number) && createdAt >= start && createdAt < end,
  );
}

export const listShipments: Handler = (seller, req) => {
  const state = queryText(req, 'state');
  const field = SORT_FIELDS[queryText(req, 'sortByField') ?? ''] ?? 'id';
  const direction = queryText(req, 'sortDirection') === 'asc' ? 1 : -1;
  const shipments = filtered(req, seller.shipments)
    .filter(({ status }) => !state || status === state)
    .sort((a, b) => direction * (a[field] - b[field] || a.id - b.id));
  return paged(req, shipments, shipments.length, (shipment) => shipmentRow(seller, shipment));
};

export const listClaims: Handler = (seller, req) => {
  const claims = filtered(req, seller.claims).reverse();
  return paged(req, claims, claims.length, claimRow);
};
