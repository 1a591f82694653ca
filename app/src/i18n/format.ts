import { CURRENCY, type Minor, parseTypedAmount, toDecimal, toMinor, withLatinDigits } from '@reseller/core';
import { locale } from './language.ts';
import { t } from './translate.ts';

// Only `format` is used here: Hermes lacks `formatToParts` on iOS, and `RelativeTimeFormat` everywhere.

const currencyFormat = (currency: string) =>
  new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });

let money = currencyFormat(CURRENCY);
const counts = new Intl.NumberFormat(locale);
const percents = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 });
const dates = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short', year: 'numeric' });
const shortDates = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'short' });
const times = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });

const [, groupMark = ',', decimalMark = '.'] = /(\D)\d{3}(\D)5$/.exec(withLatinDigits(counts.format(1234567.5))) ?? [];

export function setAccountCurrency(currency: string): void {
  money = currencyFormat(currency);
}

const asMinor = (amount: Minor | string) => (typeof amount === 'string' ? toMinor(amount) : amount);

export function formatAmount(amount: Minor | string, { plus = false } = {}): string {
  const minor = asMinor(amount);
  // An amount has at most fourteen digits, which a float shows exactly.
  const figure = money.format(Math.abs(Number(toDecimal(minor))));
  if (minor < 0n) return `−${figure}`;
  return plus && minor > 0n ? `+${figure}` : figure;
}

/** Cuts a formatted amount round its whole part, which large figures draw bigger than the rest. */
export function splitAmount(formatted: string) {
  const [, before = '', whole = formatted] = /^(\D*)(.*\d)\D\d\d\D*$/.exec(withLatinDigits(formatted)) ?? [];
  const end = before.length + whole.length;
  return { before, whole: formatted.slice(before.length, end), after: formatted.slice(end) };
}

export function currencySign(): string {
  const { before, after } = splitAmount(withLatinDigits(money.format(0)));
  return (before + after.slice(3)).replace(/[\s\u200e\u200f]/g, '');
}

/** Reads an amount or a percentage as this locale types it; null if it is unclear. */
export const parseAmount = (typed: string): Minor | null => parseTypedAmount(typed, groupMark);

/** The text that an amount field starts with: `199,90`, or `200` when it is whole. */
export const amountToType = (amount: Minor | string): string =>
  toDecimal(asMinor(amount))
    .replace(/\.00$/, '')
    .replace('.', decimalMark === ',' ? ',' : '.');

export const formatCount = (count: number): string => counts.format(count);

/** From the API's decimal text: `"15"` is 15%. */
export const formatPercent = (percent: string): string => percents.format(Number(percent) / 100);

/** A day such as `2027-01-31`, which is the same day wherever the phone is. */
export const formatDay = (day: string, { year = true } = {}): string =>
  (year ? dates : shortDates).format(new Date(`${day}T12:00:00`));

export const formatDate = (instant: string): string => dates.format(new Date(instant));

export function formatDateTime(instant: string): string {
  const date = new Date(instant);
  const days = date.getFullYear() === new Date().getFullYear() ? shortDates : dates;
  return t('common.dateAndTime', { date: days.format(date), time: times.format(date) });
}

/** "5 minutes ago", and the date once a week has passed. */
export function formatAge(instant: string): string {
  const minutes = Math.floor((Date.now() - Date.parse(instant)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return t('common.justNow');
  if (hours < 1) return t('common.minutesAgo', { count: minutes });
  if (days < 1) return t('common.hoursAgo', { count: hours });
  return days < 7 ? t('common.daysAgo', { count: days }) : formatDate(instant);
}
