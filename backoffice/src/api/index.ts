export { api, isRefusal, queryClient } from './client.ts';
export { FOR_EDITING, LIVE, usePages, useRead } from './hooks.ts';
export { currentSession, setSession, useIsSignedIn } from './session.ts';
