import type { ReplyOf } from '@reseller/core/api';
import { useApiQuery } from '../../api/index.ts';

export type Dashboard = ReplyOf<'GET /dashboard'>;

export const useDashboard = () =>
  useApiQuery('GET /dashboard', {
    topic: ['wallet', 'order', 'announcement', 'notification', 'integration'],
    keepOffline: true,
  });
