import type { InputOf } from '@reseller/core';
import type { ItemOf, ReplyOf, Route } from '@reseller/core/api';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client.ts';

const QUEUE_REFRESH_MS = 10_000;

/** For lists that change while they are watched. */
export const LIVE = { refetchInterval: QUEUE_REFRESH_MS };

/** For what fills a form, which must not start from an earlier visit's copy. */
export const FOR_EDITING = { gcTime: 0 };

interface ReadOptions<Reply> {
  gcTime?: number;
  refetchInterval?: number | ((query: { state: { data?: Reply } }) => number | false);
  staleTime?: number;
}

type PagedRoute = { [R in Route]: ReplyOf<R> extends { nextCursor: string | null } ? R : never }[Route];
type Page<R extends Route> = ReplyOf<R> & { items: ItemOf<R>[]; nextCursor: string | null };

// The client's signature cannot be resolved while the route is still generic.
const read = api as <Reply>(route: Route, input: object) => Promise<Reply>;

/** Reads nothing while `input` is null. */
export function useRead<R extends Route>(route: R, input: InputOf<R> | null, options?: ReadOptions<ReplyOf<R>>) {
  return useQuery<ReplyOf<R>>({
    queryKey: [route, input],
    queryFn: input ? ({ signal }) => read(route, { ...input, signal }) : skipToken,
    ...options,
  });
}

export function usePages<R extends PagedRoute>(
  route: R,
  input: InputOf<R> & { query?: object },
  options?: { refetchInterval: number },
) {
  return useInfiniteQuery({
    queryKey: [route, input, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      read<Page<R>>(route, { ...input, query: { ...input.query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
    select: ({ pages }) => ({ first: pages[0], rows: pages.flatMap((page): ItemOf<R>[] => page.items) }),
    ...options,
  });
}
