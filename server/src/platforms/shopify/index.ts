import type { Connector } from '../connector.ts';
import { DOMAIN_PATTERN, domainOf, type Keys, throttleWaitMs } from './client.ts';
import { createListings } from './create.ts';
import { cancel, ship } from './fulfilment.ts';
import { readListings } from './listings.ts';
import { updateOffers } from './offers.ts';
import { readOrders } from './orders.ts';
import { readReturns } from './returns.ts';
import { testStore } from './store.ts';

export const shopify: Connector<Keys> = {
  keyFields: [
    { name: 'shopDomain', pattern: DOMAIN_PATTERN },
    { name: 'clientId', optional: true },
    { name: 'clientSecret', secret: true, optional: true },
    { name: 'accessToken', secret: true, optional: true, pattern: /^[\x21-\x7e]+$/ },
  ],
  // Shopify counts cost points and not calls; `throttleWaitMs` follows its bucket.
  quotas: {},
  batchSizes: { create: 50, update: 250, read: 100 },
  pollMs: { batch: 5000, orders: 30_000 },
  needs: [],
  fees: { validFrom: '2026-01-01', commissionPct: '0', parcelFee: '0', withholdingPct: '0', cargo: null },
  throttleWaitMs,
  shopId: domainOf,
  test: testStore,
  createListings,
  updateOffers,
  readListings,
  readOrders,
  readReturns,
  ship,
  cancel,
};
