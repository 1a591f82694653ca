export { api, serverUrl, signOut } from './client.ts';
export { errorText, hasCode, UnreachableError } from './errors.ts';
export { type PagedQuery, useApiMutation, useApiQuery, usePagedQuery } from './hooks.ts';
export { useLiveUpdates } from './live.ts';
export { useInForeground, useOnline, watchConnection } from './online.ts';
export { queryClient, repliesOf } from './query-client.ts';
export * from './session.ts';
