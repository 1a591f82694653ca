import { CURRENCY } from '@reseller/core';
import { type } from 'arktype';
import type { Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import type { PlatformRequest, Reply } from '../http.ts';
import { basicAuth, read, refusal } from '../replies.ts';

export type Keys = { storeUrl: string; consumerKey: string; consumerSecret: string };
export type WooShop = Shop<Keys>;
type Request = Omit<PlatformRequest, 'url' | 'headers'>;

export const PAGE_SIZE = 100;
export const LOOKUP_TTL_MS = 3_600_000;

export const STORE_URL_PATTERN = /^(https?:\/\/)?[^\s/@:.]+(\.[^\s/@:.]+)+(:\d{1,5})?([/?#]\S*)?$/i;

/** Always HTTPS, without which WordPress ignores the keys. A pasted admin or API address is cut back to the site's. */
export function siteOf({ storeUrl }: Keys): string {
  const url = URL.parse(`https://${storeUrl.trim().replace(/^https?:\/\//i, '')}`);
  if (!url) throw new PlatformError('refused', 'The store address must look like https://shop.example.com');
  const folders = url.pathname.replace(/\/wp-(admin|json)\b.*/i, '').split('/');
  return [url.origin, ...folders.filter(Boolean)].join('/');
}

export const WooError = type({
  code: 'string',
  message: 'string',
  'data?': type({ 'resource_id?': 'number' }).or('null'),
});

export const MetaData = type({ key: 'string', 'value?': 'unknown' }).array();

export function send(shop: WooShop, path: string, request: Request = {}): Promise<Reply> {
  return shop.http.send({
    ...request,
    url: `${siteOf(shop.keys)}/wp-json/wc/v3${path}`,
    headers: {
      authorization: basicAuth(shop.keys.consumerKey, shop.keys.consumerSecret),
      // Many hosts' firewalls turn away a request that names no client.
      'user-agent': 'DropshippingReseller/1.0',
    },
  });
}

/** The store answers a key that it does not know as it would a visitor, with no word about keys. */
const UNKNOWN_KEY_ADVICE = 'The store does not know this consumer key, or its host drops the Authorization header.';

export function failureOf(reply: Reply): PlatformError {
  if (WooError.allows(reply.json)) {
    const { code, message } = reply.json;
    const isUnknownKey = reply.status === 401 && code.startsWith('woocommerce_rest_cannot_');
    return refusal(reply, isUnknownKey ? `${UNKNOWN_KEY_ADVICE} (${message})` : message);
  }
  const movedTo = URL.parse(String(reply.headers.location));
  if (movedTo) return new PlatformError('refused', `The store redirects to ${movedTo.origin}. Enter that address`);
  // A firewall's page says nothing about the keys, whatever its status.
  return new PlatformError(
    'unavailable',
    `The address answered HTTP ${reply.status}, but not as WooCommerce. Check it, the site's permalinks and its firewall`,
  );
}

export async function call(shop: WooShop, path: string, request?: Request): Promise<unknown> {
  const reply = await send(shop, path, request);
  if (!reply.ok || reply.json === undefined) throw failureOf(reply);
  return reply.json;
}

export async function settingOf(shop: WooShop, path: string): Promise<string> {
  return read(type({ value: 'string' }), await call(shop, `/settings/${path}`)).value;
}

export async function testStore(shop: WooShop): Promise<void> {
  await call(shop, '/orders', { query: { per_page: 1, _fields: 'id' } });
  // An empty batch changes nothing, and a read-only key is refused it.
  await call(shop, '/products/batch', { method: 'POST', json: {}, repeatable: true });

  const { code } = read(type({ code: 'string' }), await call(shop, '/data/currencies/current'));
  if (code !== CURRENCY)
    throw new PlatformError('refused', `The store sells in ${code}; our prices are in ${CURRENCY}`);

  if ((await settingOf(shop, 'tax/woocommerce_prices_include_tax')) === 'yes') return;
  if ((await settingOf(shop, 'general/woocommerce_calc_taxes')) === 'no') return;
  throw new PlatformError(
    'refused',
    'Our prices include VAT, and this store would add tax to them. Choose prices inclusive of tax under WooCommerce > Settings > Tax',
  );
}
