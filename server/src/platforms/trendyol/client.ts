import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import type { PlatformRequest, Quota, Reply } from '../http.ts';
import { basicAuth, refusal } from '../replies.ts';

export type Keys = { sellerId: string; apiKey: string; apiSecret: string };
export type TrendyolShop = Shop<Keys>;

const perTenSeconds = (limit: number): Quota => ({ limit, perMs: 10_000 });

/**
 * The lowest seller tier, since no call reveals the tier. Each figure meets both its group's allowance a minute and
 * the cap of 50 calls to one endpoint in ten seconds. The first three share a group of 1,000 a minute.
 */
export const quotas = {
  listings: perTenSeconds(50),
  batches: perTenSeconds(50),
  taxonomy: perTenSeconds(50),
  productWrites: perTenSeconds(33),
  offers: perTenSeconds(50),
  orders: { limit: 30, perMs: 60_000 },
  packageStatus: perTenSeconds(50),
  unsupplied: perTenSeconds(16),
  labels: perTenSeconds(16),
  claims: perTenSeconds(50),
  claimApprovals: { limit: 5, perMs: 60_000 },
} satisfies Record<string, Quota>;

/** `{seller}` in the path stands for the seller's id. */
type Call = Pick<PlatformRequest, 'method' | 'query' | 'json' | 'repeatable'> & {
  path: string;
  quota: keyof typeof quotas;
};

export function send({ http, keys }: TrendyolShop, { path, quota, ...request }: Call): Promise<Reply> {
  return http.send({
    ...request,
    url: `https://apigw.trendyol.com/integration${path.replace('{seller}', encodeURIComponent(keys.sellerId))}`,
    headers: {
      authorization: basicAuth(keys.apiKey, keys.apiSecret),
      'user-agent': `${keys.sellerId} - SelfIntegration`,
    },
    quotas: [quota],
  });
}

const Failure = type({
  'errors?': type({ 'message?': 'string | null' }).array().or('null'),
  'message?': 'string | null',
  'exception?': 'string | null',
  'error?': 'string | null',
});

export function messageOf({ json, status }: Reply): string {
  const { errors, message, exception, error } = Failure.allows(json) ? json : {};
  return errors?.[0]?.message?.trim() || message || exception || error || `Trendyol answered HTTP ${status}`;
}

/** Trendyol's own words for wrong keys are a code that means nothing to a seller. */
const KEYS_ADVICE = 'Trendyol did not accept this seller ID, API key and API secret.';

export function bodyOf(reply: Reply): unknown {
  if (reply.ok) return reply.json;
  throw refusal(reply, reply.status === 401 ? `${KEYS_ADVICE} (${messageOf(reply)})` : messageOf(reply));
}

export const call = async (shop: TrendyolShop, request: Call): Promise<unknown> => bodyOf(await send(shop, request));

/** For lists, where Trendyol may answer 404 in place of an empty page. */
export async function callList(shop: TrendyolShop, request: Call): Promise<unknown> {
  const reply = await send(shop, request);
  return reply.status === 404 ? { content: [] } : bodyOf(reply);
}
