import { cargoAt, type SellingTerms } from './fees.ts';
import { type Bps, divideRounded, divideRoundedUp, highestOf, type Minor, shareOf, WHOLE_BPS } from './money.ts';

export interface ProfitLines {
  commission: Minor;
  cargo: Minor;
  parcelFee: Minor;
  profit: Minor;
}

export function profitAt(price: Minor, terms: SellingTerms): ProfitLines {
  const commission = shareOf(price, terms.commissionBps);
  const cargo = cargoAt(terms.cargo, price);
  return {
    commission,
    cargo,
    parcelFee: terms.parcelFee,
    profit: price - terms.cost - commission - cargo - terms.parcelFee,
  };
}

/** Services (commission, cargo, fees) carry the standard rate whatever the goods do. */
const SERVICE_VAT_BPS = 2000;

const vatIn = (gross: Minor, rate: Bps): Minor => divideRounded(gross * BigInt(rate), WHOLE_BPS + BigInt(rate));

/** What the tax office takes of a sale: withholding now, and VAT on the margin when it is settled. */
export function taxesAt(price: Minor, terms: SellingTerms, vatBps: Bps, withholdingBps: Bps) {
  const { commission, cargo, parcelFee } = profitAt(price, terms);
  const vatCharged = vatIn(price, vatBps);
  return {
    withholding: shareOf(price - vatCharged, withholdingBps),
    vat: vatCharged - vatIn(terms.cost, vatBps) - vatIn(commission + cargo + parcelFee, SERVICE_VAT_BPS),
  };
}

/**
 * The lowest price, from `atLeast` up, that earns the margin on cost. Cargo rises in steps with the price,
 * so a price above the floor can still be unsafe, and each step is solved apart.
 */
export function lowestSafePrice(terms: SellingTerms, marginBps: Bps, atLeast: Minor = 0n): Minor {
  const floorWith = (cargo: Minor) =>
    divideRoundedUp(
      terms.cost * (WHOLE_BPS + BigInt(marginBps)) + (cargo + terms.parcelFee) * WHOLE_BPS,
      WHOLE_BPS - BigInt(terms.commissionBps),
    );
  let from = atLeast;
  for (const band of terms.cargo.bands) {
    const price = highestOf(from, floorWith(band.cost));
    if (price < band.belowPrice) return price;
    from = highestOf(from, band.belowPrice);
  }
  return highestOf(from, floorWith(terms.cargo.otherwise));
}
