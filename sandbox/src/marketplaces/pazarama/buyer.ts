import { randomUUID } from 'node:crypto';
import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { divideLines, returnStock, takeStock } from '../common/stock.ts';
import type { Context } from './protocol.ts';
import { type Line, type Order, REFUND, type Seller, STATUS } from './state.ts';

/** The least advanced stage comes first, and names the order's. */
const STAGES: [SimulatedOrder['status'], number[]][] = [
  ['ready', [STATUS.received]],
  ['accepted', [STATUS.preparing, STATUS.cancelAsked]],
  ['shipped', [STATUS.shipped, STATUS.undelivered]],
  ['delivered', [STATUS.delivered, STATUS.returnBegun, STATUS.returnApproved, STATUS.returnRefused]],
];

export const isCancelled = ({ status }: Line) => status === STATUS.cancelled || status === STATUS.unsupplied;
const isUnshipped = ({ status }: Line) => status === STATUS.received || status === STATUS.preparing;

export function placeOrder({ state, clock }: Context, seller: Seller, wanted: BuyerOrder): Order {
  const lines = takeStock(wanted, (barcode) => {
    const product = seller.approved.get(barcode);
    return product?.closed ? undefined : product;
  }).map(({ barcode, qty, listing }) => ({
    id: randomUUID(),
    barcode,
    qty,
    content: listing?.content ?? { productId: randomUUID(), name: 'Başka bir ürün', vatRate: 20 },
    stockCode: listing?.stockCode ?? null,
    price: listing?.salePrice ?? 10_000n,
    status: STATUS.received,
    shipmentCode: '',
    cargo: { companyName: 'PTT', trackingNumber: null, trackingUrl: null },
  }));
  const { placedAt = clock.now(), unpaid, malformed = false } = wanted;
  const order = { id: randomUUID(), number: ++state.lastNumber, placedAt, paid: !unpaid, malformed, lines };
  seller.orders.set(order.number, order);
  return order;
}

export function summarise({ number, paid, lines }: Order): SimulatedOrder {
  const holds = (status: number) => lines.some((line) => line.status === status);
  const stage = STAGES.find(([, statuses]) => statuses.some(holds))?.[0];
  const settledReturn = holds(STATUS.returnApproved) ? 'accepted' : null;
  return {
    number: String(number),
    status: stage && !paid ? 'unpaid' : (stage ?? 'cancelled'),
    lines: lines.filter((line) => !isCancelled(line)).map(({ barcode, qty }) => ({ barcode, qty })),
    trackingNo: lines.find(({ cargo }) => cargo.trackingNumber)?.cargo.trackingNumber ?? null,
    returnStatus: holds(STATUS.returnBegun) ? 'open' : settledReturn,
  };
}

export function cancelLine(seller: Seller, line: Line): void {
  line.status = STATUS.cancelled;
  returnStock([line], (barcode) => seller.approved.get(barcode));
}

/** The named units as lines of the order. Those that were only part of a line get an id of their own. */
function setApart(order: Order, isEligible: (line: Line) => boolean, named?: BuyerLine[]): Line[] {
  const { chosen, rest } = divideLines(order.lines.filter(isEligible), named);
  if (chosen.length === 0) throw new ControlError(409, `Order ${order.number} has no line that allows this`);
  const apart = chosen.map((line) => (rest.some(({ id }) => id === line.id) ? { ...line, id: randomUUID() } : line));
  order.lines = [...rest, ...apart, ...order.lines.filter((line) => !isEligible(line))];
  return apart;
}

function carry(order: Order, delivers: boolean): void {
  const trackingNumber = `KP${order.number}`;
  for (const line of order.lines) {
    if (isUnshipped(line)) {
      line.status = STATUS.shipped;
      line.cargo = { ...line.cargo, trackingNumber, trackingUrl: `https://kargo.example/${trackingNumber}` };
    }
    if (delivers && line.status === STATUS.shipped) line.status = STATUS.delivered;
  }
}

export function actOnOrder(context: Context, seller: Seller, order: Order, action: OrderAction, named?: BuyerLine[]) {
  function askRefund(kind: keyof Seller['refunds'], line: Line): void {
    line.status = kind === 'cancel' ? STATUS.cancelAsked : STATUS.returnBegun;
    const id = randomUUID();
    const number = ++context.state.lastNumber;
    seller.refunds[kind].set(id, {
      id,
      number,
      order,
      lineId: line.id,
      askedAt: context.clock.now(),
      status: REFUND.pending,
    });
  }

  if (action === 'split') throw new ControlError(400, 'Pazarama does not split orders');
  if (order.lines.every(isCancelled)) throw new ControlError(409, `Order ${order.number} is cancelled`);
  if (action === 'cancel') {
    for (const line of setApart(order, isUnshipped, named)) {
      if (line.status === STATUS.preparing && seller.switches.cancelNeedsApproval) askRefund('cancel', line);
      else cancelLine(seller, line);
    }
    return;
  }
  order.paid = true;
  if (action !== 'pay') carry(order, action !== 'ship');
  if (action !== 'return') return;
  for (const line of setApart(order, ({ status }) => status === STATUS.delivered, named)) askRefund('return', line);
}
