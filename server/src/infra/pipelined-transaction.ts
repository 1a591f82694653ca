import type { Compilable, RawBuilder } from 'kysely';
import type pg from 'pg';
import { type Db, dbOver } from './db.ts';
import { runStatement } from './statements.ts';

/** Sends a write without waiting for it. Statements run in the order sent, and one that fails undoes them all. */
export type Send = (write: RawBuilder<unknown> | Compilable) => void;

const ENDED = new Error('This transaction has ended');

/** Waits for Postgres only where `work` needs an answer: the start goes with its first statement, the commit with its last. */
export async function pipelinedTransaction<T>(pool: pg.Pool, work: (db: Db, send: Send) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  let failure: Error | undefined;
  let isBroken = false;

  /** Whatever follows a failure fails with that first cause, which is the one worth reporting. */
  const firstCause = (error: Error) => {
    failure ??= error;
    return failure;
  };
  const query = (text: string, values: unknown[] = []) =>
    failure ? Promise.reject(failure) : runStatement(client, text, values, firstCause);
  const launch = (text: string, values?: unknown[]) => void query(text, values).catch(() => {});
  const db = dbOver(async () => ({ query, release() {} }));
  const send: Send = (write) => {
    if (failure) throw failure;
    const { sql, parameters } = write.compile(db);
    launch(sql, [...parameters]);
  };

  try {
    launch('begin');
    const result = await work(db, send);
    await query('commit');
    if (failure) throw failure;
    return result;
  } catch (error) {
    failure ??= ENDED;
    await runStatement(client, 'rollback', []).catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    failure ??= ENDED;
    client.release(isBroken);
  }
}
