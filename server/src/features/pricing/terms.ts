import {
  type Bps,
  type CargoSteps,
  cargoStepsOf,
  flatCargo,
  type Minor,
  type PlatformId,
  type PriceRule,
  type PriceRuleText,
  readPriceRule,
  type SellingTerms,
  toBps,
  toMinor,
} from '@reseller/core';
import type { Context } from '../../infra/context.ts';
import { getSettings } from '../settings/index.ts';
import { feesInForce } from './fee-schedules.ts';

/** The columns of a connection that prices depend on. */
interface OwnTerms {
  platform: PlatformId;
  commissionBps: Bps | null;
  parcelFee: Minor | null;
  cargoCost: Minor | null;
  priceRule: PriceRuleText;
}

/** One connection's rule and terms, with the platform's fees of today wherever the reseller entered none. */
export interface Pricing {
  rule: PriceRule;
  commissionBps: Bps;
  parcelFee: Minor;
  withholdingBps: Bps;
  /** Undefined where the operator's shipping cost applies. */
  cargoOf(desi: number): CargoSteps | undefined;
}

interface Goods {
  /** The variant's reseller price. */
  cost: Minor;
  desi: number;
  shippingCost: Minor;
  /** The rate that the platform reported for the listing, once it has. */
  commissionBps?: Bps | null;
}

/** One query. Load it once for a connection, then call `sellingTermsOf` for each listing. */
export async function loadPricing(ctx: Context, own: OwnTerms): Promise<Pricing> {
  const fees = await feesInForce(ctx, own.platform);
  const tariffs = new Map<number, CargoSteps>();
  return {
    rule: readPriceRule(own.priceRule),
    commissionBps: own.commissionBps ?? toBps(fees.commissionPct),
    parcelFee: own.parcelFee ?? toMinor(fees.parcelFee),
    withholdingBps: toBps(fees.withholdingPct),
    cargoOf(desi) {
      if (own.cargoCost !== null) return flatCargo(own.cargoCost);
      if (fees.cargo && !tariffs.has(desi)) tariffs.set(desi, cargoStepsOf(fees.cargo, desi));
      return tariffs.get(desi);
    },
  };
}

export const sellingTermsOf = (pricing: Pricing, goods: Goods): SellingTerms => ({
  cost: goods.cost,
  commissionBps: goods.commissionBps ?? pricing.commissionBps,
  parcelFee: pricing.parcelFee,
  cargo: pricing.cargoOf(goods.desi) ?? flatCargo(goods.shippingCost),
});

/** In the order that they were connected. */
export const ownTermsOf = (ctx: Context, userId: string) =>
  ctx.db
    .selectFrom('integrations')
    .select(['id', 'platform', 'commissionBps', 'parcelFee', 'cargoCost', 'priceRule'])
    .where('userId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

/** The rate of the headline profit: the first connected marketplace's, else the operator's default. */
export async function headlineCommission(ctx: Context, userId: string): Promise<Bps> {
  const [first] = await ownTermsOf(ctx, userId);
  return first ? (await loadPricing(ctx, first)).commissionBps : toBps((await getSettings(ctx)).defaultCommissionPct);
}
