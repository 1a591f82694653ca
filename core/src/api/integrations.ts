import { LIMITS } from '../limits.ts';
import * as s from './shapes.ts';

const integration = s.object({
  platform: s.platform,
  /** `none` has no keys saved. `removing` is taking its listings off sale, and then goes. */
  status: s.oneOf(['none', 'untested', 'ok', 'failed', 'syncing', 'removing']),
  /** `masked` is the saved value's last 4 characters: empty for a short one, null when there is none. */
  keyFields: s.list(
    s.object({ name: s.string, secret: s.boolean(), optional: s.boolean(), masked: s.nullable(s.string) }),
  ),
  /** The reseller's own terms; null where the platform's apply. */
  commissionPct: s.nullable(s.percent),
  parcelFee: s.nullable(s.amount),
  cargoCost: s.nullable(s.amount),
  stockCap: s.count,
  defaults: s.object({ commissionPct: s.percent, parcelFee: s.amount, billsCargo: s.boolean() }),
  hasBuybox: s.boolean(),
  /** What the platform has no call for, so the reseller does it in its panel. */
  byHand: s.list(s.oneOf(['cancel', 'returns'])),
  listingCount: s.count,
  lastTestAt: s.nullable(s.moment),
  lastSyncAt: s.nullable(s.moment),
  lastError: s.nullable(s.string),
});

const cargoTariff = s.object({
  priceBands: s.list(s.object({ belowPrice: s.price, maxDesi: s.measure(1000), cost: s.charge }), { maxItems: 20 }),
  desiRates: s.list(s.object({ upToDesi: s.measure(1000), cost: s.charge }), { minItems: 1, maxItems: 200 }),
});

const feeSchedule = s.object({
  validFrom: s.day,
  commissionPct: s.commissionPct,
  parcelFee: s.charge,
  withholdingPct: s.percentIn('0', '50'),
  cargo: s.nullable(cargoTariff),
});

export const integrationRoutes = {
  'GET /integrations': { summary: 'List the nine platforms', access: 'reseller', reply: s.page(integration) },
  'GET /integrations/{platform}': { summary: 'Read a connection', access: 'reseller', reply: integration },
  'PUT /integrations/{platform}': {
    summary: 'Save keys and terms. Whatever is left out, a key field too, keeps its saved value',
    access: 'reseller',
    body: s.object({
      keys: s.optional(s.dictionary(s.text(2000, 0), 10)),
      commissionPct: s.optional(s.nullable(s.commissionPct)),
      parcelFee: s.optional(s.nullable(s.charge)),
      cargoCost: s.optional(s.nullable(s.charge)),
      stockCap: s.optional(s.integer(1, LIMITS.stock)),
    }),
    reply: integration,
  },
  'POST /integrations/{platform}/test': {
    summary: 'Try the saved keys on the platform',
    access: 'reseller',
    reply: integration,
    perMinute: 60,
  },
  'POST /integrations/{platform}/sync': {
    summary: 'Start importing orders, reading listings back, repairing drift and checking the buybox',
    access: 'reseller',
    reply: integration,
    perMinute: 120,
  },
  'DELETE /integrations/{platform}': {
    summary:
      'Take the listings off sale, then forget the keys. Refused if the platform cannot be reached, unless `force`',
    access: 'reseller',
    query: s.object({ force: s.optional(s.boolean()) }),
    reply: integration,
  },
  'GET /admin/connections': {
    summary: "List members' connections",
    access: 'staff',
    query: s.object({ failing: s.optional(s.boolean()), userId: s.optional(s.id), cursor: s.cursor }),
    reply: s.page(
      s.object({
        id: s.id,
        userId: s.id,
        username: s.string,
        platform: s.platform,
        status: integration.properties.status,
        lastError: s.nullable(s.string),
        lastSyncAt: s.nullable(s.moment),
      }),
    ),
  },
  'GET /admin/fees/{platform}': {
    summary: "List a platform's dated fee schedules, newest first",
    access: 'staff',
    reply: s.page(feeSchedule),
  },
  'PUT /admin/fees/{platform}': {
    summary: 'Add or replace the fee schedule that starts on `validFrom`',
    access: 'staff',
    body: feeSchedule,
    reply: s.page(feeSchedule),
  },
} satisfies s.Routes;
