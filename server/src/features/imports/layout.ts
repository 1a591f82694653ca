import { createHash } from 'node:crypto';
import { fold } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { recordsOf, unreadable, VARIANT_PREFIX } from './records.ts';

export type Layout = Pick<ReplyOf<'GET /admin/imports/{id}'>, 'shape' | 'mappingFrom' | 'mapping' | 'columns'>;

const SAMPLED_RECORDS = 2000;

export const headingOf = (column: string) => fold(column.split(/[/:]/).at(-1) ?? '').replace(/[^a-z0-9]/g, '');

/** The headings that each field goes by, the likeliest first. */
const HEADINGS = {
  productCode: 'handle parent urunkartiid itemgroupid productcode modelkodu',
  name: 'productname urunadi title name label ad',
  description: 'bodyhtml fulldescription description aciklama',
  brand: 'brand marka vendor',
  category: 'kategoritree categories categorypath category kategori producttype type',
  vatPct: 'kdvorani kdv vat tax',
  desi: 'desi',
  shippingCost: 'shippingcost kargoucreti',
  sku: 'variantsku sku stokkodu stockcode variantgtin urunkodu productcode code id barcode barkod',
  barcode: 'variantbarcode variantgtin barcode barkod gtin ean',
  options:
    'option1value option2value option3value attribute1values attribute2values variantvalue size beden color renk',
  price: 'variantprice resellerprice bayifiyati regularprice satisfiyati price fiyat buyingprice',
  currency: 'parabirimikodu currency currencyabbr parabirimi',
  stock: 'variantinventoryqty variantstock stokadedi stock stok quantity stockquantity stokdurumu availability',
};
const SIGNS = [
  ['shopify', 'handle'],
  ['woocommerce', 'regularprice'],
  ['ticimax', 'urunkartiid'],
  ['google', 'imagelink'],
] as const;

/** Looks at the file's first records, and suggests how to read it. */
export async function surveyFile(path: string): Promise<{ shapeKey: string; layout: Layout }> {
  const samples = new Map<string, Set<string>>();
  let seen = 0;
  for await (const { cells } of recordsOf(path)) {
    for (const [name, [value]] of cells) {
      const values = samples.get(name) ?? new Set();
      samples.set(name, value && values.size < 3 ? values.add(value.slice(0, 100).toWellFormed()) : values);
    }
    if (++seen === SAMPLED_RECORDS) break;
  }
  if (seen === 0) throw unreadable('The file holds no products: a CSV needs a header row, and XML <product> elements.');
  const isOfVariant = (name: string) => Number(name.startsWith(VARIANT_PREFIX));
  const names = [...samples.keys()].sort((a, b) => isOfVariant(b) - isOfVariant(a));
  const named = (heading: string) => names.filter((name) => headingOf(name) === heading);
  const fields = Object.entries(HEADINGS).map(([field, headings]): [string, string[]] => {
    const matches = headings
      .split(' ')
      .map(named)
      .filter(({ length }) => length > 0);
    return [field, (field === 'options' ? matches : matches.slice(0, 1)).flat()];
  });
  const shape = SIGNS.find(([, heading]) => named(heading).length > 0)?.[0] ?? 'other';
  return {
    shapeKey: createHash('sha256').update(names.toSorted().join('\n')).digest('hex'),
    layout: {
      shape,
      mappingFrom: shape === 'other' ? 'suggested' : 'recognised',
      mapping: { fields: Object.fromEntries(fields) },
      columns: [...samples].map(([name, values]) => ({ name, samples: [...values] })),
    },
  };
}
