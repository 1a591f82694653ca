import type { BodyOf, ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';

export function getProfile(ctx: Context, userId: string): Promise<ReplyOf<'GET /me'>> {
  return ctx.db
    .selectFrom('users')
    .leftJoin('secondFactors', 'userId', 'id')
    .select(['id', 'username', 'email', 'role', 'currency', 'locale', 'notifyOrders', 'notifyAnnouncements'])
    .select(sql<boolean>`enabled is true`.as('hasSecondFactor'))
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function updateProfile(ctx: Context, userId: string, changes: BodyOf<'PATCH /me'>) {
  if (Object.keys(changes).length > 0)
    await ctx.db.updateTable('users').set(changes).where('id', '=', userId).execute();
  return getProfile(ctx, userId);
}
