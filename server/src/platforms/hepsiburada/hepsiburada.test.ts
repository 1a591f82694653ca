import { expect, test, vi } from 'vitest';
import { connectorRig, outcomes } from '../../../test/support/connector-rig.ts';
import { hepsiburada } from './index.ts';
import { orderLine, partOf, partsOfPackage } from './lines.ts';

const rig = await connectorRig('hepsiburada', hepsiburada);

test.each(['serviceKey', 'integratorName'])('a wrong %s fails Test with advice on all three keys', async (field) => {
  const merchant = await rig.seller();
  await hepsiburada.test(merchant.shop);
  const failure = await hepsiburada.test(rig.shopWith({ ...merchant.keys, [field]: 'wrong' })).catch((error) => error);
  expect(failure).toMatchObject({ kind: 'auth', message: expect.stringContaining('integrator name') });
});

test('products open at their price under the SKU that we gave, and are never listed twice', async () => {
  const me = await rig.open();
  const mugs = await me.publish([...(await me.variants(['Mavi', 'Gri'])), await me.draft({ sku: 'kupa-small' })]);
  expect((await me.readBack(mugs))[2]).toMatchObject({ sku: 'kupa-small', price: 24_990n, stock: 25 });
  expect(outcomes(await me.create([mugs[2], await me.draft({ sku: 'with space' })]))).toEqual(['exists', 'refused']);
  expect(await me.listings()).toHaveLength(3);
});

test('a barcode that the catalog knows waits for approval, and a banned title is rejected', async () => {
  const [mug] = await (await rig.open()).publish();
  const me = await rig.open();
  const [same, banned] = [{ ...mug, ids: {} }, await me.draft({ title: 'Yasaklı Seramik Kupa' })];
  await me.create([same, banned]);
  await me.untilState([same], 'needs_approval');
  await me.untilLive([same]);
  expect((await me.untilState([banned], 'rejected'))[0].reason).toMatch(/\w+ \w+/);
});

test('updates arrive, while a price that locks its listing and a deleted listing fail alone', async () => {
  const me = await rig.open();
  const [cheaper, locked, gone] = await me.publish(await me.variants(['Mavi', 'Gri', 'Sarı']));
  await me.editListing(gone.barcode, { deleted: true });
  const results = await me.update(
    [cheaper, { price: 22_905n, stock: 0 }],
    [locked, { price: 1n }],
    [gone, { stock: 1 }],
  );
  expect(outcomes(results)).toEqual(['accepted', 'refused', 'missing']);
  expect(await me.readBack([cheaper, locked, gone])).toMatchObject([
    { state: 'live', price: 22_905n, stock: 0 },
    { state: 'paused' },
    undefined,
  ]);
});

test('a lost upload is left to be read back', async () => {
  const me = await rig.open();
  const [mug] = await me.publish();
  await me.fault('lose-batch');
  expect(outcomes(await me.update([mug, { stock: 3 }]))).toEqual([undefined]);
});

test('orders are found across the pages of both feeds, and a broken one is reported', async () => {
  const me = await rig.open();
  const buy = (rest?) => me.buy([{ barcode: '8690000009999', qty: 1, foreign: true }], rest);
  for (let placed = 0; placed < 115; placed++) await buy();
  for (const part of (await me.orders()).slice(0, 12)) await hepsiburada.accept(me.shop, [part]);
  await buy({ malformed: true });
  const byStatus = Object.groupBy(await me.orders(), (part) => part.status ?? 'unreadable');
  expect([byStatus.ready.length, byStatus.accepted.length, byStatus.unreadable.length]).toEqual([103, 12, 1]);
});

test('a line keeps its id from feed to feed, up to its return', async () => {
  const me = await rig.open();
  const [{ barcode, sku }] = await me.publish();
  const number = await me.buy([{ barcode, qty: 2 }]);
  let open = await me.partsOf(number);
  const line = { id: open[0].id, lines: [{ sku, qty: 2, revenue: 49_980n, commissionBps: 1500 }] };
  expect(open).toMatchObject([{ ...line, status: 'ready', platformBillsParcel: true }]);
  expect(Math.abs(open[0].placedAt - Date.now())).toBeLessThan(600_000);
  await hepsiburada.accept(me.shop, open);
  await hepsiburada.accept(me.shop, open);

  for (const [status, next] of [
    ['accepted', 'ship'],
    ['shipped', 'deliver'],
    ['delivered', 'return'],
  ]) {
    open = await me.partsOf(number, { open });
    expect(open).toMatchObject([{ ...line, status, trackingNo: expect.any(String) }]);
    await me.act(number, next);
  }
  const readReturns = () => hepsiburada.readReturns(me.shop, new Date());
  const [claim] = await readReturns();
  expect(claim).toMatchObject({ orderNumber: number, status: 'open', lines: [{ sku, qty: 2 }] });
  await vi.waitFor(() => hepsiburada.approveReturn(me.shop, claim), 10_000);
  await hepsiburada.approveReturn(me.shop, claim);
  expect(await readReturns()).toMatchObject([{ status: 'accepted' }]);
});

test("Hepsiburada's own discount takes nothing from the revenue, before packing or after", () => {
  const orderDate = '2027-01-06T10:15:00';
  const paid = { orderNumber: '1', merchantSku: 'KUPA', quantity: 2, totalPrice: { amount: 449.8 } };
  const line = orderLine({ ...paid, id: 'a', orderDate, hbDiscount: { totalPrice: { amount: 50 } } });
  const packed = partsOfPackage({ orderDate, items: [{ ...paid, lineItemId: 'a', totalHBDiscount: { amount: 50 } }] });
  expect([partOf(line, 'ready'), ...packed].map(({ lines }) => lines[0].revenue)).toEqual([49_980n, 49_980n]);
});

test('a buyer cancels one unit and the rest stand; a packed order is unpacked to be cancelled', async () => {
  const me = await rig.open();
  const mugs = await me.publish(await me.variants(['Mavi', 'Gri']));
  const number = await me.buy(mugs.map(({ barcode }) => ({ barcode, qty: 2 })));
  const bought = await me.partsOf(number);
  await hepsiburada.accept(me.shop, bought);
  await me.act(number, 'cancel', [{ barcode: mugs[0].barcode, qty: 1 }]);
  const open = (await me.partsOf(number, { open: bought })).filter((part) => part.status !== 'cancelled');
  expect(open.reduce((units, part) => units + part.lines[0].qty, 0)).toBe(3);

  await hepsiburada.accept(me.shop, open);
  await hepsiburada.cancel(me.shop, open);
  await hepsiburada.cancel(me.shop, open);
  expect(new Set((await me.partsOf(number, { open })).map((part) => part.status))).toEqual(new Set(['cancelled']));
});

test("a packed parcel has a label, and only the seller's own carrier sends a tracking number", async () => {
  const me = await rig.open();
  const number = await me.buy([{ barcode: '8690000009999', qty: 1, foreign: true }]);
  await hepsiburada.accept(me.shop, await me.partsOf(number));
  const [part] = await me.partsOf(number);
  expect(String((await hepsiburada.label(me.shop, part)).bytes)).toContain(part.trackingNo);

  const ship = (parcel) => hepsiburada.ship(me.shop, [parcel], { carrier: 'UPS', trackingNo: '1Z999' });
  await ship(part);
  expect(await me.order(number)).toMatchObject({ status: 'accepted' });
  await ship({ ...part, platformBillsParcel: false });
  await ship({ ...part, platformBillsParcel: false });
  expect(await me.order(number)).toMatchObject({ status: 'shipped', trackingNo: '1Z999' });
});
