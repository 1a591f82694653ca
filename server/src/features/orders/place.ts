import { ApiError, invalidField, LIMITS, salePriceProblem, toDecimal, toMinor } from '@reseller/core';
import type { BodyOf, ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { SignedInUser } from '../../http/handlers.ts';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { violatedUnique } from '../../infra/db.ts';
import { assertSameRequest, hashRequest } from '../../infra/idempotency.ts';
import { lockWallet } from '../wallet/index.ts';
import { type Goods, lockGoods, shippingFor } from './goods.ts';
import { type DraftLine, goodsCostOf, openOrder } from './open.ts';
import type { OrderRow } from './order.ts';
import { waitingTotals } from './waiting.ts';

type OrderInput = BodyOf<'POST /orders'>;
type Placed = Pick<OrderRow, 'id' | 'number' | 'status'>;

interface Request {
  key: string;
  hash: string;
}

export async function placeOrder(
  ctx: Context,
  user: SignedInUser,
  input: OrderInput,
  key: string,
): Promise<ReplyOf<'POST /orders'>> {
  const request = { key, hash: hashRequest(input) };
  // A repeat is rare and can never succeed, as its key is unique, so its twin is looked for only after a refusal.
  const { id, number, status } = await placeNew(ctx, user, input, request).catch(async (error) => {
    const isRefused = error instanceof ApiError || violatedUnique(error);
    const earlier = isRefused && (await findEarlier(ctx, user.id, request));
    if (!earlier) throw error;
    return earlier;
  });
  return { id, number: String(number), source: 'app', status };
}

function placeNew(ctx: Context, user: SignedInUser, input: OrderInput, request: Request): Promise<Placed> {
  const variantIds = input.lines.map(({ variantId }) => variantId);
  return transaction(ctx, async (tx) => {
    // One round trip, which takes the locks in the order written.
    const [wallet, goods] = await Promise.all([lockWallet(tx, user.id), lockGoods(tx, user.id, variantIds)]);
    const lines = draftLines(input, goods, user);
    const shipping = shippingFor(lines);
    const amount = goodsCostOf(lines) + shipping;
    if (input.expectedAmount && toMinor(input.expectedAmount) !== amount) {
      throw new ApiError('price_changed', `The order now comes to ${toDecimal(amount)}`, { expectedAmount: 'invalid' });
    }
    if (wallet.balance < amount && (await waitingTotals(tx, user.id)).count >= LIMITS.waitingAppOrders) {
      throw new ApiError(
        'too_many_waiting_orders',
        `${LIMITS.waitingAppOrders} orders are waiting for balance already`,
      );
    }
    // Goods with no sale price are the member's own purchase, which neither earns nor loses.
    const parcelCost = lines.some(({ isResale }) => isResale) ? shipping : 0n;
    return openOrder(tx, wallet, { lines, shipping, parcelCost, recipient: input.recipient, request });
  });
}

async function findEarlier(ctx: Context, userId: string, request: Request): Promise<Placed | undefined> {
  const [earlier] = await rowsOf(
    ctx,
    sql<Placed & { requestHash: string }>`
      select id, number, status, request_hash from orders where user_id = ${userId} and request_key = ${request.key}`,
  );
  if (earlier) assertSameRequest(earlier.requestHash === request.hash);
  return earlier;
}

/** Lines that name the same variant become one. */
function draftLines(input: OrderInput, goodsById: Map<string, Goods>, user: SignedInUser) {
  const lines = new Map<string, DraftLine & { isResale: boolean }>();
  for (const [index, { variantId, qty, salePrice: typedPrice }] of input.lines.entries()) {
    const goods = goodsById.get(variantId);
    if (!goods?.isActive) throw invalidField(`lines.${index}.variantId`, 'not_found', 'is not on sale');
    const line = lines.get(variantId) ?? { ...goods, qty: 0, revenue: 0n, commission: 0n, isResale: false };
    lines.set(variantId, line);
    line.qty += qty;
    if (line.qty > goods.stock) {
      const fields = { [`lines.${index}.qty`]: 'out_of_stock' } as const;
      throw new ApiError('out_of_stock', `Only ${goods.stock} of ${goods.name} can be ordered`, fields);
    }
    const problem =
      typedPrice && (user.role === 'reseller' ? salePriceProblem(toMinor(typedPrice), goods.unitCost) : 'unexpected');
    if (problem)
      throw invalidField(`lines.${index}.salePrice`, problem, "is a reseller's, up to 100 times the reseller price");
    const salePrice = typedPrice ? toMinor(typedPrice) : goods.storePrice;
    line.revenue += (salePrice ?? goods.unitCost) * BigInt(qty);
    line.isResale ||= salePrice !== null;
  }
  return [...lines.values()];
}
