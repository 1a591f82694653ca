import { ApiError, LIMITS } from '@reseller/core';
import { type Entry, openPromise, type ZipFile } from 'yauzl';
import { headerScore, ROWS_BEFORE_HEADER, type TableRow } from './table.ts';
import { counted, decoded, MOST_COLUMNS, MOST_RECORD_CHARACTERS, type OnRead, unreadable } from './text.ts';
import { readXml, type XmlReader } from './xml.ts';

/** Unzipped. A sheet is streamed; the other parts, above all the table of its texts, are held in memory. */
const MOST_BYTES = { sheet: LIMITS.importBytes, texts: 100_000_000, other: 10_000_000 };
const MOST_PARTS = 10_000;
const MOST_SHEETS = 20;
/** The built-in number formats that change what a number means. */
const BUILT_IN_FORMATS: Record<string, string> = { 9: '0%', 10: '0%', 14: 'd/m/y', 15: 'd/m/y', 16: 'd/m', 17: 'm/y' };

type Attributes = Record<string, string>;
type ReadPart = <Item>(name: string, most: number, reader: XmlReader<Item>, onRead?: OnRead) => AsyncGenerator<Item[]>;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

async function partsOf(zip: ZipFile): Promise<ReadPart> {
  if (zip.entryCount > MOST_PARTS) throw unreadable(`The workbook has more than ${MOST_PARTS} parts.`);
  const entries = new Map<string, Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);
  return async function* (name, most, reader, onRead = () => {}) {
    const entry = entries.get(name);
    if (!entry) return;
    // yauzl refuses an entry that unzips to more than it states.
    if (entry.uncompressedSize > most) throw unreadable(`Unzipped, ${name} is over ${most / 1e6} MB. Save it as CSV.`);
    const bytes = counted(await zip.openReadStreamPromise(entry), entry.uncompressedSize, onRead);
    yield* readXml(decoded(bytes, 'UTF-8'), reader);
  };
}

/** The attributes of each `child` that stands directly in a `parent`. */
async function listed(readPart: ReadPart, part: string, parent: string, child: string): Promise<Attributes[]> {
  const open: [string, Attributes][] = [];
  const elements = readPart(part, MOST_BYTES.other, {
    open: (name, attributes) => void open.push([localName(name), attributes]),
    close() {
      const [name, attributes = {}] = open.pop() ?? [];
      return name === child && open.at(-1)?.[0] === parent ? [attributes] : [];
    },
  });
  return (await Array.fromAsync(elements)).flat();
}

const unescaped = (text: string) =>
  text.replace(/_x(00(?:0[9AD]|5F))_/g, (_, hex) => String.fromCharCode(Number.parseInt(hex, 16)));

async function sharedTexts(readPart: ReadPart): Promise<string[]> {
  const runs: string[] = [];
  const items = readPart('xl/sharedStrings.xml', MOST_BYTES.texts, {
    open() {},
    close(name, text) {
      if (localName(name) === 't') runs.push(text);
      // A phonetic reading is no part of the text.
      if (localName(name) === 'rPh') runs.pop();
      return localName(name) === 'si' ? [unescaped(runs.splice(0).join(''))] : undefined;
    },
  });
  return (await Array.fromAsync(items)).flat();
}

/** As the sheet shows it, where that matters: a code's leading zeros, a percentage, a currency, a date. */
function shownNumber(stored: string, format: string): string {
  const rounded = (value: number) => String(Number(value.toPrecision(15)));
  const pattern = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  if (/^0+$/.test(pattern) && /^\d+$/.test(stored)) return stored.padStart(pattern.length, '0');
  if (pattern.includes('%')) return `${rounded(Number(stored) * 100)}%`;
  if (/[dmy]/i.test(pattern)) return '#DATE!';
  // A spreadsheet keeps 15 digits, so a longer code has lost its end.
  if (Number(stored) >= 1e15) return Number(stored).toExponential().toUpperCase();
  const [currency = ''] = /[$€£]|USD|EUR|GBP/.exec(format.replaceAll('[$', '[')) ?? [];
  return `${rounded(Number(stored))} ${currency}`.trim();
}

