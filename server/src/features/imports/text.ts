import { ApiError } from '@reseller/core';
import { analyse } from 'chardet';

/** One row of a table, or one XML variant with its product's values. An XML column may repeat. */
export interface FileRecord {
  line: number;
  cells: Map<string, string[]>;
  /** A workbook's cells that are numbers, whose dot is therefore the decimal mark. */
  numbers?: Set<string>;
  /** Why its cells cannot be matched with the header. */
  uneven?: string;
}

/** Told what share of the file has been read, from 0 to 1. */
export type OnRead = (share: number) => void;

export const MOST_RECORD_CHARACTERS = 1_000_000;
export const MOST_COLUMNS = 1000;
/** By preference, because plain ASCII is a likelier match for Turkish than for UTF-8, yet may go on as UTF-8. */
const ENCODINGS = ['UTF-16LE', 'UTF-16BE', 'UTF-8', 'windows-1254', 'ISO-8859-9'];

export function charactersIn({ cells }: FileRecord): number {
  let characters = 0;
  for (const values of cells.values()) for (const value of values) characters += value.length + 1;
  return characters;
}

export const unreadable = (why: string) => new ApiError('unreadable_file', why);

export function encodingOf(head: Buffer): string {
  const possible = new Set<string>(analyse(head).map(({ name }) => name));
  return ENCODINGS.find((name) => possible.has(name)) ?? 'UTF-8';
}

export async function* decoded(bytes: AsyncIterable<Buffer>, encoding: string): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding, { fatal: true });
  const decode = (chunk?: Buffer) => {
    try {
      return decoder.decode(chunk, { stream: Boolean(chunk) }).replaceAll('\0', '');
    } catch {
      throw unreadable(`The file is not ${encoding} text throughout. Save it as "CSV UTF-8", XML in UTF-8 or XLSX.`);
    }
  };
  for await (const chunk of bytes) yield decode(chunk);
  yield decode();
}

export async function* counted(bytes: AsyncIterable<Buffer>, size: number, onRead: OnRead): AsyncGenerator<Buffer> {
  let read = 0;
  for await (const chunk of bytes) {
    read += chunk.length;
    onRead(read / size);
    yield chunk;
  }
}
