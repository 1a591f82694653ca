import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, PLATFORM_NAMES } from '@reseller/core';
import { CHORES, type Context, type Job, type Tx, tell, transaction } from '../../infra/context.ts';
import { type Connection, forgetConnection, loadConnection, tryKeys } from '../integrations/index.ts';
import { countListingsOnSale, unlinkListings, wakeConnections } from '../listings/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { importOrdersNow, rememberListings } from '../order-sync/index.ts';

/** A request waits this long for the platform to confirm; a sweep finishes what takes longer. */
const WAIT_MS = 10_000;
const CHECK_EVERY_MS = 100;

export const stillOnSale = ({ platform }: Connection, why: string) =>
  new ApiError('listings_still_on_sale', `Listings are still on sale at ${PLATFORM_NAMES[platform]}: ${why}`);

export async function retire(tx: Tx, connection: Connection): Promise<void> {
  await forgetConnection(tx, connection);
  rememberListings(tx, connection.id);
  await unlinkListings(tx, connection.id);
}

/** Answers whether the shop now sells nothing of ours, and its last orders have been read. */
async function hasClosed(ctx: Context, { id, claimed, status }: Connection): Promise<boolean> {
  if ((await countListingsOnSale(ctx, id)) > 0) return false;
  if (claimed && status !== 'failed') await importOrdersNow(ctx, id, AbortSignal.timeout(WAIT_MS));
  return true;
}

/** Takes the listings to stock 0. When the platform cannot be reached, it refuses before changing anything. */
export async function closeShop(ctx: Context, connection: Connection, { force = false } = {}): Promise<boolean> {
  const { id, userId, platform } = connection;
  if (await hasClosed(ctx, connection)) return true;
  const failure = await tryKeys(ctx, connection);
  if (failure && failure.kind !== 'throttled') {
    if (force) return false;
    throw stillOnSale(connection, failure.message);
  }
  await transaction(ctx, async (tx) => {
    await tx.db.updateTable('integrations').set({ removingSince: tx.now() }).where('id', '=', id).execute();
    noteOfferChange(tx, { userId, platform });
    tell(tx, userId, { type: 'integration', id: platform });
  });
  await wakeConnections(ctx, [id]);
  for (const endsAt = Date.now() + WAIT_MS; Date.now() < endsAt; await sleep(CHECK_EVERY_MS)) {
    if (await hasClosed(ctx, connection)) return true;
  }
  return false;
}

export async function removeConnection(ctx: Context, connection: Connection, force = false): Promise<void> {
  if ((await closeShop(ctx, connection, { force })) || force) await transaction(ctx, (tx) => retire(tx, connection));
}

export const finishRemovals: Job = {
  name: 'finish-removals',
  lane: CHORES,
  everyMs: () => 3000,
  async run(ctx) {
    const isBeingRemoved = ctx.db
      .selectFrom('integrations')
      .select('id')
      .where('removingSince', 'is not', null)
      .where('removedAt', 'is', null);
    for (const { id } of await isBeingRemoved.execute()) {
      const connection = await loadConnection(ctx, id);
      if (!connection || !(await hasClosed(ctx, connection))) continue;
      await transaction(ctx, async (tx) => {
        // Saving the keys again calls a removal off.
        const row = await tx.db
          .selectFrom('integrations')
          .select('removingSince')
          .where('id', '=', id)
          .forNoKeyUpdate()
          .executeTakeFirst();
        if (row?.removingSince) await retire(tx, connection);
      });
    }
  },
};
