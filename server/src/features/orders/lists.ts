import { ORDER_STATUSES, type OrderStatus, toDecimal } from '@reseller/core';
import type { QueryOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { HIGHEST_INTEGER, integerCursor, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import { thumbnailUrlOf, wordsOf } from '../catalog/index.ts';
import { amountOf, type OrderRow } from './order.ts';

interface FirstLine {
  productName: string;
  imageId: string | null;
  units: number;
}

type RowFields = 'id' | 'number' | 'platform' | 'platformNumber' | 'status' | 'flag' | 'cancelling' | 'createdAt';

export function toOrderItem(order: Pick<OrderRow, RowFields | 'goods' | 'shipping' | 'recipient'> & FirstLine) {
  const { id, platform, platformNumber, status, flag, cancelling, productName, units } = order;
  return {
    id,
    number: String(order.number),
    source: platform ? ('marketplace' as const) : ('app' as const),
    platform,
    platformNumber,
    status,
    flag,
    cancelling,
    amount: toDecimal(amountOf(order)),
    productName,
    thumbnailUrl: thumbnailUrlOf(order.imageId),
    units,
    recipientName: order.recipient.name,
    createdAt: order.createdAt.toISOString(),
  };
}

const firstLine = sql<FirstLine>`lateral (
  select l.name as product_name, (select image_ids[1] from products where id = l.product_id) as image_id, sum(l.qty) over ()::int as units
  from order_lines l where l.order_id = o.id order by l.qty = 0, l.id limit 1
)`;

const SAMPLED_ORDERS = 1000;
const COMMON_FROM_MATCHES = 5;

/**
 * Each word typed must begin one of the order's own. The index has to fetch every match before it can give the newest,
 * so it serves rare words only. Common ones, by a sample of recent orders, soon fill a page as the list is walked.
 */
async function matching(ctx: Context, typed: string | undefined) {
  if (!typed) return sql<boolean>`true`;
  const words = wordsOf(typed);
  const query = sql`${words.map((word) => `'${word}':*`).join(' & ')}::tsquery`;
  const unindexed = sql<boolean>`ts_match_vq(o.words, ${query})`;
  const { matches } = await rowOf(
    ctx,
    sql<{ matches: number }>`
      select count(*)::int as matches
      from (select words from orders order by number desc limit ${sql.lit(SAMPLED_ORDERS)}) o where ${unindexed}`,
  );
  if (matches >= COMMON_FROM_MATCHES) return unindexed;
  return sql<boolean>`o.number = any(array(select number from orders where words @@ ${query}))`;
}

function selectOrders(ctx: Context, { userId, status }: { userId?: string; status?: OrderStatus }) {
  let orders = ctx.db
    .selectFrom('orders as o')
    .innerJoin(firstLine.as('first'), (join) => join.onTrue())
    .select(['o.id', 'o.number', 'platform', 'platformNumber', 'o.status', 'flag', 'cancelling', 'o.createdAt'])
    .select(['goods', 'shipping', 'recipient', 'productName', 'imageId', 'units'])
    .limit(PAGE_ROWS);
  if (userId) orders = orders.where('userId', '=', userId);
  return status ? orders.where('o.status', '=', sql.lit(status)) : orders;
}

export async function listOrders(ctx: Context, userId: string, query: QueryOf<'GET /orders'>) {
  const rows = await selectOrders(ctx, { ...query, userId })
    .where(await matching(ctx, query.q))
    .where('o.number', '<', integerCursor(query.cursor, HIGHEST_INTEGER))
    .orderBy('o.number', 'desc')
    .execute();
  return pageOf(rows, ({ number }) => number, toOrderItem);
}

export async function listOrdersForStaff(ctx: Context, query: QueryOf<'GET /admin/orders'>) {
  let orders = selectOrders(ctx, query)
    .where(await matching(ctx, query.q))
    .select(['userId', 'shipBy', 'carrier', 'trackingNo'])
    .select(sql<string>`(select username from users where id = user_id)`.as('username'));
  const after = integerCursor(query.cursor, HIGHEST_INTEGER);
  if (query.show === 'to_pack') {
    const due = sql`coalesce(ship_by, created_at)`;
    orders = orders.where(sql<boolean>`status in ('new', 'preparing')`).orderBy(due).orderBy('o.number');
    if (query.cursor)
      orders = orders.where(
        sql<boolean>`(${due}, number) > ((select ${due} from orders where number = ${after}), ${after})`,
      );
  } else {
    orders = orders.where('o.number', '<', after).orderBy('o.number', 'desc');
    if (query.show === 'flagged') orders = orders.where('flag', 'is not', null);
  }
  return pageOf(
    await orders.execute(),
    ({ number }) => number,
    ({ userId, username, carrier, trackingNo, shipBy, ...order }) => ({
      ...toOrderItem(order),
      ...{ userId, username, carrier, trackingNo, shipBy: shipBy?.toISOString() ?? null },
    }),
  );
}

export async function countOrders(ctx: Context, userId: string): Promise<Record<OrderStatus, number>> {
  const rows = await ctx.db
    .selectFrom('orders')
    .select(['status', sql<number>`count(*)::int`.as('count')])
    .where('userId', '=', userId)
    .groupBy('status')
    .execute();
  const counts = ORDER_STATUSES.map((status) => [status, rows.find((row) => row.status === status)?.count ?? 0]);
  return Object.fromEntries(counts);
}
