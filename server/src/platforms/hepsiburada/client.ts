import { type } from 'arktype';
import type { ListingRef, Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest, Quota, Reply } from '../http.ts';
import { allRows, numberedPages } from '../paging.ts';
import { basicAuth, read, refusal } from '../replies.ts';

export type Keys = { merchantId: string; serviceKey: string; integratorName: string };
export type HepsiburadaShop = Shop<Keys>;

export const quotas = {
  /** Published figures differ; these are under the lowest. */
  catalog: { limit: 170, perMs: 60_000, scope: 'ip' },
  attributeValues: { limit: 45, perMs: 60_000, scope: 'ip' },
  /** No figure is published. */
  listing: { limit: 10, perMs: 1000 },
  /** One price and one stock upload in each of the ten seconds that Hepsiburada advises. */
  uploads: { limit: 12, perMs: 60_000 },
  orders: { limit: 1000, perMs: 1000 },
} satisfies Record<string, Quota>;

const SERVICES = {
  catalog: 'https://mpop.hepsiburada.com/product/api',
  listing: 'https://listing-external.hepsiburada.com',
  orders: 'https://oms-external.hepsiburada.com',
};

const KEYS_ADVICE =
  'Hepsiburada refused the keys. Check the merchant id, the service key and the integrator name, and that they are ' +
  'for the live shop and not the test one. A newly authorised integrator starts working after about 2 hours.';

/** `{merchant}` in the path stands for the merchant id. */
type Call = Pick<PlatformRequest, 'method' | 'query' | 'json' | 'body' | 'repeatable'> & {
  path: string;
  alsoQuota?: keyof typeof quotas;
};

/** Hepsiburada upper-cases a SKU without saying so. */
export const merchantSkuOf = ({ sku }: Pick<ListingRef, 'sku'>): string => sku.toUpperCase();

export function throttleWaitMs({ status, headers }: Reply): number | undefined {
  // 406 is a daily allowance that has run out.
  if (status === 406) return 3_600_000;
  const resetSeconds = Number(headers['x-ratelimit-reset']);
  return status === 429 && resetSeconds > 0 ? Math.min(resetSeconds, 3600) * 1000 : undefined;
}

export function send(shop: HepsiburadaShop, service: keyof typeof SERVICES, { path, alsoQuota, ...request }: Call) {
  const { merchantId, serviceKey, integratorName } = shop.keys;
  return shop.http.send({
    ...request,
    url: SERVICES[service] + path.replace('{merchant}', encodeURIComponent(merchantId)),
    headers: { authorization: basicAuth(merchantId, serviceKey), 'user-agent': integratorName },
    quotas: alsoQuota ? [service, alsoQuota] : [service],
  });
}

const Failure = type({ 'message?': 'string | null', 'errors?': 'unknown' });
const Texts = type('string[]');

function messageOf({ json, text }: Reply): string | undefined {
  if (typeof json === 'string') return json;
  if (Failure.allows(json)) return json.message || (Texts.allows(json.errors) ? json.errors.join('; ') : undefined);
  return text.trimStart().startsWith('<') ? undefined : text.trim();
}

export function failureOf(reply: Reply): PlatformError {
  const failure = refusal(reply, messageOf(reply));
  // A refusal of the keys is often empty, and never says which of the three is wrong.
  return failure.kind === 'auth' ? refusal(reply, `${KEYS_ADVICE} (${failure.message})`) : failure;
}

export function bodyOf(reply: Reply): unknown {
  if (!reply.ok) throw failureOf(reply);
  return reply.json;
}

export const call = async (...request: Parameters<typeof send>): Promise<unknown> => bodyOf(await send(...request));

const envelope = type({ success: 'boolean', 'data?': 'unknown', 'totalPages?': 'number | null' });

/** The catalog reports failure inside HTTP 200, and may answer 403 to an address that called too often. */
function catalogBodyOf(reply: Reply) {
  if (reply.status === 403) throw new PlatformError('throttled', "Hepsiburada's catalog answered HTTP 403", 300_000);
  const body = read(envelope, bodyOf(reply));
  if (!body.success) throw failureOf(reply);
  return body;
}

export const callCatalog = async (shop: HepsiburadaShop, request: Call) =>
  catalogBodyOf(await send(shop, 'catalog', request));

export function catalogRows(shop: HepsiburadaShop, request: Call, size: number): Promise<unknown[]> {
  const pages = numberedPages(async (page) => {
    const { data, totalPages } = await callCatalog(shop, { ...request, query: { ...request.query, page, size } });
    const rows = read(type.unknown.array(), data ?? []);
    return { rows, isLast: totalPages ? page + 1 >= totalPages : rows.length < size };
  });
  return allRows(pages);
}
