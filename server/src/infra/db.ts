import { CamelCasePlugin, type ColumnType, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

export { v7 as newId } from 'uuid';

/** Each feature adds its own in its `tables.ts`. Names are camelCase here and in results, and snake_case in SQL. */
export interface Tables {
  serverSecrets: { name: string; sealed: Buffer };
}

export type Db = Kysely<Tables>;

/** Read as `T`, written as `JSON.stringify` text. */
export type Json<T> = ColumnType<T, string, string>;
export type JsonWithDefault<T> = ColumnType<T, string | undefined, string>;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, BigInt);
types.setTypeParser(pg.types.builtins.DATE, String);

const MOST_PREPARED = 1000;
const MOST_PREPARED_PARAMETERS = 40;
const statementNames = new Map<string, string>();

/** Planning costs more than running for most of our queries, so each connection prepares what it has seen. */
function prepared(text: string, values: unknown[]): pg.QueryConfig {
  const isWorthIt =
    values.length > 0 && values.length <= MOST_PREPARED_PARAMETERS && statementNames.size < MOST_PREPARED;
  if (isWorthIt && !statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
}

/**
 * A list of a few ids, as an array whose length the planner cannot see. Given the length, Postgres finds a one-off plan
 * cheaper than the prepared one, and plans again at every call.
 */
export const fewIds = (ids: string[]) => sql`(select ${ids}::uuid[])::uuid[]`;

export function openDb(connectionString: string, log: Logger): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 60_000,
    options: '-c jit=off',
  });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) => {
    // A connection that dies while checked out fails its next query; unheard, the event would end the process.
    client.on('error', () => {});
    const query = client.query.bind(client) as (...args: unknown[]) => unknown;
    Object.assign(client, {
      query: (text: unknown, values: unknown, ...rest: unknown[]) =>
        typeof text === 'string' && Array.isArray(values) && rest.length === 0
          ? query(prepared(text, values))
          : query(text, values, ...rest),
    });
  });
  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  return { db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins }), pool };
}

/** The constraint's name, when the error is a unique violation. */
export const violatedUnique = (error: unknown): string | undefined =>
  error instanceof pg.DatabaseError && error.code === '23505' ? error.constraint : undefined;

/** Postgres is down, restarting or too busy to give a connection. */
export function isDatabaseAway(error: unknown): boolean {
  const { code = '', message = '' } = error as NodeJS.ErrnoException;
  return (
    /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND)/.test(code) ||
    /Connection terminated|trying to connect|not queryable/.test(message)
  );
}
