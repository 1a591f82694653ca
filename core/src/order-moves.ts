/** In the order of the app's tabs. */
export const ORDER_STATUSES = [
  'new',
  'preparing',
  'shipped',
  'delivered',
  'returned',
  'cancelled',
  'awaiting_balance',
] as const;

export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** What a marketplace reports of a parcel that is with the carrier. */
export const PARCEL_STEPS = ['shipped', 'at_pickup_point', 'undelivered', 'delivered', 'returned'] as const;
export type ParcelStep = (typeof PARCEL_STEPS)[number];

/** `system` is the wallet's release and the deadline sweep; `platform` is what a marketplace reports. */
export type OrderActor = 'member' | 'staff' | 'platform' | 'system';

const MOVES: Record<OrderStatus, Partial<Record<OrderStatus, readonly OrderActor[]>>> = {
  awaiting_balance: { new: ['system'], cancelled: ['member', 'staff', 'platform', 'system'] },
  new: { preparing: ['staff', 'platform'], cancelled: ['member', 'staff', 'platform'] },
  preparing: { shipped: ['staff', 'platform'], cancelled: ['staff', 'platform'] },
  shipped: { delivered: ['staff', 'platform'], returned: ['staff'] },
  delivered: { returned: ['staff'] },
  returned: {},
  cancelled: {},
};

export const canMove = (from: OrderStatus, to: OrderStatus, actor: OrderActor): boolean =>
  MOVES[from][to]?.includes(actor) ?? false;
