import type { Feature } from '../../http/handlers.ts';
import { CHORES } from '../../infra/context.ts';
import { registerDeviceToken } from './device-tokens.ts';
import { listNotifications, markRead, pruneNotifications } from './inbox.ts';
import { sendPushes, sweepPushes } from './push.ts';

export const notifications: Feature = {
  routes: {
    'GET /notifications': (ctx, { user, query }) => listNotifications(ctx, user.id, query.cursor),
    'PUT /notifications/read': (ctx, { user }) => markRead(ctx, user.id),
    'PUT /device-token': (ctx, { user, body }) => registerDeviceToken(ctx, user.sessionId, body.token),
  },
  jobs: [
    sendPushes,
    sweepPushes,
    { name: 'prune-notifications', lane: CHORES, everyMs: () => 3_600_000, run: pruneNotifications },
  ],
};
