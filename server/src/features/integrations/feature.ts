import type { Feature } from '../../http/handlers.ts';
import { wholeList } from '../../infra/cursor.ts';
import { requireConnection } from './connection.ts';
import { testConnection } from './health.ts';
import { describeConnection, describeConnections, listConnectionsForStaff } from './view.ts';

export const integrations: Feature = {
  routes: {
    'GET /integrations': async (ctx, { user }) => wholeList(await describeConnections(ctx, user.id)),
    'GET /integrations/{platform}': (ctx, { user, params }) => describeConnection(ctx, user.id, params.platform),
    'POST /integrations/{platform}/test': async (ctx, { user, params: { platform } }) => {
      await testConnection(ctx, await requireConnection(ctx, user.id, platform));
      return describeConnection(ctx, user.id, platform);
    },
    'GET /admin/connections': (ctx, { query }) => listConnectionsForStaff(ctx, query),
  },
};
