import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { queryClient } from './query-client.ts';

export const KEPT_OFFLINE_MS = 7 * 24 * 3_600_000;
const KEPT_PAGES = 4;
/** Android cannot read back a stored value over 2 MB. */
const MAX_CHARACTERS = 1_000_000;
/** Raise it when a kept reply changes shape, so that an updated app does not read the old one. */
const FORMAT_VERSION = '1';

let wipe: (() => Promise<void>) | undefined;

const isPaged = (data: unknown): data is InfiniteData<unknown> => data instanceof Object && 'pages' in data;

/** Keeps the newest replies that fit, and none of their errors. */
function serialize(client: PersistedClient): string {
  let room = MAX_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ state: { data, ...state }, ...query }) => ({
      ...query,
      state: {
        ...state,
        status: 'success',
        error: null,
        data: isPaged(data)
          ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) }
          : data,
      },
    }))
    .filter((query) => {
      room -= JSON.stringify(query).length;
      return room >= 0;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Loads what this account last saw, and from then on saves the queries marked `keepOffline`. */
export async function openOfflineCache(accountId: string): Promise<void> {
  const key = `cache:${accountId}`;
  let open = true;
  const persister = createAsyncStoragePersister({
    key,
    serialize,
    // Saves are throttled, so one can fall due after sign-out.
    storage: { ...AsyncStorage, setItem: (name, value) => (open ? AsyncStorage.setItem(name, value) : undefined) },
  });
  const options = { queryClient, persister, buster: FORMAT_VERSION };
  const hydrateOptions = { defaultOptions: { queries: { gcTime: KEPT_OFFLINE_MS } } };
  // The library discards a cache that it cannot read, and the app then starts with none.
  await persistQueryClientRestore({ ...options, maxAge: KEPT_OFFLINE_MS, hydrateOptions }).catch(() => undefined);
  const stopSaving = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => !!meta?.keepOffline && state.data !== undefined },
  });
  wipe = () => {
    open = false;
    stopSaving();
    queryClient.clear();
    return AsyncStorage.removeItem(key);
  };
}

export const wipeOfflineCache = async (): Promise<void> => wipe?.();
