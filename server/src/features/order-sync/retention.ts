import { PLATFORM_IDS, type PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import { scaled } from '../../infra/config.ts';
import { CHORES, type Context, type Job, rowsOf } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { DAY_MS, MINUTE_MS } from '../../platforms/time.ts';
import { changeOrder, withOrder } from '../orders/index.ts';
import { NO_RECIPIENT } from './parts.ts';

/** A parcel that nobody ever reports as delivered is taken to have arrived after this long. */
const TRANSIT = sql`interval '7 days'`;
const MOST_AT_ONCE = 2000;

async function eraseOn(ctx: Context, platform: PlatformId, endedBefore: Date): Promise<void> {
  const due = await rowsOf(
    ctx,
    sql<{ id: string }>`
      select o.id from order_links l join orders o on o.id = l.order_id
      where l.awaits_erasure and o.platform = ${platform} and ${endedBefore} > (
        select min(case when status = 'shipped' then at + ${TRANSIT} else at end) from order_events
        where order_id = o.id and status in ('shipped', 'delivered', 'cancelled'))
      limit ${MOST_AT_ONCE}`,
  );
  for (const { id } of due) {
    await withOrder(ctx, { id }, async (tx, _wallet, order) => {
      changeOrder(tx, order, { recipient: NO_RECIPIENT });
      await tx.db.updateTable('orderLinks').set({ awaitsErasure: false }).where('orderId', '=', id).execute();
    });
  }
  // Left behind only when a connection was removed between reading an order and importing it.
  await ctx.db
    .updateTable('platformOrders')
    .set({ recipient: null })
    .where('platform', '=', platform)
    .where('changedAt', '<', endedBefore)
    .where('recipient', 'is not', null)
    .execute();
}

export const eraseRecipients: Job = {
  name: 'erase-recipients',
  lane: CHORES,
  everyMs: (config) => Math.max(scaled(config, 5 * MINUTE_MS), 1000),
  async run(ctx) {
    for (const platform of PLATFORM_IDS) {
      const days = connectors[platform].recipientRetentionDays;
      if (days !== undefined) await eraseOn(ctx, platform, new Date(ctx.now().getTime() - days * DAY_MS));
    }
  },
};
