import { isEan13, type PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { getSettings } from '../settings/index.ts';
import { BRAND_SOURCE, compileRule, type Facts, factsOf, keyOf } from './attribute-rules.ts';

/** What the operator must put right before a product can be published. */
export interface Obstacle {
  obstacle:
    | 'inactive'
    | 'category_unmapped'
    | 'attribute_missing'
    | 'brand_unmapped'
    | 'image_missing'
    | 'barcode_invalid';
  /** The attribute's, brand's or category's name, or the barcode. */
  detail: string | null;
}

interface VariantRow {
  id: string;
  sku: string;
  barcode: string;
  options: Record<string, string>;
  active: boolean;
}

/** The columns that decide whether a product is ready. */
export const selectCandidates = (ctx: Context) =>
  ctx.db
    .selectFrom('products as p')
    .innerJoin('categories as c', 'c.id', 'p.categoryId')
    .select(['p.id', 'categoryId', 'c.name as categoryName', 'brand', 'attributes', 'imageIds', 'active'])
    .select(
      sql<VariantRow[]>`to_json(array(
        select v from (select id, sku, barcode, options, active from variants where product_id = p.id order by id) v
      ))`.as('variants'),
    );

type CandidateRow = Awaited<ReturnType<ReturnType<typeof selectCandidates>['executeTakeFirstOrThrow']>>;

export interface Candidate extends CandidateRow {
  brand: string;
  brandKey: string;
  offered: (VariantRow & { facts: Facts })[];
}

/** Works out once what every platform will ask of a product. */
export async function candidatesOf<Row extends CandidateRow>(ctx: Context, rows: Row[]): Promise<(Row & Candidate)[]> {
  const { defaultBrand } = await getSettings(ctx);
  return rows.map((row) => {
    const brand = row.brand ?? defaultBrand;
    const offered = row.variants
      .filter(({ active }) => active)
      .map((variant) => ({ ...variant, facts: factsOf({ [BRAND_SOURCE]: brand }, row.attributes, variant.options) }));
    return { ...row, brand, brandKey: keyOf(brand), offered };
  });
}

/** One platform's mappings for the categories and brands of these products, or for all. */
export async function loadFitting(ctx: Context, platform: PlatformId, products?: Candidate[]) {
  const { needs } = connectors[platform];
  let categoryRows = ctx.db.selectFrom('categoryMappings').selectAll().where('platform', '=', platform);
  let brandRows = ctx.db.selectFrom('brandMappings').selectAll().where('platform', '=', platform);
  if (products) {
    const among = (values: string[]) => sql<string>`any(${[...new Set(values)]})`;
    categoryRows = categoryRows.where('categoryId', '=', among(products.map(({ categoryId }) => categoryId)));
    brandRows = brandRows.where('brandKey', '=', among(products.map(({ brandKey }) => brandKey)));
  }
  const categories = new Map(
    (await categoryRows.execute()).map((row) => [
      row.categoryId,
      { id: row.remoteId, rules: row.rules.map(compileRule) },
    ]),
  );
  const brands = new Map(
    (await brandRows.execute()).map((row) => [row.brandKey, { id: row.remoteId, name: row.remoteName }]),
  );

  function obstaclesOf(product: Candidate): Obstacle[] {
    if (!product.active || product.offered.length === 0) return [{ obstacle: 'inactive', detail: null }];
    const category = categories.get(product.categoryId);
    const unanswered = category?.rules
      .filter((rule) => rule.required && product.offered.some(({ facts }) => !rule.answer(facts)))
      .map(({ name }) => name);
    const invalid = needs.includes('ean13') && product.offered.find(({ barcode }) => !isEan13(barcode));

    const obstacles: Obstacle[] = [];
    const add = (obstacle: Obstacle['obstacle'], detail: string | null) => obstacles.push({ obstacle, detail });
    if (needs.includes('category') && !category) add('category_unmapped', product.categoryName);
    if (unanswered?.length) add('attribute_missing', unanswered.join(', '));
    if (needs.includes('brand') && !brands.has(product.brandKey)) add('brand_unmapped', product.brand);
    if (needs.includes('image') && product.imageIds.length === 0) add('image_missing', null);
    if (invalid) add('barcode_invalid', invalid.barcode);
    return obstacles;
  }

  return { categories, brands, obstaclesOf };
}
