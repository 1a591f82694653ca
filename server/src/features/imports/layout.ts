import { createHash } from 'node:crypto';
import { fold } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { goesBy, HEADINGS, headingOf } from './headings.ts';
import { type FileRecord, MOST_COLUMNS, unreadable } from './text.ts';
import { VARIANT_PREFIX } from './xml.ts';

export type Layout = Pick<ReplyOf<'GET /admin/imports/{id}'>, 'shape' | 'mappingFrom' | 'mapping' | 'columns'>;
export type Mapping = Layout['mapping'];

const MOST_COLUMNS_TO_A_FIELD = 40;
/** These gather all their columns. Stock falls back from a count to "in stock". */
const TAKES_SEVERAL = ['options', 'images'];
const SIGNS = [
  ['shopify', 'handle'],
  ['woocommerce', 'regularprice'],
  ['ticimax', 'urunkartiid'],
  ['google', 'imagelink'],
] as const;

/** The mark that the file's first prices show to be its decimal one, if they all agree. */
export function decimalMarkOf(sample: FileRecord[], { fields }: Mapping): Mapping['decimalMark'] {
  const marks = new Set<string | undefined>();
  for (const { cells, numbers } of sample) {
    for (const column of fields.price?.filter((name) => !numbers?.has(name)) ?? []) {
      marks.add(/([.,])(\d{1,2}|\d{4,})\D*$/.exec(cells.get(column)?.[0] ?? '')?.[1]);
    }
  }
  if (marks.has('.') === marks.has(',')) return undefined;
  return marks.has('.') ? '.' : ',';
}

const isOfVariant = (column: string) => Number(column.startsWith(VARIANT_PREFIX));
const depthOf = (column: string) => column.split('/').length;

/** Beside an item's own `price`, `shipping/price` is the price of something else. */
const outermost = (columns: string[]) =>
  columns.filter((column) =>
    columns.every((other) => isOfVariant(other) !== isOfVariant(column) || depthOf(other) >= depthOf(column)),
  );

function suggestFields(columns: string[]): Mapping['fields'] {
  const names = columns.toSorted((a, b) => isOfVariant(b) - isOfVariant(a));
  const fields = Object.entries(HEADINGS).map(([field, headings]): [string, string[]] => {
    const matches = headings.split(/\s+/).map((heading) => names.filter((name) => goesBy(name, heading)));
    const [likeliest = []] = matches.filter(({ length }) => length > 0);
    const wordsForStock = field === 'stock' ? names.filter((name) => headingOf(name) === 'instock') : [];
    const chosen = TAKES_SEVERAL.includes(field) ? matches.flat() : [...outermost(likeliest), ...wordsForStock];
    return [field, [...new Set(chosen)].slice(0, MOST_COLUMNS_TO_A_FIELD)];
  });
  return Object.fromEntries(fields);
}

/** Looks at the file's first records, and suggests how to read it. */
export function survey(sample: FileRecord[]): { shapeKey: string; layout: Layout } {
  const samples = new Map<string, Set<string>>();
  for (const { cells } of sample) {
    for (const [name, [value]] of cells) {
      const values = samples.get(name) ?? new Set();
      samples.set(name, value && values.size < 3 ? values.add(value.slice(0, 100).toWellFormed()) : values);
    }
    if (samples.size > MOST_COLUMNS) throw unreadable(`The file has more than ${MOST_COLUMNS} columns.`);
  }
  if (samples.size < 2) {
    throw unreadable(
      'The file holds no products: a table needs a header with rows that fit it, XML <product> elements.',
    );
  }
  const names = [...samples.keys()];
  const shape = SIGNS.find(([, heading]) => names.some((name) => headingOf(name) === heading))?.[0] ?? 'other';
  return {
    shapeKey: createHash('sha256').update(names.toSorted().join('\n')).digest('hex'),
    layout: {
      shape,
      mappingFrom: shape === 'other' ? 'suggested' : 'recognised',
      mapping: { fields: suggestFields(names) },
      columns: [...samples].map(([name, values]) => ({ name, samples: [...values] })),
    },
  };
}

/** Which of a file's several prices resellers pay is for staff to say. These are the ones that a guess passed over. */
export function otherPricesOf({ mappingFrom, mapping, columns }: Layout): string[] {
  if (mappingFrom !== 'suggested') return [];
  const mapped = Object.values(mapping.fields).flat();
  return columns.map(({ name }) => name).filter((name) => /price|fiyat/.test(fold(name)) && !mapped.includes(name));
}
