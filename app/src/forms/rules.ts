import './arktype-config.ts';
import { isDay, LIMITS, type Minor, toDecimal, today, withLatinDigits } from '@reseller/core';
import { normalizePhone } from '@reseller/core/phone';
import { type } from 'arktype';
import { formatAmount, formatCount, formatPercent, parseAmount, t } from '../i18n/index.ts';

export { type };

/** Thrown inside a rule, with the words to show beside the field. */
export class Refusal extends Error {}

/** A field's rule: it turns what was typed into what is sent, or throws a `Refusal`. */
export const rule = <Value>(read: (typed: string) => Value) =>
  type('string').pipe((typed, context) => {
    try {
      return read(typed);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return context.error({ message: error.message });
    }
  });

function filled(typed: string, { min = 1, max = Number.POSITIVE_INFINITY } = {}): string {
  if (typed === '') throw new Refusal(t('problems.required'));
  if (typed.length < min) throw new Refusal(t('problems.minCharacters', { count: min }));
  if (typed.length > max) throw new Refusal(t('problems.maxCharacters', { count: max }));
  return typed;
}

function within<Value extends Minor | number>(value: Value, range: Range<Value>, show: (limit: Value) => string) {
  if (range.min !== undefined && value < range.min) throw new Refusal(t('problems.atLeast', { min: show(range.min) }));
  if (range.max !== undefined && value > range.max) throw new Refusal(t('problems.atMost', { max: show(range.max) }));
  return value;
}

interface Range<Value = Minor> {
  min?: Value;
  max?: Value;
}

function decimalIn(typed: string, range: Range, show: (limit: Minor) => string): string {
  const amount = parseAmount(filled(typed.trim()));
  if (amount === null) throw new Refusal(t('problems.invalid_amount'));
  return toDecimal(within(amount, range, show));
}

/** Amounts and percentages come out as the API's decimal text. Their limits are in hundredths: 90% is `90_00n`. */
export const rules = {
  text: (max: number) => rule((typed) => filled(typed.trim(), { max })),
  optionalText: (max: number) => rule((typed) => (typed.trim() ? filled(typed.trim(), { max }) : undefined)),
  password: (min = 1) => rule((typed) => filled(typed, { min, max: LIMITS.passwordLength.max })),
  amount: (range: Range = {}) => rule((typed) => decimalIn(typed, range, formatAmount)),
  optionalAmount: (range: Range = {}) => rule((typed) => (typed.trim() ? decimalIn(typed, range, formatAmount) : null)),
  percent: (range: Range = {}) => rule((typed) => decimalIn(typed, range, (limit) => formatPercent(toDecimal(limit)))),
  wholeNumber: (range: Range<number>) =>
    rule((typed) => {
      const digits = withLatinDigits(filled(typed.trim()));
      if (!/^\d+$/.test(digits)) throw new Refusal(t('problems.wholeNumber'));
      return within(Number(digits), range, formatCount);
    }),
  phone: () =>
    rule((typed) => {
      const phone = normalizePhone(filled(typed.trim()));
      if (!phone) throw new Refusal(t('problems.invalid_phone'));
      return phone;
    }),
  day: ({ notInFuture = false } = {}) =>
    rule((day) => {
      if (!isDay(filled(day))) throw new Refusal(t('problems.invalid_date'));
      if (notInFuture && day > today()) throw new Refusal(t('problems.future_date'));
      return day;
    }),
};
