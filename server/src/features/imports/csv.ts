import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { headerScore, ROWS_BEFORE_HEADER, type TableRow } from './table.ts';
import { MOST_RECORD_CHARACTERS, unreadable } from './text.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_END = /\r\n|\n|\r/g;

/** The one that splits some early line into the best header. */
function delimiterOf(head: string): string | undefined {
  const lines = head.split(LINE_END, ROWS_BEFORE_HEADER);
  const score = (delimiter: string) => Math.max(...lines.map((line) => headerScore(line.split(delimiter))));
  return DELIMITERS.toSorted((a, b) => score(b) - score(a))[0];
}

export async function* csvRows(text: AsyncIterable<string>, head: string): AsyncGenerator<TableRow[]> {
  const parser = parse({
    delimiter: delimiterOf(head),
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    // Inches are written as a bare quote: 24" monitor.
    relax_quotes: true,
    max_record_size: MOST_RECORD_CHARACTERS,
  });
  let line = 1;
  try {
    for await (const first of pipeline(text, parser, () => {})) {
      const rows: TableRow[] = [];
      for (let values: string[] | null = first; values; values = parser.read()) {
        rows.push({ line, values });
        for (const value of values) line += value.match(LINE_END)?.length ?? 0;
        line++;
      }
      yield rows;
    }
  } catch (error) {
    throw error instanceof CsvError ? unreadable(`The CSV is broken. ${error.message.slice(0, 200)}`) : error;
  }
}
