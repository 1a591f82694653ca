import { createHash } from 'node:crypto';
import { type } from 'arktype';
import type { Connector } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { isRefusal, type Keys, type N11Shop, quotas, throttleWaitMs } from './client.ts';
import { fees } from './fees.ts';
import { queryProducts, readListings } from './listings.ts';
import { accept, readOrders } from './orders.ts';
import { approveReturn, readReturns } from './returns.ts';
import { soap } from './soap.ts';
import { checkBatch, createListings, MAX_TASK_ITEMS, updateOffers } from './tasks.ts';
import { attributes, categories } from './taxonomy.ts';

const TemplateList = type({ shipmentTemplates: { shipmentTemplate: type({ templateName: 'string' }).array() } });

/** A wrong name would fail every product. The call is no longer documented, so only a list that lacks it counts. */
async function checkTemplate(shop: N11Shop): Promise<void> {
  const fields = { pagingData: { currentPage: 0, pageSize: 100 } };
  const answer = await soap(shop, 'shipmentService', 'GetShipmentTemplateList', fields).catch((error) => {
    if (!(error instanceof PlatformError)) throw error;
  });
  if (!TemplateList.allows(answer)) return;
  const names = answer.shipmentTemplates.shipmentTemplate.map(({ templateName }) => templateName);
  if (names.includes(shop.keys.shipmentTemplate)) return;
  throw new PlatformError('refused', `The shop has no shipment template of that name. It has: ${names.join(', ')}`);
}

export const n11: Connector<Keys> = {
  keyFields: [
    { name: 'appKey', secret: true, pattern: /^[!-~]+$/ },
    { name: 'appSecret', secret: true, pattern: /^[!-~]+$/ },
    { name: 'shipmentTemplate' },
  ],
  quotas,
  // Reading many listings scans the shop, which should happen once.
  batchSizes: { create: MAX_TASK_ITEMS, update: MAX_TASK_ITEMS, read: 10_000 },
  pollMs: { batch: 5000, orders: 30_000 },
  needs: ['category', 'image'],
  fees,
  throttleWaitMs,
  isRefusal,

  // The keys hold no seller number, and a shop's id is stored in the clear.
  shopId: (keys) => createHash('sha256').update(keys.appKey).digest('hex'),
  async test(shop) {
    await queryProducts(shop, { page: 0, size: 1 });
    await checkTemplate(shop);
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
  approveReturn,
};
