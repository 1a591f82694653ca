import { ApiError, fold, invalidField, notFound } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { violatedUnique } from '../../infra/db.ts';

const COLUMNS = ['id', 'name', 'parentId'] as const;
const turkish = new Intl.Collator('tr');

export async function listCategories(ctx: Context) {
  const categories = await ctx.db.selectFrom('categories').select(COLUMNS).execute();
  return categories.sort((a, b) => turkish.compare(a.name, b.name));
}

/** Each category's names from the root down, by its id. */
export async function categoryPaths(ctx: Context): Promise<Map<string, string[]>> {
  const byId = new Map((await listCategories(ctx)).map((category) => [category.id, category]));
  const pathOf = (id: string | null): string[] => {
    const category = id ? byId.get(id) : undefined;
    return category ? [...pathOf(category.parentId), category.name] : [];
  };
  return new Map([...byId.keys()].map((id) => [id, pathOf(id)]));
}

/** A subquery: the ids of a category and of all those under it. */
export const categoryAndBelow = (categoryId: string) => sql<string>`(
  with recursive tree (id) as (
    select ${categoryId}::uuid union all select c.id from categories c join tree on c.parent_id = tree.id
  ) select id from tree)`;

export async function requireCategory(ctx: Context, id: string, field: string): Promise<void> {
  await ctx.db
    .selectFrom('categories')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => invalidField(field, 'not_found', 'names no category'));
}

function refuseTwin(error: unknown): never {
  if (!violatedUnique(error)) throw error;
  throw new ApiError('already_exists', '"name" belongs to another category in the same place', { name: 'taken' });
}

export async function createCategory(ctx: Context, { name, parentId = null }: BodyOf<'POST /admin/categories'>) {
  if (parentId) await requireCategory(ctx, parentId, 'parentId');
  return ctx.db
    .insertInto('categories')
    .values({ name, nameKey: fold(name), parentId })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(refuseTwin);
}

export const renameCategory = (ctx: Context, id: string, name: string) =>
  ctx.db
    .updateTable('categories')
    .set({ name, nameKey: fold(name) })
    .where('id', '=', id)
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => notFound('category'))
    .catch(refuseTwin);

/**
 * Finds the category at a path from the root, whatever its case and accents, and creates what is missing of it.
 * A caller with many paths passes one `known` each time, which spares asking twice.
 */
export async function categoryAt(
  ctx: Context,
  path: readonly string[],
  known = new Map<string, string>(),
): Promise<string> {
  const [name, pathKey] = [path.at(-1), path.join('\0')];
  if (!name) throw new RangeError('A category path needs a name at each level');
  const remembered = known.get(pathKey);
  if (remembered) return remembered;
  const parentId = path.length > 1 ? await categoryAt(ctx, path.slice(0, -1), known) : null;
  const nameKey = fold(name);
  const created = await ctx.db
    .insertInto('categories')
    .values({ name, nameKey, parentId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const { id } =
    created ??
    (await ctx.db
      .selectFrom('categories')
      .select('id')
      .where('parentId', parentId ? '=' : 'is', parentId)
      .where('nameKey', '=', nameKey)
      .executeTakeFirstOrThrow());
  known.set(pathKey, id);
  return id;
}
