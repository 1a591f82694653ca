import { sql } from 'kysely';
import { CHORES, type Context, type Job, tell } from '../../infra/context.ts';
import { isDatabaseAway } from '../../infra/db.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { checkBuybox } from '../buybox/index.ts';
import { type Connection, loadConnection, reportFailure } from '../integrations/index.ts';
import { syncListings } from '../listings/index.ts';
import { importOrdersNow } from '../order-sync/index.ts';

export async function startSync(ctx: Context, { id, userId, platform }: Connection): Promise<void> {
  await ctx.db.updateTable('integrations').set({ syncingSince: new Date() }).where('id', '=', id).execute();
  tell(ctx, userId, { type: 'integration', id: platform });
}

/** Orders come first: a stock sent before a sale is imported would put the sold units back on sale. */
async function sync(ctx: Context, id: string, stopping: AbortSignal): Promise<void> {
  const connection = await loadConnection(ctx, id);
  if (!connection?.syncingSince) return;
  const outcome: { lastSyncAt?: Date; lastError?: string } = {};
  try {
    await importOrdersNow(ctx, id, stopping);
    if (stopping.aborted) return;
    if ((await loadConnection(ctx, id))?.status === 'ok') {
      await syncListings(ctx, id);
      await checkBuybox(ctx, id);
      outcome.lastSyncAt = ctx.now();
    }
  } catch (err) {
    // While the mark stays the sweep starts the Sync again, which cures only a fault that passes.
    if (stopping.aborted || isDatabaseAway(err)) throw err;
    if (err instanceof PlatformError) await reportFailure(ctx, connection, err);
    else {
      ctx.log.error({ err, integrationId: id }, 'a Sync failed');
      outcome.lastError = 'Sync stopped on a fault in the server';
    }
  }
  // A Sync that was asked for meanwhile has a job of its own, and keeps the mark.
  const syncingSince = sql<Date | null>`nullif(syncing_since, ${connection.syncingSince})`;
  await ctx.db
    .updateTable('integrations')
    .set({ syncingSince, ...outcome })
    .where('id', '=', id)
    .execute();
  tell(ctx, connection.userId, { type: 'integration', id: connection.platform });
}

export const syncJob: Job<string> = { name: 'sync-connection', lane: { name: 'syncs', concurrency: 50 }, run: sync };

export const resumeSyncs: Job = {
  name: 'resume-syncs',
  lane: CHORES,
  everyMs: () => 10_000,
  async run(ctx) {
    const syncing = ctx.db
      .selectFrom('integrations')
      .select('id')
      .where('syncingSince', 'is not', null)
      .where('removedAt', 'is', null);
    for (const { id } of await syncing.execute()) ctx.enqueue(syncJob, id, { onceBy: id });
  },
};
