import type { Feature } from '../../http/handlers.ts';
import { readDashboard } from './dashboard.ts';

export const dashboard: Feature = {
  routes: { 'GET /dashboard': (ctx, { user }) => readDashboard(ctx, user) },
};
