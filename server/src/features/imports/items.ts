import { LIMITS } from '@reseller/core';
import { codeKey } from '../catalog/index.ts';
import { Fields, quoted, type Reason, Skip } from './fields.ts';
import { amountReader, figureOf, hundredths, stockOf, vatPctOf, weightKgOf } from './figures.ts';
import { headingOf } from './headings.ts';
import type { Layout } from './layout.ts';
import type { FileRecord } from './text.ts';

/** Amounts are minor units as text. What the file does not give is left out. */
export interface StagedProduct {
  name: string;
  category: string[];
  description?: string | undefined;
  brand?: string | undefined;
  vatPct?: number | undefined;
  desi?: number | undefined;
  weightKg?: number | undefined;
  shippingCost?: string | undefined;
}
export interface StagedVariant {
  price?: string | undefined;
  customerPrice?: string | undefined;
  options?: Record<string, string> | undefined;
  barcode?: string | undefined;
  stock?: number | undefined;
}
/** With neither `variant` nor `reason`, a row only describes its product. */
interface Item {
  productKey: string;
  sku: string;
  product?: StagedProduct | undefined;
  images?: string[] | undefined;
  variant?: StagedVariant;
  reason?: Reason;
  detail?: string;
  /** Of a row whose sku is in doubt: its short cells, any of which may name an item that must not be zeroed. */
  mentions?: string[];
}

