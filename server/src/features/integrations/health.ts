import { PLATFORM_NAMES } from '@reseller/core';
import type { Updateable } from 'kysely';
import { type Context, tell, transaction } from '../../infra/context.ts';
import { type Tables, violatedUnique } from '../../infra/db.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { notify } from '../notifications/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { type Connection, loadConnection } from './connection.ts';
import { SHOP_TAKEN, shopOf, withoutKeys } from './shops.ts';

/** Makes the platform's test call, and answers why it failed. Records nothing. */
export async function tryKeys(ctx: Context, connection: Connection): Promise<PlatformError | undefined> {
  try {
    await connection.connector.test(shopOf(ctx, connection));
    return undefined;
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    return new PlatformError(error.kind, withoutKeys(connection, error.message), error.retryAfterMs);
  }
}

/** Does nothing when the keys that were judged are no longer the saved ones. */
function record(
  ctx: Context,
  { id, keysVersion, userId, platform }: Connection,
  verdict: Updateable<Tables['integrations']>,
  { warnsMember = false } = {},
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const before = await tx.db
      .selectFrom('integrations')
      .select(['status', 'claimed'])
      .where((is) => is.and({ id, keysVersion, removedAt: null }))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!before) return;
    await tx.db.updateTable('integrations').set(verdict).where('id', '=', id).execute();
    tell(tx, userId, { type: 'integration', id: platform });
    if (before.status === 'failed' && verdict.status === 'ok') noteOfferChange(tx, { userId, platform });
    if (warnsMember && before.claimed && before.status !== 'failed') {
      await notify(tx, userId, {
        kind: 'keys_failed',
        params: { platform: PLATFORM_NAMES[platform] },
        targetId: platform,
      });
    }
  });
}

async function recordWorking(ctx: Context, connection: Connection): Promise<void> {
  const lastTestAt = ctx.now();
  try {
    await record(ctx, connection, { status: 'ok', claimed: true, lastError: null, lastTestAt });
  } catch (error) {
    if (violatedUnique(error) !== 'one_member_per_shop') throw error;
    await record(ctx, connection, { status: 'failed', lastError: SHOP_TAKEN, lastTestAt });
  }
}

/** The member's own Test: any failure but throttling counts, and they need no notice of it. */
export async function testConnection(ctx: Context, connection: Connection): Promise<void> {
  const failure = await tryKeys(ctx, connection);
  if (!failure) return recordWorking(ctx, connection);
  const verdict = failure.kind === 'throttled' ? {} : { status: 'failed' as const };
  await record(ctx, connection, { ...verdict, lastError: failure.message, lastTestAt: ctx.now() });
}

/** Our own test, which only a plain no from the platform fails. */
export async function verifyKeys(ctx: Context, connection: Connection): Promise<void> {
  const failure = await tryKeys(ctx, connection);
  if (!failure) return recordWorking(ctx, connection);
  if (failure.kind !== 'auth' && failure.kind !== 'refused') return noteTrouble(ctx, connection, failure);
  const verdict = { status: 'failed' as const, lastError: failure.message, lastTestAt: ctx.now() };
  await record(ctx, connection, verdict, { warnsMember: true });
}

async function noteTrouble(ctx: Context, connection: Connection, { kind, message }: PlatformError): Promise<void> {
  const lastError = withoutKeys(connection, message);
  if (kind !== 'throttled' && lastError !== connection.lastError) await record(ctx, connection, { lastError });
}

/**
 * For a call that failed as a whole. Answers its message, fit to store and show, and throws again whatever is not a
 * `PlatformError`. Some platforms answer 401 for other things, so the test call decides whether the keys are bad.
 */
export async function reportFailure(ctx: Context, connection: Connection, error: unknown): Promise<string> {
  if (!(error instanceof PlatformError)) throw error;
  const message = withoutKeys(connection, error.message);
  ctx.log.info({ integrationId: connection.id, kind: error.kind, message }, 'a platform call failed');
  const current = await loadConnection(ctx, connection.id);
  if (current?.keysVersion !== connection.keysVersion || current.status === 'failed') return message;
  await (error.kind === 'auth' ? verifyKeys(ctx, current) : noteTrouble(ctx, current, error));
  return message;
}

/** For a call that worked. It costs nothing while all is well. One call proves one right, so recovery takes the test. */
export async function reportSuccess(ctx: Context, connection: Connection): Promise<void> {
  if (connection.status === 'ok' && connection.lastError === null) return;
  const current = await loadConnection(ctx, connection.id);
  if (current?.keysVersion !== connection.keysVersion) return;
  if (current.status !== 'ok') await verifyKeys(ctx, current);
  else if (current.lastError !== null) await record(ctx, current, { lastError: null });
}
