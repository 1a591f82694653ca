import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createApiClient, LIVE_PATH } from '@reseller/core';
import { ROUTES } from '@reseller/core/api';
import Ajv from 'ajv/dist/2020.js';
import { WebSocket } from 'ws';

const ajv = new Ajv({ strict: false, formats: { amount: /^-?\d+\.\d\d$/ }, logger: false });

/** A reply may hold nothing that its route does not declare, so a leaked column fails whichever test meets it. */
const closed = (schema) =>
  JSON.parse(JSON.stringify(schema), (_key, value) =>
    value?.type === 'object' && value.properties ? { ...value, additionalProperties: false } : value,
  );

const replyChecks = new Map();

function checkReply(route, reply) {
  if (!replyChecks.has(route)) replyChecks.set(route, ajv.compile(closed(ROUTES[route].reply)));
  const check = replyChecks.get(route);
  if (!check(reply)) throw new Error(`${route} broke its contract: ${JSON.stringify(check.errors)}`);
}

/** The clients' own API client, with each reply checked against its route, and a fresh Idempotency-Key unless given. */
export function apiAs(url, token?) {
  const call = createApiClient(url, () => token);
  return async (route, input = {}) => {
    const reply = await call(route, { ...(ROUTES[route].idempotent && { idempotencyKey: randomUUID() }), ...input });
    if (!ROUTES[route].reply.contentMediaType) checkReply(route, reply);
    return reply;
  };
}

/** Follows `nextCursor` to the end. */
export async function allItems(api, route, input = {}) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await api(route, { ...input, query: { ...input.query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** The `ApiError` that a call is refused with. */
export const refusal = (call) =>
  call.then(
    (reply) => Promise.reject(new Error(`Expected a refusal, and got ${JSON.stringify(reply)}`)),
    (error) => (error.code ? error : Promise.reject(error)),
  );

/** Resolves once the server has greeted or closed it. */
export async function openSocket(url, token) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const events = [];
  socket.on('message', (data) => events.push(JSON.parse(data.toString())));
  const closed = once(socket, 'close').then(([code, reason]) => ({ code, reason: reason.toString() }));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, events, closed };
}
