import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest, Quota, Reply } from '../http.ts';
import { basicAuth, read, refusal } from '../replies.ts';

export type Keys = { clientId: string; clientSecret: string };

const API = 'https://isortagimapi.pazarama.com';
const TOKEN_URL = 'https://isortagimgiris.pazarama.com/connect/token';
const RENEW_EARLY_S = 300;
const WRITE_GAP_MS = 10_000;

/** Only the gaps between writes are published. The limits on reads are those that a live shop is known to bear. */
export const quotas = {
  token: { limit: 30, perMs: 60_000 },
  create: { limit: 1, perMs: WRITE_GAP_MS },
  offers: { limit: 1, perMs: WRITE_GAP_MS },
  orders: { limit: 60, perMs: 60_000 },
  reads: { limit: 30, perMs: 60_000 },
} satisfies Record<string, Quota>;

type Call = { path: string; quota: keyof typeof quotas } & Omit<PlatformRequest, 'url' | 'quotas' | 'headers'>;

const envelope = type({ 'success?': 'boolean', 'message?': 'string | null', 'userMessage?': 'string | null' });
const grant = type({
  'data?': type({ accessToken: 'string', 'expiresIn?': 'number' }).or('null'),
  'access_token?': 'string',
  'expires_in?': 'number',
});

/** Undefined when all went well. A failure may come as HTTP 200, and a success may carry a message. */
function complaintIn(reply: Reply): string | undefined {
  const body = envelope(reply.json);
  if (body instanceof type.errors) return reply.ok ? undefined : '';
  return reply.ok && body.success !== false ? undefined : body.userMessage || body.message || '';
}

export function throttleWaitMs(reply: Reply): number | undefined {
  const isTooSoon = /\d saniye|çok fazla istek|istek limit|too many|rate limit/i.test(complaintIn(reply) ?? '');
  return isTooSoon && reply.status !== 429 ? WRITE_GAP_MS : undefined;
}

function accessToken(shop: Shop<Keys>): Promise<string> {
  return shop.remember('token', async () => {
    const reply = await shop.http.send({
      method: 'POST',
      url: TOKEN_URL,
      headers: {
        authorization: basicAuth(shop.keys.clientId, shop.keys.clientSecret),
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: 'grant_type=client_credentials&scope=merchantgatewayapi.fullaccess',
      quotas: ['token'],
      repeatable: true,
    });
    const complaint = complaintIn(reply);
    // Wrong keys are answered with HTTP 400.
    if (complaint !== undefined) throw new PlatformError('auth', refusal(reply, complaint).message);
    const { data, access_token, expires_in } = read(grant, reply.json);
    const value = data?.accessToken ?? access_token;
    if (!value) throw new PlatformError('unreadable', 'Pazarama sent no token');
    return { value, ttlMs: ((data?.expiresIn ?? expires_in ?? 3600) - RENEW_EARLY_S) * 1000 };
  });
}

export const forgetToken = (shop: Shop<Keys>) => shop.forget('token');

/** Answers with the whole envelope of a success. */
export async function call(shop: Shop<Keys>, { path, quota, ...request }: Call): Promise<unknown> {
  async function send() {
    const headers = { authorization: `Bearer ${await accessToken(shop)}` };
    return shop.http.send({ ...request, url: API + path, headers, quotas: [quota] });
  }
  let reply = await send();
  if (reply.status === 401) {
    forgetToken(shop);
    reply = await send();
  }
  const complaint = complaintIn(reply);
  if (complaint !== undefined) throw refusal(reply, complaint);
  if (reply.json === undefined) throw new PlatformError('unreadable', "The platform's answer was not JSON");
  return reply.json;
}

/** For `catch`, where a refusal is an answer, as about a batch that has expired. */
export function unlessRefused(error: unknown): undefined {
  if (!(error instanceof PlatformError) || error.kind !== 'refused') throw error;
}
