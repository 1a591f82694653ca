import { sql } from 'kysely';
import { type Context, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { type Run, readBatch, writeBatch } from './batch.ts';
import { fetchPictures } from './pictures.ts';

/** Batches share no variant, so Postgres writes several at once while the next is made ready. */
const BATCHES = { atOnce: 3, inTurn: 12 };

/** Plans that were made for a nearly empty catalog would have each later lookup scan it. */
async function outgrowPlans(ctx: Context): Promise<void> {
  const [isSmall] = await rowsOf(ctx, sql`select from pg_class where oid = 'variants'::regclass and reltuples < 1000`);
  if (isSmall) await sql`analyze (skip_locked) products (id), variants (id)`.execute(ctx.db);
}

/** Answers how many it applied, from the first on: all of them, unless it is stopped. */
async function applyBatches(ctx: Context, run: Run, numbers: number[], stopping?: AbortSignal): Promise<number> {
  const categoryIds = new Map<string, string>();
  const writes: Promise<void>[] = [];
  try {
    for (const number of numbers) {
      const batch = await readBatch(ctx, run, number, categoryIds);
      await writes.at(-BATCHES.atOnce);
      const write = writeBatch(ctx, run, batch).then(() =>
        number === 1 && numbers[1] ? outgrowPlans(ctx) : undefined,
      );
      // A failure is thrown where it is awaited.
      write.catch(() => {});
      writes.push(write);
      if (stopping?.aborted) break;
    }
  } finally {
    await Promise.allSettled(writes);
  }
  return (await Promise.all(writes)).length;
}

/**
 * Imports take turns, so that two cannot both add one sku. `turn` holds the lock and records the place; each batch
 * commits by itself, and applying one again, after a turn that broke off, does no harm. Answers whether more is left.
 */
async function takeTurn(ctx: Context, turn: Tx, id: string, stopping?: AbortSignal): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(turn.db);
  const [run] = await rowsOf(
    turn,
    sql<Run & { left: number[] }>`
    select id, source, layout -> 'mapping' as mapping, array(
      with recursive batches (number) as (
        select applied_through union all
        select (select min(batch) from import_rows where import_id = i.id and batch > number)
        from batches where number is not null)
      select number from batches where number > applied_through) as left
    from imports i where id = ${id} and status = 'applying'`,
  );
  if (!run) return false;
  const applied = await applyBatches(ctx, run, run.left.slice(0, BATCHES.inTurn), stopping);
  const [through = 0, last = 1] = [run.left[applied - 1], run.left.at(-1)];
  const isDone = applied === run.left.length;
  await sql`
    update imports set applied_through = ${through}, progress_pct = ${Math.floor((100 * through) / last)},
      status = ${isDone ? 'done' : 'applying'}
    where id = ${id}`.execute(turn.db);
  if (isDone) turn.enqueue(fetchPictures, undefined, { onceBy: 'all' });
  return !isDone;
}

/** Any process can carry on where another stopped. */
export async function applyImport(ctx: Context, id: string, stopping?: AbortSignal): Promise<void> {
  let isLeft = true;
  while (isLeft && !stopping?.aborted) isLeft = await transaction(ctx, (turn) => takeTurn(ctx, turn, id, stopping));
}
