import { ApiError, invalidField, PLATFORM_NAMES, type PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import type { Part, Selection } from './tables.ts';

/** Keys that are saved but untested count: the first call tests them. */
export async function requireConnected(ctx: Context, userId: string, platform: PlatformId): Promise<string> {
  const connection = await ctx.db
    .selectFrom('integrations')
    .select(['id', 'status'])
    .where((is) => is.and({ userId, platform, removedAt: null, removingSince: null }))
    .executeTakeFirst();
  const name = PLATFORM_NAMES[platform];
  if (!connection) throw new ApiError('not_connected', `${name} is not connected`);
  if (connection.status === 'failed') throw new ApiError('not_connected', `The ${name} keys failed their last test`);
  return connection.id;
}

async function chosenProducts(ctx: Context, userId: string, { productIds, allMyStore }: Selection): Promise<string[]> {
  if (productIds && allMyStore) throw invalidField('productIds', 'unexpected', 'cannot be given with "allMyStore"');
  if (allMyStore) {
    const inStore = ctx.db.selectFrom('storeItems').select('productId').where('userId', '=', userId);
    return (await inStore.orderBy('productId').execute()).map(({ productId }) => productId);
  }
  if (!productIds) throw invalidField('productIds', 'required', 'is required unless "allMyStore" is true');
  const chosen = ctx.db.selectFrom('products').select('id').where('id', '=', sql<string>`any(${productIds})`);
  const known = new Set((await chosen.orderBy('id').execute()).map(({ id }) => id));
  const unknownAt = productIds.findIndex((id) => !known.has(id.toLowerCase()));
  if (unknownAt >= 0) throw invalidField(`productIds.${unknownAt}`, 'not_found', 'is not a product');
  return [...known];
}

/** A product or platform that is named twice counts once. */
export async function partsOf(ctx: Context, userId: string, selection: Selection): Promise<Part[]> {
  const productIds = await chosenProducts(ctx, userId, selection);
  return Array.fromAsync(new Set(selection.platforms), async (platform) => ({
    integrationId: await requireConnected(ctx, userId, platform),
    platform,
    productIds,
  }));
}
