import { sql } from 'kysely';
import { type Context, rowsOf } from './context.ts';
import type { Keyring } from './keyring.ts';

const ROWS_AT_ONCE = 500;

/**
 * Every `bytea` column named `sealed…` is bound to its table's primary key, so none can be forgotten here. What a
 * start opens comes last, so that the new key alone is refused while any row still needs the old one.
 */
const sealedColumns = sql<{ table: string; column: string; key: string }>`
  select t.relname as table, sealed.attname as column, id.attname as key
  from pg_class t
  join pg_attribute sealed on sealed.attrelid = t.oid and sealed.attname like 'sealed%' and sealed.atttypid = 'bytea'::regtype
  join pg_index i on i.indrelid = t.oid and i.indisprimary
  join pg_attribute id on id.attrelid = t.oid and id.attnum = i.indkey[0]
  where t.relnamespace = 'public'::regnamespace
  order by t.relname = 'server_secrets', t.relname`;

/** Seals again, under the newest key, whatever an older one sealed. Each batch commits by itself. Answers how many. */
export async function resealAll(ctx: Context, keyring: Keyring): Promise<number> {
  let resealed = 0;
  for (const names of await rowsOf(ctx, sealedColumns)) {
    const [table, column, key] = [sql.id(names.table), sql.id(names.column), sql.id(names.key)];
    const stale = sql<{ id: string; sealed: Buffer }>`
      select ${key} as id, ${column} as sealed from ${table}
      where position(${keyring.version} in ${column}) <> 1 limit ${ROWS_AT_ONCE}`;
    for (let rows = await rowsOf(ctx, stale); rows.length > 0; rows = await rowsOf(ctx, stale)) {
      const fresh = rows.map(({ id, sealed }) => keyring.seal(keyring.open(sealed, id), id));
      // A value that was saved again meanwhile is left as it is.
      await sql`
        update ${table} set ${column} = fresh
        from unnest(${rows.map(({ id }) => id)}::text[], ${rows.map(({ sealed }) => sealed)}::bytea[], ${fresh}::bytea[])
          as resealed (row_id, was, fresh)
        where ${key}::text = row_id and ${column} = was`.execute(ctx.db);
      resealed += rows.length;
    }
  }
  return resealed;
}
