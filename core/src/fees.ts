import { type Bps, type Minor, toMinor } from './money.ts';

/** What a platform charges a seller from a given day on. Amounts are decimal text and include VAT. */
export interface FeeSchedule {
  validFrom: string;
  /** Used until the platform reports a listing's own rate. */
  commissionPct: string;
  parcelFee: string;
  /** Kept from the payout and credited against tax, as a share of the price without VAT. */
  withholdingPct: string;
  /** Null where the platform does not bill the parcel, so the operator's shipping cost applies. */
  cargo: CargoTariff | null;
}

export interface CargoTariff {
  /** Flat rates for cheap, small parcels, cheapest band first. */
  priceBands: { belowPrice: string; maxDesi: number; cost: string }[];
  /** Rates for every other parcel, smallest first. Past the last, its cost per desi goes on. */
  desiRates: { upToDesi: number; cost: string }[];
}

/** The cargo cost of one product at every price: the first step whose limit the price is under applies. */
export type CargoSteps = { bands: { belowPrice: Minor; cost: Minor }[]; otherwise: Minor };

/** What it costs one reseller to sell one unit of one product on one platform. */
export interface SellingTerms {
  cost: Minor;
  commissionBps: Bps;
  parcelFee: Minor;
  cargo: CargoSteps;
}

export const flatCargo = (cost: Minor): CargoSteps => ({ bands: [], otherwise: cost });

export function cargoStepsOf(tariff: CargoTariff, desi: number): CargoSteps {
  const bands = tariff.priceBands
    .filter((band) => desi <= band.maxDesi)
    .map((band) => ({ belowPrice: toMinor(band.belowPrice), cost: toMinor(band.cost) }));
  return { bands, otherwise: desiCost(tariff, desi) };
}

function desiCost({ desiRates }: CargoTariff, desi: number): Minor {
  const rate = desiRates.find(({ upToDesi }) => desi <= upToDesi) ?? desiRates.at(-1);
  if (!rate) return 0n;
  const cost = toMinor(rate.cost);
  return desi <= rate.upToDesi ? cost : (cost * BigInt(Math.ceil(desi))) / BigInt(Math.floor(rate.upToDesi) || 1);
}

export const cargoAt = (cargo: CargoSteps, price: Minor): Minor =>
  cargo.bands.find((band) => price < band.belowPrice)?.cost ?? cargo.otherwise;
