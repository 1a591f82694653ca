import type { Connector } from '../connector.ts';
import { testAccount } from './account.ts';
import { IDENTIFIERS_PER_SEARCH } from './catalog.ts';
import { type Keys, QUOTAS } from './client.ts';
import { createListings } from './create.ts';
import { checkFeed } from './feeds.ts';
import { readListings } from './listings.ts';
import { updateOffers } from './offers.ts';
import { readOrders, ship } from './orders.ts';

export const amazon: Connector<Keys> = {
  keyFields: [
    { name: 'sellerId', pattern: /^[\w-]+$/ },
    { name: 'clientId' },
    { name: 'clientSecret', secret: true },
    { name: 'refreshToken', secret: true },
  ],
  quotas: QUOTAS,
  batchSizes: { create: 500, update: 10_000, read: 10 * IDENTIFIERS_PER_SEARCH },
  // One order search is earned every three minutes; the rest are kept for further pages and Sync.
  pollMs: { batch: 30_000, orders: 300_000 },
  needs: ['ean13'],
  fees: { validFrom: '2026-01-01', commissionPct: '15', parcelFee: '0', withholdingPct: '1', cargo: null },
  // Amazon allows 30 days, and the erasing may run late.
  recipientRetentionDays: 28,
  shopId: ({ sellerId }) => sellerId.toUpperCase(),
  test: testAccount,
  createListings,
  updateOffers,
  checkBatch: checkFeed,
  readListings,
  readOrders,
  ship,
};
