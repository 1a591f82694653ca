import { ORDER_STATUSES } from '@reseller/core';
import { expect, test } from 'vitest';
import { allItems, refusal } from '../../../test/support/client.ts';
import { eventually, RECIPIENT, startWorld } from '../../../test/support/world.ts';
import { auditBooks } from '../audit/index.ts';

const world = await startWorld();
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const costing = (amount, stock = 100) => world.product({ resellerPrice: amount, shippingCost: '0', stock });
const cancel = (member, { id }) => member.api('POST /orders/{id}/cancel', { params: { id } });
const statusesOf = (member, ...orders) =>
  Promise.all(orders.map(async (order) => (await member.readOrder(order)).status));

test('an order debits its goods and the dearest shipping once, and reserves its stock', async () => {
  const reseller = await world.reseller({ balance: '1000' });
  const [mug, lamp] = [await world.product(), await world.product({ resellerPrice: '50.50', shippingCost: '4' })];
  const lines = [mug, lamp, mug].map(({ variants }, index) => ({
    variantId: variants[0].id,
    qty: index === 0 ? 2 : 1,
  }));
  const order = await reseller.readOrder(await reseller.api('POST /orders', { body: { lines, recipient: RECIPIENT } }));
  expect(order).toMatchObject({ status: 'new', debited: '360.50', units: 4, recipient: { phone: '+905321234567' } });
  expect([await reseller.balance(), await world.stockOf(mug)]).toEqual(['639.50', 7]);
});

test('ten orders of 80 at once on a balance of 100 make one new and nine waiting', async () => {
  const [reseller, product] = [await world.reseller({ balance: '100' }), await costing('80')];
  await times(10, () => reseller.order(product));
  expect(await reseller.api('GET /orders/counts')).toMatchObject({ new: 1, awaiting_balance: 9 });
  expect([await reseller.balance(), await world.stockOf(product)]).toEqual(['20.00', 99]);
});

test('the last unit goes to one of twenty buyers', async () => {
  const product = await costing('80', 1);
  const buyers = await times(20, () => world.reseller({ balance: '100' }));
  const outcomes = await Promise.all(buyers.map((buyer) => buyer.order(product).catch((error) => error)));
  expect(outcomes.map((outcome) => outcome.status ?? outcome.code).sort()).toEqual([
    'new',
    ...Array(19).fill('out_of_stock'),
  ]);
});

test('an order, its cancellation and an adjustment, each sent twenty times, have one effect', async () => {
  const [reseller, product] = [await world.reseller({ balance: '100' }), await costing('30', 1)];
  const placed = await times(20, () => reseller.order(product, 1, { idempotencyKey: 'tap' }));
  expect([new Set(placed.map(({ id }) => id)).size, await reseller.balance()]).toEqual([1, '70.00']);
  expect((await refusal(reseller.order(product, 2, { idempotencyKey: 'tap' }))).code).toBe('idempotency_conflict');
  await times(20, () => cancel(reseller, placed[0]));
  expect([await reseller.balance(), await world.stockOf(product)]).toEqual(['100.00', 1]);

  const adjust = (amount) =>
    world.staff.api('POST /admin/users/{id}/adjustments', {
      params: { id: reseller.id },
      body: { amount, reason: 'Fix' },
      idempotencyKey: 'fix',
    });
  await times(20, () => adjust('-5'));
  expect((await refusal(adjust('-6'))).code).toBe('idempotency_conflict');
  expect((await refusal(reseller.adjust('-95.01'))).code).toBe('insufficient_balance');
  expect(await reseller.balance()).toBe('95.00');
});

test('cancelling a waiting order refunds nothing, and releases those that it blocked', async () => {
  const reseller = await world.reseller();
  const large = await reseller.order(await costing('500'));
  const small = await reseller.order(await costing('80'));
  await reseller.adjust('100');
  expect((await reseller.readOrder(small)).waiting.topUpNeeded).toBe('480.00');
  expect(await cancel(reseller, large)).toMatchObject({ status: 'cancelled', refunded: '0.00' });
  expect([await statusesOf(reseller, small), await reseller.balance()]).toEqual([['new'], '20.00']);
});

test('a waiting order whose goods have gone is cancelled with a notice, and the next is tried', async () => {
  const [reseller, scarce] = [await world.reseller(), await costing('10', 1)];
  const orders = [
    await reseller.order(scarce),
    await reseller.order(scarce),
    await reseller.order(await costing('10')),
  ];
  await reseller.adjust('100');
  expect(await statusesOf(reseller, ...orders)).toEqual(['new', 'cancelled', 'new']);
  expect((await reseller.api('GET /notifications')).items).toContainEqual(
    expect.objectContaining({ kind: 'order_sold_out', targetId: orders[1].id }),
  );
});

test('an app order that waits past its deadline is cancelled', async () => {
  const [reseller, product] = [await world.reseller(), await costing('10')];
  const fresh = await reseller.order(product);
  world.travelTo(Date.now() - 73 * 3_600_000);
  const old = await reseller.order(product);
  world.travelTo();
  await eventually(async () => expect((await reseller.readOrder(old)).events.at(-1).kind).toBe('expired'));
  expect(await statusesOf(reseller, fresh, old)).toEqual(['awaiting_balance', 'cancelled']);
});

