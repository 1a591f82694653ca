import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { normalizePhone } from './phone.ts';

test.each([
  '0532 123 45 67',
  '(532) 123-4567',
  '5321234567',
  '+90 532 123 45 67',
  '0090 532 1234567',
  '905321234567',
  'Tel: 0 (532) 123.45.67',
  '٠٥٣٢١٢٣٤٥٦٧',
])('%s is one and the same number', (typed) => expect(normalizePhone(typed)).toBe('+905321234567'));

test('any text gives a full number or nothing', async () => {
  const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[+0-9 ()x-]{0,20}$/));
  await fc.assert(
    fc.property(typed, (text) => /^(\+\d{5,17}|undefined)$/.test(String(normalizePhone(text)))),
    { seed: 1, numRuns: 2000 },
  );
  expect(normalizePhone('0532 123')).toBeUndefined();
});
