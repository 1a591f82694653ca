import { decodeHTMLStrict } from 'entities/decode';
import { SaxesParser } from 'saxes';
import { type FileRecord, MOST_RECORD_CHARACTERS, unreadable } from './text.ts';

const MOST_DEPTH = 32;
const MOST_VARIANT_CELLS = 500_000;
const PRODUCT_TAG = /^(\w+:)?(product|urun|ürün|item|entry|row)$/i;
const VARIANT_TAG = /^(\w+:)?(variant|varyant|secenek|subproduct)$/i;
export const VARIANT_PREFIX = 'variant/';

export interface XmlReader<Item> {
  open(name: string, attributes: Record<string, string>, line: number): void;
  /** `text` is what stood since the last tag. Answers the items that the element completes, if it is a whole one. */
  close(name: string, text: string): Item[] | undefined;
}

const CDATA_EDGE_OR_BARE_AMPERSAND = /<!\[CDATA\[|\]\]>|&(?!#?\w{1,32};)/g;
const UNFINISHED_MARK = /(&#?\w{0,32}|<[![A-Z]{0,8}|\]{1,2})$/;
const LONGEST_MARK = 40;

/** An `&` that begins no entity can only mean itself, and suppliers often leave it bare. */
async function* withAmpersandsEscaped(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let [held, isInCdata] = ['', false];
  for await (const chunk of chunks) {
    const text = held + chunk;
    held = UNFINISHED_MARK.exec(text.slice(-LONGEST_MARK))?.[0] ?? '';
    yield text.slice(0, text.length - held.length).replace(CDATA_EDGE_OR_BARE_AMPERSAND, (mark) => {
      if (mark !== '&') isInCdata = mark !== ']]>';
      return mark === '&' && !isInCdata ? '&amp;' : mark;
    });
  }
  yield held;
}

/** Feeds are often written as if they were HTML, where `&ouml;` is a letter and `Black&Decker;` is itself. */
const AS_IN_HTML = new Proxy({}, { get: (_, name) => decodeHTMLStrict(`&${String(name)};`) });

/** Saxes expands no entity that a document declares and opens no file, so there is nothing external to switch off. */
export async function* readXml<Item>(chunks: AsyncIterable<string>, reader: XmlReader<Item>): AsyncGenerator<Item[]> {
  const parser = new SaxesParser();
  const ready: Item[][] = [];
  let [depth, text, read, lastEnd] = [0, '', 0, 0];
  const standard = parser.ENTITIES;
  parser.ENTITIES = AS_IN_HTML;
  parser.on('doctype', (declarations) => {
    // A name may then stand for something of the document's own, which is refused rather than misread.
    if (declarations.includes('<!ENTITY')) parser.ENTITIES = Object.assign(standard, { nbsp: '\u00a0' });
  });
  parser.on('error', ({ message }) => {
    throw unreadable(`The XML is broken at line ${message.slice(0, 200)}`);
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MOST_DEPTH) throw unreadable(`Line ${parser.line} is nested deeper than ${MOST_DEPTH} levels.`);
    reader.open(name, attributes, parser.line);
    text = '';
  });
  for (const event of ['text', 'cdata'] as const) {
    parser.on(event, (more: string) => {
      text += more;
    });
  }
  parser.on('closetag', ({ name }) => {
    const items = reader.close(name, text);
    if (items) {
      ready.push(items);
      lastEnd = parser.position;
    }
    text = '';
    depth--;
  });
  for await (const chunk of chunks) {
    const piece = read === 0 ? chunk.trimStart() : chunk;
    parser.write(piece);
    read += piece.length;
    if (read - lastEnd > MOST_RECORD_CHARACTERS)
      throw unreadable(`No product ends within 1 MB of line ${parser.line}.`);
    yield ready.splice(0).flat();
  }
  parser.close();
}

export function xmlRecords(chunks: AsyncIterable<string>): AsyncGenerator<FileRecord[]> {
  /** The column name of each open element inside a product. A product's own is empty. */
  const columns: string[] = [];
  let [product, variant]: (FileRecord | undefined)[] = [];
  const variants: FileRecord[] = [];
  const within = (parent: string, name: string) => (!parent || parent.endsWith('/') ? parent : `${parent}/`) + name;
  function keep(column: string, value: string) {
    const cells = (variant ?? product)?.cells;
    if (cells && column && value) cells.get(column)?.push(value) ?? cells.set(column.slice(0, 300), [value]);
  }
  function recordsOf({ line, cells: shared }: FileRecord): FileRecord[] {
    if (variants.length * shared.size > MOST_VARIANT_CELLS) throw unreadable(`Line ${line} has too many variants.`);
    if (variants.length === 0) return [{ line, cells: shared }];
    return variants.splice(0).map((own) => ({ line: own.line, cells: new Map([...shared, ...own.cells]) }));
  }
  return readXml(withAmpersandsEscaped(chunks), {
    open(name, attributes, line) {
      if (!product && !PRODUCT_TAG.test(name)) return;
      let column = within(columns.at(-1) ?? '', name);
      if (!product) [product, column] = [{ line, cells: new Map() }, ''];
      else if (!variant && VARIANT_TAG.test(name)) [variant, column] = [{ line, cells: new Map() }, VARIANT_PREFIX];
      columns.push(column);
      for (const key in attributes) keep(within(column, key), attributes[key]?.trim() ?? '');
    },
    close(_name, text) {
      const column = columns.pop();
      if (column === undefined || !product) return undefined;
      keep(column, text.trim());
      if (variant && column === VARIANT_PREFIX) {
        if (variant.cells.size > 0) variants.push(variant);
        variant = undefined;
      }
      if (columns.length > 0) return undefined;
      const records = recordsOf(product);
      product = undefined;
      return records;
    },
  });
}
