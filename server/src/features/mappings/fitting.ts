import { isEan13, type PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { getSettings } from '../settings/index.ts';
import { type CompiledRule, compileRule, type Facts, keyOf, variantFacts } from './attribute-rules.ts';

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

interface Candidate extends CandidateRow {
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
      .map((variant) => ({ ...variant, facts: variantFacts(brand, row.attributes, variant.options) }));
    return { ...row, brand, brandKey: keyOf(brand), offered };
  });
}

const REQUIREMENTS = ['category', 'attributes', 'brand', 'image', 'ean13'] as const;

type Requirement = (typeof REQUIREMENTS)[number];

/** What a product lacks of all that the platform asks for. Required attributes are asked wherever there are any. */
export const unmetOn = (platform: PlatformId, has: Record<Requirement, boolean>): Requirement[] =>
  REQUIREMENTS.filter((need) => !has[need] && (need === 'attributes' || connectors[platform].needs.includes(need)));

/** The names of the required attributes that one of the variants has no value for. */
export const unansweredBy = (variants: { facts: Facts }[], rules: CompiledRule[]): string[] =>
  rules.filter((rule) => rule.required && variants.some(({ facts }) => !rule.answer(facts))).map(({ name }) => name);

const among = <Value>(values: readonly Value[]) => sql<Value>`any(${[...new Set(values)]})`;

export async function loadCategoryMappings(ctx: Context, platforms: readonly PlatformId[], categoryIds: string[]) {
  const rows = await ctx.db
    .selectFrom('categoryMappings')
    .select(['platform', 'categoryId', 'remoteId as id', 'rules'])
    .where('platform', '=', among(platforms))
    .where('categoryId', '=', among(categoryIds))
    .execute();
  return rows.map((row) => ({ ...row, rules: row.rules.map(compileRule) }));
}

/** One platform's mappings for the categories and brands of these products. */
export async function loadFitting(ctx: Context, platform: PlatformId, products: Candidate[]) {
  const categoryIds = products.map(({ categoryId }) => categoryId);
  const categoryRows = await loadCategoryMappings(ctx, [platform], categoryIds);
  const brandRows = await ctx.db
    .selectFrom('brandMappings')
    .selectAll()
    .where('platform', '=', platform)
    .where('brandKey', '=', among(products.map(({ brandKey }) => brandKey)))
    .execute();
  const categories = new Map(categoryRows.map((row) => [row.categoryId, row]));
  const brands = new Map(brandRows.map((row) => [row.brandKey, { id: row.remoteId, name: row.remoteName }]));

  function obstaclesOf(product: Candidate): Obstacle[] {
    if (!product.active || product.offered.length === 0) return [{ obstacle: 'inactive', detail: null }];
    const category = categories.get(product.categoryId);
    const unanswered = unansweredBy(product.offered, category?.rules ?? []);
    const invalidBarcode = product.offered.find(({ barcode }) => !isEan13(barcode))?.barcode ?? null;
    const unmet = unmetOn(platform, {
      category: category !== undefined,
      attributes: unanswered.length === 0,
      brand: brands.has(product.brandKey),
      image: product.imageIds.length > 0,
      ean13: invalidBarcode === null,
    });
    const obstacles: Record<Requirement, Obstacle> = {
      category: { obstacle: 'category_unmapped', detail: product.categoryName },
      attributes: { obstacle: 'attribute_missing', detail: unanswered.join(', ') },
      brand: { obstacle: 'brand_unmapped', detail: product.brand },
      image: { obstacle: 'image_missing', detail: null },
      ean13: { obstacle: 'barcode_invalid', detail: invalidBarcode },
    };
    return unmet.map((need) => obstacles[need]);
  }

  return { categories, brands, obstaclesOf };
}