test('staff can make every allowed move and no other, and a member can cancel only before packing', async () => {
  const [reseller, broke, product] = [
    await world.reseller({ balance: '9000' }),
    await world.reseller(),
    await costing('10'),
  ];
  const paths = {
    awaiting_balance: [],
    new: [],
    preparing: ['preparing'],
    shipped: ['preparing', 'shipped'],
    delivered: ['preparing', 'shipped', 'delivered'],
    returned: ['preparing', 'shipped', 'returned'],
    cancelled: ['cancelled'],
  };
  const allowed = [];
  for (const [from, path] of Object.entries(paths)) {
    const member = from === 'awaiting_balance' ? broke : reseller;
    for (const to of [...ORDER_STATUSES.filter((status) => status !== from), 'member cancel']) {
      const order = await member.order(product);
      await world.moveOrder(order, ...path);
      const outcome = await (to === 'member cancel' ? cancel(member, order) : world.moveOrder(order, to)).catch(
        (error) => error,
      );
      if (outcome?.code) expect(outcome.code).toBe('move_not_allowed');
      else allowed.push(`${from} > ${to}`);
    }
  }
  expect(allowed).toEqual([
    'awaiting_balance > cancelled',
    'awaiting_balance > member cancel',
    'new > preparing',
    'new > cancelled',
    'new > member cancel',
    'preparing > shipped',
    'preparing > cancelled',
    'shipped > delivered',
    'shipped > returned',
    'delivered > returned',
    'cancelled > member cancel',
  ]);
});

test('a return refunds goods only when staff confirm it, and each unit once', async () => {
  const [reseller, product] = [await world.reseller({ balance: '310' }), await world.product()];
  const order = await reseller.order(product, 3);
  await world.moveOrder(order, 'preparing', 'shipped');
  const { id: lineId } = (await reseller.readOrder(order)).lines[0];
  const ask = (qty) =>
    reseller.api('POST /orders/{id}/returns', {
      params: { id: order.id },
      body: { reason: 'Kırık', lines: [{ id: lineId, qty }] },
    });
  const open = async (qty) => ({ id: (await ask(qty)).returns.at(-1).id });
  const confirm = (params, restock) =>
    world.staff.api('POST /admin/returns/{id}/confirm', { params, body: { restock } });

  const rejected = await open(3);
  expect((await refusal(ask(1))).fields).toEqual({ 'lines.0.qty': 'too_large' });
  await world.staff.api('POST /admin/returns/{id}/reject', { params: rejected, body: { note: 'Sağlam' } });
  expect([(await refusal(confirm(rejected, true))).code, await reseller.balance()]).toEqual([
    'already_decided',
    '0.00',
  ]);

  const first = await open(1);
  await times(20, () => confirm(first, true));
  expect([await reseller.balance(), await world.stockOf(product), await statusesOf(reseller, order)]).toEqual([
    '100.00',
    8,
    ['shipped'],
  ]);
  await confirm(await open(2), false);
  expect([await reseller.balance(), await world.stockOf(product), await statusesOf(reseller, order)]).toEqual([
    '300.00',
    8,
    ['returned'],
  ]);
});

test('a customer pays the customer price and sees no earnings, while a reseller sees theirs', async () => {
  const product = await world.product({
    variants: [{ sku: 'TWO-PRICES', resellerPrice: '100', customerPrice: '130', stock: 5 }],
  });
  const [customer, reseller] = [await world.customer({ balance: '500' }), await world.reseller({ balance: '500' })];
  await reseller.api('PUT /store/{productId}', { params: { productId: product.id }, body: { salePrice: '200' } });
  const bought = await customer.readOrder(await customer.order(product));
  expect([bought.debited, bought.earnings]).toEqual(['140.00', undefined]);
  expect((await reseller.readOrder(await reseller.order(product))).earnings.net).toBe('90.00');
  expect((await refusal(reseller.readOrder(bought))).code).toBe('not_found');
});

test('a wrong order names its fields and changes nothing', async () => {
  const [reseller, product] = [await world.reseller({ balance: '500' }), await world.product()];
  const place = (body) => refusal(reseller.api('POST /orders', { body }));
  const lines = [{ variantId: product.variants[0].id, qty: 1 }];
  const wrong = await place({ lines: [{ ...lines[0], qty: 0 }], recipient: { ...RECIPIENT, phone: '12', city: ' ' } });
  expect(wrong.fields).toEqual({
    'lines.0.qty': 'too_small',
    'recipient.phone': 'invalid_phone',
    'recipient.city': 'required',
  });
  expect((await place({ lines, recipient: RECIPIENT, expectedAmount: '100' })).code).toBe('price_changed');
  expect([await reseller.balance(), await world.stockOf(product)]).toEqual(['500.00', 10]);
});

test('orders page without gaps, and are found by number, recipient, product and tracking number', async () => {
  const [reseller, plain] = [await world.reseller({ balance: '9000' }), await costing('1')];
  await times(60, () => reseller.order(plain));
  const lines = [{ variantId: (await world.product({ name: 'IŞIKLI Küre' })).variants[0].id, qty: 1 }];
  const wanted = await reseller.api('POST /orders', {
    body: { lines, recipient: { ...RECIPIENT, name: "İsmail O'Çelik" } },
  });
  await world.moveOrder(wanted, 'preparing', 'shipped');
  const { trackingNo } = await reseller.readOrder(wanted);
  for (const q of [wanted.number, 'ismail', "o'cel", 'isikli KÜRE', trackingNo]) {
    expect((await reseller.api('GET /orders', { query: { q } })).items.map(({ id }) => id)).toEqual([wanted.id]);
  }
  expect(await allItems(reseller.api, 'GET /orders', { query: { status: 'new' } })).toHaveLength(60);
  const queue = await allItems(world.staff.api, 'GET /admin/orders', {
    query: { show: 'to_pack', userId: reseller.id },
  });
  expect(new Set(queue.map(({ id }) => id)).size).toBe(60);
});

test('the books are in order after all of that', async () => {
  expect(await auditBooks(world.ctx)).toEqual([]);
});
