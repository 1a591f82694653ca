import { type ApiClient, ApiError, createApiClient, type ErrorCode } from '@reseller/core';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { currentSession, onSessionChange, setSession } from './session.ts';

const SIGNED_OUT: ErrorCode[] = ['not_signed_in', 'session_ended', 'account_disabled'];

const call = createApiClient('', () => currentSession()?.token);

export const isRefusal = (error: unknown, code: ErrorCode): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const api: ApiClient = (route, ...input) => {
  const token = currentSession()?.token;
  return call(route, ...input).catch((error: unknown) => {
    // A late refusal of an earlier session must not end the next one.
    if (token === currentSession()?.token && SIGNED_OUT.some((code) => isRefusal(error, code))) setSession(null);
    throw error;
  });
};

export const queryClient: QueryClient = new QueryClient({
  // A refusal too usually means that the page is behind. Only what is on screen is read again.
  mutationCache: new MutationCache({ onSettled: () => void queryClient.invalidateQueries() }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: (failures, error) => failures < 1 && !(error instanceof ApiError) },
    // Never queued: money must not move later, when the network returns and nobody is looking.
    mutations: { networkMode: 'always' },
  },
});

onSessionChange(() => currentSession() ?? queryClient.clear());
