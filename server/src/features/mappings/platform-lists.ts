import { ApiError, invalidField, type PlatformId } from '@reseller/core';
import type { Context } from '../../infra/context.ts';
import type { Named, RemoteAttribute, RemoteCategory, Shop } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { connectors } from '../../platforms/index.ts';
import { anyWorkingShop } from '../integrations/index.ts';

const KEPT_MS = 24 * 60 * 60 * 1000;

/** A platform's lists are the same for every seller, so any member's working keys read them, once a day. */
async function keptList<Item>(
  ctx: Context,
  platform: PlatformId,
  name: string,
  read: (shop: Shop) => Promise<Item[]>,
): Promise<Item[]> {
  const staleAt = new Date(Date.now() - KEPT_MS);
  const kept = await ctx.db
    .selectFrom('platformLists')
    .select('items')
    .where((is) => is.and({ platform, name }))
    .where('readAt', '>', staleAt)
    .executeTakeFirst();
  if (kept) return kept.items as Item[];

  const shop = await anyWorkingShop(ctx, platform);
  if (!shop) throw new ApiError('not_connected', `No reseller has working keys for ${platform} yet`);
  const items = await read(shop).catch((error) => {
    throw error instanceof PlatformError ? new ApiError('platform_failed', error.message) : error;
  });
  await ctx.db.deleteFrom('platformLists').where('readAt', '<=', staleAt).execute();
  await ctx.db
    .insertInto('platformLists')
    .values({ platform, name, items: JSON.stringify(items), readAt: new Date() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return items;
}

const lacks = (what: string) => invalidField('platform', 'invalid', `has no ${what} to map`);

export function remoteCategories(ctx: Context, platform: PlatformId): Promise<RemoteCategory[]> {
  const { categories } = connectors[platform];
  if (!categories) throw lacks('categories');
  return keptList(ctx, platform, 'categories', categories);
}

/** `field` is where the request named the category. */
export async function remoteCategory(ctx: Context, platform: PlatformId, remoteId: string, field: string) {
  const category = (await remoteCategories(ctx, platform)).find(({ id }) => id === remoteId);
  if (!category) throw invalidField(field, 'not_found', `names no category of ${platform} that takes products`);
  const attributes: RemoteAttribute[] = await keptList(
    ctx,
    platform,
    `attributes ${remoteId}`,
    async (shop) => (await connectors[platform].attributes?.(shop, remoteId)) ?? [],
  );
  return { ...category, attributes };
}

export function requireBrands(platform: PlatformId) {
  const { brands } = connectors[platform];
  if (!brands) throw lacks('brands');
  return brands;
}

export const remoteBrands = (ctx: Context, platform: PlatformId, name: string): Promise<Named[]> => {
  const search = requireBrands(platform);
  return keptList(ctx, platform, `brands ${name}`, (shop) => search(shop, name));
};
