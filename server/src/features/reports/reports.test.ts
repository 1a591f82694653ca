import { afterEach, expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { RECIPIENT, startWorld } from '../../../test/support/world.ts';
import { cancelUnits, openMarketplaceOrder, withOrder } from '../orders/index.ts';
import { withWallet } from '../wallet/index.ts';

const world = await startWorld({ worker: false });
const reportOf = (member, from, to) => member.api('GET /reports', { query: { from, to } });
const monthProfitOf = async (member) => (await member.api('GET /dashboard')).monthProfit;

afterEach(() => world.travelTo());

/** Each line is a product, its units, and their revenue and commission in kuruş. */
function sell(member, platform, lines, fees = {}) {
  const sale = {
    platform,
    number: crypto.randomUUID(),
    shipBy: null,
    recipient: RECIPIENT,
    platformCargo: null,
    parcelFee: 0n,
    ...fees,
    lines: lines.map(([product, qty, revenue, commission]) => ({
      variantId: product.variants[0].id,
      qty,
      revenue,
      commission,
    })),
  };
  return withWallet(world.ctx, member.id, (tx, wallet) => openMarketplaceOrder(tx, wallet, sale));
}

test('profit is counted by Istanbul day, platform and product, leaving out waiting and cancelled orders', async () => {
  const [member, other] = [await world.reseller({ balance: '600' }), await world.reseller({ balance: '600' })];
  const [mug, lamp] = [await world.product({ stock: 50 }), await world.product({ resellerPrice: '40.00' })];
  const orderInApp = () =>
    member.api('POST /orders', {
      body: { lines: [{ variantId: lamp.variants[0].id, qty: 1, salePrice: '45.00' }], recipient: RECIPIENT },
    });
  world.travelTo('2026-03-01T23:58:00+03:00');
  await sell(member, 'trendyol', [[mug, 1, 200_00n, 30_00n]]);
  await sell(other, 'trendyol', [[mug, 1, 999_00n, 0n]]);
  world.travelTo('2026-03-03T00:00:00+03:00');
  await sell(member, 'n11', [[mug, 2, 500_00n, 50_00n]], { platformCargo: 90_00n, parcelFee: 8_00n });
  await orderInApp();
  await member.api('POST /orders/{id}/cancel', { params: { id: (await orderInApp()).id } });
  expect((await sell(member, 'n11', [[mug, 9, 5000_00n, 0n]])).status).toBe('awaiting_balance');

  const report = await reportOf(member, '2026-03-01', '2026-03-03');
  expect(report.totals).toEqual({
    revenue: '745.00',
    cost: '340.00',
    commission: '80.00',
    shipping: '118.00',
    net: '207.00',
  });
  expect(report.days).toEqual([
    { day: '2026-03-01', revenue: '200.00', net: '60.00' },
    { day: '2026-03-02', revenue: '0.00', net: '0.00' },
    { day: '2026-03-03', revenue: '545.00', net: '147.00' },
  ]);
  expect(report.platforms).toMatchObject([
    { platform: 'n11', net: '152.00' },
    { platform: 'trendyol', net: '60.00' },
    { platform: null, net: '-5.00' },
  ]);
  expect(report.products).toMatchObject([
    { productId: mug.id, name: mug.name, units: 3, net: '212.00' },
    { productId: lamp.id, units: 1, net: '-5.00' },
  ]);
  expect(await monthProfitOf(member)).toBe('207.00');
});

test.each([
  [
    [100_00n, 100_00n, 100_00n],
    ['3.33', '3.33', '3.34'],
  ],
  [
    [100_00n, 300_00n, 600_00n],
    ['1.00', '3.00', '6.00'],
  ],
  [
    [0n, 0n, 0n],
    ['0.00', '0.00', '10.00'],
  ],
])("a parcel's cost is shared by revenue to the last kuruş (%#)", async (revenues, shares) => {
  const member = await world.reseller({ balance: '1000' });
  world.travelTo('2026-03-01T12:00:00Z');
  await sell(
    member,
    'trendyol',
    await Promise.all(revenues.map(async (revenue) => [await world.product(), 1, revenue, 0n])),
  );
  const { totals, products } = await reportOf(member, '2026-03-01', '2026-03-01');
  expect(products.map(({ shipping }) => shipping).sort()).toEqual(shares);
  expect(totals.shipping).toBe('10.00');
});

test.each([0n, 200_00n])('a cancelled line leaves the parcel to the other, at a revenue of %s', async (revenue) => {
  const member = await world.reseller({ balance: '1000' });
  const [cut, kept] = [await world.product(), await world.product()];
  world.travelTo('2026-03-01T12:00:00Z');
  const order = await sell(
    member,
    'trendyol',
    [cut, kept].map((product) => [product, 1, revenue, 0n]),
  );
  await withOrder(world.ctx, order, (tx, wallet, locked) =>
    cancelUnits(tx, wallet, locked, [{ variantId: cut.variants[0].id, qty: 1 }]),
  );
  const { totals, products } = await reportOf(member, '2026-03-01', '2026-03-01');
  expect(products).toMatchObject([{ productId: kept.id, shipping: '10.00' }]);
  expect(totals.shipping).toBe('10.00');
});

test('a return reverses its sale on the day it is confirmed, and the parcel stays a cost', async () => {
  const member = await world.reseller({ balance: '1000' });
  world.travelTo('2026-03-30T12:00:00Z');
  const order = await sell(member, 'trendyol', [[await world.product(), 2, 400_00n, 60_00n]]);
  await world.moveOrder(order, 'preparing', 'shipped');
  const march = await reportOf(member, '2026-03-01', '2026-03-31');
  const { returns } = await world.staff.api('POST /admin/orders/{id}/returns', {
    params: { id: order.id },
    body: { reason: 'Broken' },
  });
  expect(await monthProfitOf(member)).toBe('130.00');
  world.travelTo('2026-04-02T12:00:00Z');
  await world.staff.api('POST /admin/returns/{id}/confirm', {
    params: { id: returns[0].id },
    body: { restock: false },
  });

  expect(await reportOf(member, '2026-03-01', '2026-03-31')).toEqual(march);
  expect(await monthProfitOf(member)).toBe('-140.00');
  const { totals, products } = await reportOf(member, '2026-03-01', '2026-04-30');
  expect(totals).toEqual({ revenue: '0.00', cost: '0.00', commission: '0.00', shipping: '10.00', net: '-10.00' });
  expect(products).toMatchObject([{ units: 0 }]);
});

test('a period without sales is zeros; a backward or endless one, and a customer, are refused', async () => {
  const member = await world.reseller();
  expect(await reportOf(member, '2026-03-01', '2026-03-01')).toMatchObject({
    totals: { net: '0.00' },
    days: [{ net: '0.00' }],
    platforms: [],
    products: [],
  });
  expect((await refusal(reportOf(member, '2026-03-02', '2026-03-01'))).fields).toEqual({ to: 'invalid_date' });
  expect((await refusal(reportOf(member, '2020-01-01', '2026-03-01'))).fields).toEqual({ to: 'too_large' });
  expect((await refusal(reportOf(await world.customer(), '2026-03-01', '2026-03-01'))).code).toBe('forbidden');
});
