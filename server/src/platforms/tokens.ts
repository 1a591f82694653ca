import type { Shop } from './connector.ts';
import type { PlatformRequest, Reply } from './http.ts';
import { MINUTE_MS } from './time.ts';

const RENEW_EARLY_MS = MINUTE_MS;

type TokenShop = Omit<Shop, 'keys'>;

/** How a platform trades a shop's keys for a token. */
export interface TokenGrant extends Pick<PlatformRequest, 'url' | 'headers' | 'quotas'> {
  form: Record<string, string>;
  /** Throws when the keys were refused. */
  read(reply: Reply): { token: string; lifeS: number };
  /** The HTTP status of a call whose token has lapsed. */
  lapsedStatus: number;
}

export const forgetToken = (shop: TokenShop): void => shop.forget('token');

function tokenOf(shop: TokenShop, { url, headers, quotas, form, read }: TokenGrant): Promise<string> {
  return shop.remember('token', async () => {
    const reply = await shop.http.send({
      method: 'POST',
      url,
      headers: { ...headers, 'content-type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(form).toString(),
      quotas,
      repeatable: true,
    });
    const { token, lifeS } = read(reply);
    return { value: token, ttlMs: lifeS * 1000 - RENEW_EARLY_MS };
  });
}

/** A call that is turned away for its token did nothing, so even a write is made once more with a new one. */
export async function withToken(shop: TokenShop, grant: TokenGrant, send: (token: string) => Promise<Reply>) {
  const reply = await send(await tokenOf(shop, grant));
  if (reply.status !== grant.lapsedStatus) return reply;
  forgetToken(shop);
  return send(await tokenOf(shop, grant));
}
