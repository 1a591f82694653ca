import { newPassword, role } from './accounts.ts';
import * as s from './shapes.ts';

const status = s.oneOf(['active', 'disabled']);

const member = s.object({
  id: s.id,
  username: s.string,
  email: s.string,
  role,
  status,
  balance: s.amount,
  /** What the member writes on a bank transfer. */
  reference: s.string,
  createdAt: s.moment,
});

export const memberRoutes = {
  'GET /admin/users': {
    summary: 'List accounts by username',
    access: 'staff',
    query: s.object({ q: s.search, cursor: s.cursor }),
    reply: s.page(member),
  },
  'POST /admin/users': {
    summary: 'Create an account',
    access: 'staff',
    body: s.object({ username: s.text(60, 2), email: s.email, password: newPassword, role }),
    reply: member,
    status: 201,
  },
  'GET /admin/users/{id}': { summary: 'Read an account', access: 'staff', reply: member },
  'PATCH /admin/users/{id}': {
    summary: 'Disable or enable an account, or reset its password and second factor',
    access: 'staff',
    body: s.object({ status: s.optional(status), password: s.optional(newPassword) }),
    reply: member,
  },
  'POST /admin/users/{id}/adjustments': {
    summary: 'Credit a balance, or debit it with a negative amount',
    access: 'staff',
    body: s.object({ amount: s.signedAmount, reason: s.text(300) }),
    reply: s.object({ id: s.id, balance: s.amount }),
    status: 201,
    idempotent: true,
  },
} satisfies s.Routes;
