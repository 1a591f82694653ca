import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest, Quota, Reply } from '../http.ts';
import { cursorPages } from '../paging.ts';
import { read, refusal } from '../replies.ts';
import { type TokenGrant, withToken } from '../tokens.ts';

export type Keys = { sellerId: string; clientId: string; clientSecret: string; refreshToken: string };
export type AmazonShop = Shop<Keys>;
type Request = Omit<PlatformRequest, 'url' | 'headers' | 'quotas'>;

export const MARKETPLACE_ID = 'A33AVAJ2PDY3EV';
const API = 'https://sellingpartnerapi-eu.amazon.com';
const TOKEN_URL = 'https://api.amazon.com/auth/o2/token';

/** Amazon refills a bucket; we count in windows. Two windows can meet, so each gets half the bucket. */
function bucket(perSecond: number, burst: number): Quota {
  const limit = Math.floor(burst / 2);
  return { limit, perMs: Math.ceil((limit / perSecond) * 1000) };
}

export const QUOTAS = {
  getMarketplaceParticipations: bucket(0.016, 15),
  searchCatalogItems: bucket(2, 2),
  getListingsRestrictions: bucket(5, 10),
  putListingsItem: bucket(5, 10),
  getListingsItem: bucket(5, 10),
  patchListingsItem: bucket(5, 5),
  searchListingsItems: bucket(5, 5),
  searchOrders: bucket(0.0056, 20),
  getOrder: bucket(0.5, 30),
  confirmShipment: bucket(2, 10),
  createFeedDocument: bucket(0.5, 15),
  createFeed: { limit: 5, perMs: 300_000 },
  getFeed: bucket(2, 15),
  getFeedDocument: bucket(0.0222, 10),
} satisfies Record<string, Quota>;
type Operation = keyof typeof QUOTAS;

const Token = type({ access_token: 'string', expires_in: 'number' });
const TokenError = type({ error: 'string', 'error_description?': 'string' });
const ApiErrors = type({ errors: type({ message: 'string', 'details?': 'string | null' }).array() });

function messageOf({ json }: Reply): string | undefined {
  if (TokenError.allows(json)) return json.error_description ?? json.error;
  if (!ApiErrors.allows(json)) return undefined;
  return json.errors.map(({ message, details }) => `${message} ${details ?? ''}`.trim()).join('; ');
}

export const failureOf = (reply: Reply): PlatformError => refusal(reply, messageOf(reply));

const grantFor = ({ refreshToken, clientId, clientSecret }: Keys): TokenGrant => ({
  url: TOKEN_URL,
  form: { grant_type: 'refresh_token', refresh_token: refreshToken, client_id: clientId, client_secret: clientSecret },
  // A missing role is a 403 too, and only unconfirmed wording tells them apart.
  lapsedStatus: 403,
  read(reply) {
    if (!reply.ok) throw new PlatformError('auth', failureOf(reply).message);
    const { access_token, expires_in } = read(Token, reply.json);
    return { token: access_token, lifeS: expires_in };
  },
});

export function send(shop: AmazonShop, operation: Operation, path: string, request: Request = {}): Promise<Reply> {
  return withToken(shop, grantFor(shop.keys), (token) => {
    const headers = { 'x-amz-access-token': token, 'user-agent': 'DropshippingReseller/1.0 (Language=TypeScript)' };
    return shop.http.send({ ...request, url: API + path, headers, quotas: [operation] });
  });
}

export async function call(shop: AmazonShop, operation: Operation, path: string, request?: Request): Promise<unknown> {
  const reply = await send(shop, operation, path, request);
  if (!reply.ok) throw failureOf(reply);
  return reply.json;
}

export const listingsPath = ({ keys }: AmazonShop, sku?: string): string =>
  `/listings/2021-08-01/items/${encodeURIComponent(keys.sellerId)}${sku ? `/${encodeURIComponent(sku)}` : ''}`;

const Paged = type({ 'pagination?': type({ 'nextToken?': 'string | null' }).or('null') });

export function pagesOf<Row>(load: (token: string | undefined) => Promise<unknown>, rowsIn: (page: unknown) => Row[]) {
  return cursorPages(async (token) => {
    const page = await load(token);
    return { rows: rowsIn(page), next: read(Paged, page).pagination?.nextToken };
  });
}
