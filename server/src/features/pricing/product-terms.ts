import { type Bps, type Minor, notFound, toDecimal, toPercent } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { headlineCommission, loadPricing, ownTermsOf, sellingTermsOf } from './terms.ts';

interface Product {
  desi: number;
  shippingCost: Minor;
  /** By connection, where its listings have reported one. */
  commissions: Record<string, Bps> | null;
}

export async function termsOfProduct(
  ctx: Context,
  userId: string,
  id: string,
): Promise<ReplyOf<'GET /products/{id}/terms'>> {
  const [[product], connections, headline] = await Promise.all([
    rowsOf(
      ctx,
      sql<Product>`
        select desi, shipping_cost, (
          select json_object_agg(l.integration_id, l.commission_bps order by l.commission_bps)
          from variants v join listings l on l.variant_id = v.id and l.user_id = ${userId}
          where v.product_id = p.id and l.commission_bps is not null) as commissions
        from products p where id = ${id} and active`,
    ),
    ownTermsOf(ctx, userId),
    headlineCommission(ctx, userId),
  ]);
  if (!product) throw notFound('product');
  const platforms = connections.map(async (own) => {
    const pricing = await loadPricing(ctx, own);
    const goods = { ...product, cost: 0n, commissionBps: product.commissions?.[own.id] };
    const { commissionBps, parcelFee, cargo } = sellingTermsOf(pricing, goods);
    return {
      platform: own.platform,
      commissionPct: toPercent(commissionBps),
      parcelFee: toDecimal(parcelFee),
      withholdingPct: toPercent(pricing.withholdingBps),
      cargo: {
        bands: cargo.bands.map(({ belowPrice, cost }) => ({
          belowPrice: toDecimal(belowPrice),
          cost: toDecimal(cost),
        })),
        otherwise: toDecimal(cargo.otherwise),
      },
      rule: own.priceRule,
    };
  });
  return { commissionPct: toPercent(headline), platforms: await Promise.all(platforms) };
}
