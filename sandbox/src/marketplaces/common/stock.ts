import { type BuyerLine, type BuyerOrder, ControlError } from '../../simulator.ts';
import { found } from './sellers.ts';

interface Stocked {
  stock: number;
}

/** Lowers the stock for all of a buyer's lines, or for none. A foreign line comes back without a listing. */
export function takeStock<Listing extends Stocked>(
  order: BuyerOrder,
  listingOf: (barcode: string) => Listing | undefined,
): (BuyerLine & { listing: Listing | undefined })[] {
  const wanted = new Map<Listing, number>();
  const lines = order.lines.map(({ barcode, qty, foreign }) => {
    if (foreign) return { barcode, qty, listing: undefined };
    const listing = found(listingOf(barcode), `listing ${barcode} on sale`);
    const total = (wanted.get(listing) ?? 0) + qty;
    if (total > listing.stock && !order.oversell) throw new ControlError(409, `Only ${listing.stock} of ${barcode}`);
    wanted.set(listing, total);
    return { barcode, qty, listing };
  });
  for (const [listing, qty] of wanted) listing.stock = Math.max(0, listing.stock - qty);
  return lines;
}

export function returnStock(lines: readonly BuyerLine[], listingOf: (barcode: string) => Stocked | undefined): void {
  for (const { barcode, qty } of lines) {
    const listing = listingOf(barcode);
    if (listing) listing.stock += qty;
  }
}

/** Divides an order's lines into copies of the units that an act names (all, when it names none) and of the rest. */
export function divideLines<Line extends BuyerLine>(lines: readonly Line[], named: readonly BuyerLine[] = lines) {
  const asked = new Map<string, number>();
  for (const { barcode, qty } of named) asked.set(barcode, (asked.get(barcode) ?? 0) + qty);
  const chosen: Line[] = [];
  const rest: Line[] = [];
  for (const line of lines) {
    const stillAsked = asked.get(line.barcode) ?? 0;
    const qty = Math.min(line.qty, stillAsked);
    asked.set(line.barcode, stillAsked - qty);
    if (qty > 0) chosen.push({ ...line, qty });
    if (qty < line.qty) rest.push({ ...line, qty: line.qty - qty });
  }
  for (const [barcode, qty] of asked) {
    if (qty > 0) throw new ControlError(409, `The order holds too few of ${barcode} for that`);
  }
  return { chosen, rest };
}
