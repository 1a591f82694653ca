import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { sendTransferNotice } from '../../../test/support/top-ups.ts';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld({ worker: false });
const { api } = world.staff;
const latest = async (count) => (await api('GET /admin/log')).items.slice(0, count).toReversed();

test('the log holds each action and its outcome, without passwords or feed addresses', async () => {
  const { id } = await world.reseller();
  await api('PATCH /admin/users/{id}', { params: { id }, body: { password: 'a planted secret' } });
  await refusal(api('POST /admin/users/{id}/adjustments', { params: { id }, body: { amount: '-5', reason: 'Ceza' } }));
  const url = 'https://feed.example/all.xml?token=planted';
  await api('POST /admin/feeds', { body: { name: 'Depo', url, everyMinutes: 60, full: false } });
  const entries = await latest(3);
  expect(entries).toMatchObject([
    { action: 'PATCH /admin/users/{id}', outcome: 'ok', input: expect.stringContaining(id) },
    { action: 'POST /admin/users/{id}/adjustments', outcome: 'insufficient_balance' },
    { action: 'POST /admin/feeds', input: expect.stringContaining('feed.example') },
  ]);
  expect(JSON.stringify(entries)).not.toContain('planted');
});

test('each entry names what was acted on, also when its input was cut short', async () => {
  const [member, product] = [await world.reseller({ balance: '500' }), await world.product()];
  const orders = [await member.order(product), await member.order(product)];
  const notice = await sendTransferNotice(member);
  await api('POST /admin/top-ups/{id}/approve', { params: { id: notice.id }, body: {} });
  await api('POST /admin/orders/moves', { body: { ids: orders.map(({ id }) => id), status: 'preparing' } });
  await api('PATCH /admin/variants/{id}', { params: { id: product.variants[0].id }, body: { stock: 3 } });
  await api('PATCH /admin/products/{id}', { params: { id: product.id }, body: { description: 'Kupa '.repeat(1000) } });
  await api('PATCH /admin/settings', { body: { lowStockAt: 2 } });
  expect((await latest(5)).map(({ subjects }) => subjects)).toEqual([
    [member.username],
    orders.map(({ number }) => number),
    [product.variants[0].sku],
    [product.name],
    [],
  ]);
});
