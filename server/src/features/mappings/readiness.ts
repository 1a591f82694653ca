import { PLATFORM_IDS, type PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { platformsWithWorkingShop } from '../integrations/index.ts';
import { settleCensus } from './census.ts';
import { unmetOn } from './fitting.ts';
import type { Group } from './tables.ts';

export async function readCensus(ctx: Context): Promise<Group[]> {
  await settleCensus(ctx);
  return ctx.db.selectFrom('census').selectAll().execute();
}

export const productsIn = (groups: Group[]): number => groups.reduce((sum, { products }) => sum + products, 0);

/** Answers a way to count the products that can be published on one of these platforms, by publishing's own rule. */
export async function readyCounter(ctx: Context, platforms: readonly PlatformId[]) {
  const rows = await rowsOf(
    ctx,
    sql<{ platform: PlatformId; categoryIds: string[]; brandKeys: string[] }>`
      select platform,
        to_json(array(select category_id from category_mappings where platform = asked.platform)) as category_ids,
        to_json(array(select brand_key from brand_mappings where platform = asked.platform)) as brand_keys
      from unnest(${platforms}::text[]) as asked (platform)`,
  );
  const categories = new Map(rows.map(({ platform, categoryIds }) => [platform, new Set(categoryIds)]));
  const brands = new Map(rows.map(({ platform, brandKeys }) => [platform, new Set(brandKeys)]));
  const isReady = (platform: PlatformId, group: Group) =>
    unmetOn(platform, {
      category: categories.get(platform)?.has(group.categoryId) === true,
      attributes: !group.unansweredOn.includes(platform),
      brand: brands.get(platform)?.has(group.brandKey) === true,
      image: group.hasImage,
      ean13: group.hasValidBarcodes,
    }).length === 0;
  return (platform: PlatformId, groups: Group[]) => productsIn(groups.filter((group) => isReady(platform, group)));
}

export async function listReadiness(ctx: Context) {
  const [groups, countReady, connected] = await Promise.all([
    readCensus(ctx),
    readyCounter(ctx, PLATFORM_IDS),
    platformsWithWorkingShop(ctx),
  ]);
  return PLATFORM_IDS.map((platform) => ({
    platform,
    needsCategory: connectors[platform].needs.includes('category'),
    needsBrand: connectors[platform].needs.includes('brand'),
    hasConnection: connected.includes(platform),
    ready: countReady(platform, groups),
    total: productsIn(groups),
  }));
}
