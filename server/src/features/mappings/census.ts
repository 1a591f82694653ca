import { isEan13, PLATFORM_IDS } from '@reseller/core';
import { sql } from 'kysely';
import { CHORES, type Context, type Job, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { getSettings } from '../settings/index.ts';
import { keyOf, variantFacts } from './attribute-rules.ts';
import { loadCategoryMappings, unansweredBy } from './fitting.ts';
import type { Group } from './tables.ts';

/**
 * The census counts the products on sale in groups that every platform judges alike, so that the mapping pages read
 * the groups and not the catalog. Triggers note each change that could move a product to another group, in that
 * change's own transaction, and its category is counted again before the census is read.
 */

const MOST_SOURCES = 200;

/** Products on sale that differ in nothing that a platform asks about but their barcodes. */
interface Kind {
  brand: string;
  hasImage: boolean;
  attributes: Record<string, string>;
  /** Of each variant on sale. */
  options: Record<string, string>[];
  /** A list for each product. */
  barcodes: string[][];
}

const takeChangedCategories = sql<{ id: string }>`
  with taken as (delete from census_changes returning *)
  select id from categories where exists (select from taken where category_ids is null and product_ids is null)
  union select id from taken, unnest(category_ids) id where id is not null
  union select category_id from products where id = any(array(select unnest(product_ids) from taken))`;

async function* kindsIn(tx: Tx, categoryId: string, defaultBrand: string): AsyncIterable<Kind> {
  await sql`
    declare kinds no scroll cursor for
    select coalesce(brand, ${defaultBrand}) as brand, image_ids <> '{}' as has_image, attributes, options,
      json_agg(barcodes) as barcodes
    from products p, lateral (
      select jsonb_agg(options) as options, array_agg(barcode) as barcodes from variants where product_id = p.id and active
    ) offered
    where category_id = ${categoryId} and active and barcodes is not null
    group by 1, 2, 3, 4`.execute(tx.db);
  const next = () => rowsOf(tx, sql<Kind>`fetch 1000 from kinds`);
  for (let kinds = await next(); kinds.length > 0; kinds = await next()) yield* kinds;
  await sql`close kinds`.execute(tx.db);
}

async function recount(tx: Tx, categoryId: string, defaultBrand: string): Promise<void> {
  const mappings = await loadCategoryMappings(tx, PLATFORM_IDS, [categoryId]);
  const groups = new Map<string, Group>();
  const sourceUses = new Map<string, number>();
  for await (const { brand, hasImage, attributes, options, barcodes } of kindsIn(tx, categoryId, defaultBrand)) {
    const variants = options.map((own) => ({ facts: variantFacts(brand, attributes, own) }));
    const unansweredOn = mappings.flatMap(({ platform, rules }) =>
      unansweredBy(variants, rules).length ? platform : [],
    );
    for (const [hasValidBarcodes, { length }] of Map.groupBy(barcodes, (own) => own.every(isEan13))) {
      const traits = { categoryId, brand, brandKey: keyOf(brand), hasImage, hasValidBarcodes, unansweredOn };
      const key = JSON.stringify(traits);
      groups.set(key, { ...traits, products: (groups.get(key)?.products ?? 0) + length });
    }
    for (const name of options.flatMap((own) => Object.keys({ ...attributes, ...own })))
      sourceUses.set(name, (sourceUses.get(name) ?? 0) + barcodes.length);
  }
  const commonest = [...sourceUses].sort(([a, usesOfA], [b, usesOfB]) => usesOfB - usesOfA || (a < b ? -1 : 1));
  const sources = commonest.slice(0, MOST_SOURCES).map(([name]) => name);
  await replaceCounts(tx, categoryId, [...groups.values()], sources);
}

async function replaceCounts(tx: Tx, categoryId: string, groups: Group[], sources: string[]): Promise<void> {
  await sql`
    with outdated as (delete from census where category_id = ${categoryId}), counted as (
      insert into census select * from json_to_recordset(${JSON.stringify(groups)}) as counted (
        "categoryId" uuid, brand text, "brandKey" text, "hasImage" boolean, "hasValidBarcodes" boolean,
        "unansweredOn" text[], products integer))
    insert into census_sources values (${categoryId}, ${sources})
    on conflict (category_id) do update set names = excluded.names`.execute(tx.db);
}

/** Once this answers, the census holds every change that was committed before it was called. */
export async function settleCensus(ctx: Context): Promise<void> {
  if ((await rowsOf(ctx, sql`select from census_changes limit 1`)).length === 0) return;
  await transaction(ctx, async (tx) => {
    // One snapshot, taken after the lock, so that no product is counted twice. Only other counters wait for the lock.
    await sql`set transaction isolation level repeatable read`.execute(tx.db);
    await sql`lock census in exclusive mode`.execute(tx.db);
    const { defaultBrand } = await getSettings(tx);
    for (const { id } of await rowsOf(tx, takeChangedCategories)) await recount(tx, id, defaultBrand);
  });
}

/** So that notes do not pile up, and staff seldom wait for the count after an import. */
export const censusUpkeep: Job = { name: 'settle-census', lane: CHORES, everyMs: () => 60_000, run: settleCensus };
