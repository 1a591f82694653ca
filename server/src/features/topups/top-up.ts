import { type Minor, notFound, toDecimal } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { type Context, type Tx, tell } from '../../infra/context.ts';
import { newestFirstPage } from '../../infra/cursor.ts';
import type { Tables } from '../../infra/db.ts';
import { assertSameRequest } from '../../infra/idempotency.ts';
import { notify } from '../notifications/index.ts';
import { releaseWaitingOrders } from '../orders/index.ts';
import { moveMoney, type Wallet, withWallet } from '../wallet/index.ts';

export type TopUp = Selectable<Tables['topUps']>;
export type TopUpRequest = Pick<TopUp, 'userId' | 'requestKey' | 'requestHash'>;

export const missingTopUp = () => notFound('top-up');

export function toReply(topUp: TopUp): ReplyOf<'GET /top-ups/{id}'> {
  const { id, method, status, amount, credited, senderName, transferDate, reason, createdAt } = topUp;
  return {
    id,
    method,
    status,
    amount: toDecimal(amount),
    credited: credited === null ? null : toDecimal(credited),
    senderName,
    transferDate,
    hasReceipt: method === 'transfer',
    reason,
    createdAt: createdAt.toISOString(),
  };
}

export const selectTopUps = (ctx: Context) => ctx.db.selectFrom('topUps').selectAll();

export const listTopUps = (ctx: Context, userId: string, cursor: string | undefined) =>
  newestFirstPage(selectTopUps(ctx).where('userId', '=', userId), 'id', cursor, toReply);

export const getOwnTopUp = (ctx: Context, userId: string, id: string): Promise<TopUp> =>
  selectTopUps(ctx).where('id', '=', id).where('userId', '=', userId).executeTakeFirstOrThrow(missingTopUp);

/** What an earlier request under the same key made. */
export async function findTwin(ctx: Context, { userId, requestKey, requestHash }: TopUpRequest) {
  const twin = await selectTopUps(ctx)
    .where('userId', '=', userId)
    .where('requestKey', '=', requestKey)
    .executeTakeFirst();
  if (twin) assertSameRequest(twin.requestHash === requestHash);
  return twin;
}

/** Answers the twin instead, when one was saved while this request did its slow work. */
export function saveTopUp(ctx: Context, topUp: Omit<Insertable<Tables['topUps']>, 'createdAt'>): Promise<TopUp> {
  return withWallet(ctx, topUp.userId, async (tx) => {
    const twin = await findTwin(tx, topUp);
    if (twin) return twin;
    tell(tx, topUp.userId, { type: 'topup', id: topUp.id });
    const row = { ...topUp, createdAt: tx.now() };
    return tx.db.insertInto('topUps').values(row).returningAll().executeTakeFirstOrThrow();
  });
}

/** Hands `work` the top-up as it stands under its owner's wallet lock, so that decisions about it come one at a time. */
export function withTopUp<T>(
  ctx: Context,
  { id, userId }: TopUp,
  work: (tx: Tx, topUp: TopUp, wallet: Wallet) => Promise<T>,
): Promise<T> {
  return withWallet(ctx, userId, async (tx, wallet) => work(tx, await getOwnTopUp(tx, userId, id), wallet));
}

export async function changeTopUp(tx: Tx, topUp: TopUp, changes: Updateable<Tables['topUps']>): Promise<void> {
  await tx.db.updateTable('topUps').set(changes).where('id', '=', topUp.id).execute();
  tell(tx, topUp.userId, { type: 'topup', id: topUp.id });
}

/** The one way that a top-up reaches a balance. */
export async function creditTopUp(
  tx: Tx,
  topUp: TopUp,
  wallet: Wallet,
  { amount, ref, paymentId }: { amount: Minor; ref: string; paymentId?: string },
): Promise<void> {
  const status = topUp.method === 'card' ? 'paid' : 'approved';
  await changeTopUp(tx, topUp, { status, credited: amount, paymentId, reason: null, nextCheckAt: null });
  moveMoney(tx, wallet, { type: 'topup', amount, cause: `topup:${topUp.id}`, ref });
  await notify(tx, topUp.userId, { kind: 'topup_credited', params: { amount: toDecimal(amount) }, targetId: topUp.id });
  await releaseWaitingOrders(tx, wallet);
}
