import { ApiError, invalidField, toMinor } from '@reseller/core';
import { sql } from 'kysely';
import type { Call } from '../../http/handlers.ts';
import { CHORES, type Context, type Job } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { hashRequest } from '../../infra/idempotency.ts';
import { doubtAvailability, providerOf } from './gateway.ts';
import { cardUnavailable, PAYMENT_PATHS, type PaymentProvider, type Verdict } from './provider.ts';
import {
  changeTopUp,
  creditTopUp,
  findTwin,
  missingTopUp,
  saveTopUp,
  selectTopUps,
  type TopUp,
  type TopUpRequest,
  toReply,
  withTopUp,
} from './top-up.ts';

const MINUTE_MS = 60_000;
const SHORTEST_CHECK_WAIT_MS = 2 * MINUTE_MS;
/** A payment page lasts 30 minutes. */
const SESSION_OVER_MS = 35 * MINUTE_MS;
/** iyzico's page can also take a bank transfer, for which its example allows five days. */
const STOP_CHECKING_FAILED_MS = 14 * 24 * 60 * MINUTE_MS;
/** iyzico answers about 100 such questions a minute, and buyers who come back need theirs. */
const CHECKS_PER_MINUTE = 50;

export const resultPath = ({ id }: TopUp): string => `${PAYMENT_PATHS.result}/${id}`;

export const getByPaymentRef = (ctx: Context, paymentRef: string): Promise<TopUp> =>
  selectTopUps(ctx).where('paymentRef', '=', paymentRef).executeTakeFirstOrThrow(missingTopUp);

export async function startCardTopUp(ctx: Context, call: Call<'POST /top-ups/cards'>) {
  const request = { userId: call.user.id, requestKey: call.idempotencyKey, requestHash: hashRequest(call.body) };
  const topUp = (await findTwin(ctx, request)) ?? (await openSession(ctx, call, request));
  return { ...toReply(topUp), paymentUrl: topUp.paymentUrl ?? ctx.publicUrl() + resultPath(topUp) };
}

/** The session is made before its row. One whose row is never saved is never shown, so it cannot be paid. */
async function openSession(ctx: Context, call: Call<'POST /top-ups/cards'>, request: TopUpRequest): Promise<TopUp> {
  const provider = providerOf(ctx);
  if (!provider) throw cardUnavailable();
  const { currency, platform, ...buyer } = await ctx.db
    .selectFrom('users as u')
    .innerJoin('sessions as s', 's.userId', 'u.id')
    .select(['u.id', 'username', 'email', 'locale', 'currency', 'platform'])
    .where('s.id', '=', call.user.sessionId)
    .executeTakeFirstOrThrow();
  const [id, amount] = [newId(), toMinor(call.body.amount)];
  const session = await provider
    .createSession({ topUpId: id, amount, currency, buyer: { ...buyer, ip: call.clientAddress() } })
    .catch((error) => {
      doubtAvailability(ctx);
      throw error;
    });
  const topUp = { ...request, id, amount, method: 'card' as const, startedOnPhone: platform !== 'web' };
  if ('refusal' in session) return saveTopUp(ctx, { ...topUp, status: 'failed', reason: session.refusal });
  const nextCheckAt = new Date(ctx.now().getTime() + SHORTEST_CHECK_WAIT_MS);
  return saveTopUp(ctx, { ...topUp, ...session, status: 'pending', nextCheckAt });
}

/**
 * Where a confirmation, a returning buyer and the sweep all end. A payment is credited once, even to a top-up that had
 * failed, since a buyer may try another card on the same page. A refusal never undoes a payment.
 */
export async function settle(ctx: Context, verdict: Verdict): Promise<void> {
  await withTopUp(ctx, await getByPaymentRef(ctx, verdict.paymentRef), async (tx, topUp, wallet) => {
    if (verdict.outcome === 'paid') {
      await assertMatches(tx, topUp, verdict);
      const { amount, paymentId } = verdict;
      if (topUp.status !== 'paid') await creditTopUp(tx, topUp, wallet, { amount, paymentId, ref: paymentId });
    } else if (verdict.outcome === 'refused' && topUp.status === 'pending') {
      await changeTopUp(tx, topUp, { status: 'failed', reason: verdict.reason });
    } else if (verdict.outcome === 'in_review' && topUp.status === 'failed') {
      await changeTopUp(tx, topUp, { status: 'pending', reason: null, nextCheckAt: topUp.nextCheckAt ?? tx.now() });
    }
  });
}

async function assertMatches(ctx: Context, topUp: TopUp, paid: Extract<Verdict, { outcome: 'paid' }>): Promise<void> {
  const { currency } = await ctx.db
    .selectFrom('users')
    .select('currency')
    .where('id', '=', topUp.userId)
    .executeTakeFirstOrThrow();
  if (paid.topUpId === topUp.id && paid.amount === topUp.amount && paid.currency === currency) return;
  ctx.log.warn({ topUpId: topUp.id, paymentId: paid.paymentId }, 'a card payment does not match its top-up');
  throw invalidField('amount', 'invalid', 'and its currency must be those of the top-up that is named');
}

/** Asks about confirmations that never arrived. Each wait is half the top-up's age, so old ones cost little. */
export const sweepCardPayments: Job = {
  name: 'sweep-card-payments',
  lane: CHORES,
  everyMs: () => MINUTE_MS,
  async run(ctx, _, stopping) {
    const provider = providerOf(ctx);
    if (!provider) return;
    const due = await selectTopUps(ctx)
      .where('nextCheckAt', '<=', ctx.now())
      .orderBy('nextCheckAt')
      .limit(CHECKS_PER_MINUTE)
      .execute();
    for (const topUp of due) {
      if (stopping.aborted) return;
      try {
        await checkPayment(ctx, provider, topUp);
      } catch (err) {
        if (!(err instanceof ApiError)) throw err;
        ctx.log.warn({ err, topUpId: topUp.id }, 'could not settle a card payment');
        if (err.code === 'card_unavailable') return;
      }
    }
  },
};

async function checkPayment(ctx: Context, provider: PaymentProvider, { id, paymentRef, createdAt }: TopUp) {
  if (!paymentRef) return;
  const ageMs = ctx.now().getTime() - createdAt.getTime();
  const unpaidTopUp = ctx.db.updateTable('topUps').where('id', '=', id).where(sql<boolean>`status <> 'paid'`);
  await unpaidTopUp
    .set({ nextCheckAt: new Date(ctx.now().getTime() + Math.max(SHORTEST_CHECK_WAIT_MS, ageMs / 2)) })
    .execute();

  const verdict = await provider.handleConfirmation({ paymentRef });
  if (verdict.outcome === 'paid' || verdict.outcome === 'in_review') return settle(ctx, verdict);
  // While the page is open, a refusal may only mean that 3-D Secure is under way.
  if (ageMs < SESSION_OVER_MS) return;
  await settle(ctx, { reason: null, ...verdict, outcome: 'refused' });
  if (ageMs > STOP_CHECKING_FAILED_MS) await unpaidTopUp.set({ nextCheckAt: null }).execute();
}
