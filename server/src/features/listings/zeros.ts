import { type RawBuilder, sql } from 'kysely';
import { gathered } from '../../infra/coalesced.ts';
import { type Context, rowsOf } from '../../infra/context.ts';
import { LOWEST_ID } from '../../infra/cursor.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { connectors } from '../../platforms/index.ts';
import { chunked } from '../../platforms/replies.ts';
import { type Connection, reportFailure } from '../integrations/index.ts';
import { LOST, type Report, settle, whileSending } from './batches.ts';
import { type Claim, claim, offerUpdatesOf } from './claims.ts';
import { ask, linkOf, loadConnectionsById } from './link.ts';
import type { Look, Loop } from './loop.ts';
import { giveWay, makeWay } from './right-of-way.ts';

const CONNECTIONS_PER_SET = 100;
const MOST_SETS_IN_FLIGHT = 200;

const BATCH_SIZES = JSON.stringify(
  Object.fromEntries(Object.entries(connectors).map(([platform, { batchSizes }]) => [platform, batchSizes.update])),
);

/** It hops from one connection to the next, so it costs the same however many zeros each has. */
async function connectionsWithZeros(ctx: Context): Promise<string[]> {
  const firstAfter = (id: RawBuilder<unknown>) => sql`(
    select integration_id from listings where integration_id > ${id} and zero_due_at <= now()
    order by integration_id limit 1)`;
  const rows = await rowsOf(
    ctx,
    sql<{ id: string }>`
      with recursive found (id) as (
        select ${firstAfter(sql`${LOWEST_ID}`)} union all select ${firstAfter(sql`found.id`)} from found where id is not null)
      select id from found where id is not null`,
  );
  return rows.map(({ id }) => id);
}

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
  const outcome = await ask(link, link.connector.updateOffers(link.shop, offerUpdatesOf(claimed)));
  if (outcome instanceof PlatformError) await reportFailure(ctx, connection, outcome);
  return { batch: claimed.batch, outcome, pollMs: link.connector.pollMs.batch };
}

/**
 * Takes listings off sale on many connections at once. It needs no lease and waits for no other write: zeros can
 * arrive in any order. The calls run side by side, and their answers are settled together once other zeros are out.
 */
export function zeroSender(ctx: Context): Look {
  /** Connections with a full batch in flight. Their next waits for its answer, or a shop would get hundreds at once. */
  const draining = new Set<string>();

  async function sendSet(loop: Loop, claims: Claim[], connections: Map<string, Connection>): Promise<void> {
    const settleTogether = gathered((reports: Report[]) => settle(ctx, reports));

    async function sendOne(claimed: Claim) {
      const { batch } = claimed;
      const connection = connections.get(batch.integrationId);
      if (!connection) return settleTogether({ batch, outcome: LOST });
      const isFull = batch.listingIds.length === connection.connector.batchSizes.update;
      if (isFull) draining.add(connection.id);
      const report = await call(ctx, connection, claimed).finally(() => isFull && draining.delete(connection.id));
      if (isFull && !(report.outcome instanceof PlatformError)) loop.nudge();
      await giveWay();
      await settleTogether(report);
    }

    const batches = claims.map(({ batch }) => batch);
    const sent = await whileSending(ctx, batches, () => Promise.allSettled(claims.map(sendOne)));
    for (const result of sent) if (result.status === 'rejected') throw result.reason;
  }

  return async (loop) => {
    const due = (await connectionsWithZeros(ctx)).filter((id) => !draining.has(id));
    for (const [index, ids] of chunked(due, CONNECTIONS_PER_SET).entries()) {
      if (loop.stopping.aborted || loop.runningCount() >= MOST_SETS_IN_FLIGHT) break;
      makeWay(due.length - index * CONNECTIONS_PER_SET);
      const [connections, claims] = await Promise.all([loadConnectionsById(ctx, ids), claimZeros(ctx, ids)]);
      if (claims.length > 0) loop.start(sendSet(loop, claims, connections));
    }
    return undefined;
  };
}
