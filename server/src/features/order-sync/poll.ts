import type { Selectable, Updateable } from 'kysely';
import { scaled } from '../../infra/config.ts';
import type { Context } from '../../infra/context.ts';
import type { Tables } from '../../infra/db.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../platforms/time.ts';
import { type Connection, reportFailure, reportSuccess, shopOf } from '../integrations/index.ts';
import { openParts, recordParts } from './record.ts';
import { followReturns, recordReturns } from './returns.ts';
import { settleOrders } from './settle.ts';
import { forgetUnreadable, noteUnreadable } from './unreadable.ts';
import { after } from './waits.ts';

export type Poll = Selectable<Tables['orderPolls']>;

/** Covers clocks that differ, and orders that a platform lists some time after their own timestamp. */
const OVERLAP_MS = 15 * MINUTE_MS;
const DEEP_READ_MS = 14 * DAY_MS;
const RETURNS_EVERY_MS = 5 * MINUTE_MS;

export async function changePoll(ctx: Context, poll: Poll, changes: Updateable<Tables['orderPolls']>): Promise<void> {
  const { integrationId, lease } = poll;
  await ctx.db
    .updateTable('orderPolls')
    .set(changes)
    .where((is) => is.and({ integrationId, lease }))
    .execute();
  Object.assign(poll, changes);
}

/** Answers the numbers that were read with no fault, or nothing when it was stopped before the last page. */
async function readOrders(ctx: Context, connection: Connection, poll: Poll, stopping: AbortSignal) {
  const startedAt = new Date();
  const open = await openParts(ctx, connection);
  const earliest = Math.min(connection.createdAt.getTime(), ...open.map(({ placedAt }) => placedAt.getTime()));
  const isDeep = poll.deepReadAt <= startedAt;
  // Put off beforehand, so that a deep read which keeps failing does not stand in for the ordinary ones.
  if (isDeep) await changePoll(ctx, poll, { deepReadAt: after(ctx.config, HOUR_MS) });
  const deepFrom = Math.max(earliest, startedAt.getTime() - DEEP_READ_MS);
  const from = poll.readUpTo?.getTime() ?? earliest;
  const since = new Date((isDeep ? Math.min(from, deepFrom) : from) - OVERLAP_MS);

  const [readable, unreadable] = [new Set<string>(), new Set<string | null>()];
  for await (const page of connection.connector.readOrders(shopOf(ctx, connection), { since, open })) {
    const parts = page.filter((row) => 'id' in row);
    await recordParts(ctx, connection, parts);
    for (const { orderNumber } of parts) readable.add(orderNumber);
    for (const order of page.filter((row) => 'unreadable' in row)) {
      unreadable.add(order.orderNumber);
      await noteUnreadable(ctx, connection, order);
    }
    if (stopping.aborted) return undefined;
  }
  await changePoll(ctx, poll, { readUpTo: startedAt, ...(isDeep && { deepReadAt: after(ctx.config, DAY_MS) }) });
  return [...readable].filter((number) => !unreadable.has(number));
}

/** Whatever was recorded is settled even when the read breaks off, and the failure is then thrown again. */
async function importOrders(ctx: Context, connection: Connection, poll: Poll, stopping: AbortSignal): Promise<void> {
  let readable: string[] | undefined;
  try {
    readable = await readOrders(ctx, connection, poll, stopping);
  } finally {
    await settleOrders(ctx, connection, { upTo: poll.readUpTo ?? new Date(0), isWhole: readable !== undefined });
  }
  await forgetUnreadable(ctx, connection, readable ?? []);
}

async function importReturns(ctx: Context, connection: Connection, poll: Poll, isAskedFor: boolean): Promise<void> {
  const { readReturns } = connection.connector;
  if (!readReturns) return;
  const startedAt = new Date();
  const from = (poll.returnsReadUpTo ?? connection.createdAt).getTime();
  if (isAskedFor || startedAt.getTime() - from >= scaled(ctx.config, RETURNS_EVERY_MS)) {
    await recordReturns(ctx, connection, await readReturns(shopOf(ctx, connection), new Date(from - OVERLAP_MS)));
    await changePoll(ctx, poll, { returnsReadUpTo: startedAt });
  }
  await followReturns(ctx, connection);
}

/** Reads one connection's orders and returns. Answers how long the platform asked us to stay away. */
export async function pollOnce(
  ctx: Context,
  connection: Connection,
  poll: Poll,
  { isAskedFor, stopping }: { isAskedFor: boolean; stopping: AbortSignal },
): Promise<number> {
  try {
    await importOrders(ctx, connection, poll, stopping);
    if (stopping.aborted) return 0;
    await importReturns(ctx, connection, poll, isAskedFor);
    await reportSuccess(ctx, connection);
    return 0;
  } catch (error) {
    await reportFailure(ctx, connection, error);
    return (error instanceof PlatformError && error.retryAfterMs) || 0;
  }
}
