import { invalidField } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, transaction } from '../../infra/context.ts';
import { EXPO_TOKEN } from './expo-gateway.ts';

/** A phone belongs to whoever signed in on it last, so its token leaves any earlier session. */
export function registerDeviceToken(ctx: Context, sessionId: string, token: string): Promise<void> {
  if (!EXPO_TOKEN.test(token)) throw invalidField('token', 'invalid', 'must be an Expo push token');
  return transaction(ctx, async (tx) => {
    // Two sessions that claim a token at once would each miss the other's row.
    await sql`select pg_advisory_xact_lock(hashtextextended(${token}, 0))`.execute(tx.db);
    await dropDeviceTokens(tx, [token]);
    await sql`update sessions set push_token = ${token} where id = ${sessionId} and not revoked`.execute(tx.db);
  });
}

export async function dropDeviceTokens(ctx: Context, tokens: string[]): Promise<void> {
  if (tokens.length > 0)
    await sql`update sessions set push_token = null where push_token = any(${tokens})`.execute(ctx.db);
}
