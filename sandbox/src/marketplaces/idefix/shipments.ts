import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { divideLines, returnStock, takeStock } from '../common/stock.ts';
import type { Context } from './protocol.ts';
import type { Order, Seller, Shipment, ShipmentStatus, Unit } from './state.ts';

/** Shipments that still hold goods, the least advanced first. */
const STAGES = new Map<ShipmentStatus, SimulatedOrder['status']>([
  ['created', 'unpaid'],
  ['shipment_ready', 'ready'],
  ['shipment_picking', 'accepted'],
  ['shipment_invoiced', 'accepted'],
  ['shipment_in_cargo', 'shipped'],
  ['shipment_delivered', 'delivered'],
]);

export const AT_SELLER: ShipmentStatus[] = ['shipment_ready', 'shipment_picking', 'shipment_invoiced'];

const liveShipments = (order: Order) => order.shipments.filter(({ status }) => STAGES.has(status));
const isUnshipped = ({ status }: Shipment) => status === 'created' || AT_SELLER.includes(status);

export function moveTo({ clock }: Context, shipment: Shipment, status: ShipmentStatus): void {
  shipment.status = status;
  shipment.updatedAt = clock.now();
  shipment.histories.push({ state: status, at: clock.now() });
  if (status === 'shipment_picking' && !shipment.usesOwnCargo) shipment.cargoKey = `IDF${shipment.id}`;
}

/** Its units get new ids, so nothing but order number and barcode ties them to an earlier shipment. */
function openShipment(
  context: Context,
  seller: Seller,
  order: Order,
  units: Omit<Unit, 'id'>[],
  status: ShipmentStatus,
) {
  const { state, clock } = context;
  const shipment: Shipment = {
    id: ++state.lastId,
    order,
    status,
    histories: [],
    createdAt: order.shipments.length === 0 ? order.placedAt : clock.now(),
    updatedAt: clock.now(),
    units: units.map((unit) => ({ ...unit, id: ++state.lastId })),
    usesOwnCargo: seller.switches.cargoModel === 'own',
    cargoKey: null,
  };
  moveTo(context, shipment, status);
  order.shipments.push(shipment);
  seller.shipments.set(shipment.id, shipment);
}

/** Ends a shipment for the named units. The others go on in a new one. */
export function withdraw(context: Context, seller: Seller, shipment: Shipment, ids: Set<number>, as: ShipmentStatus) {
  const others = shipment.units.filter(({ id }) => !ids.has(id));
  if (others.length === shipment.units.length) return;
  if (others.length > 0) openShipment(context, seller, shipment.order, others, shipment.status);
  shipment.units = shipment.units.filter(({ id }) => ids.has(id));
  moveTo(context, shipment, as);
}

export function placeOrder(context: Context, seller: Seller, wanted: BuyerOrder): Order {
  const units = takeStock(wanted, (barcode) => {
    const offer = seller.inventory.get(barcode);
    return offer?.price === null ? undefined : offer;
  }).flatMap(({ barcode, qty, listing }) =>
    Array.from({ length: qty }, () => ({
      barcode,
      qty: 1,
      sku: listing?.sent.vendorStockCode ?? barcode,
      name: listing?.sent.title ?? 'Başka bir ürün',
      vatRate: listing?.sent.vatRate ?? 20,
      price: listing?.price ?? 10_000n,
    })),
  );
  const id = ++context.state.lastId;
  const { placedAt = context.clock.now(), malformed = false } = wanted;
  const order = { id, number: `IDE${String(id).padStart(13, '0')}`, placedAt, malformed, shipments: [] };
  seller.orders.set(order.number, order);
  openShipment(context, seller, order, units, wanted.unpaid ? 'created' : 'shipment_ready');
  return order;
}

export function summarise(order: Order): SimulatedOrder {
  const shipments = liveShipments(order);
  const units = shipments.flatMap((shipment) => shipment.units);
  const returns = new Set(units.map(({ returnState }) => returnState));
  const settledReturn = returns.has('approved') ? 'accepted' : null;
  return {
    number: order.number,
    status:
      [...STAGES].find(([status]) => shipments.some((shipment) => shipment.status === status))?.[1] ?? 'cancelled',
    lines: [...Map.groupBy(units, ({ barcode }) => barcode)].map(([barcode, same]) => ({ barcode, qty: same.length })),
    trackingNo: shipments.find(({ tracking }) => tracking)?.tracking?.number ?? null,
    returnStatus:
      returns.has('waiting_vendor_approve') || returns.has('vendor_decline_request') ? 'open' : settledReturn,
  };
}

function chooseUnits(units: Unit[], named?: BuyerLine[]): Set<number> {
  const { chosen } = divideLines(units, named);
  if (chosen.length === 0) throw new ControlError(409, 'The order holds no goods that allow this');
  return new Set(chosen.map(({ id }) => id));
}

function cancel(context: Context, seller: Seller, order: Order, named?: BuyerLine[]): void {
  const shipments = order.shipments.filter(isUnshipped);
  const units = shipments.flatMap((shipment) => shipment.units);
  const ids = chooseUnits(units, named);
  for (const shipment of shipments) withdraw(context, seller, shipment, ids, 'shipment_cancelled');
  const cancelled = units.filter(({ id }) => ids.has(id));
  returnStock(cancelled, (barcode) => seller.inventory.get(barcode));
}

function split(context: Context, seller: Seller, order: Order, named?: BuyerLine[]): void {
  const shipment = order.shipments.find((candidate) => isUnshipped(candidate) && candidate.units.length > 1);
  const { chosen, rest } = divideLines(shipment?.units ?? [], named ?? shipment?.units.slice(0, 1));
  if (!shipment || rest.length === 0) throw new ControlError(409, `Order ${order.number} cannot be split that way`);
  for (const units of [chosen, rest]) openShipment(context, seller, order, units, shipment.status);
  moveTo(context, shipment, 'shipment_split');
}

function openClaim({ state, clock }: Context, seller: Seller, order: Order, named?: BuyerLine[]): void {
  const kept = liveShipments(order).flatMap(({ units }) => units.filter(({ returnState }) => !returnState));
  const ids = chooseUnits(kept, named);
  const lines = kept.filter(({ id }) => ids.has(id)).map((unit) => ({ id: ++state.lastId, unit }));
  for (const { unit } of lines) unit.returnState = 'waiting_vendor_approve';
  const id = ++state.lastId;
  seller.claims.set(id, { id, order, createdAt: clock.now(), lines });
}

export function actOnOrder(context: Context, seller: Seller, order: Order, action: OrderAction, named?: BuyerLine[]) {
  if (liveShipments(order).length === 0) throw new ControlError(409, `Order ${order.number} is cancelled`);
  if (action === 'cancel') return cancel(context, seller, order, named);
  if (action === 'split') return split(context, seller, order, named);
  for (const shipment of liveShipments(order)) {
    if (shipment.status === 'created') moveTo(context, shipment, 'shipment_ready');
    if (action !== 'pay' && isUnshipped(shipment)) {
      shipment.tracking = { number: `YK${shipment.id}`, url: `https://kargo.example/YK${shipment.id}` };
      moveTo(context, shipment, 'shipment_in_cargo');
    }
    const arrives = action === 'deliver' || action === 'return';
    if (arrives && shipment.status === 'shipment_in_cargo') moveTo(context, shipment, 'shipment_delivered');
  }
  if (action === 'return') openClaim(context, seller, order, named);
}
