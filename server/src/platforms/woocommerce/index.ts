import type { Connector } from '../connector.ts';
import { type Keys, PAGE_SIZE, STORE_URL_PATTERN, siteOf, testStore } from './client.ts';
import { createListings } from './create.ts';
import { cancel, ship } from './fulfilment.ts';
import { readListings, updateOffers } from './listings.ts';
import { readOrders, readReturns } from './orders.ts';

export const woocommerce: Connector<Keys> = {
  keyFields: [
    { name: 'storeUrl', pattern: STORE_URL_PATTERN },
    { name: 'consumerKey', secret: true },
    { name: 'consumerSecret', secret: true },
  ],
  // WooCommerce has no rate limit of its own.
  quotas: {},
  // It would take 100 updates at once, but shared hosting may not finish them before the timeout.
  batchSizes: { create: 50, update: 25, read: PAGE_SIZE },
  pollMs: { batch: 5000, orders: 30_000 },
  needs: [],
  fees: { validFrom: '2026-01-01', commissionPct: '0', parcelFee: '0', withholdingPct: '0', cargo: null },
  shopId: (keys) =>
    siteOf(keys)
      .toLowerCase()
      .replace(/^https:\/\/(www\.)?/, ''),
  test: testStore,
  createListings,
  updateOffers,
  readListings,
  readOrders,
  readReturns,
  ship,
  cancel,
};
