import { toMinor } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowOf, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { newId, violatedUnique } from '../../infra/db.ts';
import {
  categoryAt,
  codeKey,
  insertProducts,
  insertVariants,
  type NewProduct,
  type NewVariant,
  type ProductChange,
  safeDescription,
  updateProducts,
  updateVariants,
  type VariantChange,
  variantsByCode,
} from '../catalog/index.ts';
import { countStock, type Units } from '../inventory/index.ts';
import type { StagedProduct, StagedVariant } from './items.ts';
import type { Mapping } from './layout.ts';
import { fetchPictures } from './pictures.ts';

const UNCATEGORISED = ['Diğer'];

interface Run {
  id: string;
  source: string;
  mapping: Mapping;
  batch: number;
}

interface Row {
  outcome: string;
  position: number;
  productKey: string | null;
  sku: string;
  /** In `fields` the description is only a digest. */
  product: { fields: StagedProduct | null; description: string | null; images: string[] | null } | null;
  variant: StagedVariant;
  changes: { field: string }[];
}

const minorOf = (text: string | undefined) => (text === undefined ? undefined : BigInt(text));

/** Staff or another import may have given a barcode away since the preview. Those rows are skipped after all. */
async function withoutTakenBarcodes(tx: Tx, id: string, rows: Row[], idOf: (row: Row) => string | undefined) {
  const barcodes = rows.flatMap(({ variant }) => variant.barcode ?? []);
  const owners = await variantsByCode(tx, 'barcode', barcodes);
  const isTaken = (row: Row) => ![undefined, idOf(row)].includes(owners.get(codeKey(row.variant.barcode ?? ''))?.id);
  for (const { outcome, position } of rows.filter(isTaken)) {
    await sql`
      with moved as (
        update import_rows set outcome = 'skipped', reason = 'barcode_taken', changes = '[]',
          detail = 'Another sku was given this barcode after the preview.'
        where (import_id, outcome, position) = (${id}, ${outcome}, ${position}))
      update imports set counts = counts || jsonb_build_object(
        'skipped', (counts -> 'skipped')::int + 1, ${outcome}::text, (counts -> ${outcome}::text)::int - 1)
      where id = ${id}`.execute(tx.db);
  }
  return rows.filter((row) => !isTaken(row));
}

function productFields({ product }: Row, isWanted: (field: string) => boolean): Omit<ProductChange, 'id'> {
  if (!product?.fields) return {};
  const { category: _, description: _digest, shippingCost, ...plain } = product.fields;
  const fields = Object.entries({ ...plain, shippingCost: minorOf(shippingCost) }).filter(([field]) => isWanted(field));
  const description = isWanted('description') && product.description && safeDescription(product.description);
  return { ...Object.fromEntries(fields), ...description };
}

/** Remembers what the file said, and queues the pictures of each product whose addresses are new. */
async function noteSupplied(tx: Tx, source: string, variantIds: string[], heads: Map<string, Row>): Promise<void> {
  await sql`
    insert into supplied_variants select id, ${source} from unnest(${variantIds}::uuid[]) as id
    where ${source} is distinct from (select source from supplied_variants where variant_id = id)
    on conflict (variant_id) do update set source = excluded.source
    -- A one-off upload does not take an item from the feed that keeps it up to date.
    where excluded.source like 'feed %' or supplied_variants.source not like 'feed %'
      or not exists (select from feeds where 'feed ' || feeds.id = supplied_variants.source)`.execute(tx.db);
  const products = [...heads].map(([id, { product }]) => {
    const { name, brand, description } = product?.fields ?? {};
    return { id, digests: { name, brand, description }, urls: product?.images ?? [] };
  });
  const hasNewPictures = sql`excluded.image_urls not in ('{}', s.image_urls)`;
  await sql`
    insert into supplied_products as s (product_id, digests, image_urls, pictures_due_at)
    select id, digests, urls, case when urls <> '{}' then ${tx.now()}::timestamptz end
    from json_to_recordset(${JSON.stringify(products)}) as said (id uuid, digests jsonb, urls text[])
    on conflict (product_id) do update set digests = s.digests || excluded.digests,
      image_urls = case when ${hasNewPictures} then excluded.image_urls else s.image_urls end,
      pictures_due_at = case when ${hasNewPictures} then excluded.pictures_due_at else s.pictures_due_at end,
      picture_attempts = case when ${hasNewPictures} then 0 else s.picture_attempts end
    where ${hasNewPictures} or not s.digests @> excluded.digests`.execute(tx.db);
}

