import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest, Quota, Reply } from '../http.ts';
import { refusal } from '../replies.ts';

export type Keys = { appKey: string; appSecret: string; shipmentTemplate: string };
export type N11Shop = Shop<Keys>;

export const HOST = 'https://api.n11.com';

/** n11 takes a burst for an attack and suspends the address, which would stop every shop. */
export const quotas = { calls: { limit: 1, perMs: 200, scope: 'ip' } } satisfies Record<string, Quota>;

const INVALID_REQUEST = /TASK_ERR_00[068]|(ConstraintViolation|IllegalArgument|MissingRequestHeader)Exception/;

/** A request that n11 finds invalid is answered with HTTP 500. */
export const isRefusal = ({ status, text }: Reply): boolean => status === 500 && INVALID_REQUEST.test(text);

export const throttleWaitMs = ({ text }: Reply) => (text.includes('accessLimit.reached') ? 60_000 : undefined);

/** Wrong keys come as HTTP 400 from the order service, and as HTTP 200 over SOAP. */
export const failureOf = (reply: Reply, message: string | null | undefined): PlatformError =>
  reply.text.includes('SELLER_API.authenticationFailed')
    ? new PlatformError('auth', message || 'Authentication failed')
    : refusal(reply, message);

const Failure = type({ 'message?': 'string | null', 'errorMessage?': 'string | null' });

function messageOf({ json, text, headers }: Reply): string | null | undefined {
  if (Failure.allows(json)) return json.errorMessage || json.message;
  return String(headers['content-type']).startsWith('text/plain') ? text : undefined;
}

type Call = Pick<PlatformRequest, 'method' | 'query' | 'json' | 'repeatable'>;

export async function call({ http, keys }: N11Shop, path: string, request: Call = {}): Promise<unknown> {
  const headers = { appkey: keys.appKey, appsecret: keys.appSecret };
  const reply = await http.send({ ...request, url: HOST + path, headers, quotas: ['calls'] });
  if (!reply.ok) throw failureOf(reply, messageOf(reply));
  return reply.json;
}
