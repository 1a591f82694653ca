import type { Feature } from '../../http/handlers.ts';
import { exportStatement } from './csv.ts';
import { readStatement } from './entries.ts';
import { summariseMonth } from './summary.ts';

export const statement: Feature = {
  routes: {
    'GET /statement': (ctx, { user, query }) => readStatement(ctx, user.id, query),
    'GET /statement.csv': (ctx, { user, query }) => exportStatement(ctx, user.id, query),
    'GET /admin/users/{id}/statement': (ctx, { params, query }) => readStatement(ctx, params.id, query),
    'GET /admin/users/{id}/statement.csv': (ctx, { params, query }) => exportStatement(ctx, params.id, query),
    'GET /admin/summary': (ctx, { query }) => summariseMonth(ctx, query.day),
  },
};
