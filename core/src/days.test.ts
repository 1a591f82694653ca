import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { BUSINESS_TIME_ZONE, dayOf, isDay, monthBefore, monthOf } from './days.ts';

test('days agree with the time zone database', async () => {
  const istanbul = new Intl.DateTimeFormat('sv', { timeZone: BUSINESS_TIME_ZONE });
  const moments = fc.date({ min: new Date('2017-01-01'), max: new Date('2040-01-01'), noInvalidDate: true });
  await fc.assert(
    fc.property(moments, (moment) => dayOf(moment) === istanbul.format(moment)),
    { seed: 1, numRuns: 1000 },
  );
});

test('months have their real lengths', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthBefore('2027-01-31')).toEqual({ from: '2026-12-01', to: '2026-12-31' });
  expect(['2027-02-28', '2027-02-29', '2027-13-01', '27-01-01'].map(isDay)).toEqual([true, false, false, false]);
});
