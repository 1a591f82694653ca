import type { FeeSchedule } from '@reseller/core';

/** Trendyol Express at standard speed: Trendyol's list prices plus 20% VAT. */
export const fees: FeeSchedule = {
  validFrom: '2026-10-05',
  commissionPct: '15',
  parcelFee: '13.19',
  withholdingPct: '1',
  cargo: {
    priceBands: [
      { belowPrice: '200', maxDesi: 10, cost: '88.00' },
      { belowPrice: '350', maxDesi: 10, cost: '94.49' },
    ],
    desiRates: [
      { upToDesi: 2, cost: '98.34' },
      { upToDesi: 3, cost: '120.24' },
      { upToDesi: 4, cost: '128.64' },
      { upToDesi: 5, cost: '136.92' },
      { upToDesi: 6, cost: '150.72' },
      { upToDesi: 8, cost: '170.78' },
      { upToDesi: 10, cost: '197.02' },
      { upToDesi: 15, cost: '247.24' },
      { upToDesi: 20, cost: '303.32' },
      { upToDesi: 30, cost: '432.66' },
    ],
  },
};
