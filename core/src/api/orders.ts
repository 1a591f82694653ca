import { LIMITS } from '../limits.ts';
import { ORDER_STATUSES, PARCEL_STEPS } from '../order-moves.ts';
import * as s from './shapes.ts';

const status = s.oneOf(ORDER_STATUSES);
const qty = s.integer(1, LIMITS.orderQty);
const lineLimits = { minItems: 1, maxItems: LIMITS.orderLines };

/**
 * Why a person must look at an order.
 * - `oversold`: sold on a marketplace after the stock had gone.
 * - `overdue`: a marketplace order that has waited for balance past its deadline.
 * - `cancelled_after_handover`: the platform cancelled a parcel that had left.
 * - `shipped_unpaid`: the platform says shipped while it waits for balance.
 * - `cancel_by_hand`, `ship_by_hand`: the platform has no such call, or refused it, so the member does it in its panel.
 */
const orderFlag = s.oneOf([
  'oversold',
  'overdue',
  'cancelled_after_handover',
  'shipped_unpaid',
  'cancel_by_hand',
  'ship_by_hand',
]);

const orderRow = {
  id: s.id,
  number: s.string,
  source: s.oneOf(['app', 'marketplace']),
  platform: s.nullable(s.platform),
  platformNumber: s.nullable(s.string),
  status,
  flag: s.nullable(orderFlag),
  /** Packing has stopped, and the platform has yet to confirm the cancellation. */
  cancelling: s.boolean(),
  /** What it costs the member: goods, and shipping where we charge it. */
  amount: s.amount,
  /** The first line's. */
  productName: s.string,
  thumbnailUrl: s.nullable(s.string),
  units: s.count,
  recipientName: s.string,
  createdAt: s.moment,
};

const recipient = s.object({ name: s.string, phone: s.string, address: s.string, district: s.string, city: s.string });

const orderLine = s.object({
  id: s.id,
  productId: s.id,
  variantId: s.id,
  name: s.string,
  sku: s.string,
  barcode: s.string,
  options: s.dictionary(s.string),
  thumbnailUrl: s.nullable(s.string),
  /** Less what was cancelled from a live order. */
  qty: s.count,
  cancelledQty: s.count,
  /** Neither returned nor in an open return. */
  returnableQty: s.count,
  unitCost: s.amount,
});

const returnStatus = s.oneOf(['requested', 'confirmed', 'rejected']);

const orderReturn = {
  id: s.id,
  status: returnStatus,
  reason: s.string,
  /** Staff's words on deciding. */
  note: s.nullable(s.string),
  refund: s.amount,
  lines: s.list(s.object({ name: s.string, sku: s.string, qty: s.count })),
  createdAt: s.moment,
};

/** What an entry of the timeline says beyond its status. `staff` entries carry their own `note`. */
const orderEventKind = s.oneOf([
  'status',
  'expired',
  'sold_out',
  'partly_cancelled',
  'cancel_requested',
  'return_requested',
  'return_confirmed',
  'return_rejected',
]);

const orderDetail = {
  ...orderRow,
  lines: s.list(orderLine),
  recipient,
  goods: s.amount,
  shipping: s.amount,
  debited: s.amount,
  refunded: s.amount,
  /** Not for customers. `shipping` here is what the parcel costs the reseller in all, fee included. */
  earnings: s.optional(
    s.object({ revenue: s.amount, cost: s.amount, commission: s.amount, shipping: s.amount, net: s.amount }),
  ),
  events: s.list(s.object({ kind: orderEventKind, status, note: s.nullable(s.string), at: s.moment })),
  carrier: s.nullable(s.string),
  trackingNo: s.nullable(s.string),
  trackingUrl: s.nullable(s.string),
  trackingEvents: s.list(s.object({ text: s.string, step: s.nullable(s.oneOf(PARCEL_STEPS)), at: s.moment })),
  shipBy: s.nullable(s.moment),
  /** While it awaits balance. `topUpNeeded` releases it and all that wait before it. */
  waiting: s.nullable(s.object({ topUpNeeded: s.amount, deadline: s.moment })),
  returns: s.list(s.object(orderReturn)),
  canCancel: s.boolean(),
};

const owner = { userId: s.id, username: s.string };
const order = s.object(orderDetail);
const staffOrder = s.object({ ...orderDetail, ...owner });
const staffReturn = s.object({ ...orderReturn, ...owner, orderId: s.id, orderNumber: s.string });
const returnRequest = s.object({
  reason: s.text(500),
  /** All that can be returned, when absent. */
  lines: s.optional(s.list(s.object({ id: s.id, qty }), lineLimits)),
});
const orderIds = s.list(s.id, { minItems: 1, maxItems: 200 });
const counts = s.object({
  new: s.count,
  preparing: s.count,
  shipped: s.count,
  delivered: s.count,
  returned: s.count,
  cancelled: s.count,
  awaiting_balance: s.count,
});

