import { NavigationContext } from '@react-navigation/native';
import type { InputOf } from '@reseller/core';
import type { ReplyOf, Route } from '@reseller/core/api';
import { hashKey, keepPreviousData, type Query, useQuery } from '@tanstack/react-query';
import { use, useEffect } from 'react';
import { request } from './client.ts';
import { KEPT_OFFLINE_MS } from './offline-cache.ts';
import { queryClient, type Topic } from './query-client.ts';

export interface ReadOptions {
  /** What makes it fetch again. When there are several, the first is the one that `params.id` belongs to. */
  topic: Topic | readonly Topic[];
  /** Saves the reply on the device, to be shown offline. */
  keepOffline?: boolean;
  /** Shows the last reply while one for new input is on its way, as a search should. */
  keepPrevious?: boolean;
  enabled?: boolean;
}

/** Screens stay mounted behind others, and prices and stock change unannounced, so coming back fetches again. */
export function useRefetchOnReturn(queryKey: readonly unknown[]): void {
  const navigation = use(NavigationContext);
  const hash = hashKey(queryKey);
  useEffect(() => {
    const predicate = ({ queryHash }: Query) => queryHash === hash;
    return navigation?.addListener('focus', () => queryClient.refetchQueries({ predicate }, { cancelRefetch: false }));
  }, [navigation, hash]);
}

export function optionsOf(route: Route, { topic, keepOffline, keepPrevious, enabled, ...input }: ReadOptions) {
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
  useRefetchOnReturn(shared.queryKey);
  return useQuery({ ...shared, queryFn: () => request(route, input) as Promise<ReplyOf<R>> });
}
