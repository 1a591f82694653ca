import { Readable } from 'node:stream';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import type { Db } from '../../infra/db.ts';

export interface Finding {
  check: string;
  /** The member, order, variant or top-up. */
  subject: string;
  stored: string;
  recomputed: string;
}

const MOST_FINDINGS_PER_CHECK = 100;
const CHECKS_AT_ONCE = 3;

const entriesOf = (type: string) =>
  sql`(select order_id, sum(amount) as total from ledger_entries where type = ${sql.lit(type)} group by order_id)`;

/** Each answers rows of a subject, what is stored, and what the rows beneath it give. It shares no code with the writers. */
const CHECKS: Record<string, RawBuilder<unknown>> = {
  'A balance is the sum of its entries': sql`
    select u.username, w.balance, coalesce(e.total, 0)
    from wallets w join users u on u.id = w.user_id
    left join (select user_id, sum(amount) as total from ledger_entries group by user_id) e using (user_id)`,
  'No entry is missing': sql`
    select u.username, w.last_position, coalesce(e.entries, 0)
    from wallets w join users u on u.id = w.user_id
    left join (select user_id, count(*) as entries from ledger_entries group by user_id) e using (user_id)`,
  'An entry carries the running balance': sql`
    select cause, balance_after, sum(amount) over (partition by user_id order by position) from ledger_entries`,
  "An order's entries are in its owner's ledger": sql`
    select e.cause, e.user_id, o.user_id from ledger_entries e left join orders o on o.id = e.order_id
    where e.type in ('order_debit', 'refund')`,
  "An order's debit is in the ledger": sql`
    select number, debited, -coalesce(e.total, 0) from orders o left join ${entriesOf('order_debit')} e on e.order_id = o.id`,
  "An order's refunds are in the ledger": sql`
    select number, refunded, coalesce(e.total, 0) from orders o left join ${entriesOf('refund')} e on e.order_id = o.id`,
  "An order's goods are the sum of its lines": sql`
    select number, goods, l.total from orders o
    left join (select order_id, sum(qty * unit_cost) as total from order_lines group by order_id) l on l.order_id = o.id`,
  'An order has paid for what it kept, and no more': sql`
    select number, debited - refunded,
      case when status in ('awaiting_balance', 'cancelled') then 0 else goods + shipping - coalesce(back.total, 0) end
    from orders o left join (
      select r.order_id, sum(rl.qty * l.unit_cost) as total
      from order_returns r join return_lines rl on rl.return_id = r.id join order_lines l on l.id = rl.line_id
      where r.status = 'confirmed' group by r.order_id
    ) back on back.order_id = o.id`,
  'A top-up is credited once': sql`
    select t.id, coalesce(credited, 0), coalesce(e.amount, 0) from top_ups t
    full join (select * from ledger_entries where type = 'topup') e on e.cause = 'topup:' || t.id and e.user_id = t.user_id`,
  'Reserved stock is what open orders hold': sql`
    select sku, reserved, coalesce(held.total, 0) from variants v left join (
      select variant_id, sum(qty) as total from order_lines l join orders o on o.id = l.order_id
      where o.status in ('new', 'preparing') or (o.status = 'awaiting_balance' and o.platform is not null)
      group by variant_id
    ) held on held.variant_id = v.id`,
};

async function runCheck(db: Db, check: string, rows: RawBuilder<unknown>): Promise<Finding[]> {
  // Without the order, the planner would count on the limit to end the query early, which sound books never do.
  const differences = await sql<Omit<Finding, 'check'>>`
    select subject::text, stored::text, coalesce(recomputed::text, 'nothing') as recomputed
    from (${rows}) as checked (subject, stored, recomputed)
    where stored is distinct from recomputed order by 1 limit ${sql.lit(MOST_FINDINGS_PER_CHECK)}`.execute(db);
  return differences.rows.map((difference) => ({ check, ...difference }));
}

/**
 * Recomputes the books. Each check is one statement, which sees one moment, so it can run beside a busy server.
 * Amounts are in minor units.
 */
export const auditBooks = ({ db }: Context): Promise<Finding[]> =>
  Readable.from(Object.entries(CHECKS))
    .flatMap(([check, rows]) => runCheck(db, check, rows), { concurrency: CHECKS_AT_ONCE })
    .toArray();
