import { randomUUID } from 'node:crypto';
import {
  type BuyerLine,
  type BuyerOrder,
  ControlError,
  type OrderAction,
  type SimulatedOrder,
} from '../../simulator.ts';
import { found } from '../common/sellers.ts';
import { divideLines, returnStock, takeStock } from '../common/stock.ts';
import { type Context, isOpen, type Line, listingOfBarcode, type Order, type Parcel, type Seller } from './state.ts';

export const cargoBarcodeOf = (parcel: Parcel): string => `6200${parcel.number}`;

const PROGRESS: SimulatedOrder['status'][] = ['unpaid', 'ready', 'accepted', 'shipped', 'delivered'];

export function progressOf({ stage, parcel }: Line): SimulatedOrder['status'] {
  if (parcel?.stage === 'shipped' || parcel?.stage === 'delivered') return parcel.stage;
  return ({ unpaid: 'unpaid', open: 'ready', packed: 'accepted', cancelled: 'cancelled' } as const)[stage];
}

export function summaryOf({ number, lines, claims }: Order): SimulatedOrder {
  const live = lines.filter(({ stage }) => stage !== 'cancelled');
  const parcel = live.find((line) => line.parcel)?.parcel;
  return {
    number,
    status: PROGRESS.find((status) => live.some((line) => progressOf(line) === status)) ?? 'cancelled',
    lines: live.map(({ barcode, qty }) => ({ barcode, qty })),
    trackingNo: parcel ? (parcel.trackingNo ?? cargoBarcodeOf(parcel)) : null,
    returnStatus: claims.length === 0 ? null : claims.every(({ acceptedAt }) => acceptedAt) ? 'accepted' : 'open',
  };
}

/** Moves one seller's lines and packages from feed to feed. */
export function orderDesk({ state, clock }: Context, seller: Seller) {
  const listingOf = (barcode: string) => listingOfBarcode(state, seller, barcode);

  function moveLine(line: Line, stage: Line['stage'], parcel: Parcel | null = null): void {
    seller.lineFeeds[line.stage].delete(line);
    seller.lineFeeds[stage].add(Object.assign(line, { stage, parcel, changedAt: clock.now() }));
  }

  function moveParcel(parcel: Parcel, stage: Parcel['stage']): void {
    seller.parcelFeeds[parcel.stage].delete(parcel);
    seller.parcelFeeds[stage].add(Object.assign(parcel, { stage, changedAt: clock.now() }));
  }

  function addLine(line: Line): Line {
    line.order.lines.push(line);
    seller.lines.set(line.id, line);
    seller.lineFeeds[line.stage].add(line);
    return line;
  }

  /** Part of a line's quantity becomes a line of its own. */
  function carve(line: Line, qty: number): Line {
    if (qty === line.qty) return line;
    line.qty -= qty;
    return addLine({ ...line, id: randomUUID(), qty });
  }

  function pack(lines: Line[]): Parcel {
    const number = String(5_000_000_000 + ++state.lastId);
    const parcel: Parcel = { id: randomUUID(), number, lines, stage: 'packed', changedAt: 0, trackingNo: null };
    seller.parcels.set(number, parcel);
    moveParcel(parcel, 'packed');
    for (const line of lines) moveLine(line, 'packed', parcel);
    return parcel;
  }

  function unpack(parcel: Parcel): void {
    moveParcel(parcel, 'unpacked');
    for (const line of parcel.lines) moveLine(Object.assign(line, { wasUnpacked: true }), 'open');
  }

  function cancel(line: Line, cancelledBy: Line['cancelledBy']): void {
    moveLine(Object.assign(line, { cancelledBy }), 'cancelled');
  }

  function place(sent: BuyerOrder): { number: string } {
    const taken = takeStock(sent, (barcode) => [listingOf(barcode)].find((listing) => listing && isOpen(listing)));
    const { placedAt = clock.now(), malformed = false } = sent;
    const number = String(4_100_000_000 + ++state.lastId);
    const order: Order = { id: randomUUID(), number, placedAt, malformed, lines: [], claims: [] };
    seller.orders.set(number, order);
    for (const { barcode, qty, listing } of taken) {
      const { merchantSku = barcode, title = 'Mağazanın Kendi Ürünü', vatRate = 20 } = listing?.product ?? {};
      const { hbSku = `HBV${barcode}`, price = 9990n } = listing ?? {};
      const goods = { barcode, qty, hbSku, merchantSku, title, price, vatRate };
      const stage = sent.unpaid ? 'unpaid' : 'open';
      addLine({
        ...goods,
        id: randomUUID(),
        order,
        stage,
        changedAt: placedAt,
        parcel: null,
        wasUnpacked: false,
        cancelledBy: null,
      });
    }
    return { number };
  }

  function carry(lines: Line[], stage: 'shipped' | 'delivered'): void {
    const loose = lines.filter(({ parcel }) => !parcel);
    if (loose.length > 0) pack(loose);
    for (const { parcel } of lines) if (parcel && parcel.stage !== 'delivered') moveParcel(parcel, stage);
  }

  function act(number: string, { action, lines: named }: { action: OrderAction; lines?: BuyerLine[] }): void {
    const order = found(seller.orders.get(number), `order ${number}`);
    if (action === 'split') throw new ControlError(409, 'Hepsiburada does not split orders');
    const eligible = action === 'cancel' ? ['unpaid', 'ready', 'accepted'] : PROGRESS;
    const lines = order.lines.filter((line) => eligible.includes(progressOf(line)));
    if (lines.length === 0) throw new ControlError(409, `Order ${number} has nothing left to ${action}`);
    const { chosen } = divideLines(
      lines.map((line) => ({ barcode: line.barcode, qty: line.qty, line })),
      named,
    );
    if (action === 'cancel') {
      returnStock(chosen, listingOf);
      for (const { line, qty } of chosen) {
        if (line.parcel) unpack(line.parcel);
        cancel(carve(line, qty), 'Customer');
      }
    } else if (action === 'pay') {
      for (const line of lines) if (line.stage === 'unpaid') moveLine(line, 'open');
    } else carry(lines, action === 'ship' ? 'shipped' : 'delivered');
    for (const { line, qty } of action === 'return' ? chosen : []) {
      const claim = {
        id: randomUUID(),
        number: String(9_000_000 + ++state.lastId),
        line,
        qty,
        createdAt: clock.now(),
        acceptedAt: null,
      };
      seller.claims.set(claim.number, claim);
      order.claims.push(claim);
    }
  }

  return { carve, pack, unpack, moveParcel, cancel, place, act };
}
