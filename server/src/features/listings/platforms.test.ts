import { PLATFORM_IDS } from '@reseller/core';
import { test } from 'vitest';
import { readyProduct } from '../../../test/support/ready-products.ts';
import { editVariant, openShop } from '../../../test/support/selling.ts';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld();

test.concurrent.for(PLATFORM_IDS)(
  'on %s a listing follows price and stock, sells out, comes back, and is adopted when published again',
  async (platform, { expect }) => {
    const shop = await openShop(world, platform);
    const product = await shop.sell({ stock: 10 });
    await shop.untilOffer(product, { price: '400.00', stock: 10 });

    await shop.setPrice(product, '420.00');
    await shop.untilOffer(product, { price: '420.00', stock: 10 });
    for (const stock of [0, 7]) {
      await editVariant(world, product, { stock });
      await shop.untilOffer(product, { price: '420.00', stock });
    }
    expect(await shop.publish([product])).toMatchObject({ status: 'done', done: 1 });
    expect(await shop.seller.listings()).toHaveLength(1);
  },
);

test.concurrent.for(['trendyol', 'shopify'])(
  'a listing deleted on %s says so, and publishing makes it again',
  async (platform) => {
    const shop = await openShop(world, platform);
    const product = await shop.sell();
    await shop.seller.editListing(product.variants[0].barcode, { deleted: true });
    await editVariant(world, product, { stock: 6 });
    await shop.untilListing(product, { state: 'paused', reason: 'deleted_on_platform' });
    await shop.list([product], '430.00');
    await shop.untilOffer(product, { price: '430.00', stock: 6 });
  },
);

test.concurrent("a product that Trendyol rejected is corrected by publishing it again, and sells at today's offer", async () => {
  const shop = await openShop(world);
  const product = await readyProduct(world, ['trendyol'], { name: 'Yasaklı Seramik Kupa' });
  await shop.setPrice(product, '400.00');
  await shop.publish([product]);
  await shop.untilListing(product, { state: 'rejected' });

  await world.staff.api('PATCH /admin/products/{id}', { params: { id: product.id }, body: { name: 'Seramik Kupa' } });
  await editVariant(world, product, { stock: 6 });
  await shop.list([product], '430.00');
  await shop.untilOffer(product, { title: 'Seramik Kupa', price: '430.00', stock: 6 });
});
