import type { Feature } from '../../http/handlers.ts';
import { wholeList } from '../../infra/cursor.ts';
import { advanceImport } from './advance.ts';
import { createFeed, editFeed, listFeeds, removeFeed, runFeed } from './feeds.ts';
import { fetchPictures } from './pictures.ts';
import { listImports, listRows, readImport } from './previews.ts';
import { applyWhileWaiting, decide, previewOf, receiveFile, remap } from './runs.ts';
import { pruneImports, sweepImports } from './upkeep.ts';

export const imports: Feature = {
  routes: {
    'POST /admin/imports': async (ctx, { query: { filename = 'catalog', mode }, upload }) =>
      previewOf(ctx, await receiveFile(ctx, upload, filename, mode === 'full')),
    'GET /admin/imports': (ctx, { query }) => listImports(ctx, query),
    'GET /admin/imports/{id}': (ctx, { params }) => readImport(ctx, params.id),
    'GET /admin/imports/{id}/rows': (ctx, { params, query }) => listRows(ctx, params.id, query),
    'PUT /admin/imports/{id}/mapping': (ctx, { params, body }) => remap(ctx, params.id, body),
    'POST /admin/imports/{id}/apply': (ctx, { params }) => applyWhileWaiting(ctx, params.id),
    'POST /admin/imports/{id}/discard': (ctx, { params }) => decide(ctx, params.id, 'discarded'),
    'GET /admin/feeds': async (ctx) => wholeList(await listFeeds(ctx)),
    'POST /admin/feeds': (ctx, { body }) => createFeed(ctx, body),
    'PATCH /admin/feeds/{id}': (ctx, { params, body }) => editFeed(ctx, params.id, body),
    'DELETE /admin/feeds/{id}': async (ctx, { params }) => {
      await removeFeed(ctx, params.id);
      return {};
    },
    'POST /admin/feeds/{id}/run': async (ctx, { params }) => readImport(ctx, await runFeed(ctx, params.id)),
  },
  jobs: [advanceImport, sweepImports, pruneImports, fetchPictures],
};
