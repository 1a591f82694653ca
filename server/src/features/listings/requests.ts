import { sql } from 'kysely';
import { rowsOf, type Tx } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { lockOffers, offersOfUnlisted } from './offers.ts';
import { AT_ONCE } from './pace.ts';
import { changeListings, lockListings, recordOf, tellListingsChanged } from './rows.ts';
import { type Change, LISTED_STATES, type Listing } from './tables.ts';

type Mode = NonNullable<Listing['awaited']>;
type Target = Pick<Listing, 'integrationId' | 'userId' | 'platform'>;

function requestOf(listing: Listing, mode: Mode): Change {
  const asked: Change = { awaited: mode, attempts: 0, retryAt: AT_ONCE, zeroRetryAt: AT_ONCE };
  if (mode === 'update') {
    const resend = { sentPrice: null, sentStock: null, revision: listing.revision + 1 };
    return LISTED_STATES.includes(listing.state) ? { ...asked, ...resend } : {};
  }
  // One that may be on the platform is adopted by reading it back, and created only if it is not there.
  if (listing.state !== 'rejected' && listing.state !== 'gone') return { ...asked, readAt: AT_ONCE };
  if (listing.withheld === 'inactive') return {};
  return { ...asked, state: 'unsent', submittedAt: null, reason: null, detail: null, revision: listing.revision + 1 };
}

async function insertListings(tx: Tx, target: Target, productIds: string[]): Promise<void> {
  const offers = await offersOfUnlisted(tx, target.integrationId, productIds);
  const rows = offers.map(({ variantId, productId, sku, barcode, offer }) =>
    recordOf(newId(), { variantId, productId, sku, barcode, ...offer }),
  );
  tx.send(sql`
    insert into listings (integration_id, user_id, platform, awaited,
      id, variant_id, product_id, sku, barcode, price, stock, priced_by, withheld, break_even, is_losing, goods)
    select ${target.integrationId}, ${target.userId}, ${target.platform}, 'create', added.*
    from json_to_recordset(${JSON.stringify(rows)}) as added (id uuid, "variantId" uuid, "productId" uuid, sku text,
      barcode text, price bigint, stock integer, "pricedBy" text, withheld text, "breakEven" bigint, "isLosing" boolean,
      goods text)
    on conflict (integration_id, variant_id) do nothing`);
  tellListingsChanged(tx, target);
}

/** Asks for these products' listings to be created, or their offers sent again. Each is `awaited` until answered. */
export async function requestListings(tx: Tx, target: Target, mode: Mode, productIds: string[]): Promise<void> {
  // Held until the commit, so that a removal cannot miss the new listings.
  const connected = sql`select from integrations where id = ${target.integrationId} and removed_at is null for share`;
  if ((await rowsOf(tx, connected)).length === 0) return;
  const ofProducts = sql`integration_id = ${target.integrationId}
    and variant_id = any(array(select id from variants where product_id = any(${productIds}::uuid[])))`;
  lockOffers(tx, 'new');
  const existing = await lockListings(tx, ofProducts);
  if (mode === 'create') await insertListings(tx, target, productIds);
  const changeOf = (listing: Listing) => ({ ...requestOf(listing, mode), failure: null, failureDetail: null });
  await changeListings(tx, existing, changeOf, [{ integrationId: target.integrationId, write: AT_ONCE }]);
}
