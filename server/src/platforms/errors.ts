/**
 * - `auth`: the keys are wrong or lack a right.
 * - `throttled`: nothing was done; try after `retryAfterMs`.
 * - `refused`: the platform understood, said no, and did nothing.
 * - `timeout`, `unavailable`, `unreadable`: a write may or may not have arrived.
 */
export type PlatformFailure = 'auth' | 'throttled' | 'refused' | 'timeout' | 'unavailable' | 'unreadable';

/** Its message is shown to the member, so it is the platform's own words where there are any. */
export class PlatformError extends Error {
  readonly kind: PlatformFailure;
  readonly retryAfterMs: number | undefined;

  constructor(kind: PlatformFailure, message: string, retryAfterMs?: number) {
    super(message);
    this.name = 'PlatformError';
    this.kind = kind;
    this.retryAfterMs = retryAfterMs;
  }
}

/** For `catch`: answers with a failure of one of these kinds, and throws any other again. */
export const caught =
  (...kinds: PlatformFailure[]) =>
  (error: unknown): PlatformError => {
    if (error instanceof PlatformError && kinds.includes(error.kind)) return error;
    throw error;
  };
