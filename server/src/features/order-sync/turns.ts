import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { scaled } from '../../infra/config.ts';
import { CHORES, type Context, type Job, rowsOf } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { LEASE, whileRenewing } from '../../infra/lease.ts';
import { loadConnection, verifyKeys } from '../integrations/index.ts';
import { changePoll, type Poll, pollOnce } from './poll.ts';
import { flagDisconnectedOrders, tellPlatform, untoldOrders } from './tell.ts';

/** Keys that have failed are tried this many times less often. */
const FAILED_SLOWDOWN = 10;
const LEASE_RETRY_MS = 200;

function takeLease(ctx: Context, integrationId: string): Promise<Poll | undefined> {
  const held = { lease: newId(), leasedUntil: sql<Date>`now() + ${LEASE}` };
  return ctx.db
    .insertInto('orderPolls')
    .values({ integrationId, ...held })
    .onConflict((conflict) =>
      conflict.column('integrationId').doUpdateSet(held).where('orderPolls.leasedUntil', '<', sql<Date>`now()`),
    )
    .returningAll()
    .executeTakeFirst();
}

async function work(ctx: Context, poll: Poll, isAskedFor: boolean, stopping: AbortSignal): Promise<void> {
  let connection = await loadConnection(ctx, poll.integrationId);
  if (!connection) return;
  const { keysVersion, connector } = connection;
  if (isAskedFor || poll.dueAt <= new Date() || poll.keysVersion !== keysVersion) {
    const startedAt = Date.now();
    const everyMs = scaled(ctx.config, connector.pollMs.orders);
    await changePoll(ctx, poll, { keysVersion, dueAt: new Date(startedAt + everyMs) });
    if (connection.status !== 'ok') {
      await verifyKeys(ctx, connection);
      connection = await loadConnection(ctx, poll.integrationId);
    }
    // Orders are debited, so they are read only from a shop that is known to be this member's.
    const awayMs = connection?.claimed ? await pollOnce(ctx, connection, poll, { isAskedFor, stopping }) : 0;
    const restMs = Math.max(awayMs, connection?.status === 'failed' ? everyMs * FAILED_SLOWDOWN : 0);
    if (restMs > 0)
      await changePoll(ctx, poll, { dueAt: new Date(Math.max(Date.now() + restMs, startedAt + everyMs)) });
  }
  if (connection?.claimed) await tellPlatform(ctx, connection, stopping);
}

/** Answers false when another process has the turn. */
async function takeTurn(ctx: Context, integrationId: string, isAskedFor: boolean, stopping: AbortSignal) {
  const poll = await takeLease(ctx, integrationId);
  if (!poll) return false;
  const renewal = sql`
    update order_polls set leased_until = now() + ${LEASE} where integration_id = ${integrationId} and lease = ${poll.lease}`;
  try {
    await whileRenewing(ctx, renewal, () => work(ctx, poll, isAskedFor, stopping));
  } finally {
    await changePoll(ctx, poll, { lease: newId(), leasedUntil: new Date(0) });
  }
  return true;
}

/** Reads orders and returns now, after any turn that is under way. A platform's failure is recorded, not thrown. */
export async function importOrdersNow(ctx: Context, integrationId: string, stopping: AbortSignal): Promise<void> {
  while (!stopping.aborted && !(await takeTurn(ctx, integrationId, true, stopping))) await sleep(LEASE_RETRY_MS);
}

export const orderTurn: Job<string> = {
  name: 'sync-orders',
  lane: { name: 'order-sync', concurrency: 100 },
  run: (ctx, integrationId, stopping) => takeTurn(ctx, integrationId, false, stopping),
};

/** Keys that were only just saved are left to the member's own Test, unless they are selling already. */
const isWorthPolling = sql`(
  i.claimed or i.created_at < now() - interval '30 seconds' or exists (select from listings where integration_id = i.id))`;

/**
 * Turns that are in the queue already, by connection and last lease. Adding them at every tick would only slow a queue
 * that is behind. They are forgotten soon, since the queue may lose them.
 */
const handedOut = new LRUCache<string, true>({ max: 100_000, ttl: 5000 });

/** Whoever has waited longest goes first, and a connection has one turn at a time. */
export const handOutTurns: Job = {
  name: 'hand-out-order-turns',
  lane: CHORES,
  everyMs: ({ sandbox }) => (sandbox ? 500 : 1000),
  async run(ctx) {
    const untold = untoldOrders(ctx).select(['sale.userId', 'sale.platform', 'sale.shopId']);
    const due = await rowsOf(
      ctx,
      sql<{ id: string; turn: string }>`
        select i.id, concat(i.id, p.lease) as turn from integrations i left join order_polls p on p.integration_id = i.id
        where i.removed_at is null and coalesce(p.leased_until < now(), true) and ${isWorthPolling} and (
          p.keys_version is distinct from i.keys_version or p.due_at <= now()
          or (i.claimed and (i.user_id, i.platform, i.shop_id) in ${untold}))
        order by p.due_at nulls first`,
    );
    for (const { id, turn } of due.filter(({ turn }) => !handedOut.has(turn))) {
      handedOut.set(turn, true);
      ctx.enqueue(orderTurn, id, { onceBy: id });
    }
  },
};

export const flagDisconnected: Job = {
  name: 'flag-disconnected-orders',
  lane: CHORES,
  everyMs: (config) => Math.max(scaled(config, 15_000), 1000),
  run: flagDisconnectedOrders,
};
