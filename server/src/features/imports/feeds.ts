import { ApiError, invalidField, notFound } from '@reseller/core';
import type { BodyOf, ItemOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { assertPublicUrl, ForbiddenAddressError } from '../../infra/address-guard.ts';
import { type Context, rowOf, rowsOf, type Tx, transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { advanceImport, OPEN } from './advance.ts';
import { SUMMARY } from './previews.ts';

type Feed = ItemOf<'GET /admin/feeds'>;

const MOST_FEEDS = 100;

export async function listFeeds(ctx: Context, id?: string): Promise<Feed[]> {
  const rows = await rowsOf(
    ctx,
    sql<Omit<Feed, 'nextRunAt'> & { nextRunAt: Date }>`
    select id, name, host, every_minutes, is_full as full, active, next_run_at,
      (select ${SUMMARY} from imports where feed_id = f.id order by id desc limit 1) as last_import
    from feeds f ${id ? sql`where id = ${id}` : sql``} order by id`,
  );
  return rows.map((feed) => ({ ...feed, nextRunAt: feed.nextRunAt.toISOString() }));
}

async function readFeed(ctx: Context, id: string): Promise<Feed> {
  const [feed] = await listFeeds(ctx, id);
  if (!feed) throw notFound('feed');
  return feed;
}

function sealAddress(ctx: Context, id: string, address: string): { host: string; sealed: Buffer } {
  if (!URL.canParse(address)) throw invalidField('url', 'invalid', 'must be a whole address that begins with https://');
  const url = new URL(address);
  try {
    assertPublicUrl(url);
  } catch (error) {
    throw error instanceof ForbiddenAddressError
      ? invalidField('url', 'invalid', `is refused: ${error.message}`)
      : error;
  }
  return { host: url.host, sealed: ctx.keyring.seal(url.href, id) };
}

export async function createFeed(ctx: Context, feed: BodyOf<'POST /admin/feeds'>): Promise<Feed> {
  const { count } = await rowOf(ctx, sql<{ count: number }>`select count(*)::int from feeds`);
  if (count >= MOST_FEEDS) throw new ApiError('too_large', `There can be at most ${MOST_FEEDS} feeds`);
  const id = newId();
  const { host, sealed } = sealAddress(ctx, id, feed.url);
  await sql`
    insert into feeds (id, name, sealed_url, host, every_minutes, is_full, active, next_run_at)
    values (${id}, ${feed.name}, ${sealed}, ${host}, ${feed.everyMinutes}, ${feed.full}, ${feed.active ?? true}, ${ctx.now()})
  `.execute(ctx.db);
  return readFeed(ctx, id);
}

export async function editFeed(ctx: Context, id: string, edit: BodyOf<'PATCH /admin/feeds/{id}'>): Promise<Feed> {
  const { name = null, everyMinutes = null, full = null, active = null } = edit;
  const { host = null, sealed = null } = edit.url ? sealAddress(ctx, id, edit.url) : {};
  await sql`
    update feeds set name = coalesce(${name}, name), host = coalesce(${host}, host),
      sealed_url = coalesce(${sealed}, sealed_url), every_minutes = coalesce(${everyMinutes}, every_minutes),
      is_full = coalesce(${full}, is_full), active = coalesce(${active}, active),
      next_run_at = least(next_run_at, ${ctx.now()}::timestamptz + make_interval(mins => ${everyMinutes}))
    where id = ${id}`.execute(ctx.db);
  return readFeed(ctx, id);
}

export const removeFeed = (ctx: Context, id: string) =>
  transaction(ctx, async (tx) => {
    await readFeed(tx, id);
    await sql`update imports set status = 'discarded' where feed_id = ${id} and status in ('reading', 'held')`.execute(
      tx.db,
    );
    await sql`delete from feeds where id = ${id}`.execute(tx.db);
  });

/** Answers the new import's id, or that of the feed's run which is under way. */
async function startRun(tx: Tx, feedId: string): Promise<string> {
  const [feed] = await rowsOf(
    tx,
    sql<{ name: string; isFull: boolean }>`
    update feeds set next_run_at = ${tx.now()}::timestamptz + make_interval(mins => every_minutes)
    where id = ${feedId} returning name, is_full`,
  );
  if (!feed) throw notFound('feed');
  const [underWay] = await rowsOf(
    tx,
    sql<{ id: string }>`select id from imports where feed_id = ${feedId} and ${OPEN}`,
  );
  if (underWay) return underWay.id;
  const id = newId();
  await sql`
    insert into imports (id, filename, feed_id, is_full, status, created_at)
    values (${id}, ${feed.name}, ${feedId}, ${feed.isFull}, 'reading', ${tx.now()})`.execute(tx.db);
  tx.enqueue(advanceImport, id, { onceBy: id });
  return id;
}

export const runFeed = (ctx: Context, feedId: string) => transaction(ctx, (tx) => startRun(tx, feedId));

/** A feed whose first preview still waits is left alone, so that it is not replaced while staff map it. */
export const runDueFeeds = (ctx: Context) =>
  transaction(ctx, async (tx) => {
    const due = await rowsOf(
      tx,
      sql<{ id: string }>`
      select id from feeds f where active and next_run_at <= ${tx.now()}
        and (exists (select from imports where feed_id = f.id and status = 'done')
          or not exists (select from imports where feed_id = f.id and status = 'held'))
      for no key update skip locked`,
    );
    for (const { id } of due) await startRun(tx, id);
  });
