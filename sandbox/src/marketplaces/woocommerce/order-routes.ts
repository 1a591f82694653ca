import { type } from 'arktype';
import { type Request, type Response, Router } from 'express';
import { buyerNumber } from '../../taxonomy.ts';
import { queryText } from '../common/http.ts';
import { ISTANBUL_OFFSET_MS } from '../common/istanbul-time.ts';
import { toLira, toLiraText } from '../common/money.ts';
import { updatedSince } from '../common/timeline.ts';
import { setStatus } from './orders.ts';
import {
  invalidParam,
  metaInput,
  metaView,
  queryList,
  readParams,
  restError,
  sendPage,
  trimmed,
  visitOf,
} from './rest.ts';
import type { Order, OrderLine, Store } from './store.ts';

export const STATES = [
  { code: 'TR06', name: 'Ankara' },
  { code: 'TR34', name: 'İstanbul' },
  { code: 'TR35', name: 'İzmir' },
];
const STATUSES = ['pending', 'processing', 'on-hold', 'completed', 'cancelled', 'refunded', 'failed', 'checkout-draft'];

const orderChanges = type({ 'status?': type.enumerated(...STATUSES), 'meta_data?': metaInput });
const noteInput = type({ note: 'string', customer_note: 'boolean = false' });

function dates(name: string, at: number | null) {
  const text = (offsetMs: number) => (at === null ? null : new Date(at + offsetMs).toISOString().slice(0, 19));
  return { [name]: text(ISTANBUL_OFFSET_MS), [`${name}_gmt`]: text(0) };
}

const totalOf = (lines: OrderLine[]) => lines.reduce((sum, line) => sum + line.priceKurus * BigInt(line.qty), 0n);

function lineView(store: Store, line: OrderLine) {
  const grossKurus = totalOf([line]);
  const netKurus = (grossKurus * 100n) / BigInt(100 + store.switches.vatPct);
  // A line keeps only ids. Its SKU is the product's of today, and is lost with the product.
  const product = store.products.get(line.variationId || line.productId);
  return {
    id: line.id,
    name: line.name,
    product_id: store.products.has(line.productId) ? line.productId : 0,
    variation_id: product ? line.variationId : 0,
    sku: product?.sku ?? null,
    quantity: line.qty,
    subtotal: toLiraText(netKurus),
    total: toLiraText(netKurus),
    total_tax: toLiraText(grossKurus - netKurus),
    price: toLira(netKurus) / line.qty,
  };
}

function addressesOf(order: Order) {
  const buyer = buyerNumber(order.id);
  const address = {
    first_name: buyer.firstName,
    last_name: buyer.lastName,
    address_1: buyer.address,
    address_2: '',
    city: buyer.district,
    state: STATES.find(({ name }) => name === buyer.city)?.code,
    postcode: buyer.postalCode,
    country: 'TR',
    phone: '',
  };
  // Every other buyer gives no separate delivery address, and none gives it a phone.
  const shipping = order.id % 2 === 0 ? address : Object.fromEntries(Object.keys(address).map((name) => [name, '']));
  return { billing: { ...address, email: 'alici@example.com', phone: buyer.phone }, shipping };
}

function orderView(store: Store, order: Order) {
  return {
    id: order.id,
    number: String(order.id),
    status: order.status,
    currency: store.switches.currency,
    prices_include_tax: store.switches.vatPct > 0,
    total: toLiraText(totalOf(order.lines)),
    payment_method: order.paidAt ? 'iyzico' : 'bacs',
    ...dates('date_created', order.createdAt),
    ...dates('date_modified', order.updatedAt),
    ...dates('date_paid', order.paidAt),
    ...dates('date_completed', order.completedAt ?? null),
    ...addressesOf(order),
    line_items: order.malformed ? undefined : order.lines.map((line) => lineView(store, line)),
    refunds: order.refunds.map(({ id, lines }) => ({ id, reason: 'İade', total: toLiraText(-totalOf(lines)) })),
    meta_data: metaView(order.meta),
  };
}

