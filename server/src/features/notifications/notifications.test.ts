import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { allItems, refusal } from '../../../test/support/client.ts';
import { runLater, serviceControl } from '../../../test/support/services.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { transaction } from '../../infra/context.ts';
import { pruneNotifications } from './inbox.ts';
import { notify } from './index.ts';
import { sendPushes, sweepPushes } from './push.ts';

// Jobs are run by hand here, so that "nothing was sent" can be asserted.
const world = await startWorld({ worker: false });
const expo = serviceControl(world, 'expo');
const SHIPPED = { kind: 'order_shipped', params: { number: '100042' }, targetId: randomUUID() };
const newToken = () => `ExponentPushToken[${randomUUID()}]`;
const register = (member, token) => member.api('PUT /device-token', { body: { token, platform: 'ios' } });
const inboxOf = (member) => allItems(member.api, 'GET /notifications');

async function withPhone(on, profile = {}, device = undefined) {
  const [member, pushToken] = [await on.reseller(), newToken()];
  const control = serviceControl(on, 'expo');
  await member.api('PATCH /me', { body: { locale: 'en', ...profile } });
  await register(member, pushToken);
  const behave = (as) => control(`/devices/${pushToken}`, as);
  if (device) await behave(device);
  const received = async () => (await control('/messages')).items.filter(({ to }) => to === pushToken);
  return { ...member, pushToken, behave, received };
}

async function push(member, notice = SHIPPED) {
  await notify(world.ctx, member.id, notice);
  await runLater(world, sendPushes, 0);
}

describe('in the app', () => {
  test("a notice arrives on its member's socket and list, newest first, until all are marked read", async () => {
    const [member, other] = [await world.reseller(), await world.reseller()];
    const { events } = await member.socket();
    const numbers = Array.from({ length: 60 }, (_, at) => String(at));
    for (const number of numbers) await notify(world.ctx, member.id, { ...SHIPPED, params: { number } });
    const inbox = await inboxOf(member);
    expect(inbox.map(({ params }) => params.number)).toEqual(numbers.toReversed());
    await eventually(() => expect(events).toContainEqual({ type: 'notification', id: inbox[0].id }));
    expect(await inboxOf(other)).toEqual([]);

    await member.api('PUT /notifications/read');
    expect(await inboxOf(member)).toEqual(inbox.map((notice) => ({ ...notice, read: true })));
  });

  test('notices older than 90 days are pruned', async () => {
    const member = await world.reseller();
    for (const days of [92, 88]) {
      world.travelTo(Date.now() - days * 86_400_000);
      await notify(world.ctx, member.id, { ...SHIPPED, params: { number: String(days) } });
    }
    await runLater(world, { run: pruneNotifications }, 0);
    expect(await inboxOf(member)).toMatchObject([{ params: { number: '88' } }]);
  });
});

describe('through Expo', async () => {
  const running = await startWorld();

  test("a worker pushes an order's move to a closed app, in the member's language", async () => {
    const member = await withPhone(running, { locale: 'tr-TR' });
    await member.adjust('500');
    const order = await member.order(await running.product());
    await running.moveOrder(order, 'preparing', 'shipped');
    const shipped = {
      body: `${order.number} numaralı sipariş kargoya verildi.`,
      data: { type: 'order', id: order.id },
    };
    await eventually(async () => expect(await member.received()).toContainEqual(expect.objectContaining(shipped)));
  });

  test('a toggle silences its pushes only, and the list still has everything', async () => {
    const noOrders = await withPhone(world, { notifyOrders: false });
    const noNews = await withPhone(world, { notifyAnnouncements: false, locale: 'xx' });
    await world.staff.api('POST /admin/announcements', { body: { title: 'New {{stock}}', body: 'Lamps' } });
    for (const member of [noOrders, noNews]) await push(member);
    await push(noOrders, { kind: 'keys_failed', params: { platform: 'ciceksepeti' }, targetId: 'ciceksepeti' });

    expect(await noOrders.received()).toMatchObject([
      { body: 'New {{stock}}', data: { type: 'announcement' } },
      { body: expect.stringContaining('Your Çiçeksepeti keys'), data: { type: 'integration', id: 'ciceksepeti' } },
    ]);
    expect(await noNews.received()).toMatchObject([{ body: 'Order 100042 has been shipped.' }]);
    expect(await inboxOf(noNews)).toHaveLength(2);
  });

  test('nothing is told of a transaction that is rolled back', async () => {
    const member = await withPhone(world);
    const failing = transaction(world.ctx, (tx) =>
      notify(tx, member.id, SHIPPED).then(() => Promise.reject(new Error('undo'))),
    );
    await expect(failing).rejects.toThrow('undo');
    await runLater(world, sendPushes, 0);
    expect([await inboxOf(member), await member.received()]).toEqual([[], []]);
  });

  test('a phone follows whoever registers it last, and hears nothing of the member before or after signing out', async () => {
    const [first, second] = [await withPhone(world), await world.reseller()];
    await notify(world.ctx, first.id, SHIPPED);
    await register(second, first.pushToken);
    await push(first);
    await push(second, { kind: 'topup_credited' });
    await second.api('DELETE /sessions/{id}', { params: { id: second.sessionId } });
    await push(second);
    expect(await first.received()).toMatchObject([{ data: { type: 'topup' } }]);
    expect((await refusal(register(first, 'not-a-token'))).fields).toEqual({ token: 'invalid' });
  });

  test.each([
    [{ ticketError: 'DeviceNotRegistered' }, 0],
    [{ receiptError: 'DeviceNotRegistered' }, 0],
    [{ receiptError: 'InvalidCredentials' }, 1],
  ])('after %j, a phone that recovers gets %i more', async (device, count) => {
    const member = await withPhone(world, {}, device);
    await push(member);
    await runLater(world, sweepPushes, 16);
    await member.behave({});
    await push(member);
    expect(await member.received()).toHaveLength(count);
  });

  test('a push outlasts an outage and throttling, and arrives once', async () => {
    const member = await withPhone(world, {}, { ticketError: 'MessageRateExceeded' });
    await expo('/outage', { down: true });
    await push(member);
    await expo('/outage', { down: false });
    await runLater(world, sendPushes, 2);
    expect(await member.received()).toEqual([]);
    await member.behave({});
    for (const minutes of [10, 30, 60])
      for (const job of [sendPushes, sweepPushes]) await runLater(world, job, minutes);
    expect(await member.received()).toHaveLength(1);
  });

  test("a backlog goes in Expo's batches, and another project's token blocks nobody", async () => {
    const [member, stranger] = [await withPhone(world), await withPhone(world, {}, { project: '@someone/else' })];
    await transaction(world.ctx, async (tx) => {
      for (let sent = 0; sent < 130; sent++) await notify(tx, member.id, SHIPPED);
    });
    await push(stranger);
    expect([(await member.received()).length, (await stranger.received()).length]).toEqual([130, 1]);
  });
});
