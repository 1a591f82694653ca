import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import type { PlatformRequest, Quota, Reply } from '../http.ts';
import { read, refusal } from '../replies.ts';

export type Keys = { apiKey: string; sellerId: string };

const API = 'https://apis.ciceksepeti.com/api/v1';
const ATTEMPTS = 3;

export const quotas = {
  // No limit is published for the category calls.
  taxonomy: { limit: 2, perMs: 1000 },
  products: { limit: 1, perMs: 5000 },
  create: { limit: 1, perMs: 5000 },
  offers: { limit: 1, perMs: 1000 },
  batch: { limit: 5, perMs: 1000 },
  orders: { limit: 1, perMs: 5000 },
  cargo: { limit: 1, perMs: 5000 },
  returns: { limit: 1, perMs: 5000 },
} satisfies Record<string, Quota>;

type Endpoint = { path: string; quota: keyof typeof quotas } & Pick<PlatformRequest, 'method' | 'repeatable'>;
type Content = Pick<PlatformRequest, 'query' | 'json'>;

/** The platform spells one key in several cases, so readers name theirs in lower case. */
export const anyCase = type('object').pipe((row) =>
  Object.fromEntries(Object.entries(row).map(([key, value]) => [key.toLowerCase(), value])),
);

const failure = anyCase.to({ message: 'string' });

function failureOf(reply: Reply): PlatformError {
  const isPage = reply.text.trimStart().startsWith('<');
  if (isPage && reply.status === 403) {
    return new PlatformError('unavailable', "Çiçeksepeti blocks this server's address. It may need one in Türkiye");
  }
  const body = failure(reply.json);
  const plainText = isPage || reply.json !== undefined ? '' : reply.text;
  const message = body instanceof type.errors ? plainText : body.message;
  if (!message.includes('Limit aşımı')) return refusal(reply, message);
  const [, count = '5', unit] = /Kalan Süre:\s*(\d+)\s*(dakika)?/.exec(message) ?? [];
  return new PlatformError('throttled', message, Number(count) * (unit ? 60_000 : 1000));
}

export async function callOnce({ http, keys }: Shop<Keys>, { path, quota, ...request }: Endpoint & Content) {
  const headers = { 'x-api-key': keys.apiKey, 'user-agent': keys.sellerId };
  const reply = await http.send({ ...request, url: API + path, headers, quotas: [quota] });
  if (!reply.ok) throw failureOf(reply);
  return reply.json;
}

/**
 * A throttled request counts as sent, and its twin is then refused for up to half an hour. So the shared client,
 * which would resend it unchanged, is not told of throttling, and `contentOf` words each attempt afresh.
 */
export async function call(shop: Shop<Keys>, endpoint: Endpoint, contentOf?: (isRetry: boolean) => Content) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await callOnce(shop, { ...endpoint, ...contentOf?.(attempt > 1) });
    } catch (error) {
      if (!(error instanceof PlatformError) || error.kind !== 'throttled' || attempt === ATTEMPTS) throw error;
      await shop.http.pause(quotas[endpoint.quota].perMs);
    }
  }
}

const anyObject = type('object');
const verdict = type({
  'isSuccess?': 'boolean | null',
  'message?': 'unknown',
  'validation?': 'unknown',
  'statusUpdateResponse?': 'unknown',
  'orderItems?': 'unknown',
});

/** Cargo and return replies hide `isSuccess: false` inside HTTP 200, at a depth that differs by call. */
function complaintsIn(reply: unknown): string[] {
  if (Array.isArray(reply)) return reply.flatMap(complaintsIn);
  if (reply == null) return [];
  const { isSuccess, message, validation, statusUpdateResponse, orderItems } = read(verdict, reply);
  const words = [message, validation].find((text) => typeof text === 'string') ?? 'Çiçeksepeti gave no reason';
  return [...(isSuccess === false ? [words] : []), ...complaintsIn([statusUpdateResponse, orderItems])];
}

/** Acts on an order. A refusal is handed back, since it may only mean that the act was done before. */
export async function act(shop: Shop<Keys>, endpoint: Endpoint, json: object): Promise<PlatformError | undefined> {
  const reply = await call(shop, endpoint, () => ({ json })).catch(caught('refused'));
  if (reply instanceof PlatformError) return reply;
  const [complaint] = complaintsIn(read(anyObject, reply));
  return complaint === undefined ? undefined : new PlatformError('refused', complaint);
}
