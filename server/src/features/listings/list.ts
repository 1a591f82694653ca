import { PLATFORM_IDS, toDecimal } from '@reseller/core';
import type { ItemOf, QueryOf, ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { HIGHEST_ID, idCursor, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import { thumbnailUrlOf } from '../catalog/index.ts';
import { LISTED_STATES, type ListingRow } from './tables.ts';

type Item = ItemOf<'GET /listings'>;
type Row = Omit<Item, 'price' | 'syncedAt' | 'thumbnailUrl'> &
  Pick<ListingRow, 'price' | 'syncedAt'> & { imageId: string | null };

const STATES: Item['state'][] = ['in_review', 'live', 'rejected', 'paused'];

/** Newest first. */
export async function listListings(
  ctx: Context,
  userId: string,
  query: QueryOf<'GET /listings'>,
): Promise<ReplyOf<'GET /listings'>> {
  const states = sql`${query.state ? [query.state] : STATES}::text[]`;
  const platforms = sql`${query.platform ? [query.platform] : PLATFORM_IDS}::text[]`;
  const ours = sql`user_id = ${userId} and id < ${idCursor(query.cursor, HIGHEST_ID)}`;
  // The newest of each state on each platform, merged, so that one index serves every choice of filters.
  const candidates = query.productId
    ? sql`
      select id from listings where ${ours} and shown_state = any(${states}) and platform = any(${platforms})
        and variant_id = any(array(select id from variants where product_id = ${query.productId}))`
    : sql`
      select id from unnest(${states}) s (state) cross join unnest(${platforms}) p (platform) cross join lateral (
        select id from listings l where ${ours} and l.shown_state = s.state and l.platform = p.platform
        order by id desc limit ${PAGE_ROWS}) newest`;
  const rows = await rowsOf(
    ctx,
    sql<Row>`
      select l.id, platform, l.product_id, p.name, l.sku, v.options, p.image_ids[1] as image_id, shown_state as state,
        case when state = 'live' and shown_state = 'paused' then withheld else coalesce(reason, withheld) end as reason,
        detail, price, l.stock, priced_by, synced_at,
        state = any(${LISTED_STATES}) and batch_id is null and zero_batch_id is null
          and (sent_price, sent_stock) is not distinct from (price, l.stock) as in_sync
      from listings l join variants v on v.id = l.variant_id join products p on p.id = l.product_id
      where l.id = any(array(${candidates} order by id desc limit ${PAGE_ROWS}))
      order by l.id desc`,
  );
  return pageOf(
    rows,
    ({ id }) => id,
    ({ imageId, price, syncedAt, ...row }) => ({
      ...row,
      thumbnailUrl: thumbnailUrlOf(imageId),
      price: toDecimal(price),
      syncedAt: syncedAt?.toISOString() ?? null,
    }),
  );
}
