import type { Feature } from '../../http/handlers.ts';
import { coalesced } from '../../infra/coalesced.ts';
import type { Job, Lane } from '../../infra/context.ts';
import { wakeJob } from './connection.ts';
import { fanOut } from './fan-out.ts';
import { listListings } from './list.ts';
import { sendNotices } from './notices.ts';
import { SECOND } from './pace.ts';
import { reading } from './reading.ts';
import { sweep } from './sweep.ts';
import { type DutyPlan, takeTurn } from './turns.ts';
import { TURNS, ZEROS } from './wake.ts';
import { writing } from './writing.ts';
import { sendZeros } from './zeros.ts';

const SWEEPS: Lane = { name: 'listing-sweeps', concurrency: 3 };

const turnJob = (plan: DutyPlan): Job<string> => ({
  ...TURNS[plan.duty],
  run: (ctx, integrationId, stopping) => takeTurn(ctx, plan, integrationId, stopping),
});

export const listings: Feature = {
  routes: { 'GET /listings': (ctx, { user, query }) => listListings(ctx, user.id, query) },
  jobs: [
    turnJob(writing),
    turnJob(reading),
    wakeJob,
    { ...ZEROS, run: sendZeros },
    { name: 'sweep-listings', lane: SWEEPS, everyMs: () => SECOND, run: sweep },
    { name: 'send-price-notices', lane: SWEEPS, everyMs: () => 3 * SECOND, run: sendNotices },
  ],
  // The fan-out goes through no queue, so that it starts within milliseconds. Its timer finds what no message told of.
  startWorker(ctx) {
    const stopping = new AbortController();
    const run = coalesced(() =>
      fanOut(ctx, stopping.signal).catch((err) => ctx.log.error({ err }, 'could not fan out offer changes')),
    );
    const unsubscribe = ctx.subscribe('offersChanged', run);
    const timer = setInterval(run, 2 * SECOND);
    return () => {
      unsubscribe();
      clearInterval(timer);
      stopping.abort();
      return run();
    };
  },
};
