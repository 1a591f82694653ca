import { type ArkErrors, type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { Reply } from '../http.ts';
import { allRows, cursorPages } from '../paging.ts';
import { read, refusal } from '../replies.ts';
import { withToken } from '../tokens.ts';

export type Keys = { shopDomain?: string; clientId?: string; clientSecret?: string; accessToken?: string };
export type ShopifyShop = Shop<Keys>;

const API_VERSION = '2026-10';
/** 402 is a frozen store and 423 a locked one: like wrong keys, only their owner can mend them. */
const CLOSED_STORE_STATUSES = [402, 404, 423];

/** The store's own address, or the one that the browser shows in its admin. */
export const DOMAIN_PATTERN =
  /^(?:https?:\/\/)?(?:(?:www\.)?([a-z0-9][a-z0-9-]*)\.myshopify\.com|admin\.shopify\.com\/store\/([a-z0-9][a-z0-9-]*))(?:[/?].*)?$/i;

export function domainOf({ shopDomain = '' }: Keys): string {
  const match = DOMAIN_PATTERN.exec(shopDomain.trim());
  if (!match) throw new PlatformError('auth', 'The store address must look like name.myshopify.com');
  return `${match[1] ?? match[2]}.myshopify.com`.toLowerCase();
}

const Token = type({ access_token: 'string', expires_in: 'number' });
const Errors = type({ message: 'string', 'extensions?': { 'code?': 'string' } }).array();
const Envelope = type({ 'data?': 'object | null', 'errors?': Errors });
const Failure = type({ 'errors?': Errors.or('string'), 'error?': 'string', 'error_description?': 'string' });
const Throttled = type({ errors: Errors, 'data?': 'null' });
const Cost = type({
  extensions: {
    cost: { requestedQueryCost: 'number', throttleStatus: { currentlyAvailable: 'number', restoreRate: 'number > 0' } },
  },
});

export const UserErrors = type({ message: 'string', 'field?': 'string[] | null', 'code?': 'string | null' }).array();
export type UserError = (typeof UserErrors.infer)[number];
export const PageInfo = type({ hasNextPage: 'boolean', endCursor: 'string | null' });

export const wordsOf = (errors: { message: string }[]): string =>
  [...new Set(errors.map(({ message }) => message))].join('; ').slice(0, 500);

/** Shopify throttles inside HTTP 200, and says how fast its bucket of cost points refills. */
export function throttleWaitMs({ json }: Reply): number | undefined {
  if (!Throttled.allows(json) || !json.errors.some((error) => error.extensions?.code === 'THROTTLED')) return undefined;
  if (!Cost.allows(json)) return 1000;
  const { requestedQueryCost, throttleStatus } = json.extensions.cost;
  const shortfall = Math.max(requestedQueryCost - throttleStatus.currentlyAvailable, 1);
  return Math.ceil((shortfall / throttleStatus.restoreRate) * 1000);
}

function messageOf({ json, text }: Reply): string | undefined {
  if (!Failure.allows(json)) return /Oauth error [^<\n]+/.exec(text)?.[0];
  return Array.isArray(json.errors) ? wordsOf(json.errors) : (json.errors ?? json.error_description ?? json.error);
}

const keysRefused = (reply: Reply) => new PlatformError('auth', refusal(reply, messageOf(reply)).message);

function readToken(reply: Reply) {
  if (!reply.ok) throw keysRefused(reply);
  const { access_token, expires_in } = read(Token, reply.json);
  return { token: access_token, lifeS: expires_in };
}

function signed(shop: ShopifyShop, send: (token: string) => Promise<Reply>): Promise<Reply> {
  const { clientId, clientSecret, accessToken } = shop.keys;
  if (clientId && clientSecret) {
    const url = `https://${domainOf(shop.keys)}/admin/oauth/access_token`;
    const form = { grant_type: 'client_credentials', client_id: clientId, client_secret: clientSecret };
    return withToken(shop, { url, form, read: readToken, lapsedStatus: 401 }, send);
  }
  if (accessToken) return send(accessToken);
  throw new PlatformError('auth', "Enter the app's client ID and client secret, or an older app's access token");
}

export interface Operation {
  query: string;
  variables?: Record<string, unknown>;
  /** Set on a mutation that does no harm when it arrives twice. */
  repeatable?: boolean;
}

export async function graphql<T>(
  shop: ShopifyShop,
  reader: (data: unknown) => T | ArkErrors,
  { query, variables, repeatable = query.startsWith('query') }: Operation,
): Promise<T> {
  const reply = await signed(shop, (token) =>
    shop.http.send({
      method: 'POST',
      url: `https://${domainOf(shop.keys)}/admin/api/${API_VERSION}/graphql.json`,
      headers: { 'x-shopify-access-token': token },
      json: { query, variables },
      repeatable,
    }),
  );
  if (CLOSED_STORE_STATUSES.includes(reply.status)) throw keysRefused(reply);
  if (!reply.ok) throw refusal(reply, messageOf(reply));

  const { data, errors = [] } = read(Envelope, reply.json);
  if (errors.length === 0) return read(reader, data);
  const codes = errors.map((error) => error.extensions?.code);
  if (codes.includes('ACCESS_DENIED')) throw new PlatformError('auth', wordsOf(errors));
  const mayHaveRun = data != null || codes.includes('INTERNAL_SERVER_ERROR');
  throw new PlatformError(mayHaveRun ? 'unavailable' : 'refused', wordsOf(errors));
}

/** One field asked for many times in one request. `field` names its variables as `$name`. */
export interface RepeatedField {
  operation: 'query' | 'mutation';
  field: string;
  variableTypes: Record<string, string>;
  repeatable: boolean;
}

const ByAlias = type({ '[string]': 'unknown' });

/** Gives each item with its own answer. Shopify runs aliased mutations one by one, so each fails alone. */
export async function forEachAliased<Item, T>(
  shop: ShopifyShop,
  { operation, field, variableTypes, repeatable }: RepeatedField,
  reader: (data: unknown) => T | ArkErrors,
  items: Item[],
  variablesOf: (item: Item) => Record<string, unknown>,
): Promise<[Item, T][]> {
  if (items.length === 0) return [];
  const declared = items.flatMap((_, at) =>
    Object.entries(variableTypes).map(([name, kind]) => `$${name}${at}: ${kind}`),
  );
  const fields = items.map((_, at) => `item${at}: ${field.replace(/\$\w+/g, (name) => name + at)}`);
  const variables = items.flatMap((item, at) =>
    Object.entries(variablesOf(item)).map(([name, value]) => [name + at, value]),
  );
  const data = await graphql(shop, ByAlias, {
    query: `${operation}(${declared.join(', ')}) { ${fields.join('\n')} }`,
    variables: Object.fromEntries(variables),
    repeatable,
  });
  return items.map((item, at) => [item, read(reader, data[`item${at}`])]);
}

type LoadPage<T> = (after: string | null) => Promise<{ nodes: T[]; pageInfo: typeof PageInfo.infer }>;

export const pagesOf = <T>(load: LoadPage<T>) =>
  cursorPages(async (after) => {
    const { nodes, pageInfo } = await load(after ?? null);
    return { rows: nodes, next: pageInfo.hasNextPage ? pageInfo.endCursor : null };
  });

export const allPagesOf = <T>(load: LoadPage<T>): Promise<T[]> => allRows(pagesOf(load));
