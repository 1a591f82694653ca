import type { Server } from 'node:http';
import { ApiError, LIMITS, LIVE_PATH, SIGNED_OUT_CLOSE_CODE } from '@reseller/core';
import { type RawData, type WebSocket, WebSocketServer } from 'ws';
import type { Context } from '../infra/context.ts';
import type { Gatekeepers } from './api.ts';

const GREETING_WITHIN_MS = 5000;
const HEARTBEAT_MS = 30_000;
const MOST_SOCKETS_PER_USER = 100;
const MOST_UNSENT_BYTES = 256_000;
const TRY_AGAIN_CLOSE_CODE = 1013;

interface Listener {
  socket: WebSocket;
  token: string;
  hasAnswered: boolean;
}

function tokenIn(greeting: RawData): string {
  try {
    return String(JSON.parse(greeting.toString()).token);
  } catch {
    return '';
  }
}

/** Serves the socket that core's `live.ts` describes, and returns what closes it. */
export function serveLiveSocket(ctx: Context, server: Server, authenticate: Gatekeepers['authenticate']): () => void {
  const sockets = new WebSocketServer({ server, path: LIVE_PATH, maxPayload: LIMITS.socketMessageBytes });
  const byUser = new Map<string, Set<Listener>>();
  const everyone = () => [...byUser.values()].flatMap((listeners) => [...listeners]);

  function turnAway(socket: WebSocket, error: unknown) {
    if (error instanceof ApiError) socket.close(SIGNED_OUT_CLOSE_CODE, error.code);
    else socket.close(TRY_AGAIN_CLOSE_CODE);
  }

  const recheck = ({ socket, token }: Listener) => void authenticate(token).catch((error) => turnAway(socket, error));

  async function admit(socket: WebSocket, token: string) {
    const { id } = await authenticate(token);
    const listeners = byUser.get(id) ?? new Set();
    if (socket.readyState !== socket.OPEN || listeners.size >= MOST_SOCKETS_PER_USER) {
      return socket.close(TRY_AGAIN_CLOSE_CODE);
    }
    const listener = { socket, token, hasAnswered: true };
    byUser.set(id, listeners.add(listener));
    socket.on('pong', () => {
      listener.hasAnswered = true;
    });
    socket.once('close', () => listeners.delete(listener) && listeners.size === 0 && byUser.delete(id));
    socket.send('{"type":"ready"}');
  }

  // The HTTP server's own errors are repeated here, and are handled where it listens.
  sockets.on('error', () => {});
  sockets.on('connection', (socket) => {
    const deadline = setTimeout(() => socket.terminate(), GREETING_WITHIN_MS).unref();
    socket.on('error', () => socket.terminate());
    socket.once('message', (greeting) => {
      clearTimeout(deadline);
      // A client has nothing more to say.
      socket.once('message', () => socket.terminate());
      admit(socket, tokenIn(greeting)).catch((error) => turnAway(socket, error));
    });
  });

  const heartbeat = setInterval(() => {
    for (const listener of everyone()) {
      if (!listener.hasAnswered) listener.socket.terminate();
      listener.hasAnswered = false;
      listener.socket.ping();
      recheck(listener);
    }
  }, HEARTBEAT_MS);

  ctx.subscribe('live', ({ to, event }) => {
    for (const { socket } of to === 'everyone' ? everyone() : (byUser.get(to) ?? [])) {
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(JSON.stringify(event));
    }
  });
  ctx.subscribe('sessionsEnded', ({ userId }) => byUser.get(userId)?.forEach(recheck));
  // Clients refetch when they reconnect, which makes up for what was missed.
  ctx.subscribe('reconnected', () => {
    for (const { socket } of everyone()) socket.close(TRY_AGAIN_CLOSE_CODE);
  });

  return () => {
    clearInterval(heartbeat);
    for (const socket of sockets.clients) socket.terminate();
    sockets.close();
  };
}
