import { toMinor } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf, type Tx, transaction } from '../../infra/context.ts';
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
import { noteSaid, noteSupplier, type Said } from './supplied.ts';

const UNCATEGORISED = ['Diğer'];

export interface Run {
  id: string;
  source: string;
  mapping: Mapping;
  batchCount: number;
}

interface Row {
  outcome: 'added' | 'changed' | 'unchanged' | 'zeroed';
  position: number;
  productKey: string | null;
  sku: string;
  /** On one row of each product. In `fields` the description is only a digest. */
  product: { fields: StagedProduct | null; description: string | null; images: string[] | null } | null;
  /** A new variant of a known product names it. */
  variant: StagedVariant & { productId?: string };
  changes: { field: string }[];
}

/** The rows of one product, and the product itself if the preview found it to be new. */
interface Group {
  rows: Row[];
  created: NewProduct | undefined;
}

interface Batch {
  number: number;
  groups: Group[];
}

type Owners = Awaited<ReturnType<typeof variantsByCode>>;

const minorOf = (text: string | undefined) => (text === undefined ? undefined : BigInt(text));

const isOfNewProduct = ({ outcome, variant }: Row) => outcome === 'added' && !variant.productId;

function productFields({ fields, description }: NonNullable<Row['product']>): Omit<ProductChange, 'id'> {
  const { name, brand, vatPct, desi, weightKg, shippingCost } = fields ?? {};
  const texts = description && safeDescription(description);
  return { name, brand, vatPct, desi, weightKg, shippingCost: minorOf(shippingCost), ...texts };
}

function productChange(id: string, { product, changes }: Row): ProductChange[] {
  const isChanged = (name: string) => changes.some(({ field }) => field === name.replace(/Html$/, ''));
  const fields = Object.entries(product ? productFields(product) : {}).filter(([name]) => isChanged(name));
  return fields.length > 0 ? [{ id, ...Object.fromEntries(fields) }] : [];
}

/**
 * The part that batches do in the file's order and outside their transactions: ids, by which the catalog is listed,
 * and categories, for which they would otherwise wait on each other.
 */
export async function readBatch(
  ctx: Context,
  run: Run,
  number: number,
  categoryIds: Map<string, string>,
): Promise<Batch> {
  const rows = await rowsOf(
    ctx,
    sql<Row>`
    select outcome, position, product_key, sku, product, variant, changes from import_rows
    where import_id = ${run.id} and batch = ${number} order by position`,
  );
  const usualShipping = toMinor(run.mapping.shippingCost ?? '0');
  const groups: Group[] = [];
  for (const group of Map.groupBy(rows, ({ productKey }) => productKey).values()) {
    const product = group.find((row) => row.product)?.product;
    let created: NewProduct | undefined;
    if (product?.fields && group.every(isOfNewProduct)) {
      const { name, category } = product.fields;
      const categoryId = await categoryAt(ctx, category.length > 0 ? category : UNCATEGORISED, categoryIds);
      const fields = productFields(product);
      created = { ...fields, id: newId(), name, categoryId, shippingCost: fields.shippingCost ?? usualShipping };
    }
    groups.push({ rows: group, created });
  }
  return { number, groups };
}

function skipForTakenBarcode(tx: Tx, id: string, { outcome, position }: Row): void {
  tx.send(sql`
    with moved as (
      update import_rows set outcome = 'skipped', reason = 'barcode_taken', changes = '[]',
        detail = 'Another sku was given this barcode after the preview.'
      where (import_id, outcome, position) = (${id}, ${outcome}, ${position}))
    update imports set counts = counts || jsonb_build_object(
      'skipped', (counts -> 'skipped')::int + 1, ${outcome}::text, (counts -> ${outcome}::text)::int - 1)
    where id = ${id}`);
}

function planOf(groups: Group[], bySku: Owners, byBarcode: Owners) {
  const [products, edits]: [NewProduct[], ProductChange[]] = [[], []];
  const [added, changes, counts]: [NewVariant[], VariantChange[], Units[]] = [[], [], []];
  const [suppliedIds, refused]: [string[], Row[]] = [[], []];
  const said = new Map<string, Said>();

  /** Answers whether the row is usable. */
  function planVariant(row: Row, productId: string, knownId: string | undefined): boolean {
    const { barcode, options, price, stock } = row.variant;
    const barcodeOwner = barcode && byBarcode.get(codeKey(barcode));
    if (barcodeOwner && barcodeOwner.id !== knownId) {
      refused.push(row);
      return false;
    }
    const [id, resellerPrice, customerPrice] = [knownId ?? newId(), minorOf(price), minorOf(row.variant.customerPrice)];
    if (row.outcome !== 'zeroed') suppliedIds.push(id);
    if (row.outcome === 'unchanged') return true;
    if (knownId) changes.push({ id, barcode, options, resellerPrice, customerPrice });
    else if (resellerPrice)
      added.push({ id, productId, sku: row.sku, barcode, options, resellerPrice, customerPrice, stock: stock ?? 0 });
    if (knownId && stock !== undefined) counts.push({ variantId: id, qty: stock });
    return true;
  }

  for (const { rows, created } of groups) {
    const owners = rows.map(({ sku }) => bySku.get(codeKey(sku)));
    const knownId = owners.find(Boolean)?.productId ?? rows[0]?.variant.productId;
    const id = knownId ?? created?.id;
    if (!id) continue;
    const usable = rows.filter((row, place) => planVariant(row, id, owners[place]?.id));
    const head = rows.find(({ product }) => product);
    if (!head || usable.length === 0 || said.has(id)) continue;
    if (knownId) edits.push(...productChange(id, head));
    else if (created) products.push(created);
    const { name, brand, description } = head.product?.fields ?? {};
    said.set(id, { id, digests: { name, brand, description }, urls: head.product?.images ?? [] });
  }
  return { products, edits, added, changes, counts, suppliedIds, refused, said: [...said.values()] };
}

/** Staff or another import may have taken a sku or a barcode since the preview, so each is looked up again. */
async function write(tx: Tx, run: Run, { number, groups }: Batch): Promise<void> {
  const rows = groups.flatMap((group) => group.rows);
  const [skus, barcodes] = [rows.map(({ sku }) => sku), rows.flatMap(({ variant }) => variant.barcode ?? [])];
  const plan = planOf(groups, await variantsByCode(tx, 'sku', skus), await variantsByCode(tx, 'barcode', barcodes));
  await insertProducts(tx, plan.products);
  await updateProducts(tx, plan.edits);
  await updateVariants(tx, plan.changes);
  await insertVariants(tx, plan.added);
  if (plan.counts.length > 0) await countStock(tx, 'shelf', plan.counts);
  noteSupplier(tx, run.source, plan.suppliedIds);
  noteSaid(tx, run.source, plan.said);
  // Last, because these lock the import, which the batches beside this one share.
  for (const row of plan.refused) skipForTakenBarcode(tx, run.id, row);
  tx.send(sql`
    update imports set applied_batches = applied_batches || ${number}::int,
      progress_pct = 100 * (cardinality(applied_batches) + 1) / ${run.batchCount}
    where id = ${run.id}`);
}

export function writeBatch(ctx: Context, run: Run, batch: Batch): Promise<void> {
  const attempt = () => transaction(ctx, (tx) => write(tx, run, batch));
  return attempt().catch((error) => {
    // Staff took a sku or barcode while the batch was being written. A second look finds it.
    if (!violatedUnique(error)) throw error;
    return attempt();
  });
}
