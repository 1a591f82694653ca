import { sql } from 'kysely';
import { type Context, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { type Run, readBatch, writeBatch } from './batch.ts';
import { fetchPictures } from './pictures.ts';

/** Batches share no variant, so Postgres writes several at once while the next is made ready. */
const BATCHES = { atOnce: 4, inTurn: 48 };

/** Plans that were made for a nearly empty catalog would have each later lookup scan it. */
async function outgrowPlans(ctx: Context): Promise<void> {
  const [isSmall] = await rowsOf(ctx, sql`select from pg_class where oid = 'variants'::regclass and reltuples < 500`);
  if (isSmall) await sql`analyze (skip_locked) products (id), variants (id)`.execute(ctx.db);
}

/** Answers how many it applied: all of them, unless it is stopped. */
async function applyBatches(ctx: Context, run: Run, numbers: number[], stopping?: AbortSignal): Promise<number> {
  const categoryIds = new Map<string, string>();
  const writes: Promise<void>[] = [];
  try {
    for (const number of numbers) {
      const batch = await readBatch(ctx, run, number, categoryIds);
      await writes.at(-BATCHES.atOnce);
      const isFirstOfSeveral = writes.length === 0 && numbers.length > 1;
      const write = writeBatch(ctx, run, batch).then(() => (isFirstOfSeveral ? outgrowPlans(ctx) : undefined));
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
 * Imports take turns, so that two cannot both add one sku. `turn` only holds the lock: each batch commits by itself,
 * with the note that it is applied. Answers whether more is left.
 */
async function takeTurn(ctx: Context, turn: Tx, id: string, stopping?: AbortSignal): Promise<boolean> {
  await sql`select pg_advisory_xact_lock(hashtext('imports'))`.execute(turn.db);
  const [run] = await rowsOf(
    turn,
    sql<Run & { pending: number[] }>`
    with recursive batches (number) as (
      select 0 union all
      select (select min(batch) from import_rows where import_id = ${id} and batch > number)
      from batches where number is not null)
    select id, source, layout -> 'mapping' as mapping, (select count(*)::int from batches where number > 0) as batch_count,
      array(select number from batches where number > 0 and number <> all(applied_batches) order by 1) as pending
    from imports where id = ${id} and status = 'applying'`,
  );
  if (!run) return false;
  const applied = await applyBatches(ctx, run, run.pending.slice(0, BATCHES.inTurn), stopping);
  if (applied < run.pending.length) return true;
  await sql`update imports set status = 'done' where id = ${id}`.execute(turn.db);
  turn.enqueue(fetchPictures, undefined, { onceBy: 'all' });
  return false;
}

/** Any process can carry on where another stopped. */
export async function applyImport(ctx: Context, id: string, stopping?: AbortSignal): Promise<void> {
  let isLeft = true;
  while (isLeft && !stopping?.aborted) isLeft = await transaction(ctx, (turn) => takeTurn(ctx, turn, id, stopping));
}
