import { asEan13 } from '@reseller/core';
import type { RemoteListing } from '../../platforms/connector.ts';
import { SKU_TAKEN } from '../../platforms/results.ts';
import { answer } from './after-write.ts';
import { AT_ONCE, MINUTE, type Pace } from './pace.ts';
import { type Change, LISTED_STATES, type Listing } from './tables.ts';

/** A listing that a platform has just accepted may be in none of its lists for a while. */
const APPEARS_WITHIN_MS = 30 * MINUTE;
/** A write that timed out can land after its read-back, so there is a second one. */
const SECOND_READ_AFTER_MS = 3 * MINUTE;

const FORGOTTEN: Change = { sentPrice: null, sentStock: null, heldPrice: null, doubt: null };

function whenAbsent(listing: Listing, pace: Pace): Change {
  const { state, submittedAt, awaited, integrationId } = listing;
  if (state === 'in_review' && !pace.isOlderThan(submittedAt, APPEARS_WITHIN_MS)) {
    return { ...(awaited === 'create' && answer(listing)), readAt: pace.nextReviewRead(submittedAt) };
  }
  if (state === 'unconfirmed') return { state: 'unsent' };
  if (awaited === 'create') return { ...FORGOTTEN, state: 'unsent', ids: {}, retryAt: AT_ONCE };
  const readAt = pace.nextDriftRead(integrationId);
  if (state === 'rejected' || state === 'gone') return { ...answer(listing, 'deleted_on_platform'), readAt };
  return {
    ...FORGOTTEN,
    ...answer(listing, 'deleted_on_platform'),
    ...{ state: 'gone', reason: 'deleted_on_platform', detail: null, ids: {}, readAt },
  };
}

/** A lower price loses money, so it is not given a second try as a higher one is. */
function holdsWrongPrice(listing: Listing, remote: RemoteListing): boolean {
  if (remote.price === undefined || remote.price === listing.price) return false;
  if (listing.hasWrongPrice) return true;
  if (remote.price < listing.price) return listing.doubt === 'price' || listing.doubt === 'put_off';
  return listing.doubt === 'price' && listing.attempts > 1;
}

function whenListed(listing: Listing, remote: RemoteListing, state: 'live' | 'paused', pace: Pace): Change {
  const wasListed = listing.state === 'live' || listing.state === 'paused';
  const sentPrice = remote.price ?? (wasListed ? listing.sentPrice : null);
  const sentStock = remote.stock ?? (wasListed ? listing.sentStock : null);
  const isInSync = sentPrice === listing.price && sentStock === listing.stock;
  const hasWrongPrice = holdsWrongPrice(listing, remote);
  const isNews = state !== listing.state;
  return {
    ...{ state, sentPrice, sentStock, hasWrongPrice, doubt: null },
    heldPrice: remote.price ?? listing.heldPrice,
    commissionBps: remote.commissionBps ?? listing.commissionBps,
    readAt: listing.doubt === 'arrival' ? pace.after(SECOND_READ_AFTER_MS) : pace.nextDriftRead(listing.integrationId),
    ...(isInSync && { syncedAt: pace.now }),
    ...((isInSync || isNews) && { attempts: 0, retryAt: AT_ONCE, zeroRetryAt: AT_ONCE, reason: null, detail: null }),
    ...(state === 'paused' && { reason: 'platform_paused', detail: remote.reason ?? null }),
    ...(hasWrongPrice && { attempts: listing.attempts + 1, ...answer(listing, 'price_mismatch') }),
    ...(!hasWrongPrice && (listing.awaited === 'create' || isInSync) && answer(listing)),
    // An update job is answered by a write, so one must stay due even if the wanted offer comes to match.
    ...(!hasWrongPrice && !isInSync && listing.awaited === 'update' && { sentPrice: null }),
  };
}

const whenRejected = (listing: Listing, detail: string | null, pace: Pace): Change => ({
  ...answer(listing, 'platform_refused', detail),
  ...{ state: 'rejected', reason: 'platform_refused', detail },
  readAt: pace.nextDriftRead(listing.integrationId),
});

function whenFound(listing: Listing, remote: RemoteListing, pace: Pace): Change {
  if (remote.state === 'live' || remote.state === 'paused') return whenListed(listing, remote, remote.state, pace);
  if (remote.state === 'rejected') return whenRejected(listing, remote.reason ?? null, pace);
  return {
    ...(listing.awaited === 'create' && answer(listing)),
    ...{ state: 'in_review', reason: null, detail: null },
    // Its offer is read once it is approved. Until then only a change is worth a write.
    ...(listing.state !== 'in_review' && { sentPrice: listing.price, sentStock: listing.stock || null }),
    readAt: pace.nextReviewRead(listing.submittedAt),
  };
}

/** The merchant's own product under our sku. One that we made or adopted stays ours, whatever it shows later. */
function isNamesake(listing: Listing, { barcode, modelCode }: RemoteListing): boolean {
  if (listing.heldPrice !== null || LISTED_STATES.includes(listing.state)) return false;
  if (!barcode || modelCode?.toLowerCase() === listing.productId) return false;
  return asEan13(barcode) !== asEan13(listing.barcode);
}

/** What a read-back does to a listing that nothing was written to meanwhile. */
export function afterRead(listing: Listing, remote: RemoteListing | undefined, pace: Pace): Change {
  if (!remote) return whenAbsent(listing, pace);
  if (isNamesake(listing, remote)) {
    const detail = `Another product in the store has the SKU ${listing.sku}, with the barcode ${remote.barcode}`;
    return { ...whenRejected(listing, detail, pace), ids: SKU_TAKEN };
  }
  return { ...whenFound(listing, remote, pace), ids: { ...listing.ids, ...remote.ids } };
}
