import type { Connector } from '../connector.ts';
import { forgetToken } from '../tokens.ts';
import { type Keys, quotas, throttleWaitMs } from './client.ts';
import { checkCreation, createListings, followBarcodes } from './creation.ts';
import { approved, readListings } from './listings.ts';
import { checkOffers, OFFERS_PER_REQUEST, updateOffers } from './offers.ts';
import { readOrders } from './orders.ts';
import { approveReturn, readReturns } from './refunds.ts';
import { accept, cancel, ship } from './shipping.ts';
import { attributes, brands, categories } from './taxonomy.ts';

export const pazarama: Connector<Keys> = {
  keyFields: [{ name: 'clientId' }, { name: 'clientSecret', secret: true }],
  quotas,
  // One walk of the shop serves any number of listings.
  batchSizes: { create: 500, update: OFFERS_PER_REQUEST, read: 20_000 },
  pollMs: { batch: 15_000, orders: 30_000 },
  needs: ['category', 'brand', 'image'],
  fees: { validFrom: '2026-01-01', commissionPct: '15', parcelFee: '0', withholdingPct: '1', cargo: null },
  throttleWaitMs,
  // No call names the seller, so the key is the nearest thing to a shop's identity.
  shopId: (keys) => keys.clientId.toLowerCase(),
  async test(shop) {
    forgetToken(shop);
    await approved.page(shop, {});
  },
  categories,
  attributes,
  brands,
  createListings,
  updateOffers,
  checkBatch(shop, ticket, waiting) {
    if (ticket.kind === 'create') return checkCreation(shop, ticket, waiting);
    return ticket.kind === 'follow' ? followBarcodes(shop, ticket, waiting) : checkOffers(shop, ticket, waiting);
  },
  readListings,
  readOrders,
  readReturns,
  accept,
  ship,
  cancel,
  approveReturn,
};
