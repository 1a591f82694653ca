import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { LOOK_EVERY_MS } from './loop.ts';
import type { Duty } from './tables.ts';

export interface DueWork {
  integrationId: string;
  zero?: Date | null;
  write?: Date | null;
  read?: Date | null;
}

const DUTIES = ['read', 'write'] as const;

/**
 * Brings turns forward to these times, but not into the past, so that whoever has waited longest goes first. It locks
 * their rows, so in a transaction it comes after the listings' locks.
 */
export async function wake(ctx: Context, work: DueWork[]): Promise<void> {
  if (work.some(({ zero }) => zero)) ctx.publish('listingWorkDue', 'zero');
  const turns = work.flatMap((due) =>
    DUTIES.flatMap((duty) => (due[duty] ? { integrationId: due.integrationId, duty, at: due[duty] } : [])),
  );
  if (turns.length === 0) return;
  const dueSoon = await rowsOf(
    ctx,
    sql<{ duty: Duty }>`
      with advanced as (
        insert into listing_turns as t (integration_id, duty, due_at)
        select "integrationId", duty, greatest(min(at), now())
        from json_to_recordset(${JSON.stringify(turns)}) as due ("integrationId" uuid, duty text, at timestamptz)
        group by 1, 2 order by 1, 2
        on conflict (integration_id, duty) do update set due_at = excluded.due_at
          where t.due_at is null or t.due_at > excluded.due_at
        returning duty, ready_at)
      select distinct duty from advanced where ready_at < now() + ${LOOK_EVERY_MS} * interval '1 ms'`,
  );
  for (const { duty } of dueSoon) ctx.publish('listingWorkDue', duty);
}
