import { addDays, invalidField, type Period, startOfDay } from '@reseller/core';

/** The moments that a period spans in the business time zone. `end` is just outside it. */
export function spanOf({ from, to }: Period): { start: Date; end: Date } {
  if (to < from) throw invalidField('to', 'invalid_date', 'must not be before "from"');
  return { start: startOfDay(from), end: startOfDay(addDays(to, 1)) };
}
