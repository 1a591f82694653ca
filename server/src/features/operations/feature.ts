import { sql } from 'kysely';
import type { Feature } from '../../http/handlers.ts';
import { openApiDocument } from '../../http/openapi.ts';
import { metricsPage } from './metrics.ts';
import { countToday } from './today.ts';

/** Made at its first request, which most processes never get. */
let document: string | undefined;

export const operations: Feature = {
  routes: {
    'GET /health': async (ctx) => {
      await sql`select`.execute(ctx.db);
      return { status: 'ok' as const };
    },
    'GET /openapi.json': () => {
      document ??= JSON.stringify(openApiDocument());
      return { contentType: 'application/json', content: document };
    },
    'GET /admin/today': countToday,
  },
  pages: metricsPage,
};
