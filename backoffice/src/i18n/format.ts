import {
  BUSINESS_TIME_ZONE,
  CURRENCY,
  type Day,
  dayOf,
  type Minor,
  parseTypedAmount,
  startOfDay,
  toDecimal,
  today,
} from '@reseller/core';
import { language, locale } from './language.ts';

const [GROUP_MARK, DECIMAL_MARK] = language === 'tr' ? (['.', ','] as const) : ([',', '.'] as const);

const moneyFormat = (signDisplay: 'auto' | 'exceptZero') =>
  new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: CURRENCY,
    currencyDisplay: 'narrowSymbol',
    signDisplay,
  });
const dateFormat = (parts: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat(locale, { timeZone: BUSINESS_TIME_ZONE, ...parts });

const plainMoney = moneyFormat('auto');
const signedMoney = moneyFormat('exceptZero');
const percents = new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 2 });
const dates = dateFormat({ dateStyle: 'medium' });
const months = dateFormat({ month: 'long', year: 'numeric' });
const moments = dateFormat({ dateStyle: 'medium', timeStyle: 'short' });
const momentsThisYear = dateFormat({ day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' });

export function formatAmount(amount: Minor | string, { signed = false } = {}): string {
  const decimal = (typeof amount === 'string' ? amount : toDecimal(amount)) as `${number}`;
  return (signed ? signedMoney : plainMoney).format(decimal).replace('-', '−');
}

export const formatCount = (count: number): string => count.toLocaleString(locale);
export const formatPercent = (percent: string): string => percents.format(Number(percent) / 100);
export const formatDay = (day: Day): string => dates.format(startOfDay(day));
export const formatMonth = (day: Day): string => months.format(startOfDay(day));

export function formatMoment(moment: string): string {
  const date = new Date(moment);
  return (dayOf(date).slice(0, 4) === today().slice(0, 4) ? momentsThisYear : moments).format(date);
}

/** In the largest unit that divides it. */
export function formatMinutes(minutes: number): string {
  const [unit, size] = minutes % 1440 === 0 ? ['day', 1440] : minutes % 60 === 0 ? ['hour', 60] : ['minute', 1];
  return (minutes / size).toLocaleString(locale, { style: 'unit', unit, unitDisplay: 'long' });
}

export const formatOptions = (options: Record<string, string>): string => Object.values(options).join(' / ');

export const parseAmount = (typed: string): Minor | null => parseTypedAmount(typed, GROUP_MARK);

/** The text that a number's field starts with. */
export const toTyped = (decimal: string | number | null | undefined): string =>
  String(decimal ?? '').replace('.', DECIMAL_MARK);
