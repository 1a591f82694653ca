import { hash as digest, randomUUID } from 'node:crypto';
import { ApiError, invalidField } from '@reseller/core';
import argon2 from 'argon2';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../infra/context.ts';

/** OWASP's first choice for argon2id. The library's default takes over three times the memory for each sign-in. */
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export const hashPassword = (password: string): Promise<string> => argon2.hash(password, COST);

let decoyHash: Promise<string> | undefined;

/** Takes as long for an account that does not exist as for one that does. */
export async function isPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  return argon2.verify(passwordHash ?? (await decoyHash), password);
}

const WINDOW_SECONDS = 15 * 60;
const FAILURES_PER_LOGIN = 10;
const FAILURES_PER_ADDRESS = 100;

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : undefined;
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : String(parsed ?? address);
}

/**
 * Counts failed attempts by address, and by login from that address, never by login alone: a stranger could then lock
 * a member out. An attempt is counted before it is made, so that many at once cannot outrun the count.
 */
export async function throttled<T>(
  ctx: Context,
  login: string,
  address: string,
  attempt: () => Promise<T>,
): Promise<T> {
  const network = networkOf(address);
  const counters = [
    { key: network, points: FAILURES_PER_ADDRESS },
    { key: `${network} ${login}`, points: FAILURES_PER_LOGIN },
  ].map(({ key, points }) => ({
    key: digest('sha256', key),
    limiter: new RateLimiterPostgres({
      storeClient: ctx.pool,
      storeType: 'pool',
      tableName: 'password_attempts',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: WINDOW_SECONDS,
      points,
    }),
  }));
  const counted: typeof counters = [];
  const uncount = () => Promise.all(counted.map(({ key, limiter }) => limiter.reward(key)));
  try {
    for (const counter of counters) {
      counted.push(counter);
      await counter.limiter.consume(counter.key);
    }
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    await uncount();
    throw new ApiError(
      'too_many_requests',
      `Too many attempts; try again in ${Math.ceil(refusal.msBeforeNext / 60_000)} min`,
    );
  }
  const result = await attempt();
  await uncount();
  return result;
}

/** For a signed-in user who must show their password again. */
export function confirmPassword(ctx: Context, userId: string, address: string, field: string, password: string) {
  return throttled(ctx, userId, address, async () => {
    const user = await ctx.db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst();
    if (!(await isPassword(user?.passwordHash, password))) throw invalidField(field, 'wrong_password', 'is wrong');
  });
}
