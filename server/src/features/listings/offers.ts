import {
  lowestSafePrice,
  type OfferInputs,
  type PriceRule,
  profitAt,
  readPriceRule,
  wantedOffer,
} from '@reseller/core';
import { type RawBuilder, sql } from 'kysely';
import { type Context, rowsOf, type Tx } from '../../infra/context.ts';
import { loadPricing, type Pricing, sellingTermsOf } from '../pricing/index.ts';
import { getSettings } from '../settings/index.ts';
import type { ListingRow } from './tables.ts';

export const OFFER_COLUMNS = ['price', 'stock', 'pricedBy', 'withheld', 'breakEven', 'isLosing', 'goods'] as const;

export type OfferColumns = Pick<ListingRow, (typeof OFFER_COLUMNS)[number]>;

/** Every fact of variant `v` and product `p` that an offer depends on, other than stock. */
export const GOODS = sql`concat_ws(' ', v.reseller_price, p.shipping_cost, p.desi, v.active and p.active)`;

/**
 * Offers are stored by one transaction at a time, which reads their inputs after taking this lock, so an older result
 * never overwrites a newer one. Transactions that only add listings may run side by side.
 */
export function lockOffers(tx: Tx, which: 'all' | 'new'): void {
  const lock = which === 'all' ? sql`pg_advisory_xact_lock` : sql`pg_advisory_xact_lock_shared`;
  tx.send(sql`select ${lock}(hashtext('offers'))`);
}

type OwnTerms = Parameters<typeof loadPricing>[1];

type InputRow = Pick<ListingRow, 'id' | 'integrationId' | 'variantId' | 'productId' | 'sku' | 'barcode' | 'goods'> &
  Pick<OfferInputs, 'salePrice' | 'undercutPrice' | 'stock' | 'isActive' | 'hasWrongPrice'> &
  Parameters<typeof sellingTermsOf>[1] & { lastPrice: bigint | null; stored: string };

type Terms = Pick<OfferInputs, 'stockCap' | 'isBeingRemoved'> & { pricing: Pricing; rule: PriceRule };

async function termsOfConnections(ctx: Context, ids: string[]): Promise<Map<string, Terms>> {
  const rows = await rowsOf(
    ctx,
    sql<OwnTerms & { id: string; stockCap: number; isBeingRemoved: boolean }>`
      select id, platform, commission_bps, parcel_fee, cargo_cost, price_rule, stock_cap,
        coalesce(removing_since, removed_at) is not null as is_being_removed
      from integrations where id = any(${ids}::uuid[])`,
  );
  // Most connections go by their platform's fees, and share one load of them.
  const loaded = new Map<string, Promise<Pricing>>();
  const terms = rows.map(async (row) => {
    const key = [row.platform, row.commissionBps, row.parcelFee, row.cargoCost].join();
    const pricing = loaded.get(key) ?? loadPricing(ctx, row);
    loaded.set(key, pricing);
    return [row.id, { ...row, pricing: await pricing, rule: readPriceRule(row.priceRule) }] as const;
  });
  return new Map(await Promise.all(terms));
}

/** `from` names a connection `i`, a variant `v` and its listing `l`, which may be absent. */
async function offersFrom(ctx: Context, from: RawBuilder<unknown>, where: RawBuilder<unknown>) {
  const rows = await rowsOf(
    ctx,
    sql<InputRow>`
      select l.id, i.id as integration_id, v.id as variant_id, v.product_id, v.sku, v.barcode, v.stock,
        v.reseller_price as cost, p.desi, p.shipping_cost, ${GOODS} as goods,
        v.active and p.active and u.status = 'active' as is_active,
        (select sale_price from store_prices s
          where s.user_id = i.user_id and s.product_id = v.product_id and s.variant_id = v.id),
        l.price as last_price, l.commission_bps, l.undercut_price, l.has_wrong_price is true as has_wrong_price,
        concat_ws(',', ${sql.join(OFFER_COLUMNS.map((name) => sql`coalesce(${sql.ref(`l.${name}`)}::text, '')`))}) as stored
      from ${from} join products p on p.id = v.product_id join users u on u.id = i.user_id
      where ${where}`,
  );
  const [{ stockBuffer }, connections] = await Promise.all([
    getSettings(ctx),
    termsOfConnections(ctx, [...new Set(rows.map(({ integrationId }) => integrationId))]),
  ]);
  return rows.flatMap((row) => {
    const connection = connections.get(row.integrationId);
    const lastPrice = row.lastPrice ?? row.salePrice;
    if (!connection || lastPrice === null) return [];
    const { rule, stockCap, isBeingRemoved } = connection;
    const terms = sellingTermsOf(connection.pricing, row);
    const inputs: OfferInputs = { ...row, lastPrice, rule, terms, stockBuffer, stockCap, isBeingRemoved };
    const wanted = wantedOffer(inputs);
    const offer: OfferColumns = {
      ...wanted,
      breakEven: lowestSafePrice(terms, 0),
      isLosing: profitAt(wanted.price, terms).profit < 0n,
      goods: row.goods,
    };
    const { id, variantId, productId, sku, barcode } = row;
    const isChanged = OFFER_COLUMNS.map((name) => offer[name]).join() !== row.stored;
    return { id, variantId, productId, sku, barcode, inputs, offer, isChanged };
  });
}

/** The offers that these listings should have now, with what each was worked out from. */
export const offersOfListings = (ctx: Context, ids: string[]) =>
  offersFrom(
    ctx,
    sql`listings l join integrations i on i.id = l.integration_id join variants v on v.id = l.variant_id`,
    sql`l.id = any(${ids}::uuid[])`,
  );

/** The offers of these products' active variants that the connection has no listing for. */
export const offersOfUnlisted = (ctx: Context, integrationId: string, productIds: string[]) =>
  offersFrom(
    ctx,
    sql`integrations i cross join variants v left join listings l on l.integration_id = i.id and l.variant_id = v.id`,
    sql`i.id = ${integrationId} and v.product_id = any(${productIds}::uuid[]) and v.active and l.id is null`,
  );
