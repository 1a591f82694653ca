import { sql } from 'kysely';
import { type Context, transaction } from '../../infra/context.ts';
import type { WriteOutcome } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { connectors } from '../../platforms/index.ts';
import { type Connection, loadConnections, reportFailure } from '../integrations/index.ts';
import { LOST, newBatch, offerUpdateOf, openBatches, type Report, settle, whileSending } from './batches.ts';
import { coalesced } from './coalesced.ts';
import { ask, linkOf } from './link.ts';
import { changeListings, lockListings } from './rows.ts';
import type { Batch, Listing } from './tables.ts';
import { enqueueZeros } from './wake.ts';

const BATCH_SIZES = JSON.stringify(
  Object.fromEntries(Object.entries(connectors).map(([platform, { batchSizes }]) => [platform, batchSizes.update])),
);

/** One batch for each of these connections that has zeros due. */
function claimZeros(ctx: Context, integrationIds: string[]): Promise<{ batch: Batch; listings: Listing[] }[]> {
  return transaction(ctx, async (tx) => {
    const first = sql`
      select due.id from integrations i cross join lateral (
        select id from listings where integration_id = i.id and zero_due_at <= now()
        limit (${BATCH_SIZES}::jsonb ->> i.platform)::integer) due
      where i.id = any(${integrationIds}::uuid[])`;
    const due = await lockListings(tx, sql`id = any(array(${first})) and zero_due_at <= now()`);
    if (due.length === 0) return [];
    const claims = [...Map.groupBy(due, ({ integrationId }) => integrationId)].map(([integrationId, listings]) => ({
      batch: newBatch('zero', integrationId, listings),
      listings,
    }));
    const batches = claims.map(({ batch }) => batch);
    const batchIds = new Map(batches.map(({ integrationId, id }) => [integrationId, id]));
    await openBatches(tx, batches);
    await changeListings(tx, due, ({ integrationId, batchId, revision }) => ({
      zeroBatchId: batchIds.get(integrationId),
      sentStock: 0,
      isOvertaken: batchId !== null,
      revision: revision + 1,
    }));
    return claims;
  });
}

async function call(ctx: Context, connection: Connection, listings: Listing[]): Promise<WriteOutcome | PlatformError> {
  const link = linkOf(ctx, connection, { urgent: true });
  const offers = listings.map((listing) => offerUpdateOf(listing, { price: false, stock: true }));
  const outcome = await ask(link, link.connector.updateOffers(link.shop, offers));
  if (outcome instanceof PlatformError) await reportFailure(ctx, connection, outcome);
  return outcome;
}

/**
 * Takes listings off sale on many connections at once. It needs no lease and waits for no other write: zeros can
 * arrive in any order. The calls run side by side, and answers that come together are settled together.
 */
export async function sendZeros(ctx: Context, integrationIds: string[]): Promise<void> {
  const [claims, loaded] = await Promise.all([claimZeros(ctx, integrationIds), loadConnections(ctx, integrationIds)]);
  const connections = new Map(loaded.map((connection) => [connection.id, connection]));
  const unsettled: Report[] = [];
  const settleAnswered = coalesced(async () => {
    if (unsettled.length > 0) await settle(ctx, unsettled.splice(0));
  });

  async function sendOne({ batch, listings }: (typeof claims)[number]) {
    const connection = connections.get(batch.integrationId);
    const outcome = connection ? await call(ctx, connection, listings) : LOST;
    unsettled.push({ batch, outcome });
    await settleAnswered();
    const wasFull = listings.some(({ platform }) => listings.length === connectors[platform].batchSizes.update);
    if (wasFull && !(outcome instanceof PlatformError)) enqueueZeros(ctx, [batch.integrationId]);
  }

  const batches = claims.map(({ batch }) => batch);
  const sent = await whileSending(ctx, batches, () => Promise.allSettled(claims.map(sendOne)));
  for (const result of sent) if (result.status === 'rejected') throw result.reason;
}
