import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest, Quota, Reply } from '../http.ts';
import { basicAuth, read, refusal } from '../replies.ts';
import { type TokenGrant, withToken } from '../tokens.ts';

export type Keys = { clientId: string; clientSecret: string };

const API = 'https://isortagimapi.pazarama.com';
const TOKEN_URL = 'https://isortagimgiris.pazarama.com/connect/token';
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

const grantFor = ({ clientId, clientSecret }: Keys): TokenGrant => ({
  url: TOKEN_URL,
  headers: { authorization: basicAuth(clientId, clientSecret) },
  form: { grant_type: 'client_credentials', scope: 'merchantgatewayapi.fullaccess' },
  quotas: ['token'],
  lapsedStatus: 401,
  read(reply) {
    const complaint = complaintIn(reply);
    // Wrong keys are answered with HTTP 400.
    if (complaint !== undefined) throw new PlatformError('auth', refusal(reply, complaint).message);
    const { data, access_token, expires_in } = read(grant, reply.json);
    const token = data?.accessToken ?? access_token;
    if (!token) throw new PlatformError('unreadable', 'Pazarama sent no token');
    return { token, lifeS: data?.expiresIn ?? expires_in ?? 3600 };
  },
});

/** Answers with the whole envelope of a success. */
export async function call(shop: Shop<Keys>, { path, quota, ...request }: Call): Promise<unknown> {
  const reply = await withToken(shop, grantFor(shop.keys), (token) =>
    shop.http.send({ ...request, url: API + path, headers: { authorization: `Bearer ${token}` }, quotas: [quota] }),
  );
  const complaint = complaintIn(reply);
  if (complaint !== undefined) throw refusal(reply, complaint);
  if (reply.json === undefined) throw new PlatformError('unreadable', "The platform's answer was not JSON");
  return reply.json;
}
