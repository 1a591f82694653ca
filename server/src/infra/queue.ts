import { setTimeout as sleep } from 'node:timers/promises';
import type { Job as QueuedJob } from 'bullmq';
import type { Logger } from 'pino';
import type { Context, Enqueue, Job, Lane } from './context.ts';
import { isDatabaseAway } from './db.ts';
import { type AnyQueue, type AnyWorker, onPostgres, onRedis } from './queue-backends.ts';

/** Schedules are looked over this often, because an emptied Redis forgets them. */
const RESCHEDULE_EVERY_MS = 5000;
/** Each run of a schedule adds the next, so one that is lost would end it. It is begun again when this late. */
const OVERDUE_MS = 15_000;
/** The store may go down while workers close. Cutting their connections then ends their wait. */
const CLOSE_WITHIN_MS = 3000;
const WARN_EVERY_MS = 5000;
const JOB_OPTIONS = { removeOnComplete: true, removeOnFail: true };

export interface Queues {
  enqueue: Enqueue;
  /** Runs these jobs in this process until `close`. */
  work(ctx: Context, jobs: Job<never>[]): Promise<void>;
  close(): Promise<void>;
}

export async function openQueues(
  urls: { databaseUrl: string; redisUrl: string | undefined },
  log: Logger,
): Promise<Queues> {
  const queues = new Map<string, AnyQueue>();
  const workers: AnyWorker[] = [];
  const underWay = new Set<Promise<unknown>>();
  const stopping = new AbortController();
  let rescheduler: NodeJS.Timeout | undefined;
  let warnedAt = 0;
  const backend = urls.redisUrl ? onRedis(urls.redisUrl, warn) : await onPostgres(urls.databaseUrl);

  function warn(err: unknown) {
    if (Date.now() - warnedAt < WARN_EVERY_MS) return;
    warnedAt = Date.now();
    log.warn({ err }, 'the queue is not answering');
  }

  function queueOf(lane: Lane): AnyQueue {
    const queue = queues.get(lane.name) ?? backend.queue(lane).on('error', warn);
    queues.set(lane.name, queue);
    return queue;
  }

  async function schedule(ctx: Context, jobs: Job<never>[]) {
    for (const { name, lane, everyMs } of jobs) {
      if (!everyMs) continue;
      const every = Math.ceil(everyMs(ctx.config));
      const stored = await queueOf(lane).getJobScheduler(name);
      if (stored?.every === every && (stored.next ?? 0) > Date.now() - OVERDUE_MS) continue;
      await queueOf(lane).upsertJobScheduler(name, { every }, { opts: JOB_OPTIONS });
    }
  }

  async function run(ctx: Context, job: Job<never> | undefined, data: unknown) {
    try {
      await job?.run(ctx, data as never, stopping.signal);
    } catch (err) {
      if (isDatabaseAway(err)) warn(err);
      else if (!stopping.signal.aborted) log.error({ err, job: job?.name }, 'a job failed');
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
      const byName = new Map(jobs.map((job) => [job.name, job]));
      function process({ name, data }: QueuedJob) {
        const running = run(ctx, byName.get(name), data.data).finally(() => underWay.delete(running));
        underWay.add(running);
        return running;
      }
      for (const lane of new Map(jobs.map(({ lane }) => [lane.name, lane])).values()) {
        workers.push(backend.worker(lane, process).on('error', warn));
      }
      await schedule(ctx, jobs).catch(warn);
      rescheduler = setInterval(() => schedule(ctx, jobs).catch(warn), RESCHEDULE_EVERY_MS);
    },
    async close() {
      stopping.abort();
      clearInterval(rescheduler);
      const closed = Promise.all(workers.map((worker) => worker.close(backend.closeWouldHang())));
      await Promise.all(underWay);
      await Promise.race([closed, sleep(CLOSE_WITHIN_MS, undefined, { ref: false })]);
      await Promise.all([...queues.values()].map((queue) => queue.close()));
      await backend.close();
    },
  };
}
