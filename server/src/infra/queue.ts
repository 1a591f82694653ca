import { createPostgresBackend, Queue, type Job as QueuedJob, Worker, withBackend } from 'bullmq';
import type { Logger } from 'pino';
import type { Context, Enqueue, Job, Lane } from './context.ts';

/** Schedules are written again this often, because an emptied Redis forgets them. */
const RESCHEDULE_EVERY_MS = 15_000;
/** A killed worker's job is handed to another within about twice this. */
const LOCK_MS = 15_000;
const JOB_OPTIONS = { removeOnComplete: true, removeOnFail: true };

type Process = (job: QueuedJob) => Promise<unknown>;
type AnyQueue = Pick<Queue, 'add' | 'upsertJobScheduler' | 'getJobScheduler' | 'close'> & NodeJS.EventEmitter;
type AnyWorker = Pick<Worker, 'close'> & NodeJS.EventEmitter;

interface Backend {
  queue(lane: Lane): AnyQueue;
  worker(lane: Lane, process: Process): AnyWorker;
}

const workerOptions = ({ concurrency }: Lane) => ({ concurrency, lockDuration: LOCK_MS, stalledInterval: LOCK_MS });

function onRedis(url: string): Backend {
  return {
    queue: (lane) => new Queue(lane.name, { connection: { url, enableOfflineQueue: false } }),
    worker: (lane, process) => new Worker(lane.name, process, { connection: { url }, ...workerOptions(lane) }),
  };
}

function onPostgres(connectionString: string): Backend {
  const postgres = withBackend(createPostgresBackend);
  const connection = { connectionString, migrate: true, max: 3 };
  return {
    queue: (lane) => new postgres.Queue(lane.name, { connection }),
    worker: (lane, process) => new postgres.Worker(lane.name, process, { connection, ...workerOptions(lane) }),
  };
}

export interface Queues {
  enqueue: Enqueue;
  /** Runs these jobs in this process until `close`. */
  work(ctx: Context, jobs: Job<never>[]): Promise<void>;
  close(): Promise<void>;
}

export function openQueues(urls: { databaseUrl: string; redisUrl: string | undefined }, log: Logger): Queues {
  const backend = urls.redisUrl ? onRedis(urls.redisUrl) : onPostgres(urls.databaseUrl);
  const queues = new Map<string, AnyQueue>();
  const workers: AnyWorker[] = [];
  const stopping = new AbortController();
  const warn = (err: unknown) => log.warn({ err }, 'the queue is not answering');
  let rescheduler: NodeJS.Timeout | undefined;

  function queueOf(lane: Lane): AnyQueue {
    const queue = queues.get(lane.name) ?? backend.queue(lane).on('error', warn);
    queues.set(lane.name, queue);
    return queue;
  }

  async function schedule(ctx: Context, jobs: Job<never>[]) {
    for (const { name, lane, everyMs } of jobs) {
      if (!everyMs) continue;
      const every = Math.ceil(everyMs(ctx.config));
      if ((await queueOf(lane).getJobScheduler(name))?.every === every) continue;
      await queueOf(lane).upsertJobScheduler(name, { every }, { opts: JOB_OPTIONS });
    }
  }

  return {
    enqueue({ name, lane }, data, { onceBy, delayMs } = {}) {
      if (stopping.signal.aborted) return;
      const deduplication = onceBy === undefined ? undefined : { id: `${name}-${onceBy}`, keepLastIfActive: true };
      queueOf(lane)
        .add(name, { data }, { ...JOB_OPTIONS, delay: delayMs, deduplication })
        .catch(warn);
    },
    async work(ctx, jobs) {
      async function process({ name, data }: QueuedJob) {
        try {
          await jobs.find((job) => job.name === name)?.run(ctx, data.data as never, stopping.signal);
        } catch (err) {
          if (!stopping.signal.aborted) log.error({ err, job: name }, 'a job failed');
        }
      }
      for (const lane of new Map(jobs.map(({ lane }) => [lane.name, lane])).values()) {
        workers.push(backend.worker(lane, process).on('error', warn));
      }
      await schedule(ctx, jobs);
      rescheduler = setInterval(() => schedule(ctx, jobs).catch(warn), RESCHEDULE_EVERY_MS);
    },
    async close() {
      stopping.abort();
      clearInterval(rescheduler);
      await Promise.all(workers.map((worker) => worker.close()));
      await Promise.all([...queues.values()].map((queue) => queue.close()));
    },
  };
}
