import { type } from 'arktype';
import { type Request, Router } from 'express';
import { queryNumber, queryText, Refusal } from '../common/http.ts';
import { ISTANBUL_OFFSET_MS } from '../common/istanbul-time.ts';
import { isWithSeller, modifiedBetween, type Package, packageDesk } from '../common/packages.ts';
import { pageOf } from '../common/paging.ts';
import { divideLines } from '../common/stock.ts';
import { isAccepted } from './claims.ts';
import { badRequest, type Gate, pagingOf, readBody, unauthorized } from './gate.ts';
import { packageView, trackingNoOf } from './package-view.ts';
import { type Context, listedProduct, type Seller } from './state.ts';
import { announce } from './webhooks.ts';

const DAY_MS = 86_400_000;
const WINDOW_TOO_WIDE = 'Tarih aralığı en fazla 14 gün olabilir';
const sentLines = type({ lineId: 'number', quantity: 'number.integer > 0' }).array().atLeastLength(1);
const statusChange = type({ status: "'Picking' | 'Invoiced'", lines: sentLines, 'params?': 'object' });
const unsupplied = type({ lines: sentLines, reasonId: '500 | 501 | 502 | 504 | 505 | 506' });
const splitRequest = type({ orderLineIds: 'number[] > 0' });
const labelRequest = type({ format: "'ZPL'" });

export const deskOf = ({ state, clock }: Context, seller: Seller) =>
  packageDesk({
    store: seller.store,
    clock,
    nextId: () => ++state.lastId,
    listingOf: (barcode) => listedProduct(seller, barcode),
    trackingNoOf,
    isAccepted: (claim) => isAccepted(claim, clock),
    onChange: (parcel) => announce(clock, seller, parcel),
  });

function stream(now: number, seller: Seller, req: Request) {
  const refuse = (message: string) => new Refusal(400, { error: 'Bad Request', message });
  const size = queryNumber(req, 'size') ?? 50;
  const start = queryNumber(req, 'lastModifiedStartDate');
  const end = queryNumber(req, 'lastModifiedEndDate');
  const statuses = queryText(req, 'packageItemStatuses')?.split(',');
  const from = start ?? (end ?? now) - 14 * DAY_MS;
  const to = end ?? from + 14 * DAY_MS;
  if (size < 1 || size > 200) throw refuse('size en fazla 200 olabilir');
  if (to < from || to - from > 14 * DAY_MS) throw refuse(WINDOW_TOO_WIDE);

  const filters = [start, end, statuses].join();
  const cursor = queryText(req, 'nextCursor');
  const [cursorFilters, lastAt = to, lastRevision = Infinity] = cursor
    ? Buffer.from(cursor, 'base64url').toString().split(' ')
    : [filters];
  if (cursorFilters !== filters) throw refuse('nextCursor bu filtrelerle kullanılamaz');
  const rows = modifiedBetween(seller.store, Math.max(from, now - 90 * DAY_MS), Number(lastAt))
    .filter(({ modifiedAt, revision }) => modifiedAt < Number(lastAt) || revision < Number(lastRevision))
    .filter(({ status }) => statuses?.includes(status) ?? true)
    .reverse();
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    content: rows.slice(0, size).map((parcel) => packageView(parcel, seller)),
    size,
    hasMore: last !== undefined,
    nextCursor: last ? Buffer.from(`${filters} ${last.modifiedAt} ${last.revision}`).toString('base64url') : null,
  };
}

function lookUp(now: number, seller: Seller, req: Request) {
  const { page, size } = pagingOf(req, 200);
  const end = queryNumber(req, 'endDate') ?? now + ISTANBUL_OFFSET_MS;
  const start = queryNumber(req, 'startDate') ?? end - 7 * DAY_MS;
  if (end - start > 14 * DAY_MS) throw badRequest(WINDOW_TOO_WIDE);
  const [number, ids, status] = ['orderNumber', 'shipmentPackageIds', 'status'].map((name) => queryText(req, name));
  const candidates = number
    ? (seller.store.orders.get(number)?.packages ?? [])
    : (ids?.split(',').flatMap((id) => seller.store.packages.get(Number(id)) ?? []) ??
      modifiedBetween(seller.store, start - ISTANBUL_OFFSET_MS, end - ISTANBUL_OFFSET_MS));
  const rows = candidates.filter((one) => one.modifiedAt > now - 30 * DAY_MS && (!status || one.status === status));
  if (queryText(req, 'orderByDirection') === 'DESC') rows.reverse();
  const { content, ...totals } = pageOf(rows, page, size);
  const reachable = page * size < 10_000 ? content : [];
  return { ...totals, page, size, content: reachable.map((parcel) => packageView(parcel, seller)) };
}

