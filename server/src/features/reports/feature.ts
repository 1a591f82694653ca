import type { Feature } from '../../http/handlers.ts';
import { readReport } from './report.ts';

export const reports: Feature = {
  routes: { 'GET /reports': (ctx, { user, query }) => readReport(ctx, user.id, query) },
};
