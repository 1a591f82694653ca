import { type RawBuilder, sql } from 'kysely';
import type { Context } from './context.ts';

/** What a killed process held is free again after this long. */
export const LEASE = sql`interval '12 seconds'`;
const RENEW_EVERY_MS = 3000;

export async function whileRenewing<T>(ctx: Context, renewal: RawBuilder<unknown>, work: () => Promise<T>): Promise<T> {
  const renew = () => renewal.execute(ctx.db).catch((err) => ctx.log.warn({ err }, 'could not renew a lease'));
  const timer = setInterval(renew, RENEW_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(timer);
  }
}
