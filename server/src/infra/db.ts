import { CamelCasePlugin, type ColumnType, Kysely, PostgresDialect, type PostgresPool, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { runStatement } from './statements.ts';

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

/**
 * A list of a few ids, as an array whose length the planner cannot see. Given the length, Postgres finds a one-off plan
 * cheaper than the prepared one, and plans again at every call.
 */
export const fewIds = (ids: string[]) => sql`(select ${ids}::uuid[])::uuid[]`;

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

interface Connection {
  query(text: string, values: unknown[]): Promise<pg.QueryResult>;
  release(isBroken?: boolean): void;
}

/** A query builder that takes its connections from `connect`. */
export function dbOver(connect: () => Promise<Connection>, end = async () => {}): Db {
  const pool = { connect, end } as unknown as PostgresPool;
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins });
}

export function openDb(connectionString: string, log: Logger): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    max: 16,
    connectionTimeoutMillis: 5000,
    idleTimeoutMillis: 60_000,
    options: '-c jit=off',
  });
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  // A connection that dies while checked out fails its next query; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  async function connect(): Promise<Connection> {
    const client = await pool.connect();
    return { query: (text, values) => runStatement(client, text, values), release: client.release };
  }
  return { db: dbOver(connect, () => pool.end()), pool };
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
