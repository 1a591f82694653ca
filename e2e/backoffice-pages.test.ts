import { expect, test } from 'vitest';
import { openShop } from '../server/test/support/selling.ts';
import { sendTransferNotice } from '../server/test/support/top-ups.ts';
import { eventually, startWorld } from '../server/test/support/world.ts';
import { enterCredentials, moveTo, openBackOffice, seriousAccessFaults, untilLoaded } from './support/backoffice.ts';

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
const preview = await api('POST /admin/imports', {
  upload: new Blob(['sku,name,price,stock\nTEPSI-1,Bakır Tepsi,420.00,6\nTEPSI-2,Ahşap Tepsi,,3']),
});
const parcels = await eventually(async () => {
  const { items } = await api('GET /admin/orders', { query: { show: 'to_pack' } });
  expect(items).toHaveLength(2);
  return items.map(({ id }) => id).join(',');
});

/** Each address, with the buttons of the dialogs to open there. */
const VIEWS = [
  ['/'],
  ['/packing'],
  ['/orders'],
  [`/orders/${returned.id}`],
  ['/orders/unreadable'],
  ['/returns'],
  ['/transfers', 'Review'],
  ['/products'],
  ['/products/new'],
  ['/products/categories'],
  [`/products/${mug.id}`],
  ['/imports', 'Import a file', 'Add a feed'],
  [`/imports/${preview.id}`, 'Choose fields'],
  ['/mappings'],
  ['/mappings/trendyol', 'Change'],
  ['/members', 'New member'],
  [`/members/${reseller.id}`],
  ['/connections'],
  ['/announcements'],
  ['/summary'],
  ['/log'],
  ['/settings', 'New schedule'],
  [`/print/pick-list#${parcels}`],
  [`/print/slips#${parcels}`],
  [`/print/labels#${parcels}`],
];

test('every page loads, with no serious fault of access, in light and dark colours', async () => {
  const page = await openBackOffice(world, '/account', { reducedMotion: 'reduce' });
  const faults = [];
  async function check(view) {
    await untilLoaded(page);
    if (await page.getByText('Try again', { exact: true }).count()) faults.push(`${view} failed to load`);
    faults.push(...(await seriousAccessFaults(page)).map((fault) => `${view} ${fault}`));
  }
  await check('Sign-in');
  await enterCredentials(page, world.staff);
  await page.getByRole('navigation').waitFor();
  await check('/account');
  for (const [path, ...buttons] of VIEWS) {
    await moveTo(page, path);
    await check(path);
    for (const button of buttons) {
      await page.push(button);
      await page.getByRole('dialog').locator('input:visible').first().waitFor();
      await check(`${path} ${button}`);
      await page.push('Close');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
  }
  expect(faults).toEqual([]);
});
