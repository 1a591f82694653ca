import { type ApiClient, ApiError, createApiClient, type ErrorCode } from '@reseller/core';
import type { Journal } from './journal.ts';
import { until } from './until.ts';

/** A request with no answer in this long has hung. */
const HANG_MS = 30_000;

/** Answers undefined when the outcome is unknown: the server was not reached, or said that it is unavailable. */
export type Attempt = <T>(request: (api: ApiClient) => Promise<T>) => Promise<T | undefined>;

export interface Client {
  /** Sends the same request again, to each API in turn, until it is answered or refused. */
  api: ApiClient;
  attempt: Attempt;
}

export function clientOf(urls: string[], journal: Journal, token?: string): Client {
  let turn = 0;

  const attempt: Attempt = async (request) => {
    const api = createApiClient(urls[turn++ % urls.length] ?? '', () => token);
    const signal = AbortSignal.timeout(HANG_MS);
    const timed = (route: never, input?: object) => api(route, { ...input, signal } as never);
    const startedAt = performance.now();
    try {
      const reply = await request(timed as ApiClient);
      journal.count('answers', 'ok');
      journal.took('answer', startedAt);
      return reply;
    } catch (error) {
      if (signal.aborted) throw new Error('A request hung');
      const code = error instanceof ApiError ? error.code : 'unreached';
      journal.count('answers', code);
      if (code === 'unavailable') journal.took('unavailable', startedAt);
      else if (code !== 'unreached') throw error;
      return undefined;
    }
  };

  const api = (route: never, input: never) =>
    until(`${route} is answered`, () => attempt((once) => once(route, input)));
  return { api: api as ApiClient, attempt };
}

/** For `.catch`: these refusals are a fair answer, and any other is a problem. */
export const unless =
  (...codes: ErrorCode[]) =>
  (error: unknown): null => {
    if (error instanceof ApiError && codes.includes(error.code)) return null;
    throw error;
  };
