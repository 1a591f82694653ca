import { type ApiClient, ApiError, createApiClient } from '@reseller/core';
import type { Route } from '@reseller/core/api';
import { SERVER_ORIGIN } from '../device/server-origin';
import { meansSignedOut, UnreachableError } from './errors.ts';
import { recheckConnection } from './online.ts';
import { endSession, session } from './session.ts';

/** Long enough for a receipt on a slow line, and for the server to wait on a marketplace. */
const REQUEST_TIMEOUT_MS = 90_000;

type LooseClient = (route: Route, input?: object) => Promise<unknown>;

const send = createApiClient(SERVER_ORIGIN, () => session.get()?.token) as LooseClient;

/** For the hooks, which check a route's input in their own signatures. */
export const request: LooseClient = async (route, input) => {
  const token = session.get()?.token;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await send(route, { signal: timeout.signal, ...input });
  } catch (error) {
    if (!(error instanceof ApiError) || error.code === 'unavailable') recheckConnection();
    if (!(error instanceof ApiError)) throw new UnreachableError(route, { cause: error });
    // A late refusal of an earlier session must not end the next one.
    const isCurrent = token !== undefined && token === session.get()?.token;
    if (isCurrent && meansSignedOut(error)) await endSession(error.code);
    throw error;
  } finally {
    clearTimeout(timer);
  }
};

export const api = request as ApiClient;

/** Completes an address from a reply, such as a picture's. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? SERVER_ORIGIN + path : path);
