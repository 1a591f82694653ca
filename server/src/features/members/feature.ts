import type { Feature } from '../../http/handlers.ts';
import { adjustBalance } from './adjustments.ts';
import { createMember, getMember, listMembers, updateMember } from './members.ts';

export const members: Feature = {
  routes: {
    'GET /admin/users': (ctx, { query }) => listMembers(ctx, query),
    'POST /admin/users': (ctx, { body }) => createMember(ctx, body),
    'GET /admin/users/{id}': (ctx, { params }) => getMember(ctx, params.id),
    'PATCH /admin/users/{id}': (ctx, { user, params, body }) => updateMember(ctx, user.id, params.id, body),
    'POST /admin/users/{id}/adjustments': (ctx, { params, body, idempotencyKey }) =>
      adjustBalance(ctx, params.id, body, idempotencyKey),
  },
};
