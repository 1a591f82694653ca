import { ApiError, type Minor, notFound, toDecimal } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf, type Tx, tell, transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import type { EntryType } from './tables.ts';

/** A member's balance, under its row lock until the transaction ends. `balance` follows each move. */
export interface Wallet {
  readonly userId: string;
  balance: Minor;
}

export interface Move {
  type: EntryType;
  /** Negative takes money out. */
  amount: Minor;
  /** Names the one event that this answers, such as `order:{id}`. The database refuses it a second time. */
  cause: string;
  /** What the statement shows. */
  ref: string;
  orderId?: string;
}

export async function openWallet(tx: Tx, userId: string): Promise<void> {
  await tx.db.insertInto('wallets').values({ userId }).execute();
}

/**
 * Every change to a member's money or orders takes this lock first, so they happen one at a time and a repeated request
 * finds its twin finished. Other locks come after it: the member's orders, then variants by id.
 */
export async function lockWallet(tx: Tx, userId: string): Promise<Wallet> {
  const [wallet] = await rowsOf(
    tx,
    sql<Wallet>`select user_id, balance from wallets where user_id = ${userId} for no key update`,
  );
  if (!wallet) throw notFound('member');
  return wallet;
}

export const withWallet = <T>(ctx: Context, userId: string, work: (tx: Tx, wallet: Wallet) => T | Promise<T>) =>
  transaction(ctx, async (tx) => work(tx, await lockWallet(tx, userId)));

/** The only code that changes a balance. Answers the entry's id. */
export function moveMoney(tx: Tx, wallet: Wallet, { type, amount, cause, ref, orderId }: Move): string {
  if (wallet.balance + amount < 0n) {
    throw new ApiError('insufficient_balance', `The balance is only ${toDecimal(wallet.balance)}`, {
      amount: 'too_large',
    });
  }
  const id = newId();
  tx.send(sql`
    with moved as (
      update wallets
      set balance = balance + ${amount}, last_position = last_position + 1, last_entry_at = greatest(last_entry_at, ${tx.now()})
      where user_id = ${wallet.userId}
      returning *
    )
    insert into ledger_entries (user_id, position, balance_after, at, id, type, amount, cause, ref, order_id)
    select user_id, last_position, balance, last_entry_at, ${id}, ${type}, ${amount}, ${cause}, ${ref}, ${orderId ?? null}
    from moved`);
  wallet.balance += amount;
  tell(tx, wallet.userId, { type: 'wallet' });
  return id;
}
