import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { SettingError } from './config.ts';
import type { Db } from './db.ts';
import { packagePath } from './paths.ts';

const MIGRATIONS_DIR = packagePath('server/migrations');

/** A table that exists only while a backup is being restored, or after that has failed. */
export const UNFINISHED_RESTORE = 'unfinished_restore';

/** Applies the missing SQL files in name order, all or none. Processes that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const known = (await readdir(MIGRATIONS_DIR)).filter((name) => name.endsWith('.sql')).sort();
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(hashtext('migrations'))`.execute(tx);
    const marks = await sql`select where to_regclass(${UNFINISHED_RESTORE}) is not null`.execute(tx);
    if (marks.rows.length > 0)
      throw new SettingError('A restore into this database has not finished. Wait for it, or run it again.');
    await sql`create table if not exists migrations (name text primary key, at timestamptz not null default now())`.execute(
      tx,
    );
    const applied = (await sql<{ name: string }>`select name from migrations`.execute(tx)).rows.map(({ name }) => name);
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown)
      throw new SettingError(`The database is from a newer version (it has ${unknown}). Upgrade this program.`);
    for (const name of known.filter((name) => !applied.includes(name))) {
      await sql.raw(await readFile(join(MIGRATIONS_DIR, name), 'utf8')).execute(tx);
      await sql`insert into migrations (name) values (${name})`.execute(tx);
    }
  });
}
