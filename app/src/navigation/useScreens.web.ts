import { QueryClient, useIsFetching, useQuery } from '@tanstack/react-query';
import { UnreachableError } from '../api/index.ts';
import type * as Phone from './useScreens.ts';

/** Apart from the server's replies, which signing out forgets. */
const code = new QueryClient({
  defaultOptions: {
    // Offline, the browser may still have the script in its cache.
    queries: { networkMode: 'offlineFirst', staleTime: Number.POSITIVE_INFINITY, structuralSharing: false },
  },
});
code.mount();

async function download() {
  try {
    return (await import('./screens.ts')).SCREENS;
  } catch (cause) {
    throw new UnreachableError('The screens could not be loaded', { cause });
  }
}

const useDownload = (enabled: boolean) => useQuery({ queryKey: ['screens'], queryFn: download, enabled }, code);

/** A browser draws the dashboard first, and gets every other screen in one more script. */
export const useScreens: typeof Phone.useScreens = () => useDownload(true);

/** Fetches them as soon as the line is free, so that they are there if the connection drops. */
export const ScreensAhead: typeof Phone.ScreensAhead = () => {
  useDownload(useIsFetching() === 0);
  return null;
};
