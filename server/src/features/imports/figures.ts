import { CURRENCY, divideRounded, fold, LIMITS, parseTypedAmount, toMinor } from '@reseller/core';
import { type Cell, type Fields, quoted, type Reason, Skip } from './fields.ts';
import { headingOf } from './headings.ts';
import type { Layout, Mapping } from './layout.ts';

const HIGHEST_AMOUNT = 100_000_000_00n;
/** Nearly every figure of a file. It reads one way only, and is under the highest amount. */
const PLAIN_FIGURE = /^\d{1,8}([.,]\d\d?)?$/;
const GROUP_MARKS = { '.': ',', ',': '.', none: '' };

/** Longer fractions, as in `143.220` or `45,0000`, are rounded. */
export function hundredths(cell: Cell, reason: Reason = 'invalid_number', text = cell.text): bigint {
  if (PLAIN_FIGURE.test(text)) return toMinor(text.replace(',', '.'));
  if (/^\d([.,]\d{1,15})?E[+-]0?\d$/i.test(text)) {
    return hundredths(cell, reason, Number(text.replace(',', '.')).toFixed(6));
  }
  const [, figure, mark, more = ''] = /^([\d., ]{1,20}([.,])\d\d)(\d{1,20})$/.exec(text) ?? [];
  const isFraction = more.length > 1 || mark === cell.decimalMark || /^0[.,]/.test(text);
  const groupMark = GROUP_MARKS[cell.decimalMark ?? 'none'];
  const value = text.length > 50 ? null : parseTypedAmount(figure && isFraction ? figure : text, groupMark);
  if (value !== null && value >= 0n && value <= HIGHEST_AMOUNT) return isFraction && more >= '5' ? value + 1n : value;
  if (value === null && /^\d+[.,]\d{3}$/.test(text) && !cell.decimalMark) {
    throw new Skip('ambiguous_number', `${quoted(cell)} reads two ways. Choose the decimal mark.`);
  }
  throw new Skip(reason, `${quoted(cell)} must be a number from 0 to 100 million.`);
}

export function figureOf(cell: Cell | undefined, most: number, text = cell?.text): number | undefined {
  const value = cell && Number(hundredths(cell, 'invalid_number', text)) / 100;
  if (!cell || value === undefined || value <= most) return value;
  throw new Skip('invalid_number', `${quoted(cell)} must be at most ${most}.`);
}

export function vatPctOf(cell: Cell | undefined): number | undefined {
  const pct = figureOf(cell, 99);
  if (!cell || Number.isInteger(pct)) return pct;
  throw new Skip('invalid_number', `${quoted(cell)} must be a whole percentage, such as 20.`);
}

const GRAMS_IN: Record<string, number> = { kg: 1000, g: 1, gr: 1, grams: 1, lb: 453.59, lbs: 453.59, oz: 28.35 };

export function weightKgOf(cell: Cell | undefined): number | undefined {
  if (!cell) return undefined;
  const [, figure, ownUnit] = /^(.{1,30}?) ?(kg|gr?|lbs?|oz)$/i.exec(cell.text) ?? [];
  const unit = ownUnit ?? /\b(kg|gr?|grams|lbs?|oz)\b/i.exec(cell.column)?.[1] ?? 'kg';
  const grams = GRAMS_IN[unit.toLowerCase()] ?? 1000;
  return Math.round((figureOf(cell, Math.floor(1_000_000 / grams), figure) ?? 0) * grams) / 1000 || undefined;
}

export function stockOf(cell: Cell | undefined, { inStockCount }: Mapping): number | undefined {
  if (!cell) return undefined;
  if (cell.column === 'In stock?') return cell.text === '1' ? inStockCount : 0;
  if (/^\d+$/.test(cell.text) && Number(cell.text) <= LIMITS.stock) return Number(cell.text);
  const words = fold(cell.text).replace(/[ _]/g, '');
  if (/^(instock|(stokta)?var)$/.test(words)) return inStockCount;
  if (/^(outofstock|preorder|backorder|(stokta)?yok|tukendi|[-−]\d[\d.,]*)$/.test(words)) return 0;
  const count = Number(hundredths(cell, 'invalid_stock', cell.text.replace(/ ?(adet|ad\.?|pcs)$/i, ''))) / 100;
  if (Number.isInteger(count) && count <= LIMITS.stock) return count;
  throw new Skip('invalid_stock', `${quoted(cell)} must be a whole number up to ${LIMITS.stock}.`);
}

