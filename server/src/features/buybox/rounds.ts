import { PLATFORM_IDS } from '@reseller/core';
import { sql } from 'kysely';
import { type Config, scaled } from '../../infra/config.ts';
import { CHORES, type Context, type Job, type Lane, rowsOf } from '../../infra/context.ts';
import { LOWEST_ID } from '../../infra/cursor.ts';
import { PlatformError } from '../../platforms/errors.ts';
import { connectors } from '../../platforms/index.ts';
import { chunked } from '../../platforms/replies.ts';
import { loadConnection, reportFailure } from '../integrations/index.ts';
import { checkListings } from './checks.ts';

const BUYBOX: Lane = { name: 'buybox', concurrency: 16 };
const LISTINGS_PER_TURN = 50;
/** A round's calls are spread over this share of the time to the next, and leave the quota's rest to publishing. */
const SHARE_OF_ROUND = 0.8;
const KEEP_CHECKS_MS = 14 * 24 * 3_600_000;
const PRUNED_AT_ONCE = 10_000;

export const BUYBOX_PLATFORMS = PLATFORM_IDS.filter((platform) => connectors[platform].buybox);

const roundMs = (config: Config) => scaled(config, 30 * 60_000);

/** How far a round has come on one connection. A round that is lost is made good by the next. */
interface Progress {
  integrationId: string;
  afterVariantId: string;
  pauseMs: number;
}

async function takeTurn(ctx: Context, progress: Progress): Promise<void> {
  const connection = await loadConnection(ctx, progress.integrationId);
  if (!connection?.connector.buybox || connection.removingSince) return;
  const listings = await ctx.db
    .selectFrom('listings')
    .select(['id', 'variantId', 'sku', 'barcode', 'ids'])
    .where((is) => is.and({ integrationId: connection.id, shownState: 'live' }))
    .where('variantId', '>', progress.afterVariantId)
    .orderBy('variantId')
    .limit(LISTINGS_PER_TURN)
    .execute();

  let { afterVariantId } = progress;
  const goOn = (delayMs: number) => ctx.enqueue(turnJob, { ...progress, afterVariantId }, { delayMs });
  for (const some of chunked(listings, connection.connector.batchSizes.buybox ?? 1)) {
    try {
      await checkListings(ctx, connection, some);
    } catch (error) {
      if (!(error instanceof PlatformError)) throw error;
      if (error.kind === 'throttled') return goOn(error.retryAfterMs ?? scaled(ctx.config, 60_000));
      await reportFailure(ctx, connection, error);
      // These two may be about one listing, and must not keep the later ones from ever being checked.
      if (error.kind !== 'refused' && error.kind !== 'unreadable') return;
    }
    afterVariantId = some.at(-1)?.variantId ?? afterVariantId;
  }
  if (listings.length === LISTINGS_PER_TURN) goOn(progress.pauseMs);
}

const turnJob: Job<Progress> = { name: 'check-buybox', lane: BUYBOX, run: takeTurn };

/** Checks a connection's first listings now, and the rest as fast as its quota allows. */
export const checkBuybox = (ctx: Context, integrationId: string): Promise<void> =>
  takeTurn(ctx, { integrationId, afterVariantId: LOWEST_ID, pauseMs: 0 });

async function startRound(ctx: Context): Promise<void> {
  const connections = await rowsOf(
    ctx,
    sql<{ id: string; live: number }>`
      select i.id, count(*)::integer as live from integrations i
      join listings l on l.user_id = i.user_id and l.platform = i.platform and l.shown_state = 'live'
      where i.platform = any(${BUYBOX_PLATFORMS}) and i.removed_at is null and i.status <> 'failed'
      group by i.id order by i.id`,
  );
  for (const [place, { id, live }] of connections.entries()) {
    const pauseMs = Math.floor((roundMs(ctx.config) * SHARE_OF_ROUND) / Math.ceil(live / LISTINGS_PER_TURN));
    const delayMs = Math.floor((pauseMs * place) / connections.length);
    ctx.enqueue(turnJob, { integrationId: id, afterVariantId: LOWEST_ID, pauseMs }, { delayMs });
  }
}

export async function pruneChecks(ctx: Context): Promise<void> {
  const oldest = sql`
    delete from buybox_checks where ctid = any(array(
      select ctid from buybox_checks where checked_at < ${new Date(ctx.now().getTime() - KEEP_CHECKS_MS)}
      limit ${PRUNED_AT_ONCE}))`;
  while ((await oldest.execute(ctx.db)).numAffectedRows === BigInt(PRUNED_AT_ONCE));
}

export const buyboxJobs: Job<never>[] = [
  turnJob,
  { name: 'start-buybox-round', lane: BUYBOX, everyMs: roundMs, run: startRound },
  { name: 'prune-buybox-checks', lane: CHORES, everyMs: () => 3_600_000, run: pruneChecks },
];
