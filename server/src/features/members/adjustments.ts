import { invalidField, toDecimal, toMinor } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import type { Context } from '../../infra/context.ts';
import { assertSameRequest } from '../../infra/idempotency.ts';
import { releaseWaitingOrders } from '../orders/index.ts';
import { moveMoney, withWallet } from '../wallet/index.ts';

export function adjustBalance(
  ctx: Context,
  userId: string,
  input: BodyOf<'POST /admin/users/{id}/adjustments'>,
  requestKey: string,
) {
  const amount = toMinor(input.amount);
  if (amount === 0n) throw invalidField('amount', 'invalid_amount', 'must not be 0');
  const cause = `adjustment:${userId}:${requestKey}`;
  return withWallet(ctx, userId, async (tx, wallet) => {
    const earlier = await tx.db
      .selectFrom('ledgerEntries')
      .select(['id', 'amount', 'ref'])
      .where('cause', '=', cause)
      .executeTakeFirst();
    if (earlier) assertSameRequest(earlier.amount === amount && earlier.ref === input.reason);
    const id = earlier?.id ?? moveMoney(tx, wallet, { type: 'adjustment', amount, cause, ref: input.reason });
    if (amount > 0n) await releaseWaitingOrders(tx, wallet);
    return { id, balance: toDecimal(wallet.balance) };
  });
}
