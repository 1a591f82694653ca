import { sql } from 'kysely';
import type { Feature } from '../../http/handlers.ts';
import { openApiDocument } from '../../http/openapi.ts';
import { metricsPage } from './metrics.ts';
import { countToday } from './today.ts';

const document = JSON.stringify(openApiDocument());

export const operations: Feature = {
  routes: {
    'GET /health': async (ctx) => {
      await sql`select`.execute(ctx.db);
      return { status: 'ok' as const };
    },
    'GET /openapi.json': () => ({ contentType: 'application/json', content: document }),
    'GET /admin/today': countToday,
  },
  pages: metricsPage,
};
