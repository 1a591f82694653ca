import { BUSINESS_TIME_ZONE } from '@reseller/core';
import type { QueryOf } from '@reseller/core/api';
import { type Options, stringify } from 'csv-stringify/sync';
import type { FileReply } from '../../http/handlers.ts';
import type { Context } from '../../infra/context.ts';
import { knownLocale, wordsOf } from '../../infra/words.ts';
import { entriesAfter, type Stretch, stretchOf, type Transaction, toTransaction } from './entries.ts';

const ROWS_AT_A_TIME = 1000;
const COLUMNS = ['date', 'type', 'reference', 'debit', 'credit', 'balance'];
/** A number, or words that neither begin a formula nor hold a separator. */
const HARMLESS = /^(-?\d+([.,]\d+)?|[\p{L}\p{N}][^,;\r\n]*)$/u;
/** Spreadsheets do not read a date that holds these. */
const DIRECTION_MARKS = /\p{Bidi_Control}/gu;

/** How a spreadsheet set to this locale expects a statement. */
function sheetFor(locale: Intl.Locale) {
  const word = wordsOf('statement', locale);
  const dates = new Intl.DateTimeFormat(locale, {
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: BUSINESS_TIME_ZONE,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const decimalMark = (0.5).toLocaleString(locale, { numberingSystem: 'latn' }).includes(',') ? ',' : '.';
  const options: Options = {
    delimiter: decimalMark === ',' ? ';' : ',',
    record_delimiter: 'windows',
    cast: {
      // Text is quoted round either separator, so that a spreadsheet of another locale cannot split a formula out of it.
      string: (value) =>
        HARMLESS.test(value) ? value : { value, escape_formulas: true, quoted: /[,;\r\n]/.test(value) },
    },
  };
  const toCells = ({ at, type, ref, debit, credit, balanceAfter }: Transaction) => [
    dates.format(new Date(at)).replace(DIRECTION_MARKS, ''),
    word(type),
    ref,
    ...[debit, credit, balanceAfter].map((amount) => amount.replace('.', decimalMark)),
  ];
  return {
    header: stringify([COLUMNS.map(word)], { ...options, bom: true }),
    rows: (transactions: Transaction[]) => stringify(transactions.map(toCells), options),
  };
}

/** Holds no database connection between batches, so a slow download costs the server nothing. */
async function* csvOf(ctx: Context, stretch: Stretch, locale: Intl.Locale): AsyncIterable<string> {
  const sheet = sheetFor(locale);
  yield sheet.header;
  for (let position = stretch.afterPosition; position < stretch.lastPosition; position += ROWS_AT_A_TIME) {
    yield sheet.rows((await entriesAfter(ctx, stretch, position, ROWS_AT_A_TIME)).map(toTransaction));
  }
}

export async function exportStatement(
  ctx: Context,
  userId: string,
  query: QueryOf<'GET /statement.csv'>,
): Promise<FileReply> {
  return {
    contentType: 'text/csv; charset=utf-8',
    filename: `statement_${query.from}_${query.to}.csv`,
    content: csvOf(ctx, await stretchOf(ctx, userId, query), knownLocale(query.locale)),
  };
}
