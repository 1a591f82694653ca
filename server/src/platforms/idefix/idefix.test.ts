import { expect, test } from 'vitest';
import { connectorRig } from '../../../test/support/connector-rig.ts';
import { idefix } from './index.ts';

const rig = await connectorRig('idefix', idefix);

async function newShop(switches = {}) {
  const story = await rig.open(switches);
  const [mug] = await story.publish([await story.draft({ stock: 500 })]);
  const units = (qty) => [{ barcode: mug.barcode, qty }];
  return { ...story, mug, units };
}

test('Test passes with the right keys, and fails with a wrong secret or vendor', async () => {
  const { keys, shop } = await rig.seller();
  await idefix.test(shop);
  for (const typo of [{ apiSecret: 'wrong' }, { vendorId: '7' }]) {
    const attempt = idefix.test(rig.shopWith({ ...keys, ...typo }));
    await expect(attempt).rejects.toMatchObject({
      kind: 'auth',
      message: expect.stringMatching(/^idefix did not accept .*VENDOR_TOKEN_NOT_EXIST/),
    });
  }
});

test.each(['object', 'array', 'string'])('each product has its own result, with reasons as %s', async (shape) => {
  const { mug, draft, variants, create, untilLive, untilState } = await newShop({ failureShape: shape });
  const colours = await variants(['Mavi', 'Turkuaz']);
  const banned = await draft({ title: 'Yasaklı Kupa' });
  const results = await create([mug, await draft({ brand: { name: 'Yok', id: '1' } }), banned, ...colours]);
  expect(results.slice(0, 2)).toMatchObject([{ outcome: 'exists' }, { outcome: 'refused', reason: 'BRAND_NOT_EXIST' }]);
  await untilLive(colours);
  expect(await untilState([banned], 'rejected')).toMatchObject([{ reason: expect.stringMatching(/yasak/i) }]);
});

test('a barcode that is in the catalog goes on sale once its match is approved', async () => {
  const { mug } = await newShop();
  const { seller, shop, create, untilState } = await newShop();
  await create([mug]);
  await untilState([mug], 'needs_approval');
  await idefix.approveMatches(shop, [mug]);
  await expect.poll(() => seller.listing(mug.barcode)).toMatchObject({ price: '249.90' });
});

test('every price sent is read back, and later changes of stock need no price', async () => {
  const { mug, draft, update, readBack } = await newShop();
  expect(await update([mug, { price: 19_999n }], [await draft(), { stock: 1 }])).toMatchObject([
    { outcome: 'unsure' },
    { outcome: 'missing' },
  ]);
  expect(await update([mug, { stock: 0 }])).toMatchObject([{ outcome: 'accepted' }]);
  expect(await readBack([mug])).toMatchObject([{ state: 'live', price: 19_999n, stock: 0 }]);
});

test('a price taken as kuruş is never called done, even when only the stock changed', async () => {
  const { mug, update, readBack } = await newShop({ priceUnit: 'kurus' });
  expect(await update([mug, { stock: 3 }])).toMatchObject([{ outcome: 'unsure' }]);
  const [{ price }] = await readBack([mug]);
  expect(price).toBeLessThan(300n);
});

test('shipments are read over several pages down to the last visit, and a broken one blocks no other', async () => {
  const { seller, units, orders } = await newShop();
  await Promise.all(Array.from({ length: 120 }, () => seller.buy(units(2))));
  const broken = await seller.buy(units(1), { malformed: true });
  const parts = await orders();
  expect(parts).toHaveLength(121);
  expect(parts.filter((part) => part.unreadable)).toMatchObject([{ orderNumber: broken }]);
  expect(parts.at(-1)).toMatchObject({ status: 'ready', lines: [{ qty: 2, revenue: 49_980n, commission: 7498n }] });
  expect(await orders({ since: new Date(Date.now() + 60_000) })).toEqual([]);
});

test.each([
  ['split', 'superseded', 3],
  ['cancel', 'cancelled', 2],
])('after a partial %s, the new shipments name the one that they replace', async (action, status, unitsLeft) => {
  const { seller, units, partsOf } = await newShop();
  const number = await seller.buy(units(3));
  const open = await partsOf(number);
  await seller.act(number, action, units(1));
  const parts = await partsOf(number, { open });
  const live = parts.filter((part) => part.status === 'ready');
  expect(parts.find(({ id }) => id === open[0].id)).toMatchObject({ status });
  expect(live).toMatchObject(live.map(() => ({ replaces: [open[0].id] })));
  expect(live.reduce((sum, { lines }) => sum + lines[0].qty, 0)).toBe(unitsLeft);
});

test.each([
  ['own', { status: 'shipped', trackingNo: 'YK123' }],
  ['platform', { status: 'accepted', trackingNo: null }],
])("a tracking number is sent only under the shop's own cargo contract: %s", async (cargoModel, expected) => {
  const { seller, shop, units, partsOf } = await newShop({ cargoModel });
  const number = await seller.buy(units(1));
  const parts = await partsOf(number);
  for (const _ of [1, 2]) await idefix.ship(shop, parts, { carrier: 'Yurtiçi Kargo', trackingNo: 'YK123' });
  expect(await seller.order(number)).toMatchObject(expected);
});

test('an order is cancelled and a return approved, however often each is repeated', async () => {
  const { seller, shop, units, partsOf } = await newShop();
  const [unwanted, returned] = [await seller.buy(units(2)), await seller.buy(units(3))];
  const parts = await partsOf(unwanted);
  await seller.act(returned, 'return', units(2));
  const [claim] = await idefix.readReturns(shop, new Date());
  expect(claim).toMatchObject({ orderNumber: returned, status: 'open', lines: units(2) });
  for (const _ of [1, 2]) await Promise.all([idefix.cancel(shop, parts), idefix.approveReturn(shop, claim)]);
  expect(await seller.orders()).toMatchObject([{ status: 'cancelled' }, { returnStatus: 'accepted' }]);
  await expect(idefix.accept(shop, parts)).rejects.toMatchObject({ kind: 'refused' });
});
