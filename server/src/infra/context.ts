import type { KeyObject } from 'node:crypto';
import type { LiveEvent } from '@reseller/core';
import type { RawBuilder } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { Bus, Publish } from './bus.ts';
import type { Config } from './config.ts';
import type { Db } from './db.ts';
import type { Keyring } from './keyring.ts';
import type { Outbound } from './outbound.ts';
import { pipelinedTransaction, type Send } from './pipelined-transaction.ts';

/** What every feature's functions are handed first. */
export interface Context {
  config: Config;
  db: Db;
  pool: pg.Pool;
  log: Logger;
  keyring: Keyring;
  signingKey: KeyObject;
  outbound: Outbound;
  /** Where people reach the server. */
  publicUrl(): string;
  /** The time that business records carry. The demo's history and tests move it. */
  now(): Date;
  subscribe: Bus['subscribe'];
  /** Inside a transaction these two wait for the commit, and are dropped by a rollback. */
  publish: Publish;
  enqueue: Enqueue;
}

/** A context whose `db` is an open transaction. */
export interface Tx extends Context {
  send: Send;
}

/** Background work. Its data only says which row to look at, and a sweep finds what a lost job would have done. */
export interface Job<Data = void> {
  name: string;
  /** Jobs of one lane share a queue and its slots, so slow work cannot hold up another lane. */
  lane: Lane;
  /** Also runs on this schedule, once among all workers. */
  everyMs?: (config: Config) => number;
  /** `stopping` fires at shutdown: long work should leave the rest to its sweep. */
  run(ctx: Context, data: Data, stopping: AbortSignal): Promise<unknown>;
}

export interface Lane {
  name: string;
  concurrency: number;
}

export const CHORES: Lane = { name: 'chores', concurrency: 8 };

/** While a job with this `onceBy` key waits, another is not added; while one runs, one more is kept to follow it. */
export type Enqueue = <Data>(job: Job<Data>, data: Data, options?: { onceBy?: string; delayMs?: number }) => void;

export async function transaction<T>(ctx: Context, work: (tx: Tx) => T | Promise<T>): Promise<T> {
  if ('send' in ctx) throw new Error('A transaction cannot hold another');
  const afterCommit: (() => void)[] = [];
  const result = await pipelinedTransaction(ctx.pool, async (db, send) =>
    work({
      ...ctx,
      db,
      send,
      publish: (kind, message) => void afterCommit.push(() => ctx.publish(kind, message)),
      enqueue: (job, data, options) => void afterCommit.push(() => ctx.enqueue(job, data, options)),
    }),
  );
  for (const step of afterCommit) step();
  return result;
}

export const rowsOf = async <Row>(ctx: Context, query: RawBuilder<Row>): Promise<Row[]> =>
  (await query.execute(ctx.db)).rows;

/** For a query that always answers a row, such as an aggregate. */
export async function rowOf<Row>(ctx: Context, query: RawBuilder<Row>): Promise<Row> {
  const [row] = await rowsOf(ctx, query);
  if (!row) throw new Error('The query answered no row');
  return row;
}

/** Tells a user's open apps, or everyone's, what to refetch. */
export const tell = (ctx: Context, to: string, event: LiveEvent): void => ctx.publish('live', { to, event });
