import type { Feature } from '../../http/handlers.ts';
import { HIGHEST_ID, idCursor, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';

export const staffLog: Feature = {
  routes: {
    'GET /admin/log': async (ctx, { query }) => {
      const rows = await ctx.db
        .selectFrom('staffLog')
        .innerJoin('users', 'users.id', 'userId')
        .select(['staffLog.id', 'username', 'action', 'input', 'outcome', 'at'])
        .where('staffLog.id', '<', idCursor(query.cursor, HIGHEST_ID))
        .orderBy('staffLog.id', 'desc')
        .limit(PAGE_ROWS)
        .execute();
      return pageOf(
        rows,
        ({ id }) => id,
        (row) => ({ ...row, at: row.at.toISOString() }),
      );
    },
  },
};
