import { setTimeout as sleep } from 'node:timers/promises';
import type { FormData } from 'undici';
import { ForbiddenAddressError } from '../infra/address-guard.ts';
import type { Outbound } from '../infra/outbound.ts';
import { PlatformError } from './errors.ts';
import { HOUR_MS } from './time.ts';

export interface Quota {
  limit: number;
  perMs: number;
  /** Counted for each seller unless the platform counts everything from our address together. */
  scope?: 'shop' | 'ip';
}

export interface PlatformRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  query?: Record<string, string | number | boolean | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
  /** Any other body. Its content type goes in `headers`, except for `FormData`. */
  body?: string | Buffer | FormData;
  /** Names from the connector's `quotas`. */
  quotas?: string[];
  /** Lets a request other than a GET be sent again after a 5xx or a dropped connection. */
  repeatable?: boolean;
}

export interface Reply {
  status: number;
  ok: boolean;
  headers: Record<string, string | string[] | undefined>;
  bytes: Buffer;
  text: string;
  /** Undefined when the body is not JSON. Integers too long for a number arrive as text. */
  json: unknown;
}

/** For a platform whose HTTP statuses do not mean what they usually do. */
export interface ReplyHooks {
  /** Recognises a throttled reply that is not a plain 429, and says how long to wait. */
  throttleWaitMs?(reply: Reply): number | undefined;
  /** Recognises a 5xx that is a refusal. It is not retried, and the connector words it like a 4xx. */
  isRefusal?(reply: Reply): boolean;
}

/** Answers with any reply that is not throttling or an outage; the connector words the rest. */
export interface PlatformHttp {
  send(request: PlatformRequest): Promise<Reply>;
  /** For a platform's own waits within one call, such as a job that ends in a second or two. */
  pause(ms: number): Promise<void>;
}

export interface PlatformHttpOptions {
  outbound: Outbound;
  /** Resolves when the named quota allows a call, or throws `throttled` when that is too far off. */
  awaitQuota(name: string): Promise<void>;
  hooks: ReplyHooks;
  /** How many times faster than life the platform's time runs: 1 everywhere but in the sandbox. */
  speed: number;
  timeoutMs: number;
  /** Blanked in every reply, since a platform may quote the keys that it was sent. */
  secrets: string[];
}

export const PLATFORM_TIMEOUT_MS = 20_000;
/** A longer wait is handed back, so that it holds no worker. */
export const LONGEST_WAIT_MS = 12_000;
/** Whatever a host asks for, a shop's orders and zeros are not left for longer. */
const LONGEST_RETRY_AFTER_MS = HOUR_MS;
const ATTEMPTS = 3;
const MAX_REPLY_BYTES = 64_000_000;
/** Shorter text turns up by chance in ordinary words, and in the data of a good reply. */
const SHORTEST_BLANKED = { inMessage: 5, inData: 12 };

export const blanked = (text: string, keys: string[], shortest = SHORTEST_BLANKED.inMessage): string =>
  keys
    .filter((key) => key.length >= shortest)
    .sort((a, b) => b.length - a.length)
    .reduce((rest, key) => rest.replaceAll(key, '••••'), text);

