/** A timeline is a seller's orders sorted by their last change, so that a poll reads only its recent end. */
interface Updated {
  updatedAt: number;
}

export function addToTimeline<Order extends Updated>(timeline: Order[], order: Order): void {
  timeline.splice(timeline.findLastIndex(({ updatedAt }) => updatedAt <= order.updatedAt) + 1, 0, order);
}

export function markUpdated<Order extends Updated>(timeline: Order[], order: Order, now: number): void {
  timeline.splice(timeline.lastIndexOf(order), 1);
  order.updatedAt = now;
  addToTimeline(timeline, order);
}

export function updatedSince<Order extends Updated>(timeline: readonly Order[], since: number): Order[] {
  return timeline.slice(timeline.findLastIndex(({ updatedAt }) => updatedAt < since) + 1);
}
