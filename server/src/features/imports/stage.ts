import { LIMITS } from '@reseller/core';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import { itemReader, type Reason } from './items.ts';
import type { Layout } from './layout.ts';
import { recordsOf } from './records.ts';

const BATCH = { rows: 2000, characters: 4_000_000 };

/** Reads the file into `import_rows`, and works out what each row would do. */
export async function stage(ctx: Context, id: string, path: string, layout: Layout): Promise<void> {
  const read = itemReader(layout);
  let [batch, characters, position]: [string[], number, number] = [[], 0, 0];
  async function flush() {
    await sql`
      insert into import_rows (import_id, position, line, product_key, sku, product, variant, reason, detail)
      select ${id}, * from json_to_recordset(${`[${batch.join()}]`}) as r (
        position int, line int, "productKey" text, sku text, product jsonb, variant jsonb, reason text, detail text)
    `.execute(ctx.db);
    [batch, characters] = [[], 0];
  }
  await sql`delete from import_rows where import_id = ${id}`.execute(ctx.db);
  for await (const record of recordsOf(path)) {
    const row = JSON.stringify({ position: ++position, line: record.line, ...read(record) });
    characters += row.length;
    if (batch.push(row) === BATCH.rows || characters > BATCH.characters) await flush();
  }
  await flush();
  await sql`analyze import_rows`.execute(ctx.db);
  await compare(ctx, id);
}

async function compare(ctx: Context, id: string): Promise<void> {
  const usable = sql`r.import_id = ${id} and r.variant is not null and r.reason is null`;
  const skip = (reason: Reason, detail: string, which: RawBuilder<unknown>) =>
    sql`update import_rows r set reason = ${reason}, detail = ${detail} where ${usable} and ${which}`.execute(ctx.db);
  const beyond = (most: number, key: RawBuilder<unknown>) => sql`position in (
    select position from (
      select position, row_number() over (partition by ${key} order by position) as nth
      from import_rows r where ${usable} and ${key} is not null) ranked
    where nth > ${most})`;
  const barcode = sql`code_key(r.variant ->> 'barcode')`;

  await skip('duplicate_sku', 'An earlier row has this sku.', beyond(1, sql`code_key(r.sku)`));
  await skip('barcode_taken', 'An earlier row has this barcode.', beyond(1, barcode));
  await skip(
    'barcode_taken',
    'Another sku in the catalog has this barcode.',
    sql`exists (select from variants v where code_key(v.barcode) = ${barcode} and code_key(v.sku) <> code_key(r.sku))`,
  );
  await skip(
    'too_many_variants',
    'The product has too many variants.',
    beyond(LIMITS.variantsPerProduct, sql`product_key`),
  );
  await skip(
    'missing_name',
    'No readable row names this new product.',
    sql`not exists (select from import_rows o where o.import_id = ${id} and o.product_key = r.product_key and o.product is not null)
      and not exists (select from variants v where code_key(v.sku) = code_key(r.sku))`,
  );
  await sql`
    update import_rows r set (outcome, changes) = (
      select case when r.reason is not null then 'skipped' when v.id is null then 'added'
        when differences is null then 'unchanged' else 'changed' end, coalesce(differences, '[]')
      from (select) one
      left join variants v on code_key(v.sku) = code_key(r.sku)
      cross join lateral (
        select jsonb_agg(jsonb_build_object('field', field, 'old', was, 'new', becomes)) as differences
        from (values
          ('price', round(v.reseller_price / 100.0, 2)::text, round((r.variant ->> 'price')::numeric / 100, 2)::text),
          ('stock', v.on_hand::text, r.variant ->> 'stock'),
          ('barcode', v.barcode, r.variant ->> 'barcode')) as fields (field, was, becomes)
        where was <> becomes) compared)
    where import_id = ${id} and (variant is not null or reason is not null)`.execute(ctx.db);
  await sql`
    update imports set status = 'ready', counts = (
      select to_jsonb(counted) from (
        select count(distinct product_key) filter (where reason is distinct from 'not_shippable') as products,
          count(*) filter (where reason is distinct from 'not_shippable') as variants,
          coalesce(sum((variant ->> 'stock')::int), 0) as units,
          ${sql.join(
            ['added', 'changed', 'unchanged', 'skipped'].map(
              (outcome) => sql`count(*) filter (where outcome = ${outcome}) as ${sql.id(outcome)}`,
            ),
          )}
        from import_rows where import_id = ${id} and outcome is not null) counted)
    where id = ${id}`.execute(ctx.db);
}
