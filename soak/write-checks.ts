import { sql } from 'kysely';
import { type Context, rowsOf } from '../server/src/infra/context.ts';
import type { Scene } from './scene.ts';

/** Says what differs, when something does. */
export const differ = (what: string, found: unknown, wanted: unknown): string[] =>
  String(found) === String(wanted) ? [] : [`${what} is ${found}, not ${wanted}`];

async function checkOrders({ db }: Context, { receipts }: Scene): Promise<string[]> {
  const rows = await db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderId', 'orders.id')
    .select(['orders.id', 'requestKey', 'variantId', 'qty'])
    .where('platform', 'is', null)
    .execute();
  const stored = Map.groupBy(rows, ({ requestKey }) => requestKey ?? '');
  const describe = ({ id, variantId, qty }: Omit<(typeof rows)[number], 'requestKey'>) =>
    `${id}: ${qty} of ${variantId}`;
  return [...new Set([...stored.keys(), ...receipts.orders.keys()])].flatMap((key) => {
    const receipt = receipts.orders.get(key);
    return differ(`The order of key ${key}`, stored.get(key)?.map(describe), receipt && describe(receipt));
  });
}

async function checkMoves({ db }: Context, { receipts }: Scene): Promise<string[]> {
  const events = await db
    .selectFrom('orderEvents')
    .select(['orderId', 'status'])
    .where('kind', 'in', ['status', 'sold_out', 'expired'])
    .execute();
  const stored = Map.groupBy(events, ({ orderId, status }) => `${orderId} to ${status}`);
  return receipts.moves.flatMap(({ orderId, status }) => {
    const move = `${orderId} to ${status}`;
    return differ(`The count of moves of ${move}`, stored.get(move)?.length ?? 0, 1);
  });
}

async function checkCredits({ db }: Context, { receipts, market }: Scene): Promise<string[]> {
  const entries = await db
    .selectFrom('ledgerEntries')
    .select(['userId', 'amount'])
    .where('type', '=', 'topup')
    .execute();
  const total = (credits: typeof entries, id: string) =>
    credits.reduce((sum, { userId, amount }) => (userId === id ? sum + amount : sum), 0n);
  return market.resellers.flatMap(({ id }) =>
    differ(`The credit of ${id}`, total(entries, id), total(receipts.credits, id)),
  );
}

async function checkPrices({ db }: Context, { market }: Scene): Promise<string[]> {
  const items = await db.selectFrom('storeItems').selectAll().execute();
  const stored = new Map(items.map(({ userId, productId, salePrice }) => [`${userId} ${productId}`, salePrice]));
  return market.resellers.flatMap(({ id, salePrices }) =>
    [...salePrices].flatMap(([productId, price]) =>
      differ(`The price of ${productId}`, stored.get(`${id} ${productId}`), price),
    ),
  );
}

async function checkVariants(ctx: Context, { market }: Scene): Promise<string[]> {
  const rows = await rowsOf(
    ctx,
    sql<{ id: string; cost: bigint; units: number }>`
      select v.id, v.reseller_price as cost, (v.stock + coalesce(taken.qty, 0))::int as units
      from variants v left join (
        select variant_id, sum(qty) as qty from order_lines l join orders o on o.id = l.order_id
        where o.status <> 'cancelled' and (o.status <> 'awaiting_balance' or o.platform is not null) group by variant_id
      ) taken on taken.variant_id = v.id`,
  );
  const stored = new Map(rows.map((row) => [row.id, row]));
  return market.variants.flatMap(({ id, cost, isScarce, received }) => [
    ...differ(`The cost of ${id}`, stored.get(id)?.cost, cost),
    ...(isScarce ? [] : differ(`The count of ${id}, sold and unsold,`, stored.get(id)?.units, received)),
  ]);
}

/** No acknowledged write is missing, and none was made twice. */
export async function checkWrites(ctx: Context, scene: Scene): Promise<string[]> {
  const checks = [checkOrders, checkMoves, checkCredits, checkPrices, checkVariants];
  return (await Array.fromAsync(checks, (check) => check(ctx, scene))).flat();
}
