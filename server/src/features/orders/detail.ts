import { canMove, type Minor, notFound, sumOf, toDecimal, trackingUrlOf } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { SignedInUser } from '../../http/handlers.ts';
import type { Context } from '../../infra/context.ts';
import { thumbnailUrlOf } from '../catalog/index.ts';
import { getSettings } from '../settings/index.ts';
import { deadlineSql } from './deadlines.ts';
import { toOrderItem } from './lists.ts';
import type { OrderRow } from './order.ts';
import { returnsOf } from './return-lists.ts';
import { returnableQty } from './returns.ts';
import type { OrderDetail } from './tables.ts';
import { waitingTotals } from './waiting.ts';

export const selectLines = (ctx: Context, orderIds: string[]) =>
  ctx.db
    .selectFrom('orderLines as l')
    .innerJoin('variants as v', 'v.id', 'variantId')
    .innerJoin('products as p', 'p.id', 'l.productId')
    .selectAll('l')
    .select(['sku', 'barcode', 'options', sql<string | null>`image_ids[1]`.as('imageId')])
    .where(sql<boolean>`order_id = any(${orderIds})`)
    .orderBy('l.id')
    .execute();

const findOrder = (ctx: Context, id: string) =>
  ctx.db
    .selectFrom('orders')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('orders')
    .select(['username', 'role'])
    .where('orders.id', '=', id);

export async function getOrder(ctx: Context, user: SignedInUser, id: string): Promise<OrderDetail> {
  const order = await findOrder(ctx, id)
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow(() => notFound('order'));
  return describe(ctx, order, 'member');
}

export async function getOrderForStaff(ctx: Context, id: string): Promise<ReplyOf<'GET /admin/orders/{id}'>> {
  const order = await findOrder(ctx, id).executeTakeFirstOrThrow(() => notFound('order'));
  return { ...(await describe(ctx, order, 'staff')), userId: order.userId, username: order.username };
}

async function describe(
  ctx: Context,
  order: OrderRow & { role: string },
  viewer: 'member' | 'staff',
): Promise<OrderDetail> {
  const { id, status, recipient, carrier, trackingNo } = order;
  const hasLeft = ['shipped', 'delivered', 'returned'].includes(status);
  const [lines, events, trackingEvents, returns, waiting] = await Promise.all([
    selectLines(ctx, [id]),
    ctx.db
      .selectFrom('orderEvents')
      .select(['kind', 'status', 'note', 'at'])
      .where('orderId', '=', id)
      .orderBy('position')
      .execute(),
    ctx.db
      .selectFrom('trackingEvents')
      .select(['text', 'step', 'at'])
      .where('orderId', '=', id)
      .orderBy('at')
      .execute(),
    hasLeft ? returnsOf(ctx, id) : [],
    status === 'awaiting_balance' && !order.cancelling ? waitingOf(ctx, order) : null,
  ]);
  const first = lines.find(({ qty }) => qty > 0);
  const units = lines.reduce((sum, { qty }) => sum + qty, 0);
  return {
    ...toOrderItem({ ...order, productName: first?.name ?? '', imageId: first?.imageId ?? null, units }),
    ...{ recipient, carrier, trackingNo, returns, waiting },
    lines: lines.map((line) => {
      const { id, productId, variantId, name, sku, barcode, options, qty, cancelledQty } = line;
      return {
        ...{ id, productId, variantId, name, sku, barcode, options, qty, cancelledQty },
        thumbnailUrl: thumbnailUrlOf(line.imageId),
        returnableQty: hasLeft ? returnableQty(line) : 0,
        unitCost: toDecimal(line.unitCost),
      };
    }),
    goods: toDecimal(order.goods),
    shipping: toDecimal(order.shipping),
    debited: toDecimal(order.debited),
    refunded: toDecimal(order.refunded),
    earnings: order.role === 'reseller' && status !== 'cancelled' ? earningsOf(order, lines) : undefined,
    events: events.map((event) => ({ ...event, at: event.at.toISOString() })),
    trackingUrl: order.trackingUrl ?? (carrier && trackingNo ? trackingUrlOf(carrier, trackingNo) : null),
    trackingEvents: trackingEvents.map(({ at, ...event }) => ({ ...event, at: at.toISOString() })),
    shipBy: order.shipBy?.toISOString() ?? null,
    canCancel: !order.cancelling && canMove(status, 'cancelled', viewer),
  };
}

/** As it was sold. A return shows beside it, and in the reports on its own date. */
function earningsOf({ goods, parcelCost }: OrderRow, lines: { revenue: Minor; commission: Minor }[]) {
  const revenue = sumOf(lines.map((line) => line.revenue));
  const commission = sumOf(lines.map((line) => line.commission));
  return {
    revenue: toDecimal(revenue),
    cost: toDecimal(goods),
    commission: toDecimal(commission),
    shipping: toDecimal(parcelCost),
    net: toDecimal(revenue - goods - commission - parcelCost),
  };
}

async function waitingOf(ctx: Context, { id, userId, number }: OrderRow): Promise<OrderDetail['waiting']> {
  const [{ topUpNeeded }, { holdHours }] = await Promise.all([waitingTotals(ctx, userId, number), getSettings(ctx)]);
  const { deadline } = await ctx.db
    .selectFrom('orders')
    .select(deadlineSql(holdHours).as('deadline'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { topUpNeeded: toDecimal(topUpNeeded), deadline: deadline.toISOString() };
}
