import { coalesced } from '../../infra/coalesced.ts';
import type { Context } from '../../infra/context.ts';
import { isDatabaseAway } from '../../infra/db.ts';

/** A loop looks this often even when no message tells it to, so a lost message only delays its work. */
export const LOOK_EVERY_MS = 1000;

export interface Loop {
  /** Has it look for work, now or straight after the look that is under way. */
  nudge(): void;
  /** Lets work run on beside later looks. The loop looks again when it ends. */
  start(work: Promise<void>): void;
  runningCount(): number;
  /** Fires at shutdown: long work should leave the rest to another worker. */
  stopping: AbortSignal;
  /** Resolves when all that was started has ended. */
  stop(): Promise<void>;
}

/** Does or starts the work that is due, and may answer in how many milliseconds there will be more. */
export type Look = (loop: Loop) => Promise<number | undefined>;

/**
 * Listing work is found in Postgres and goes through no queue, where it would cost a job for each connection and wait
 * behind others. Every worker runs the same loops, and row locks keep them from doing the same work.
 */
export function startLoop(ctx: Context, name: string, look: Look): Loop {
  const stopping = new AbortController();
  const running = new Set<Promise<void>>();
  let timer: NodeJS.Timeout | undefined;

  function report(err: unknown): undefined {
    ctx.log[isDatabaseAway(err) ? 'debug' : 'error']({ err, loop: name }, 'listing work failed');
  }

  const lookSoon = coalesced(async () => {
    clearTimeout(timer);
    if (stopping.signal.aborted) return;
    const nextInMs = (await look(loop).catch(report)) ?? LOOK_EVERY_MS;
    timer = setTimeout(lookSoon, Math.min(nextInMs, LOOK_EVERY_MS));
  });

  const loop: Loop = {
    nudge: () => void lookSoon(),
    start(work) {
      const ended = work.catch(report).then(() => {
        running.delete(ended);
        loop.nudge();
      });
      running.add(ended);
    },
    runningCount: () => running.size,
    stopping: stopping.signal,
    async stop() {
      stopping.abort();
      await lookSoon();
      await Promise.all(running);
    },
  };
  loop.nudge();
  return loop;
}
