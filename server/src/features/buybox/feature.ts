import type { Feature } from '../../http/handlers.ts';
import { checksOfListing, latestChecks } from './panel.ts';
import { buyboxJobs } from './rounds.ts';

export const buybox: Feature = {
  routes: {
    'GET /buybox': (ctx, { user, query }) => latestChecks(ctx, user.id, query.cursor),
    'GET /buybox/{listingId}/checks': (ctx, { user, params, query }) =>
      checksOfListing(ctx, user.id, params.listingId, query.cursor),
  },
  jobs: buyboxJobs,
};
