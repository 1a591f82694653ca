import type { Connector, Shop } from '../../platforms/connector.ts';
import { connectors } from '../../platforms/index.ts';
import { isUnshipped } from '../../platforms/orders.ts';
import { type KnownPart, unitsIn } from './parts.ts';
import { isInWarehouse, type LinkedOrder, partsOf, type Sale } from './sale.ts';

/** What the platform must be told about one order. */
export interface Duty {
  /** The same for the same message, so that it is sent once. */
  key: string;
  /** Absent when only a person can do it. */
  perform?: ((shop: Shop) => Promise<void>) | undefined;
  /** Raised when it cannot be done for them. */
  flag?: 'cancel_by_hand' | 'ship_by_hand';
}

const keyOf = (action: string, parts: KnownPart[], ...details: unknown[]) =>
  JSON.stringify([action, parts.map(({ id }) => id), ...details]);

/** A platform cancels or ships a whole part, which must not take the member's other goods with it. */
const holdOnly = (parts: KnownPart[], order: LinkedOrder) =>
  parts.every(({ lines }) =>
    lines.every(({ variantId }) => variantId && unitsIn(parts, variantId) <= unitsIn([order], variantId)),
  );

function acceptance({ accept }: Connector, parts: KnownPart[]): Duty | undefined {
  const ready = parts.filter(({ status }) => status === 'ready');
  return accept && ready.length > 0
    ? { key: keyOf('accept', ready), perform: (shop) => accept(shop, parts) }
    : undefined;
}

function cancellation({ cancel }: Connector, parts: KnownPart[], order: LinkedOrder): Duty {
  const perform = cancel && holdOnly(parts, order) ? (shop: Shop) => cancel(shop, parts) : undefined;
  return { key: keyOf('cancel', parts), perform, flag: 'cancel_by_hand' };
}

function shipment(connector: Connector, parts: KnownPart[], order: LinkedOrder): Duty | undefined {
  // The platform's own carrier reports the parcel itself.
  if (parts.every((part) => part.platformBillsParcel)) return acceptance(connector, parts);
  const { ship } = connector;
  const { carrier, trackingNo, trackingUrl } = order;
  const perform =
    ship && carrier && trackingNo && holdOnly(parts, order)
      ? (shop: Shop) => ship(shop, parts, { carrier, trackingNo, trackingUrl: trackingUrl ?? undefined })
      : undefined;
  return { key: keyOf('ship', parts, carrier, trackingNo), perform, flag: 'ship_by_hand' };
}

function wanted(sale: Sale, order: LinkedOrder): Duty | undefined {
  const connector = connectors[sale.platform];
  const parts = partsOf(sale, order).filter(isUnshipped);
  const { isHeld, cancelledByPlatform } = order.link;
  if (parts.length === 0 || cancelledByPlatform || (isHeld && order.cancelling)) return undefined;
  if (order.cancelling || order.status === 'cancelled') return cancellation(connector, parts, order);
  // An order is accepted only once it is paid for here.
  if (order.status === 'awaiting_balance') return undefined;
  return isInWarehouse(order) ? acceptance(connector, parts) : shipment(connector, parts, order);
}

/** Worked out from how things stand, so a message that was overtaken is never sent. */
export function dutyOf(sale: Sale, order: LinkedOrder): Duty | undefined {
  const duty = wanted(sale, order);
  return duty?.key === order.link.told ? undefined : duty;
}
