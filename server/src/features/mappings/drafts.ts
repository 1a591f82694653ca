import type { PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import type { ListingDraft } from '../../platforms/connector.ts';
import { htmlOf, imageUrl } from '../catalog/index.ts';
import { candidatesOf, loadFitting, type Obstacle, selectCandidates } from './fitting.ts';

/** One of the two lists is empty. */
export interface PreparedProduct {
  obstacles: Obstacle[];
  variants: { variantId: string; draft: Omit<ListingDraft, 'price' | 'stock' | 'ids'> }[];
}

/** The simulators want a public HTTPS address as the real platforms do, and never fetch it. */
const SANDBOX_ORIGIN = 'https://shop.example';

const withIds = (productIds: string[]) => sql<boolean>`p.id = any(${productIds})`;

/** What `prepareDrafts` would find in each product's way, at a fraction of its cost. */
export async function findObstacles(
  ctx: Context,
  platform: PlatformId,
  productIds: string[],
): Promise<Map<string, Obstacle[]>> {
  const products = await candidatesOf(ctx, await selectCandidates(ctx).where(withIds(productIds)).execute());
  const { obstaclesOf } = await loadFitting(ctx, platform, products);
  return new Map(products.map((product) => [product.id, obstaclesOf(product)]));
}

/** By product id; an unknown id is left out. It costs four queries and no call to the platform. */
export async function prepareDrafts(
  ctx: Context,
  platform: PlatformId,
  productIds: string[],
): Promise<Map<string, PreparedProduct>> {
  const rows = await selectCandidates(ctx)
    .select(['p.name', 'description', 'descriptionHtml', 'vatPct', 'desi', 'weightKg'])
    .where(withIds(productIds))
    .execute();
  const products = await candidatesOf(ctx, rows);
  const { categories, brands, obstaclesOf } = await loadFitting(ctx, platform, products);
  const origin = ctx.config.sandbox ? SANDBOX_ORIGIN : ctx.publicUrl();

  function prepare(product: (typeof products)[number]): PreparedProduct {
    const obstacles = obstaclesOf(product);
    if (obstacles.length > 0) return { obstacles, variants: [] };
    const category = categories.get(product.categoryId);
    const shared = {
      modelCode: product.id.toUpperCase(),
      hasSiblings: product.variants.length > 1,
      title: product.name,
      description: htmlOf({ ...product, description: product.description || product.name }),
      brand: brands.get(product.brandKey) ?? { id: null, name: product.brand },
      category: { id: category?.id ?? null, name: product.categoryName },
      imageUrls: product.imageIds.map((id) => origin + imageUrl(id, 'full.jpg')),
      vatPct: product.vatPct,
      desi: product.desi,
      weightKg: product.weightKg,
    };
    const variants = product.offered.map(({ id, sku, barcode, options, facts }) => {
      const attributes = category?.rules.flatMap((rule) => rule.answer(facts) ?? []) ?? [];
      return { variantId: id, draft: { ...shared, sku, barcode, options, attributes } };
    });
    return { obstacles, variants };
  }

  return new Map(products.map((product) => [product.id, prepare(product)]));
}