const refundView = (store: Store, { id, at, lines }: Order['refunds'][number]) => ({
  id,
  ...dates('date_created', at),
  amount: toLiraText(totalOf(lines)),
  reason: 'İade',
  line_items: lines.map((line, index) => ({
    ...lineView(store, { ...line, id: id * 1000 + index, qty: -line.qty }),
    meta_data: metaView(new Map([['_refunded_item_id', String(line.id)]])),
  })),
});

/** WordPress turns a time with a zone into store time, and only then does `dates_are_gmt` call it UTC. */
function boundOf(req: Request, name: string): number | undefined {
  const text = queryText(req, name);
  if (text === undefined) return undefined;
  const [, time, zone] = /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/.exec(text) ?? [];
  const storeTime = Date.parse(`${time}${zone ?? 'Z'}`) + (zone ? ISTANBUL_OFFSET_MS : 0);
  if (Number.isNaN(storeTime)) throw invalidParam(name, 'Invalid date.');
  return /^(true|1)$/.test(queryText(req, 'dates_are_gmt') ?? '') ? storeTime : storeTime - ISTANBUL_OFFSET_MS;
}

function search(req: Request, store: Store): Order[] {
  const after = (name: string) => (boundOf(req, name) ?? 0) + 1000;
  const before = (name: string) => boundOf(req, name) ?? Number.POSITIVE_INFINITY;
  const [createdFrom, createdTo, modifiedTo] = [after('after'), before('before'), before('modified_before')];
  const statuses = queryList(req, 'status') ?? ['any'];
  if (statuses.some((status) => ![...STATUSES, 'any', 'trash'].includes(status))) {
    throw invalidParam('status', 'status is not one of the known statuses.');
  }
  const ids = queryList(req, 'include')?.map(Number);
  const orderBy = queryText(req, 'orderby');
  const keyOf = (order: Order) => (orderBy === 'modified' ? order.updatedAt : orderBy === 'id' ? 0 : order.createdAt);
  const direction = queryText(req, 'order') === 'asc' ? 1 : -1;
  return updatedSince(store.timeline, after('modified_after'))
    .filter(({ createdAt, updatedAt }) => createdAt >= createdFrom && createdAt < createdTo && updatedAt < modifiedTo)
    .filter(({ id, status }) => (statuses.includes('any') || statuses.includes(status)) && (ids?.includes(id) ?? true))
    .sort((a, b) => (keyOf(a) - keyOf(b) || a.id - b.id) * direction);
}

function orderOf(req: Request, res: Response, statusIfMissing = 404): Order {
  const order = visitOf(res).store.orders.get(Number(req.params.id));
  if (!order) throw restError(statusIfMissing, 'woocommerce_rest_shop_order_invalid_id', 'Invalid ID.');
  return order;
}

export const orderRoutes = Router()
  .get('/', (req, res) => {
    const { store } = visitOf(res);
    sendPage(req, res, search(req, store), (order) => orderView(store, order));
  })
  .get('/:id', (req, res) => res.json(trimmed(req, orderView(visitOf(res).store, orderOf(req, res)))))
  .put('/:id', (req, res) => {
    const { status, meta_data = [] } = readParams(orderChanges, req.body);
    const order = orderOf(req, res, 400);
    for (const { key, value } of meta_data) order.meta.set(key, value);
    setStatus(visitOf(res), order, status ?? order.status);
    res.json(trimmed(req, orderView(visitOf(res).store, order)));
  })
  .get('/:id/notes', (req, res) => res.json(orderOf(req, res).notes.toReversed()))
  .post('/:id/notes', (req, res) => {
    const { note, customer_note } = readParams(noteInput, req.body);
    const added = { id: ++visitOf(res).store.lastId, note, customer_note };
    orderOf(req, res).notes.push(added);
    res.status(201).json(added);
  })
  .get('/:id/refunds', (req, res) => {
    sendPage(req, res, orderOf(req, res).refunds, (refund) => refundView(visitOf(res).store, refund));
  });
