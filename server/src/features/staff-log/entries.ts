import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { newestFirstPage } from '../../infra/cursor.ts';

const MOST_SUBJECTS = 10;
/** The address's ids, or a list of orders. A long input is cut short, and so is not read as JSON. */
const NAMING_PART = /^\{"params":\{[^}]*|"ids":\[[^\]]*/;
const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const subjectIdsIn = (input: string) => input.match(NAMING_PART)?.[0].match(ID)?.slice(0, MOST_SUBJECTS) ?? [];

/** What staff call each thing that they can act on. */
async function namesOf(ctx: Context, ids: string[]): Promise<Map<string, string>> {
  const rows = await rowsOf(
    ctx,
    sql<{ id: string; name: string }>`
      select * from (
        select id, username as name from users
        union all select t.id, username from top_ups t join users u on u.id = user_id
        union all select id, number::text from orders
        union all select r.id, o.number::text from order_returns r join orders o on o.id = order_id
        union all select id, platform_number from unreadable_orders where platform_number is not null
        union all select id, name from products
        union all select id, sku from variants
        union all select id, name from categories
        union all select id, title from announcements
        union all select id, filename from imports
        union all select id, name from feeds
      ) named where id = any(${ids}::uuid[])`,
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function listEntries(ctx: Context, cursor: string | undefined) {
  const entries = ctx.db
    .selectFrom('staffLog')
    .innerJoin('users', 'users.id', 'userId')
    .select(['staffLog.id', 'username', 'action', 'input', 'outcome', 'at']);
  const page = await newestFirstPage(entries, 'staffLog.id', cursor, (row) => ({ ...row, at: row.at.toISOString() }));
  const names = await namesOf(
    ctx,
    page.items.flatMap(({ input }) => subjectIdsIn(input)),
  );
  const subjectsOf = (input: string) => subjectIdsIn(input).flatMap((id) => names.get(id) ?? []);
  return { ...page, items: page.items.map((entry) => ({ ...entry, subjects: subjectsOf(entry.input) })) };
}
