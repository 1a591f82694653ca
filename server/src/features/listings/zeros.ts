import { sql } from 'kysely';
import { gathered } from '../../infra/coalesced.ts';
import type { Context } from '../../infra/context.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { connectors } from '../../platforms/index.ts';
import { type Connection, loadConnections, reportFailure } from '../integrations/index.ts';
import { LOST, type Report, settle, whileSending } from './batches.ts';
import { type Claim, claim, offerUpdatesOf } from './claims.ts';
import { ask, linkOf } from './link.ts';
import { giveWay, makeWay } from './right-of-way.ts';
import { enqueueZeros } from './wake.ts';

const BATCH_SIZES = JSON.stringify(
  Object.fromEntries(Object.entries(connectors).map(([platform, { batchSizes }]) => [platform, batchSizes.update])),
);

/** One batch for each of these connections that has zeros due. */
function claimZeros(ctx: Context, integrationIds: string[]): Promise<Claim[]> {
  const first = sql`
    select due.id from integrations i cross join lateral (
      select id from listings where integration_id = i.id and zero_due_at <= now()
      limit (${BATCH_SIZES}::jsonb ->> i.platform)::integer) due
    where i.id = any(${integrationIds}::uuid[])`;
  return claim(ctx, 'zero', integrationIds, sql`id = any(array(${first})) and zero_due_at <= now()`);
}

async function call(ctx: Context, connection: Connection, claimed: Claim): Promise<Report> {
  const link = linkOf(ctx, connection, { urgent: true });
  const { batchSizes, pollMs } = link.connector;
  const outcome = await ask(link, link.connector.updateOffers(link.shop, offerUpdatesOf(claimed)));
  if (outcome instanceof PlatformError) await reportFailure(ctx, connection, outcome);
  else if (claimed.listings.length === batchSizes.update) enqueueZeros(ctx, [connection.id]);
  return { batch: claimed.batch, outcome, pollMs: pollMs.batch };
}

/**
 * Takes listings off sale on many connections at once. It needs no lease and waits for no other write: zeros can
 * arrive in any order. The calls run side by side, and their answers are settled together once other zeros are out.
 */
export async function sendZeros(ctx: Context, integrationIds: string[]): Promise<void> {
  const claims = await claimZeros(ctx, integrationIds);
  if (claims.length === 0) return;
  makeWay(claims.length);
  const batches = claims.map(({ batch }) => batch);
  const connections = new Map((await loadConnections(ctx, integrationIds)).map((loaded) => [loaded.id, loaded]));
  const settleTogether = gathered((reports: Report[]) => settle(ctx, reports));

  async function sendOne(claimed: Claim) {
    const connection = connections.get(claimed.batch.integrationId);
    const report = connection ? await call(ctx, connection, claimed) : { batch: claimed.batch, outcome: LOST };
    await giveWay();
    await settleTogether(report);
  }

  const sent = await whileSending(ctx, batches, () => Promise.allSettled(claims.map(sendOne)));
  for (const result of sent) if (result.status === 'rejected') throw result.reason;
}
