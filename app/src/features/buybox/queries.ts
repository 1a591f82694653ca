import type { ItemOf } from '@reseller/core/api';
import { usePagedQuery } from '../../api/index.ts';

export type Check = Omit<ItemOf<'GET /buybox/{listingId}/checks'>, 'id'>;

const topic = ['listing', 'integration'] as const;

export const useBuybox = () => usePagedQuery('GET /buybox', { topic, query: {} });

export const useChecks = (listingId: string) =>
  usePagedQuery('GET /buybox/{listingId}/checks', { topic, params: { listingId }, query: {} });
