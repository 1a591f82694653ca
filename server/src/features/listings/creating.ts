import { sql } from 'kysely';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import type { ListingDraft } from '../../platforms/connector.ts';
import { prepareDrafts } from '../mappings/index.ts';
import { answer } from './after-write.ts';
import { newBatch, openBatches, send } from './batches.ts';
import type { Link } from './link.ts';
import { paceOf } from './pace.ts';
import { changeListings, lockListings, refOf, withIds } from './rows.ts';
import type { Change, Listing, Reason } from './tables.ts';

const IS_DUE = sql`state = 'unsent' and write_due_at <= now()`;

/** A full batch of whole products. Only a product too large for any batch is split. */
async function nextToCreate(ctx: Context, { connection, connector }: Link) {
  const size = connector.batchSizes.create;
  const due = await rowsOf(
    ctx,
    sql<{ id: string; productId: string }>`
      select id, product_id from listings where integration_id = ${connection.id} and ${IS_DUE}
      order by write_due_at, product_id limit ${size + 1}`,
  );
  const whole = due.filter(({ productId }) => productId !== due[size]?.productId);
  return whole.length > 0 ? whole : due.slice(0, size);
}

export async function createSome(ctx: Context, link: Link): Promise<void> {
  const { connection, connector, shop } = link;
  const next = await nextToCreate(ctx, link);
  const prepared = await prepareDrafts(ctx, connection.platform, [...new Set(next.map(({ productId }) => productId))]);

  const { batch, drafts } = await transaction(ctx, async (tx) => {
    const pace = paceOf(ctx.config);
    const due = await lockListings(tx, sql`${withIds(next.map(({ id }) => id))} and ${IS_DUE}`);
    const onOffer = new Set(due.filter(({ stock }) => stock > 0).map(({ productId }) => productId));
    const drafts = new Map<string, ListingDraft>();
    for (const listing of due) {
      const { id, productId, variantId, price, stock, submittedAt } = listing;
      const draft = prepared.get(productId)?.variants.find((variant) => variant.variantId === variantId)?.draft;
      if (!draft || !onOffer.has(productId)) continue;
      // A create that may have arrived keeps its names, or a renamed variant would be listed twice.
      drafts.set(id, { ...draft, ...(submittedAt ? refOf(listing) : { ids: listing.ids }), price, stock });
    }
    const batch = newBatch(
      'create',
      connection.id,
      due.filter(({ id }) => drafts.has(id)),
    );

    /** It was ready when it was asked for. An earlier try may have arrived, which the read-back finds. */
    function dropped(listing: Listing): Change {
      const reason: Reason = listing.withheld ?? prepared.get(listing.productId)?.obstacles[0]?.obstacle ?? 'inactive';
      return { ...answer(listing, reason), state: 'gone', reason, detail: null, readAt: pace.readSoon() };
    }

    if (drafts.size > 0) await openBatches(tx, [batch]);
    await changeListings(tx, due, (listing) => {
      const draft = drafts.get(listing.id);
      if (!draft) return dropped(listing);
      const { sku, barcode, price, stock } = draft;
      const sent = { sku, barcode, sentPrice: price, sentStock: stock, submittedAt: pace.now };
      return { ...sent, batchId: batch.id, revision: listing.revision + 1 };
    });
    return { batch, drafts: [...drafts.values()] };
  });
  if (drafts.length > 0) await send(ctx, link, batch, () => connector.createListings(shop, drafts));
}
