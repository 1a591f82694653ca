import { randomUUID } from 'node:crypto';
import { invalidField } from '@reseller/core';
import argon2 from 'argon2';
import type { Context } from '../../infra/context.ts';
import { passwordGuesses, throttled } from './throttle.ts';

/** OWASP's first choice for argon2id. The library's default takes over three times the memory for each sign-in. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export const hashPassword = (password: string): Promise<string> => argon2.hash(password, COST);

let decoyHash: Promise<string> | undefined;

/** Takes as long for an account that does not exist as for one that does. */
export async function isPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  return argon2.verify(passwordHash ?? (await decoyHash), password);
}

/** For a signed-in user who must show their password again. */
export function confirmPassword(ctx: Context, userId: string, address: string, field: string, password: string) {
  return throttled(ctx, passwordGuesses(userId, address), async () => {
    const user = await ctx.db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst();
    if (!(await isPassword(user?.passwordHash, password))) throw invalidField(field, 'wrong_password', 'is wrong');
  });
}
