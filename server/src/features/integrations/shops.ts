import { PLATFORM_IDS, type PlatformId } from '@reseller/core';
import { type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Context, rowsOf } from '../../infra/context.ts';
import type { Shop } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { blanked, PLATFORM_TIMEOUT_MS } from '../../platforms/http.ts';
import { openShop, type ShopMemory } from '../../platforms/shop.ts';
import { type Connection, connectionsOf, selectConnections } from './connection.ts';
import { awaitQuota } from './quotas.ts';

export const SHOP_TAKEN = 'This shop is connected to another account';

const memories = new LRUCache<string, ShopMemory>({ max: 20_000, memoMethod: () => new Map() });

/** `urgent` is for taking listings off sale, and may use the part of each quota that is kept for that. */
export function shopOf(ctx: Context, connection: Connection, { urgent = false } = {}): Shop {
  const { id, keysVersion, connector } = connection;
  const { sandbox } = ctx.config;
  const shop = openShop(connector, connection.openKeys(), memories.memo(`${id} ${keysVersion}`), {
    outbound: ctx.outbound,
    awaitQuota: (name) => awaitQuota(ctx, connection, name, urgent),
    speed: sandbox?.speed ?? 1,
    timeoutMs: sandbox?.platformTimeoutMs ?? PLATFORM_TIMEOUT_MS,
  });
  if (!connection.isShopTaken) return shop;
  return { ...shop, http: { ...shop.http, send: () => Promise.reject(new PlatformError('auth', SHOP_TAKEN)) } };
}

const selectWorking = (ctx: Context, platform: PlatformId | RawBuilder<PlatformId>) =>
  selectConnections(ctx).where('platform', '=', platform).where('status', '!=', 'failed').limit(1);

export async function platformsWithWorkingShop(ctx: Context): Promise<PlatformId[]> {
  const rows = await rowsOf(
    ctx,
    sql<{ asked: PlatformId }>`
      select asked from unnest(${PLATFORM_IDS}::text[]) asked, lateral ${selectWorking(ctx, sql`asked`)} as working`,
  );
  return rows.map(({ asked }) => asked);
}

/** Any member's shop will do for reading a platform's categories. Chance spreads the calls over their quotas. */
export async function anyWorkingShop(ctx: Context, platform: PlatformId): Promise<Shop | undefined> {
  const [connection] = await connectionsOf(
    ctx,
    selectWorking(ctx, platform).orderBy(sql`status = 'ok' desc, random()`),
  );
  return connection && shopOf(ctx, connection);
}

/** For a platform's words. Secrets are blanked as each reply arrives; this blanks the other key fields too. */
export const withoutKeys = (connection: Connection, text: string): string =>
  blanked(text, Object.values(connection.openKeys()));
