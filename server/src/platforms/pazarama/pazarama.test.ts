import { expect, test } from 'vitest';
import { connectorRig } from '../../../test/support/connector-rig.ts';
import { connectorStory } from '../../../test/support/connector-story.ts';
import { pazarama } from './index.ts';

const rig = await connectorRig('pazarama', pazarama);
const lifelikeRig = await connectorRig('pazarama', pazarama, { speed: 1 });
const QUEUE_MS = 10_000;
const REVIEW_MS = 20_000;

const advanceClock = (advanceMs) =>
  fetch(`${lifelikeRig.sandboxUrl}/control/clock`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ advanceMs }),
  });

async function newShop(switches = {}) {
  const me = await rig.open(switches);
  async function sale() {
    const [{ barcode }] = await me.publish();
    const number = await me.buy([{ barcode, qty: 2 }]);
    return { barcode, number, parts: await me.partsOf(number) };
  }
  return { ...me, sale };
}

test('a wrong secret fails Test in the words of the platform, and a dead token is renewed', async () => {
  const { seller, shop } = await rig.open();
  const wrong = pazarama.test(rig.shopWith({ ...seller.keys, clientSecret: 'wrong' }));
  await expect(wrong).rejects.toMatchObject({ kind: 'auth', message: 'Token bulunamadı veya geçersiz' });
  await shop.remember('token', async () => ({ value: 'lapsed', ttlMs: 3_600_000 }));
  expect(await pazarama.brands(shop, 'Lodos')).toMatchObject([{ name: 'Lodos' }]);
});

test('variants go on sale, and a duplicate is adopted whether it comes alone or in a batch', async () => {
  const { seller, draft, variants, publish, create } = await rig.open();
  const [white, blue] = await publish(await variants(['Beyaz', 'Mavi'], { modelCode: 'A-LONG-MODEL-CODE' }));
  expect(await create([white])).toMatchObject([{ outcome: 'exists' }]);
  expect(await create([blue, await draft()])).toMatchObject([{ outcome: 'exists' }, { outcome: 'accepted' }]);
  expect(await seller.listing(blue.barcode)).toMatchObject({ sku: blue.sku, price: '249.90', stock: 25 });
});

test('each bad product fails alone, with its reason', async () => {
  const { draft, create, untilState } = await rig.open();
  const banned = await draft({ title: 'Yasaklı Kupa' });
  const others = [{ barcode: banned.barcode }, { attributes: [] }, { title: 'Kupa '.repeat(30) }];
  expect(await create([banned, ...(await Promise.all(others.map(draft)))])).toMatchObject([
    { outcome: 'accepted' },
    { outcome: 'refused', reason: 'Another product has the same barcode' },
    { outcome: 'refused', reason: expect.stringMatching(/Renk.*; Menşei/) },
    { outcome: 'accepted' },
  ]);
  expect(await untilState([banned], 'rejected')).toMatchObject([{ reason: expect.stringMatching(/yasak/i) }]);
});

test('price and stock both arrive, and a value held already is no failure', async () => {
  const { draft, publish, update, readBack } = await rig.open();
  const [mug, cup] = await publish([await draft(), await draft()]);
  const results = await update(
    [mug, { price: 19_999n, stock: 0 }],
    [cup, { stock: 25 }],
    [await draft(), { stock: 1 }],
  );
  expect(results.map(({ outcome }) => outcome)).toEqual(['accepted', 'accepted', 'missing']);
  expect(await readBack([mug])).toMatchObject([{ state: 'live', price: 19_999n, stock: 0 }]);
});

test('a deep price cut that waits for staff is not called done', async () => {
  const { shop } = await lifelikeRig.seller();
  const { draft, readBack } = connectorStory(pazarama, shop);
  const mug = await draft();
  await pazarama.createListings(shop, [mug]);
  await advanceClock(QUEUE_MS + REVIEW_MS);
  const cut = { ...mug, price: 2000n, previousPrice: mug.price, changed: { price: true, stock: false } };
  const { ticket } = await pazarama.updateOffers(shop, [cut]);
  await advanceClock(QUEUE_MS);
  expect(await pazarama.checkBatch(shop, ticket, [mug])).toMatchObject({ results: [{ outcome: 'later' }] });
  expect(await readBack([mug])).toMatchObject([{ price: mug.price }]);
});

