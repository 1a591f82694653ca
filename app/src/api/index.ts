export { api, serverUrl, signOut } from './client.ts';
export { errorText, hasCode, UnreachableError } from './errors.ts';
export { useLiveUpdates } from './live.ts';
export { useApiMutation } from './mutation.ts';
export { useInForeground, useOnline, watchConnection } from './online.ts';
export { type PagedQuery, usePagedQuery } from './paged-query.ts';
export { useApiQuery } from './query.ts';
export { queryClient, repliesOf } from './query-client.ts';
export * from './session.ts';
