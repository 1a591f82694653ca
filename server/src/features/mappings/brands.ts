import type { PlatformId } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import type { Named } from '../../platforms/connector.ts';
import { keyOf } from './attribute-rules.ts';
import { settleCensus } from './census.ts';
import { best, likenessTo } from './likeness.ts';
import { remoteBrands, requireBrands } from './platform-lists.ts';

/** Spellings of one brand are one row, under the commonest. Products without a brand count under the default one. */
export async function listBrandMappings(ctx: Context, platform: PlatformId) {
  await settleCensus(ctx);
  const counts = await ctx.db
    .selectFrom('census')
    .select(['brand', 'brandKey', sql<number>`sum(products)::int`.as('products')])
    .groupBy(['brand', 'brandKey'])
    .orderBy('products', 'desc')
    .orderBy('brand')
    .execute();
  const rows = await ctx.db.selectFrom('brandMappings').selectAll().where('platform', '=', platform).execute();
  const mappings = new Map(rows.map((row) => [row.brandKey, { id: row.remoteId, name: row.remoteName }]));
  return [...Map.groupBy(counts, ({ brandKey }) => brandKey)].map(([key, spellings]) => ({
    brand: spellings[0]?.brand ?? key,
    products: spellings.reduce((sum, { products }) => sum + products, 0),
    remote: mappings.get(key) ?? null,
  }));
}

function spellingsOf(name: string): Set<string> {
  const capitals = (text: string) => text.toLocaleUpperCase('tr');
  return new Set([name, name.toLocaleLowerCase('tr').replace(/(?<=^|\s)\S/gu, capitals), capitals(name)]);
}

/** Trendyol's search minds case, so the usual spellings are tried until one finds the very name. */
export async function findRemoteBrands(ctx: Context, platform: PlatformId, q: string) {
  const isExact = ({ name }: Named) => keyOf(name) === keyOf(q);
  const found = new Map<string, Named>();
  for (const spelling of spellingsOf(q)) {
    const brands = await remoteBrands(ctx, platform, spelling);
    for (const brand of brands) found.set(brand.id, brand);
    if (brands.some(isExact)) break;
  }
  const likeQuery = likenessTo(q);
  return best([...found.values()], (brand) => 1 + likeQuery(brand.name) + Number(isExact(brand)));
}

export async function mapBrand(
  ctx: Context,
  platform: PlatformId,
  { brand, remote }: BodyOf<'PUT /admin/mappings/{platform}/brands'>,
): Promise<void> {
  requireBrands(platform);
  const mapping = { remoteId: remote.id, remoteName: remote.name };
  await ctx.db
    .insertInto('brandMappings')
    .values({ platform, brandKey: keyOf(brand), ...mapping })
    .onConflict((conflict) => conflict.columns(['platform', 'brandKey']).doUpdateSet(mapping))
    .execute();
}
