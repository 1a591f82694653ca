import { carrierNamed, trackingUrlOf } from '@reseller/core';
import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import type { OrderPart, Shipment } from '../orders.ts';
import { graphql, type ShopifyShop, type UserError, UserErrors, wordsOf } from './client.ts';
import { linesOf } from './orders.ts';

const CANCEL_CHECKS = 5;
const CANCEL_CHECK_MS = 2000;

const TO_SHIP = `query ToShip($id: ID!) { order(id: $id) { cancelledAt
  fulfillmentOrders(first: 6) { nodes { id status supportedActions { action }
    lineItems(first: 60) { nodes { id remainingQuantity lineItem { id } } } } } }
}`;
const ToShip = type({
  order: {
    cancelledAt: 'string | null',
    fulfillmentOrders: {
      nodes: type({
        id: 'string',
        status: 'string',
        supportedActions: type({ action: 'string' }).array(),
        lineItems: { nodes: type({ id: 'string', remainingQuantity: 'number', lineItem: { id: 'string' } }).array() },
      }).array(),
    },
  },
});

const SHIP = `mutation Ship($fulfillment: FulfillmentInput!) {
  fulfillmentCreate(fulfillment: $fulfillment) { userErrors { message } }
}`;
const Shipped = type({ fulfillmentCreate: { userErrors: UserErrors } });

const CANCEL = `mutation Cancel($id: ID!) {
  orderCancel(orderId: $id, reason: INVENTORY, restock: false, notifyCustomer: true,
    refundMethod: { originalPaymentMethodsRefund: true }) { orderCancelUserErrors { message } }
}`;
const Cancelling = type({ orderCancel: { orderCancelUserErrors: UserErrors } });

const CANCELLED_AT = 'query CancelledAt($id: ID!) { order(id: $id) { cancelledAt } }';
const CancelledAt = type({ order: { cancelledAt: 'string | null' } });

function assertTaken(errors: UserError[]): void {
  if (errors.length > 0) throw new PlatformError('refused', wordsOf(errors));
}

/** Ships what remains of these lines and no others, so a repeat finds nothing to do. */
export async function ship(shop: ShopifyShop, parts: OrderPart[], shipment: Shipment): Promise<void> {
  const { order } = await graphql(shop, ToShip, { query: TO_SHIP, variables: { id: parts[0]?.handle.orderId } });
  if (order.cancelledAt) throw new PlatformError('refused', 'The order was cancelled in Shopify');
  const unseen = new Set(parts.map(({ id }) => id));
  const ours = new Set(unseen);

  for (const { id, status, supportedActions, lineItems } of order.fulfillmentOrders.nodes) {
    for (const { lineItem } of lineItems.nodes) unseen.delete(lineItem.id);
    const due = lineItems.nodes.filter((line) => ours.has(line.lineItem.id) && line.remainingQuantity > 0);
    if (due.length === 0 || status === 'CLOSED' || status === 'CANCELLED') continue;
    if (!supportedActions.some(({ action }) => action === 'CREATE_FULFILLMENT')) {
      throw new PlatformError('refused', `Shopify does not let the order be shipped while it is ${status}`);
    }
    const fulfillmentOrderLineItems = due.map((line) => ({ id: line.id, quantity: line.remainingQuantity }));
    const fulfillment = {
      notifyCustomer: true,
      trackingInfo: trackingInfoOf(shipment),
      lineItemsByFulfillmentOrder: [{ fulfillmentOrderId: id, fulfillmentOrderLineItems }],
    };
    const { fulfillmentCreate } = await graphql(shop, Shipped, { query: SHIP, variables: { fulfillment } });
    assertTaken(fulfillmentCreate.userErrors);
  }
  if (unseen.size > 0) {
    throw new PlatformError('refused', 'Shopify did not offer every line for shipping. Add the tracking number there');
  }
}

function trackingInfoOf({ carrier, trackingNo, trackingUrl }: Shipment) {
  const name = carrierNamed(carrier) ?? carrier;
  return {
    company: name === 'PTT Kargo' ? 'PTT' : name,
    number: trackingNo,
    url: trackingUrl ?? trackingUrlOf(carrier, trackingNo) ?? undefined,
  };
}

/** Shopify cancels and refunds a whole order, in the background. */
export async function cancel(shop: ShopifyShop, parts: OrderPart[]): Promise<void> {
  const id = parts[0]?.handle.orderId ?? '';
  async function isCancelled() {
    const { order } = await graphql(shop, CancelledAt, { query: CANCELLED_AT, variables: { id } });
    return order.cancelledAt !== null;
  }
  if (await isCancelled()) return;

  const ours = new Set(parts.map((part) => part.id));
  if ((await linesOf(shop, id)).some((line) => line.currentQuantity > 0 && !ours.has(line.id))) {
    throw new PlatformError('refused', 'The order also holds other goods. Refund just these lines in Shopify');
  }
  const { orderCancel } = await graphql(shop, Cancelling, { query: CANCEL, variables: { id } });
  assertTaken(orderCancel.orderCancelUserErrors);
  for (let check = 0; check < CANCEL_CHECKS; check++) {
    await shop.http.pause(CANCEL_CHECK_MS);
    if (await isCancelled()) return;
  }
  throw new PlatformError('unavailable', 'Shopify has not finished cancelling the order');
}
