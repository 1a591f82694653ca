import { expect, test, vi } from 'vitest';
import { connectorRig } from '../../../test/support/connector-rig.ts';
import { ciceksepeti } from './index.ts';

const rig = await connectorRig('ciceksepeti', ciceksepeti);

test('a wrong key fails Test in the words of the platform, and a blocked address is not blamed on the key', async () => {
  const { seller, shop } = await rig.open();
  await ciceksepeti.test(shop);
  const wrong = ciceksepeti.test(rig.shopWith({ ...seller.keys, apiKey: 'wrong' }));
  await expect(wrong).rejects.toMatchObject({ kind: 'auth', message: 'Geçersiz API Key' });
  const blocked = await rig.open({ addressBlocked: true });
  await expect(ciceksepeti.test(blocked.shop)).rejects.toMatchObject({ kind: 'unavailable' });
});

test('variants go on sale, a duplicate is adopted, and each bad product fails alone', async () => {
  const { seller, draft, variants, publish, create, untilState } = await rig.open();
  const [white] = await publish(await variants(['Beyaz', 'Mavi'], { description: '<p>Kupa</p>' }));
  expect(await seller.listings()).toHaveLength(2);
  const banned = await draft({ title: 'Yasaklı Kupa' });
  const results = await create([white, await draft({ title: 'x'.repeat(256) }), await draft(), banned]);
  expect(results.map(({ outcome }) => outcome)).toEqual(['exists', 'refused', 'accepted', 'accepted']);
  expect(await untilState([banned], 'rejected')).toMatchObject([{ reason: expect.stringMatching(/yasak/i) }]);
});

test('a price and a stock of 0 arrive and read back, under either name for the price', async () => {
  const { seller, draft, publish, update, readBack } = await rig.open({ priceField: 'totalPrice' });
  const [mug, cup] = await publish([await draft(), await draft()]);
  const results = await update([mug, { price: 19_999n }], [cup, { stock: 0 }], [await draft(), { stock: 1 }]);
  expect(results.map(({ outcome }) => outcome)).toEqual(['accepted', 'accepted', 'missing']);
  expect(await seller.listing(mug.barcode)).toMatchObject({ price: '199.99', stock: 25 });
  expect(await readBack([mug, cup])).toMatchObject([{ price: 19_999n }, { state: 'live', stock: 0 }]);
});

test('a price cut of more than half is made in steps, and only the last counts as done', async () => {
  const { publish, update, readBack } = await rig.open();
  const [mug] = await publish();
  expect(await update([mug, { price: 10_000n }])).toMatchObject([{ outcome: 'later' }]);
  const [{ price }] = await readBack([mug]);
  expect(price).toBe(12_495n);
  expect(await update([{ ...mug, price }, { price: 10_000n }])).toMatchObject([{ outcome: 'accepted' }]);
});

test('a throttled stock of 0 gets through in another body, since the same one would be refused', async () => {
  const { seller, shop, publish, update } = await rig.open();
  const [mug] = await publish();
  await seller.fault('throttle', { match: 'price-and-stock', times: 2 });
  const send = vi.spyOn(shop.http, 'send');
  expect(await update([mug, { stock: 0 }])).toMatchObject([{ outcome: 'accepted' }]);
  expect(new Set(send.mock.calls.flatMap(([{ json }]) => JSON.stringify(json) ?? [])).size).toBe(3);
  expect(await seller.listings()).toMatchObject([{ stock: 0 }]);
});

test('a read-back that is throttled on the way misses no listing', async () => {
  const { seller, draft, publish, readBack } = await rig.open();
  const mugs = await publish(await Promise.all(Array.from({ length: 130 }, () => draft())));
  await seller.fault('throttle');
  expect(await readBack(mugs)).toMatchObject(mugs.map(({ sku }) => ({ sku })));
});

