import {
  highestSalePrice,
  invalidField,
  type Minor,
  notFound,
  salePriceProblem,
  toDecimal,
  toMinor,
} from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, type Tx, transaction } from '../../infra/context.ts';
import { noteOfferChange } from '../offer-changes/index.ts';

interface ProductPrice {
  productId: string;
  salePrice: Minor;
  /** These replace all the single prices that the product had. */
  singles: { variantId: string; salePrice: Minor }[];
}

/** One change to a member's store at a time, so that two of them neither interleave nor deadlock. */
export async function lockStore(tx: Tx, userId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`store ${userId}`}, 0))`.execute(tx.db);
}

/** The caller has locked the store. */
export async function savePrices(tx: Tx, userId: string, prices: ProductPrice[]): Promise<void> {
  const singles = prices.flatMap(({ productId, singles }) => singles.map((single) => ({ ...single, productId })));
  const productIds = prices.map(({ productId }) => productId);
  await sql`
    insert into store_items (user_id, product_id, sale_price, added_at)
    select ${userId}, *, ${tx.now()} from unnest(${productIds}::uuid[], ${prices.map(({ salePrice }) => salePrice)}::bigint[])
    on conflict (user_id, product_id) do update set sale_price = excluded.sale_price`.execute(tx.db);
  await sql`delete from store_variant_prices where user_id = ${userId} and product_id = any(${productIds})`.execute(
    tx.db,
  );
  await sql`
    insert into store_variant_prices (user_id, product_id, variant_id, sale_price)
    select ${userId}, * from unnest(
      ${singles.map(({ productId }) => productId)}::uuid[],
      ${singles.map(({ variantId }) => variantId)}::uuid[],
      ${singles.map(({ salePrice }) => salePrice)}::bigint[])`.execute(tx.db);
  noteOfferChange(tx, { userId, productIds });
}

function checkPrice(field: string, salePrice: Minor, resellerPrice: Minor): void {
  const problem = salePriceProblem(salePrice, resellerPrice);
  if (problem) throw invalidField(field, problem, `must be from 0.01 to ${toDecimal(highestSalePrice(resellerPrice))}`);
}

export function putInStore(ctx: Context, userId: string, productId: string, input: BodyOf<'PUT /store/{productId}'>) {
  return transaction(ctx, async (tx) => {
    await lockStore(tx, userId);
    const variants = await tx.db
      .selectFrom('variants as v')
      .innerJoin('products as p', 'p.id', 'v.productId')
      .select(['v.id', 'resellerPrice'])
      .where((is) => is.and({ 'p.id': productId, 'p.active': true, 'v.active': true }))
      .execute();
    if (variants.length === 0) throw notFound('product');

    const unpriced = new Map(variants.map(({ id, resellerPrice }) => [id, resellerPrice]));
    const given = input.variants?.map(({ id, salePrice }, index) => {
      const resellerPrice = unpriced.get(id);
      if (!resellerPrice)
        throw invalidField(`variants.${index}.id`, 'not_found', "must be one of this product's, once");
      checkPrice(`variants.${index}.salePrice`, toMinor(salePrice), resellerPrice);
      unpriced.delete(id);
      return { variantId: id, salePrice: toMinor(salePrice) };
    });
    const singles =
      given ??
      (await tx.db
        .selectFrom('storeVariantPrices')
        .selectAll()
        .where((is) => is.and({ userId, productId }))
        .execute());
    for (const { variantId } of singles) unpriced.delete(variantId);

    const salePrice = toMinor(input.salePrice);
    for (const resellerPrice of unpriced.values()) checkPrice('salePrice', salePrice, resellerPrice);
    await savePrices(tx, userId, [{ productId, salePrice, singles }]);
  });
}

export function removeFromStore(ctx: Context, userId: string, productId: string) {
  return transaction(ctx, async (tx) => {
    await lockStore(tx, userId);
    await tx.db
      .deleteFrom('storeItems')
      .where((is) => is.and({ userId, productId }))
      .execute();
    noteOfferChange(tx, { userId, productIds: [productId] });
  });
}
