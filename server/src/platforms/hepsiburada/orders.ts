import { type } from 'arktype';
import { caught, PlatformError } from '../errors.ts';
import type { OrderPart, OrderQuery, UnreadableOrder } from '../orders.ts';
import { id, read, readOrder } from '../replies.ts';
import { timeOf } from '../time.ts';
import type { HepsiburadaShop } from './client.ts';
import { ORDERS, PACKAGES, readFeed } from './feeds.ts';
import { linesOfOrder, type OrderLine, orderLine, partOf, partsOfPackage, statusNamed } from './lines.ts';
import { trackingOf } from './parcels.ts';

const cancelledRows = type({ lineItemId: id, orderNumber: id, 'cancelDate?': 'string | null' }).array();
const sentRows = type({
  PackageNumber: id,
  'Barcode?': id.or('null'),
  'OrderNumber?': id.or('null'),
  'OrderNumbers?': id.array().or('null'),
  'ShippedDate?': 'string | null',
  'DeliveredDate?': 'string | null',
}).array();
const PackageOfOrder = type({ items: [{ orderNumber: 'string | number' }, '...', 'unknown[]'] });

/** What has left the two feeds that hold whole lines. These feeds name lines and packages, and no more. */
interface Departures {
  cancelledLineIds: Set<string>;
  packages: Map<string, { status: 'shipped' | 'delivered'; barcode: string | undefined }>;
  /** The orders that something has befallen lately. */
  orderNumbers: Set<string>;
}

async function readDepartures(shop: HepsiburadaShop, since: Date): Promise<Departures> {
  const found: Departures = { cancelledLineIds: new Set(), packages: new Map(), orderNumbers: new Set() };
  const isRecent = (time: string | null | undefined) => (timeOf(time) ?? since) >= since;
  for (const row of read(cancelledRows, await readFeed(shop, `${ORDERS}/cancelled`, 50))) {
    found.cancelledLineIds.add(row.lineItemId);
    if (isRecent(row.cancelDate)) found.orderNumbers.add(row.orderNumber);
  }
  for (const status of ['shipped', 'delivered'] as const) {
    for (const row of read(sentRows, await readFeed(shop, `${PACKAGES}/${status}`, 50))) {
      found.packages.set(row.PackageNumber, { status, barcode: row.Barcode ?? undefined });
      if (!isRecent(row.DeliveredDate ?? row.ShippedDate)) continue;
      for (const number of [row.OrderNumber, ...(row.OrderNumbers ?? [])]) if (number) found.orderNumbers.add(number);
    }
  }
  return found;
}

async function readWaiting(shop: HepsiburadaShop): Promise<(OrderPart | UnreadableOrder)[]> {
  const unpacked = await readFeed(shop, ORDERS, 100);
  const packages = await readFeed(shop, PACKAGES, 10);
  return [
    ...unpacked.flatMap((row) => readOrder(row.orderNumber, () => [partOf(read(orderLine, row), 'ready')])),
    ...packages.flatMap((row) =>
      readOrder(PackageOfOrder.allows(row) ? row.items[0].orderNumber : null, () => partsOfPackage(row)),
    ),
  ];
}

/** `seen` is the line as the feeds of waiting lines have it, if they do. */
function statusOf(line: OrderLine, seen: OrderPart | undefined, departures: Departures) {
  const named = statusNamed(line.status);
  if (named === 'cancelled' || named === 'delivered') return named;
  const sent = departures.packages.get(line.packageNumber ?? '')?.status;
  if (sent) return sent;
  // An order's detail may call a line open when it is packed, or not yet paid for. The feeds tell these apart.
  if (named === 'ready') return seen?.status ?? (line.packageNumber ? 'accepted' : undefined);
  return named ?? seen?.status ?? (departures.cancelledLineIds.has(line.id) ? 'cancelled' : undefined);
}

interface Sightings {
  departures: Departures;
  /** By line id, as the feeds have them now and as the caller last knew them. */
  waiting: Map<string, OrderPart>;
  open: Map<string, OrderPart>;
}

async function lookUp(shop: HepsiburadaShop, orderNumber: string, { departures, waiting, open }: Sightings) {
  const parts: OrderPart[] = [];
  for (const [lineId, pieces] of Map.groupBy(await linesOfOrder(shop, orderNumber), (line) => line.id)) {
    const standing = pieces.filter((piece) => statusNamed(piece.status) !== 'cancelled');
    const [line, ...rest] = standing.length > 0 ? standing : pieces;
    const status = line && statusOf(line, waiting.get(lineId), departures);
    if (!line || !status) continue;
    const part = partOf(line, status, rest);
    if (line.packageNumber && status !== 'ready' && status !== 'cancelled') {
      const barcode = departures.packages.get(line.packageNumber)?.barcode;
      part.trackingNo = barcode ?? (waiting.get(lineId) ?? open.get(lineId))?.trackingNo;
      if (status === 'shipped') Object.assign(part, await trackingOf(shop, line.packageNumber, part));
    }
    parts.push(part);
  }
  return parts;
}

/** An order may no longer list a line that was cancelled. */
function droppedFrom(listed: OrderPart[], known: OrderPart[], { departures, waiting }: Sightings): OrderPart[] {
  return known
    .filter(
      ({ id }) => departures.cancelledLineIds.has(id) && !waiting.has(id) && !listed.some((part) => part.id === id),
    )
    .map((part) => ({ ...part, status: 'cancelled' }));
}

/** Orders whose state the feeds of waiting lines do not settle. Absence from them is never read as a cancellation. */
function ordersInDoubt(seen: OrderPart[], { departures, waiting, open }: Sightings): Set<string> {
  const doubted = new Set(departures.orderNumbers);
  // A line seen twice was packed between two reads, or is divided between packages.
  for (const part of seen) if (waiting.get(part.id) !== part) doubted.add(part.orderNumber);
  for (const part of open.values()) {
    const now = waiting.get(part.id);
    const sent = departures.packages.get(part.handle.packageNumber ?? '');
    const isAsItWas = now ? now.lines[0]?.qty === part.lines[0]?.qty : sent?.status === part.status;
    if (!isAsItWas) doubted.add(part.orderNumber);
  }
  return doubted;
}

/** No one feed holds every order: a line moves from feed to feed, and the later ones lack its details. */
export async function* readOrders(shop: HepsiburadaShop, query: OrderQuery) {
  const rows = await readWaiting(shop);
  const seen = rows.filter((row) => 'id' in row);
  const sightings: Sightings = {
    departures: await readDepartures(shop, query.since),
    waiting: new Map(seen.map((part) => [part.id, part])),
    open: new Map(query.open.map((part) => [part.id, part])),
  };
  const doubted = ordersInDoubt(seen, sightings);
  yield rows.filter((row) => 'unreadable' in row || !doubted.has(row.orderNumber));

  const openByOrder = Map.groupBy(query.open, (part) => part.orderNumber);
  for (const orderNumber of doubted) {
    const parts = await lookUp(shop, orderNumber, sightings).catch(caught('unreadable', 'refused'));
    yield parts instanceof PlatformError
      ? [{ unreadable: parts.message, orderNumber }]
      : [...parts, ...droppedFrom(parts, openByOrder.get(orderNumber) ?? [], sightings)];
  }
}
