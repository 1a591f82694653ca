import { type RawBuilder, sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { LEASE } from '../../infra/lease.ts';
import type { ListingRef, OfferUpdate } from '../../platforms/connector.ts';
import { refOf } from './rows.ts';
import type { Batch, ListingRow } from './tables.ts';

type Claimed = ListingRef &
  Pick<ListingRow, 'id' | 'integrationId' | 'variantId' | 'productId' | 'price' | 'stock' | 'heldPrice'> & {
    changesPrice: boolean;
    changesStock: boolean;
  };

/** A batch that is recorded and not yet sent. */
export interface Claim {
  batch: Batch;
  listings: Claimed[];
}

/** What going into a batch does to a listing `l`. */
const ON_CLAIM: Record<Batch['kind'], RawBuilder<unknown>> = {
  // A create that may have arrived keeps its names, or a renamed variant would be listed twice.
  create: sql`batch_id = due.batch, sent_price = price, sent_stock = stock, submitted_at = now(),
    (sku, barcode) = (
      select case when l.submitted_at is null then v.sku else l.sku end,
        case when l.submitted_at is null then v.barcode else l.barcode end
      from variants v where v.id = l.variant_id)`,
  update: sql`batch_id = due.batch, sent_price = price, sent_stock = stock, is_sending_stock = changes_stock,
    doubt = case doubt when 'arrival' then doubt end`,
  zero: sql`zero_batch_id = due.batch, sent_stock = 0, is_overtaken = batch_id is not null`,
};

/**
 * Puts the listings that are `due` on these connections into one batch for each. Batches are recorded before their
 * call, so that a write is never in flight without a trace. A claim only takes work away, so it wakes nothing.
 */
export async function claim(
  ctx: Context,
  kind: Batch['kind'],
  integrationIds: string[],
  due: RawBuilder<unknown>,
): Promise<Claim[]> {
  const batchIds = Object.fromEntries(integrationIds.map((integrationId) => [integrationId, newId()]));
  const rows = await rowsOf(
    ctx,
    sql<Claimed>`
      with due as (
        select id, integration_id, (${JSON.stringify(batchIds)}::jsonb ->> integration_id::text)::uuid as batch,
          sent_price is distinct from price as changes_price, sent_stock is distinct from stock as changes_stock
        from listings where ${due} order by id for no key update),
      opened as (
        insert into listing_batches (id, integration_id, kind, listing_ids, check_at)
        select batch, integration_id, ${kind}, array_agg(id), now() + ${LEASE} from due group by batch, integration_id)
      update listings l set revision = revision + 1, ${ON_CLAIM[kind]} from due where l.id = due.id
      returning l.id, l.integration_id, variant_id, product_id, sku, barcode, ids, price, stock, held_price,
        changes_price, changes_stock`,
  );
  const byConnection = Map.groupBy(rows, ({ integrationId }) => integrationId);
  return Object.entries(batchIds).flatMap(([integrationId, id]) => {
    const listings = byConnection.get(integrationId);
    if (!listings) return [];
    return { batch: { id, integrationId, kind, listingIds: listings.map((listing) => listing.id) }, listings };
  });
}

/** A zero leaves the price to the next update. */
export const offerUpdatesOf = ({ batch, listings }: Claim): OfferUpdate[] =>
  listings.map((listing) => ({
    ...refOf(listing),
    price: listing.price,
    stock: listing.stock,
    changed: { price: listing.changesPrice && batch.kind !== 'zero', stock: listing.changesStock },
    previousPrice: listing.heldPrice,
  }));