function openPackage(seller: Seller, req: Request): Package {
  const parcel = seller.store.packages.get(Number(req.params.packageId));
  if (!parcel) throw unauthorized('basic.authorization.failed');
  if (!isWithSeller(parcel) || parcel.status === 'Awaiting') throw badRequest(`Paket ${parcel.status} statüsünde`);
  return parcel;
}

function namedLines(parcel: Package, lines: typeof sentLines.infer) {
  return lines.map(({ lineId, quantity }) => {
    const line = parcel.lines.find((one) => one.lineId === lineId);
    if (!line || quantity > line.qty) throw badRequest(`Sipariş satırı bu pakette bulunamadı: ${lineId}`);
    return { barcode: line.barcode, qty: quantity };
  });
}

function labelledPackage(seller: Seller, req: Request): Package {
  const parcel = seller.store.packages.get(Number(req.params.trackingNo?.slice(-10)));
  if (!parcel || trackingNoOf(parcel) !== req.params.trackingNo) throw badRequest('Kargo takip numarası geçersiz');
  return parcel;
}

function orderLabel(seller: Seller, req: Request): void {
  readBody(labelRequest, req);
  seller.labelled.add(labelledPackage(seller, req).id);
}

function label(seller: Seller, req: Request) {
  const parcel = labelledPackage(seller, req);
  if (!seller.labelled.has(parcel.id)) throw badRequest('Bu gönderi için etiket talebi yapılmamış');
  return { data: [{ label: `^XA^FO40,40^BCN,120^FD${trackingNoOf(parcel)}^FS^XZ`, format: 'ZPL' }] };
}

export function orderRoutes(context: Context, gate: Gate): Router {
  function changeStatus(seller: Seller, req: Request): void {
    const parcel = openPackage(seller, req);
    const { status, lines } = readBody(statusChange, req);
    namedLines(parcel, lines);
    if (parcel.status !== (status === 'Picking' ? 'Created' : 'Picking')) {
      throw badRequest(`Paket ${parcel.status} statüsünden ${status} statüsüne alınamaz`);
    }
    deskOf(context, seller).move(parcel, status);
  }

  function cancel(seller: Seller, req: Request): void {
    const parcel = openPackage(seller, req);
    const { rest } = divideLines(parcel.lines, namedLines(parcel, readBody(unsupplied, req).lines));
    deskOf(context, seller).replace(parcel, 'UnSupplied', [rest]);
  }

  function split(seller: Seller, req: Request): void {
    const parcel = openPackage(seller, req);
    const { orderLineIds } = readBody(splitRequest, req);
    const groups = [...Map.groupBy(parcel.lines, ({ lineId }) => orderLineIds.includes(lineId)).values()];
    if (groups.length < 2) throw badRequest('Paket bu satırlarla bölünemez');
    deskOf(context, seller).replace(parcel, 'UnPacked', groups);
  }

  const read = (answer: (now: number, seller: Seller, req: Request) => unknown) =>
    gate.seller('orderRead', (seller, req) => answer(context.clock.now(), seller, req));
  const onePackage = '/order/sellers/:sellerId/shipment-packages/:packageId';
  return Router()
    .get('/order/sellers/:sellerId/orders/stream', read(stream))
    .get('/order/sellers/:sellerId/v2/orders', read(lookUp))
    .put(onePackage, gate.seller('packageStatus', changeStatus))
    .put(`${onePackage}/items/unsupplied`, gate.seller('unsupplied', cancel))
    .post(`${onePackage}/split`, gate.seller('split', split))
    .post('/sellers/:sellerId/common-label/:trackingNo', gate.seller('labels', orderLabel))
    .get('/sellers/:sellerId/common-label/:trackingNo', gate.seller('labels', label));
}
