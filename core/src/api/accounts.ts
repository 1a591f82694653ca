import { LIMITS } from '../limits.ts';
import * as s from './shapes.ts';

export const role = s.oneOf(['reseller', 'customer', 'staff']);
export const newPassword = s.password(LIMITS.passwordLength.min, LIMITS.passwordLength.max);
const typedPassword = s.password(1, LIMITS.passwordLength.max);

const me = s.object({
  id: s.id,
  username: s.string,
  email: s.string,
  role,
  currency: s.string,
  locale: s.string,
  notifyOrders: s.boolean(),
  notifyAnnouncements: s.boolean(),
  hasSecondFactor: s.boolean(),
});

const session = s.object({
  id: s.id,
  deviceName: s.string,
  platform: s.string,
  createdAt: s.moment,
  lastSeenAt: s.moment,
  current: s.boolean(),
});

const secondFactorCode = s.text(10);

export const accountRoutes = {
  'POST /sessions': {
    summary: 'Sign in with a username or an e-mail address. Staff with a second factor add `code`',
    access: 'public',
    body: s.object({
      login: s.text(254),
      password: typedPassword,
      deviceName: s.text(100),
      platform: s.text(30),
      locale: s.optional(s.text(35)),
      code: s.optional(secondFactorCode),
    }),
    reply: s.object({ token: s.string, sessionId: s.id, user: me }),
    status: 201,
  },
  'GET /sessions': { summary: 'List active sessions', access: 'signedIn', reply: s.page(session) },
  'DELETE /sessions/{id}': {
    summary: 'End a session; ending this one signs out',
    access: 'signedIn',
    reply: s.nothing,
  },
  'DELETE /sessions': { summary: 'End every other session', access: 'signedIn', reply: s.nothing },
  'GET /me': { summary: 'Read the signed-in account', access: 'signedIn', reply: me },
  'PATCH /me': {
    summary: 'Set the language and the notification toggles',
    access: 'signedIn',
    body: s.object({
      locale: s.optional(s.text(35)),
      notifyOrders: s.optional(s.boolean()),
      notifyAnnouncements: s.optional(s.boolean()),
    }),
    reply: me,
  },
  'PUT /me/password': {
    summary: 'Change the password, and end every other session',
    access: 'signedIn',
    body: s.object({ currentPassword: typedPassword, newPassword }),
    reply: s.nothing,
  },
  'POST /me/password-checks': {
    summary: 'Check the password, to unlock the app',
    access: 'signedIn',
    body: s.object({ password: typedPassword }),
    reply: s.nothing,
  },
  'POST /me/second-factor': {
    summary: 'Start turning on a second factor',
    access: 'staff',
    body: s.object({ password: typedPassword }),
    reply: s.object({ secret: s.string, uri: s.string }),
  },
  'PUT /me/second-factor': {
    summary: 'Turn the second factor on or off with a current code',
    access: 'staff',
    body: s.object({ enabled: s.boolean(), code: secondFactorCode }),
    reply: me,
    perMinute: 10,
  },
} satisfies s.Routes;
