import { NavigationContext } from '@react-navigation/native';
import type { InputOf } from '@reseller/core';
import type { ItemOf, ReplyOf, Route } from '@reseller/core/api';
import { hashKey, keepPreviousData, type Query, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { use, useEffect, useMemo, useRef } from 'react';
import { request } from './client.ts';
import { hasCode, UnreachableError } from './errors.ts';
import { KEPT_OFFLINE_MS } from './offline-cache.ts';
import { queryClient, refreshTopics, type Topic } from './query-client.ts';

interface ReadOptions {
  /** What makes it fetch again. When there are several, the first is the one that `params.id` belongs to. */
  topic: Topic | readonly Topic[];
  /** Saves the reply on the device, to be shown offline. */
  keepOffline?: boolean;
  /** Shows the last reply while one for new input is on its way, as a search should. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/** A long list refetches every page that it holds, so it is not reloaded after each short visit to one of its rows. */
const LIST_FRESH_FOR_MS = 30_000;

/** Screens stay mounted behind others, and prices and stock change unannounced, so coming back fetches again. */
function useRefetchOnReturn(queryKey: readonly unknown[], freshForMs: number): void {
  const navigation = use(NavigationContext);
  const hash = hashKey(queryKey);
  useEffect(() => {
    const predicate = ({ queryHash, state }: Query) =>
      queryHash === hash && Date.now() - state.dataUpdatedAt >= freshForMs;
    return navigation?.addListener('focus', () => queryClient.refetchQueries({ predicate }, { cancelRefetch: false }));
  }, [navigation, hash, freshForMs]);
}

function optionsOf(route: Route, { topic, keepOffline, keepPrevious, enabled, ...input }: ReadOptions) {
  const shared = {
    queryKey: [[topic].flat(), route, input],
    enabled,
    meta: { keepOffline },
    gcTime: keepOffline ? KEPT_OFFLINE_MS : undefined,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  };
  const requestInput: { query?: object } = input;
  return { input: requestInput, shared };
}

export function useApiQuery<R extends Route>(route: R, options: ReadOptions & InputOf<R>) {
  const { input, shared } = optionsOf(route, options);
  useRefetchOnReturn(shared.queryKey, 0);
  return useQuery({ ...shared, queryFn: () => request(route, input) as Promise<ReplyOf<R>> });
}

export interface PagedQuery<Item, Page = unknown> {
  /** The rows of every page so far; undefined until the first arrives. */
  items: Item[] | undefined;
  /** The first page, for the totals that some lists carry. */
  data: Page | undefined;
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  moreFailed: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

export function usePagedQuery<R extends Route>(
  route: R,
  options: ReadOptions & InputOf<R>,
): PagedQuery<ItemOf<R>, ReplyOf<R>> {
  type Page = ReplyOf<R> & { items: ItemOf<R>[]; nextCursor: string | null };
  const { input, shared } = optionsOf(route, options);
  useRefetchOnReturn(shared.queryKey, LIST_FRESH_FOR_MS);
  const query = useInfiniteQuery({
    ...shared,
    // Null, because that is what the saved cache gives back.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam: cursor }) =>
      request(route, { ...input, query: { ...input.query, cursor: cursor ?? undefined } }) as Promise<Page>,
    getNextPageParam: (page: Page) => page.nextCursor,
  });
  // Rows of another search must not pass for this one's when its own cannot come.
  const pages = query.isPlaceholderData && query.isPaused ? undefined : query.data?.pages;
  return {
    items: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    data: pages?.[0],
    error: query.error,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    moreFailed: query.isFetchNextPageError,
    loadMore() {
      if (!query.hasNextPage || query.isFetchingNextPage) return;
      const next = () => query.fetchNextPage({ cancelRefetch: false });
      // During a refresh the first call only joins it.
      void (query.isFetching ? next().then(next) : next());
    },
    refetch: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}

interface WriteOptions {
  /** The topics that the write changes. */
  refreshes?: readonly Topic[];
  /** How often to try again by itself when no answer comes. Only for routes that are safe to repeat. */
  retries?: number;
}

type WriteInput<R extends Route> = Omit<InputOf<R>, 'idempotencyKey'> & { upload?: Blob };

/**
 * A write. One submission keeps one `Idempotency-Key` until the server has decided it, so sending it again after a
 * lost reply, by itself or by a second tap, never moves money twice.
 */
export function useApiMutation<R extends Route>(route: R, { refreshes = [], retries = 0 }: WriteOptions = {}) {
  const undecided = useRef<{ json: string; upload?: Blob; key: string }>(undefined);
  return useMutation({
    async mutationFn(input: WriteInput<R>) {
      const { upload, ...rest } = input;
      const json = JSON.stringify(rest);
      if (undecided.current?.json !== json || undecided.current.upload !== upload) {
        undecided.current = { json, upload, key: randomUUID() };
      }
      const reply = await request(route, { ...input, idempotencyKey: undecided.current.key });
      undecided.current = undefined;
      return reply as ReplyOf<R>;
    },
    retry: (failures, error) =>
      failures < retries && (error instanceof UnreachableError || hasCode(error, 'unavailable')),
    // A refusal often means that the screen was out of date, so it refreshes too.
    onSettled: () => refreshTopics(refreshes),
  });
}
