import { sql } from 'kysely';
import type { Context, Tx } from '../../infra/context.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { type Connection, reportFailure, shopOf } from '../integrations/index.ts';
import { changeOrder, flagOrder } from '../orders/index.ts';
import { withWallet } from '../wallet/index.ts';
import { type Duty, dutyOf } from './duty.ts';
import { changeLink, flagOnce, type LinkedOrder, loadLinkedOrder } from './sale.ts';
import { nextAttempt } from './waits.ts';

/** About five minutes of failures. The member is then asked to step in, and we go on trying. */
const ATTEMPTS_BEFORE_FLAG = 5;
/** A turn stays short, so that a backlog never keeps new orders from being read. */
const MOST_PER_TURN = 50;

type Outcome = 'done' | 'by_hand' | PlatformError;

/** Orders whose platform has something to be told, with their shop. */
export const untoldOrders = (ctx: Context) =>
  ctx.db
    .selectFrom('orders')
    .innerJoin('orderLinks', 'orderId', 'orders.id')
    .innerJoin('platformOrders as sale', 'sale.id', 'platformOrderId')
    .where(sql<boolean>`unsent_to_platform`)
    .where('retryAt', '<=', new Date());

async function attempt(ctx: Context, connection: Connection | undefined, { perform }: Duty): Promise<Outcome> {
  if (!connection || !perform) return 'by_hand';
  try {
    await perform(shopOf(ctx, connection));
    return 'done';
  } catch (error) {
    await reportFailure(ctx, connection, error);
    return error instanceof PlatformError && error.kind !== 'refused' ? error : 'by_hand';
  }
}

async function recordOutcome(tx: Tx, order: LinkedOrder, { key, flag }: Duty, outcome: Outcome): Promise<void> {
  if (outcome instanceof PlatformError) {
    await changeLink(tx, order, nextAttempt(tx.config, order.link.attempts, outcome));
    if (flag && order.link.attempts >= ATTEMPTS_BEFORE_FLAG) await flagOnce(tx, order, flag);
    return;
  }
  await changeLink(tx, order, { told: key, attempts: 0 });
  if (!flag) return;
  if (outcome === 'by_hand') await flagOrder(tx, order, flag);
  else if (order.flag === flag) changeOrder(tx, order, { flag: null });
}

/** The call is made under no lock, so the mark comes off only if the order has not moved meanwhile. */
async function tellAbout(ctx: Context, connection: Connection | undefined, orderId: string) {
  const before = await loadLinkedOrder(ctx, orderId);
  if (!before) return;
  const duty = dutyOf(before.sale, before.order);
  const outcome = duty && (await attempt(ctx, connection, duty));
  await withWallet(ctx, before.order.userId, async (tx) => {
    const { sale, order } = (await loadLinkedOrder(tx, orderId)) ?? before;
    if (duty && outcome) await recordOutcome(tx, order, duty, outcome);
    if (!dutyOf(sale, order)) changeOrder(tx, order, { unsentToPlatform: false });
  });
  return outcome;
}

export async function tellPlatform(ctx: Context, connection: Connection, stopping: AbortSignal): Promise<void> {
  const orders = await untoldOrders(ctx)
    .select('orders.id')
    .where('orders.userId', '=', connection.userId)
    .where('sale.platform', '=', connection.platform)
    .where('sale.shopId', '=', connection.shopId)
    .orderBy('retryAt')
    .orderBy('orders.number')
    .limit(MOST_PER_TURN)
    .execute();
  const endsAt = Date.now() + connection.connector.pollMs.orders / 2;
  for (const { id } of orders) {
    if (stopping.aborted || Date.now() > endsAt) return;
    if ((await tellAbout(ctx, connection, id)) instanceof PlatformError) return;
  }
}

/** With the keys gone, whatever the platform must be told falls to the member. */
export async function flagDisconnectedOrders(ctx: Context): Promise<void> {
  const orders = await untoldOrders(ctx)
    .select('orders.id')
    .where(sql<boolean>`not exists (
      select from integrations i
      where i.user_id = sale.user_id and i.platform = sale.platform and i.shop_id = sale.shop_id
        and i.claimed and i.removed_at is null)`)
    .limit(1000)
    .execute();
  for (const { id } of orders) await tellAbout(ctx, undefined, id);
}
