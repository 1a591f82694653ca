import { ApiError, type LiveEvent, type LiveTopic } from '@reseller/core';
import type { Route } from '@reseller/core/api';
import { type Query, QueryClient } from '@tanstack/react-query';

/** What a query is about. The server announces changes to live topics; the other two change only by our own writes. */
export type Topic = LiveTopic | 'catalog' | 'account';

type Input = Partial<Record<'params' | 'query', Record<string, unknown>>>;
type ApiKey = readonly [topics: readonly Topic[], route: Route, input: Input];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { keepOffline?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failures, error) => failures < 1 && !(error instanceof ApiError),
      refetchOnReconnect: 'always',
    },
    // A write is never held back to be sent later: it succeeds or fails while the member is looking.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const keyOf = (query: { queryKey: readonly unknown[] }) => query.queryKey as ApiKey;

/** A filter for every cached reply of one route, as in `queryClient.setQueriesData(repliesOf(route), …)`. */
export const repliesOf = (route: Route) => ({ predicate: (query: Query) => keyOf(query)[1] === route });

/**
 * A reply on its way may predate the change, so it is fetched once more when it lands. Cancelling it instead would
 * leave a screen without any reply for as long as changes keep coming.
 */
export function refreshQuery(hash: string): void {
  const query = queryClient.getQueryCache().get(hash);
  const again = () =>
    queryClient.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
  void (query?.state.fetchStatus === 'fetching' ? query.promise?.then(again, again) : again());
}

function refreshWhere(concerns: (key: ApiKey) => boolean): void {
  for (const query of queryClient.getQueryCache().getAll()) if (concerns(keyOf(query))) refreshQuery(query.queryHash);
}

export const refreshTopics = (changed: readonly Topic[]): void =>
  refreshWhere(([topics]) => topics.some((topic) => changed.includes(topic)));

export const refreshLiveTopics = (): void =>
  refreshWhere(([topics]) => topics.some((topic) => topic !== 'catalog' && topic !== 'account'));

/** An event about one order or platform leaves the pages of the others alone. */
export const refreshForEvent = ({ type, id }: LiveEvent): void =>
  refreshWhere(([topics, , { params, query }]) => {
    const subject = topics[0] === type ? (params?.id ?? params?.platform ?? query?.platform) : undefined;
    return topics.includes(type) && (!id || !subject || subject === id);
  });
