import type { SellingTerms } from './fees.ts';
import type { Minor } from './money.ts';
import { type PriceRule, ruledPrice } from './price-rule.ts';
import { lowestSafePrice } from './profit.ts';

export type PricedBy = 'rule' | 'floor' | 'undercut';

/** Why a listing offers no stock. */
export type Withheld = 'connection_removed' | 'not_in_store' | 'inactive' | 'price_mismatch' | 'out_of_stock';

export interface OfferInputs {
  /** Null once the product has left My Store. The listing then keeps `lastPrice`. */
  salePrice: Minor | null;
  lastPrice: Minor;
  rule: PriceRule;
  terms: SellingTerms;
  /** What the last buybox check settled on. */
  undercutPrice: Minor | null;
  stock: number;
  stockBuffer: number;
  stockCap: number;
  /** The product, the variant and the account, all three. */
  isActive: boolean;
  isBeingRemoved: boolean;
  /** The platform holds another price than it was sent. */
  hasWrongPrice: boolean;
}

export interface WantedOffer {
  price: Minor;
  pricedBy: PricedBy;
  stock: number;
  withheld: Withheld | null;
}

/** The lowest price from `atLeast` up that undercutting may reach: never under break-even, protected or not. */
export const undercutFloor = (rule: PriceRule, terms: SellingTerms, atLeast: Minor = 0n): Minor =>
  lowestSafePrice(terms, rule.lossProtection ? rule.minMarginBps : 0, atLeast);

function wantedPrice({ salePrice, lastPrice, rule, terms, undercutPrice }: OfferInputs): [Minor, PricedBy] {
  if (salePrice === null) return [lastPrice, 'rule'];
  const own = ruledPrice(salePrice, rule, terms);
  // Costs may have risen since the check, so its price is held to today's floor.
  const lowered = rule.undercut && undercutPrice !== null ? undercutFloor(rule, terms, undercutPrice) : own.price;
  if (lowered < own.price) return [lowered, lowered === undercutPrice ? 'undercut' : 'floor'];
  return [own.price, own.atFloor ? 'floor' : 'rule'];
}

function withheldBy(inputs: OfferInputs): Withheld | null {
  if (inputs.isBeingRemoved) return 'connection_removed';
  if (inputs.salePrice === null) return 'not_in_store';
  if (!inputs.isActive) return 'inactive';
  if (inputs.hasWrongPrice) return 'price_mismatch';
  return inputs.stock > inputs.stockBuffer ? null : 'out_of_stock';
}

/** The price and stock that a listing should have. Nothing else decides either. */
export function wantedOffer(inputs: OfferInputs): WantedOffer {
  const [price, pricedBy] = wantedPrice(inputs);
  const withheld = withheldBy(inputs);
  const stock = withheld ? 0 : Math.min(inputs.stock - inputs.stockBuffer, inputs.stockCap);
  return { price, pricedBy, stock, withheld };
}
