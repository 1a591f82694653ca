import { ApiError, invalidField } from '@reseller/core';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../infra/context.ts';
import { codeGuesses, throttled } from './throttle.ts';

const STEP_MS = 30_000;

export async function beginSecondFactor(ctx: Context, userId: string, username: string) {
  const totp = new TOTP({ issuer: 'Reseller', label: username, secret: new Secret() });
  const sealedSecret = ctx.keyring.seal(totp.secret.base32, userId);
  const stored = await ctx.db
    .insertInto('secondFactors')
    .values({ userId, sealedSecret })
    .onConflict((row) =>
      row.column('userId').doUpdateSet({ sealedSecret, lastStep: 0 }).where('secondFactors.enabled', '=', false),
    )
    .returning('userId')
    .executeTakeFirst();
  if (!stored) throw new ApiError('already_exists', 'A second factor is on; turn it off first');
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Accepts the code before and after the current one, for a phone whose clock is a little off, and each only once. */
async function useCode(ctx: Context, userId: string, code: string): Promise<boolean> {
  const factor = await ctx.db
    .selectFrom('secondFactors')
    .select('sealedSecret')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!factor) return false;
  const timestamp = Date.now();
  const totp = new TOTP({ secret: ctx.keyring.open(factor.sealedSecret, userId) });
  const token = code.replaceAll(' ', '');
  const drift = /^\d{6}$/.test(token) ? totp.validate({ token, timestamp, window: 1 }) : null;
  if (drift === null) return false;
  const lastStep = Math.floor(timestamp / STEP_MS) + drift;
  const { numUpdatedRows } = await ctx.db
    .updateTable('secondFactors')
    .set({ lastStep })
    .where('userId', '=', userId)
    .where('lastStep', '<', lastStep)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function requireCode(ctx: Context, userId: string, code: string, refusal: ApiError): Promise<void> {
  return throttled(ctx, codeGuesses(userId), async () => {
    if (!(await useCode(ctx, userId, code))) throw refusal;
  });
}

export async function switchSecondFactor(ctx: Context, userId: string, enabled: boolean, code: string): Promise<void> {
  await requireCode(ctx, userId, code, invalidField('code', 'invalid', 'is wrong or was already used'));
  if (enabled) await ctx.db.updateTable('secondFactors').set({ enabled }).where('userId', '=', userId).execute();
  else await removeSecondFactor(ctx, userId);
}

export async function removeSecondFactor(ctx: Context, userId: string): Promise<void> {
  await ctx.db.deleteFrom('secondFactors').where('userId', '=', userId).execute();
}
