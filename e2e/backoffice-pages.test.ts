import { expect, test } from 'vitest';
import { openShop } from '../server/test/support/selling.ts';
import { sendTransferNotice } from '../server/test/support/top-ups.ts';
import { eventually, startWorld } from '../server/test/support/world.ts';
import { enterCredentials, openBackOffice, seriousAccessFaults, untilLoaded } from './support/backoffice.ts';

const world = await startWorld();
const { api } = world.staff;
const reseller = await world.reseller({ username: 'laleev', balance: '4800.00' });
const shop = await openShop(world, 'trendyol', { reseller });
const mug = await shop.sell({ name: 'El Yapımı Seramik Kupa 350 ml', stock: 40 });
const kettle = await world.product({ name: 'Emaye Çaydanlık Takımı', resellerPrice: '649.90', stock: 4 });
await shop.seller.buy([{ barcode: mug.variants[0].barcode, qty: 2 }]);
const returned = await reseller.order(kettle);
await world.moveOrder(returned, 'preparing', 'shipped');
await reseller.api('POST /orders/{id}/returns', {
  params: { id: returned.id },
  body: { reason: 'Kapağı çizik geldi' },
});
await reseller.order(mug, 3);
await sendTransferNotice(reseller, { amount: '2500.00' });
await api('POST /admin/announcements', { body: { title: 'Bayram tatili', body: 'Depo pazartesi günü kapalıdır.' } });
const parcels = await eventually(async () => {
  const { items } = await api('GET /admin/orders', { query: { show: 'to_pack' } });
  expect(items).toHaveLength(2);
  return items.map(({ id }) => id).join(',');
});

/** Each address, with the button of a dialog to open there. */
const VIEWS = [
  ['/'],
  ['/packing'],
  ['/orders'],
  [`/orders/${returned.id}`],
  ['/orders/unreadable'],
  ['/returns'],
  ['/transfers'],
  ['/transfers', 'Review'],
  ['/products'],
  ['/products/new'],
  ['/products/categories'],
  [`/products/${mug.id}`],
  ['/mappings'],
  ['/mappings/trendyol'],
  ['/mappings/trendyol', 'Change'],
  ['/members'],
  ['/members', 'New member'],
  [`/members/${reseller.id}`],
  ['/connections'],
  ['/announcements'],
  ['/summary'],
  ['/log'],
  ['/settings'],
  ['/settings', 'New schedule'],
  ['/account'],
  [`/print/pick-list#${parcels}`],
  [`/print/slips#${parcels}`],
  [`/print/labels#${parcels}`],
];

test.each(['light', 'dark'])(
  'every page loads, with no serious fault of access, in %s colours',
  async (colorScheme) => {
    const page = await openBackOffice(world, '/', { colorScheme, reducedMotion: 'reduce' });
    await untilLoaded(page);
    const faults = await seriousAccessFaults(page);
    await enterCredentials(page, world.staff);
    await page.getByRole('navigation').waitFor();
    for (const [path, button] of VIEWS) {
      await page.visit(path);
      await untilLoaded(page);
      if (button) {
        await page.push(button);
        await page.getByRole('dialog').locator('input').first().waitFor();
        await untilLoaded(page);
      }
      if (await page.getByRole('button', { name: 'Try again' }).count()) faults.push(`${path} failed to load`);
      faults.push(...(await seriousAccessFaults(page)).map((fault) => `${path} ${fault}`));
    }
    expect(faults).toEqual([]);
  },
);
