import { expect, test } from 'vitest';
import { connectorRig } from '../../../test/support/connector-rig.ts';
import { connectorStory } from '../../../test/support/connector-story.ts';
import { call } from './client.ts';
import { n11 } from './index.ts';

const rig = await connectorRig('n11', n11);

test('a wrong secret is a failure of the keys in each family of calls, whatever its HTTP status', async () => {
  const shop = rig.shopWith({ ...(await rig.seller()).keys, appSecret: 'wrong' });
  await expect(n11.test(shop)).rejects.toMatchObject({ kind: 'auth', message: expect.stringContaining('doğrulama') });
  await expect(connectorStory(n11, shop).orders()).rejects.toMatchObject({ kind: 'auth' });
  await expect(n11.readReturns(shop, new Date())).rejects.toMatchObject({ kind: 'auth' });
});

test("a wrong shipment template fails Test, which names the shop's own", async () => {
  const { shop, keys } = await rig.seller();
  await n11.test(shop);
  await expect(n11.test(rig.shopWith({ ...keys, shipmentTemplate: 'Yok' }))).rejects.toThrow(keys.shipmentTemplate);
});

test('an invalid request is a refusal although it comes as HTTP 500, and an outage is not', async () => {
  const me = await rig.open();
  const tooLarge = call(me.shop, '/ms/product-query', { query: { size: 251 } });
  await expect(tooLarge).rejects.toMatchObject({ kind: 'refused', message: expect.stringContaining('Exception') });
  const empty = call(me.shop, '/ms/product/tasks/product-create', { method: 'POST', json: { payload: { skus: [] } } });
  await expect(empty).rejects.toMatchObject({ kind: 'refused' });
  await me.fault('html', { times: 3 });
  await expect(n11.test(me.shop)).rejects.toMatchObject({ kind: 'unavailable' });
});

test('variants and a short title go on sale; a duplicate is adopted and a banned title rejected', async () => {
  const me = await rig.open();
  const [blue, , short] = await me.publish([
    ...(await me.variants(['Mavi', 'Gri'])),
    await me.draft({ title: 'Kupa' }),
  ]);
  expect(await me.listing(short.barcode)).toMatchObject({ price: '249.90', title: 'Lodos Kupa Mutfak Gereçleri' });
  const banned = await me.draft({ title: 'Yasaklı Seramik Kupa 350 ml' });
  const results = await me.create([blue, banned, await me.draft({ attributes: [] })]);
  expect(results.map(({ outcome }) => outcome)).toEqual(['exists', 'accepted', 'refused']);
  expect((await me.untilState([banned], 'rejected'))[0].reason).toMatch(/\S+ \S+/);
});

test('price and stock change apart, and a deleted listing or a lost task is not taken for success', async () => {
  const me = await rig.open();
  const [blue, grey, gone] = await me.publish(await me.variants(['Mavi', 'Gri', 'Sarı']));
  await me.editListing(gone.barcode, { deleted: true });
  const results = await me.update([blue, { price: 19_905n }], [grey, { stock: 0 }], [gone, { stock: 1 }]);
  expect(results.map(({ outcome }) => outcome)).toEqual(['accepted', 'accepted', 'missing']);
  expect(await me.readBack([blue, grey])).toMatchObject([
    { price: 19_905n, stock: 25, commissionBps: 1700 },
    { price: 24_990n, stock: 0, state: 'live' },
  ]);
  await me.fault('lose-batch');
  expect(await me.update([blue, { stock: 4 }])).toEqual([undefined]);
});

test('a shop of several pages is read back whole', async () => {
  const me = await rig.open();
  const drafts = await me.publish(await Promise.all(Array.from({ length: 260 }, () => me.draft())));
  expect(await n11.readListings(me.shop, [...drafts, await me.draft()])).toHaveLength(260);
});

test('orders are read over several pages and beyond the 15 days that one query covers', async () => {
  const me = await rig.open();
  const daysAgo = (days) => Date.now() - days * 86_400_000;
  const goods = [{ barcode: 'OTHER-1', qty: 1, foreign: true }];
  const numbers = [await me.buy(goods, { placedAt: daysAgo(20) })];
  while (numbers.length < 105) numbers.push(await me.buy(goods));
  await me.buy(goods, { malformed: true });
  const { ready, unreadable } = Object.groupBy(
    await me.orders({ since: new Date(daysAgo(25)) }),
    (part) => part.status ?? 'unreadable',
  );
  expect(ready.map((part) => part.orderNumber).sort()).toEqual(numbers.sort());
  expect(unreadable).toHaveLength(1);
});

test('an order is accepted, followed to delivery, and its return approved over SOAP', async () => {
  const me = await rig.open();
  const [{ barcode, sku }] = await me.publish();
  const number = await me.buy([{ barcode, qty: 2 }]);
  const parts = await me.partsOf(number);
  expect(parts).toMatchObject([{ status: 'ready', lines: [{ sku, qty: 2, revenue: 49_980n, commissionBps: 1700 }] }]);
  await n11.accept(me.shop, parts);
  await n11.accept(me.shop, parts);
  for (const [action, status] of Object.entries({ ship: 'shipped', deliver: 'delivered' })) {
    await me.act(number, action);
    expect(await me.partsOf(number)).toMatchObject([{ id: parts[0].id, status }]);
  }

  await me.act(number, 'return', [{ barcode, qty: 1 }]);
  const claims = await n11.readReturns(me.shop, new Date());
  expect(claims).toMatchObject([{ orderNumber: number, status: 'open', lines: [{ sku, qty: 1 }] }]);
  await n11.approveReturn(me.shop, claims[0]);
  await n11.approveReturn(me.shop, claims[0]);
  expect(await me.order(number)).toMatchObject({ returnStatus: 'accepted' });
});

test.each([
  ['split', 3],
  ['cancel', 2],
])('after a partial %s the new packages replace the old one and hold %i units', async (action, units) => {
  const me = await rig.open();
  const [{ barcode }] = await me.publish();
  const number = await me.buy([{ barcode, qty: 3 }]);
  const open = await me.partsOf(number);
  await n11.accept(me.shop, open);
  await me.act(number, action, [{ barcode, qty: 1 }]);
  const live = (await me.partsOf(number, { open })).filter((part) => part.status === 'accepted');
  expect(live.flatMap((part) => part.lines).reduce((sum, line) => sum + line.qty, 0)).toBe(units);
  expect(live).toMatchObject(live.map(() => ({ replaces: [open[0].id] })));
});
