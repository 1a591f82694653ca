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
}

interface Row {
  outcome: 'added' | 'changed' | 'unchanged' | 'zeroed' | 'skipped';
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

const minorOf = (text: string | undefined) => (text === undefined ? undefined : BigInt(text));

const isOfNewProduct = ({ outcome, variant }: Row) => ['added', 'skipped'].includes(outcome) && !variant.productId;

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
export async function readBatch(ctx: Context, run: Run, number: number, categoryIds: Map<string, string>) {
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
      const path = category.length > 0 ? category : UNCATEGORISED;
      const categoryId = categoryIds.get(path.join('>')) ?? (await categoryAt(ctx, path));
      categoryIds.set(path.join('>'), categoryId);
      const fields = productFields(product);
      created = { ...fields, id: newId(), name, categoryId, shippingCost: fields.shippingCost ?? usualShipping };
    }
    groups.push({ rows: group, created });
  }
  return groups;
}

async function skipForTakenBarcode(tx: Tx, id: string, { outcome, position }: Row): Promise<void> {
  if (outcome === 'skipped') return;
  await sql`
    with moved as (
      update import_rows set outcome = 'skipped', reason = 'barcode_taken', changes = '[]',
        detail = 'Another sku was given this barcode after the preview.'
      where (import_id, outcome, position) = (${id}, ${outcome}, ${position}))
    update imports set counts = counts || jsonb_build_object(
      'skipped', (counts -> 'skipped')::int + 1, ${outcome}::text, (counts -> ${outcome}::text)::int - 1)
    where id = ${id}`.execute(tx.db);
}

/** Staff or another import may have taken a sku or a barcode since the preview, so each is looked up again. */
async function write(tx: Tx, run: Run, groups: Group[]): Promise<void> {
  const all = groups.flatMap(({ rows }) => rows);
  const [skus, barcodes] = [all.map(({ sku }) => sku), all.flatMap(({ variant }) => variant.barcode ?? [])];
  const bySku = await variantsByCode(tx, 'sku', skus);
  const byBarcode = await variantsByCode(tx, 'barcode', barcodes);
  const [products, edits]: [NewProduct[], ProductChange[]] = [[], []];
  const [added, changes, counts]: [NewVariant[], VariantChange[], Units[]] = [[], [], []];
  const [supplied, refused]: [string[], Row[]] = [[], []];
  const said = new Map<string, Said>();

  for (const { rows, created } of groups) {
    const owners = rows.map(({ sku }) => bySku.get(codeKey(sku)));
    const knownId = owners.find(Boolean)?.productId ?? rows[0]?.variant.productId;
    const productId = knownId ?? created?.id;
    const refusedBefore = refused.length;
    for (const [place, row] of rows.entries()) {
      const { barcode, options, price, customerPrice, stock } = row.variant;
      const owner = owners[place];
      const barcodeOwner = barcode && byBarcode.get(codeKey(barcode));
      if (!productId || row.outcome === 'skipped' || (barcodeOwner && barcodeOwner.id !== owner?.id)) {
        refused.push(row);
        continue;
      }
      const [id, resellerPrice] = [owner?.id ?? newId(), minorOf(price)];
      const fields = { id, barcode, options, resellerPrice, customerPrice: minorOf(customerPrice) };
      if (row.outcome !== 'zeroed') supplied.push(id);
      if (row.outcome === 'unchanged') continue;
      if (owner) changes.push(fields);
      else if (resellerPrice) added.push({ ...fields, productId, sku: row.sku, resellerPrice, stock: stock ?? 0 });
      if (owner && stock !== undefined) counts.push({ variantId: id, qty: stock });
    }
    const head = rows.find(({ product }) => product);
    if (!productId || !head || said.has(productId) || refused.length - refusedBefore === rows.length) continue;
    if (knownId) edits.push(...productChange(knownId, head));
    else if (created) products.push(created);
    const { name, brand, description } = head.product?.fields ?? {};
    said.set(productId, { id: productId, digests: { name, brand, description }, urls: head.product?.images ?? [] });
  }
  await insertProducts(tx, products);
  await updateProducts(tx, edits);
  await updateVariants(tx, changes);
  await insertVariants(tx, added);
  if (counts.length > 0) await countStock(tx, 'shelf', counts);
  await noteSupplier(tx, run.source, supplied);
  await noteSaid(tx, run.source, [...said.values()]);
  // Last, because it locks the import, which the batches beside this one share.
  for (const row of refused) await skipForTakenBarcode(tx, run.id, row);
}

export function writeBatch(ctx: Context, run: Run, groups: Group[]): Promise<void> {
  const attempt = () => transaction(ctx, (tx) => write(tx, run, groups));
  return attempt().catch((error) => {
    // Staff took a sku or barcode while the batch was being written. A second look finds it.
    if (!violatedUnique(error)) throw error;
    return attempt();
  });
}
