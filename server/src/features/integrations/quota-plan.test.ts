import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { book } from './quota-plan.ts';

/** Books each call in turn, and answers when each may go. */
function timesOf(quota, calls) {
  let bookings = [];
  return calls.map((call) => {
    const booked = book(quota, bookings, { at: 0, by: 'one', urgent: false, ...call });
    bookings = booked.bookings;
    return booked.at;
  });
}
const many = (count, call = {}) => Array.from({ length: count }, () => call);

test('whoever calls and whenever, no window holds more calls than the quota', async () => {
  const quotas = fc.record({ limit: fc.integer({ min: 1, max: 12 }), scope: fc.constantFrom('shop', 'ip') });
  const call = fc.record({ at: fc.nat(3000), by: fc.constantFrom('a', 'b', 'c'), urgent: fc.boolean() });
  const holds = fc.property(quotas, fc.array(call, { maxLength: 80, size: 'max' }), ({ limit, scope }, unsorted) => {
    const calls = unsorted.toSorted((a, b) => a.at - b.at);
    const times = timesOf({ limit, scope, perMs: 1000 }, calls);
    for (const [index, at] of times.entries()) {
      expect(at).toBeGreaterThanOrEqual(calls[index].at);
      expect(times.filter((other) => other >= at && other < at + 1000).length).toBeLessThanOrEqual(limit);
    }
  });
  await fc.assert(holds, { seed: 1, numRuns: 200 });
});

test('a fifth of a quota is left for zeros, however long the queue', () => {
  const times = timesOf({ limit: 10, perMs: 1000 }, [...many(50), ...many(3, { urgent: true })]);
  expect(times.slice(0, 50).filter((at) => at === 0)).toHaveLength(8);
  expect(times.slice(50)).toEqual([0, 0, 1000]);
});

test("on a quota that all shops share, one shop's long queue leaves room for another's call", () => {
  const times = timesOf({ limit: 20, perMs: 1000, scope: 'ip' }, [...many(200), { by: 'other' }]);
  expect(times.at(-2)).toBeGreaterThan(10_000);
  expect(times.at(-1)).toBe(0);
});

test("a shared quota of one call at a time still has gaps for another shop's call and for a zero", () => {
  const quota = { limit: 1, perMs: 200, scope: 'ip' };
  const [queueEnd, other, zero] = timesOf(quota, [...many(30), { by: 'other' }, { urgent: true }]).slice(-3);
  expect(queueEnd).toBeGreaterThan(6000);
  expect(Math.max(other, zero)).toBeLessThan(1000);
});
