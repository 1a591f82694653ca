import { buyerNumber } from '../../taxonomy.ts';
import { titleOf } from './catalog.ts';
import { fulfillmentStatusOf, shippedQty, unshippedQty } from './orders.ts';
import { denied, money, timeText } from './protocol.ts';
import { MARKETPLACE_ID, type Order, type OrderLine, type Visit } from './seller.ts';

const SHIP_WITHIN_MS = 2 * 86_400_000;
const DELIVER_WITHIN_MS = 7 * 86_400_000;

function recipientOf({ seller, clock }: Visit, order: Order) {
  const { addressAccess } = seller.switches;
  if (addressAccess === 'denied') throw denied();
  const { firstName, lastName, address, district, city, postalCode, phone } = buyerNumber(order.serial);
  const area = { districtOrCounty: district, city, postalCode, countryCode: 'TR' };
  if (addressAccess === 'partial' || !order.paid) return { deliveryAddress: area };
  const isLongDone = order.parcels.size > 0 && clock.now() > order.createdAt + DELIVER_WITHIN_MS;
  const name = `${firstName} ${lastName}`;
  return { deliveryAddress: { name, addressLine1: address, ...area, phone: isLongDone ? undefined : phone } };
}

function cancellationOf({ cancellationRequested }: Order, { cancelledBy }: OrderLine) {
  const cancelReason = 'Yanlışlıkla sipariş verdim';
  if (cancelledBy) return { cancellationExecution: { cancelledBy, cancelReason } };
  return cancellationRequested ? { cancellationRequest: { requester: 'BUYER', cancelReason } } : undefined;
}

function itemView(order: Order, line: OrderLine, blocks: readonly string[]) {
  const quantityOrdered = line.cancelledBy ? line.orderedQty : line.qty;
  const { asin, sku, priceKurus } = line;
  const fulfillment = {
    quantityFulfilled: shippedQty(order.parcels.values(), line),
    quantityUnfulfilled: unshippedQty(order, line),
  };
  return {
    orderItemId: line.id,
    quantityOrdered,
    product: { asin, sellerSku: sku, title: titleOf(asin), price: { unitPrice: money(priceKurus) } },
    ...(blocks.includes('PROCEEDS') && { proceeds: { proceedsTotal: money(priceKurus * BigInt(quantityOrdered)) } }),
    ...(blocks.includes('FULFILLMENT') && { fulfillment }),
    ...(blocks.includes('CANCELLATION') && { cancellation: cancellationOf(order, line) }),
  };
}

const packagesOf = ({ parcels, delivered }: Order) =>
  [...parcels].map(([packageReferenceId, { carrier, trackingNumber, shippedAt, items }]) => ({
    packageReferenceId,
    carrier,
    trackingNumber,
    shipTime: timeText(shippedAt),
    packageStatus: { status: delivered ? 'DELIVERED' : 'SHIPPED' },
    packageItems: items,
  }));

export function orderView(visit: Visit, order: Order, blocks: readonly string[]) {
  const totalKurus = order.lines.reduce((sum, { priceKurus, qty }) => sum + priceKurus * BigInt(qty), 0n);
  const fulfillment = {
    fulfillmentStatus: fulfillmentStatusOf(order),
    fulfilledBy: 'MERCHANT',
    shipByWindow: { latestDateTime: timeText(order.createdAt + SHIP_WITHIN_MS) },
    deliverByWindow: { latestDateTime: timeText(order.createdAt + DELIVER_WITHIN_MS) },
  };
  return {
    orderId: order.id,
    createdTime: timeText(order.createdAt),
    lastUpdatedTime: timeText(order.updatedAt),
    salesChannel: { channelName: 'AMAZON', marketplaceId: MARKETPLACE_ID },
    programs: order.easyShip ? ['AMAZON_EASY_SHIP'] : undefined,
    orderItems: order.malformed ? undefined : order.lines.map((line) => itemView(order, line, blocks)),
    ...(blocks.includes('RECIPIENT') && { recipient: recipientOf(visit, order) }),
    ...(blocks.includes('PROCEEDS') && { proceeds: { grandTotal: money(totalKurus) } }),
    ...(blocks.includes('FULFILLMENT') && { fulfillment }),
    ...(blocks.includes('PACKAGES') && { packages: packagesOf(order) }),
  };
}
