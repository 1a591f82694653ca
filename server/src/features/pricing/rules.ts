import {
  ApiError,
  DEFAULT_PRICE_RULE,
  invalidField,
  type Minor,
  PLATFORM_NAMES,
  type PlatformId,
  type PriceRuleText,
  profitAt,
  ruledPrice,
  toDecimal,
  toMinor,
} from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf, tell, transaction } from '../../infra/context.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { loadPricing, ownTermsOf, sellingTermsOf } from './terms.ts';

const SAMPLES = 8;

const notConnected = (platform: PlatformId) =>
  new ApiError('not_connected', `No keys are saved for ${PLATFORM_NAMES[platform]}`);

const termsOn = async (ctx: Context, userId: string, platform: PlatformId) =>
  (await ownTermsOf(ctx, userId)).find((own) => own.platform === platform);

export async function getPriceRule(ctx: Context, userId: string, platform: PlatformId): Promise<PriceRuleText> {
  return (await termsOn(ctx, userId, platform))?.priceRule ?? DEFAULT_PRICE_RULE;
}

function checked(rule: PriceRuleText): PriceRuleText {
  const value = toMinor(rule.value);
  if (rule.adjustType === 'percent' && value <= -100_00n)
    throw invalidField('value', 'too_small', 'must be above -100 percent');
  if (rule.adjustType === 'percent' && value > 1000_00n)
    throw invalidField('value', 'too_large', 'must be at most 1000 percent');
  if (rule.undercut && toMinor(rule.undercutStep) === 0n)
    throw invalidField('undercutStep', 'too_small', 'must be above 0');
  return { ...rule, value: toDecimal(value), undercutStep: toDecimal(toMinor(rule.undercutStep)) };
}

export function savePriceRule(ctx: Context, userId: string, platform: PlatformId, typed: PriceRuleText) {
  const rule = checked(typed);
  return transaction(ctx, async (tx) => {
    await tx.db
      .updateTable('integrations')
      .set({ priceRule: JSON.stringify(rule) })
      .where((is) => is.and({ userId, platform, removedAt: null }))
      .returning('id')
      .executeTakeFirstOrThrow(() => notConnected(platform));
    noteOfferChange(tx, { userId, platform });
    tell(tx, userId, { type: 'integration', id: platform });
    return rule;
  });
}

type StoreRow = Parameters<typeof sellingTermsOf>[1] & { productId: string; name: string; salePrice: Minor };

/** A product is judged by its least profitable variant, and those in trouble are shown first. */
export async function previewPriceRule(ctx: Context, userId: string, platform: PlatformId, typed: PriceRuleText) {
  const own = await termsOn(ctx, userId, platform);
  if (!own) throw notConnected(platform);
  const pricing = await loadPricing(ctx, { ...own, priceRule: checked(typed) });
  const rows = await rowsOf(
    ctx,
    sql<StoreRow>`
      select s.product_id, p.name, s.sale_price, v.reseller_price as cost, p.desi, p.shipping_cost, l.commission_bps
      from store_prices s join variants v on v.id = s.variant_id join products p on p.id = s.product_id
      left join listings l on l.integration_id = ${own.id} and l.variant_id = v.id
      where s.user_id = ${userId} and v.active and p.active order by s.product_id`,
  );
  const variants = rows.map((row) => {
    const terms = sellingTermsOf(pricing, row);
    const { price, atFloor } = ruledPrice(row.salePrice, pricing.rule, terms);
    return { ...row, price, atFloor, profit: profitAt(price, terms).profit };
  });
  const products = [...Map.groupBy(variants, ({ productId }) => productId).values()].map((siblings) =>
    siblings.reduce((worst, variant) => (variant.profit < worst.profit ? variant : worst)),
  );
  const losing = products.filter(({ profit }) => profit < 0n);
  const atFloor = products.filter((product) => product.atFloor);
  const samples = new Set([
    ...losing.slice(0, SAMPLES / 2),
    ...atFloor.slice(0, SAMPLES / 2),
    ...products.slice(0, SAMPLES),
  ]);
  return {
    total: products.length,
    atFloor: atFloor.length,
    losing: losing.length,
    samples: [...samples].slice(0, SAMPLES).map(({ productId, name, salePrice, price, profit, atFloor }) => ({
      ...{ productId, name, atFloor },
      ...{ salePrice: toDecimal(salePrice), listedPrice: toDecimal(price), profit: toDecimal(profit) },
    })),
  };
}
