import { PLATFORM_IDS, type PlatformId } from '@reseller/core';
import type { Context } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { hasWorkingShop } from '../integrations/index.ts';
import { settleCensus } from './census.ts';
import { unmetOn } from './fitting.ts';
import type { Group } from './tables.ts';

export async function readCensus(ctx: Context): Promise<Group[]> {
  await settleCensus(ctx);
  return ctx.db.selectFrom('census').selectAll().execute();
}

export const productsIn = (groups: Group[]): number => groups.reduce((sum, { products }) => sum + products, 0);

/** Answers a test of whether a group's products can be published on the platform, by the rule that publishing uses. */
export async function readyOn(ctx: Context, platform: PlatformId): Promise<(group: Group) => boolean> {
  const [categories, brands] = await Promise.all([
    ctx.db.selectFrom('categoryMappings').select('categoryId').where('platform', '=', platform).execute(),
    ctx.db.selectFrom('brandMappings').select('brandKey').where('platform', '=', platform).execute(),
  ]);
  const categoryIds = new Set(categories.map(({ categoryId }) => categoryId));
  const brandKeys = new Set(brands.map(({ brandKey }) => brandKey));
  return (group) =>
    unmetOn(platform, {
      category: categoryIds.has(group.categoryId),
      attributes: !group.unansweredOn.includes(platform),
      brand: brandKeys.has(group.brandKey),
      image: group.hasImage,
      ean13: group.hasValidBarcodes,
    }).length === 0;
}

export async function listReadiness(ctx: Context) {
  const groups = await readCensus(ctx);
  return Array.fromAsync(PLATFORM_IDS, async (platform) => ({
    platform,
    needsCategory: connectors[platform].needs.includes('category'),
    needsBrand: connectors[platform].needs.includes('brand'),
    hasConnection: await hasWorkingShop(ctx, platform),
    ready: productsIn(groups.filter(await readyOn(ctx, platform))),
    total: productsIn(groups),
  }));
}
