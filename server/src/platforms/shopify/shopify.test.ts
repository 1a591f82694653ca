import { expect, test } from 'vitest';
import { connectorRig, outcomes, SHIPMENT } from '../../../test/support/connector-rig.ts';
import { shopify } from './index.ts';

const rig = await connectorRig('shopify', shopify);

test('Test takes either kind of key and a pasted address, and words each refusal as Shopify does', async () => {
  const { seller, set } = await rig.open();
  const pasted = { ...seller.keys, shopDomain: `HTTPS://${seller.keys.shopDomain.toUpperCase()}/` };
  await shopify.test(rig.shopWith(pasted));
  expect(shopify.shopId(pasted)).toBe(seller.keys.shopDomain);
  await shopify.test(rig.shopWith(await seller.call('GET', `/sellers/${seller.id}/legacy-keys`)));

  const wrong = rig.shopWith({ ...seller.keys, clientSecret: 'wrong' });
  await expect(shopify.test(wrong)).rejects.toMatchObject({
    kind: 'auth',
    message: expect.stringContaining('client secret'),
  });
  await set({ customerDataLevel: 0 });
  await expect(shopify.test(seller.shop)).rejects.toThrow('not approved');
  await set({ currency: 'USD' });
  await expect(shopify.test(seller.shop)).rejects.toThrow('USD');
  await set({ scopes: ['write_products'] });
  await expect(shopify.test(seller.shop)).rejects.toThrow('write_inventory');
  await set({ tokenError: 'app_not_installed', htmlTokenErrors: true });
  await expect(shopify.test(seller.shop)).rejects.toThrow('app_not_installed');
});

test('variants make one product, which a later variant joins, and a refused product fails alone', async () => {
  const { seller, draft, variants, create, readBack } = await rig.open();
  const [blue, red, green] = await variants(['Mavi', 'Kırmızı', 'Yeşil']);
  const first = await create([blue, red, await draft({ title: 'Yasaklı kupa' })]);
  expect(outcomes(first)).toEqual(['accepted', 'accepted', 'refused']);
  expect(first[2].reason).toContain('Acceptable Use');

  expect(outcomes(await create([blue, green]))).toEqual(['exists', 'accepted']);
  expect(green.ids.productId).toBe(red.ids.productId);
  expect(await seller.listings()).toHaveLength(3);
  expect(await readBack([{ ...green, ids: {} }])).toMatchObject([
    { state: 'live', price: 24_990n, stock: 25, ids: green.ids },
  ]);
});

test('offers pass a throttle and a deleted neighbour, and a stock may return to an earlier number', async () => {
  const { seller, variants, publish, update, readBack } = await rig.open();
  const [kept, gone] = await publish(await variants(['Mavi', 'Kırmızı']));
  await seller.editListing(gone.barcode, { deleted: true });
  await seller.fault('throttle', { times: 1 });
  expect(outcomes(await update([gone, { price: 100n }], [kept, { price: 19_905n }]))).toEqual(['missing', 'accepted']);
  for (const stock of [5, 0, 5]) {
    expect(outcomes(await update([gone, { stock }], [kept, { stock }]))).toEqual(['missing', 'accepted']);
    expect(await seller.listing(kept.barcode)).toMatchObject({ price: '199.05', stock });
  }
  expect(await readBack([gone, kept])).toMatchObject([undefined, { price: 19_905n, stock: 5 }]);
});

test('orders come over several pages with all their lines, and a broken one blocks no other', async () => {
  const { seller, variants, publish, orders, partsOf } = await rig.open();
  const mugs = await publish(await variants([...'ABCDEFG'], { stock: 99 }));
  const one = [{ barcode: mugs[0].barcode, qty: 2 }];
  const broken = await seller.buy(one, { malformed: true });
  const unpaid = await seller.buy(one, { unpaid: true });
  for (let count = 0; count < 25; count++) await seller.buy(one);
  const long = await seller.buy(mugs.map(({ barcode }) => ({ barcode, qty: 1 })));

  const parts = await orders();
  expect(parts.filter(({ unreadable }) => unreadable)).toMatchObject([{ orderNumber: broken }]);
  expect(parts.filter(({ status }) => status === 'ready')).toHaveLength(32);
  expect(await partsOf(long)).toHaveLength(7);
  expect(await partsOf(unpaid)).toMatchObject([{ status: 'unpaid', lines: [{ qty: 2, revenue: 49_980n }] }]);
});

test("shipping and cancelling leave the store's own goods alone, and may be repeated", async () => {
  const { seller, shop, publish, partsOf } = await rig.open();
  const [{ barcode, sku }] = await publish();
  const mixed = await seller.buy([
    { barcode, qty: 2 },
    { barcode: 'own', qty: 1, foreign: true },
  ]);
  const [ours] = await partsOf(mixed);
  await expect(shopify.cancel(shop, [ours])).rejects.toThrow('other goods');
  for (const _ of [1, 2]) await shopify.ship(shop, [ours], SHIPMENT);
  expect(await partsOf(mixed)).toMatchObject([{ status: 'shipped', ...SHIPMENT }, { status: 'ready' }]);

  await seller.act(mixed, 'return', [{ barcode, qty: 1 }]);
  expect(await shopify.readReturns(shop, new Date(0))).toMatchObject([
    { orderNumber: mixed, status: 'open', lines: [{ sku, qty: 1 }] },
  ]);

  const unwanted = await seller.buy([{ barcode, qty: 1 }]);
  const parts = await partsOf(unwanted);
  for (const _ of [1, 2]) await shopify.cancel(shop, parts);
  expect(await partsOf(unwanted)).toMatchObject([{ status: 'cancelled' }]);
});

test('a refunded line of an order with a return has come back only if it was seen to leave', async () => {
  const { seller, publish, partsOf } = await rig.open({ refundsReturns: true });
  const [{ barcode }] = await publish();
  const number = await seller.buy([{ barcode, qty: 1 }]);
  const [part] = await partsOf(number);
  await seller.act(number, 'return');
  expect(await partsOf(number, { open: [part] })).toMatchObject([{ status: 'cancelled' }]);
  expect(await partsOf(number, { open: [{ ...part, status: 'shipped' }] })).toMatchObject([{ status: 'returned' }]);
});
