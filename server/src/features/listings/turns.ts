import { type RawBuilder, sql } from 'kysely';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { LEASE, whileRenewing } from '../../infra/lease.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { reportFailure, reportSuccess } from '../integrations/index.ts';
import { answer, FAILURE_REASONS } from './after-write.ts';
import { type Link, linkTo } from './link.ts';
import { AT_ONCE, MINUTE, paceOf, SECOND } from './pace.ts';
import { giveWay } from './right-of-way.ts';
import { changeListings, lockListings } from './rows.ts';
import { type Duty, enqueueTurn } from './wake.ts';

/** No new step starts after this long, and the connection goes to the back of the queue. */
const TURN_MS = 3 * SECOND;
const LONGEST_REST_MS = 5 * MINUTE;
/** After this many failed turns in a row, publish jobs stop waiting for the connection. */
const FAILURES_BEFORE_GIVING_UP = 3;

export interface DutyPlan {
  duty: Duty;
  /** Does a bounded piece of work, and says whether there was any. */
  step(ctx: Context, link: Link): Promise<boolean>;
  nextDueAt(link: Link): RawBuilder<unknown>;
  /** Of the listings that a publish job awaits, those whose answer depends on this duty. */
  holdsUp: RawBuilder<unknown>;
}

/** Takes the connection's lease for this duty if work is due, and works for a bounded time. */
export async function takeTurn(ctx: Context, plan: DutyPlan, integrationId: string, stopping: AbortSignal) {
  await giveWay();
  const lease = newId();
  const turn = sql`integration_id = ${integrationId} and duty = ${plan.duty}`;
  const [taken] = await rowsOf(
    ctx,
    sql<{ failures: number }>`
      update listing_turns set lease = ${lease}, leased_until = now() + ${LEASE}, due_at = null
      where ${turn} and ${IS_DUE} returning failures`,
  );
  if (!taken) return;
  const ours = sql`${turn} and lease = ${lease}`;
  const link = await linkTo(ctx, integrationId);
  if (!link) return void (await sql`delete from listing_turns where ${ours}`.execute(ctx.db));

  const renewal = sql`update listing_turns set leased_until = now() + ${LEASE} where ${ours}`;
  const failure = await whileRenewing(ctx, renewal, () => work(ctx, plan, link, stopping));
  const failures = failure ? taken.failures + (failure.kind === 'throttled' ? 0 : 1) : 0;
  if (failure && failure.kind !== 'throttled') await answerFailure(ctx, plan, link, failure, failures);

  const [next] = await rowsOf(
    ctx,
    sql<{ dueAt: Date | null; restingUntil: Date }>`
      update listing_turns
      set lease = null, leased_until = null, failures = ${failures}, due_at = least(due_at, ${plan.nextDueAt(link)}),
        resting_until = ${restAfter(ctx, failure, taken.failures)}
      where ${ours} returning due_at, resting_until`,
  );
  if (!next?.dueAt) return;
  enqueueTurn(ctx, integrationId, plan.duty, next.dueAt > next.restingUntil ? next.dueAt : next.restingUntil);
}

/** A delayed job may start a moment early by the database's clock. A lease that ran out may hide unfinished work. */
export const IS_DUE = sql`(
  lease is null and due_at is not null and greatest(due_at, resting_until) <= now() + interval '5 ms'
  or leased_until < now())`;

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

function restAfter(ctx: Context, failure: PlatformError | undefined, earlierFailures: number): Date {
  if (!failure) return AT_ONCE;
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
