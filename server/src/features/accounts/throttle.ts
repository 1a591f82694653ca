import { hash } from 'node:crypto';
import { ApiError } from '@reseller/core';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../infra/context.ts';

const WINDOW_SECONDS = 15 * 60;

interface Allowance {
  name: string;
  failures: number;
}

/** One IPv6 subscriber holds a whole /64. */
function networkOf(address: string): string {
  const parsed = ipaddr.isValid(address) ? ipaddr.process(address) : undefined;
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : String(parsed ?? address);
}

/** By address, and by login from that address. Never by login alone: a stranger could then lock a member out. */
export const passwordGuesses = (login: string, address: string): Allowance[] => [
  { name: networkOf(address), failures: 100 },
  { name: `${networkOf(address)} ${login}`, failures: 10 },
];

/** By account, since many addresses would soon find six digits. No stranger gets as far as the code. */
export const codeGuesses = (userId: string): Allowance[] => [{ name: `code ${userId}`, failures: 10 }];

/** An attempt is counted before it is made, so that many at once cannot outrun the count, and forgiven if it works. */
export async function throttled<T>(ctx: Context, allowances: Allowance[], attempt: () => Promise<T>): Promise<T> {
  const counters = allowances.map(({ name, failures }) => ({
    key: hash('sha256', name),
    limiter: new RateLimiterPostgres({
      storeClient: ctx.pool,
      storeType: 'pool',
      tableName: 'password_attempts',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: WINDOW_SECONDS,
      points: failures,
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
