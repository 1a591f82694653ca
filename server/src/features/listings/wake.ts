import { sql } from 'kysely';
import type { Tx } from '../../infra/context.ts';
import { LOOK_EVERY_MS } from './loop.ts';

export interface DueWork {
  integrationId: string;
  zero?: Date | null;
  write?: Date | null;
  read?: Date | null;
}

const DUTIES = ['read', 'write'] as const;

/**
 * Brings turns forward to these times, but not into the past, so that whoever has waited longest goes first. It locks
 * their rows, so it comes after the listings' locks.
 */
export function wake(tx: Tx, work: DueWork[]): void {
  const nextLookAt = new Date(Date.now() + LOOK_EVERY_MS);
  for (const kind of ['zero', ...DUTIES] as const) {
    if (work.some((due) => due[kind] && due[kind] < nextLookAt)) tx.publish('listingWorkDue', kind);
  }
  const turns = work.flatMap((due) =>
    DUTIES.flatMap((duty) => (due[duty] ? { integrationId: due.integrationId, duty, at: due[duty] } : [])),
  );
  if (turns.length === 0) return;
  tx.send(sql`
    insert into listing_turns as t (integration_id, duty, due_at)
    select "integrationId", duty, greatest(min(at), now())
    from json_to_recordset(${JSON.stringify(turns)}) as due ("integrationId" uuid, duty text, at timestamptz)
    group by 1, 2 order by 1, 2
    on conflict (integration_id, duty) do update set due_at = excluded.due_at
      where t.due_at is null or t.due_at > excluded.due_at`);
}