export function createPlatformHttp(options: PlatformHttpOptions): PlatformHttp {
  const backoffMs = (attempt: number) => (1000 * 2 ** attempt) / options.speed;

  function throttledForMs(reply: Reply, attempt: number): number | undefined {
    const platformMs = options.hooks.throttleWaitMs?.(reply);
    if (platformMs !== undefined) return Math.ceil(platformMs / options.speed);
    return reply.status === 429 ? (retryAfterMs(reply) ?? backoffMs(attempt)) : undefined;
  }

  async function attemptOnce(request: PlatformRequest, attempt: number): Promise<Reply> {
    for (const quota of request.quotas ?? []) await options.awaitQuota(quota);
    const reply = await exchange(options, request);
    const waitMs = throttledForMs(reply, attempt);
    if (waitMs !== undefined) throw new PlatformError('throttled', 'The platform asked us to slow down', waitMs);
    if (reply.status >= 500 && !options.hooks.isRefusal?.(reply)) {
      throw new PlatformError('unavailable', `The platform answered HTTP ${reply.status}`);
    }
    return reply;
  }

  return {
    pause: (ms) => sleep(ms / options.speed),
    async send(request) {
      const repeatable = request.repeatable ?? (request.method ?? 'GET') === 'GET';
      for (let attempt = 1; ; attempt++) {
        try {
          return await attemptOnce(request, attempt);
        } catch (error) {
          if (!(error instanceof PlatformError) || attempt === ATTEMPTS) throw error;
          const waitMs = error.retryAfterMs ?? backoffMs(attempt);
          const worthRetrying = error.kind === 'throttled' || (error.kind === 'unavailable' && repeatable);
          if (!worthRetrying || waitMs > LONGEST_WAIT_MS) throw error;
          await sleep(waitMs);
        }
      }
    },
  };
}

async function exchange(options: PlatformHttpOptions, request: PlatformRequest): Promise<Reply> {
  const { outbound, timeoutMs } = options;
  const url = URL.parse(request.url);
  if (!url) throw new PlatformError('refused', 'The address is not valid');
  for (const [name, value] of Object.entries(request.query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const isJson = request.json !== undefined;
  try {
    const { statusCode, headers, body } = await outbound.request(url, {
      method: request.method ?? 'GET',
      headers: {
        accept: 'application/json',
        ...(isJson && { 'content-type': 'application/json' }),
        ...request.headers,
      },
      body: isJson ? JSON.stringify(request.json) : (request.body ?? null),
      timeoutMs,
      maxReplyBytes: MAX_REPLY_BYTES,
    });
    const bytes = Buffer.from(await body.arrayBuffer());
    const ok = statusCode < 300;
    const secrets = [...options.secrets, request.headers?.authorization?.split(' ').at(-1) ?? ''];
    const text = blanked(new TextDecoder().decode(bytes), secrets, SHORTEST_BLANKED[ok ? 'inData' : 'inMessage']);
    return { status: statusCode, ok, headers, bytes, text, json: parseJson(text) };
  } catch (error) {
    throw failureOf(error, url, timeoutMs);
  }
}

/** Names the host only: a path or a library's message could hold a key. */
function failureOf(error: unknown, url: URL, timeoutMs: number): PlatformError {
  if (error instanceof ForbiddenAddressError) return new PlatformError('refused', error.message);
  const { name, code } = error as NodeJS.ErrnoException;
  if (name === 'TimeoutError') return new PlatformError('timeout', `No answer within ${timeoutMs / 1000} s`);
  if (code === 'UND_ERR_RES_EXCEEDED_MAX_SIZE') return new PlatformError('unreadable', 'The answer was too large');
  return new PlatformError('unavailable', `Could not reach ${url.host} (${code ?? name})`);
}

function retryAfterMs({ headers }: Reply): number | undefined {
  const seconds = Number(headers['retry-after']);
  return seconds > 0 ? Math.min(seconds * 1000, LONGEST_RETRY_AFTER_MS) : undefined;
}

/** Spelled out, since V8 then skips through a large reply ten times faster than for a counted repeat. */
const LONG_INTEGER = new RegExp('\\d'.repeat(16));

function keepLongIntegers(_key: string, value: unknown, context?: { source?: string }): unknown {
  return Number.isInteger(value) && !Number.isSafeInteger(value) ? context?.source : value;
}

function parseJson(text: string): unknown {
  try {
    // A reviver makes parsing many times slower, and most replies need none.
    return LONG_INTEGER.test(text) ? JSON.parse(text, keepLongIntegers) : JSON.parse(text);
  } catch {
    return undefined;
  }
}
