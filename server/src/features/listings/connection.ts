import { sql } from 'kysely';
import { CHORES, type Context, type Job, rowOf, type Tx, transaction } from '../../infra/context.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { recomputeSoon } from './backlog.ts';
import { linkTo } from './link.ts';
import { AT_ONCE } from './pace.ts';
import { readEverything } from './reading.ts';
import { changeListings, lockListings, tellListingsChanged } from './rows.ts';
import { enqueueTurn } from './wake.ts';

/**
 * The platform changed its own count of these variants, as after a sale or a cancellation. Their stock is sent again,
 * but only once it has been worked out anew. It takes no lock, so it is safe inside an order's transaction.
 */
export async function markOffersUnknown(tx: Tx, integrationId: string, variantIds: string[]): Promise<void> {
  const which = sql`integration_id = ${integrationId} and variant_id = any(${variantIds}::uuid[])`;
  await recomputeSoon(tx, which, { isUrgent: true, forgetsStock: true });
}

/** Ends every backoff of a connection and starts whatever work it has. */
export function wakeConnection(ctx: Context, integrationId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const waiting = sql`integration_id = ${integrationId} and (write_due_at > now() or zero_due_at > now())`;
    const turns = [{ integrationId, write: AT_ONCE, read: AT_ONCE }];
    await changeListings(
      tx,
      await lockListings(tx, waiting),
      () => ({ retryAt: AT_ONCE, zeroRetryAt: AT_ONCE }),
      turns,
    );
    await sql`update listing_turns set resting_until = 'epoch', failures = 0 where integration_id = ${integrationId}`.execute(
      tx.db,
    );
    enqueueTurn(tx, integrationId, 'write', AT_ONCE);
    enqueueTurn(tx, integrationId, 'read', AT_ONCE);
  });
}

export const wakeJob: Job<string> = { name: 'wake-connection', lane: CHORES, run: wakeConnection };

/** Reads every listing back and has the differences sent. Throws a `PlatformError` when the platform fails. */
export async function syncListings(ctx: Context, integrationId: string): Promise<void> {
  const link = await linkTo(ctx, integrationId);
  if (!link) return;
  await readEverything(ctx, link);
  const { userId, platform } = link.connection;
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
