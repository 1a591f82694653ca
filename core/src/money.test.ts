import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareOf, toBps, toDecimal, toMinor, toPercent } from './money.ts';

test('an amount survives being written and read', async () => {
  const amounts = fc.bigInt({ min: -(10n ** 14n) + 1n, max: 10n ** 14n - 1n });
  await fc.assert(
    fc.property(amounts, (amount) => toMinor(toDecimal(amount)) === amount),
    { seed: 1 },
  );
  expect([toDecimal(-5n), toMinor('-0.5'), toMinor('12')]).toEqual(['-0.05', -50n, 1200n]);
  expect(toPercent(toBps('19.50'))).toBe('19.5');
});

test.each(['', '1,5', '1.234', '1e3', ' 1', '.5'])('%j is not an amount', (text) => {
  expect(() => toMinor(text)).toThrow(RangeError);
});

test('a share rounds halves away from zero', () => {
  expect([shareOf(449_99n, 1500), shareOf(10n, 1500), shareOf(-10n, 1500), shareOf(9n, 1500)]).toEqual([
    67_50n,
    2n,
    -2n,
    1n,
  ]);
});
