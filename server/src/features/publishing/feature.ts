import { setTimeout as sleep } from 'node:timers/promises';
import type { Feature } from '../../http/handlers.ts';
import { gathered } from '../../infra/coalesced.ts';
import { CHORES } from '../../infra/context.ts';
import { listJobs, listProblems, pruneJobs, readJob, retryJob, startJob } from './jobs.ts';
import { advanceJob, advanceSoon, PUBLISHING, sweepJobs } from './progress.ts';
import { checkReadiness } from './readiness.ts';

/** A tally reads every pending item, so answers that keep coming are counted this far apart. */
const BETWEEN_TALLIES_MS = 500;

export const publishing: Feature = {
  routes: {
    'POST /publish-checks': (ctx, { user, body }) => checkReadiness(ctx, user.id, body),
    'POST /publish-jobs': (ctx, { user, body }) => startJob(ctx, user.id, body),
    'GET /publish-jobs': (ctx, { user, query }) => listJobs(ctx, user.id, query.cursor),
    'GET /publish-jobs/{id}': (ctx, { user, params }) => readJob(ctx, user.id, params.id),
    'GET /publish-jobs/{id}/problems': (ctx, { user, params, query }) =>
      listProblems(ctx, user.id, params.id, query.cursor),
    'POST /publish-jobs/{id}/retry': (ctx, { user, params }) => retryJob(ctx, user.id, params.id),
  },
  jobs: [
    advanceJob,
    { name: 'sweep-publish-jobs', lane: PUBLISHING, everyMs: () => 5000, run: sweepJobs },
    { name: 'prune-publish-jobs', lane: CHORES, everyMs: () => 3_600_000, run: pruneJobs },
  ],
  startWorker(ctx) {
    const tallySoon = gathered((integrationIds: string[]) => {
      for (const integrationId of new Set(integrationIds)) advanceSoon(ctx, integrationId);
      return sleep(BETWEEN_TALLIES_MS, undefined, { ref: false });
    });
    return ctx.subscribe('listingsAnswered', ({ integrationId }) => void tallySoon(integrationId));
  },
};
