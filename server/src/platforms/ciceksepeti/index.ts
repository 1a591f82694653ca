import type { Connector } from '../connector.ts';
import { type Keys, quotas } from './client.ts';
import { readListings } from './listings.ts';
import { orderRows, readOrders } from './orders.ts';
import { approveReturn, readReturns } from './returns.ts';
import { accept, ship } from './shipping.ts';
import { attributes, categories } from './taxonomy.ts';
import { checkBatch, createListings, OFFERS_PER_REQUEST, updateOffers } from './writes.ts';

/** A seller cancels in the panel: the platform has no call for it. */
export const ciceksepeti: Connector<Keys> = {
  keyFields: [
    { name: 'apiKey', secret: true, pattern: /^[!-~]+$/ },
    { name: 'sellerId', pattern: /^\d+$/ },
  ],
  quotas,
  // One walk of the shop serves any number of listings.
  batchSizes: { create: 1000, update: OFFERS_PER_REQUEST, read: 20_000 },
  // A batch may be asked about once a minute.
  pollMs: { batch: 61_000, orders: 30_000 },
  needs: ['category', 'image'],
  fees: { validFrom: '2026-01-01', commissionPct: '15', parcelFee: '0', withholdingPct: '1', cargo: null },
  shopId: (keys) => keys.sellerId,
  async test(shop) {
    await orderRows(shop, { pageSize: 1 });
  },
  categories,
  attributes,
  createListings,
  updateOffers,
  checkBatch,
  readListings,
  readOrders,
  readReturns,
  accept,
  ship,
  approveReturn,
};
