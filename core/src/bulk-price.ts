import type { SellingTerms } from './fees.ts';
import { divideRoundedUp, type Minor, toMinor, WHOLE_BPS } from './money.ts';
import { lowestSafePrice } from './profit.ts';

export interface PriceFormula {
  /** `markup` is a percentage on the cost; `profit` is the amount to keep on each sale. */
  method: 'markup' | 'profit';
  value: string;
  /** The kuruş that the price ends in. */
  ending?: number;
}

/** Always rounds up, so that the markup or profit is at least what was asked for. */
export function priceByFormula({ method, value, ending }: PriceFormula, terms: SellingTerms): Minor {
  const price =
    method === 'markup'
      ? divideRoundedUp(terms.cost * (WHOLE_BPS + toMinor(value)), WHOLE_BPS)
      : lowestSafePrice({ ...terms, cost: terms.cost + toMinor(value) }, 0);
  return ending === undefined ? price : price + ((BigInt(ending) + 100n - (price % 100n)) % 100n);
}
