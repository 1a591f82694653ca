import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { scaled } from '../../infra/config.ts';
import { type Context, transaction } from '../../infra/context.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { LONGEST_WAIT_MS } from '../../platforms/http.ts';
import type { Connection } from './connection.ts';
import { book } from './quota-plan.ts';

/** Calls do not arrive as evenly as they leave, so our windows are a little longer than the platform's. */
const WINDOW_STRETCH = 1.05;

/** Resolves when a call may go. Every process books in the same row, by the database's clock. */
export async function awaitQuota(ctx: Context, connection: Connection, quotaName: string, urgent: boolean) {
  const { platform, shopId, connector } = connection;
  const declared = connector.quotas[quotaName];
  if (!declared) throw new Error(`${platform} declares no quota "${quotaName}"`);
  if (ctx.config.sandbox?.quotas === 'lifted') return;
  const quota = { ...declared, perMs: scaled(ctx.config, declared.perMs * WINDOW_STRETCH) };
  const name = [platform, quotaName, quota.scope === 'ip' ? '' : shopId].join(' ');

  const waitMs = await transaction(ctx, async ({ db }) => {
    const { now, bookings: earlier } = await db
      .insertInto('quotaBookings')
      .values({ name })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
      .returning(['bookings', sql<Date>`clock_timestamp()`.as('now')])
      .executeTakeFirstOrThrow();
    const { at, bookings } = book(quota, earlier, { at: now.getTime(), by: connection.id, urgent });
    const untilMs = at - now.getTime();
    if (untilMs > LONGEST_WAIT_MS) throw new PlatformError('throttled', "The platform's quota is used up", untilMs);
    await db
      .updateTable('quotaBookings')
      .set({ bookings: JSON.stringify(bookings) })
      .where('name', '=', name)
      .execute();
    return untilMs;
  });
  if (waitMs > 0) await sleep(waitMs);
}
