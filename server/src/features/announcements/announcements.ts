import { notFound } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, tell, transaction } from '../../infra/context.ts';
import { newestFirstPage } from '../../infra/cursor.ts';
import { newId } from '../../infra/db.ts';
import { markRead, notify, retitleAnnouncementNotices, withdrawAnnouncementNotices } from '../notifications/index.ts';
import type { AnnouncementRow } from './tables.ts';

type Text = BodyOf<'POST /admin/announcements'>;

const missing = () => notFound('announcement');
const toAnnouncement = (row: AnnouncementRow) => ({ ...row, publishedAt: row.publishedAt.toISOString() });

const selectFor = (ctx: Context, readerId: string) =>
  ctx.db
    .selectFrom('announcements')
    .selectAll()
    .select(
      sql<boolean>`exists (select from announcement_reads where announcement_id = id and user_id = ${readerId})`.as(
        'read',
      ),
    );

export const listAnnouncements = (ctx: Context, readerId: string, cursor: string | undefined) =>
  newestFirstPage(selectFor(ctx, readerId), 'id', cursor, toAnnouncement);

export async function latestAnnouncements(ctx: Context, readerId: string, count: number) {
  return (await selectFor(ctx, readerId).orderBy('id', 'desc').limit(count).execute()).map(toAnnouncement);
}

export async function getAnnouncement(ctx: Context, readerId: string, id: string) {
  return toAnnouncement(await selectFor(ctx, readerId).where('id', '=', id).executeTakeFirstOrThrow(missing));
}

export function markAnnouncementRead(ctx: Context, userId: string, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await tx.db
      .selectFrom('announcements')
      .select('id')
      .where('id', '=', id)
      .forKeyShare()
      .executeTakeFirstOrThrow(missing);
    await tx.db
      .insertInto('announcementReads')
      .values({ announcementId: id, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await markRead(tx, userId, id);
    tell(tx, userId, { type: 'announcement', id });
  });
}

export function postAnnouncement(ctx: Context, { title, body }: Text) {
  const row = { id: newId(), title, body, publishedAt: ctx.now() };
  return transaction(ctx, async (tx) => {
    await tx.db.insertInto('announcements').values(row).execute();
    await notify(tx, 'everyone', { kind: 'announcement', params: { title }, targetId: row.id });
    tell(tx, 'everyone', { type: 'announcement', id: row.id });
    return toAnnouncement({ ...row, read: false });
  });
}

/** Nobody is notified again, and read marks stay. */
export function correctAnnouncement(ctx: Context, id: string, { title, body }: Text) {
  return transaction(ctx, async (tx) => {
    const row = await tx.db
      .updateTable('announcements')
      .set({ title, body })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(missing);
    await retitleAnnouncementNotices(tx, id, title);
    tell(tx, 'everyone', { type: 'announcement', id });
    return toAnnouncement({ ...row, read: false });
  });
}

export function withdrawAnnouncement(ctx: Context, id: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await tx.db.deleteFrom('announcements').where('id', '=', id).returning('id').executeTakeFirstOrThrow(missing);
    await withdrawAnnouncementNotices(tx, id);
    tell(tx, 'everyone', { type: 'announcement', id });
  });
}
