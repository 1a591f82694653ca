import { addDays, dayOf, startOfDay } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowOf, tell } from '../../infra/context.ts';
import { newestFirstPage } from '../../infra/cursor.ts';
import { newId } from '../../infra/db.ts';
import { isAddressee, type Notifier, noticeValues } from './notifier.ts';

const KEEP_DAYS = 90;
const PRUNE_ROWS = 5000;
const MOST_COUNTED = 100;

/** Puts the notice in the app's list and tells open apps, whatever the member's toggles say. */
export const localNotifier: Notifier = {
  async send(ctx, to, notice) {
    const id = newId();
    await sql`
      insert into notifications (user_id, id, kind, params, target_id, at)
      select u.id, ${id}, ${noticeValues(notice)}, ${ctx.now()} from users u where ${isAddressee(to)}`.execute(ctx.db);
    tell(ctx, to, { type: 'notification', id });
  },
};

export function listNotifications(ctx: Context, userId: string, cursor: string | undefined) {
  const rows = ctx.db
    .selectFrom('notifications')
    .select(['id', 'kind', 'params', 'targetId', 'at', 'read'])
    .where('userId', '=', userId);
  return newestFirstPage(rows, 'id', cursor, (row) => ({ ...row, at: row.at.toISOString() }));
}

/** Stops at 100, which a badge shows as "99+". */
export async function countUnread(ctx: Context, userId: string): Promise<number> {
  const { count } = await rowOf(
    ctx,
    sql<{ count: number }>`
      select count(*)::int
      from (select from notifications where user_id = ${userId} and not read limit ${sql.lit(MOST_COUNTED)}) unread`,
  );
  return count;
}

const isAbout = (announcementId: string) => sql<boolean>`kind = 'announcement' and target_id = ${announcementId}`;

/** All of a member's notifications, or the one about this announcement. */
export async function markRead(ctx: Context, userId: string, announcementId?: string): Promise<void> {
  const unread = ctx.db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', userId)
    .where(sql<boolean>`not read`);
  const { numUpdatedRows } = await (announcementId ? unread.where(isAbout(announcementId)) : unread).executeTakeFirst();
  if (numUpdatedRows > 0n) tell(ctx, userId, { type: 'notification' });
}

export async function retitleAnnouncementNotices(ctx: Context, announcementId: string, title: string): Promise<void> {
  const params = JSON.stringify({ title });
  for (const table of ['notifications', 'pushes'] as const) {
    await ctx.db.updateTable(table).set({ params }).where(isAbout(announcementId)).execute();
  }
  tell(ctx, 'everyone', { type: 'notification' });
}

export async function withdrawAnnouncementNotices(ctx: Context, announcementId: string): Promise<void> {
  for (const table of ['notifications', 'pushes'] as const) {
    await ctx.db.deleteFrom(table).where(isAbout(announcementId)).execute();
  }
  tell(ctx, 'everyone', { type: 'notification' });
}

export async function pruneNotifications(ctx: Context, _: unknown, stopping: AbortSignal): Promise<void> {
  const oldestKept = startOfDay(addDays(dayOf(ctx.now()), -KEEP_DAYS));
  while (!stopping.aborted) {
    const { numAffectedRows } = await sql`
      delete from notifications where (user_id, id) in (
        select user_id, id from notifications where at < ${oldestKept} limit ${sql.lit(PRUNE_ROWS)}
      )`.execute(ctx.db);
    if (Number(numAffectedRows) < PRUNE_ROWS) return;
  }
}
