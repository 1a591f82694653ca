import { invalidField, notFound, type PlatformId } from '@reseller/core';
import type { BodyOf, QueryOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import type { RemoteCategory } from '../../platforms/connector.ts';
import { categoryPaths, wordsOf } from '../catalog/index.ts';
import { type AttributeChoice, BRAND_SOURCE, keyOf, rulesOf } from './attribute-rules.ts';
import { settleCensus } from './census.ts';
import { best, likenessTo } from './likeness.ts';
import { remoteCategories, remoteCategory } from './platform-lists.ts';
import { productsIn, readCensus, readyCounter } from './readiness.ts';

const written = (path: string[]) => path.join(' > ');

/** A mapping's rules without the platform's values, which can run to thousands. */
const choices = sql<AttributeChoice[] | null>`(
  select json_agg(rule) from jsonb_to_recordset(rules) as rule (id text, source text, fallback text))`;

export async function listCategoryMappings(ctx: Context, platform: PlatformId) {
  const groups = await readCensus(ctx);
  const countReady = await readyCounter(ctx, [platform]);
  const rows = await ctx.db
    .selectFrom('categoryMappings')
    .select(['categoryId', 'remoteId', 'remoteName', choices.as('choices')])
    .where('platform', '=', platform)
    .execute();
  const mappings = new Map(rows.map((row) => [row.categoryId, row]));
  const paths = await categoryPaths(ctx);
  return [...Map.groupBy(groups, ({ categoryId }) => categoryId)]
    .map(([categoryId, inCategory]) => {
      const mapping = mappings.get(categoryId);
      return {
        categoryId,
        path: written(paths.get(categoryId) ?? []),
        products: productsIn(inCategory),
        ready: countReady(platform, inCategory),
        remote: mapping ? { id: mapping.remoteId, name: mapping.remoteName } : null,
        attributes: mapping?.choices ?? [],
      };
    })
    .sort((a, b) => a.path.localeCompare(b.path, 'tr'));
}

/** A category's own name counts for more than those above it. */
export function categoriesLike(path: string[], categories: RemoteCategory[]): RemoteCategory[] {
  const [likeName, likePath] = [likenessTo(path.at(-1) ?? ''), likenessTo(written(path))];
  return best(categories, (category) => 3 * likeName(category.name) + likePath(written(category.path)));
}

function categoriesMatching(q: string, categories: RemoteCategory[]): RemoteCategory[] {
  const [wanted, likeName] = [wordsOf(q), likenessTo(q)];
  return best(categories, ({ name, path }) => {
    const words = wordsOf(written(path));
    return wanted.every((start) => words.some((word) => word.startsWith(start))) ? 1 + likeName(name) : 0;
  });
}

export async function findRemoteCategories(
  ctx: Context,
  platform: PlatformId,
  { q, categoryId = '' }: QueryOf<'GET /admin/mappings/{platform}/remote-categories'>,
) {
  const ours = q ? [] : (await categoryPaths(ctx)).get(categoryId);
  if (!ours)
    throw invalidField('categoryId', categoryId ? 'not_found' : 'required', 'must name a category, without "q"');
  const categories = await remoteCategories(ctx, platform);
  const found = q ? categoriesMatching(q, categories) : categoriesLike(ours, categories);
  return found.map(({ id, path }) => ({ id, name: written(path) }));
}

/** The names of the options and attributes that a category's products have, commonest first. */
async function sourcesIn(ctx: Context, categoryId: string): Promise<string[]> {
  await settleCensus(ctx);
  const found = await ctx.db
    .selectFrom('censusSources')
    .select('names')
    .where('categoryId', '=', categoryId)
    .executeTakeFirst();
  const spellings = Map.groupBy([...(found?.names ?? []), BRAND_SOURCE], keyOf);
  return [...spellings.values()].flatMap((names) => names.slice(0, 1));
}

export async function describeAttributes(
  ctx: Context,
  platform: PlatformId,
  { remoteId, categoryId }: QueryOf<'GET /admin/mappings/{platform}/remote-attributes'>,
) {
  const { attributes } = await remoteCategory(ctx, platform, remoteId, 'remoteId');
  const sources = await sourcesIn(ctx, categoryId);
  const items = attributes.map(({ id, name, required, allowsCustom, values }) => {
    const likeName = likenessTo(name);
    const [suggestedSource = null] = best(sources, (source) => (likeName(source) >= 0.5 ? likeName(source) : 0));
    return { id, name, required, allowsCustom, values: values.map((value) => value.name), suggestedSource };
  });
  return { items: items.sort((a, b) => Number(b.required) - Number(a.required)), nextCursor: null, sources };
}

export async function mapCategory(
  ctx: Context,
  platform: PlatformId,
  categoryId: string,
  input: BodyOf<'PUT /admin/mappings/{platform}/categories/{categoryId}'>,
): Promise<void> {
  if (!(await categoryPaths(ctx)).has(categoryId)) throw notFound('category');
  const { id, path, attributes } = await remoteCategory(ctx, platform, input.remote.id, 'remote.id');
  const mapping = {
    remoteId: id,
    remoteName: written(path),
    rules: JSON.stringify(rulesOf(attributes, input.attributes)),
  };
  await ctx.db
    .insertInto('categoryMappings')
    .values({ platform, categoryId, ...mapping })
    .onConflict((conflict) => conflict.columns(['platform', 'categoryId']).doUpdateSet(mapping))
    .execute();
}
