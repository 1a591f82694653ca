import { sql } from 'kysely';
import { CHORES, type Context, type Job, rowOf, type Tx, transaction } from '../../infra/context.ts';
import { loadConnection } from '../integrations/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { recomputeSoon } from './backlog.ts';
import { linkOf } from './link.ts';
import { AT_ONCE } from './pace.ts';
import { readEverything } from './reading.ts';
import { changeListings, lockListings, tellListingsChanged } from './rows.ts';

/**
 * The platform changed its own count of these variants, as after a sale or a cancellation. Their stock is sent again,
 * but only once it has been worked out anew. It takes no lock, so it is safe inside an order's transaction.
 */
export function markOffersUnknown(tx: Tx, integrationId: string, variantIds: string[]): void {
  const which = sql`integration_id = ${integrationId} and variant_id = any(${variantIds}::uuid[])`;
  recomputeSoon(tx, which, { isUrgent: true, forgetsStock: true });
}

/** Ends every backoff of these connections and starts whatever work they have. */
export function wakeConnections(ctx: Context, integrationIds: string[]): Promise<void> {
  return transaction(ctx, async (tx) => {
    const ours = sql`integration_id = any(${integrationIds}::uuid[])`;
    const waiting = await lockListings(tx, sql`${ours} and (write_due_at > now() or zero_due_at > now())`);
    const turns = integrationIds.map((integrationId) => ({ integrationId, write: AT_ONCE, read: AT_ONCE }));
    await changeListings(tx, waiting, () => ({ retryAt: AT_ONCE, zeroRetryAt: AT_ONCE }), turns);
    tx.send(sql`update listing_turns set resting_until = 'epoch', failures = 0 where ${ours}`);
  });
}

export const wakeJob: Job<string[]> = { name: 'wake-connections', lane: CHORES, run: wakeConnections };

/** Reads every listing back and has the differences sent. Throws a `PlatformError` when the platform fails. */
export async function syncListings(ctx: Context, integrationId: string): Promise<void> {
  const connection = await loadConnection(ctx, integrationId);
  if (!connection) return;
  await readEverything(ctx, linkOf(ctx, connection));
  const { userId, platform } = connection;
  await transaction(ctx, (tx) => noteOfferChange(tx, { userId, platform }));
}

/** The listings that may have stock on the platform, or be about to. */
export async function countListingsOnSale(ctx: Context, integrationId: string): Promise<number> {
  const { count } = await rowOf(
    ctx,
    sql<{ count: number }>`
      select count(*)::integer from listings
      where integration_id = ${integrationId} and state not in ('gone', 'rejected')
        and (stock > 0 or sent_stock is distinct from 0 or is_overtaken or zero_batch_id is not null)`,
  );
  return count;
}

/** Forgets a connection's listings. Nothing is sent to the platform. */
export async function unlinkListings(tx: Tx, integrationId: string): Promise<void> {
  const ofConnection = sql`integration_id = ${integrationId}`;
  const [listing] = await lockListings(tx, ofConnection);
  for (const table of ['listings', 'listing_batches', 'listing_turns']) {
    await sql`delete from ${sql.table(table)} where ${ofConnection}`.execute(tx.db);
  }
  if (listing) tellListingsChanged(tx, listing);
  tx.publish('listingsAnswered', { integrationId });
}
