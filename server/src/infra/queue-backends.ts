import {
  PostgresConnection,
  PostgresQueueBackend,
  Queue,
  type Job as QueuedJob,
  runMigrations,
  Worker,
  withBackend,
} from 'bullmq';
import { Redis, type RedisOptions } from 'ioredis';
import pg from 'pg';
import type { Lane } from './context.ts';

type Process = (job: QueuedJob) => Promise<unknown>;
export type AnyQueue = Pick<Queue, 'add' | 'upsertJobScheduler' | 'getJobScheduler' | 'close'> & NodeJS.EventEmitter;
export type AnyWorker = Pick<Worker, 'close'> & NodeJS.EventEmitter;

export interface Backend {
  queue(lane: Lane): AnyQueue;
  worker(lane: Lane, process: Process): AnyWorker;
  /** Redis is away, and an orderly close would wait for it to come back. */
  closeWouldHang(): boolean;
  close(): Promise<void>;
}

/** A killed worker's job is handed to another when its lock has run out and two checks have seen that. */
const RECOVERY = { lockDuration: 8000, stalledInterval: 2000, runRetryDelay: 1000 };
const RECONNECT_AFTER_MS = 1000;

export function onRedis(url: string, warn: (error: unknown) => void): Backend {
  const clients: Redis[] = [];
  let isClosed = false;

  /** A worker duplicates its client to wait for jobs, and revives the copy if Redis is down when it closes. */
  function connect(options: RedisOptions): Redis {
    const client = new Redis(url, { ...options, retryStrategy: () => (isClosed ? null : RECONNECT_AFTER_MS) });
    clients.push(client.on('error', warn).setMaxListeners(0));
    return Object.assign(client, { duplicate: (changes?: RedisOptions) => connect({ ...options, ...changes }) });
  }

  const forQueues = connect({ enableOfflineQueue: false });
  return {
    // Workers check the version. A queue whose check met an outage would stay broken.
    queue: ({ name }) => new Queue(name, { connection: forQueues, skipVersionCheck: true }),
    worker: ({ name, concurrency }, process) =>
      new Worker(name, process, { connection: connect({ maxRetriesPerRequest: null }), concurrency, ...RECOVERY }),
    closeWouldHang: () => clients.some(({ status }) => status !== 'ready' && status !== 'end'),
    async close() {
      isClosed = true;
      for (const client of clients) client.disconnect();
    },
  };
}

/** Every lane listens to it and sends it a LISTEN, and `pg` takes one query at a time. */
function shareListener(client: pg.Client): pg.Client {
  const send = client.query.bind(client);
  let last: Promise<unknown> = Promise.resolve();
  function query(text: string) {
    last = Promise.allSettled([last]).then(() => send(text));
    return last;
  }
  return Object.assign(client.setMaxListeners(0), { query });
}

/** BullMQ would give each lane's queue and worker a pool, and each worker a listener. Here all share one of each. */
class SharedConnection extends PostgresConnection {
  readonly #listeners = new WeakSet<object>();

  override async getListenClient() {
    const client = await super.getListenClient();
    if (!this.#listeners.has(client)) this.#listeners.add(shareListener(client as unknown as pg.Client));
    return client;
  }

  /** A lane that closes must leave it to the others. */
  override async close() {}

  closeForAll = () => super.close();
}

export async function onPostgres(connectionString: string): Promise<Backend> {
  const connection = new pg.Pool({
    connectionString,
    max: 5,
    keepAlive: true,
    connectionTimeoutMillis: 5000,
    // Jobs are hints that a sweep repeats, so they need not wait for the disk.
    options: '-c search_path=bullmq -c synchronous_commit=off',
  });
  // BullMQ hears a client's errors only a moment after it connects. One that came sooner would end the process.
  connection.on('connect', (client) => client.on('error', () => {}));
  const shared = new SharedConnection(connection).setMaxListeners(0);
  const client = await connection.connect();
  await runMigrations(client).finally(() => client.release());
  // BullMQ keeps the first answer for good, so it must not first be asked while Postgres is down.
  await shared.waitUntilReady();
  const postgres = withBackend((name, options) => new PostgresQueueBackend(shared, name, { ...options, connection }));
  return {
    queue: ({ name }) => new postgres.Queue(name, { connection }),
    worker: ({ name, concurrency }, process) =>
      new postgres.Worker(name, process, { connection, concurrency, ...RECOVERY }),
    closeWouldHang: () => false,
    close: () => shared.closeForAll().then(() => connection.end()),
  };
}
