import { notFound } from '@reseller/core';
import type { Feature } from '../../http/handlers.ts';
import { CHORES } from '../../infra/context.ts';
import { wholeList } from '../../infra/cursor.ts';
import { confirmPassword } from './passwords.ts';
import { getProfile, updateProfile } from './profile.ts';
import { beginSecondFactor, switchSecondFactor } from './second-factor.ts';
import { endSessions, forgetOldSessions, listSessions, setPassword, signIn } from './sessions.ts';

export const accounts: Feature = {
  routes: {
    'POST /sessions': (ctx, { body, clientAddress }) => signIn(ctx, body, clientAddress()),
    'GET /sessions': async (ctx, { user }) => wholeList(await listSessions(ctx, user)),
    'DELETE /sessions': (ctx, { user }) => endSessions(ctx, user.id, { except: user.sessionId }),
    'DELETE /sessions/{id}': async (ctx, { user, params }) => {
      if ((await endSessions(ctx, user.id, { only: params.id })) === 0) throw notFound('session');
    },
    'GET /me': (ctx, { user }) => getProfile(ctx, user.id),
    'PATCH /me': (ctx, { user, body }) => updateProfile(ctx, user.id, body),
    'PUT /me/password': async (ctx, { user, body, clientAddress }) => {
      await confirmPassword(ctx, user.id, clientAddress(), 'currentPassword', body.currentPassword);
      await setPassword(ctx, user.id, body.newPassword, user.sessionId);
    },
    'POST /me/password-checks': (ctx, { user, body, clientAddress }) =>
      confirmPassword(ctx, user.id, clientAddress(), 'password', body.password),
    'POST /me/second-factor': async (ctx, { user, body, clientAddress }) => {
      await confirmPassword(ctx, user.id, clientAddress(), 'password', body.password);
      return beginSecondFactor(ctx, user.id, (await getProfile(ctx, user.id)).username);
    },
    'PUT /me/second-factor': async (ctx, { user, body }) => {
      await switchSecondFactor(ctx, user.id, body.enabled, body.code);
      return getProfile(ctx, user.id);
    },
  },
  jobs: [{ name: 'forget-old-sessions', lane: CHORES, everyMs: () => 3_600_000, run: forgetOldSessions }],
};
