import { expect, test } from 'vitest';
import { connectorRig, outcomes, SHIPMENT } from '../../../test/support/connector-rig.ts';
import { amazon } from './index.ts';

const rig = await connectorRig('amazon', amazon);

test("Test fails in Amazon's words for each wrong key", async () => {
  const { seller, shop } = await rig.open();
  await amazon.test(shop);
  for (const [field, words] of [
    ['refreshToken', /invalid grant/],
    ['clientSecret', /authentication/],
    ['sellerId', /seller/i],
  ]) {
    const failure = await amazon.test(rig.shopWith({ ...seller.keys, [field]: 'WRONG' })).catch((error) => error);
    expect([failure.kind, failure.message]).toEqual(['auth', expect.stringMatching(words)]);
  }
});

test('an offer is made only on one sure catalog item, and never over a sku in use', async () => {
  const { seller, set, draft, variants, create, readBack, untilLive } = await rig.open();
  const [good, unknown, ambiguous, restricted] = await variants([...'ABCD']);
  await set({
    unknownBarcodes: [unknown.barcode],
    ambiguousBarcodes: [ambiguous.barcode],
    restrictedBarcodes: [restricted.barcode],
  });
  const results = await create([good, unknown, ambiguous, restricted, await draft({ barcode: 'none' })]);
  expect(results.map(({ outcome, reason }) => reason ?? outcome)).toEqual(
    [/accepted/, /no item/, /several items/, /approval/, /13 digits/].map((words) => expect.stringMatching(words)),
  );
  expect(await readBack([good])).not.toEqual([undefined]);
  await untilLive([good]);

  expect(outcomes(await create([good]))).toEqual(['exists']);
  const namesake = await draft({ sku: good.sku });
  expect(await readBack([namesake])).toEqual([undefined]);
  expect(await readBack([{ ...good, ids: {} }])).toMatchObject([{ state: 'live' }]);
  expect(await create([namesake])).toMatchObject([{ reason: expect.stringMatching(/in use/) }]);
  expect(await seller.listings()).toMatchObject([{ barcode: good.barcode }]);
});

test('a listing that Amazon turns down has its reason, and one that was deleted is left out', async () => {
  const { seller, draft, create, publish, update, untilState, readBack } = await rig.open();
  const banned = await draft({ sku: 'YASAKLI-1' });
  expect(outcomes(await create([banned]))).toEqual(['accepted']);
  const [verdict] = await untilState([banned], 'rejected');
  expect(verdict.reason).toMatch(/\w/);

  const [mug] = await publish([await draft({ sku: 'KUPA/1,A' })]);
  await update([mug, { price: 19_905n, stock: 0 }]);
  await expect.poll(() => readBack([mug])).toMatchObject([{ state: 'live', price: 19_905n, stock: 0 }]);
  await seller.editListing(mug.barcode, { deleted: true });
  expect(await readBack([mug])).toEqual([undefined]);
  expect(outcomes(await update([mug, { stock: 3 }]))).toEqual(['missing']);
});

test('many changes go in one feed, and a zero does not wait for it', async () => {
  const { seller, shop, variants, create, settle } = await rig.open();
  const mugs = await variants(Array.from({ length: 60 }, String));
  expect(new Set(outcomes(await create(mugs)))).toEqual(new Set(['accepted']));
  await expect.poll(seller.listings).toHaveLength(60);

  const offers = mugs.map((mug, stock) => ({ ...mug, price: 30_010n, stock, changed: { price: true, stock: true } }));
  const outcome = await amazon.updateOffers(shop, offers);
  expect(outcome.results).toEqual([{ sku: mugs[0].sku, outcome: 'accepted' }]);
  expect(new Set(outcomes(await settle(outcome, offers)))).toEqual(new Set(['accepted']));
  await expect.poll(seller.listings).toMatchObject(offers.map(({ stock }) => ({ price: '300.10', stock })));
});

test('orders are read over pages, held while unpaid or unwanted, and shipped once', async () => {
  const { seller, shop, draft, publish, orders, partsOf } = await rig.open();
  const [{ barcode, sku }] = await publish([await draft({ stock: 500 })]);
  const lines = [{ barcode, qty: 2 }];
  const numbers = [await seller.buy(lines, { unpaid: true })];
  for (let count = 0; count < 101; count++) numbers.push(await seller.buy(lines));
  const [unpaid, unwanted, cancelled, sent] = numbers;
  const broken = await seller.buy(lines, { malformed: true });
  await seller.call('POST', `/sellers/${seller.id}/orders/${unwanted}/cancellation-request`, {});
  await seller.act(cancelled, 'cancel');

  await expect.poll(orders).toHaveLength(103);
  const statusOf = async (number) => (await partsOf(number))[0]?.status;
  await expect
    .poll(() => Promise.all([unpaid, unwanted, cancelled].map(statusOf)))
    .toEqual(['unpaid', 'unpaid', 'cancelled']);
  expect((await orders()).filter(({ unreadable }) => unreadable)).toMatchObject([{ orderNumber: broken }]);

  const parts = await partsOf(sent);
  expect(parts).toMatchObject([{ status: 'ready', lines: [{ sku, qty: 2, revenue: 49_980n }] }]);
  for (const _ of [1, 2]) await amazon.ship(shop, parts, SHIPMENT);
  expect(await seller.order(sent)).toMatchObject({ status: 'shipped', trackingNo: SHIPMENT.trackingNo });
  await seller.act(sent, 'deliver');
  await expect.poll(() => statusOf(sent)).toBe('delivered');
});
