import { PLATFORM_IDS, type PlatformId } from '@reseller/core';
import type { Context } from '../../infra/context.ts';
import { LOWEST_ID } from '../../infra/cursor.ts';
import { connectors } from '../../platforms/index.ts';
import { anyWorkingShop } from '../integrations/index.ts';
import { type Candidate, candidatesOf, loadFitting, selectCandidates } from './fitting.ts';

const CHUNK_PRODUCTS = 1000;

interface Count {
  products: number;
  ready: Partial<Record<PlatformId, number>>;
}

/** The products on sale by category, judged by the same code that publishing uses, a chunk at a time. */
export async function countReady(ctx: Context, platforms: readonly PlatformId[]): Promise<Map<string, Count>> {
  const fittings = await Array.fromAsync(platforms, async (platform) => ({
    platform,
    ...(await loadFitting(ctx, platform)),
  }));
  const counts = new Map<string, Count>();
  for (let after: string | undefined = LOWEST_ID; after; ) {
    const chunk = selectCandidates(ctx).where('active', '=', true).orderBy('p.id').limit(CHUNK_PRODUCTS);
    const products: Candidate[] = await candidatesOf(ctx, await chunk.where('p.id', '>', after).execute());
    for (const product of products.filter(({ offered }) => offered.length > 0)) {
      const count = counts.get(product.categoryId) ?? { products: 0, ready: {} };
      counts.set(product.categoryId, count);
      count.products += 1;
      for (const { platform, obstaclesOf } of fittings)
        if (obstaclesOf(product).length === 0) count.ready[platform] = (count.ready[platform] ?? 0) + 1;
    }
    after = products[CHUNK_PRODUCTS - 1]?.id;
  }
  return counts;
}

export async function listReadiness(ctx: Context) {
  const counts = [...(await countReady(ctx, PLATFORM_IDS)).values()];
  return Array.fromAsync(PLATFORM_IDS, async (platform) => ({
    platform,
    needsCategory: connectors[platform].needs.includes('category'),
    needsBrand: connectors[platform].needs.includes('brand'),
    hasConnection: Boolean(await anyWorkingShop(ctx, platform)),
    ready: counts.reduce((sum, { ready }) => sum + (ready[platform] ?? 0), 0),
    total: counts.reduce((sum, { products }) => sum + products, 0),
  }));
}
