import type { Minor } from '@reseller/core';
import { sql } from 'kysely';
import { rowsOf, type Tx } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { lockStock } from '../inventory/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { newBarcodes } from './codes.ts';

interface VariantFields {
  barcode: string;
  options: Record<string, string>;
  resellerPrice: Minor;
  customerPrice: Minor | null;
  active: boolean;
}

/** What is left out stays as it is. A sku never changes, and stock is changed through `inventory`. */
export type VariantChange = { id: string } & Partial<VariantFields>;

/** Without a barcode it gets an in-house one. `stock` is the opening count. */
export interface NewVariant extends Partial<VariantChange> {
  productId: string;
  sku: string;
  resellerPrice: Minor;
  stock: number;
}

/** One statement however many there are. A sku or barcode that is taken fails it: see `variantsByCode`. */
export async function insertVariants(tx: Tx, variants: NewVariant[]): Promise<void> {
  if (variants.length === 0) return;
  const missing = variants.filter(({ barcode }) => !barcode).length;
  const spare = (await newBarcodes(tx, missing, new Set(variants.map(({ barcode }) => barcode)))).values();
  const rows = variants.map((variant) => ({
    id: variant.id ?? newId(),
    product_id: variant.productId,
    sku: variant.sku,
    barcode: variant.barcode || spare.next().value,
    options: variant.options ?? {},
    reseller_price: variant.resellerPrice.toString(),
    customer_price: variant.customerPrice?.toString(),
    on_hand: variant.stock,
    active: variant.active ?? true,
  }));
  const columns = sql`id, product_id, sku, barcode, options, reseller_price, customer_price, on_hand, active`;
  await sql`
    insert into variants (${columns})
    select ${columns} from json_populate_recordset(null::variants, ${JSON.stringify(rows)})`.execute(tx.db);
}

/** Names each variant once. Locks them all, writes only those that differ, and answers their ids. */
export async function updateVariants(tx: Tx, changes: VariantChange[]): Promise<string[]> {
  if (changes.length === 0) return [];
  await lockStock(
    tx,
    changes.map(({ id }) => id),
  );
  const rows = changes.map(({ id, barcode, options, resellerPrice, customerPrice, active }) => ({
    id,
    barcode,
    options,
    reseller_price: resellerPrice?.toString(),
    customer_price: customerPrice === null ? null : customerPrice?.toString(),
    active,
  }));
  const columns = sql`barcode, options, reseller_price, customer_price, active`;
  const changed = await rowsOf(
    tx,
    sql<{ id: string; movesOffers: boolean }>`
      update variants v set (${columns}) = (select ${columns} from jsonb_populate_record(was, change))
      from jsonb_array_elements(${JSON.stringify(rows)}) as change
      join variants was on was.id = (change ->> 'id')::uuid
      where v.id = was.id and was is distinct from jsonb_populate_record(was, change)
      returning v.id, (v.reseller_price, v.active) <> (was.reseller_price, was.active) as moves_offers`,
  );
  const variantIds = changed.filter(({ movesOffers }) => movesOffers).map(({ id }) => id);
  if (variantIds.length > 0) noteOfferChange(tx, { variantIds });
  return changed.map(({ id }) => id);
}
