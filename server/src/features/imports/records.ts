import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { csvRows } from './csv.ts';
import { tableRecords } from './table.ts';
import { counted, decoded, encodingOf, type FileRecord, type OnRead, unreadable } from './text.ts';
import { xlsxRows } from './xlsx.ts';
import { xmlRecords } from './xml.ts';

const HEAD_BYTES = 65_536;
const SIGNATURES = { zip: '504b0304', oldExcel: 'd0cf11e0' };

/** The format is judged by the content, since feeds' addresses and uploads' names often say nothing. */
export async function recordsOf(path: string, onRead: OnRead = () => {}): Promise<AsyncIterable<FileRecord>> {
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
