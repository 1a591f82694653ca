import { type Config, scaled } from '../../infra/config.ts';
import type { PlatformError } from '../../platforms/errors.ts';
import { HOUR_MS } from '../../platforms/time.ts';

/** This long from now, in the platform's time. */
export const after = (config: Config, ms: number): Date => new Date(Date.now() + scaled(config, ms));

/** Being throttled is no failed attempt: nothing was done, and the platform has said when to come back. */
export function nextAttempt(config: Config, attempts: number, failure: PlatformError) {
  if (failure.kind === 'throttled') return { attempts, retryAt: new Date(Date.now() + (failure.retryAfterMs ?? 0)) };
  return { attempts: attempts + 1, retryAt: after(config, Math.min(10_000 * 2 ** attempts, HOUR_MS)) };
}
