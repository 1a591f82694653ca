import { expect, test } from 'vitest';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld({ worker: false });
const { staff } = world;
const today = () => staff.api('GET /admin/today');

test('low stock counts each product on sale once, and its list shows the same ones, newest first', async () => {
  const scarce = (sku) => ({ sku, resellerPrice: '50', stock: 2, options: { Beden: sku } });
  const older = await world.product({ variants: [scarce('S'), scarce('M')] });
  const newer = await world.product({ stock: 5 });
  await world.product({ stock: 6 });
  await world.product({ stock: 1, active: false });

  expect((await today()).lowStock).toBe(2);
  const { items } = await staff.api('GET /admin/products', { query: { show: 'low_stock' } });
  expect(items.map(({ id }) => id)).toEqual([newer.id, older.id]);
});

test('orders are to pack until they leave, and due today unless they have longer', async () => {
  const [member, product] = [await world.reseller({ balance: '1000' }), await world.product({ stock: 50 })];
  const [later, shipped] = [await member.order(product), await member.order(product)];
  await member.order(product);
  await world.moveOrder(shipped, 'preparing', 'shipped');
  await world.ctx.pool.query("update orders set ship_by = now() + interval '2 days' where id = $1", [later.id]);
  expect(await today()).toMatchObject({ toPack: 2, dueToday: 1 });
});
