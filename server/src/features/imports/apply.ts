import { toMinor } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import {
  categoryAt,
  codeKey,
  insertProducts,
  insertVariants,
  type NewProduct,
  type NewVariant,
  safeDescription,
  updateVariants,
  type VariantChange,
  variantsByCode,
} from '../catalog/index.ts';
import { countStock, type Units } from '../inventory/index.ts';
import type { StagedProduct, StagedVariant } from './items.ts';
import type { Layout } from './layout.ts';

const PRODUCTS_AT_ONCE = 500;
const UNCATEGORISED = ['Diğer'];

interface Group {
  productKey: string;
  product: StagedProduct | null;
  variants: (StagedVariant & { sku: string })[] | null;
}

async function applyGroups(tx: Tx, groups: Group[], { mapping }: Layout): Promise<void> {
  const known = await variantsByCode(
    tx,
    'sku',
    groups.flatMap(({ variants }) => variants?.map(({ sku }) => sku) ?? []),
  );
  const [products, added, changes, counts]: [NewProduct[], NewVariant[], VariantChange[], Units[]] = [[], [], [], []];
  const categoryIds = new Map<string, string>();
  for (const { product, variants } of groups) {
    if (!variants) continue;
    const knownId = variants.map(({ sku }) => known.get(codeKey(sku))?.productId).find(Boolean);
    const productId = knownId ?? newId();
    if (!knownId && product) {
      const { category, description = '', shippingCost, ...fields } = product;
      const categoryId =
        categoryIds.get(category.join('>')) ?? (await categoryAt(tx, category.length > 0 ? category : UNCATEGORISED));
      categoryIds.set(category.join('>'), categoryId);
      const shipping = shippingCost ? BigInt(shippingCost) : toMinor(mapping.shippingCost ?? '0');
      products.push({ ...fields, ...safeDescription(description), id: productId, categoryId, shippingCost: shipping });
    }
    for (const { sku, price, barcode, options, stock } of variants) {
      const [id, resellerPrice] = [known.get(codeKey(sku))?.id, BigInt(price)];
      if (id) changes.push({ id, resellerPrice, barcode });
      else added.push({ productId, sku, resellerPrice, barcode, options, stock: stock ?? 0 });
      if (id && stock !== undefined) counts.push({ variantId: id, qty: stock });
    }
  }
  await insertProducts(tx, products);
  await insertVariants(tx, added);
  await updateVariants(tx, changes);
  await countStock(tx, 'shelf', counts);
}

/** Commits a few hundred products at a time and records its place with them, so any process can carry on. */
export async function applyImport(ctx: Context, id: string, stopping?: AbortSignal): Promise<void> {
  const applyChunk = async (tx: Tx) => {
    // Imports take turns, so that two cannot both add one sku.
    await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(tx.db);
    const [run] = await rowsOf(
      tx,
      sql<{ layout: Layout; appliedThrough: string }>`
      select layout, applied_through from imports where id = ${id} and status = 'applying'`,
    );
    if (!run) return false;
    const groups = await rowsOf(
      tx,
      sql<Group>`
      select product_key, (array_agg(product order by position) filter (where product is not null))[1] as product,
        jsonb_agg(variant || jsonb_build_object('sku', sku) order by position)
          filter (where variant is not null and reason is null) as variants
      from import_rows where import_id = ${id} and product_key > ${run.appliedThrough}
      group by product_key order by product_key limit ${PRODUCTS_AT_ONCE}`,
    );
    await applyGroups(tx, groups, run.layout);
    const last = groups.at(-1);
    const progress = last ? sql`applied_through = ${last.productKey}` : sql`status = 'done'`;
    await sql`update imports set ${progress} where id = ${id}`.execute(tx.db);
    return Boolean(last);
  };
  for (let chunks = 1; !stopping?.aborted && (await transaction(ctx, applyChunk)); chunks++) {
    // Statistics from an empty catalog would have each later lookup scan it.
    if (chunks === 2) await sql`analyze products, variants`.execute(ctx.db);
  }
}
