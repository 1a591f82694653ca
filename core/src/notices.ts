/**
 * Each kind of notification, with what a tap on it opens. Their words are in `@reseller/core/locales/LANGUAGE/notices.json`,
 * because both the app and the server's push messages need them.
 */
export const NOTICE_TARGETS = {
  order_received: 'order',
  order_awaiting_balance: 'order',
  order_new: 'order',
  order_preparing: 'order',
  order_shipped: 'order',
  order_delivered: 'order',
  order_cancelled: 'order',
  order_partly_cancelled: 'order',
  order_expired: 'order',
  order_sold_out: 'order',
  order_overdue: 'order',
  order_flagged: 'order',
  return_requested: 'order',
  return_confirmed: 'order',
  return_rejected: 'order',
  topup_credited: 'topup',
  topup_rejected: 'topup',
  announcement: 'announcement',
  keys_failed: 'integration',
  prices_lifted: 'listing',
  prices_losing: 'listing',
  listings_paused: 'listing',
} as const;

export type NoticeKind = keyof typeof NOTICE_TARGETS;
