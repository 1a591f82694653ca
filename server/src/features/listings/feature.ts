import type { Feature } from '../../http/handlers.ts';
import type { Lane } from '../../infra/context.ts';
import { wakeJob } from './connection.ts';
import { fanOut } from './fan-out.ts';
import { listListings } from './list.ts';
import { startLoop } from './loop.ts';
import { sendNotices } from './notices.ts';
import { SECOND } from './pace.ts';
import { reading } from './reading.ts';
import { sweep } from './sweep.ts';
import { startTurns } from './turns.ts';
import { writing } from './writing.ts';
import { zeroSender } from './zeros.ts';

const SWEEPS: Lane = { name: 'listing-sweeps', concurrency: 3 };

export const listings: Feature = {
  routes: { 'GET /listings': (ctx, { user, query }) => listListings(ctx, user.id, query) },
  jobs: [
    wakeJob,
    { name: 'sweep-listings', lane: SWEEPS, everyMs: () => SECOND, run: sweep },
    { name: 'send-price-notices', lane: SWEEPS, everyMs: () => 3 * SECOND, run: sendNotices },
  ],
  startWorker(ctx) {
    const loops = {
      fanOut: startLoop(ctx, 'fan-out', ({ stopping }) => fanOut(ctx, stopping)),
      zero: startLoop(ctx, 'zeros', zeroSender(ctx)),
      write: startLoop(ctx, 'writing', (loop) => startTurns(ctx, writing, loop)),
      read: startLoop(ctx, 'reading', (loop) => startTurns(ctx, reading, loop)),
    };
    const subscriptions = [
      ctx.subscribe('offersChanged', loops.fanOut.nudge),
      ctx.subscribe('listingWorkDue', (kind) => loops[kind].nudge()),
    ];
    return async () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(Object.values(loops).map((loop) => loop.stop()));
    };
  },
};
