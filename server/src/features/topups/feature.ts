import type { Feature } from '../../http/handlers.ts';
import { startCardTopUp, sweepCardPayments } from './cards.ts';
import { cardAvailability } from './gateway.ts';
import { paymentPages } from './pages.ts';
import { getOwnTopUp, listTopUps, toReply } from './top-up.ts';
import {
  approveNotice,
  listNotices,
  readReceipt,
  rejectNotice,
  sendTransferNotice,
  transferDetails,
} from './transfers.ts';

export const topups: Feature = {
  routes: {
    'GET /top-ups/methods': async (ctx, { user }) => ({
      transfer: await transferDetails(ctx, user.id),
      card: await cardAvailability(ctx),
    }),
    'GET /top-ups': (ctx, { user, query }) => listTopUps(ctx, user.id, query.cursor),
    'GET /top-ups/{id}': async (ctx, { user, params }) => toReply(await getOwnTopUp(ctx, user.id, params.id)),
    'GET /top-ups/{id}/receipt': (ctx, { user, params }) => readReceipt(ctx, user, params.id),
    'POST /top-ups/transfers': async (ctx, call) => toReply(await sendTransferNotice(ctx, call)),
    'POST /top-ups/cards': startCardTopUp,
    'GET /admin/top-ups': (ctx, { query }) => listNotices(ctx, query),
    'POST /admin/top-ups/{id}/approve': (ctx, { params, body }) => approveNotice(ctx, params.id, body.amount),
    'POST /admin/top-ups/{id}/reject': (ctx, { params, body }) => rejectNotice(ctx, params.id, body.reason),
  },
  jobs: [sweepCardPayments],
  pages: paymentPages,
};
