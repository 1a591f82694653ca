import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { csvRows } from './csv.ts';
import { tableRecords } from './table.ts';
import { charactersIn, counted, decoded, encodingOf, type FileRecord, type OnRead, unreadable } from './text.ts';
import { xlsxRows } from './xlsx.ts';
import { xmlRecords } from './xml.ts';

const HEAD_BYTES = 65_536;
const SIGNATURES = { zip: '504b0304', oldExcel: 'd0cf11e0' };
const SAMPLE = { records: 2000, characters: 4_000_000 };

/** A file that is being read, once, from start to end. */
export interface OpenFile extends AsyncDisposable {
  /** Those of its first records that fit the header. */
  sample: FileRecord[];
  /** All its records, the sample's too, some hundreds at a time. */
  pieces: AsyncIterable<FileRecord[]>;
}

/** The format is judged by the content, since feeds' addresses and uploads' names often say nothing. */
async function piecesOf(path: string, onRead: OnRead): Promise<AsyncGenerator<FileRecord[]>> {
  const head = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  const signature = head.toString('hex', 0, 4);
  if (signature === SIGNATURES.zip) return tableRecords(xlsxRows(path, onRead));
  if (signature === SIGNATURES.oldExcel) {
    throw unreadable('This is an old .xls workbook, or one with a password. Save it as .xlsx without a password.');
  }
  const encoding = encodingOf(head);
  const headText = new TextDecoder(encoding).decode(head).trimStart();
  const { size } = await stat(path);
  const text = decoded(counted(createReadStream(path), size, onRead), encoding);
  return headText.startsWith('<') ? xmlRecords(text) : tableRecords(csvRows(text, headText));
}

export async function openFile(path: string, onRead: OnRead): Promise<OpenFile> {
  const rest = await piecesOf(path, onRead);
  const first: FileRecord[] = [];
  let characters = 0;
  while (first.length < SAMPLE.records && characters < SAMPLE.characters) {
    const { done, value: records } = await rest.next();
    if (done) break;
    for (const record of records) {
      first.push(record);
      characters += charactersIn(record);
    }
  }
  async function* pieces() {
    yield first.splice(0);
    yield* rest;
  }
  return {
    sample: first.slice(0, SAMPLE.records).filter(({ uneven }) => !uneven),
    pieces: pieces(),
    [Symbol.asyncDispose]: async () => void (await rest.return(undefined)),
  };
}
