import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import type { Tx } from '../../infra/context.ts';
import { itemReader } from './items.ts';
import { decimalMarkOf, type Layout } from './layout.ts';
import { recordsOf } from './records.ts';
import { type FileRecord, unreadable } from './text.ts';

const BATCH = { rows: 2000, characters: 2_000_000 };
const MOST_ROWS = 2_000_000;
/** The share of the reading step that is over once the file is in the database. */
const STAGED_PCT = 80;

const digest = (text: string | undefined) => text && createHash('sha1').update(text).digest('base64');

/** Reads the file into `staged`, a table that lasts as long as the transaction. */
export async function stage(
  tx: Tx,
  path: string,
  layout: Layout,
  { isFull, onProgress }: { isFull: boolean; onProgress: (pct: number) => Promise<void> },
): Promise<void> {
  const decimalMark = layout.mapping.decimalMark ?? (await decimalMarkOf(path, layout.mapping));
  const read = itemReader({ ...layout, mapping: { ...layout.mapping, decimalMark } });
  // Comparing needs only `product`, which stays small: the description lies beside it, and is known by its digest.
  await sql`
    create temporary table staged (
      position int, line int, product_key text collate "C", sku text, product jsonb, description text, images text[],
      variant jsonb, reason text, detail text, mentions text[],
      sku_key text collate "C" generated always as (code_key(sku)) stored,
      barcode_key text collate "C" generated always as (code_key(variant ->> 'barcode')) stored
    ) on commit drop`.execute(tx.db);
  const insert = (rows: string[]) =>
    sql`
    insert into staged select * from json_to_recordset(${`[${rows.join()}]`}) as r (
      position int, line int, "productKey" text, sku text, product jsonb, description text, images text[],
      variant jsonb, reason text, detail text, mentions text[])`.execute(tx.db);

  const batch: string[] = [];
  let [characters, position, share] = [0, 0, 0];
  let [last, previous]: [FileRecord?, string?] = [];
  // The database stores one batch while the next is parsed.
  let storing: Promise<unknown> = Promise.resolve();
  const records = await recordsOf(path, (now) => {
    share = now;
  });
  for await (const record of records) {
    if (++position > MOST_ROWS) throw unreadable(`The file has more than ${MOST_ROWS} rows. Split it.`);
    const { product, ...item } = read(record);
    // An XML product's values come again with each of its variants.
    const fields =
      product && item.productKey !== previous ? { ...product, description: digest(product.description) } : undefined;
    if (fields) previous = item.productKey;
    const description = fields && product?.description;
    const row = JSON.stringify({ position, line: record.line, ...item, product: fields, description });
    [last, characters] = [record, characters + row.length];
    if (batch.push(row) < BATCH.rows && characters < BATCH.characters) continue;
    await Promise.all([storing, onProgress(Math.floor(share * STAGED_PCT))]);
    [storing, characters] = [insert(batch.splice(0)), 0];
    // A failure is thrown where it is awaited.
    storing.catch(() => {});
  }
  await storing;
  if (isFull && last?.uneven) {
    throw unreadable(
      `The file seems cut short, so it cannot count as the full catalog. Line ${last.line}: ${last.uneven}`,
    );
  }
  await insert(batch);
  await sql`analyze staged (position, product_key, sku_key, barcode_key, reason)`.execute(tx.db);
}