const SIGNS: Record<string, string> = { $: 'USD', '€': 'EUR', '£': 'GBP', '₺': CURRENCY, TL: CURRENCY, TRL: CURRENCY };
const MARK_IN_VALUE = /[$€£₺]|(?<![a-z])(?:[a-z]{3}|TL)(?![a-z])/i;
const MARK_IN_HEADING = /[$€£₺]|(?<![a-z])(?:usd|eur|gbp|chf|dolar|dollar|euro|avro)|(?:usd|eur|gbp)$/i;
const NET_HEADING = /haric|kdv.?siz|\+ ?kdv|\bnet\b|(\bex|excl|excluding|without)\W*(vat|tax)/;
const GROSS_HEADING = /kdv.?dahil|(\binc|incl|including|with)\W*(vat|tax)/;
const INCLUDES_VAT = /^(kdvdahil(mi)?|(vat|tax|taxes)included|includes?(vat|tax)|taxincl)$/;

/** Turns a row's amounts into ours, with VAT. Any sign of another currency or of a net price needs staff's word. */
export function amountReader({ mapping, columns }: Layout) {
  const names = columns.map(({ name }) => name);
  const vatFlags = names.filter((name) => INCLUDES_VAT.test(headingOf(name)));
  // A currency column that was left out of the mapping still counts.
  const currencies = mapping.fields.currency?.length
    ? mapping.fields.currency
    : names.filter((name) => /^(currency|parabirimi|doviz)(code|kodu|cinsi|tipi)?$/.test(headingOf(name)));
  const headings = new Map(
    Object.values(mapping.fields)
      .flat()
      .map((column) => {
        const words = fold(column).replaceAll('_', ' ');
        const isNet = NET_HEADING.test(words) || (GROSS_HEADING.test(words) ? false : undefined);
        return [column, { isNet, mark: MARK_IN_HEADING.exec(column)?.[0] }];
      }),
  );
  const rates = new Map(
    Object.entries({ ...mapping.rates, [CURRENCY]: '1' }).map(([code, rate]) => [code, toMinor(rate)]),
  );

  return (cell: Cell, row: Fields): bigint => {
    const heading = headings.get(cell.column);
    const ownMark = MARK_IN_VALUE.exec(cell.text)?.[0];
    const mark = (ownMark ?? heading?.mark ?? row.first(currencies).slice(0, 20)).toUpperCase();
    const currency = SIGNS[mark] ?? (mark || CURRENCY);
    const given = hundredths(cell, 'invalid_price', ownMark ? cell.text.replace(MARK_IN_VALUE, '').trim() : cell.text);
    const rate = rates.get(currency);
    if (!rate) throw new Skip('other_currency', `${quoted(cell)} is in ${currency.toWellFormed()}. Give its rate.`);
    const flag = row.first(vatFlags);
    const isNet = flag ? !/^(true|1|evet|e|yes|dahil)$/.test(fold(flag)) : heading?.isNet;
    if (isNet && !mapping.vat) throw new Skip('vat_excluded', `${quoted(cell)} is without VAT. Say whether to add it.`);
    const vatPct = mapping.vat === 'add' && isNet !== false ? vatPctOf(row.cell('vatPct')) : 0;
    if (vatPct === undefined) throw new Skip('vat_excluded', 'The row has no VAT rate to add. Choose its column.');
    const amount = divideRounded(given * rate * BigInt(100 + vatPct), 10_000n);
    if (amount <= HIGHEST_AMOUNT) return amount;
    throw new Skip('invalid_price', `${quoted(cell)} comes to more than 100 million.`);
  };
}
