import {
  flatCargo,
  type Minor,
  profitAt,
  readPriceRule,
  ruledPrice,
  type SellingTerms,
  taxesAt,
  toBps,
  toMinor,
} from '@reseller/core';
import type { Product, Terms, Variant } from './queries.ts';

export type PlatformTerms = Terms['platforms'][number];

/** The headline figure counts the commission and the operator's shipping, and nothing that is one platform's own. */
export const headlineProfit = (price: Minor, product: Product, variant: Variant, terms: Terms) =>
  profitAt(price, {
    cost: toMinor(variant.resellerPrice),
    commissionBps: toBps(terms.commissionPct),
    parcelFee: 0n,
    cargo: flatCargo(toMinor(product.shippingCost)),
  });

/** One sale on a platform, at the price that its rule would list. */
export function platformSale(salePrice: Minor, product: Product, variant: Variant, platform: PlatformTerms) {
  const terms: SellingTerms = {
    cost: toMinor(variant.resellerPrice),
    commissionBps: toBps(platform.commissionPct),
    parcelFee: toMinor(platform.parcelFee),
    cargo: {
      bands: platform.cargo.bands.map((band) => ({ belowPrice: toMinor(band.belowPrice), cost: toMinor(band.cost) })),
      otherwise: toMinor(platform.cargo.otherwise),
    },
  };
  const { price, atFloor } = ruledPrice(salePrice, readPriceRule(platform.rule), terms);
  const lines = profitAt(price, terms);
  const taxes = taxesAt(price, terms, toBps(String(product.vatPct)), toBps(platform.withholdingPct));
  return { price, atFloor, cost: terms.cost, ...lines, ...taxes, kept: lines.profit - taxes.withholding - taxes.vat };
}
