import { PLATFORM_IDS } from '../platforms.ts';
import * as s from './shapes.ts';
import { productIds } from './store.ts';

const listingState = s.oneOf(['in_review', 'live', 'rejected', 'paused']);

/** What keeps a product from being published. The first three are the reseller's to fix or wait for; the rest, the operator's. */
const OBSTACLES = [
  'not_in_store',
  'out_of_stock',
  'not_listed',
  'inactive',
  'category_unmapped',
  'attribute_missing',
  'brand_unmapped',
  'image_missing',
  'barcode_invalid',
] as const;

/** Why an item failed or a listing is not on sale. `detail` beside it holds the platform's own words. */
const LISTING_REASONS = [
  'platform_refused',
  'platform_paused',
  'platform_timeout',
  'platform_unavailable',
  'keys_failed',
  'deleted_on_platform',
  'price_mismatch',
  'connection_removed',
] as const;

const reason = s.oneOf([...OBSTACLES, ...LISTING_REASONS]);

/** Either `productIds` or `allMyStore`. */
const selection = s.object({
  mode: s.oneOf(['create', 'update']),
  platforms: s.list(s.platform, { minItems: 1, maxItems: PLATFORM_IDS.length }),
  productIds: s.optional(productIds),
  allMyStore: s.optional(s.boolean()),
});

/** An item is one product on one platform. When a job ends, done + failed + skipped = total. */
const progress = { total: s.count, done: s.count, failed: s.count, skipped: s.count };

const job = s.object({
  id: s.id,
  mode: selection.properties.mode,
  /** `failed` means that nothing was done and something failed. */
  status: s.oneOf(['queued', 'running', 'done', 'failed']),
  ...progress,
  platforms: s.list(s.object({ platform: s.platform, ...progress })),
  createdAt: s.moment,
});

export const listingRoutes = {
  'GET /listings': {
    summary: 'List listings, one for each variant on each platform',
    access: 'reseller',
    query: s.object({
      platform: s.optional(s.platform),
      state: s.optional(listingState),
      productId: s.optional(s.id),
      cursor: s.cursor,
    }),
    reply: s.page(
      s.object({
        id: s.id,
        platform: s.platform,
        productId: s.id,
        name: s.string,
        sku: s.string,
        options: s.dictionary(s.string),
        thumbnailUrl: s.nullable(s.string),
        state: listingState,
        reason: s.nullable(reason),
        detail: s.nullable(s.string),
        /** The offer that it should have. `inSync` says whether the platform has confirmed it. */
        price: s.amount,
        stock: s.count,
        inSync: s.boolean(),
        pricedBy: s.oneOf(['rule', 'floor', 'undercut']),
        syncedAt: s.nullable(s.moment),
      }),
    ),
  },
  'POST /publish-checks': {
    summary: 'See what is ready to publish, what is missing and who must supply it',
    access: 'reseller',
    body: selection,
    reply: s.object({
      platforms: s.list(
        s.object({
          platform: s.platform,
          total: s.count,
          ready: s.count,
          obstacles: s.list(
            s.object({
              obstacle: s.oneOf(OBSTACLES),
              owner: s.oneOf(['reseller', 'operator']),
              count: s.count,
              examples: s.list(s.string),
            }),
          ),
        }),
      ),
    }),
    perMinute: 300,
  },
  'POST /publish-jobs': {
    summary: 'Create listings, or update the price and stock of existing ones',
    access: 'reseller',
    body: selection,
    reply: job,
    status: 201,
    perMinute: 120,
  },
  'GET /publish-jobs': {
    summary: 'List jobs, newest first',
    access: 'reseller',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(job),
  },
  'GET /publish-jobs/{id}': { summary: "Read a job's progress", access: 'reseller', reply: job },
  'GET /publish-jobs/{id}/problems': {
    summary: "List a job's failed and skipped items with their reasons",
    access: 'reseller',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(
      s.object({
        productId: s.id,
        name: s.string,
        platform: s.platform,
        outcome: s.oneOf(['failed', 'skipped']),
        reason,
        detail: s.nullable(s.string),
      }),
    ),
  },
  'POST /publish-jobs/{id}/retry': {
    summary: "Start a new job of this one's failed items",
    access: 'reseller',
    reply: job,
    status: 201,
    perMinute: 120,
  },
} satisfies s.Routes;
