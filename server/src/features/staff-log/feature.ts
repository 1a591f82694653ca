import type { Feature } from '../../http/handlers.ts';
import { listEntries } from './entries.ts';

export const staffLog: Feature = {
  routes: { 'GET /admin/log': (ctx, { query }) => listEntries(ctx, query.cursor) },
};