test('orders over several pages come whole, and a broken one blocks no other', async () => {
  const { seller, shop, variants, publish } = await rig.open();
  const mugs = await publish(await variants(['Beyaz', 'Mavi', 'Gri'], { stock: 99 }));
  const lines = mugs.map(({ barcode }) => ({ barcode, qty: 2 }));
  await Promise.all(Array.from({ length: 40 }, () => seller.buy(lines)));
  await seller.buy(lines, { malformed: true });
  const pages = await Array.fromAsync(ciceksepeti.readOrders(shop, { since: new Date(), open: [] }));
  const parts = pages.flat().filter((part) => !part.unreadable);
  expect([parts.length, pages.flat().length]).toEqual([120, 121]);
  expect(pages.flatMap((page) => [...new Set(page.map(({ orderNumber }) => orderNumber))])).toHaveLength(41);
  expect(parts[0]).toMatchObject({ status: 'ready', lines: [{ qty: 2, revenue: 49_980n }] });
  expect(Math.abs(Date.now() - parts[0].placedAt)).toBeLessThan(600_000);
});

test('an order for several addresses is left to a person, so that it is not all sent to one', async () => {
  const { seller, variants, publish, orders } = await rig.open({ addressPerLine: true });
  const lines = (await publish(await variants(['Beyaz', 'Mavi']))).map(({ barcode }) => ({ barcode, qty: 1 }));
  const [gifts, single] = [await seller.buy(lines), await seller.buy(lines.slice(1))];
  expect(await orders()).toMatchObject([
    { orderNumber: gifts, unreadable: expect.stringContaining('several addresses') },
    { orderNumber: single, status: 'ready' },
  ]);
});

test.for([
  ['Merkez Cad. 4', 'Merkez, Merkez Cad. 4'],
  ['Lale Sk. Yıldız İş Merkezi 4', 'Merkez, Lale Sk. Yıldız İş Merkezi 4'],
  ['Merkez Mah. Lale Sk. 4', 'Merkez Mah. Lale Sk. 4'],
])('the address of %s names its neighbourhood once', async ([street, address]) => {
  const { seller, publish, partsOf } = await rig.open({ street });
  const [{ barcode }] = await publish();
  expect(await partsOf(await seller.buy([{ barcode, qty: 1 }]))).toMatchObject([{ recipient: { address } }]);
});

test('accepting yields the cargo code, and a return is approved, however often each is repeated', async () => {
  const { seller, shop, publish, partsOf } = await rig.open();
  const [{ barcode, sku }] = await publish();
  const number = await seller.buy([{ barcode, qty: 2 }]);
  const parts = await partsOf(number);
  for (const _ of [1, 2]) await ciceksepeti.accept(shop, parts);
  expect(await partsOf(number)).toMatchObject([{ status: 'accepted', trackingNo: expect.any(String) }]);
  await seller.act(number, 'return');
  const [claim] = await ciceksepeti.readReturns(shop, new Date());
  expect(claim).toMatchObject({ orderNumber: number, status: 'open', lines: [{ sku, qty: 2 }] });
  for (const _ of [1, 2]) await ciceksepeti.approveReturn(shop, claim);
  expect(await ciceksepeti.readReturns(shop, new Date())).toMatchObject([{ status: 'accepted' }]);
});

test('a shop with its own carrier sends the tracking number', async () => {
  const { seller, shop, publish, partsOf } = await rig.open({ cargoModel: 'own' });
  const [{ barcode }] = await publish();
  const number = await seller.buy([{ barcode, qty: 1 }]);
  const parts = await partsOf(number);
  for (const _ of [1, 2]) await ciceksepeti.ship(shop, parts, { carrier: 'Aras Kargo', trackingNo: 'AR123' });
  expect(await seller.order(number)).toMatchObject({ status: 'shipped', trackingNo: 'AR123' });
});

test("a buyer's cancellation is seen, even on an order from weeks ago, and it can no longer be accepted", async () => {
  const { seller, shop, publish, partsOf } = await rig.open();
  const [{ barcode }] = await publish();
  const placedAt = Date.now() - 30 * 86_400_000;
  const number = await seller.buy([{ barcode, qty: 1 }], { placedAt });
  const open = await partsOf(number, { since: new Date(placedAt) });
  await seller.act(number, 'cancel');
  expect(await partsOf(number, { open })).toMatchObject([{ status: 'cancelled' }]);
  await expect(ciceksepeti.accept(shop, open)).rejects.toMatchObject({ kind: 'refused' });
});
