import { setTimeout as sleep } from 'node:timers/promises';
import type { Config } from '../../infra/config.ts';
import type { Context } from '../../infra/context.ts';
import { iyzicoProvider } from './iyzico-provider.ts';
import { localProvider } from './local-provider.ts';
import type { PaymentProvider } from './provider.ts';

const TRUST_AN_ANSWER_MS = 30_000;
/** The screen that asks also shows the IBAN, which a silent gateway must not hold up. */
const PROBE_PATIENCE_MS = 4000;

const lastAnsweredAt = new WeakMap<Config, number>();

export const hasTestPage = ({ sandbox, iyzico }: Config): boolean => Boolean(sandbox && !iyzico);

/** Undefined where cards are not taken. */
export function providerOf(ctx: Context): PaymentProvider | undefined {
  if (hasTestPage(ctx.config)) return localProvider(ctx);
  return ctx.config.iyzico && iyzicoProvider(ctx, ctx.config.iyzico);
}

/** Asks the provider about a session that does not exist: any answer shows that it is up and takes our keys. */
export async function cardAvailability(ctx: Context): Promise<'available' | 'unreachable' | 'none'> {
  const provider = providerOf(ctx);
  if (!provider) return 'none';
  if (Date.now() - (lastAnsweredAt.get(ctx.config) ?? 0) < TRUST_AN_ANSWER_MS) return 'available';
  const probe = provider.handleConfirmation({ paymentRef: 'availability-check' }).then(
    () => lastAnsweredAt.set(ctx.config, Date.now()),
    () => undefined,
  );
  return (await Promise.race([probe, sleep(PROBE_PATIENCE_MS, undefined, { ref: false })]))
    ? 'available'
    : 'unreachable';
}

export const doubtAvailability = (ctx: Context): void => void lastAnsweredAt.delete(ctx.config);