async function applyRows(tx: Tx, run: Run, rows: Row[], categoryIds: Map<string, string>): Promise<void> {
  const skus = rows.map(({ sku }) => sku);
  const known = await variantsByCode(tx, 'sku', skus);
  const ownerOf = ({ sku }: Row) => known.get(codeKey(sku));
  const usable = new Set(await withoutTakenBarcodes(tx, run.id, rows, (row) => ownerOf(row)?.id));
  const [products, edits]: [NewProduct[], ProductChange[]] = [[], []];
  const [added, changes, counts, supplied]: [NewVariant[], VariantChange[], Units[], string[]] = [[], [], [], []];
  const heads = new Map<string, Row>();

  async function newProduct(head: Row | undefined, id: string): Promise<NewProduct> {
    const { name = '', category = [] } = head?.product?.fields ?? {};
    const path = category.length > 0 ? category : UNCATEGORISED;
    const categoryId = categoryIds.get(path.join('>')) ?? (await categoryAt(tx, path));
    categoryIds.set(path.join('>'), categoryId);
    const fields = head && productFields(head, () => true);
    return {
      ...fields,
      id,
      name,
      categoryId,
      shippingCost: fields?.shippingCost ?? toMinor(run.mapping.shippingCost ?? '0'),
    };
  }

  for (const group of Object.values(Object.groupBy(rows, ({ productKey }) => productKey ?? ''))) {
    if (!group?.some((row) => usable.has(row))) continue;
    const head = group.find(({ product }) => product);
    const knownId = group.map((row) => ownerOf(row)?.productId).find(Boolean);
    const productId = knownId ?? newId();
    if (!knownId) products.push(await newProduct(head, productId));
    else if (head?.changes.length && !heads.has(productId)) {
      const fields = productFields(head, (name) => head.changes.some(({ field }) => field === name));
      if (Object.keys(fields).length > 0) edits.push({ id: productId, ...fields });
    }
    if (head) heads.set(productId, head);
    for (const row of group.filter((each) => usable.has(each))) {
      const { price, customerPrice, stock, ...codes } = row.variant;
      const fields = { ...codes, resellerPrice: minorOf(price), customerPrice: minorOf(customerPrice) };
      const { resellerPrice } = fields;
      const owner = ownerOf(row);
      const id = owner?.id ?? newId();
      if (row.outcome !== 'zeroed') supplied.push(id);
      if (owner) changes.push({ id, ...fields });
      else if (resellerPrice) added.push({ ...fields, id, productId, sku: row.sku, resellerPrice, stock: stock ?? 0 });
      if (owner && stock !== undefined) counts.push({ variantId: id, qty: stock });
    }
  }
  await insertProducts(tx, products);
  await updateProducts(tx, edits);
  await updateVariants(tx, changes);
  await insertVariants(tx, added);
  await countStock(tx, 'shelf', counts);
  await noteSupplied(tx, run.source, supplied, heads);
}

/** Answers the number of the batch that it applied, or 0 when there is no more to do. */
async function applyNextBatch(tx: Tx, id: string, categoryIds: Map<string, string>): Promise<number> {
  // Imports take turns, so that two cannot both add one sku.
  await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(tx.db);
  const [run] = await rowsOf(
    tx,
    sql<Run>`
    select id, source, layout -> 'mapping' as mapping, applied_through + 1 as batch
    from imports where id = ${id} and status = 'applying'`,
  );
  if (!run) return 0;
  const rows = await rowsOf(
    tx,
    sql<Row>`
    select outcome, position, product_key, sku, product, variant, changes from import_rows
    where import_id = ${id} and batch = ${run.batch} order by position`,
  );
  await applyRows(tx, run, rows, categoryIds);
  const { last } = await rowOf(
    tx,
    sql<{ last: number }>`select coalesce(max(batch), 1) as last from import_rows where import_id = ${id}`,
  );
  const isDone = run.batch >= last;
  await sql`
    update imports set applied_through = ${run.batch}, progress_pct = ${Math.floor((100 * run.batch) / last)},
      status = ${isDone ? 'done' : 'applying'}
    where id = ${id}`.execute(tx.db);
  if (isDone) tx.enqueue(fetchPictures, undefined, { onceBy: 'all' });
  return isDone ? 0 : run.batch;
}

/** Commits a batch of products at a time and records its place with them, so any process can carry on. */
export async function applyImport(ctx: Context, id: string, stopping?: AbortSignal): Promise<void> {
  const categoryIds = new Map<string, string>();
  const next = () => transaction(ctx, (tx) => applyNextBatch(tx, id, categoryIds));
  while (!stopping?.aborted) {
    const batch = await next().catch((error) => {
      // Staff took a sku or barcode while the batch was being written. A second look finds it.
      if (!violatedUnique(error)) throw error;
      categoryIds.clear();
      return next();
    });
    if (batch === 0) return;
    // Statistics from an empty catalog would have each later lookup scan it.
    if (batch === 2) await sql`analyze (skip_locked) products (id), variants, supplied_variants`.execute(ctx.db);
  }
}
