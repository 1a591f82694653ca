import { PLATFORM_NAMES, type PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { notify } from '../notifications/index.ts';
import { paceOf, SECOND } from './pace.ts';

/** A burst is over once nothing has been added to it for this long. */
const QUIET_MS = 60 * SECOND;

export interface PriceNotice {
  userId: string;
  kind: 'prices_lifted' | 'prices_losing' | 'listings_paused';
  platform?: PlatformId | '';
}

/** Takes one notice for each listing. */
export function gatherNotices(tx: Tx, notices: PriceNotice[]): void {
  if (notices.length === 0) return;
  tx.send(sql`
    insert into price_notices as gathered (user_id, kind, platform, listings)
    select "userId", kind, coalesce(platform, ''), count(*)
    from json_to_recordset(${JSON.stringify(notices)}) as notice ("userId" uuid, kind text, platform text)
    group by 1, 2, 3 order by 1, 2, 3
    on conflict (user_id, kind, platform)
      do update set listings = gathered.listings + excluded.listings, last_at = now()`);
}

/** One notification for each burst that has ended, or that has gone on too long to keep quiet about. */
export function sendNotices(ctx: Context): Promise<void> {
  return transaction(ctx, async (tx) => {
    const bursts = await rowsOf(
      tx,
      sql<PriceNotice & { listings: number }>`
        delete from price_notices where (user_id, kind, platform) in (
          select user_id, kind, platform from price_notices
          where last_at < ${paceOf(ctx.config).after(-QUIET_MS)} or first_at < now() - interval '15 minutes'
          limit 200 for update skip locked)
        returning user_id, kind, platform, listings`,
    );
    for (const { userId, kind, platform, listings } of bursts) {
      const params = { listings: String(listings), ...(platform && { platform: PLATFORM_NAMES[platform] }) };
      await notify(tx, userId, { kind, params, targetId: platform || undefined });
    }
  });
}
