import { PLATFORM_IDS } from '@reseller/core';
import { test } from 'vitest';
import { lineOf, openSellingShop } from './support/marketplace-orders.ts';
import { startWorld } from './support/world.ts';

const world = await startWorld({ quotas: 'enforced', speed: 50 });

test.concurrent.for(PLATFORM_IDS)(
  '%s: with its quotas enforced, a product is listed, repriced and sold',
  async (platform) => {
    await using shop = await openSellingShop(world, platform);
    const product = await shop.sell({ stock: 2 });
    await shop.setPrice(product, '420.00');
    await shop.untilOffer(product, { price: '420.00' });
    await shop.imported([lineOf(product, 2)]);
    await shop.untilListing(product, { stock: 0, inSync: true });
  },
);
