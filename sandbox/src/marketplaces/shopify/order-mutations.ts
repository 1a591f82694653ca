import { randomUUID } from 'node:crypto';
import { hasUnshipped, ship, touch, unitsOf, unshippedQty } from './orders.ts';
import { newId, type Order, type Tracking, type Units, type Visit } from './shop.ts';
import { fulfillmentView } from './views.ts';

interface FulfillmentInput {
  trackingInfo?: Tracking | null;
  lineItemsByFulfillmentOrder: {
    fulfillmentOrderId: string;
    fulfillmentOrderLineItems?: { id: string; quantity: number }[] | null;
  }[];
}

const refused = (field: string, message: string) => ({ userErrors: [{ field: [field], message }] });

/** Undefined when a line is not the order's, or is asked for more often than it remains. */
function namedUnits(order: Order, named: { id: string; quantity: number }[]): Units[] | undefined {
  const units: Units[] = [];
  for (const [id, entries] of Map.groupBy(named, (entry) => entry.id)) {
    const line = order.lines.find(({ fulfillmentOrderLineId }) => fulfillmentOrderLineId === id);
    const qty = entries.reduce((sum, { quantity }) => sum + quantity, 0);
    if (!line || qty < 1 || qty > unshippedQty(line)) return undefined;
    units.push({ line, qty });
  }
  return units;
}

function fulfillmentCreate({ fulfillment }: { fulfillment: FulfillmentInput }, visit: Visit) {
  const parts = fulfillment.lineItemsByFulfillmentOrder;
  const order = visit.shop.ordersByFulfillmentOrder.get(parts[0]?.fulfillmentOrderId ?? '');
  if (!order) return refused('fulfillment', 'Fulfillment order does not exist.');
  if (parts.some(({ fulfillmentOrderId }) => fulfillmentOrderId !== order.fulfillmentOrderId)) {
    return refused('fulfillment', 'All fulfillment orders must belong to the same order.');
  }
  if (!hasUnshipped(order)) return refused('fulfillment', 'Fulfillment order has an unfulfillable status= closed.');
  const named = parts.flatMap(({ fulfillmentOrderLineItems }) => fulfillmentOrderLineItems ?? []);
  const units = named.length > 0 ? namedUnits(order, named) : unitsOf(order, unshippedQty);
  if (!units) return refused('fulfillment', 'Invalid fulfillment order line item quantity requested.');
  const created = ship(visit, order, units, fulfillment.trackingInfo ?? undefined);
  return { fulfillment: fulfillmentView(visit, created), userErrors: [] };
}

function fulfillmentTrackingInfoUpdate(args: { fulfillmentId: string; trackingInfoInput: Tracking }, visit: Visit) {
  const fulfillment = visit.shop.fulfillments.get(args.fulfillmentId);
  if (!fulfillment) return refused('fulfillmentId', 'Fulfillment does not exist.');
  fulfillment.tracking = args.trackingInfoInput;
  touch(visit, fulfillment.order);
  return { fulfillment: fulfillmentView(visit, fulfillment), userErrors: [] };
}

function fulfillmentEventCreate(args: { fulfillmentEvent: { fulfillmentId: string; status: string } }, visit: Visit) {
  const { fulfillmentId, status } = args.fulfillmentEvent;
  const fulfillment = visit.shop.fulfillments.get(fulfillmentId);
  if (!fulfillment) return refused('fulfillmentEvent', 'Fulfillment does not exist.');
  if (status === 'DELIVERED') fulfillment.deliveredAt ??= visit.clock.now();
  touch(visit, fulfillment.order);
  return { fulfillmentEvent: { id: newId(visit.shop, 'FulfillmentEvent'), status }, userErrors: [] };
}

function orderCancel(
  args: { orderId: string; restock: boolean; refundMethod?: { originalPaymentMethodsRefund?: boolean } | null },
  { shop, clock }: Visit,
) {
  const refuse = (code: string, message: string) => ({
    orderCancelUserErrors: [{ field: ['orderId'], code, message }],
  });
  const order = shop.orders.get(args.orderId);
  if (!order) return refuse('NOT_FOUND', 'Order does not exist');
  if (order.cancelledAt) return refuse('INVALID', 'Cannot cancel an order that has already been canceled');
  if (order.fulfillments.length > 0) return refuse('INVALID', 'Cannot cancel an order with outstanding fulfillments');
  const job = { id: `gid://shopify/Job/${randomUUID()}`, done: false };
  const refund = args.refundMethod?.originalPaymentMethodsRefund ?? false;
  shop.cancelJobs.push({ id: job.id, at: clock.now(), order, restock: args.restock, refund });
  return { job, jobResult: { ...job, status: 'STARTED', errors: [] }, orderCancelUserErrors: [] };
}

export const orderMutations = { fulfillmentCreate, fulfillmentTrackingInfoUpdate, fulfillmentEventCreate, orderCancel };
