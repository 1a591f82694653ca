import { expect, test } from 'vitest';
import { connectorRig, outcomes, SHIPMENT } from '../../../test/support/connector-rig.ts';
import { woocommerce } from './index.ts';

const rig = await connectorRig('woocommerce', woocommerce);

test('Test takes an address as people type it, and needs writing rights and lira', async () => {
  const { seller, set } = await rig.open();
  const host = new URL(seller.keys.storeUrl).host;
  for (const storeUrl of [host.toUpperCase(), `http://${host}/`, `https://${host}/wp-admin/admin.php?page=wc`]) {
    await woocommerce.test(rig.shopWith({ ...seller.keys, storeUrl }));
    expect(woocommerce.shopId({ ...seller.keys, storeUrl })).toBe(host);
  }
  const wrong = rig.shopWith({ ...seller.keys, consumerSecret: 'cs_wrong' });
  await expect(woocommerce.test(wrong)).rejects.toMatchObject({ kind: 'auth', message: 'Consumer secret is invalid.' });
  const unknown = rig.shopWith({ ...wrong.keys, consumerKey: 'ck_unknown' });
  await expect(woocommerce.test(unknown)).rejects.toThrow(/does not know this consumer key.*cannot list/);
  await set({ addsTax: true });
  await expect(woocommerce.test(seller.shop)).rejects.toThrow('would add tax');
  await set({ currency: 'EUR' });
  await expect(woocommerce.test(seller.shop)).rejects.toThrow('EUR');
  await set({ permission: 'read' });
  await expect(woocommerce.test(seller.shop)).rejects.toThrow('write permissions');
});

test('a later variation joins its product, and what the store refuses fails alone', async () => {
  const { seller, draft, variants, create } = await rig.open();
  const [white, black, grey] = await variants(['Beyaz', 'Siyah', 'Gri']);
  const plain = await draft();
  const banned = await draft({ title: 'Yasaklı kupa' });
  expect(outcomes(await create([banned, white, black, plain]))).toEqual([
    'refused',
    'accepted',
    'accepted',
    'accepted',
  ]);

  const again = await create([{ ...plain, ids: {} }, white, grey]);
  expect(outcomes(again)).toEqual(['exists', 'exists', 'accepted']);
  expect(grey.ids.parentId).toBe(black.ids.parentId);
  expect(await seller.listings()).toHaveLength(4);
});

test("a price replaces the seller's sale price, also where the site takes smaller batches", async () => {
  const { seller, set, draft, variants, publish, update, readBack } = await rig.open();
  const [onSale, trashed, variation] = await publish([await draft(), await draft(), ...(await variants(['Mavi']))]);
  await seller.editListing(onSale.barcode, { price: '10.00' });
  await seller.editListing(trashed.barcode, { deleted: true });
  expect(await readBack([onSale, trashed])).toMatchObject([{ price: 1000n }, undefined]);

  await set({ batchLimit: 1 });
  const results = await update([onSale, { price: 125_050n }], [trashed, { stock: 1 }], [variation, { stock: 0 }]);
  expect(outcomes(results)).toEqual(['accepted', 'missing', 'accepted']);
  expect(await seller.listings()).toMatchObject([
    { price: '1250.50', stock: 25 },
    { price: '249.90', stock: 0 },
  ]);
});

test('every page of orders is read in UTC, with VAT, a province and a phone', async () => {
  const { seller, draft, publish, orders } = await rig.open({ vatPct: 20 });
  const [{ barcode, sku, ids }] = await publish([await draft({ stock: 500 })]);
  const broken = await seller.buy([{ barcode, qty: 1 }], { malformed: true });
  await seller.buy([{ barcode, qty: 1 }], { unpaid: true });
  for (let count = 0; count < 101; count++) await seller.buy([{ barcode, qty: 3 }]);

  const [unreadable, unpaid, ...ready] = await orders();
  expect([unreadable.orderNumber, unpaid.status, ready.length]).toEqual([broken, 'unpaid', 101]);
  for (const { status, lines, recipient } of ready) {
    expect([status, lines]).toEqual(['ready', [{ sku, ids: { id: ids.id }, qty: 3, revenue: 74_970n }]]);
    expect(recipient.city).toMatch(/Ankara|İstanbul|İzmir/);
    expect(Object.values(recipient)).not.toContain('');
  }
});

test('an order is completed or cancelled only when all of it is ours, and a later refund is a return', async () => {
  const { seller, shop, publish, partsOf } = await rig.open();
  const [{ barcode, sku }] = await publish();
  const line = { barcode, qty: 2 };
  const shared = await seller.buy([line, { barcode: 'own', qty: 1, foreign: true }]);
  const ours = (await partsOf(shared)).slice(0, 1);
  await expect(woocommerce.cancel(shop, ours)).rejects.toThrow('other goods');
  await woocommerce.ship(shop, ours, SHIPMENT);
  expect((await partsOf(shared)).map(({ status }) => status)).toEqual(['shipped', 'ready']);

  const sent = await seller.buy([line]);
  for (const _ of [1, 2]) await woocommerce.ship(shop, await partsOf(sent), SHIPMENT);
  expect(await seller.order(sent)).toMatchObject({ status: 'shipped', trackingNo: SHIPMENT.trackingNo });
  await expect(woocommerce.cancel(shop, await partsOf(sent))).rejects.toThrow('already completed');
  await seller.act(sent, 'return', [{ barcode, qty: 1 }]);
  const claims = await woocommerce.readReturns(shop, new Date(0));
  expect(claims).toMatchObject([{ orderNumber: sent, status: 'accepted', lines: [{ sku, qty: 1 }] }]);

  const dropped = await seller.buy([line]);
  for (const _ of [1, 2]) await woocommerce.cancel(shop, await partsOf(dropped));
  expect(await seller.order(dropped)).toMatchObject({ status: 'cancelled' });
});