const MANGLED_CODE = /^(\d([.,]\d+)?E\+\d+|#[A-Z/0]+[!?]|#N\/A|#YOK)$/i;
const SKU_IN_DOUBT: Reason[] = ['uneven_row', 'missing_sku', 'mangled_code'];
const MOST_ADDRESS_LENGTH = 1000;

const cut = (text: string, most: number) => (text.length > most ? text.slice(0, most).toWellFormed() : text);
/** Without what people add to keep a spreadsheet from reading it as a number: '007 and ="007". */
const codeOf = (text: string) => text.replace(/^="(.*)"$|^'(.*)$/, '$1$2').replace(/[\u200b-\u200f\ufeff]/g, '');

const addressesIn = (text: string) =>
  text
    .split(/[\s,;|](?=https?:)/i, 100)
    .map((part) =>
      part
        .trim()
        .replace(/[,;|]$/, '')
        .trim(),
    )
    .filter((address) => /^https?:\/\//i.test(address) && Buffer.byteLength(address) <= MOST_ADDRESS_LENGTH);

/** Shopify's "Option1 Value" is named by "Option1 Name", and Ticimax's `Deger` by `Tanim`. */
const nameColumnOf = (column: string) =>
  column
    .replace(/Value$/, 'Name')
    .replace(/value(\(s\))?$/, 'name')
    .replace(/Deger$/, 'Tanim');

export function itemReader(layout: Layout): (record: FileRecord) => Item {
  const { shape, mapping, columns } = layout;
  const headed = (heading: string) => columns.map(({ name }) => name).filter((name) => headingOf(name) === heading);
  const [typeColumns, idColumns] = [headed('type'), headed('id')];
  const optionColumns = (mapping.fields.options ?? []).map((column) => ({ column, named: nameColumnOf(column) }));
  const amountOf = amountReader(layout);

  function optionsOf({ cells }: FileRecord): Record<string, string> | undefined {
    const options: [string, string][] = [];
    for (const { column, named } of optionColumns) {
      for (const [place, value] of (cells.get(column) ?? []).entries()) {
        const name = (named !== column && cells.get(named)?.[place]) || column.split(/[/:]/).at(-1) || column;
        if (value && value !== 'Default Title') options.push([cut(name, 50), cut(value, 100)]);
      }
    }
    return options.length > 0 ? Object.fromEntries(options.slice(0, 10)) : undefined;
  }

  function imagesOf({ cells }: FileRecord): string[] | undefined {
    const addresses: string[] = [];
    for (const column of mapping.fields.images ?? []) {
      for (const text of cells.get(column) ?? []) if (text) addresses.push(...addressesIn(text));
    }
    return addresses.length > 0 ? addresses.slice(0, LIMITS.imagesPerProduct) : undefined;
  }

  function categoryOf(text: string): string[] {
    const [path = ''] = shape === 'woocommerce' ? text.split(', ') : [text];
    const levels = path.split(shape === 'ticimax' ? '/' : '>').map((level) => cut(level.trim(), 100));
    return levels.filter((level) => /\P{M}/u.test(level)).slice(0, 8);
  }

  /** Shopify names a product's options on its first row only. */
  let optionNames = { productKey: '', cells: new Map<string, string[]>() };
  function inheritOptionNames({ cells }: FileRecord, productKey: string) {
    if (optionNames.productKey !== productKey) optionNames = { productKey, cells };
    for (const { named } of optionColumns)
      if (!cells.get(named)?.[0]) cells.set(named, optionNames.cells.get(named) ?? []);
  }

  function amount(row: Fields, field: string): string | undefined {
    const given = row.cell(field);
    const value = given && amountOf(given, row);
    if (given && field === 'price' && !value) throw new Skip('invalid_price', `${quoted(given)} must be above 0.`);
    return value ? String(value) : undefined;
  }

  function productOf(row: Fields, name: string): StagedProduct {
    const shipping = row.cell('shippingCost');
    return {
      name: name.replace(/\s{2,}|[^\S ]/g, ' ').normalize(),
      category: categoryOf(row.text('category')),
      description: row.within('description', 100_000),
      brand: row.within('brand', 100),
      vatPct: vatPctOf(row.cell('vatPct')),
      desi: figureOf(row.cell('desi'), 1000) || undefined,
      weightKg: weightKgOf(row.cell('weightKg')),
      shippingCost:
        shipping && String(/[$€£]/.test(shipping.text) ? (amount(row, 'shippingCost') ?? 0) : hundredths(shipping)),
    };
  }

  return (record) => {
    const { cells, uneven } = record;
    const row = new Fields(record, mapping);
    if (shape === 'shopify') inheritOptionNames(record, row.text('productCode'));
    const options = optionsOf(record);
    const ownCode = shape === 'shopify' ? [row.text('productCode'), ...Object.values(options ?? {})].join('-') : '';
    const sku = cut(codeOf(row.text('sku')) || ownCode, 101);
    const type = shape === 'woocommerce' ? row.first(typeColumns) : '';
    const productKey = cut(
      row.text('productCode') || sku || (type && `id:${row.first(idColumns)}`) || `line ${record.line}`,
      300,
    );
    const item: Item = { productKey: codeKey(productKey), sku };
    try {
      if (uneven) throw new Skip('uneven_row', uneven);
      if (/virtual|downloadable|grouped|external/.test(type))
        throw new Skip('not_shippable', `It is "${cut(type, 40)}".`);
      item.images = imagesOf(record);
      const name = row.within('name', 300);
      if (name && type !== 'variation') item.product = productOf(row, name);
      if (type === 'variable' || (shape === 'shopify' && !row.text('price') && !row.text('sku'))) return item;
      if (!sku) throw new Skip('missing_sku', 'The row has no sku. Fill it, or choose the sku column.');
      if (sku.length > 100) throw new Skip('too_long', 'The sku is longer than 100 characters.');
      const barcode = codeOf(row.within('barcode', 40) ?? '') || undefined;
      const mangled = [sku, barcode].find((code) => code && MANGLED_CODE.test(code));
      if (mangled)
        throw new Skip('mangled_code', `A spreadsheet turned the code into "${mangled}". Format it as text.`);
      // The count comes first, so that a file's units include those of rows whose price is refused.
      item.variant = { stock: stockOf(row.cell('stock'), mapping), options, barcode };
      item.variant.price = amount(row, 'price');
      item.variant.customerPrice = amount(row, 'customerPrice');
      return item;
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      const shortCells = [...cells.values()].flat().filter((value) => value && value.length <= 300);
      const mentions = SKU_IN_DOUBT.includes(error.reason)
        ? shortCells.map((value) => codeOf(value.trim()))
        : undefined;
      return { ...item, ...error, mentions };
    }
  };
}
