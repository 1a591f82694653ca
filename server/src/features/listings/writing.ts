import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { type Context, rowOf, rowsOf } from '../../infra/context.ts';
import type { Handle, ListingRef } from '../../platforms/connector.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { LOST, send, settle } from './batches.ts';
import { claim, offerUpdatesOf } from './claims.ts';
import { createSome, createsDueAt } from './creating.ts';
import { ask, type Link } from './link.ts';
import { HOUR, paceOf } from './pace.ts';
import { withIds } from './rows.ts';
import type { Batch } from './tables.ts';
import type { DutyPlan } from './turns.ts';

/** A batch that is still open after this long is taken for lost, and its listings are read back. */
const BATCH_EXPIRES_MS = 4 * HOUR;

type OpenBatch = Batch & { ticket: Handle; sentAt: Date };

const ticketsOf = ({ connection }: Link) =>
  sql`listing_batches where integration_id = ${connection.id} and ticket is not null`;

const hasRoom = (link: Link) => sql`
  (select count(*) from ${ticketsOf(link)} and kind <> 'create')
    < ${link.connector.maxOpenBatches ?? Number.MAX_SAFE_INTEGER}`;

const updatesOf = ({ connection }: Link) => sql`integration_id = ${connection.id} and state <> 'unsent'`;

const checksDueAt = (link: Link) => sql`(select min(check_at) from ${ticketsOf(link)})`;

const updatesDueAt = (link: Link) =>
  sql`(select min(write_due_at) from listings where ${updatesOf(link)} and write_due_at is not null and ${hasRoom(link)})`;

async function checkOneBatch(ctx: Context, link: Link): Promise<void> {
  const pace = paceOf(ctx.config);
  // Moved on before the call, so that a batch whose check fails does not stand before the others.
  const [batch] = await rowsOf(
    ctx,
    sql<OpenBatch>`
      update listing_batches set check_at = ${pace.after(link.connector.pollMs.batch)}
      where id = (select id from ${ticketsOf(link)} order by check_at limit 1)
      returning id, integration_id, kind, to_json(listing_ids) as listing_ids, ticket, sent_at`,
  );
  if (!batch) return;
  const waiting = await rowsOf(
    ctx,
    sql<ListingRef>`
      select sku, barcode, ids from listings
      where ${withIds(batch.listingIds)} and ${batch.id} in (batch_id, zero_batch_id)`,
  );
  if (waiting.length === 0) return settle(ctx, [{ batch, outcome: LOST }]);
  const answer = await ask(link, link.connector.checkBatch?.(link.shop, batch.ticket, waiting));
  const isExpired = pace.isOlderThan(batch.sentAt, BATCH_EXPIRES_MS);
  if (answer instanceof PlatformError && answer.kind !== 'refused' && !isExpired) throw answer;
  const { results, ticket } = !answer || answer instanceof PlatformError ? LOST : answer;
  const hasNoNews = results.length === 0 && isDeepStrictEqual(ticket, batch.ticket);
  if (hasNoNews && !isExpired) return;
  const outcome = isExpired ? { results } : { results, ticket };
  await settle(ctx, [{ batch, outcome, pollMs: link.connector.pollMs.batch }]);
}

async function updateSome(ctx: Context, link: Link): Promise<void> {
  const { connection, connector, shop } = link;
  const isDue = sql`${updatesOf(link)} and write_due_at <= now()`;
  const first = sql`select id from listings where ${isDue} order by write_due_at limit ${connector.batchSizes.update}`;
  const [claimed] = await claim(ctx, 'update', [connection.id], sql`id = any(array(${first})) and ${isDue}`);
  if (claimed) await send(ctx, link, claimed.batch, () => connector.updateOffers(shop, offerUpdatesOf(claimed)));
}

/** Each step takes one piece of each kind of work, so that a large publish job starves neither of the others. */
export const writing: DutyPlan = {
  duty: 'write',
  slots: 64,
  holdsUp: sql`(write_due_at is not null or batch_id is not null)`,
  async step(ctx, link) {
    const due = await rowOf(
      ctx,
      sql<Record<'check' | 'update' | 'create', boolean | null>>`
        select ${checksDueAt(link)} <= now() as check,
          ${updatesDueAt(link)} <= now() as update, ${createsDueAt(link)} <= now() as create`,
    );
    if (due.update) await updateSome(ctx, link);
    if (due.create) await createSome(ctx, link);
    if (due.check) await checkOneBatch(ctx, link);
    return Boolean(due.check || due.update || due.create);
  },
  nextDueAt: (link) => sql`least(${checksDueAt(link)}, ${updatesDueAt(link)}, ${createsDueAt(link)})`,
};
