import { ApiError } from '@reseller/core';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Role, SignedInUser } from '../../http/handlers.ts';
import { type Context, rowsOf } from '../../infra/context.ts';
import { fewIds } from '../../infra/db.ts';

/** A session slides: it ends after this long unused, and in any case when its token expires. */
export const idleLimit = sql`(case when u.role = 'staff' then interval '3 days' else interval '30 days' end)`;
const TOKEN_LIFE = '365d';

export const accountDisabled = () => new ApiError('account_disabled', 'Account disabled; contact the operator');

export const signToken = (ctx: Context, sessionId: string): string =>
  jwt.sign({ sid: sessionId }, ctx.signingKey, { algorithm: 'HS256', expiresIn: TOKEN_LIFE });

interface SessionRow {
  sessionId: string;
  id: string;
  role: Role;
  isDisabled: boolean;
  hasEnded: boolean;
  isStale: boolean;
}

async function loadSessions(ctx: Context, ids: string[]): Promise<Map<string, SessionRow>> {
  const rows = await rowsOf(
    ctx,
    sql<SessionRow>`
      select s.id as session_id, u.id, u.role, u.status = 'disabled' as is_disabled,
        s.revoked or s.last_seen_at < now() - ${idleLimit} as has_ended,
        s.last_seen_at < now() - interval '1 minute' as is_stale
      from sessions s join users u on u.id = s.user_id
      where s.id = any(${fewIds(ids)})`,
  );
  const seen = rows.filter((row) => row.isStale && !row.hasEnded).map((row) => row.sessionId);
  if (seen.length > 0) {
    await sql`
      update sessions set last_seen_at = now()
      where id in (select id from sessions where id = any(${seen}) for no key update skip locked)`.execute(ctx.db);
  }
  return new Map(rows.map((row) => [row.sessionId, row]));
}

/**
 * Every request reads its session from Postgres, so a revoked one fails at once in every process.
 * Requests that arrive together share one query, which starts only after all of them have arrived.
 */
export function createAuthenticator(ctx: Context): (token: string | undefined) => Promise<SignedInUser> {
  const verified = new LRUCache<string, { sid: string; exp: number }>({ max: 20_000 });
  let batch: { ids: string[]; sessions: Promise<Map<string, SessionRow>> } | undefined;

  function sessionIdIn(token: string): string {
    try {
      const claims = verified.get(token) ?? (jwt.verify(token, ctx.signingKey, { algorithms: ['HS256'] }) as never);
      verified.set(token, claims);
      if (claims.exp * 1000 > Date.now()) return claims.sid;
    } catch {}
    throw new ApiError('not_signed_in', 'Sign in, and send the token as "Authorization: Bearer"');
  }

  function startBatch() {
    const ids: string[] = [];
    const sessions = new Promise(setImmediate).then(() => {
      batch = undefined;
      return loadSessions(ctx, ids);
    });
    return { ids, sessions };
  }

  return async (token = '') => {
    const sessionId = sessionIdIn(token);
    batch ??= startBatch();
    batch.ids.push(sessionId);
    const session = (await batch.sessions).get(sessionId);
    if (session?.isDisabled) throw accountDisabled();
    if (!session || session.hasEnded) throw new ApiError('session_ended', 'This session has ended; sign in again');
    return { id: session.id, role: session.role, sessionId };
  };
}
