import type { PlatformId } from '@reseller/core';
import type { Context } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { categoryPaths } from '../catalog/index.ts';
import { factsOf, keyOf } from './attribute-rules.ts';
import { findRemoteBrands, listBrandMappings, mapBrand } from './brands.ts';
import { categoriesLike, listCategoryMappings, mapCategory } from './categories.ts';
import { remoteCategories, remoteCategory } from './platform-lists.ts';

async function mapCategories(ctx: Context, platform: PlatformId, fallbacks: Record<string, string>): Promise<void> {
  const [paths, fallbackFor] = [await categoryPaths(ctx), factsOf(fallbacks)];
  const byName = Map.groupBy(await remoteCategories(ctx, platform), ({ name }) => keyOf(name));
  for (const { categoryId, remote } of await listCategoryMappings(ctx, platform)) {
    const path = paths.get(categoryId) ?? [];
    const [match] = categoriesLike(path, byName.get(keyOf(path.at(-1) ?? '')) ?? []);
    if (remote || !match) continue;
    const attributes = (await remoteCategory(ctx, platform, match.id, 'remote.id')).attributes.map((attribute) => ({
      id: attribute.id,
      source: attribute.name,
      fallback: fallbackFor.get(keyOf(attribute.name)) ?? null,
    }));
    await mapCategory(ctx, platform, categoryId, { remote: match, attributes });
  }
}

async function mapBrands(ctx: Context, platform: PlatformId): Promise<void> {
  for (const { brand, remote } of await listBrandMappings(ctx, platform)) {
    const [match] = remote ? [] : await findRemoteBrands(ctx, platform, brand);
    if (match && keyOf(match.name) === keyOf(brand)) await mapBrand(ctx, platform, { brand, remote: match });
  }
}

/**
 * Maps each unmapped category and brand in use to the platform's of the same name, where it has one. An attribute takes
 * the option or attribute of its own name, and else its entry in `fallbacks`, such as `{ Menşei: 'TR' }`.
 */
export async function mapByName(ctx: Context, platform: PlatformId, fallbacks: Record<string, string>): Promise<void> {
  const { needs } = connectors[platform];
  if (needs.includes('category')) await mapCategories(ctx, platform, fallbacks);
  if (needs.includes('brand')) await mapBrands(ctx, platform);
}