test('a stock of 0 stands when the price that follows it fails', async () => {
  const { seller, publish, update, readBack } = await rig.open();
  const [mug] = await publish();
  await seller.fault('html', { match: 'updatePrice' });
  expect(await update([mug, { price: 20_000n, stock: 0 }])).toMatchObject([{ outcome: 'unsure' }]);
  await expect.poll(() => readBack([mug])).toMatchObject([{ price: 24_990n, stock: 0 }]);
});

test('listings and orders are read over several pages, and a broken order blocks no other', async () => {
  const { seller, draft, publish, orders } = await rig.open();
  const mugs = await publish(await Promise.all(Array.from({ length: 101 }, () => draft())));
  for (const _ of [1, 2, 3, 4, 5]) await Promise.all(mugs.map(({ barcode }) => seller.buy([{ barcode, qty: 2 }])));
  const broken = await seller.buy([{ barcode: mugs[0].barcode, qty: 1 }], { malformed: true });
  const { true: unreadable, false: parts } = Object.groupBy(await orders(), (part) => 'unreadable' in part);
  expect(unreadable).toMatchObject([{ orderNumber: broken }]);
  expect(new Set(parts.map(({ id }) => id)).size).toBe(505);
  expect(parts[0]).toMatchObject({ status: 'ready', lines: [{ qty: 2, revenue: 49_980n }] });
  expect(Math.abs(Date.now() - parts[0].placedAt)).toBeLessThan(600_000);
});

test('accepting yields the cargo code, and a return is approved, however often each is repeated', async () => {
  const { seller, shop, sale, partsOf } = await newShop();
  const { barcode, number, parts } = await sale();
  for (const _ of [1, 2]) await pazarama.accept(shop, parts);
  const [accepted] = await partsOf(number);
  expect(accepted).toMatchObject({ platformBillsParcel: true, trackingNo: expect.stringMatching(/^PZ/) });
  await seller.act(number, 'return');
  const returns = await pazarama.readReturns(shop, new Date());
  expect(returns).toMatchObject([{ orderNumber: number, status: 'open', lines: [{ barcode, qty: 2 }] }]);
  for (const _ of [1, 2]) await pazarama.approveReturn(shop, returns[0]);
  expect(await seller.order(number)).toMatchObject({ returnStatus: 'accepted' });
});

test('a shop with its own carrier sends the tracking number, or hears which carrier to add', async () => {
  const { seller, shop, sale } = await newShop({ cargoModel: 'own' });
  const { number, parts } = await sale();
  await expect(pazarama.ship(shop, parts, { carrier: 'Güvercin', trackingNo: '1' })).rejects.toThrow('Add Güvercin');
  for (const _ of [1, 2]) await pazarama.ship(shop, parts, { carrier: 'Yurtiçi Kargo', trackingNo: 'YK123' });
  expect(await seller.order(number)).toMatchObject({ status: 'shipped', trackingNo: 'YK123' });
});

test("cancelling gives up a new order, and grants a buyer's own request on an accepted one", async () => {
  const { seller, shop, sale, partsOf } = await newShop({ cancelNeedsApproval: true });
  const [fresh, asked] = [await sale(), await sale()];
  await pazarama.accept(shop, asked.parts);
  await seller.act(asked.number, 'cancel');
  expect(await partsOf(asked.number)).toMatchObject([{ status: 'accepted' }]);
  for (const { parts } of [fresh, asked, fresh]) await pazarama.cancel(shop, parts);
  expect(await seller.orders()).toMatchObject([{ status: 'cancelled' }, { status: 'cancelled' }]);
});

test('an open order from months ago is still followed', async () => {
  const { seller, publish, partsOf } = await rig.open();
  const [{ barcode }] = await publish();
  const since = new Date(Date.now() - 60 * 86_400_000);
  const number = await seller.buy([{ barcode, qty: 1 }], { placedAt: since.getTime() });
  const open = await partsOf(number, { since });
  await seller.act(number, 'deliver');
  expect(await partsOf(number, { open })).toMatchObject([{ status: 'delivered' }]);
});
