import type { Reader } from '../../forms/index.ts';
import { problemWords, toTyped } from '../../i18n/index.ts';
import type { Preview } from './status.tsx';
import { FIELDS } from './terms.ts';
import { t } from './words.ts';

type Mapping = Preview['mapping'];

export function typedMapping({ fields, decimalMark, vat, rates = {}, inStockCount, shippingCost }: Mapping) {
  return {
    fields: Object.fromEntries(FIELDS.map((field) => [field, fields[field] ?? []])),
    decimalMark: decimalMark ?? ('' as const),
    vat: vat ?? ('' as const),
    rates: Object.entries(rates).map(([code, rate]) => ({ code, rate: toTyped(rate) })),
    inStockCount: toTyped(inStockCount),
    shippingCost: toTyped(shippingCost),
  };
}

function readRates(read: Reader, rows: unknown[]): Record<string, string> {
  const rates: Record<string, string> = {};
  for (const index of rows.keys()) {
    const [codePath, ratePath] = [`rates.${index}.code`, `rates.${index}.rate`];
    const code = read.text(codePath).toUpperCase();
    // Not read as an amount, which in Turkish would make thousands of a bank's "41.253".
    const rate = String(read.measure(ratePath));
    if (!/^[A-Z]{3}$/.test(code)) read.refuse(codePath, t('badCurrency'));
    if (code in rates) read.refuse(codePath, problemWords('taken'));
    if (rate === '0' || !/^\d+(\.\d\d?)?$/.test(rate)) read.refuse(ratePath, t('badRate'));
    rates[code] = rate;
  }
  return rates;
}

export function readMapping(read: Reader, typed: ReturnType<typeof typedMapping>): Mapping {
  return {
    fields: typed.fields,
    decimalMark: typed.decimalMark || undefined,
    vat: typed.vat || undefined,
    rates: readRates(read, typed.rates),
    inStockCount: read.optional(read.count, 'inStockCount'),
    shippingCost: read.optional(read.amount, 'shippingCost'),
  };
}
