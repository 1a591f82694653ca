import { type } from 'arktype';
import type { Context } from '../../infra/context.ts';

const PUSH_API = 'https://exp.host/--/api/v2/push';
const TIMEOUT_MS = 20_000;

export const MESSAGES_PER_REQUEST = 100;
export const RECEIPTS_PER_REQUEST = 300;
export const EXPO_TOKEN = /^Expo(nent)?PushToken\[[^\]\s]+\]$/;

export interface PushMessage {
  to: string;
  body: string;
  data: { type: string; id: string | null };
}

const outcome = type({ status: 'string', 'id?': 'string', 'details?': type({ 'error?': 'string' }).or('null') });
const tickets = type({ data: outcome.array() });
const receipts = type({ data: { '[string]': outcome } });
const mixedProjects = type({
  errors: type({ code: "'PUSH_TOO_MANY_EXPERIENCE_IDS'", details: { '[string]': 'string[]' } }).array(),
});

/** A ticket or a receipt. */
export type PushOutcome = typeof outcome.infer;

async function post(ctx: Context, path: string, json: unknown) {
  const { expoAccessToken } = ctx.config;
  const { statusCode, body } = await ctx.outbound.request(new URL(`${PUSH_API}/${path}`), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(expoAccessToken && { authorization: `Bearer ${expoAccessToken}` }),
    },
    body: JSON.stringify(json),
    timeoutMs: TIMEOUT_MS,
  });
  return { statusCode, reply: await body.json().catch(() => undefined) };
}

/** A ticket for each message, in order. A request takes one Expo project's tokens, so a mixed one is told its groups. */
export async function sendMessages(
  ctx: Context,
  messages: PushMessage[],
): Promise<{ tickets: PushOutcome[] } | { tokensByProject: string[][] }> {
  const urgent = messages.map((message) => ({ ...message, sound: 'default', priority: 'high' }));
  const { statusCode, reply } = await post(ctx, 'send', urgent);
  if (tickets.allows(reply) && reply.data.length === messages.length) return { tickets: reply.data };
  const tokensByProject = mixedProjects.allows(reply) ? Object.values(reply.errors[0]?.details ?? {}) : [];
  if (tokensByProject.length > 1) return { tokensByProject };
  throw new Error(`Expo answered HTTP ${statusCode} without tickets`);
}

/** By ticket id. Those that are not ready are left out. */
export async function fetchReceipts(ctx: Context, ids: string[]): Promise<Record<string, PushOutcome>> {
  const { statusCode, reply } = await post(ctx, 'getReceipts', { ids });
  if (receipts.allows(reply)) return reply.data;
  throw new Error(`Expo answered HTTP ${statusCode} without receipts`);
}
