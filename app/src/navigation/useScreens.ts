import { SCREENS } from './screens.ts';

export interface ScreensQuery {
  data: typeof SCREENS | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** A phone has every screen in its bundle, and Metro's inline requires leave them unread until one is opened. */
export const useScreens = (): ScreensQuery => ({ data: SCREENS, error: null, refetch: async () => undefined });

export const ScreensAhead = (): null => null;
