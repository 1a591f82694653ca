import type { ListingDraft } from '../connector.ts';
import { PLATFORM_TIMEOUT_MS } from '../http.ts';
import { LOOKUP_TTL_MS, type WooShop } from './client.ts';

/** The store downloads and resizes each one before it answers. */
export const MAX_IMAGES = 6;
const AIMED_REQUEST_MS = PLATFORM_TIMEOUT_MS / 4;

/** Saving a product counts as much as one picture. */
const effortOf = ({ imageUrls }: ListingDraft) => 1 + Math.min(imageUrls.length, MAX_IMAGES);

/**
 * Sends products in requests that this store answers well within the timeout. The first holds one product. Each later
 * one is sized by the time that the last took, and at most doubles; after a failure it starts again from one.
 */
export async function inPacedRequests(
  shop: Pick<WooShop, 'remember'>,
  drafts: ListingDraft[],
  request: (some: ListingDraft[]) => Promise<void>,
): Promise<void> {
  const pace = await shop.remember('creating pace', async () => ({ value: { effort: 0 }, ttlMs: LOOKUP_TTL_MS }));
  for (let first = 0; first < drafts.length; ) {
    const allowed = pace.effort;
    const some: ListingDraft[] = [];
    let effort = 0;
    for (const draft of drafts.slice(first)) {
      if (some.length > 0 && effort + effortOf(draft) > allowed) break;
      some.push(draft);
      effort += effortOf(draft);
    }
    const startedAt = performance.now();
    pace.effort = 0;
    await request(some);
    const affordable = (effort * AIMED_REQUEST_MS) / (performance.now() - startedAt);
    pace.effort = Math.min(affordable, Math.max(effort * 2, allowed));
    first += some.length;
  }
}
