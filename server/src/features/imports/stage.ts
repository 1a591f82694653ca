import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Tx } from '../../infra/context.ts';
import { itemReader } from './items.ts';
import { decimalMarkOf, type Layout } from './layout.ts';
import type { OpenFile } from './records.ts';
import { charactersIn, type FileRecord, unreadable } from './text.ts';

const BATCH = { rows: 1000, characters: 500_000 };
const MOST_ROWS = 2_000_000;

/** Comparing needs only `product`, which stays small: the description lies beside it, and is known by its digest. */
const COLUMNS = sql`
  position int, line int, "productKey" text, sku text, product jsonb, description text, images text[],
  variant jsonb, reason text, detail text, mentions text[]`;

const digest = (text: string | undefined) => text && hash('sha1', text, 'base64');

/** Reads the file into `staged`, a table that lasts as long as the transaction. */
export async function stage(
  tx: Tx,
  file: OpenFile,
  layout: Layout,
  { isFull, onBatch }: { isFull: boolean; onBatch: () => Promise<void> },
): Promise<void> {
  const decimalMark = layout.mapping.decimalMark ?? decimalMarkOf(file.sample, layout.mapping);
  const read = itemReader({ ...layout, mapping: { ...layout.mapping, decimalMark } });
  await sql`
    create temporary table staged (
      position int, line int, product_key text collate "C", sku text, product jsonb, description text, images text[],
      variant jsonb, reason text, detail text, mentions text[],
      sku_key text collate "C" generated always as (code_key(sku)) stored,
      barcode_key text collate "C" generated always as (code_key(variant ->> 'barcode')) stored
    ) on commit drop;
    alter table staged alter description set storage external`.execute(tx.db);
  const insert = (rows: object[]) =>
    sql`insert into staged select * from json_to_recordset(${JSON.stringify(rows)}) as r (${COLUMNS})`.execute(tx.db);

  const batch: object[] = [];
  let [characters, position] = [0, 0];
  let [last, previous]: [FileRecord?, string?] = [];
  // The database stores one batch while the next is parsed.
  let storing: Promise<unknown> = Promise.resolve();
  for await (const records of file.pieces) {
    for (const record of records) {
      if (++position > MOST_ROWS) throw unreadable(`The file has more than ${MOST_ROWS} rows. Split it.`);
      const { productKey, sku, product: described, images, variant, reason, detail, mentions } = read(record);
      // An XML product's values come again with each of its variants.
      const product = productKey === previous ? undefined : described;
      const description = product?.description;
      if (product) {
        previous = productKey;
        product.description = digest(description);
      }
      const { line } = record;
      const row = { position, line, productKey, sku, product, description, images, variant, reason, detail, mentions };
      last = record;
      characters += charactersIn(record);
      if (batch.push(row) < BATCH.rows && characters < BATCH.characters) continue;
      await Promise.all([storing, onBatch()]);
      [storing, characters] = [insert(batch.splice(0)), 0];
      // A failure is thrown where it is awaited.
      storing.catch(() => {});
    }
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
