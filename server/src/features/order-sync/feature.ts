import type { Feature } from '../../http/handlers.ts';
import { labelOf } from './label.ts';
import { eraseRecipients } from './retention.ts';
import { flagDisconnected, handOutTurns, orderTurn } from './turns.ts';
import { dismissUnreadable, listUnreadable } from './unreadable.ts';

export const orderSync: Feature = {
  routes: {
    'GET /admin/orders/{id}/label': (ctx, { params }) => labelOf(ctx, params.id),
    'GET /admin/unreadable-orders': (ctx, { query }) => listUnreadable(ctx, query.cursor),
    'DELETE /admin/unreadable-orders/{id}': (ctx, { params }) => dismissUnreadable(ctx, params.id),
  },
  jobs: [handOutTurns, orderTurn, flagDisconnected, eraseRecipients],
};
