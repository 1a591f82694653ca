import { type RawBuilder, sql } from 'kysely';
import { type Context, rowOf, rowsOf, type Tx } from '../../infra/context.ts';
import { HIGHEST_ID, LOWEST_ID } from '../../infra/cursor.ts';
import { GOODS } from './offers.ts';

const CHANGES_PER_STEP = 5000;
/** What bounds how long a sell-out can wait behind other changes. */
const LISTINGS_PER_STEP = 2000;
const RESCANS_PER_STEP = 100;
const NEWEST_CHANGES = 20;

/** Listings `l` of the change `c`. The range lets one index serve a change with a user and one without. */
const MATCHES = sql`l.variant_id = c.variant_id
  and l.user_id between coalesce(c.user_id, ${LOWEST_ID}) and coalesce(c.user_id, ${HIGHEST_ID})
  and (c.platform is null or l.platform = c.platform)`;

export function recomputeSoon(
  tx: Tx,
  which: RawBuilder<unknown>,
  { isUrgent = false, forgetsStock = false } = {},
): void {
  tx.send(sql`
    insert into offer_backlog (variant_id, user_id, platform, is_urgent, forgets_stock)
    select variant_id, user_id, platform, ${isUrgent}, ${forgetsStock} from listings where ${which}`);
  tx.publish('offersChanged', null);
}

/**
 * Sorts new change rows into the backlog. The newest go first, so that a sale does
 * not queue behind an import. A change of stock that stays above every cap is dropped here, and costs nothing more.
 */
export function sortChanges(tx: Tx, stockBuffer: number): void {
  tx.send(sql`
      with taken as (
        delete from offer_changes where id = any(array(select id from offer_changes order by id desc limit ${CHANGES_PER_STEP}))
        returning variant_id, user_id, platform),
      c as (select distinct * from taken),
      rescans as (
        insert into offer_rescans (integration_id)
        select distinct i.id from c join integrations i
          on (c.user_id is null or i.user_id = c.user_id) and (c.platform is null or i.platform = c.platform)
        where c.variant_id is null and i.removed_at is null
        on conflict (integration_id) do update set after_variant_id = null)
        insert into offer_backlog (variant_id, user_id, platform, listing_count, is_urgent)
        select c.variant_id, c.user_id, c.platform, concerned.count, v.stock <= ${stockBuffer} or not (v.active and p.active)
        from c join variants v on v.id = c.variant_id join products p on p.id = v.product_id
        cross join lateral (
          select count(*) from listings l join integrations i on i.id = l.integration_id
          where ${MATCHES} and not (c.user_id is null and c.platform is null
            and l.goods = ${GOODS} and l.stock = i.stock_cap and v.stock - ${stockBuffer} >= i.stock_cap)) concerned
        where concerned.count > 0`);
}

/** How many listings the newest changes will take off sale, up to a step's worth. It needs no lock. */
export async function countSellingOut(ctx: Context, stockBuffer: number): Promise<number> {
  const { count } = await rowOf(
    ctx,
    sql<{ count: number }>`
      select count(*)::integer from (
        select from (select variant_id from offer_changes order by id desc limit ${NEWEST_CHANGES}) c
        join variants v on v.id = c.variant_id and v.stock <= ${stockBuffer}
        join listings l on l.variant_id = v.id and l.stock > 0 limit ${LISTINGS_PER_STEP}) selling_out`,
  );
  return count;
}

interface Stale {
  id: string;
  isUrgent: boolean;
  forgetsStock: boolean;
}

/** The listings of the next changes to single variants. While there are urgent ones, only those. */
export const takeBacklog = (tx: Tx): Promise<Stale[]> =>
  rowsOf(
    tx,
    sql<Stale>`
      with first as (select * from offer_backlog order by is_urgent desc, id limit ${LISTINGS_PER_STEP}),
      ranked as (
        select id, is_urgent = bool_or(is_urgent) over () as is_foremost,
          sum(listing_count) over (order by is_urgent desc, id) - listing_count as listings_before
        from first),
      c as (
        delete from offer_backlog
        where id = any(array(select id from ranked where is_foremost and listings_before < ${LISTINGS_PER_STEP}))
        returning *)
      select l.id, bool_or(is_urgent) as is_urgent, bool_or(forgets_stock) as forgets_stock
      from c cross join lateral (select id from listings l where ${MATCHES} offset 0) l group by l.id`,
  );

/** The next listings of the connections that are being gone over whole, and the connections that this finishes. */
export async function takeRescans(tx: Tx): Promise<{ ids: string[]; finished: string[] }> {
  const rows = await rowsOf(
    tx,
    sql<{ integrationId: string; id: string | null; variantId: string | null }>`
      select r.integration_id, l.id, coalesce(l.variant_id, r.after_variant_id) as variant_id
      from (select * from offer_rescans order by queued_at limit ${RESCANS_PER_STEP}) r left join lateral (
        select id, variant_id from listings
        where integration_id = r.integration_id and variant_id > coalesce(r.after_variant_id, ${LOWEST_ID})
        order by variant_id limit ${LISTINGS_PER_STEP}) l on true
      limit ${LISTINGS_PER_STEP}`,
  );
  if (rows.length === 0) return { ids: [], finished: [] };
  // The rows come a connection at a time, so only the last can have been cut short. It goes to the back.
  const cut = rows[LISTINGS_PER_STEP - 1];
  const ended = rows.filter(({ integrationId }) => integrationId !== cut?.integrationId);
  const connectionsOf = (some: typeof rows) => [...new Set(some.map(({ integrationId }) => integrationId))];
  tx.send(sql`
    with ended as (delete from offer_rescans where integration_id = any(${connectionsOf(ended)}::uuid[]))
    update offer_rescans set after_variant_id = ${cut?.variantId ?? null}, queued_at = clock_timestamp()
    where integration_id = ${cut?.integrationId ?? null}`);
  // A connection that has no listings has nothing to wake.
  return {
    ids: rows.flatMap(({ id }) => id ?? []),
    finished: connectionsOf(ended.filter(({ variantId }) => variantId)),
  };
}
