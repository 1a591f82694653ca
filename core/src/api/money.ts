import { announcement } from './messages.ts';
import * as s from './shapes.ts';

const transaction = s.object({
  id: s.id,
  type: s.oneOf(['topup', 'order_debit', 'refund', 'adjustment']),
  debit: s.amount,
  credit: s.amount,
  balanceAfter: s.amount,
  /** An order's number, a top-up's reference or an adjustment's reason. */
  ref: s.string,
  orderId: s.nullable(s.id),
  at: s.moment,
});

const statement = s.pageWith(transaction, {
  opening: s.amount,
  closing: s.amount,
  debits: s.amount,
  credits: s.amount,
});
const statementQuery = s.object({ ...s.period, cursor: s.cursor });
const csvQuery = s.object({ ...s.period, locale: s.optional(s.text(35)) });

const totals = { revenue: s.amount, cost: s.amount, commission: s.amount, shipping: s.amount, net: s.amount };

export const moneyRoutes = {
  'GET /dashboard': {
    summary: 'Read the home screen',
    access: 'member',
    reply: s.object({
      balance: s.amount,
      awaitingTotal: s.amount,
      awaitingCount: s.count,
      /** What would release every waiting order. */
      topUpNeeded: s.amount,
      transactions: s.list(transaction),
      announcements: s.list(announcement),
      /** Counted up to 100. */
      unreadNotifications: s.count,
      /** Resellers only. */
      monthProfit: s.optional(s.amount),
      firstSteps: s.optional(
        s.object({ hasStoreItem: s.boolean(), hasConnection: s.boolean(), hasListing: s.boolean() }),
      ),
      failingPlatforms: s.optional(s.list(s.platform)),
    }),
  },
  'GET /statement': {
    summary: 'Read the statement, oldest entry first. Both days are included',
    access: 'member',
    query: statementQuery,
    reply: statement,
  },
  'GET /statement.csv': {
    summary: 'Export the statement as a spreadsheet of that locale reads it',
    access: 'member',
    query: csvQuery,
    reply: s.file('text/csv'),
    perMinute: 120,
  },
  'GET /reports': {
    summary: 'Read net profit by day, by marketplace and by product',
    access: 'reseller',
    query: s.object(s.period),
    reply: s.object({
      totals: s.object(totals),
      /** Every day of the period. */
      days: s.list(s.object({ day: s.day, net: s.amount, revenue: s.amount })),
      /** A null platform is orders placed in the app. */
      platforms: s.list(s.object({ platform: s.nullable(s.platform), ...totals })),
      /** The 50 with the most revenue. */
      products: s.list(s.object({ productId: s.id, name: s.string, units: s.count, ...totals })),
    }),
  },
  'GET /admin/users/{id}/statement': {
    summary: "Read a member's statement",
    access: 'staff',
    query: statementQuery,
    reply: statement,
  },
  'GET /admin/users/{id}/statement.csv': {
    summary: "Export a member's statement",
    access: 'staff',
    query: csvQuery,
    reply: s.file('text/csv'),
    perMinute: 120,
  },
  'GET /admin/summary': {
    summary: 'Sum up the month that holds `day`. `difference` is 0 when its entries explain the change in all balances',
    access: 'staff',
    query: s.object({ day: s.day }),
    reply: s.object({
      ...s.period,
      opening: s.amount,
      topUps: s.amount,
      orderDebits: s.amount,
      refunds: s.amount,
      adjustments: s.amount,
      closing: s.amount,
      difference: s.amount,
    }),
  },
} satisfies s.Routes;
