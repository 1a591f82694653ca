import { canMove } from '@reseller/core';
import { type Selectable, sql, type Updateable } from 'kysely';
import type { Context, Tx } from '../../infra/context.ts';
import type { Tables } from '../../infra/db.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { type RemoteReturn, unitCount } from '../../platforms/orders.ts';
import { type Connection, reportFailure, shopOf } from '../integrations/index.ts';
import { type Order, rejectReturn, requestReturn, returnableQty, withOrder } from '../orders/index.ts';
import { withWallet } from '../wallet/index.ts';
import { findGoods } from './parts.ts';
import { storableJson } from './record.ts';
import { isInWarehouse, loadSale, type Sale } from './sale.ts';
import { nextAttempt } from './waits.ts';

type Claim = Selectable<Tables['platformReturns']>;

/** A platform refuses an approval until it has seen the parcel arrive, so one is tried for about four days. */
const MOST_APPROVAL_ATTEMPTS = 100;
const MOST_PER_TURN = 200;

/** Keeps the claims on orders that we imported. `followReturns` acts on them. */
export async function recordReturns(ctx: Context, { platform, shopId, userId }: Connection, claims: RemoteReturn[]) {
  if (claims.length === 0) return;
  await sql`
    insert into platform_returns as known (platform_order_id, claim_id, platform, shop_id, claim)
    select distinct on (o.id, claim ->> 'id') o.id, claim ->> 'id', platform, shop_id, claim
    from jsonb_array_elements(${storableJson(claims)}::jsonb) as claim
    join platform_orders o on platform = ${platform} and shop_id = ${shopId} and number = claim ->> 'orderNumber'
    where user_id = ${userId}
    on conflict (platform_order_id, claim_id) do update
      set claim = excluded.claim, is_done = known.is_done and known.return_id is not null, retry_at = 'epoch'
      where known.claim <> excluded.claim`.execute(ctx.db);
}

async function changeClaim(ctx: Context, claim: Claim, changes: Updateable<Tables['platformReturns']>): Promise<void> {
  const { platformOrderId, claimId } = claim;
  await ctx.db
    .updateTable('platformReturns')
    .set(changes)
    .where((is) => is.and({ platformOrderId, claimId }))
    .execute();
}

function claimedLines(sale: Sale, order: Order, claim: RemoteReturn) {
  const sold = sale.parts.flatMap(({ lines }) => lines);
  return order.lines
    .map((line) => {
      const qty = unitCount(claim.lines.filter((claimed) => findGoods(sold, claimed)?.variantId === line.variantId));
      return { line, qty: Math.min(qty, line.qty) };
    })
    .filter(({ qty }) => qty > 0);
}

/** The member or staff may have opened this very return here first. */
async function twinOf(tx: Tx, order: Order, claimed: ReturnType<typeof claimedLines>): Promise<string | undefined> {
  const rows = await tx.db
    .selectFrom('orderReturns')
    .innerJoin('returnLines', 'returnId', 'id')
    .select(['id', 'lineId', 'qty'])
    .where('orderId', '=', order.id)
    .where('status', '!=', 'rejected')
    .where(sql<boolean>`not exists (select from platform_returns p where p.return_id = order_returns.id)`)
    .execute();
  const covers = (id: string) =>
    claimed.every(({ line, qty }) => rows.some((row) => row.id === id && row.lineId === line.id && row.qty >= qty));
  return rows.find(({ id }) => covers(id))?.id;
}

function openReturn(ctx: Context, userId: string, row: Claim): Promise<void> {
  const { claim } = row;
  return withWallet(ctx, userId, async (tx) => {
    const sale = await loadSale(tx, row.platformOrderId);
    const concerned = sale.orders.filter((order) => claimedLines(sale, order, claim).length > 0);
    const order = concerned.find(({ status }) => canMove(status, 'returned', 'staff'));
    // Our order may not have been marked as shipped yet.
    if (!order && concerned.some(isInWarehouse)) return;
    let returnId: string | undefined;
    for (const candidate of concerned) returnId ??= await twinOf(tx, candidate, claimedLines(sale, candidate, claim));
    const lines = (order ? claimedLines(sale, order, claim) : [])
      .map(({ line, qty }) => ({ id: line.id, qty: Math.min(qty, returnableQty(line)) }))
      .filter(({ qty }) => qty > 0);
    if (order && lines.length > 0) {
      returnId ??= await requestReturn(tx, order, { reason: claim.reason.slice(0, 500), lines, platformId: claim.id });
    }
    await changeClaim(tx, row, { returnId, isDone: !returnId });
  });
}

async function withdrawReturn(ctx: Context, orderId: string, returnId: string): Promise<void> {
  await withOrder(ctx, { id: orderId }, async (tx, _wallet, order) => {
    const stillOpen = await tx.db
      .selectFrom('orderReturns')
      .select('id')
      .where((is) => is.and({ id: returnId, status: 'requested' }))
      .executeTakeFirst();
    if (stillOpen) await rejectReturn(tx, order, returnId, 'Withdrawn or declined on the platform');
  });
}

/** Answers whether the platform could be reached. */
async function approve(ctx: Context, connection: Connection, row: Claim): Promise<boolean> {
  try {
    await connection.connector.approveReturn?.(shopOf(ctx, connection), row.claim);
    await changeClaim(ctx, row, { isDone: true });
    return true;
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    if (error.kind !== 'refused') await reportFailure(ctx, connection, error);
    const next = nextAttempt(ctx.config, row.attempts, error);
    await changeClaim(ctx, row, { ...next, isDone: next.attempts >= MOST_APPROVAL_ATTEMPTS });
    return error.kind === 'refused';
  }
}

/** Opens each claim here once, and approves it there once staff have confirmed it. */
export async function followReturns(ctx: Context, connection: Connection): Promise<void> {
  const rows = await ctx.db
    .selectFrom('platformReturns')
    .innerJoin('platformOrders as sale', 'sale.id', 'platformOrderId')
    .leftJoin('orderReturns as ours', 'ours.id', 'returnId')
    .selectAll('platformReturns')
    .select(['ours.status', 'ours.orderId'])
    .where('platformReturns.platform', '=', connection.platform)
    .where('platformReturns.shopId', '=', connection.shopId)
    .where('sale.userId', '=', connection.userId)
    .where(sql<boolean>`not is_done and (ours.status is distinct from 'requested' or claim ->> 'status' = 'withdrawn')`)
    .where('retryAt', '<=', new Date())
    .limit(MOST_PER_TURN)
    .execute();
  for (const row of rows) {
    const { claim, returnId, orderId } = row;
    if (!returnId && claim.status !== 'withdrawn') {
      await openReturn(ctx, connection.userId, row);
    } else if (row.status === 'confirmed' && claim.status === 'open') {
      if (!(await approve(ctx, connection, row))) return;
    } else {
      if (orderId && returnId && row.status === 'requested') await withdrawReturn(ctx, orderId, returnId);
      await changeClaim(ctx, row, { isDone: true });
    }
  }
}
