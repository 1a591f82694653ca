import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { gathered } from '../../infra/coalesced.ts';
import { scaled } from '../../infra/config.ts';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { LONGEST_WAIT_MS, type Quota } from '../../platforms/http.ts';
import type { Connection } from './connection.ts';
import { type Booking, book } from './quota-plan.ts';

/** Calls do not arrive as evenly as they leave, so our windows are a little longer than the platform's. */
const WINDOW_STRETCH = 1.05;
const LIFTED_LIMIT = 1_000_000;

interface Call extends Omit<Booking, 'at'> {
  /** Of the row that the call is booked in. */
  name: string;
  quota: Quota;
}

/** Answers how long each call must wait. One that would wait too long is not booked. */
function bookCalls(ctx: Context, calls: Call[]): Promise<Map<Call, number>> {
  return transaction(ctx, async (tx) => {
    const rows = await rowsOf(
      tx,
      sql<{ name: string; bookings: Booking[]; now: Date }>`
        insert into quota_bookings (name) select distinct unnest(${calls.map(({ name }) => name)}::text[]) order by 1
        on conflict (name) do update set name = excluded.name returning name, bookings, clock_timestamp() as now`,
    );
    const now = rows.reduce((latest, row) => Math.max(latest, row.now.getTime()), 0);
    const booked = new Map(rows.map(({ name, bookings }) => [name, bookings]));
    const waits = new Map<Call, number>();
    for (const call of calls.toSorted((a, b) => Number(b.urgent) - Number(a.urgent))) {
      const { name, quota, by, urgent } = call;
      const { at, bookings } = book(quota, booked.get(name) ?? [], { at: now, by, urgent });
      if (at - now <= LONGEST_WAIT_MS) booked.set(name, bookings);
      waits.set(call, at - now);
    }
    tx.send(sql`
      insert into quota_bookings (name, bookings) select * from jsonb_each(${JSON.stringify(Object.fromEntries(booked))})
      on conflict (name) do update set bookings = excluded.bookings`);
    return waits;
  });
}

const bookers = new WeakMap<Context['pool'], (call: Call) => Promise<Map<Call, number>>>();

/** A sell-out asks for a call on every connection at once, so those that come together share a transaction. */
async function bookCall(ctx: Context, call: Call): Promise<number> {
  const booker = bookers.get(ctx.pool) ?? gathered((calls: Call[]) => bookCalls(ctx, calls));
  bookers.set(ctx.pool, booker);
  return (await booker(call)).get(call) ?? 0;
}

/** Resolves when a call may go. Every process books in the same row, by the database's clock. */
export async function awaitQuota(ctx: Context, connection: Connection, quotaName: string, urgent: boolean) {
  const { id, platform, shopId, connector } = connection;
  const declared = connector.quotas[quotaName];
  if (!declared) throw new Error(`${platform} declares no quota "${quotaName}"`);
  const isLifted = ctx.config.sandbox?.quotas === 'lifted';
  // Zeros are booked even then, so that a timed sell-out pays what booking costs.
  if (isLifted && !urgent) return;
  const limit = isLifted ? LIFTED_LIMIT : declared.limit;
  const quota = { ...declared, limit, perMs: scaled(ctx.config, declared.perMs * WINDOW_STRETCH) };
  const name = [platform, quotaName, quota.scope === 'ip' ? '' : shopId].join(' ');

  const waitMs = await bookCall(ctx, { name, quota, by: id, urgent });
  if (waitMs > LONGEST_WAIT_MS) throw new PlatformError('throttled', "The platform's quota is used up", waitMs);
  if (waitMs > 0) await sleep(waitMs);
}
