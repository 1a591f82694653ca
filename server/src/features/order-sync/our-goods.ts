import type { Bps } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf, type Tx } from '../../infra/context.ts';
import type { Handle, OrderPart } from '../../platforms/orders.ts';
import { codeKey } from '../catalog/index.ts';
import type { Connection } from '../integrations/index.ts';
import { LISTED_STATES } from '../listings/index.ts';
import { findGoods, type Identify } from './parts.ts';

interface Goods {
  variantId: string;
  sku: string;
  barcode: string;
  ids: Handle;
  commissionBps: Bps | null;
  /** Of a product in the member's store that we never listed here: its sku alone may be a coincidence. */
  neededBarcode: string | null;
}

/** Of a listing: it was refused because the shop has other goods under its sku, and has not been listed since. */
const SKU_IS_TAKEN = sql`(ids ? 'skuTaken' and state <> all(${LISTED_STATES}))`;

/** Before a connection's listings are forgotten, since its shop may be connected again and still sell them. */
export function rememberListings(tx: Tx, integrationId: string): void {
  tx.send(sql`
    insert into former_listings (variant_id, integration_id)
    select variant_id, integration_id from listings where integration_id = ${integrationId} and not ${SKU_IS_TAKEN}
    on conflict do nothing`);
}

/**
 * Goods are ours when we list them in this shop. So is our own sku of a product in the member's store, if we listed it
 * before or the barcode agrees too. New keys can give a shop another id, so the member's former shops all count.
 */
export async function identifierFor(ctx: Context, connection: Connection, parts: OrderPart[]): Promise<Identify> {
  const { id, userId, platform, shopId } = connection;
  const lines = parts.flatMap((part) => part.lines);
  const skus = [...new Set(lines.flatMap(({ sku }) => (sku ? codeKey(sku) : [])))];
  const barcodes = [...new Set(lines.flatMap(({ barcode }) => barcode || []))];
  const ids = [...new Set(lines.flatMap((line) => (line.ids ? JSON.stringify(line.ids) : [])))];
  const wasListed = sql`
    exists (
      select from former_listings f join integrations c on c.id = f.integration_id
      where f.variant_id = v.id and c.platform = ${platform} and (c.user_id = ${userId} or c.shop_id = ${shopId}))
    and not exists (select from listings where integration_id = ${id} and variant_id = v.id and ${SKU_IS_TAKEN})`;
  const goods = await rowsOf(
    ctx,
    sql<Goods>`
      select variant_id, sku, barcode, ids, commission_bps, null as needed_barcode from listings
      where integration_id = ${id} and not ${SKU_IS_TAKEN}
        and (ids @> any(${ids}::jsonb[]) or code_key(sku) = any(${skus}) or barcode = any(${barcodes}))
      union all
      select v.id, v.sku, '', '{}', null, case when not (${wasListed}) then v.barcode end from variants v
      join store_items i on i.user_id = ${userId} and i.product_id = v.product_id
      where code_key(v.sku) = any(${skus})`,
  );
  return (line) => {
    const candidates = goods.filter(({ neededBarcode }) => neededBarcode === null || neededBarcode === line.barcode);
    const found = findGoods(candidates, line);
    return { variantId: found?.variantId ?? null, commissionBps: found?.commissionBps ?? undefined };
  };
}
