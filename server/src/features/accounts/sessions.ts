import { ApiError, type FieldProblem, fold, PAGE_SIZE } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { SignedInUser } from '../../http/handlers.ts';
import { type Context, transaction } from '../../infra/context.ts';
import { accountDisabled, idleLimit, signToken } from './authenticator.ts';
import { hashPassword, isPassword } from './passwords.ts';
import { getProfile, updateProfile } from './profile.ts';
import { requireCode } from './second-factor.ts';
import { passwordGuesses, throttled } from './throttle.ts';

const wrongCredentials = () => new ApiError('wrong_credentials', 'Wrong username, e-mail or password');
const codeRequired = (code: FieldProblem) =>
  new ApiError('code_required', 'Enter the current code from the authenticator app', { code });

export async function signIn(ctx: Context, input: BodyOf<'POST /sessions'>, address: string) {
  const login = fold(input.login);
  const { id, passwordHash } = await throttled(ctx, passwordGuesses(login, address), () =>
    identify(ctx, login, input.password),
  );
  if ((await getProfile(ctx, id)).hasSecondFactor) {
    if (!input.code) throw codeRequired('required');
    await requireCode(ctx, id, input.code, codeRequired('invalid'));
  }
  const session = await transaction(ctx, async (tx) => {
    // Holding the row stops a password change from ending every session but this late one.
    const user = await tx.db
      .selectFrom('users')
      .select(['status', 'passwordHash'])
      .where('id', '=', id)
      .forShare()
      .executeTakeFirst();
    if (user?.passwordHash !== passwordHash) throw wrongCredentials();
    if (user.status === 'disabled') throw accountDisabled();
    const { deviceName, platform } = input;
    return tx.db
      .insertInto('sessions')
      .values({ userId: id, deviceName, platform })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  const user = await updateProfile(ctx, id, input.locale ? { locale: input.locale } : {});
  return { token: signToken(ctx, session.id), sessionId: session.id, user };
}

async function identify(ctx: Context, login: string, password: string) {
  const user = await ctx.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where(login.includes('@') ? 'emailKey' : 'usernameKey', '=', login)
    .executeTakeFirst();
  if (!(await isPassword(user?.passwordHash, password)) || !user) throw wrongCredentials();
  return user;
}

export async function listSessions(ctx: Context, user: SignedInUser) {
  const sessions = await ctx.db
    .selectFrom('sessions as s')
    .innerJoin('users as u', 'u.id', 's.userId')
    .select(['s.id', 'deviceName', 'platform', 's.createdAt', 'lastSeenAt'])
    .where('userId', '=', user.id)
    .where(sql<boolean>`not revoked and last_seen_at > now() - ${idleLimit}`)
    .orderBy(sql`s.id = ${user.sessionId}`, 'desc')
    .orderBy('lastSeenAt', 'desc')
    .limit(PAGE_SIZE * 4)
    .execute();
  return sessions.map((session) => ({
    ...session,
    createdAt: session.createdAt.toISOString(),
    lastSeenAt: session.lastSeenAt.toISOString(),
    current: session.id === user.sessionId,
  }));
}

/** Also drops their push tokens and closes their sockets. Answers how many there were. */
export async function endSessions(ctx: Context, userId: string, which: { only?: string; except?: string } = {}) {
  let sessions = ctx.db.updateTable('sessions').set({ revoked: true, pushToken: null }).where('userId', '=', userId);
  if (which.only) sessions = sessions.where('id', '=', which.only);
  else sessions = sessions.where(sql<boolean>`not revoked`);
  if (which.except) sessions = sessions.where('id', '<>', which.except);
  const { numUpdatedRows } = await sessions.executeTakeFirst();
  ctx.publish('sessionsEnded', { userId });
  return Number(numUpdatedRows);
}

/** Whoever holds a leaked backup can sign tokens for the sessions in it. Open sockets close at their next heartbeat. */
export async function endEverySession(ctx: Context): Promise<number> {
  const open = ctx.db.updateTable('sessions').where(sql<boolean>`not revoked`);
  return Number((await open.set({ revoked: true, pushToken: null }).executeTakeFirst()).numUpdatedRows);
}

export async function setPassword(
  ctx: Context,
  userId: string,
  password: string,
  keepSessionId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await transaction(ctx, async (tx) => {
    await tx.db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await endSessions(tx, userId, { except: keepSessionId });
  });
}

export async function forgetOldSessions(ctx: Context): Promise<void> {
  await sql`delete from sessions where last_seen_at < now() - interval '90 days'`.execute(ctx.db);
  await sql`delete from password_attempts where expire < ${Date.now()}`.execute(ctx.db);
}
