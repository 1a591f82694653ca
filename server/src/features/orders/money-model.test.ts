import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { allItems } from '../../../test/support/client.ts';
import { sendTransferNotice } from '../../../test/support/top-ups.ts';
import { RECIPIENT, startWorld } from '../../../test/support/world.ts';
import { auditBooks } from '../audit/index.ts';

const world = await startWorld({ worker: false });
const PRICES = [35, 80, 120];
const SHIPPING = 10;
const STOCK = 1000;
const products = [];
for (const price of PRICES) products.push(await world.product({ resellerPrice: `${price}`, stock: STOCK }));

/** One member's books in whole lira, written from the rules and sharing nothing with the server. */
class Model {
  balance = 0;
  orders = [];

  credit(amount) {
    this.balance += amount;
    for (const order of this.orders.filter(({ status }) => status === 'awaiting_balance')) if (!this.pay(order)) break;
  }

  pay(order) {
    if (this.balance < order.goods + SHIPPING) return false;
    this.balance -= order.goods + SHIPPING;
    order.status = 'new';
    return true;
  }

  unitsTaken(product) {
    const isTaken = ({ status, restocked }) => !['awaiting_balance', 'cancelled'].includes(status) && !restocked;
    return this.orders
      .filter((order) => isTaken(order) && order.items.includes(product))
      .reduce((sum, { qty }) => sum + qty, 0);
  }
}

const thrice = async (send) => (await Promise.all([1, 2, 3].map(() => send().catch((error) => error)))).at(0);

/** Each does the same to the model and, three times at once as a retrying client would, to the server. */
const STEPS = {
  async order(member, model, { items, qty }, idempotencyKey) {
    const lines = items.map((item) => ({ variantId: products[item].variants[0].id, qty }));
    const { id } = await thrice(() =>
      member.api('POST /orders', { body: { lines, recipient: RECIPIENT }, idempotencyKey }),
    );
    const order = {
      id,
      items,
      qty,
      goods: items.reduce((sum, item) => sum + PRICES[item] * qty, 0),
      status: 'awaiting_balance',
    };
    model.orders.push(order);
    model.pay(order);
  },
  async cancel(member, model, { pick }) {
    const order = model.orders.at(pick % model.orders.length);
    if (!order) return;
    await thrice(() => member.api('POST /orders/{id}/cancel', { params: { id: order.id } }));
    if (!['new', 'awaiting_balance'].includes(order.status)) return;
    const refund = order.status === 'new' ? order.goods + SHIPPING : 0;
    order.status = 'cancelled';
    model.credit(refund);
  },
  async shipAndReturn(member, model, { pick, restock }) {
    const paid = model.orders.filter(({ status }) => status === 'new');
    const order = paid.at(pick % paid.length);
    if (!order) return;
    await world.moveOrder(order, 'preparing', 'shipped');
    await thrice(() =>
      member.api('POST /orders/{id}/returns', { params: { id: order.id }, body: { reason: 'Vazgeçti' } }),
    );
    const [{ id }] = (await member.readOrder(order)).returns;
    await thrice(() => world.staff.api('POST /admin/returns/{id}/confirm', { params: { id }, body: { restock } }));
    Object.assign(order, { status: 'returned', restocked: restock });
    model.credit(order.goods);
  },
  async topUp(member, model, { qty }, idempotencyKey) {
    const { id } = await sendTransferNotice(member, { amount: `${qty * 100}`, idempotencyKey });
    await thrice(() => world.staff.api('POST /admin/top-ups/{id}/approve', { params: { id }, body: {} }));
    model.credit(qty * 100);
  },
  async adjust(member, model, { amount }, idempotencyKey) {
    const input = { params: { id: member.id }, body: { amount: `${amount}`, reason: 'Düzeltme' }, idempotencyKey };
    await thrice(() => world.staff.api('POST /admin/users/{id}/adjustments', input));
    if (amount > 0) model.credit(amount);
    else if (model.balance + amount >= 0) model.balance += amount;
  },
};

const step = fc.record({
  kind: fc.constantFrom('order', 'order', ...Object.keys(STEPS)),
  items: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
  qty: fc.integer({ min: 1, max: 3 }),
  pick: fc.nat(),
  restock: fc.boolean(),
  amount: fc.integer({ min: -150, max: 900 }),
});

test('members who order, cancel, return and top up at the same time end with the books of a simple model', async () => {
  const models = [];
  async function live(steps) {
    const [member, model] = [await world.reseller(), new Model()];
    models.push(model);
    for (const [index, input] of steps.entries()) await STEPS[input.kind](member, model, input, `step-${index}`);
    const orders = (await allItems(member.api, 'GET /orders')).toReversed();
    expect(orders.map(({ status }) => status)).toEqual(model.orders.map(({ status }) => status));
    expect(Number(await member.balance())).toBe(model.balance);
  }
  const members = fc.array(fc.array(step, { minLength: 25, maxLength: 25 }), { minLength: 5, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(members, async (lives) => void (await Promise.all(lives.map(live)))),
    { seed: 20270106, numRuns: 3, endOnFailure: true },
  );

  for (const [item, product] of products.entries()) {
    expect(await world.stockOf(product)).toBe(models.reduce((left, model) => left - model.unitsTaken(item), STOCK));
  }
  expect(new Set(models.flatMap(({ orders }) => orders.map(({ status }) => status))).size).toBe(4);
  expect(await auditBooks(world.ctx)).toEqual([]);
});
