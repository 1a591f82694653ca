import { invalidField } from '@reseller/core';
import { sql } from 'kysely';
import type { Feature } from '../../http/handlers.ts';
import { CHORES, type Job, rowsOf } from '../../infra/context.ts';
import { applyImport } from './apply.ts';
import { decide, listImports, listRows, previewFile, readImport, remap } from './runs.ts';

const resumeImports: Job = {
  name: 'resume-imports',
  lane: CHORES,
  everyMs: () => 30_000,
  async run(ctx, _data, stopping) {
    const unfinished = await rowsOf(ctx, sql<{ id: string }>`select id from imports where status = 'applying'`);
    for (const { id } of unfinished) await applyImport(ctx, id, stopping);
  },
};

export const imports: Feature = {
  routes: {
    'POST /admin/imports': (ctx, { query, upload }) => {
      if (query.mode === 'full') throw invalidField('mode', 'invalid', 'can only be "partial"');
      return previewFile(ctx, upload, query.filename ?? 'catalog');
    },
    'GET /admin/imports': (ctx, { query }) => listImports(ctx, query),
    'GET /admin/imports/{id}': (ctx, { params }) => readImport(ctx, params.id),
    'GET /admin/imports/{id}/rows': (ctx, { params, query }) => listRows(ctx, params.id, query),
    'PUT /admin/imports/{id}/mapping': (ctx, { params, body }) => remap(ctx, params.id, body),
    'POST /admin/imports/{id}/apply': (ctx, { params }) => decide(ctx, params.id, 'applying'),
    'POST /admin/imports/{id}/discard': (ctx, { params }) => decide(ctx, params.id, 'discarded'),
  },
  jobs: [resumeImports],
};
