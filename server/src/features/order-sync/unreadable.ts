import { notFound } from '@reseller/core';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { newestFirstPage } from '../../infra/cursor.ts';
import type { UnreadableOrder } from '../../platforms/orders.ts';
import { type Connection, withoutKeys } from '../integrations/index.ts';

/** Keeps the order's number and the problem, and nothing of the order. Answers whether it is news. */
export async function noteUnreadable(ctx: Context, connection: Connection, order: UnreadableOrder): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await ctx.db
    .insertInto('unreadableOrders')
    .values({
      integrationId: connection.id,
      platformNumber: order.orderNumber?.slice(0, 100),
      problem: withoutKeys(connection, order.unreadable).slice(0, 300),
      at: ctx.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** For the orders that a whole read showed with no fault, unless they are still waiting to be imported. */
export async function forgetUnreadable(ctx: Context, { id, platform, shopId }: Connection, numbers: string[]) {
  if (numbers.length === 0) return;
  await sql`
    delete from unreadable_orders u
    where integration_id = ${id} and platform_number = any(${numbers}) and not exists (
      select from platform_orders
      where platform = ${platform} and shop_id = ${shopId} and number = u.platform_number and changed_at is not null
    )`.execute(ctx.db);
}

export function listUnreadable(ctx: Context, cursor: string | undefined) {
  const rows = ctx.db
    .selectFrom('unreadableOrders as order')
    .innerJoin('integrations', 'integrations.id', 'integrationId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['order.id', 'username', 'platform', 'platformNumber', 'problem', 'at'])
    .where(sql<boolean>`not dealt_with`);
  return newestFirstPage(rows, 'order.id', cursor, (row) => ({ ...row, at: row.at.toISOString() }));
}

export async function dismissUnreadable(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .updateTable('unreadableOrders')
    .set({ dealtWith: true })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('unreadable order'));
}
