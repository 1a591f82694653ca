import { existsSync } from 'node:fs';
import { ApiError, LIMITS } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, type Job, rowOf, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { applyImport } from './apply.ts';
import { compare, unusualShare } from './compare.ts';
import { causeOf, download } from './download.ts';
import { type Layout, survey } from './layout.ts';
import { openFile } from './records.ts';
import { stage } from './stage.ts';
import { type FileRecord, unreadable } from './text.ts';
import { fileOf, removeFile, saveFile } from './uploads.ts';

interface Run {
  id: string;
  feedId: string | null;
  isFull: boolean;
  layout: Layout | null;
  shapeKey: string;
}

export const OPEN = sql`status in ('reading', 'applying')`;
const FEED_LIMITS = { timeoutMs: 10 * 60_000, maxReplyBytes: LIMITS.importBytes };
const MOST_READ_ATTEMPTS = 5;
/** The share of the reading step that is over once the file is in the database. */
const STAGED_PCT = 80;
const PROGRESS_EVERY_MS = 500;

async function fetchFeed(ctx: Context, id: string, feedId: string, stopping?: AbortSignal): Promise<void> {
  const feed = await rowOf(ctx, sql<{ sealedUrl: Buffer }>`select sealed_url from feeds where id = ${feedId}`);
  const url = new URL(ctx.keyring.open(feed.sealedUrl, feedId));
  try {
    await saveFile(ctx, id, await download(ctx, url, FEED_LIMITS), stopping);
  } catch (error) {
    stopping?.throwIfAborted();
    throw unreadable(`The feed could not be fetched: ${causeOf(error)}`);
  }
}

/** A feed keeps its own mapping whatever columns come and go. An upload takes the last one used for its columns. */
async function firstLayout(ctx: Context, { feedId }: Run, sample: FileRecord[]) {
  const { shapeKey, layout } = survey(sample);
  const [saved] = await rowsOf(
    ctx,
    sql<Pick<Layout, 'mapping'>>`
    select layout -> 'mapping' as mapping from imports
    where ${feedId ? sql`feed_id = ${feedId}` : sql`shape_key = ${shapeKey} and source not like 'feed %'`}
      and status = 'done' order by id desc limit 1`,
  );
  if (!saved) return { shapeKey, layout, unattended: false };
  return { shapeKey, layout: { ...layout, ...saved, mappingFrom: 'saved' } as const, unattended: Boolean(feedId) };
}

/** All in one transaction, which locks nothing of the catalog: a reading that is cut off leaves no trace. */
async function read(tx: Tx, id: string, onProgress: (share: number) => Promise<void>): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${id}))`.execute(tx.db);
  const [run] = await rowsOf(tx, sql<Run>`select * from imports where id = ${id} and status = 'reading'`);
  if (!run) return;
  let share = 0;
  await using file = await openFile(fileOf(tx, id), (now) => {
    share = now;
  });
  const { shapeKey, layout, unattended } = run.layout
    ? { shapeKey: run.shapeKey, layout: run.layout, unattended: false }
    : await firstLayout(tx, run, file.sample);
  await stage(tx, file, layout, { isFull: run.isFull, onBatch: () => onProgress(share) });
  const { source, counts } = await compare(tx, run);
  const heldFor = unattended ? await unusualShare(tx, id, source) : null;
  const isRoutine = unattended && !heldFor && counts.skipped < counts.variants;
  const status = isRoutine ? 'applying' : run.feedId ? 'held' : 'ready';
  await sql`
    update imports set status = 'discarded' where feed_id = ${run.feedId} and id < ${id} and status = 'held'
  `.execute(tx.db);
  await sql`
    update imports set status = ${status}, held_for = ${heldFor}, shape_key = ${shapeKey}, source = ${source},
      layout = ${JSON.stringify(layout)}, counts = ${JSON.stringify(counts)}, progress_pct = 0, read_attempts = 0
    where id = ${id} and status = 'reading'`.execute(tx.db);
}

/** Takes an import that is `reading` to its preview, or to `failed` with the cause. */
export async function readFile(ctx: Context, id: string, stopping?: AbortSignal): Promise<void> {
  const stillReading = sql`id = ${id} and status = 'reading'`;
  const [run] = await rowsOf(
    ctx,
    sql<Run & { readAttempts: number }>`
    update imports set read_attempts = read_attempts + 1 where ${stillReading} returning feed_id, read_attempts`,
  );
  if (!run) return;
  try {
    if (run.readAttempts > MOST_READ_ATTEMPTS) throw unreadable("Reading kept breaking off. See the server's log.");
    if (run.feedId && !existsSync(fileOf(ctx, id))) await fetchFeed(ctx, id, run.feedId, stopping);
    let toldAtMs = performance.now();
    const onProgress = async (share: number) => {
      stopping?.throwIfAborted();
      if (performance.now() - toldAtMs < PROGRESS_EVERY_MS) return;
      toldAtMs = performance.now();
      await sql`update imports set progress_pct = ${Math.floor(share * STAGED_PCT)} where ${stillReading}`.execute(
        ctx.db,
      );
    };
    await transaction(ctx, (tx) => read(tx, id, onProgress));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await sql`update imports set status = 'failed', error = ${error.message} where ${stillReading}`.execute(ctx.db);
    await removeFile(ctx, id);
  }
}

export const advanceImport: Job<string> = {
  name: 'advance-import',
  lane: { name: 'imports', concurrency: 2 },
  async run(ctx, id, stopping) {
    await readFile(ctx, id, stopping);
    await applyImport(ctx, id, stopping);
  },
};
