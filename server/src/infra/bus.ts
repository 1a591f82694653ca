import { EventEmitter } from 'node:events';
import type { LiveEvent } from '@reseller/core';
import pg from 'pg';
import type { Logger } from 'pino';
import { newId } from './db.ts';

/** Features add their own kinds by augmenting this. A message is a hint: whatever it says is in Postgres too. */
export interface Messages {
  /** `to` is a user's id, or `everyone`. */
  live: { to: string; event: LiveEvent };
  sessionsEnded: { userId: string };
  /** Messages may have been missed while the connection was down. */
  reconnected: null;
}

export type Publish = <Kind extends keyof Messages>(kind: Kind, message: Messages[Kind]) => void;

export interface Bus {
  publish: Publish;
  /** Returns what unsubscribes. */
  subscribe<Kind extends keyof Messages>(kind: Kind, listener: (message: Messages[Kind]) => void): () => void;
  close(): Promise<void>;
}

/** Each running process has one connection of this name. */
const LISTENER_NAME = 'reseller listener';

const CHANNEL = 'reseller';
const FLUSH_AFTER_MS = 15;
const RECONNECT_AFTER_MS = 1000;
/** NOTIFY takes 8000 bytes. */
const MOST_PAYLOAD_BYTES = 7500;

/** Carries messages to every process, this one included. They go in batches, and equal ones in a batch go once. */
export async function openBus(connectionString: string, pool: pg.Pool, log: Logger): Promise<Bus> {
  const origin = newId();
  const listeners = new EventEmitter().setMaxListeners(0);
  const unsent = new Set<string>();
  let flushTimer: NodeJS.Timeout | undefined;
  let client: pg.Client | undefined;
  let isClosed = false;

  function deliver(lines: Iterable<string>) {
    for (const line of lines) listeners.emit(...(JSON.parse(line) as [string, unknown]));
  }

  async function flush() {
    flushTimer = undefined;
    const lines = [...unsent];
    unsent.clear();
    deliver(lines);
    await pool
      .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloadsOf(origin, lines)])
      .catch((err) => log.warn({ err }, 'could not tell other processes'));
  }

  async function listen() {
    client = new pg.Client({
      connectionString,
      application_name: LISTENER_NAME,
      keepAlive: true,
      connectionTimeoutMillis: 5000,
    });
    client.on('error', (err) => log.warn({ err }, 'lost the listening connection'));
    client.once('end', () => void setTimeout(reconnect, RECONNECT_AFTER_MS).unref());
    client.on('notification', ({ payload = '' }) => {
      const [from, ...lines] = payload.split('\n');
      if (from !== origin) deliver(lines);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function reconnect() {
    if (isClosed) return;
    listen().then(
      () => listeners.emit('reconnected', null),
      () => client?.end(),
    );
  }

  await listen();
  return {
    publish(kind, message) {
      if (isClosed) return;
      unsent.add(JSON.stringify([kind, message]));
      flushTimer ??= setTimeout(flush, FLUSH_AFTER_MS);
    },
    subscribe(kind, listener) {
      listeners.on(kind, listener);
      return () => void listeners.off(kind, listener);
    },
    async close() {
      isClosed = true;
      clearTimeout(flushTimer);
      if (unsent.size > 0) await flush();
      await client?.end();
    },
  };
}

function payloadsOf(origin: string, lines: string[]): string[] {
  const payloads: string[] = [];
  let payload = origin;
  for (const line of lines) {
    if (Buffer.byteLength(payload + line) > MOST_PAYLOAD_BYTES) {
      payloads.push(payload);
      payload = origin;
    }
    payload += `\n${line}`;
  }
  return [...payloads, payload];
}

/** How many processes have this database open, this one included. */
export async function countProcesses(pool: pg.Pool): Promise<number> {
  const listeners = 'select from pg_stat_activity where datname = current_database() and application_name = $1';
  return (await pool.query(listeners, [LISTENER_NAME])).rows.length;
}
