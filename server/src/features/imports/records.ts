import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { ApiError } from '@reseller/core';
import { CsvError, parse } from 'csv-parse';
import { SaxesParser } from 'saxes';

/** One CSV row, or one XML variant with its product's values. An XML column may repeat. */
export interface FileRecord {
  line: number;
  cells: Map<string, string[]>;
}

const MOST_RECORD_CHARACTERS = 1_000_000;
const MOST_DEPTH = 32;
const PRODUCT_TAG = /^(product|urun|item|entry)$/i;
const VARIANT_TAG = /^(variant|varyant|secenek|subproduct)$/i;
export const VARIANT_PREFIX = 'variant/';

export const unreadable = (why: string) => new ApiError('unreadable_file', why);

async function* textOf(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const decode = (bytes?: Buffer) => {
    try {
      return decoder.decode(bytes, { stream: Boolean(bytes) }).replaceAll('\0', '');
    } catch {
      throw unreadable('The file is not UTF-8 text. Save it as "CSV UTF-8", or as XML in UTF-8.');
    }
  };
  for await (const bytes of createReadStream(path)) yield decode(bytes);
  yield decode();
}

async function* csvRecords(path: string, head: string): AsyncGenerator<FileRecord> {
  const headLines = head.slice(0, 300);
  const [delimiter] = [',', ';', '\t', '|'].sort((a, b) => headLines.split(b).length - headLines.split(a).length);
  const parser = parse({ delimiter, info: true, relax_column_count: true, max_record_size: MOST_RECORD_CHARACTERS });
  let header: string[] | undefined;
  try {
    for await (const { record, info } of pipeline(textOf(path), parser, () => {})) {
      const values = (record as string[]).map((value) => value.trim());
      const filled = values.filter(Boolean).length;
      if (!header) header = filled > 1 ? values : undefined;
      else if (filled > 0 && values.length !== header.length) {
        throw unreadable(`Line ${info.lines} has ${values.length} cells, and the header has ${header.length}.`);
      } else if (filled > 0) {
        yield { line: info.lines, cells: new Map(header.map((name, index) => [name, [values[index] ?? '']])) };
      }
    }
  } catch (error) {
    throw error instanceof CsvError ? unreadable(`The CSV is broken. ${error.message}`) : error;
  }
}

async function* xmlRecords(path: string): AsyncGenerator<FileRecord> {
  const parser = new SaxesParser();
  const [open, ready]: [string[], FileRecord[]] = [[], []];
  let [product, variant]: (FileRecord | undefined)[] = [];
  let variants: FileRecord[] = [];
  let [productDepth, variantDepth, text, lastEnd] = [0, 0, '', 0];
  function keep(value: string, ...attribute: string[]) {
    const cells = (variant ?? product)?.cells;
    const name = [...open.slice(variant ? variantDepth : productDepth), ...attribute].join('/');
    const column = variant ? VARIANT_PREFIX + name : name;
    if (cells && name && value) cells.get(column)?.push(value) ?? cells.set(column, [value]);
  }
  parser.on('error', ({ message }) => {
    throw unreadable(`The XML is broken at line ${message}`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (open.push(name) > MOST_DEPTH) throw unreadable(`Line ${parser.line} is nested deeper than ${MOST_DEPTH}.`);
    const fresh = () => ({ line: parser.line, cells: new Map() });
    if (!product && PRODUCT_TAG.test(name)) [product, productDepth] = [fresh(), open.length];
    else if (product && !variant && VARIANT_TAG.test(name)) [variant, variantDepth] = [fresh(), open.length];
    for (const [key, value] of Object.entries(attributes)) keep(value, key);
    text = '';
  });
  for (const event of ['text', 'cdata'] as const) {
    parser.on(event, (more: string) => {
      text += more;
    });
  }
  parser.on('closetag', () => {
    keep(text.trim());
    if (variant && open.length === variantDepth) {
      variants.push(variant);
      variant = undefined;
    } else if (product && open.length === productDepth) {
      const shared = product.cells;
      for (const { line, cells } of variants) ready.push({ line, cells: new Map([...shared, ...cells]) });
      if (variants.length === 0) ready.push(product);
      [product, variants, lastEnd] = [undefined, [], parser.position];
    }
    text = '';
    open.pop();
  });
  let read = 0;
  for await (const chunk of textOf(path)) {
    parser.write(read === 0 ? chunk.trimStart() : chunk);
    read += chunk.length;
    if (read - lastEnd > MOST_RECORD_CHARACTERS)
      throw unreadable(`No product ends within 1 MB of line ${parser.line}.`);
    yield* ready.splice(0);
  }
  parser.close();
}

export async function* recordsOf(path: string): AsyncGenerator<FileRecord> {
  for await (const head of textOf(path)) {
    return yield* head.trimStart().startsWith('<') ? xmlRecords(path) : csvRecords(path, head);
  }
}
