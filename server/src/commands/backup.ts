import { existsSync, readdirSync } from 'node:fs';
import { cp, mkdir, rename } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, relative, resolve } from 'node:path';
import pg from 'pg';
import { SettingError } from '../infra/config.ts';
import { UNFINISHED_RESTORE } from '../infra/migrate.ts';
import { runPostgresProgram } from '../infra/postgres-programs.ts';
import { masterKeyFile } from '../infra/secrets.ts';
import { reachDatabase } from '../installation.ts';
import { audit } from './audit.ts';
import { openExisting, prepareConfig } from './data-folder.ts';

const DUMP = 'database.dump';
const FILES = 'files';
const MOST_JOBS = 4;

/** The password goes by the environment, since any user can read a command's arguments. */
function runOn(databaseUrl: string, program: string, args: string[]) {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const common = ['--no-owner', '--no-privileges', `--jobs=${Math.min(availableParallelism(), MOST_JOBS)}`];
  return runPostgresProgram(program, [...common, `--dbname=${url}`, ...args], { env }).catch((error) => {
    throw new SettingError(error.stderr || error.message);
  });
}

const isEmpty = (dir: string, isIgnored = (_name: string) => false) =>
  !existsSync(dir) || readdirSync(dir).every(isIgnored);
const isCluster = (name: string) => name.startsWith('postgres');

export async function backup(folder: string): Promise<void> {
  const target = resolve(folder);
  if (!isEmpty(target)) throw new SettingError(`${target} is not empty. Give each backup a new folder.`);
  await using installation = await openExisting();
  const { dataDir, masterKey } = installation.ctx.config;
  if (!relative(dataDir, target).startsWith('..')) throw new SettingError('A backup cannot go inside "DATA_DIR".');
  await mkdir(target, { recursive: true });

  // The queue holds nothing that the rows do not. Files come second, so that every row's file is there.
  const unfinished = join(target, `${DUMP}.unfinished`);
  await runOn(installation.databaseUrl, 'pg_dump', [
    '--format=directory',
    '--compress=1',
    '--exclude-schema=bullmq',
    `--file=${unfinished}`,
  ]);
  // MASTER_KEY is often the same key as the file that it replaced, and is set to keep it out of backups.
  const isRetiredKey = (path: string) => masterKey && path.startsWith(masterKeyFile(installation.ctx.config));
  await cp(dataDir, join(target, FILES), {
    recursive: true,
    filter: (path) => !isCluster(relative(dataDir, path)) && !isRetiredKey(path) && existsSync(path),
  });
  await rename(unfinished, join(target, DUMP));
  console.log(`Backed up to ${target}.`);
  console.log(
    masterKey
      ? 'Restoring it needs the present MASTER_KEY.'
      : 'It holds the master key: keep it as safe as the server.',
  );
}

function assertUnused(dataDir: string): void {
  if (!isEmpty(dataDir, isCluster)) throw new SettingError(`${dataDir} is not empty. Set "DATA_DIR" to a new folder.`);
}

/**
 * Tables load side by side, and so not in one transaction. A mark keeps the database from opening until `fill` is done.
 * It names the folder that is being filled, which a second run may write over.
 */
async function whileMarkedUnfinished(databaseUrl: string, dataDir: string, fill: (isRetry: boolean) => Promise<void>) {
  const client = new pg.Client(databaseUrl).on('error', () => {});
  await client.connect();
  await using _client = { [Symbol.asyncDispose]: () => client.end() };
  await client.query("select pg_advisory_lock(hashtext('restore'))");
  const { rows } = await client.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const isRetry = rows.some(({ name }) => name === UNFINISHED_RESTORE);
  const begunIn = isRetry ? (await client.query(`table ${UNFINISHED_RESTORE}`)).rows : [];
  if (!begunIn.some(({ folder }) => folder === dataDir)) assertUnused(dataDir);
  if (rows.length > 0 && !isRetry) throw new SettingError('The database is not empty. Restore into a new one.');
  await client.query(`create table if not exists ${UNFINISHED_RESTORE} (folder text)`);
  await client.query(`insert into ${UNFINISHED_RESTORE} values ($1)`, [dataDir]);
  await fill(isRetry);
  // A dump holds no statistics, without which the first queries would be planned blind.
  await client.query(`analyze; drop table ${UNFINISHED_RESTORE}`);
}

export async function restore(folder: string): Promise<void> {
  const source = resolve(folder);
  if (!existsSync(join(source, DUMP))) throw new SettingError(`${source} is not a finished backup: it has no ${DUMP}.`);
  const config = prepareConfig();
  // A folder that will be refused must not be given a Postgres first.
  if (!config.databaseUrl && !existsSync(join(config.dataDir, 'postgres'))) assertUnused(config.dataDir);
  await using database = await reachDatabase(config);
  await whileMarkedUnfinished(database.url, config.dataDir, async (isRetry) => {
    const clearing = isRetry ? ['--clean', '--if-exists'] : [];
    await runOn(database.url, 'pg_restore', ['--exit-on-error', ...clearing, join(source, DUMP)]);
    for (const name of readdirSync(join(source, FILES))) {
      await cp(join(source, FILES, name), join(config.dataDir, name), { recursive: true });
    }
  });
  console.log(`Restored into ${config.dataDir}.`);
  await audit();
}
