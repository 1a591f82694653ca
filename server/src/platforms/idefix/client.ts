import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { caught } from '../errors.ts';
import type { PlatformRequest, Quota } from '../http.ts';
import { numberedPages } from '../paging.ts';
import { refusal } from '../replies.ts';

export type Keys = { apiKey: string; apiSecret: string; vendorId: string };

const API = 'https://merchantapi.idefix.com';
export const PAGE_SIZE = 100;

/** No figure is published, and the limit is said to be tight. */
export const quotas = { calls: { limit: 1, perMs: 1000 } } satisfies Record<string, Quota>;

/** idefix answers wrong keys with a bare code. */
const KEYS_ADVICE = 'idefix did not accept this vendor ID, API key and API secret.';

const failure = type({ message: 'string' });

/** `{vendor}` in the path stands for the seller's id. */
export async function call(
  { http, keys }: Shop<Keys>,
  path: string,
  request: Pick<PlatformRequest, 'query' | 'json' | 'repeatable'> = {},
): Promise<unknown> {
  const reply = await http.send({
    ...request,
    method: request.json ? 'POST' : 'GET',
    url: API + path.replace('{vendor}', keys.vendorId),
    headers: { 'x-api-key': Buffer.from(`${keys.apiKey}:${keys.apiSecret}`).toString('base64') },
    quotas: ['calls'],
  });
  if (reply.ok) return reply.json;
  const error = refusal(reply, failure.allows(reply.json) ? reply.json.message : null);
  throw reply.status === 401 ? refusal(reply, `${KEYS_ADVICE} (${error.message})`) : error;
}

/** Hands a refusal back, where it is an answer: an expired batch, or an act that was done before. */
export const callOrRefusal = (...request: Parameters<typeof call>) => call(...request).catch(caught('refused'));

/** The largest `limit` is not known, so a short page is not the end: only an empty one or the stated count is. */
export function pagesOf<Row>(
  shop: Shop<Keys>,
  path: string,
  query: PlatformRequest['query'],
  readPage: (reply: unknown) => { items: Row[] | null; pageCount?: number },
): AsyncGenerator<Row[]> {
  return numberedPages(async (index) => {
    const page = index + 1;
    const { items, pageCount } = readPage(await call(shop, path, { query: { ...query, page, limit: PAGE_SIZE } }));
    return { rows: items ?? [], isLast: !items?.length || page >= (pageCount ?? Number.POSITIVE_INFINITY) };
  });
}
