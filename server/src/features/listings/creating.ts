import { sql } from 'kysely';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { prepareDrafts } from '../mappings/index.ts';
import { answer } from './after-write.ts';
import { send } from './batches.ts';
import { claim } from './claims.ts';
import type { Link } from './link.ts';
import { paceOf } from './pace.ts';
import { changeListings, lockListings, withIds } from './rows.ts';
import type { ListingRow } from './tables.ts';

const IS_DUE = sql`state = 'unsent' and write_due_at <= now()`;

/** While a publish job is still adding listings, only a full batch is due. Its last step wakes the writer again. */
export function createsDueAt({ connection, connector }: Link) {
  const unsent = sql`listings where integration_id = ${connection.id} and state = 'unsent' and write_due_at is not null`;
  return sql`case
    when not exists (
      select from publish_parts
      where integration_id = ${connection.id} and done + failed + skipped < total and staged < total)
    then (select min(write_due_at) from ${unsent})
    else (select write_due_at from ${unsent} order by write_due_at offset ${connector.batchSizes.create} limit 1) end`;
}

/** A full batch of whole products. Only a product too large for any batch is split. */
async function nextToCreate(ctx: Context, { connection, connector }: Link) {
  const size = connector.batchSizes.create;
  const due = await rowsOf(
    ctx,
    sql<Pick<ListingRow, 'id' | 'productId' | 'variantId' | 'stock'>>`
      select id, product_id, variant_id, stock from listings where integration_id = ${connection.id} and ${IS_DUE}
      order by write_due_at, product_id limit ${size + 1}`,
  );
  const whole = due.filter(({ productId }) => productId !== due[size]?.productId);
  return whole.length > 0 ? whole : due.slice(0, size);
}

type Prepared = Awaited<ReturnType<typeof prepareDrafts>>;

const productsInStock = (listings: Pick<ListingRow, 'productId' | 'stock'>[]) =>
  new Set(listings.filter(({ stock }) => stock > 0).map(({ productId }) => productId));

/** They were ready when they were asked for. An earlier try may have arrived, which the read-back finds. */
function drop(ctx: Context, ids: string[], prepared: Prepared, onOffer: Set<string>): Promise<void> {
  return transaction(ctx, async (tx) => {
    const readAt = paceOf(ctx.config).readSoon();
    const locked = await lockListings(tx, sql`${withIds(ids)} and ${IS_DUE}`);
    // Stock was read without a lock. A product that has gained some since is left for the next step.
    const restocked = productsInStock(locked).difference(onOffer);
    await changeListings(tx, locked, (listing) => {
      if (restocked.has(listing.productId)) return undefined;
      const reason = listing.withheld ?? prepared.get(listing.productId)?.obstacles[0]?.obstacle ?? 'inactive';
      return { ...answer(listing, reason), state: 'gone', reason, detail: null, readAt };
    });
  });
}

/** Sends the next products that are still ready and have a variant in stock, and drops the others. */
export async function createSome(ctx: Context, link: Link): Promise<void> {
  const { connection, connector, shop } = link;
  const next = await nextToCreate(ctx, link);
  const prepared = await prepareDrafts(ctx, connection.platform, [...new Set(next.map(({ productId }) => productId))]);
  const drafts = new Map(
    [...prepared.values()].flatMap(({ variants }) => variants.map(({ variantId, draft }) => [variantId, draft])),
  );
  const onOffer = productsInStock(next);
  const isReady = ({ productId, variantId }: (typeof next)[number]) => onOffer.has(productId) && drafts.has(variantId);
  const idsOf = (listings: typeof next) => listings.map(({ id }) => id);

  const unready = next.filter((listing) => !isReady(listing));
  if (unready.length > 0) await drop(ctx, idsOf(unready), prepared, onOffer);
  const [claimed] = await claim(
    ctx,
    'create',
    [connection.id],
    sql`${withIds(idsOf(next.filter(isReady)))} and ${IS_DUE}`,
  );
  if (!claimed) return;
  const listings = claimed.listings.flatMap(({ variantId, sku, barcode, ids, price, stock }) => {
    const draft = drafts.get(variantId);
    return draft ? { ...draft, sku, barcode, ids, price, stock } : [];
  });
  await send(ctx, link, claimed.batch, () => connector.createListings(shop, listings));
}
