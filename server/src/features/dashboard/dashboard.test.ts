import { expect, test } from 'vitest';
import { newSeller } from '../../../test/support/sandbox-control.ts';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld({ worker: false });

test('a customer sees the balance, what waits, the last five entries and three announcements, and nothing about selling', async () => {
  const customer = await world.customer();
  expect(await customer.api('GET /dashboard')).toMatchObject({ balance: '0.00', transactions: [] });
  await customer.order(await world.product(), 2);
  await customer.api('PUT /notifications/read');
  for (const amount of ['1', '2', '3', '4', '5', '6']) await customer.adjust(amount);
  for (const title of ['A', 'B', 'C', 'D'])
    await world.staff.api('POST /admin/announcements', { body: { title, body: 'News' } });

  const { transactions, announcements, ...figures } = await customer.api('GET /dashboard');
  expect(figures).toEqual({
    balance: '21.00',
    awaitingTotal: '210.00',
    awaitingCount: 1,
    topUpNeeded: '189.00',
    unreadNotifications: 4,
  });
  expect(transactions.map(({ credit }) => credit)).toEqual(['6.00', '5.00', '4.00', '3.00', '2.00']);
  expect(announcements.map(({ title }) => title)).toEqual(['D', 'C', 'B']);
});

test("a reseller's first steps are ticked off, and a connection whose keys fail is named", async () => {
  const reseller = await world.reseller();
  const dashboard = () => reseller.api('GET /dashboard');
  expect(await dashboard()).toMatchObject({
    monthProfit: '0.00',
    firstSteps: { hasStoreItem: false, hasConnection: false, hasListing: false },
    failingPlatforms: [],
  });

  const [seller, params] = [await newSeller(world.sandboxUrl, 'trendyol'), { platform: 'trendyol' }];
  await reseller.api('PUT /store/{productId}', {
    params: { productId: (await world.product()).id },
    body: { salePrice: '200' },
  });
  await reseller.api('PUT /integrations/{platform}', { params, body: { keys: seller.keys } });
  await reseller.api('POST /integrations/{platform}/test', { params });
  expect((await dashboard()).firstSteps).toEqual({ hasStoreItem: true, hasConnection: true, hasListing: false });

  await seller.revokeKeys();
  await reseller.api('POST /integrations/{platform}/test', { params });
  expect((await dashboard()).failingPlatforms).toEqual(['trendyol']);
});
