import type { Context } from '../../infra/context.ts';
import { getProduct } from './product.ts';
import type { Viewer } from './viewer.ts';

export async function addFavorite(ctx: Context, viewer: Viewer, productId: string): Promise<void> {
  await getProduct(ctx, viewer, productId);
  await ctx.db
    .insertInto('favorites')
    .values({ userId: viewer.id, productId, createdAt: ctx.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFavorite(ctx: Context, userId: string, productId: string): Promise<void> {
  await ctx.db.deleteFrom('favorites').where('userId', '=', userId).where('productId', '=', productId).execute();
}
