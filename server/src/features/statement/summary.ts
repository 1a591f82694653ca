import { type Day, type Minor, monthOf, toDecimal } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { stretchesOf } from './entries.ts';

type Sums = Record<'opening' | 'closing' | 'topUps' | 'orderDebits' | 'refunds' | 'adjustments', Minor>;

const total = (column: string) => sql`coalesce(sum(${sql.ref(column)}), 0)::bigint as ${sql.ref(column)}`;

/** Balances come from `balance_after` and movements from `amount`, so a difference between them shows a broken ledger. */
export async function summariseMonth(ctx: Context, day: Day): Promise<ReplyOf<'GET /admin/summary'>> {
  const month = monthOf(day);
  const { opening, closing, topUps, orderDebits, refunds, adjustments } = await rowOf(
    ctx,
    sql<Sums>`
      select ${sql.join(['opening', 'closing', 'topUps', 'orderDebits', 'refunds', 'adjustments'].map(total))}
      from ${stretchesOf(month)} s, lateral (
        select sum(amount) filter (where type = 'topup') as top_ups,
          -sum(amount) filter (where type = 'order_debit') as order_debits,
          sum(amount) filter (where type = 'refund') as refunds,
          sum(amount) filter (where type = 'adjustment') as adjustments
        from ledger_entries
        where user_id = s.user_id and position > s.after_position and position <= s.last_position
      ) moved`,
  );
  return {
    ...month,
    opening: toDecimal(opening),
    topUps: toDecimal(topUps),
    orderDebits: toDecimal(orderDebits),
    refunds: toDecimal(refunds),
    adjustments: toDecimal(adjustments),
    closing: toDecimal(closing),
    difference: toDecimal(closing - (opening + topUps - orderDebits + refunds + adjustments)),
  };
}
