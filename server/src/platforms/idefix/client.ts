import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest, Quota } from '../http.ts';
import { refusal } from '../replies.ts';

export type Keys = { apiKey: string; apiSecret: string; vendorId: string };

const API = 'https://merchantapi.idefix.com';
export const PAGE_SIZE = 100;
const MOST_PAGES = 2000;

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
export async function callOrRefusal(...request: Parameters<typeof call>): Promise<unknown> {
  try {
    return await call(...request);
  } catch (error) {
    if (error instanceof PlatformError && error.kind === 'refused') return error;
    throw error;
  }
}

/** The largest `limit` is not known, so a short page is not the end: only an empty one or the stated count is. */
export async function* pagesOf<Row>(
  shop: Shop<Keys>,
  path: string,
  query: PlatformRequest['query'],
  readPage: (reply: unknown) => { items: Row[] | null; pageCount?: number },
): AsyncGenerator<Row[]> {
  for (let page = 1; page <= MOST_PAGES; page++) {
    const { items, pageCount } = readPage(await call(shop, path, { query: { ...query, page, limit: PAGE_SIZE } }));
    if (!items?.length) return;
    yield items;
    if (pageCount !== undefined && page >= pageCount) return;
  }
  throw new PlatformError('unreadable', 'The list is too long to read');
}
