import type { SellingTerms } from './fees.ts';
import { type Bps, highestOf, type Minor, shareOf, toBps, toMinor } from './money.ts';
import { lowestSafePrice } from './profit.ts';

/** As the API carries it. */
export interface PriceRuleText {
  adjustType: 'percent' | 'fixed';
  value: string;
  lossProtection: boolean;
  minMarginPct: string;
  undercut: boolean;
  undercutStep: string;
}

export interface PriceRule {
  adjust: { percent: Bps } | { fixed: Minor };
  lossProtection: boolean;
  minMarginBps: Bps;
  undercut: boolean;
  undercutStep: Minor;
}

export const DEFAULT_PRICE_RULE: PriceRuleText = {
  adjustType: 'percent',
  value: '0.00',
  lossProtection: true,
  minMarginPct: '0',
  undercut: false,
  undercutStep: '1.00',
};

export const readPriceRule = (text: PriceRuleText): PriceRule => ({
  adjust: text.adjustType === 'percent' ? { percent: toBps(text.value) } : { fixed: toMinor(text.value) },
  lossProtection: text.lossProtection,
  minMarginBps: toBps(text.minMarginPct),
  undercut: text.undercut,
  undercutStep: toMinor(text.undercutStep),
});

/** The reseller's own price on a platform, before any undercutting. */
export function ruledPrice(salePrice: Minor, rule: PriceRule, terms: SellingTerms): { price: Minor; atFloor: boolean } {
  const adjusted = salePrice + ('percent' in rule.adjust ? shareOf(salePrice, rule.adjust.percent) : rule.adjust.fixed);
  // A rule that swallows the whole price is a mistake, so even without protection it stops at break-even.
  const isClamped = rule.lossProtection || adjusted <= 0n;
  const margin = rule.lossProtection ? rule.minMarginBps : 0;
  const price = isClamped ? lowestSafePrice(terms, margin, highestOf(adjusted, 1n)) : adjusted;
  return { price, atFloor: price !== adjusted };
}
