import type { Feature } from '../../http/handlers.ts';
import { describeConnection, findConnection, requireConnection } from '../integrations/index.ts';
import { finishRemovals, removeConnection } from './remove.ts';
import { save } from './save.ts';
import { resumeSyncs, startSync, syncJob } from './sync.ts';

export const connections: Feature = {
  routes: {
    'PUT /integrations/{platform}': async (ctx, { user, params: { platform }, body }) => {
      await save(ctx, user.id, platform, body);
      return describeConnection(ctx, user.id, platform);
    },
    'POST /integrations/{platform}/sync': async (ctx, { user, params: { platform } }) => {
      const connection = await requireConnection(ctx, user.id, platform);
      await startSync(ctx, connection);
      const syncing = await describeConnection(ctx, user.id, platform);
      ctx.enqueue(syncJob, connection.id, { onceBy: connection.id });
      return syncing;
    },
    'DELETE /integrations/{platform}': async (ctx, { user, params: { platform }, query }) => {
      const connection = await findConnection(ctx, user.id, platform);
      if (connection) await removeConnection(ctx, connection, query.force);
      return describeConnection(ctx, user.id, platform);
    },
  },
  jobs: [syncJob, resumeSyncs, finishRemovals],
};
