import type { Connector } from '../connector.ts';
import { read } from '../replies.ts';
import { checkBatch } from './batches.ts';
import { call, type Keys, quotas } from './client.ts';
import { fees } from './fees.ts';
import { approvedPage, buybox, PRODUCTS, readListings } from './listings.ts';
import { accept, cancel, label, readOrders } from './orders.ts';
import { approveReturn, readReturns } from './returns.ts';
import { attributes, brands, categories } from './taxonomy.ts';
import { createListings, MAX_BATCH_ITEMS, updateOffers } from './writes.ts';

export const trendyol: Connector<Keys> = {
  keyFields: [
    { name: 'sellerId', pattern: /^\d+$/ },
    { name: 'apiKey', secret: true },
    { name: 'apiSecret', secret: true },
  ],
  quotas,
  batchSizes: { create: MAX_BATCH_ITEMS, update: MAX_BATCH_ITEMS, read: 1000, buybox: 10 },
  pollMs: { batch: 4000, orders: 30_000 },
  needs: ['category', 'brand', 'image'],
  fees,

  shopId: (keys) => keys.sellerId.replace(/^0+/, ''),
  async test(shop) {
    const query = { page: 0, size: 1 };
    read(approvedPage, await call(shop, { path: `${PRODUCTS}/approved`, query, quota: 'listings' }));
  },

  categories,
  attributes,
  brands,
  createListings,
  updateOffers,
  checkBatch,
  readListings,
  buybox,
  readOrders,
  readReturns,
  accept,
  cancel,
  approveReturn,
  label,
};
