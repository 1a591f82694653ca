import { isKnownHeading } from './headings.ts';
import { type FileRecord, MOST_COLUMNS, unreadable } from './text.ts';

export interface TableRow {
  line: number;
  values: string[];
  /** From a workbook, whose rows end at their last filled cell: the places of those that are numbers. */
  numberPlaces?: number[];
}

export const ROWS_BEFORE_HEADER = 20;

/** Headings that we know count most. Among rows without any, the widest wins. */
export function headerScore(values: string[]): number {
  const filled = values.slice(0, MOST_COLUMNS).filter((value) => value.trim());
  const known = new Set(filled.filter(isKnownHeading)).size;
  return (known > 1 ? known * MOST_COLUMNS : 0) + filled.length;
}

function columnNames(headings: string[]): string[] {
  if (headings.length > MOST_COLUMNS) throw unreadable(`The file has more than ${MOST_COLUMNS} columns.`);
  const names = new Set<string>();
  for (const [place, heading] of headings.entries()) {
    const name = heading.slice(0, 250).toWellFormed().trim();
    names.add(name && !names.has(name) ? name : `${name} (${place + 1})`.trim());
  }
  return [...names];
}

/** Finds the header among the first rows, below any title, and answers how to read the rows under it. */
function headerAmong(first: TableRow[]) {
  const [header] = first.toSorted((a, b) => headerScore(b.values) - headerScore(a.values));
  const below = first.filter(({ line }) => header && line > header.line);
  const names = columnNames(header?.values ?? []);
  const named = (header?.values ?? []).findLastIndex((heading) => heading.trim()) + 1;
  // Some programs end every row with a delimiter. In one row alone, it may be a comma that pushed the cells along.
  const isUsualWidth = (width: number) =>
    below.filter(({ values }) => values.length === width).length > below.length / 2;

  function recordOf({ line, values, numberPlaces }: TableRow): FileRecord {
    const cells: FileRecord['cells'] = new Map();
    for (const name of names) cells.set(name, [values[cells.size]?.trim() ?? '']);
    if (numberPlaces) return { line, cells, numbers: new Set(numberPlaces.map((place) => names[place] ?? '')) };
    const isEven =
      values.length === names.length ||
      (values.length >= named && isUsualWidth(values.length) && !values.slice(named).join('').trim());
    if (isEven) return { line, cells };
    const uneven = `The row has ${values.length} cells, and the header has ${names.length}. Put quotes round any cell that holds the delimiter.`;
    return { line, cells: cells.set('', values.slice(names.length, MOST_COLUMNS)), uneven };
  }
  const isRepeat = ({ values }: TableRow) => header?.values.every((heading, place) => heading === values[place]);
  return (rows: TableRow[]) => rows.filter((row) => header && row.line > header.line && !isRepeat(row)).map(recordOf);
}

export async function* tableRecords(pieces: AsyncIterable<TableRow[]>): AsyncGenerator<FileRecord[]> {
  let rows: TableRow[] = [];
  let read: ReturnType<typeof headerAmong> | undefined;
  for await (const piece of pieces) {
    rows = rows.concat(piece.filter(({ values }) => values.some((value) => value.trim())));
    if (!read && rows.length < ROWS_BEFORE_HEADER) continue;
    read ??= headerAmong(rows.slice(0, ROWS_BEFORE_HEADER));
    yield read(rows.splice(0));
  }
  if (!read) yield headerAmong(rows)(rows);
}
