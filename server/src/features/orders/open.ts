import { type Minor, type PlatformId, sumOf } from '@reseller/core';
import { sql } from 'kysely';
import { rowOf, type Tx, tell } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { moveStock } from '../inventory/index.ts';
import type { Wallet } from '../wallet/index.ts';
import type { Goods } from './goods.ts';
import { holdsStock } from './order.ts';
import { debit } from './payments.ts';
import type { Recipient } from './tables.ts';

export interface DraftLine extends Goods {
  qty: number;
  revenue: Minor;
  commission: Minor;
}

export interface OrderDraft {
  /** One for each variant, whose rows the caller has locked. */
  lines: DraftLine[];
  shipping: Minor;
  parcelCost: Minor;
  recipient: Recipient;
  request?: { key: string; hash: string };
  sale?: { platform: PlatformId; number: string; shipBy: Date | null };
}

export const goodsCostOf = (lines: { unitCost: Minor; qty: number }[]): Minor =>
  sumOf(lines.map(({ unitCost, qty }) => unitCost * BigInt(qty)));

/** Every order begins here: debited and new if the balance covers it, waiting if not. */
export async function openOrder(
  tx: Tx,
  wallet: Wallet,
  { lines, shipping, parcelCost, recipient, request, sale }: OrderDraft,
) {
  const id = newId();
  const goods = goodsCostOf(lines);
  const isPaid = wallet.balance >= goods + shipping;
  const status = isPaid ? 'new' : 'awaiting_balance';
  const platform = sale?.platform ?? null;
  const column = <Key extends keyof DraftLine>(key: Key) => lines.map((line) => line[key]);
  const { number } = await rowOf(
    tx,
    sql<{ number: number }>`
      with placed as (
        insert into orders (id, user_id, request_key, request_hash, platform, platform_number, ship_by, unsent_to_platform,
          status, goods, shipping, parcel_cost, debited, recipient, goods_text, created_at, moved_at)
        select ${id}, ${wallet.userId}, ${request?.key ?? null}, ${request?.hash ?? null}, ${platform}, ${sale?.number ?? null},
          ${sale?.shipBy ?? null}, ${isPaid && platform !== null}, ${status}, ${goods}, ${shipping}, ${parcelCost},
          ${isPaid ? goods + shipping : 0n}, ${JSON.stringify(recipient)}, ${lines.map(({ name, sku }) => `${name} ${sku}`).join(' ')},
          at, at
        from cast(${tx.now()} as timestamptz) as at
        returning id, number, status, created_at
      ), lines as (
        insert into order_lines (order_id, id, variant_id, product_id, name, qty, unit_cost, revenue, commission)
        select placed.id, line.* from placed, unnest(
          ${lines.map(() => newId())}::uuid[], ${column('variantId')}::uuid[], ${column('productId')}::uuid[], ${column('name')}::text[],
          ${column('qty')}::integer[], ${column('unitCost')}::bigint[], ${column('revenue')}::bigint[], ${column('commission')}::bigint[]
        ) as line
      ), event as (
        insert into order_events (order_id, kind, status, at) select id, 'status', status, created_at from placed
      )
      select number from placed`,
  );
  if (isPaid) debit(tx, wallet, { id, number }, goods + shipping);
  if (holdsStock({ status, platform })) moveStock(tx, 'reserve', lines);
  tell(tx, wallet.userId, { type: 'order', id });
  return { id, number, status } as const;
}
