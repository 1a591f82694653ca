import { LIVE_PATH, type LiveEvent, SIGNED_OUT_CLOSE_CODE } from '@reseller/core';
import { useEffect } from 'react';
import { SERVER_ORIGIN } from '../device/server-origin';
import { useInForeground, useOnline } from './online.ts';
import { refreshForEvent, refreshLiveTopics } from './query-client.ts';
import { endSession, session } from './session.ts';

const POLL_INTERVAL_MS = 5000;

/** Keeps a socket open until the returned function is called. While it is down, every tick polls and redials. */
function stayLive(token: string): () => void {
  let socket: WebSocket | undefined;
  let ready = false;

  function hangUp() {
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function dial() {
    hangUp();
    const dialled = new WebSocket(SERVER_ORIGIN.replace(/^http/, 'ws') + LIVE_PATH);
    socket = dialled;
    dialled.onopen = () => dialled.send(JSON.stringify({ token }));
    dialled.onmessage = ({ data }) => {
      const event: LiveEvent | { type: 'ready' } = JSON.parse(String(data));
      if (event.type !== 'ready') return refreshForEvent(event);
      ready = true;
      // Whatever changed before now was announced to nobody.
      refreshLiveTopics();
    };
    dialled.onclose = ({ code, reason }) => {
      ready = false;
      if (code !== SIGNED_OUT_CLOSE_CODE) return;
      void endSession(reason === 'account_disabled' ? reason : 'session_ended');
    };
  }

  dial();
  const timer = setInterval(() => {
    if (ready) return;
    refreshLiveTopics();
    dial();
  }, POLL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    hangUp();
  };
}

export function useLiveUpdates(): void {
  const token = session.use()?.token;
  const online = useOnline();
  const inForeground = useInForeground();
  useEffect(() => (token && online && inForeground ? stayLive(token) : undefined), [token, online, inForeground]);
}
