import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DECIMAL_PATTERN, toDecimal } from './money.ts';
import { parseTypedAmount } from './typed-amount.ts';

const RUNS = { seed: 20270106, numRuns: 300 };
const LOCALES = 'tr en de de-CH fr es ru pl sv hi ar ar-EG fa he ja ka az vi'.split(' ');

test.each([
  ['13.920,43', 1392043n],
  ['1.250', 125000n],
  ['199,90', 19990n],
  ['199.90', 19990n],
  ['199,9', 19990n],
  ['12,', 1200n],
  [',5', 50n],
  ['1,250.50', 125050n],
  [' ₺1.250,50 ', 125050n],
  ['1 250,50 TL', 125050n],
  ['-₺5', -500n],
  ['%15', 1500n],
  ['١٠٠٠', 100000n],
  ['۱٬۲۵۰٫۵', 125050n],
])('a Turkish member types %s', (typed, minor) => {
  expect(parseTypedAmount(typed, '.')).toBe(minor);
});

test.each(['', ',', 'abc', '1,2,3', '1,250', '0.250', '1.25.50', '1.250.50', '12 5', '1e3', '--5', '1,2345', '5-'])(
  'unclear text such as "%s" is refused, not guessed at',
  (typed) => {
    expect(parseTypedAmount(typed, '.')).toBeNull();
  },
);

test('three digits after a lone mark are thousands only where the locale groups with it', () => {
  expect(parseTypedAmount('1,250', ',')).toBe(125000n);
  expect(parseTypedAmount('1.250', ',')).toBeNull();
  expect(parseTypedAmount('1.250', ' ')).toBeNull();
});

test.each(LOCALES)('whatever %s shows as an amount can be pasted back', async (locale) => {
  const groupMark = new Intl.NumberFormat(locale).formatToParts(1e7).find((part) => part.type === 'group').value;
  const formats = [
    new Intl.NumberFormat(locale),
    new Intl.NumberFormat(locale, { style: 'currency', currency: 'TRY', currencyDisplay: 'narrowSymbol' }),
  ];
  await fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 13n), fc.constantFrom(1n, 100n), (drawn, unit) => {
      const amount = drawn - (drawn % unit);
      for (const format of formats) expect(parseTypedAmount(format.format(toDecimal(amount)), groupMark)).toBe(amount);
    }),
    RUNS,
  );
});

test('any text gives an amount that can travel, or nothing', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.,- ₺٫٣e') }), (typed) => {
      const amount = parseTypedAmount(typed, '.');
      expect(amount === null || DECIMAL_PATTERN.test(toDecimal(amount))).toBe(true);
    }),
    RUNS,
  );
});
