import type { ItemResult } from '../../platforms/connector.ts';
import type { PlatformError, PlatformFailure } from '../../platforms/errors.ts';
import { AT_ONCE, MINUTE, type Pace, SECOND } from './pace.ts';
import type { Batch, Change, Listing, Reason } from './tables.ts';

/** How a write ended for one listing. `lost` has no result and never will. */
export type Ending = ItemResult | { outcome: 'lost' } | { outcome: 'failed'; error: PlatformError };

export const FAILURE_REASONS = {
  auth: 'keys_failed',
  refused: 'platform_refused',
  timeout: 'platform_timeout',
  throttled: 'platform_unavailable',
  unavailable: 'platform_unavailable',
  unreadable: 'platform_unavailable',
} satisfies Record<PlatformFailure, Reason>;

/** A publish job does not wait for a write that is put off for longer. The listing still does. */
const JOB_PATIENCE_MS = 5 * MINUTE;

/** Answers the publish job that waits for this listing, if one does. With no reason, the answer is yes. */
export const answer = (listing: Listing, failure: Reason | null = null, failureDetail: string | null = null): Change =>
  listing.awaited ? { awaited: null, failure, failureDetail } : {};

/** The platform's own reason for a pause says more than a write's. */
const blame = (listing: Listing, reason: Reason, detail: string | null): Change => ({
  ...answer(listing, reason, detail),
  ...(listing.state !== 'paused' && { reason, detail }),
});

const retryLater = (listing: Listing, pace: Pace): Change => ({
  attempts: listing.attempts + 1,
  retryAt: pace.backoff(listing.attempts),
});

function putOff(listing: Listing, { reason, afterMs }: { reason: string; afterMs: number }, pace: Pace): Change {
  return {
    retryAt: pace.after(Math.max(afterMs, SECOND)),
    ...(afterMs > JOB_PATIENCE_MS && answer(listing, 'platform_unavailable', reason)),
    ...(listing.state !== 'paused' && { detail: reason }),
  };
}

function afterFailure(listing: Listing, { kind, message, retryAfterMs = SECOND }: PlatformError, pace: Pace): Change {
  if (kind === 'throttled') return { retryAt: new Date(pace.now.getTime() + retryAfterMs) };
  return { ...blame(listing, FAILURE_REASONS[kind], message), ...retryLater(listing, pace) };
}

const mayStillArrive = (ending: Ending) =>
  ending.outcome === 'lost' ||
  (ending.outcome === 'failed' && ['timeout', 'unavailable', 'unreadable'].includes(ending.error.kind));

function afterCreate(listing: Listing, ending: Ending, pace: Pace): Change {
  const unconfirmed: Change = { state: 'unconfirmed', sentPrice: null, sentStock: null, readAt: pace.readSoon() };
  switch (ending.outcome) {
    case 'accepted':
      return {
        ...answer(listing),
        ...{ heldPrice: listing.sentPrice, syncedAt: pace.now, attempts: 0, reason: null, detail: null },
        state: ending.live ? 'live' : 'in_review',
        readAt: ending.live ? pace.nextDriftRead(listing.integrationId) : pace.nextReviewRead(listing.submittedAt),
      };
    case 'refused':
      return {
        ...blame(listing, 'platform_refused', ending.reason),
        state: 'rejected',
        readAt: pace.nextDriftRead(listing.integrationId),
      };
    case 'later':
      return { ...unconfirmed, ...putOff(listing, ending, pace) };
    case 'failed':
      // A create can be several calls, so even a throttled one may have made some of its listings.
      return { ...unconfirmed, ...afterFailure(listing, ending.error, pace) };
    default:
      return { ...unconfirmed, ...retryLater(listing, pace) };
  }
}

/** When to try again after a write of an offer that was not accepted. */
function afterMiss(listing: Listing, ending: Ending, pace: Pace): Change {
  switch (ending.outcome) {
    case 'later':
      return putOff(listing, ending, pace);
    case 'failed':
      return afterFailure(listing, ending.error, pace);
    case 'refused':
      return { ...blame(listing, 'platform_refused', ending.reason), ...retryLater(listing, pace) };
    default:
      return retryLater(listing, pace);
  }
}

function doubtAfter(listing: Listing, ending: Ending): Listing['doubt'] {
  if (mayStillArrive(ending)) return 'arrival';
  const sentWantedPrice = listing.sentPrice === listing.price && listing.sentPrice !== listing.heldPrice;
  if (!sentWantedPrice || ending.outcome === 'failed') return listing.doubt;
  return ending.outcome === 'later' ? 'put_off' : 'price';
}

const isThrottled = (ending: Ending) => ending.outcome === 'failed' && ending.error.kind === 'throttled';

function afterUpdate(listing: Listing, ending: Ending, pace: Pace): Change {
  if (ending.outcome !== 'accepted') {
    return {
      ...afterMiss(listing, ending, pace),
      ...((listing.sentPrice !== listing.heldPrice || listing.awaited) && { sentPrice: null }),
      ...(listing.isSendingStock && { sentStock: null }),
      ...(!isThrottled(ending) && { readAt: pace.readSoon() }),
      doubt: doubtAfter(listing, ending),
    };
  }
  // Its price went wrong once, so only a read-back puts it on sale again.
  if (listing.hasWrongPrice)
    return { doubt: 'price', readAt: pace.readSoon(), retryAt: pace.backoff(listing.attempts) };
  return {
    ...{ heldPrice: listing.sentPrice ?? listing.heldPrice, syncedAt: pace.now, attempts: 0 },
    ...(listing.state !== 'paused' && { reason: null, detail: null }),
    // A job that came while this write was in flight has emptied `sentPrice`, and waits for the next.
    ...(listing.sentPrice !== null && answer(listing)),
  };
}

function afterZero(listing: Listing, ending: Ending, pace: Pace): Change {
  if (ending.outcome === 'accepted') return { syncedAt: pace.now };
  const { retryAt = AT_ONCE, ...miss } = afterMiss(listing, ending, pace);
  const atTheLatest = ending.outcome === 'later' ? retryAt : pace.after(5 * MINUTE);
  return {
    ...miss,
    sentStock: null,
    zeroRetryAt: retryAt < atTheLatest ? retryAt : atTheLatest,
    ...(!isThrottled(ending) && { readAt: pace.readSoon() }),
    ...(mayStillArrive(ending) && { doubt: 'arrival' }),
  };
}

const AFTER = { create: afterCreate, update: afterUpdate, zero: afterZero };

/** What the end of a write does to a listing that was in it. */
export function afterWrite(listing: Listing, kind: Batch['kind'], ending: Ending, pace: Pace): Change {
  const isLastToSettle = (kind === 'zero' ? listing.batchId : listing.zeroBatchId) === null;
  return {
    ...AFTER[kind](listing, ending, pace),
    ...(kind === 'zero' ? { zeroBatchId: null } : { batchId: null }),
    ...('ids' in ending && { ids: { ...listing.ids, ...ending.ids } }),
    // The platform may have applied the two in either order, so the stock is sent once more and then read.
    ...(listing.isOvertaken && isLastToSettle && { isOvertaken: false, sentStock: null, readAt: pace.readSoon() }),
    revision: listing.revision + 1,
  };
}
