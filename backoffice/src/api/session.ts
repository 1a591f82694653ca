import { useSyncExternalStore } from 'react';

interface Session {
  token: string;
  sessionId: string;
}

const KEY = 'backoffice.session';

const stored = () => localStorage.getItem(KEY);

export const currentSession = (): Session | null => JSON.parse(stored() ?? 'null');

export function setSession(session: Session | null): void {
  if (session) localStorage.setItem(KEY, JSON.stringify(session));
  else localStorage.removeItem(KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new Event('storage'));
}

export function onSessionChange(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}

export const useIsSignedIn = (): boolean => useSyncExternalStore(onSessionChange, stored) !== null;
