import { sql } from 'kysely';
import { type Context, type Job, rowsOf } from '../../infra/context.ts';
import { chunked } from '../../platforms/replies.ts';

/** A connection's work is split three ways, each with slots of its own, so that nothing stands before a zero. */
export const TURNS = {
  write: { name: 'write-listings', lane: { name: 'listing-writes', concurrency: 64 } },
  read: { name: 'read-listings', lane: { name: 'listing-reads', concurrency: 32 } },
};
export const ZEROS = { name: 'send-zeros', lane: { name: 'listing-zeros', concurrency: 200 } };

export type Duty = keyof typeof TURNS;

export interface DueWork {
  integrationId: string;
  zero?: Date | null;
  write?: Date | null;
  read?: Date | null;
}

const DUTIES = ['read', 'write'] as const;
const CONNECTIONS_PER_ZERO_JOB = 100;
/** Work that is further off is left to the sweep. */
const LONGEST_DELAY_MS = 2000;

const msUntil = (moment: Date) => Math.max(moment.getTime() - Date.now(), 0);

/** Enqueueing needs only a job's name and lane. What runs it imports this file, and is joined to it in `feature.ts`. */
const named = <Data>(job: Omit<Job<Data>, 'run'>): Job<Data> => ({ ...job, run: async () => {} });

export function enqueueTurn(ctx: Context, integrationId: string, duty: Duty, dueAt: Date): void {
  const delayMs = msUntil(dueAt);
  // A delayed job must not hold the key, or it would keep out one that is due now.
  const options = delayMs > 0 ? { delayMs } : { onceBy: integrationId };
  if (delayMs <= LONGEST_DELAY_MS) ctx.enqueue(named<string>(TURNS[duty]), integrationId, options);
}

export function enqueueZeros(ctx: Context, integrationIds: string[]): void {
  for (const some of chunked(integrationIds, CONNECTIONS_PER_ZERO_JOB)) ctx.enqueue(named<string[]>(ZEROS), some);
}

/** Brings turns forward to these times. It locks their rows, so in a transaction it comes after the listings' locks. */
export async function wake(ctx: Context, work: DueWork[]): Promise<void> {
  enqueueZeros(
    ctx,
    work.flatMap(({ integrationId, zero }) => (zero && msUntil(zero) === 0 ? integrationId : [])),
  );
  const turns = work.flatMap((due) => DUTIES.flatMap((duty) => (due[duty] ? { ...due, duty, at: due[duty] } : [])));
  if (turns.length === 0) return;
  const advanced = await rowsOf(
    ctx,
    sql<{ integrationId: string; duty: Duty; dueAt: Date; isLeased: boolean }>`
      insert into listing_turns as t (integration_id, duty, due_at)
      select integration_id, duty, min(due_at) from unnest(
        ${turns.map(({ integrationId }) => integrationId)}::uuid[],
        ${turns.map(({ duty }) => duty)}::text[],
        ${turns.map(({ at }) => at)}::timestamptz[]) as due (integration_id, duty, due_at)
      group by integration_id, duty order by integration_id, duty
      on conflict (integration_id, duty) do update set due_at = excluded.due_at
        where t.due_at is null or t.due_at > greatest(excluded.due_at, now())
      returning integration_id, duty, greatest(due_at, resting_until) as due_at, lease is not null as is_leased`,
  );
  for (const { integrationId, duty, dueAt, isLeased } of advanced) {
    if (!isLeased) enqueueTurn(ctx, integrationId, duty, dueAt);
  }
}
