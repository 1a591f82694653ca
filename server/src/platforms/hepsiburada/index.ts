import type { Connector } from '../connector.ts';
import { read } from '../replies.ts';
import { approveMatches, checkImport, createListings, MAX_IMPORT_ITEMS } from './catalog.ts';
import { call, type Keys, quotas, throttleWaitMs } from './client.ts';
import { feedPage, ORDERS } from './feeds.ts';
import { LISTINGS, listingPage, readListings } from './listings.ts';
import { readOrders } from './orders.ts';
import { accept, cancel, label, ship } from './parcels.ts';
import { approveReturn, readReturns } from './returns.ts';
import { attributes, categories } from './taxonomy.ts';
import { checkUploads, updateOffers } from './uploads.ts';

export const hepsiburada: Connector<Keys> = {
  keyFields: [
    { name: 'merchantId', pattern: /^[\w-]+$/ },
    { name: 'serviceKey', secret: true },
    { name: 'integratorName', pattern: /^[ -~]+$/ },
  ],
  quotas,
  batchSizes: { create: MAX_IMPORT_ITEMS, update: 4000, read: 1000 },
  pollMs: { batch: 5000, orders: 30_000 },
  // Five uploads may be unfinished, and a batch is up to two: prices and stock.
  maxOpenBatches: 2,
  needs: ['category', 'image', 'ean13'],
  fees: { validFrom: '2026-01-01', commissionPct: '15', parcelFee: '0', withholdingPct: '1', cargo: null },
  throttleWaitMs,

  shopId: (keys) => keys.merchantId.toLowerCase(),
  async test(shop) {
    const query = { offset: 0, limit: 1 };
    read(listingPage, await call(shop, 'listing', { path: LISTINGS, query }));
    read(feedPage, await call(shop, 'orders', { path: ORDERS, query }));
  },

  categories,
  attributes,
  createListings,
  updateOffers,
  checkBatch: (shop, ticket, waiting) =>
    ticket.trackingId ? checkImport(shop, ticket.trackingId, waiting) : checkUploads(shop, ticket, waiting),
  readListings,
  approveMatches,
  readOrders,
  readReturns,
  accept,
  ship,
  cancel,
  approveReturn,
  label,
};
