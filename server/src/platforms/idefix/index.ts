import type { Connector } from '../connector.ts';
import { approveReturn, readReturns } from './claims.ts';
import { type Keys, quotas } from './client.ts';
import { approveMatches, ITEMS_PER_REQUEST, readListings } from './listings.ts';
import { readOrders, shipmentPages } from './orders.ts';
import { accept, cancel, ship } from './shipping.ts';
import { attributes, brands, categories } from './taxonomy.ts';
import { checkBatch, createListings, updateOffers } from './writes.ts';

export const idefix: Connector<Keys> = {
  keyFields: [
    { name: 'apiKey', secret: true },
    { name: 'apiSecret', secret: true },
    { name: 'vendorId', pattern: /^\d+$/ },
  ],
  quotas,
  // One walk of the shop serves any number of listings.
  batchSizes: { create: ITEMS_PER_REQUEST, update: ITEMS_PER_REQUEST, read: 20_000 },
  pollMs: { batch: 10_000, orders: 30_000 },
  needs: ['category', 'brand', 'image'],
  fees: { validFrom: '2026-01-01', commissionPct: '15', parcelFee: '0', withholdingPct: '1', cargo: null },
  shopId: (keys) => keys.vendorId,
  async test(shop) {
    await shipmentPages(shop, {}).next();
  },
  categories,
  attributes,
  brands,
  createListings,
  updateOffers,
  checkBatch,
  readListings,
  approveMatches,
  readOrders,
  readReturns,
  accept,
  ship,
  cancel,
  approveReturn,
};
