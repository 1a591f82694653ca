import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { flatCargo } from './fees.ts';
import { wantedOffer } from './offer.ts';
import { DEFAULT_PRICE_RULE, readPriceRule } from './price-rule.ts';
import { profitAt } from './profit.ts';
import { decideUndercut } from './undercut.ts';

const terms = { cost: 100_00n, commissionBps: 1500, parcelFee: 0n, cargo: flatCargo(10_00n) };
const rule = readPriceRule({ ...DEFAULT_PRICE_RULE, minMarginPct: '10', undercut: true });
const inputs = {
  ...{ salePrice: 200_00n, lastPrice: 190_00n, rule, terms, undercutPrice: null },
  ...{ stock: 10, stockBuffer: 0, stockCap: 100, isActive: true, isBeingRemoved: false, hasWrongPrice: false },
};

test.for([
  [{}, { price: 200_00n, pricedBy: 'rule', stock: 10, withheld: null }],
  [{ salePrice: 120_00n }, { price: 141_18n, pricedBy: 'floor' }],
  [{ undercutPrice: 159_00n }, { price: 159_00n, pricedBy: 'undercut' }],
  [{ undercutPrice: 130_00n }, { price: 141_18n, pricedBy: 'floor' }],
  [{ undercutPrice: 250_00n }, { price: 200_00n, pricedBy: 'rule' }],
  [{ undercutPrice: 159_00n, rule: { ...rule, undercut: false } }, { price: 200_00n }],
  [{ undercutPrice: 159_00n, terms: { ...terms, cost: 150_00n } }, { price: 205_89n }],
  [{ stock: 500, stockBuffer: 3 }, { stock: 100 }],
  [{ stockBuffer: 3 }, { stock: 7 }],
  [{ stockBuffer: 10 }, { stock: 0, withheld: 'out_of_stock' }],
  [{ salePrice: null }, { price: 190_00n, stock: 0, withheld: 'not_in_store' }],
  [{ isActive: false }, { stock: 0, withheld: 'inactive' }],
  [{ isBeingRemoved: true }, { stock: 0, withheld: 'connection_removed' }],
  [{ hasWrongPrice: true }, { stock: 0, withheld: 'price_mismatch' }],
])('the wanted offer follows %o', ([change, expected]) => {
  expect(wantedOffer({ ...inputs, ...change })).toMatchObject(expected);
});

const lost = (bestPrice) => ({ holdsBox: false, bestPrice, hasRivals: true, runnerUpPrice: null });
const held = (runnerUpPrice, hasRivals = true) => ({ holdsBox: true, bestPrice: 159_00n, hasRivals, runnerUpPrice });

test.for([
  [undefined, { decision: 'no_data' }],
  [lost(150_00n), { decision: 'undercut', newPrice: 149_00n }],
  [lost(142_18n), { decision: 'undercut', newPrice: 141_18n }],
  [lost(142_17n), { decision: 'floor_blocked' }],
  [lost(170_00n), { decision: 'already_cheapest' }],
  [held(160_00n), { decision: 'holding' }],
  [held(140_00n), { decision: 'holding' }],
  [held(null), { decision: 'holding' }],
  [held(180_00n), { decision: 'climbed', newPrice: 179_00n }],
  [held(300_00n), { decision: 'restored', newPrice: 200_00n }],
  [held(null, false), { decision: 'restored', newPrice: 200_00n }],
])('a listing at 159 that would ask 200 answers %o', ([standing, expected]) => {
  expect(decideUndercut({ price: 159_00n, ownPrice: 200_00n, rule, terms }, standing)).toEqual(expected);
});

const amount = (min = 0n) => fc.bigInt(min, 1000_00n);
const anyTerms = fc.record({
  cost: amount(1n),
  commissionBps: fc.integer({ min: 0, max: 9000 }),
  parcelFee: fc.bigInt(0n, 50_00n),
  cargo: fc.record({
    bands: fc
      .array(fc.record({ belowPrice: amount(1n), cost: fc.bigInt(0n, 200_00n) }), { maxLength: 3 })
      .map((bands) => bands.toSorted((a, b) => Number(a.belowPrice - b.belowPrice))),
    otherwise: fc.bigInt(0n, 200_00n),
  }),
});
const anyRule = fc.record({
  adjust: fc.oneof(
    fc.record({ percent: fc.integer({ min: -15_000, max: 15_000 }) }),
    fc.record({ fixed: fc.bigInt(-1000_00n, 1000_00n) }),
  ),
  lossProtection: fc.boolean(),
  minMarginBps: fc.integer({ min: 0, max: 20_000 }),
  undercut: fc.boolean(),
  undercutStep: fc.bigInt(0n, 20_00n),
});
const anyPrice = fc.bigInt(1n, 5000_00n);
const anyInputs = fc
  .record({ salePrice: anyPrice, undercutPrice: fc.option(anyPrice), rule: anyRule, terms: anyTerms })
  .map((varied) => ({ ...inputs, ...varied }));
const SEEDED = { seed: 4, numRuns: 3000 };

test('for any inputs, a protected price earns at least its margin', async () => {
  const earnsMargin = (given) => {
    const { price } = wantedOffer({ ...given, rule: { ...given.rule, lossProtection: true } });
    const margin = (given.terms.cost * BigInt(given.rule.minMarginBps)) / 10_000n;
    expect(profitAt(price, given.terms).profit).toBeGreaterThanOrEqual(margin);
  };
  await fc.assert(fc.property(anyInputs, earnsMargin), SEEDED);
});

test('for any inputs, no undercut price loses money or passes the own price, and a check lists what it decided', async () => {
  const anyStanding = fc.record({
    holdsBox: fc.boolean(),
    bestPrice: anyPrice,
    hasRivals: fc.boolean(),
    runnerUpPrice: fc.option(anyPrice),
  });
  const isSafe = (given, standing) => {
    const priceWith = (undercutPrice) => wantedOffer({ ...given, undercutPrice }).price;
    const [price, ownPrice] = [priceWith(given.undercutPrice), priceWith(null)];
    const { newPrice } = decideUndercut({ ...given, price, ownPrice }, standing);
    if (newPrice !== undefined) expect(priceWith(newPrice)).toBe(newPrice);
    for (const listed of [price, newPrice ?? price]) {
      expect(listed).toBeLessThanOrEqual(ownPrice);
      if (listed < ownPrice) expect(profitAt(listed, given.terms).profit).toBeGreaterThanOrEqual(0n);
    }
  };
  await fc.assert(fc.property(anyInputs, anyStanding, isSafe), SEEDED);
});
