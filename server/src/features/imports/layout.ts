import { createHash } from 'node:crypto';
import type { ReplyOf } from '@reseller/core/api';
import { goesBy, HEADINGS, headingOf } from './headings.ts';
import { recordsOf } from './records.ts';
import { type FileRecord, MOST_COLUMNS, unreadable } from './text.ts';
import { VARIANT_PREFIX } from './xml.ts';

export type Layout = Pick<ReplyOf<'GET /admin/imports/{id}'>, 'shape' | 'mappingFrom' | 'mapping' | 'columns'>;
export type Mapping = Layout['mapping'];

const SAMPLED_RECORDS = 2000;
const MOST_COLUMNS_TO_A_FIELD = 40;
/** These gather all their columns. Stock falls back from a count to "in stock". */
const TAKES_SEVERAL = ['options', 'images'];
const SIGNS = [
  ['shopify', 'handle'],
  ['woocommerce', 'regularprice'],
  ['ticimax', 'urunkartiid'],
  ['google', 'imagelink'],
] as const;

async function* firstRecords(path: string): AsyncGenerator<FileRecord> {
  let seen = 0;
  for await (const record of await recordsOf(path)) {
    if (!record.uneven) yield record;
    if (++seen === SAMPLED_RECORDS) return;
  }
}

/** The mark that the file's first prices show to be its decimal one, if they all agree. */
export async function decimalMarkOf(path: string, { fields }: Mapping): Promise<Mapping['decimalMark']> {
  const marks = new Set<string | undefined>();
  for await (const { cells, numbers } of firstRecords(path)) {
    for (const column of fields.price?.filter((name) => !numbers?.has(name)) ?? []) {
      marks.add(/([.,])(\d{1,2}|\d{4,})\D*$/.exec(cells.get(column)?.[0] ?? '')?.[1]);
    }
  }
  if (marks.has('.') === marks.has(',')) return undefined;
  return marks.has('.') ? '.' : ',';
}

function suggestFields(columns: string[]): Mapping['fields'] {
  const isOfVariant = (name: string) => Number(name.startsWith(VARIANT_PREFIX));
  const names = columns.toSorted((a, b) => isOfVariant(b) - isOfVariant(a));
  const fields = Object.entries(HEADINGS).map(([field, headings]): [string, string[]] => {
    const matches = headings.split(/\s+/).map((heading) => names.filter((name) => goesBy(name, heading)));
    const [likeliest = []] = matches.filter(({ length }) => length > 0);
    const wordsForStock = field === 'stock' ? names.filter((name) => headingOf(name) === 'instock') : [];
    const chosen = TAKES_SEVERAL.includes(field) ? matches.flat() : [...likeliest, ...wordsForStock];
    return [field, [...new Set(chosen)].slice(0, MOST_COLUMNS_TO_A_FIELD)];
  });
  return Object.fromEntries(fields);
}

/** Looks at the file's first records, and suggests how to read it. */
export async function surveyFile(path: string): Promise<{ shapeKey: string; layout: Layout }> {
  const samples = new Map<string, Set<string>>();
  for await (const { cells } of firstRecords(path)) {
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
