import { expect, test } from 'vitest';
import { flatCargo } from './fees.ts';
import { lowestSafePrice, profitAt, taxesAt } from './profit.ts';

const terms = { cost: 100_00n, commissionBps: 1500, parcelFee: 0n, cargo: flatCargo(10_00n) };

test('a sale at 200 of goods that cost 100, with shipping 10 and 15% commission, earns 60', () => {
  expect(profitAt(200_00n, terms)).toEqual({ commission: 30_00n, cargo: 10_00n, parcelFee: 0n, profit: 60_00n });
});

test('withholding is taken on the price without VAT, and VAT is owed on the margin', () => {
  expect(taxesAt(240_00n, { ...terms, cost: 120_00n, cargo: flatCargo(12_00n) }, 2000, 100)).toEqual({
    withholding: 2_00n,
    vat: 12_00n,
  });
});

test('the floor covers the commission on the final price, rounded up', () => {
  expect(lowestSafePrice(terms, 1000)).toBe(141_18n);
  expect(lowestSafePrice({ ...terms, cost: 150_00n }, 1000)).toBe(205_89n);
});

test('a price above the floor is lifted when it falls in a dearer cargo band', () => {
  const banded = { ...terms, cargo: { bands: [{ belowPrice: 150_00n, cost: 10_00n }], otherwise: 60_00n } };
  expect(lowestSafePrice(banded, 1000, 149_99n)).toBe(149_99n);
  expect(lowestSafePrice(banded, 1000, 150_00n)).toBe(200_00n);
});
