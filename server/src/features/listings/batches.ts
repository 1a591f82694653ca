import { sql } from 'kysely';
import { type Context, type Tx, transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { LEASE, whileRenewing } from '../../infra/lease.ts';
import type { OfferUpdate, WriteOutcome } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { connectors } from '../../platforms/index.ts';
import { afterWrite, type Ending } from './after-write.ts';
import { ask, type Link } from './link.ts';
import { paceOf } from './pace.ts';
import { changeListings, lockListings, refOf, withIds } from './rows.ts';
import type { Batch, Listing } from './tables.ts';

/** What a platform said about a batch. No results and no ticket mean that it is lost. */
export type Report = { batch: Batch; outcome: WriteOutcome | PlatformError };

export const LOST: WriteOutcome = { results: [] };

export const newBatch = (kind: Batch['kind'], integrationId: string, listings: Listing[]): Batch => ({
  id: newId(),
  integrationId,
  kind,
  listingIds: listings.map(({ id }) => id),
});

/** Batches are recorded before their call, so that a write is never in flight without a trace. */
export async function openBatches(tx: Tx, batches: Batch[]): Promise<void> {
  await sql`
    insert into listing_batches (id, integration_id, kind, listing_ids, check_at)
    select id, "integrationId", kind, "listingIds", now() + ${LEASE}
    from json_to_recordset(${JSON.stringify(batches)})
      as opened (id uuid, "integrationId" uuid, kind text, "listingIds" uuid[])`.execute(tx.db);
}

/** Keeps these batches from being taken for lost while their calls last. */
export function whileSending<T>(ctx: Context, batches: Batch[], send: () => Promise<T>): Promise<T> {
  const renewal = sql`
    update listing_batches set check_at = now() + ${LEASE}
    where id in (
      select id from listing_batches where ${withIds(batches.map(({ id }) => id))} and ticket is null
      for update skip locked)`;
  return whileRenewing(ctx, renewal, send);
}

export const offerUpdateOf = (listing: Listing, changed: OfferUpdate['changed']): OfferUpdate => ({
  ...refOf(listing),
  price: listing.price,
  stock: listing.stock,
  changed,
  previousPrice: listing.heldPrice,
});

const isWaitingIn = (listing: Listing, { id }: Batch) => listing.batchId === id || listing.zeroBatchId === id;

/** Undefined for a listing that is still waited for. */
function endingsOf({ outcome }: Report): (sku: string) => Ending | undefined {
  if (outcome instanceof PlatformError) return () => ({ outcome: 'failed', error: outcome });
  const results = new Map(outcome.results.map((result) => [result.sku, result]));
  return (sku) => results.get(sku) ?? (outcome.ticket ? undefined : { outcome: 'lost' });
}

/** Applies reports, at most one for each listing, and keeps the tickets of batches that are still open. */
export function settle(ctx: Context, reports: Report[]): Promise<void> {
  return transaction(ctx, async (tx) => {
    const pace = paceOf(ctx.config);
    const reportOf = new Map(
      reports.flatMap((report) => {
        const judged = { ...report, endingOf: endingsOf(report) };
        return report.batch.listingIds.map((id) => [id, judged] as const);
      }),
    );
    const stillOpen = new Map<string, { id: string; integrationId: string; ticket: unknown; checkAt: Date }>();
    const locked = await lockListings(tx, withIds([...reportOf.keys()]));
    const changes = new Map<string, Partial<Listing>>();
    for (const listing of locked) {
      const report = reportOf.get(listing.id);
      if (!report || !isWaitingIn(listing, report.batch)) continue;
      const { id, integrationId, kind } = report.batch;
      const ending = report.endingOf(listing.sku);
      if (ending) changes.set(listing.id, afterWrite(listing, kind, ending, pace));
      else if ('ticket' in report.outcome && !stillOpen.has(id)) {
        const checkAt = pace.after(connectors[listing.platform].pollMs.batch);
        stillOpen.set(id, { id, integrationId, ticket: report.outcome.ticket, checkAt });
      }
    }

    const open = [...stillOpen.values()];
    const ended = reports.map(({ batch }) => batch.id).filter((id) => !stillOpen.has(id));
    await sql`
      with ended as (delete from listing_batches where ${withIds(ended)})
      update listing_batches b set ticket = open.ticket, check_at = "checkAt"
      from json_to_recordset(${JSON.stringify(open)}) as open (id uuid, ticket jsonb, "checkAt" timestamptz)
      where b.id = open.id`.execute(tx.db);
    const checks = open.map(({ integrationId, checkAt }) => ({ integrationId, write: checkAt }));
    await changeListings(tx, locked, ({ id }) => changes.get(id), checks);
  });
}

/** Makes an opened batch's call and settles it. A failure that concerns the whole connection is thrown on. */
export async function send(ctx: Context, link: Link, batch: Batch, call: () => Promise<WriteOutcome>): Promise<void> {
  const outcome = await ask(link, whileSending(ctx, [batch], call));
  await settle(ctx, [{ batch, outcome }]);
  if (outcome instanceof PlatformError && outcome.kind !== 'refused') throw outcome;
}