function sheetReader(texts: string[], formats: string[]): XmlReader<TableRow> {
  let row = { line: 0, values: [] as string[], numberPlaces: [] as number[] };
  let [cell, place, value, characters]: [Attributes, number, string, number] = [{}, -1, '', 0];
  const placeOf = (reference: string) =>
    [...reference.replace(/\d+$/, '')].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
  function keepCell() {
    const isNumber = (cell.t ?? 'n') === 'n';
    if (isNumber) value = shownNumber(value, formats[Number(cell.s ?? 0)] ?? '');
    else value = cell.t === 's' ? (texts[Number(value)] ?? '') : unescaped(value);
    characters += value.length;
    if (characters > MOST_RECORD_CHARACTERS) throw unreadable(`Row ${row.line} holds more than 1 MB.`);
    if (!(place >= 0 && place < MOST_COLUMNS)) throw unreadable(`The file has more than ${MOST_COLUMNS} columns.`);
    while (row.values.length < place) row.values.push('');
    row.values[place] = value;
    if (isNumber) row.numberPlaces.push(place);
  }
  return {
    open(name, attributes) {
      if (localName(name) === 'c')
        [cell, place, value] = [attributes, attributes.r ? placeOf(attributes.r) : place + 1, ''];
      if (localName(name) !== 'row') return;
      const line = /^\d{1,7}$/.test(attributes.r ?? '') ? Number(attributes.r) : row.line + 1;
      [row, place, characters] = [{ line, values: [], numberPlaces: [] }, -1, 0];
    },
    close(tag, text) {
      const name = localName(tag);
      if (name === 'v' || name === 't') value += text;
      if (name === 'c' && value) keepCell();
      return name === 'row' ? [row] : undefined;
    },
  };
}

async function* workbookRows(readPart: ReadPart, onRead: OnRead): AsyncGenerator<TableRow[]> {
  const sheets = await listed(readPart, 'xl/workbook.xml', 'sheets', 'sheet');
  const links = await listed(readPart, 'xl/_rels/workbook.xml.rels', 'Relationships', 'Relationship');
  const ownFormats = await listed(readPart, 'xl/styles.xml', 'numFmts', 'numFmt');
  const codes = new Map(ownFormats.map(({ numFmtId, formatCode }) => [numFmtId, formatCode]));
  const styles = await listed(readPart, 'xl/styles.xml', 'cellXfs', 'xf');
  const formats = styles.map(({ numFmtId = '' }) => String(codes.get(numFmtId) ?? BUILT_IN_FORMATS[numFmtId] ?? ''));
  const texts = await sharedTexts(readPart);
  const rowsOf = (part: string, tell?: OnRead) => readPart(part, MOST_BYTES.sheet, sheetReader(texts, formats), tell);

  const scored: { part: string; name: string | undefined; score: number }[] = [];
  for (const sheet of sheets.filter(({ state = 'visible' }) => state === 'visible').slice(0, MOST_SHEETS)) {
    const target = links.find(({ Id }) => Id === sheet['r:id'])?.Target ?? '';
    const part = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
    const scores: number[] = [];
    for await (const rows of rowsOf(part)) {
      for (const { values } of rows.slice(0, ROWS_BEFORE_HEADER - scores.length)) scores.push(headerScore(values));
      if (scores.length === ROWS_BEFORE_HEADER) break;
    }
    scored.push({ part, name: sheet.name, score: Math.max(0, ...scores) });
  }
  const [best, second] = scored.sort((a, b) => b.score - a.score);
  if (!best) throw unreadable('This zip file is not an XLSX workbook. Unzip it, and import the file inside.');
  if (best.score > MOST_COLUMNS && second?.score === best.score) {
    throw unreadable(`Both "${best.name}" and "${second.name}" hold products. Put them on one sheet.`);
  }
  yield* rowsOf(best.part, onRead);
}

/** The rows of the sheet that looks most like a catalog. */
export async function* xlsxRows(path: string, onRead: OnRead): AsyncGenerator<TableRow[]> {
  let zip: ZipFile | undefined;
  try {
    zip = await openPromise(path, { autoClose: false });
    yield* workbookRows(await partsOf(zip), onRead);
  } catch (error) {
    if (error instanceof ApiError || !(error instanceof Error)) throw error;
    throw unreadable(`The workbook is damaged or cut short: ${error.message}`);
  } finally {
    zip?.close();
  }
}
