import { sql } from 'kysely';
import { type Context, transaction } from '../../infra/context.ts';
import { LEASE, whileRenewing } from '../../infra/lease.ts';
import type { Handle, WriteOutcome } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { afterWrite, type Ending } from './after-write.ts';
import { ask, type Link } from './link.ts';
import { paceOf } from './pace.ts';
import { changeListings, lockListings, withIds } from './rows.ts';
import type { Batch, Change, Listing } from './tables.ts';

/** What a platform said about a batch. No results and no ticket mean that it is lost. */
export interface Report {
  batch: Batch;
  outcome: WriteOutcome | PlatformError;
  /** How soon to ask again, if the batch stays open. */
  pollMs?: number;
}

export const LOST: WriteOutcome = { results: [] };

/** Keeps these batches from being taken for lost while their calls last. */
export function whileSending<T>(ctx: Context, batches: Batch[], send: () => Promise<T>): Promise<T> {
  const renewal = sql`
    update listing_batches set check_at = now() + ${LEASE}
    where id in (
      select id from listing_batches where ${withIds(batches.map(({ id }) => id))} and ticket is null
      for update skip locked)`;
  return whileRenewing(ctx, renewal, send);
}

const isWaitingIn = (listing: Listing, { id }: Batch) => listing.batchId === id || listing.zeroBatchId === id;

/** Undefined for a listing that is still waited for. */
function endingsOf({ outcome }: Report): (sku: string) => Ending | undefined {
  if (outcome instanceof PlatformError) return () => ({ outcome: 'failed', error: outcome });
  const results = new Map(outcome.results.map((result) => [result.sku, result]));
  return (sku) => results.get(sku) ?? (outcome.ticket ? undefined : { outcome: 'lost' });
}

/** A ticket alone says nothing of any listing, so its listings need not be read. */
const isOnlyATicket = ({ outcome }: Report) =>
  !(outcome instanceof PlatformError) && outcome.ticket !== undefined && outcome.results.length === 0;

/** Applies reports, at most one for each listing, and keeps the tickets of batches that are still open. */
export function settle(ctx: Context, reports: Report[]): Promise<void> {
  return transaction(ctx, async (tx) => {
    const pace = paceOf(ctx.config);
    const ids = reports.flatMap((report) => (isOnlyATicket(report) ? [] : report.batch.listingIds));
    const locked = ids.length > 0 ? await lockListings(tx, withIds(ids)) : [];
    const byId = new Map(locked.map((listing) => [listing.id, listing]));
    const changes = new Map<string, Change>();
    const open: (Pick<Batch, 'id' | 'integrationId'> & { ticket?: Handle; checkAt: Date })[] = [];
    const ended: string[] = [];
    for (const report of reports) {
      const { batch, outcome, pollMs = 0 } = report;
      const endingOf = endingsOf(report);
      const waiting = batch.listingIds.flatMap((id) => byId.get(id) ?? []).filter((row) => isWaitingIn(row, batch));
      for (const listing of waiting) {
        const ending = endingOf(listing.sku);
        if (ending) changes.set(listing.id, afterWrite(listing, batch.kind, ending, pace));
      }
      const { id, integrationId } = batch;
      const isOpen = isOnlyATicket(report) || waiting.some((listing) => !changes.has(listing.id));
      if (isOpen && 'ticket' in outcome)
        open.push({ id, integrationId, ticket: outcome.ticket, checkAt: pace.after(pollMs) });
      else ended.push(id);
    }

    tx.send(sql`
      with ended as (delete from listing_batches where ${withIds(ended)})
      update listing_batches b set ticket = open.ticket, check_at = "checkAt"
      from json_to_recordset(${JSON.stringify(open)}) as open (id uuid, ticket jsonb, "checkAt" timestamptz)
      where b.id = open.id`);
    const checks = open.map(({ integrationId, checkAt }) => ({ integrationId, write: checkAt }));
    await changeListings(tx, locked, ({ id }) => changes.get(id), checks);
  });
}

/** Makes a claimed batch's call and settles it. A failure that concerns the whole connection is thrown on. */
export async function send(ctx: Context, link: Link, batch: Batch, call: () => Promise<WriteOutcome>): Promise<void> {
  const outcome = await ask(link, whileSending(ctx, [batch], call));
  await settle(ctx, [{ batch, outcome, pollMs: link.connector.pollMs.batch }]);
  if (outcome instanceof PlatformError && outcome.kind !== 'refused') throw outcome;
}
