import { CURRENCY, divideRounded, fold, LIMITS, parseTypedAmount, toMinor } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import { headingOf, type Layout } from './layout.ts';
import type { FileRecord } from './records.ts';

export type Reason = NonNullable<ItemOf<'GET /admin/imports/{id}/rows'>['reason']>;

/** Amounts are minor units as text. What the file does not give is left out. */
export interface StagedProduct {
  name: string;
  category: string[];
  description?: string | undefined;
  brand?: string | undefined;
  vatPct?: number | undefined;
  desi?: number | undefined;
  shippingCost?: string | undefined;
}
export interface StagedVariant {
  price: string;
  options: Record<string, string>;
  barcode?: string | undefined;
  stock?: number | undefined;
}
interface Item {
  productKey: string;
  sku: string;
  product?: StagedProduct | undefined;
  variant?: StagedVariant;
  reason?: Reason;
  detail?: string;
}

class Skip extends Error {
  readonly reason: Reason;
  constructor(reason: Reason, detail: string) {
    super(detail);
    this.reason = reason;
  }
}

const FOREIGN_SIGNS: Record<string, string> = { $: 'USD', '€': 'EUR', '£': 'GBP' };
const CURRENCY_MARK = /[$€£₺]|\b[A-Z]{3}\b|TL/;
const withoutApostrophe = (code: string) => code.replace(/^'/, '');

export function itemReader({ shape, mapping, columns }: Layout) {
  const headed = (heading: string) => columns.map(({ name }) => name).filter((name) => headingOf(name) === heading);
  const [typeColumns, vatColumns] = [headed('type'), headed('kdvdahil')];
  const groupMark = { '.': ',', ',': '.', none: '' }[mapping.decimalMark ?? 'none'];

  function hundredths(field: string, text: string, reason: Reason = 'invalid_number'): bigint {
    const value = parseTypedAmount(text.replace(/([.,]\d\d)00$/, '$1'), groupMark);
    if (value !== null && value >= 0n) return value;
    if (!/^\d+[.,]\d{3}$/.test(text)) throw new Skip(reason, `The ${field} "${text}" must be a number, 0 or more.`);
    throw new Skip('ambiguous_number', `The ${field} "${text}" reads two ways. Choose the decimal mark.`);
  }

  function stockOf(text: string): number | undefined {
    const words = fold(text).replace(/[ _]/g, '');
    if (!text) return undefined;
    if (/^(instock|var)$/.test(words)) return mapping.inStockCount;
    if (/^(outofstock|yok|-\d+)$/.test(words)) return 0;
    const count = Number(hundredths('stock', text, 'invalid_stock')) / 100;
    if (Number.isInteger(count) && count <= LIMITS.stock) return count;
    throw new Skip('invalid_stock', `The stock "${text}" must be a whole number up to ${LIMITS.stock}.`);
  }

  return ({ cells }: FileRecord): Item => {
    const first = (names: string[] = []) => names.map((name) => cells.get(name)?.[0]).find(Boolean) ?? '';
    const text = (field: string) => first(mapping.fields[field]);
    function within(field: string, most: number): string {
      if (text(field).length > most) throw new Skip('too_long', `The ${field} is longer than ${most} characters.`);
      return text(field);
    }
    function figure(field: string, most: number): number | undefined {
      const value = text(field) ? Number(hundredths(field, text(field))) / 100 : undefined;
      if (value === undefined || (value <= most && (field !== 'vatPct' || Number.isInteger(value)))) return value;
      throw new Skip('invalid_number', `The ${field} "${text(field)}" is out of range.`);
    }
    function price(): bigint {
      if (!text('price')) throw new Skip('missing_price', 'The row has no price. Fill it, or choose the price column.');
      const [mark = text('currency').toUpperCase()] = CURRENCY_MARK.exec(text('price')) ?? [];
      const currency = /^(₺|TL|)$/.test(mark) ? CURRENCY : (FOREIGN_SIGNS[mark] ?? mark);
      const rate = currency === CURRENCY ? '1' : mapping.rates?.[currency];
      if (!rate) throw new Skip('other_currency', `The price is in ${currency}. Give its rate.`);
      const isNet = /^(false|0|hayir)$/.test(fold(first(vatColumns)));
      if (isNet && !mapping.vat) throw new Skip('vat_excluded', 'The price is without VAT. Say whether to add it.');
      const addsVat = mapping.vat === 'add' && (isNet || !first(vatColumns));
      const vatPct = addsVat ? figure('vatPct', 99) : 0;
      if (vatPct === undefined) throw new Skip('vat_excluded', 'The row has no VAT rate to add.');
      const given = hundredths('price', text('price').replace(CURRENCY_MARK, '').trim(), 'invalid_price');
      const amount = divideRounded(given * toMinor(rate) * BigInt(100 + vatPct), 10_000n);
      if (amount > 0n && amount <= 100_000_000_00n) return amount;
      throw new Skip('invalid_price', `The price "${text('price')}" must be above 0, and at most 100 million.`);
    }

    const options: Record<string, string> = {};
    for (const column of mapping.fields.options ?? []) {
      const nameColumn = column.replace(/Value$/, 'Name').replace(/value\(s\)$/, 'name');
      const name = (nameColumn !== column && first([nameColumn])) || column;
      if (first([column]) && first([column]) !== 'Default Title') options[name] = first([column]).slice(0, 100);
    }
    const ownCode = shape === 'shopify' ? [text('productCode'), ...Object.values(options)].join('-') : '';
    const sku = (withoutApostrophe(text('sku')) || ownCode).slice(0, 101).toWellFormed();
    const item: Item = { productKey: (text('productCode') || sku).slice(0, 300).toWellFormed(), sku };
    const type = shape === 'woocommerce' ? first(typeColumns) : '';
    try {
      if (/virtual|downloadable|grouped|external/.test(type)) throw new Skip('not_shippable', `Its type is "${type}".`);
      if (text('name') && type !== 'variation') {
        const [category = ''] = shape === 'woocommerce' ? text('category').split(', ') : [text('category')];
        const levels = category.split(shape === 'ticimax' ? '/' : '>').map((level) => level.trim().slice(0, 100));
        item.product = {
          name: within('name', 300),
          category: levels.filter(Boolean).slice(0, 8),
          description: within('description', 100_000) || undefined,
          brand: within('brand', 100) || undefined,
          vatPct: figure('vatPct', 99),
          desi: figure('desi', 1000) || undefined,
          shippingCost: text('shippingCost') ? String(hundredths('shippingCost', text('shippingCost'))) : undefined,
        };
      }
      if (type === 'variable' || (shape === 'shopify' && !text('price') && !text('sku'))) return item;
      if (!sku) throw new Skip('missing_sku', 'The row has no sku. Fill it, or choose the sku column.');
      if (sku.length > 100) throw new Skip('too_long', 'The sku is longer than 100 characters.');
      const barcode = withoutApostrophe(within('barcode', 40)) || undefined;
      const mangled = [sku, barcode].find((code) => /^\d([.,]\d+)?E\+\d+$/i.test(code ?? ''));
      if (mangled) throw new Skip('mangled_code', `A spreadsheet cut the code to "${mangled}". Format it as text.`);
      return { ...item, variant: { price: String(price()), options, barcode, stock: stockOf(text('stock')) } };
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      return { ...item, reason: error.reason, detail: error.message };
    }
  };
}
