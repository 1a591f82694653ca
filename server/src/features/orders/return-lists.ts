import { notFound, toDecimal } from '@reseller/core';
import type { QueryOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { HIGHEST_ID, idCursor, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';

const contents = sql<{ refund: bigint; lines: { name: string; sku: string; qty: number }[] }>`lateral (
  select sum(back.qty * l.unit_cost)::bigint as refund,
    json_agg(json_build_object('name', l.name, 'sku', v.sku, 'qty', back.qty) order by l.id) as lines
  from return_lines back join order_lines l on l.id = back.line_id join variants v on v.id = l.variant_id
  where back.return_id = r.id
)`;

const selectReturns = (ctx: Context) =>
  ctx.db
    .selectFrom('orderReturns as r')
    .innerJoin(contents.as('contents'), (join) => join.onTrue())
    .select(['r.id', 'r.status', 'reason', 'note', 'refund', 'lines', 'r.createdAt']);

const selectForStaff = (ctx: Context) =>
  selectReturns(ctx)
    .innerJoin('orders as o', 'o.id', 'orderId')
    .innerJoin('users as u', 'u.id', 'r.userId')
    .select(['orderId', sql<string>`o.number::text`.as('orderNumber'), 'r.userId', 'username']);

const toReturn = <Row extends { refund: bigint; createdAt: Date }>({ refund, createdAt, ...row }: Row) => ({
  ...row,
  refund: toDecimal(refund),
  createdAt: createdAt.toISOString(),
});

export async function returnsOf(ctx: Context, orderId: string) {
  return (await selectReturns(ctx).where('orderId', '=', orderId).orderBy('r.id').execute()).map(toReturn);
}

export async function getReturn(ctx: Context, id: string) {
  return toReturn(
    await selectForStaff(ctx)
      .where('r.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('return')),
  );
}

export async function listReturns(ctx: Context, { status, cursor }: QueryOf<'GET /admin/returns'>) {
  const returns = selectForStaff(ctx)
    .where('r.id', '<', idCursor(cursor, HIGHEST_ID))
    .orderBy('r.id', 'desc')
    .limit(PAGE_ROWS);
  const rows = await (status ? returns.where('r.status', '=', sql.lit(status)) : returns).execute();
  return pageOf(rows, ({ id }) => id, toReturn);
}
