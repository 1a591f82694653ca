import { highestOf, type Minor, notFound, type Period, toDecimal } from '@reseller/core';
import type { ItemOf, QueryOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowOf, rowsOf } from '../../infra/context.ts';
import { integerCursor, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import type { Tables } from '../../infra/db.ts';
import { spanOf } from './period.ts';

type Entry = Omit<Tables['ledgerEntries'], 'userId' | 'cause'>;
export type Transaction = ItemOf<'GET /statement'>;

/** A stretch of one ledger: the entries after `afterPosition`, up to `lastPosition`. Entries never change, nor does it. */
export interface Stretch {
  userId: string;
  afterPosition: number;
  lastPosition: number;
  opening: Minor;
  closing: Minor;
}

export function toTransaction({ id, type, amount, balanceAfter, ref, orderId, at }: Entry): Transaction {
  const [debit, credit] = [toDecimal(highestOf(0n, -amount)), toDecimal(highestOf(0n, amount))];
  return { id, type, debit, credit, balanceAfter: toDecimal(balanceAfter), ref, orderId, at: at.toISOString() };
}

const lastEntryBefore = (moment: Date) => sql`lateral (
  select position, balance_after from ledger_entries
  where user_id = w.user_id and at < ${moment} order by at desc, position desc limit 1
)`;

/** Every wallet's `Stretch` for the period, each end read from one entry. */
export function stretchesOf(period: Period) {
  const { start, end } = spanOf(period);
  return sql`(
    select w.user_id, coalesce(o.position, 0) as after_position, coalesce(c.position, 0) as last_position,
      coalesce(o.balance_after, 0) as opening, coalesce(c.balance_after, 0) as closing
    from wallets w left join ${lastEntryBefore(start)} o on true left join ${lastEntryBefore(end)} c on true
  )`;
}

export async function stretchOf(ctx: Context, userId: string, period: Period): Promise<Stretch> {
  const [stretch] = await rowsOf(ctx, sql<Stretch>`select * from ${stretchesOf(period)} s where user_id = ${userId}`);
  if (!stretch) throw notFound('member');
  return stretch;
}

const entriesOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('ledgerEntries')
    .select(['position', 'id', 'type', 'amount', 'balanceAfter', 'ref', 'orderId', 'at'])
    .where('userId', '=', userId);

/** Positions have no gaps, so `count` entries are a range of them. */
export function entriesAfter(ctx: Context, stretch: Stretch, position: number, count: number): Promise<Entry[]> {
  return entriesOf(ctx, stretch.userId)
    .where('position', '>', position)
    .where('position', '<=', Math.min(position + count, stretch.lastPosition))
    .orderBy('position')
    .execute();
}

export async function latestTransactions(ctx: Context, userId: string, count: number): Promise<Transaction[]> {
  return (await entriesOf(ctx, userId).orderBy('position', 'desc').limit(count).execute()).map(toTransaction);
}

export async function readStatement(ctx: Context, userId: string, query: QueryOf<'GET /statement'>) {
  const cursor = integerCursor(query.cursor, 0);
  const stretch = await stretchOf(ctx, userId, query);
  const [entries, { credits }] = await Promise.all([
    entriesAfter(ctx, stretch, Math.max(cursor, stretch.afterPosition), PAGE_ROWS),
    // Only credits have an index that holds their amounts, and the two balances then give the debits.
    rowOf(
      ctx,
      sql<{ credits: Minor }>`
        select coalesce(sum(amount), 0)::bigint as credits from ledger_entries
        where user_id = ${userId} and amount > 0
          and position > ${stretch.afterPosition} and position <= ${stretch.lastPosition}`,
    ),
  ]);
  return {
    opening: toDecimal(stretch.opening),
    closing: toDecimal(stretch.closing),
    debits: toDecimal(stretch.opening + credits - stretch.closing),
    credits: toDecimal(credits),
    ...pageOf(entries, ({ position }) => position, toTransaction),
  };
}
