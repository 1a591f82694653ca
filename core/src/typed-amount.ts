import { DECIMAL_PATTERN, type Minor, toMinor } from './money.ts';

/** Arabic, Persian, Devanagari and full-width digits; each run starts at its zero. */
const FOREIGN_DIGIT = /[٠-٩۰-۹०-९０-９]/g;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const UNIT = /^(?:[₺$€£%٪]|TL|TRY)|(?:[₺$€£%٪]|TL|TRY)$/i;
/** Marks that only ever separate thousands. */
const GROUP_ONLY_MARK = /[\s'’٬]/g;
/** Threes, or twos and a last three as in India, with one mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

const ZEROS = [0xff10, 0x966, 0x6f0, 0x660];

export const withLatinDigits = (text: string): string =>
  text.replace(FOREIGN_DIGIT, (digit) => {
    const code = digit.charCodeAt(0);
    return String(code - (ZEROS.find((zero) => code >= zero) ?? 0));
  });

/**
 * Reads an amount as a person types or pastes it, or gives null. A dot or comma before one or two last digits is
 * the decimal mark in any language, since phone keypads offer either. A lone one before three digits could be read
 * a thousand times too high or too low, so it counts only where it is the locale's `groupMark`.
 */
export function parseTypedAmount(typed: string, groupMark: string): Minor | null {
  const text = withLatinDigits(typed).replace(DIRECTION_MARKS, '').replace('−', '-');
  const [, sign = '', figure = ''] = /^([+-]?)(.*)$/s.exec(withoutUnit(text)) ?? [];
  const digits = withoutUnit(figure).replace(GROUP_ONLY_MARK, ' ');
  const [, whole = digits, decimalMark, fraction = ''] = /^(.*)([.,٫])(\d{0,2})$/.exec(digits) ?? [];

  const usedMark = GROUPED.exec(whole)?.[1];
  if (usedMark) {
    const isLone = !decimalMark && whole.split(usedMark).length === 2;
    if (usedMark === decimalMark || (isLone && usedMark !== ' ' && usedMark !== groupMark)) return null;
  }
  const wholeDigits = usedMark ? whole.replaceAll(usedMark, '') : whole;
  if (!/^\d*$/.test(wholeDigits) || wholeDigits + fraction === '') return null;
  const decimal = `${sign === '-' ? '-' : ''}${wholeDigits || '0'}.${fraction || '0'}`;
  return DECIMAL_PATTERN.test(decimal) ? toMinor(decimal) : null;
}

const withoutUnit = (text: string): string => text.trim().replace(UNIT, '').trim();
