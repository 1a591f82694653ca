import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { divideLines, returnStock, takeStock } from '../common/stock.ts';
import type { Context } from './protocol.ts';
import { isListed, type Line, type Order, type Seller, STATUS } from './state.ts';

export const PLATFORM_CARRIER = 'Yurtiçi Kargo';

const STAGES = ['ready', 'accepted', 'shipped', 'delivered'] as const;

export function stageOf({ statusId, cancelledAt }: Line): SimulatedOrder['status'] {
  if (cancelledAt) return 'cancelled';
  if (statusId === STATUS.new) return 'ready';
  if (statusId === STATUS.preparing || statusId === STATUS.readyForCarrier) return 'accepted';
  return statusId === STATUS.shipped || statusId === STATUS.onVehicle ? 'shipped' : 'delivered';
}

export const isUnshipped = (line: Line): boolean => ['ready', 'accepted'].includes(stageOf(line));

export function placeOrder({ state, clock }: Context, seller: Seller, wanted: BuyerOrder): Order {
  const placedAt = wanted.placedAt ?? clock.now();
  const lines = takeStock(wanted, (barcode) => {
    const product = seller.byBarcode.get(barcode);
    return product && isListed(product) ? product : undefined;
  }).map(({ barcode, qty, listing }) => ({
    id: ++state.lastId,
    barcode,
    qty,
    stockCode: listing?.stockCode ?? barcode,
    productCode: listing?.productCode ?? `kc${state.lastId}`,
    name: listing?.name ?? 'Başka bir ürün',
    price: listing?.price ?? 10_000n,
    statusId: STATUS.new,
    modifiedAt: placedAt,
  }));
  const order = { id: ++state.lastId, placedAt, paid: !wanted.unpaid, malformed: wanted.malformed ?? false, lines };
  seller.orders.set(order.id, order);
  for (const line of lines) seller.orderOfLine.set(line.id, order);
  return order;
}

export function summarise({ id, paid, lines }: Order): SimulatedOrder {
  const stage = STAGES.find((candidate) => lines.some((line) => stageOf(line) === candidate));
  const claims = lines.flatMap(({ claim }) => (claim && claim.decision !== 'rejected' ? [claim] : []));
  const returnStatus = claims.every(({ decision }) => decision) ? 'accepted' : 'open';
  return {
    number: String(id),
    status: stage && !paid ? 'unpaid' : (stage ?? 'cancelled'),
    lines: lines.filter((line) => !line.cancelledAt).map(({ barcode, qty }) => ({ barcode, qty })),
    trackingNo: lines.find((line) => line.cargo)?.cargo?.number ?? null,
    returnStatus: claims.length > 0 ? returnStatus : null,
  };
}

export function actOnOrder(context: Context, seller: Seller, order: Order, action: OrderAction, named?: BuyerLine[]) {
  const now = context.clock.now();

  /** Changes the named units. Those that are only part of a line become a line of their own. */
  function change(isEligible: (line: Line) => boolean, changes: Partial<Line>): Line[] {
    const { chosen, rest } = divideLines(order.lines.filter(isEligible), named);
    if (chosen.length === 0) throw new ControlError(409, `Order ${order.id} has nothing left to ${action}`);
    for (const line of chosen) {
      if (rest.some(({ id }) => id === line.id)) line.id = ++context.state.lastId;
      seller.orderOfLine.set(line.id, order);
      Object.assign(line, changes, { modifiedAt: now });
    }
    order.lines = [...order.lines.filter((line) => !isEligible(line)), ...rest, ...chosen].sort((a, b) => a.id - b.id);
    return chosen;
  }

  if (action === 'split') throw new ControlError(400, 'Çiçeksepeti does not split orders');
  if (action === 'cancel') {
    return returnStock(change(isUnshipped, { cancelledAt: now }), (barcode) => seller.byBarcode.get(barcode));
  }
  if (order.lines.every((line) => line.cancelledAt)) throw new ControlError(409, `Order ${order.id} is cancelled`);
  order.paid = true;
  if (action === 'pay') return;
  const cargo = { company: PLATFORM_CARRIER, number: `YK${order.id}`, url: `https://kargo.example/YK${order.id}` };
  for (const line of order.lines.filter(isUnshipped)) {
    Object.assign(line, { statusId: STATUS.shipped, cargo, modifiedAt: now });
  }
  if (action === 'ship') return;
  for (const line of order.lines.filter((each) => stageOf(each) === 'shipped')) {
    Object.assign(line, { statusId: STATUS.delivered, modifiedAt: now });
  }
  if (action === 'deliver') return;
  change((line) => line.statusId === STATUS.delivered, { statusId: STATUS.returnBegun, claim: { openedAt: now } });
}
