import { expect, test, vi } from 'vitest';
import { connectorRig, outcomes } from '../../../test/support/connector-rig.ts';
import { trendyol } from './index.ts';

// Slow enough that the 15 minutes in which a request may not be repeated outlast a few updates.
const rig = await connectorRig('trendyol', trendyol, { speed: 200 });
const anHourAgo = new Date(Date.now() - 3_600_000);

test('Test passes the right keys and refuses a wrong secret', async () => {
  const { shop, keys } = await rig.open();
  await trendyol.test(shop);
  await expect(trendyol.test(rig.shopWith({ ...keys, apiSecret: 'wrong' }))).rejects.toMatchObject({
    kind: 'auth',
    message: expect.stringMatching(/^Trendyol did not accept .*basic\.authorization\.failed/),
  });
});

test('variants go on sale, a duplicate is adopted, and bad products fail alone', async () => {
  const me = await rig.open();
  const mugs = await me.variants(['Mavi', 'Siyah']);
  const banned = await me.draft({ title: 'Yasaklı Seramik Kupa' });
  const results = await me.create([...mugs, banned, await me.draft({ vatPct: 18 })]);
  expect(results.map((result) => result.outcome)).toEqual(['accepted', 'accepted', 'accepted', 'refused']);
  expect((await me.untilLive(mugs))[1]).toMatchObject({ price: 24_990n, stock: 25, commissionBps: 1500 });
  expect((await me.untilState([banned], 'rejected'))[0].reason).toMatch(/\w/);

  expect(await me.create([mugs[0]])).toMatchObject([{ outcome: 'exists' }]);
  expect(await me.create([mugs[0]])).toMatchObject([{ outcome: 'exists' }]);
  expect(await me.listings()).toHaveLength(2);
});

test('a rejected product is corrected beside a new one, and one that is still wrong is rejected again', async () => {
  const me = await rig.open();
  const banned = await me.variants(['Mavi', 'Siyah'], { title: 'Yasaklı Seramik Kupa' });
  await me.create(banned);
  await me.untilState(banned, 'rejected');

  const [mended, fresh] = [{ ...banned[0], title: 'Seramik Kupa' }, await me.draft()];
  expect(outcomes(await me.create([mended, banned[1], fresh]))).toEqual(['exists', 'exists', 'accepted']);
  await me.untilLive([mended, fresh]);
  await me.untilState([banned[1]], 'rejected');
  expect(await me.listing(mended.barcode)).toMatchObject({ title: 'Seramik Kupa' });
});

test('a stock of 0 gets through although the same request was just made', async () => {
  const me = await rig.open();
  const [mug] = await me.publish();
  for (const stock of [0, 5, 0]) {
    expect(await me.update([mug, { stock }])).toMatchObject([{ outcome: 'accepted' }]);
    expect(await me.listing(mug.barcode)).toMatchObject({ stock });
  }
  await me.update([mug, { price: 19_999n, stock: 50_000 }]);
  expect(await me.readBack([mug])).toMatchObject([{ state: 'live', price: 19_999n, stock: 20_000 }]);
});

test('a lost batch is given up on, and a deleted listing is missing', async () => {
  const me = await rig.open();
  const [mug] = await me.publish();
  await me.fault('lose-batch');
  expect(await me.update([mug, { stock: 7 }])).toEqual([undefined]);
  await me.editListing(mug.barcode, { deleted: true });
  expect(await me.update([mug, { stock: 8 }])).toMatchObject([{ outcome: 'missing' }]);
});

test('the buybox shows a cheaper rival', async () => {
  const me = await rig.open();
  const [mug] = await me.publish();
  expect(await trendyol.buybox(me.shop, [mug])).toMatchObject([{ holdsBox: true, runnerUpPrice: null }]);
  await me.call('PUT', `/rivals/${mug.barcode}`, { price: '199.90' });
  expect(await trendyol.buybox(me.shop, [mug])).toMatchObject([{ holdsBox: false, bestPrice: 19_990n }]);
});

test('every page of orders is read, past one that is broken', async () => {
  const me = await rig.open();
  const lines = [{ barcode: 'OTHER-1', qty: 1, foreign: true }];
  const broken = await me.buy(lines, { malformed: true });
  for (let placed = 0; placed < 205; placed++) await me.buy(lines);
  const parts = await me.orders();
  expect(parts.filter((part) => part.status === 'ready')).toHaveLength(205);
  expect(parts.filter((part) => part.unreadable)).toMatchObject([{ orderNumber: broken }]);
});

test('an order is paid, accepted, labelled, delivered and returned', async () => {
  const me = await rig.open();
  const [{ barcode }] = await me.publish();
  const number = await me.buy([{ barcode, qty: 2 }], { unpaid: true });
  expect(await me.partsOf(number)).toMatchObject([{ status: 'unpaid', recipient: { name: '' } }]);
  await me.act(number, 'pay');
  const [part] = await me.partsOf(number);
  expect(part).toMatchObject({ status: 'ready', lines: [{ barcode, qty: 2, revenue: 49_980n, commissionBps: 1500 }] });
  expect(Math.abs(part.placedAt - Date.now())).toBeLessThan(600_000);

  await trendyol.accept(me.shop, [part]);
  await trendyol.accept(me.shop, [part]);
  expect(await me.order(number)).toMatchObject({ status: 'accepted', trackingNo: part.trackingNo });
  expect((await trendyol.label(me.shop, part)).bytes.toString()).toContain(part.trackingNo);
  await me.act(number, 'ship');
  expect(await me.partsOf(number)).toMatchObject([{ status: 'shipped' }]);
  await expect(trendyol.cancel(me.shop, [part])).rejects.toMatchObject({ kind: 'refused' });

  await me.act(number, 'deliver');
  await me.act(number, 'return', [{ barcode, qty: 1 }]);
  const [claim] = await trendyol.readReturns(me.shop, anHourAgo);
  expect(claim).toMatchObject({ orderNumber: number, status: 'open', lines: [{ barcode, qty: 1 }] });
  await vi.waitFor(() => trendyol.approveReturn(me.shop, claim), 10_000);
  await trendyol.approveReturn(me.shop, claim);
  expect(await trendyol.readReturns(me.shop, anHourAgo)).toMatchObject([{ status: 'accepted' }]);
});

test('split packages name their parent, and cancelling them can be repeated', async () => {
  const me = await rig.open();
  const [{ barcode }] = await me.publish();
  const number = await me.buy([{ barcode, qty: 3 }]);
  const [parent] = await me.partsOf(number);
  await me.act(number, 'split', [{ barcode, qty: 1 }]);
  const children = await vi.waitFor(async () => {
    const live = (await me.partsOf(number)).filter((part) => part.status !== 'superseded');
    expect(live).toMatchObject([{ replaces: [parent.id] }, { replaces: [parent.id] }]);
    return live;
  }, 10_000);
  await trendyol.cancel(me.shop, children);
  await trendyol.cancel(me.shop, children);
  expect(await me.order(number)).toMatchObject({ status: 'cancelled' });
});
