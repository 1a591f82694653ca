import { type RawBuilder, sql } from 'kysely';
import { type Context, rowOf, transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { LEASE, whileRenewing } from '../../infra/lease.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { type Connection, reportFailure, reportSuccess } from '../integrations/index.ts';
import { answer, FAILURE_REASONS } from './after-write.ts';
import { type Link, linkOf, loadConnectionsById } from './link.ts';
import type { Loop } from './loop.ts';
import { MINUTE, paceOf, SECOND } from './pace.ts';
import { giveWay } from './right-of-way.ts';
import { changeListings, lockListings } from './rows.ts';
import type { Duty } from './tables.ts';

/** No new step starts after this long, and the connection goes to the back of the queue. */
const TURN_MS = 3 * SECOND;
const LONGEST_REST_MS = 5 * MINUTE;
/** After this many failed turns in a row, publish jobs stop waiting for the connection. */
const FAILURES_BEFORE_GIVING_UP = 3;

export interface DutyPlan {
  duty: Duty;
  /** How many connections one process works on at once. */
  slots: number;
  /** Does a bounded piece of work, and says whether there was any. */
  step(ctx: Context, link: Link): Promise<boolean>;
  nextDueAt(link: Link): RawBuilder<unknown>;
  /** Of the listings that a publish job awaits, those whose answer depends on this duty. */
  holdsUp: RawBuilder<unknown>;
}

interface Turn {
  integrationId: string;
  lease: string;
  /** How many turns before this one failed in a row. */
  failures: number;
}

/** Leases the connections that have waited longest, and says when the next one is due. */
function leaseTurns(ctx: Context, duty: Duty, most: number) {
  return rowOf(
    ctx,
    sql<{ turns: Turn[]; nextInMs: number | null }>`
      with leased as (
        update listing_turns set lease = ${newId()}, leased_until = now() + ${LEASE}, due_at = null
        where duty = ${duty} and integration_id = any(array(
          select integration_id from listing_turns where duty = ${duty} and ready_at <= now()
          order by ready_at limit ${most} for update skip locked))
        returning integration_id as "integrationId", lease, failures)
      select to_json(array(select leased from leased)) as turns, (
        select ceil(extract(epoch from min(ready_at) - now()) * 1000)::float8
        from listing_turns where duty = ${duty} and ready_at > now()) as next_in_ms`,
  );
}

/** Fills this process's free slots with turns at one duty, and answers how soon the next is due. */
export async function startTurns(ctx: Context, plan: DutyPlan, loop: Loop): Promise<number | undefined> {
  await giveWay();
  const free = plan.slots - loop.runningCount();
  if (free === 0 || loop.stopping.aborted) return undefined;
  const { turns, nextInMs } = await leaseTurns(ctx, plan.duty, free);
  const connections = await loadConnectionsById(
    ctx,
    turns.map(({ integrationId }) => integrationId),
  );
  for (const turn of turns) {
    loop.start(takeTurn(ctx, plan, turn, connections.get(turn.integrationId), loop.stopping));
  }
  return nextInMs ?? undefined;
}

/** Works for a bounded time, then gives the lease back with the time at which there is more to do. */
async function takeTurn(
  ctx: Context,
  plan: DutyPlan,
  turn: Turn,
  connection: Connection | undefined,
  stopping: AbortSignal,
) {
  const ours = sql`integration_id = ${turn.integrationId} and duty = ${plan.duty} and lease = ${turn.lease}`;
  if (!connection) return void (await sql`delete from listing_turns where ${ours}`.execute(ctx.db));

  const link = linkOf(ctx, connection);
  const renewal = sql`update listing_turns set leased_until = now() + ${LEASE} where ${ours}`;
  const failure = await whileRenewing(ctx, renewal, () => work(ctx, plan, link, stopping));
  const failures = failure ? turn.failures + (failure.kind === 'throttled' ? 0 : 1) : 0;
  if (failure && failure.kind !== 'throttled') await answerFailure(ctx, plan, link, failure, failures);

  await sql`
    update listing_turns
    set lease = null, leased_until = null, failures = ${failures}, due_at = least(due_at, ${plan.nextDueAt(link)}),
      resting_until = ${restAfter(ctx, failure, turn.failures)}
    where ${ours}`.execute(ctx.db);
}

async function work(ctx: Context, plan: DutyPlan, link: Link, stopping: AbortSignal) {
  const endsAt = Date.now() + TURN_MS;
  try {
    let steps = 0;
    while (!stopping.aborted && Date.now() < endsAt && (await plan.step(ctx, link))) {
      steps++;
      await giveWay();
    }
    if (steps > 0) await reportSuccess(ctx, link.connection);
    return undefined;
  } catch (error) {
    if (error instanceof PlatformError) return error;
    throw error;
  }
}

/** Even a turn that went well rests until now, which puts it behind those that have been waiting. */
function restAfter(ctx: Context, failure: PlatformError | undefined, earlierFailures: number): Date {
  if (!failure) return new Date();
  if (failure.kind === 'throttled') return new Date(Date.now() + (failure.retryAfterMs ?? SECOND));
  return paceOf(ctx.config).backoff(earlierFailures, LONGEST_REST_MS);
}

async function answerFailure(ctx: Context, plan: DutyPlan, link: Link, failure: PlatformError, failures: number) {
  const message = await reportFailure(ctx, link.connection, failure);
  if (failure.kind !== 'auth' && failures < FAILURES_BEFORE_GIVING_UP) return;
  const awaited = sql`integration_id = ${link.connection.id} and awaited is not null and ${plan.holdsUp}`;
  await transaction(ctx, async (tx) =>
    changeListings(tx, await lockListings(tx, awaited), (listing) =>
      answer(listing, FAILURE_REASONS[failure.kind], message),
    ),
  );
}
