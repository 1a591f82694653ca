import { type Minor, notFound, toDecimal } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { HIGHEST_ID, idCursor, newestFirstPage, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import { thumbnailUrlOf } from '../catalog/index.ts';
import { BUYBOX_PLATFORMS } from './rounds.ts';
import type { BuyboxCheck } from './tables.ts';

const amountOrNull = (amount: Minor | null) => (amount === null ? null : toDecimal(amount));

const checkReply = (check: BuyboxCheck) => ({
  ourPrice: toDecimal(check.ourPrice),
  bestPrice: amountOrNull(check.bestPrice),
  hasBuybox: check.hasBuybox,
  newPrice: amountOrNull(check.newPrice),
  floor: toDecimal(check.floor),
  decision: check.decision,
  checkedAt: check.checkedAt.toISOString(),
});

export async function latestChecks(ctx: Context, userId: string, cursor?: string): Promise<ReplyOf<'GET /buybox'>> {
  const rows = await rowsOf(
    ctx,
    sql<BuyboxCheck & { productId: string; name: string; sku: string; imageId: string | null }>`
      select checked.*, p.name, p.image_ids[1] as image_id
      from unnest(${BUYBOX_PLATFORMS}::text[]) eligible (platform) cross join lateral (
        select latest.*, l.product_id, l.sku from listings l cross join lateral (
          select * from buybox_checks where listing_id = l.id order by id desc limit 1) latest
        where l.user_id = ${userId} and l.shown_state = 'live' and l.platform = eligible.platform
          and l.id < ${idCursor(cursor, HIGHEST_ID)}
        order by l.id desc limit ${PAGE_ROWS}) checked
      join products p on p.id = checked.product_id
      order by checked.listing_id desc limit ${PAGE_ROWS}`,
  );
  return pageOf(
    rows,
    ({ listingId }) => listingId,
    (row) => {
      const { listingId, productId, name, sku } = row;
      return { listingId, productId, name, sku, thumbnailUrl: thumbnailUrlOf(row.imageId), ...checkReply(row) };
    },
  );
}

export async function checksOfListing(
  ctx: Context,
  userId: string,
  listingId: string,
  cursor?: string,
): Promise<ReplyOf<'GET /buybox/{listingId}/checks'>> {
  const owned = ctx.db
    .selectFrom('listings')
    .select('id')
    .where((is) => is.and({ id: listingId, userId }));
  if (!(await owned.executeTakeFirst())) throw notFound('listing');
  const rows = ctx.db.selectFrom('buyboxChecks').selectAll().where('listingId', '=', listingId);
  return newestFirstPage(rows, 'id', cursor, (row) => ({ id: row.id, ...checkReply(row) }));
}