export const orderRoutes = {
  'POST /orders': {
    summary: "Place an order. A reseller's `salePrice` defaults to the My Store price",
    access: 'member',
    body: s.object({
      lines: s.list(s.object({ variantId: s.id, qty, salePrice: s.optional(s.price) }), lineLimits),
      recipient: s.object({
        name: s.text(100),
        phone: s.phone,
        address: s.text(500),
        district: s.text(100),
        city: s.text(100),
      }),
      /** The total that the member was shown. The order is refused if prices have moved since. */
      expectedAmount: s.optional(s.price),
    }),
    reply: s.object({ id: s.id, number: s.string, source: orderRow.source, status }),
    status: 201,
    idempotent: true,
  },
  'GET /orders': {
    summary: 'List orders, newest first. `q` finds a number, a recipient, a product or a tracking number',
    access: 'member',
    query: s.object({ status: s.optional(status), q: s.search, cursor: s.cursor }),
    reply: s.page(s.object(orderRow)),
  },
  'GET /orders/counts': { summary: 'Count orders by status', access: 'member', reply: counts },
  'GET /orders/{id}': { summary: 'Read an order', access: 'member', reply: order },
  'POST /orders/{id}/cancel': { summary: 'Cancel a new or waiting order', access: 'member', reply: order },
  'POST /orders/{id}/returns': {
    summary: 'Ask to return goods of a shipped or delivered order',
    access: 'member',
    body: returnRequest,
    reply: order,
    status: 201,
  },
  'GET /admin/orders': {
    summary: "List everyone's orders. `to_pack` is new and preparing ones by deadline; the rest come newest first",
    access: 'staff',
    query: s.object({
      status: s.optional(status),
      show: s.optional(s.oneOf(['to_pack', 'flagged'])),
      userId: s.optional(s.id),
      q: s.search,
      cursor: s.cursor,
    }),
    reply: s.page(
      s.object({
        ...orderRow,
        ...owner,
        shipBy: s.nullable(s.moment),
        carrier: s.nullable(s.string),
        trackingNo: s.nullable(s.string),
      }),
    ),
  },
  'GET /admin/orders/{id}': { summary: 'Read an order', access: 'staff', reply: staffOrder },
  'POST /admin/orders/{id}/status': {
    summary: 'Move an order. `returned` confirms a return of all its goods, without restocking',
    access: 'staff',
    body: s.object({
      status,
      carrier: s.optional(s.text(100)),
      trackingNo: s.optional(s.text(100)),
      note: s.optional(s.text(300)),
      /** For a marketplace order: cancel it, or pack it after all, without waiting for the platform's word. */
      force: s.optional(s.boolean()),
    }),
    reply: staffOrder,
  },
  'POST /admin/orders/moves': {
    summary: 'Move many orders, each on its own',
    access: 'staff',
    body: s.object({ ids: orderIds, status: s.oneOf(['preparing', 'shipped', 'delivered']) }),
    reply: s.object({ moved: s.count, refused: s.list(s.object({ id: s.id, message: s.string })) }),
  },
  'POST /admin/orders/slips': {
    summary: 'Read what pick lists, slips and labels print. It holds no cost',
    access: 'staff',
    body: s.object({ ids: orderIds }),
    reply: s.page(
      s.object({
        id: s.id,
        number: s.string,
        platform: s.nullable(s.platform),
        platformNumber: s.nullable(s.string),
        sender: s.string,
        recipient,
        carrier: s.nullable(s.string),
        trackingNo: s.nullable(s.string),
        lines: s.list(
          s.object({ name: s.string, sku: s.string, barcode: s.string, options: s.dictionary(s.string), qty: s.count }),
        ),
      }),
    ),
  },
  'POST /admin/orders/{id}/tracking-events': {
    summary: 'Add a tracking event',
    access: 'staff',
    body: s.object({ text: s.text(300) }),
    reply: staffOrder,
    status: 201,
  },
  'DELETE /admin/orders/{id}/flag': { summary: 'Mark a flag as dealt with', access: 'staff', reply: staffOrder },
  'POST /admin/orders/{id}/returns': {
    summary: 'Open a return for a parcel that came back',
    access: 'staff',
    body: returnRequest,
    reply: staffOrder,
    status: 201,
  },
  'GET /admin/returns': {
    summary: 'List returns, newest first',
    access: 'staff',
    query: s.object({ status: s.optional(returnStatus), cursor: s.cursor }),
    reply: s.page(staffReturn),
  },
  'POST /admin/returns/{id}/confirm': {
    summary: 'Confirm a return, which refunds its goods',
    access: 'staff',
    body: s.object({ restock: s.boolean(), note: s.optional(s.text(300)) }),
    reply: staffReturn,
  },
  'POST /admin/returns/{id}/reject': {
    summary: 'Reject a return',
    access: 'staff',
    body: s.object({ note: s.text(300) }),
    reply: staffReturn,
  },
} satisfies s.Routes;
