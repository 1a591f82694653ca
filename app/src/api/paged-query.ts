import type { InputOf } from '@reseller/core';
import type { ItemOf, ReplyOf, Route } from '@reseller/core/api';
import { hashKey, type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { request } from './client.ts';
import { optionsOf, type ReadOptions, useRefetchOnReturn } from './query.ts';
import { queryClient, refreshQuery } from './query-client.ts';

/** The page of the top row in view and the next, which together cover any screen. */
const PAGES_REFRESHED = 2;

/** Null for the first page, because that is what the saved cache gives back. */
type Cursor = string | null;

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
  /** Tells which row is at the top of the screen. Until it is called, every row counts as in view. */
  scrolledTo: (rowIndex: number) => void;
}

function pageIndexOf(rowIndex: number, pages: readonly { items: unknown[] }[]): number {
  let rows = 0;
  for (const [pageIndex, { items }] of pages.entries()) {
    rows += items.length;
    if (rowIndex < rows) return pageIndex;
  }
  return 0;
}

/**
 * A refresh costs the same however far the member has scrolled, because it reads only the pages in view. Those below
 * are dropped, to be loaded again on the way down. Those above stay, so that nothing jumps, and are read again on the
 * way up. Each page still starts at the cursor of the one before, so no row is skipped.
 */
export function usePagedQuery<R extends Route>(
  route: R,
  options: ReadOptions & InputOf<R>,
): PagedQuery<ItemOf<R>, ReplyOf<R>> {
  type Page = ReplyOf<R> & { items: ItemOf<R>[]; nextCursor: Cursor };
  const { input, shared } = optionsOf(route, options);
  const hash = hashKey(shared.queryKey);
  const view = useMemo(() => ({ hash, pageIndex: 0, endIndex: Number.POSITIVE_INFINITY, firstFreshIndex: 0 }), [hash]);
  const state = () => queryClient.getQueryState<InfiniteData<Page, Cursor>>(shared.queryKey);

  function readPage(cursor: Cursor): Page | Promise<Page> {
    const held = state()?.data;
    const index = held?.pageParams.indexOf(cursor) ?? -1;
    const above = index < view.pageIndex ? held?.pages[index] : undefined;
    if (above || index === 0) view.firstFreshIndex = above ? index + 1 : 0;
    const query = { ...input.query, cursor: cursor ?? undefined };
    return above ?? (request(route, { ...input, query }) as Promise<Page>);
  }

  function cursorAfter(page: Page, pages: Page[]): Cursor {
    const isRefresh = pages !== state()?.data?.pages;
    return isRefresh && pages.length >= view.endIndex ? null : page.nextCursor;
  }

  useRefetchOnReturn(shared.queryKey);
  const query = useInfiniteQuery({
    ...shared,
    initialPageParam: null as Cursor,
    queryFn: ({ pageParam }) => readPage(pageParam),
    getNextPageParam: cursorAfter,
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
    scrolledTo(rowIndex) {
      const pageIndex = pageIndexOf(rowIndex, state()?.data?.pages ?? []);
      const wentUp = pageIndex < view.pageIndex;
      view.pageIndex = pageIndex;
      view.endIndex = pageIndex + PAGES_REFRESHED;
      if (wentUp && pageIndex < view.firstFreshIndex) refreshQuery(view.hash);
    },
  };
}
