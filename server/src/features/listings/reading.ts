import { type RawBuilder, sql } from 'kysely';
import { type Context, rowsOf, transaction } from '../../infra/context.ts';
import { LOWEST_ID } from '../../infra/cursor.ts';
import type { ListingRef, RemoteListing } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { chunked } from '../../platforms/replies.ts';
import { afterRead } from './after-read.ts';
import { recomputeSoon } from './backlog.ts';
import { ask, type Link } from './link.ts';
import { gatherNotices } from './notices.ts';
import { paceOf } from './pace.ts';
import { giveWay } from './right-of-way.ts';
import { changeListings, lockListings, refOf, withIds } from './rows.ts';
import type { Change, Listing, ListingRow } from './tables.ts';
import type { DutyPlan } from './turns.ts';

/** A long read is applied in pieces, so that its locks never hold up a zero. */
const LISTINGS_PER_COMMIT = 500;

type Asked = ListingRef & Pick<ListingRow, 'id' | 'variantId' | 'revision'>;

const listingsToRead = (ctx: Context, { connection, connector }: Link, which: RawBuilder<unknown>) =>
  rowsOf(
    ctx,
    sql<Asked>`
      select id, variant_id, revision, sku, barcode, ids from listings
      where integration_id = ${connection.id} and ${which} limit ${connector.batchSizes.read}`,
  );

/** With no `found`, the read failed, and these listings step aside for others. */
function apply(ctx: Context, asked: Asked[], found: Map<string, RemoteListing> | undefined): Promise<void> {
  return transaction(ctx, async (tx) => {
    const pace = paceOf(ctx.config);
    const revisions = new Map(asked.map(({ id, revision }) => [id, revision]));
    const locked = await lockListings(tx, withIds([...revisions.keys()]));
    const repriced: string[] = [];
    const paused: Listing[] = [];
    await changeListings(tx, locked, (listing): Change => {
      if (!found || listing.revision !== revisions.get(listing.id)) return { readAt: pace.readSoon() };
      const change = afterRead(listing, found.get(listing.sku), pace);
      const { hasWrongPrice, commissionBps } = { ...listing, ...change };
      if (hasWrongPrice && !listing.hasWrongPrice) paused.push(listing);
      else if (hasWrongPrice !== listing.hasWrongPrice || commissionBps !== listing.commissionBps) {
        repriced.push(listing.id);
      }
      return change;
    });
    if (repriced.length > 0) recomputeSoon(tx, withIds(repriced));
    if (paused.length > 0) recomputeSoon(tx, withIds(paused.map(({ id }) => id)), { isUrgent: true });
    gatherNotices(
      tx,
      paused.map(({ userId, platform }) => ({ userId, kind: 'listings_paused', platform })),
    );
  });
}

async function readBack(ctx: Context, link: Link, asked: Asked[]): Promise<void> {
  const { connector, shop } = link;
  const remotes = await ask(link, connector.readListings(shop, asked.map(refOf)));
  const found = remotes instanceof PlatformError ? undefined : new Map(remotes.map((remote) => [remote.sku, remote]));
  for (const some of chunked(asked, LISTINGS_PER_COMMIT)) {
    await giveWay();
    await apply(ctx, some, found);
  }
  if (remotes instanceof PlatformError) throw remotes;
  const matched = asked.flatMap((listing) => {
    const remote = found?.get(listing.sku);
    return remote?.state === 'needs_approval' ? { ...refOf(listing), ids: { ...listing.ids, ...remote.ids } } : [];
  });
  if (matched.length > 0) await connector.approveMatches?.(shop, matched);
}

export const reading: DutyPlan = {
  duty: 'read',
  slots: 32,
  holdsUp: sql`read_due_at is not null and write_due_at is null`,
  async step(ctx, link) {
    const asked = await listingsToRead(ctx, link, sql`read_due_at <= now() order by read_due_at`);
    if (asked.length > 0) await readBack(ctx, link, asked);
    return asked.length > 0;
  },
  nextDueAt: ({ connection }) =>
    sql`(select min(read_due_at) from listings where integration_id = ${connection.id} and read_due_at is not null)`,
};

/** Reads back every listing that has no write in flight, due or not. */
export async function readEverything(ctx: Context, link: Link): Promise<void> {
  for (let after: string | undefined = LOWEST_ID; after; ) {
    const which = sql`variant_id > ${after} and read_due_at is not null order by variant_id`;
    const asked: Asked[] = await listingsToRead(ctx, link, which);
    if (asked.length > 0) await readBack(ctx, link, asked);
    after = asked.at(-1)?.variantId;
  }
}
