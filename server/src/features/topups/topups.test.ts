import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays, today } from '@reseller/core';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { apiAs, refusal } from '../../../test/support/client.ts';
import { runLater } from '../../../test/support/services.ts';
import {
  readTopUp,
  receiptPhoto,
  sendTransferNotice,
  startCardTopUp,
  submitForm,
  topUpByCard,
} from '../../../test/support/top-ups.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { sweepCardPayments } from './cards.ts';
import { cardAvailability, hasTestPage } from './gateway.ts';
import { signConfirmation } from './local-provider.ts';
import { paymentPages } from './pages.ts';

const world = await startWorld({ worker: false });
const { staff } = world;
const twentyAtOnce = (act) => Promise.all(Array.from({ length: 20 }, act));
const noticeKinds = async (member) => (await member.api('GET /notifications')).items.map(({ kind }) => kind);

describe('by transfer', () => {
  const approve = ({ id }, body = {}) => staff.api('POST /admin/top-ups/{id}/approve', { params: { id }, body });
  const reject = ({ id }) =>
    staff.api('POST /admin/top-ups/{id}/reject', { params: { id }, body: { reason: 'Not received' } });

  test("a member sees the operator's IBAN and their own reference once there is an IBAN", async () => {
    const member = await world.customer();
    expect(await member.api('GET /top-ups/methods')).toEqual({ transfer: null, card: 'available' });
    const account = { iban: 'TR330006100519786457841326', accountName: 'Depo A.Ş.' };
    await staff.api('PATCH /admin/settings', { body: account });
    const { reference } = await staff.api('GET /admin/users/{id}', { params: { id: member.id } });
    expect((await member.api('GET /top-ups/methods')).transfer).toEqual({ ...account, reference });
  });

  test("check 10: a notice dated tomorrow is refused, and yesterday's appears as pending", async () => {
    const member = await world.reseller();
    const error = await refusal(sendTransferNotice(member, { transferDate: addDays(today(), 1) }));
    expect(error.fields).toEqual({ transferDate: 'future_date' });
    const notice = await sendTransferNotice(member);
    expect(notice).toMatchObject({ status: 'pending', amount: '250.00', transferDate: addDays(today(), -1) });
    expect((await member.api('GET /top-ups')).items).toEqual([notice]);
    expect(await member.balance()).toBe('0.00');
  });

  test('today is the day in Istanbul, also while it is still yesterday in UTC', async () => {
    const member = await world.reseller();
    world.travelTo('2026-03-09T21:30:00Z');
    await sendTransferNotice(member, { transferDate: '2026-03-10' });
    const error = await refusal(sendTransferNotice(member, { transferDate: '2026-03-11' }));
    world.travelTo();
    expect(error.fields).toEqual({ transferDate: 'future_date' });
  });

  test('a notice needs an amount in range and a whole JPEG or PNG', async () => {
    const member = await world.reseller();
    const codeFor = async (input) => (await refusal(sendTransferNotice(member, input))).code;
    expect(await codeFor({ amount: '0.99' })).toBe('invalid_input');
    expect(await codeFor({ amount: '1000000.01' })).toBe('invalid_input');
    expect(await codeFor({ photo: '' })).toBe('unsupported_file');
    expect(await codeFor({ photo: await receiptPhoto('webp') })).toBe('unsupported_file');
    expect(await codeFor({ photo: (await receiptPhoto('jpeg')).subarray(0, 100) })).toBe('unreadable_file');
    expect((await member.api('GET /top-ups')).items).toEqual([]);
  });

  test('a receipt is kept as a JPEG without metadata, for its owner and staff alone', async () => {
    const [owner, other] = [await world.reseller(), await world.reseller()];
    const { id } = await sendTransferNotice(owner);
    const fetchAs = (reader) => reader.api('GET /top-ups/{id}/receipt', { params: { id } });
    for (const reader of [owner, staff]) {
      const { format, exif } = await sharp(await (await fetchAs(reader)).bytes()).metadata();
      expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
    }
    expect((await refusal(fetchAs(other))).code).toBe('not_found');
    expect((await refusal(readTopUp(other, { id }))).code).toBe('not_found');
  });

  test('one notice sent 20 times at once is one notice with one file, and its key fits no other', async () => {
    const member = await world.reseller();
    const ids = (await twentyAtOnce(() => sendTransferNotice(member, { idempotencyKey: 'once' }))).map(({ id }) => id);
    expect(new Set(ids).size).toBe(1);
    expect(await readdir(join(world.ctx.config.dataDir, 'receipts', member.id))).toEqual([`${ids[0]}.jpg`]);
    for (const change of [{ amount: '251' }, { photo: await receiptPhoto('jpeg') }]) {
      expect((await refusal(sendTransferNotice(member, { idempotencyKey: 'once', ...change }))).code).toBe(
        'idempotency_conflict',
      );
    }
  });

  test('an approval sent 20 times at once credits what the bank received, once, and releases a waiting order', async () => {
    const member = await world.reseller();
    const order = await member.order(await world.product());
    const notice = await sendTransferNotice(member);
    const { events } = await member.socket();
    await twentyAtOnce(() => approve(notice, { amount: '245.50' }));

    expect(await readTopUp(member, notice)).toMatchObject({ status: 'approved', amount: '250.00', credited: '245.50' });
    expect(await member.balance()).toBe('135.50');
    expect((await member.readOrder(order)).status).toBe('new');
    expect((await noticeKinds(member)).filter((kind) => kind === 'topup_credited')).toHaveLength(1);
    await eventually(() =>
      expect(events).toEqual(expect.arrayContaining([{ type: 'topup', id: notice.id }, { type: 'wallet' }])),
    );
    expect((await refusal(approve(notice))).code).toBe('already_decided');
    expect((await refusal(reject(notice))).code).toBe('already_decided');
  });

  test('a rejection gives its reason, is told once, and cannot be approved after', async () => {
    const member = await world.customer();
    const notice = await sendTransferNotice(member);
    const queue = async () => (await staff.api('GET /admin/top-ups', { query: { status: 'pending' } })).items;
    expect((await queue())[0]).toMatchObject({ id: notice.id, username: member.login });
    await twentyAtOnce(() => reject(notice));

    expect(await readTopUp(member, notice)).toMatchObject({ status: 'rejected', reason: 'Not received' });
    expect(await noticeKinds(member)).toEqual(['topup_rejected']);
    expect((await queue()).map(({ id }) => id)).not.toContain(notice.id);
    expect((await refusal(approve(notice))).code).toBe('already_decided');
    expect(await member.balance()).toBe('0.00');
  });

  test('staff cannot approve a card top-up', async () => {
    expect((await refusal(approve(await startCardTopUp(await world.reseller(), '100')))).code).toBe('not_found');
  });
});

describe('by card, on the test page', () => {
  const paymentRefOf = ({ paymentUrl }) => paymentUrl.split('/').at(-1);
  const confirmationOf = (topUp, changes = {}) =>
    signConfirmation(world.ctx, {
      paymentRef: paymentRefOf(topUp),
      topUpId: topUp.id,
      success: 'true',
      amount: { value: topUp.amount, currency: 'TRY' },
      ...changes,
    });
  const post = async (confirmation) =>
    (await fetch(`${world.url}/payments/confirmation`, { method: 'POST', ...confirmation })).status;

  test('check 5: paying 100 by card moves the waiting order to new and leaves 70', async () => {
    const member = await world.reseller({ balance: '50' });
    const order = await member.order(await world.product({ resellerPrice: '70.00' }));
    expect([order.status, await member.balance()]).toEqual(['awaiting_balance', '50.00']);
    const topUp = await topUpByCard(member, '100');
    expect(await readTopUp(member, topUp)).toMatchObject({ status: 'paid', credited: '100.00' });
    expect([(await member.readOrder(order)).status, await member.balance()]).toEqual(['new', '70.00']);
  });

  test('a start and a confirmation, each sent 20 times at once, have one effect', async () => {
    const member = await world.reseller();
    const [topUp, ...twins] = await twentyAtOnce(() => startCardTopUp(member, '100', { idempotencyKey: 'once' }));
    expect(twins).toEqual(Array(19).fill(topUp));
    expect((await refusal(startCardTopUp(member, '101', { idempotencyKey: 'once' }))).code).toBe(
      'idempotency_conflict',
    );
    expect(await twentyAtOnce(() => post(confirmationOf(topUp)))).toEqual(Array(20).fill(200));
    expect(await member.balance()).toBe('100.00');
  });

  test('a forged or mismatched confirmation credits nothing, and neither does the redirect alone', async () => {
    const member = await world.reseller();
    const [topUp, other] = [await startCardTopUp(member, '100'), await startCardTopUp(member, '100')];
    const { body } = confirmationOf(topUp);
    expect(await post({ body })).toBe(403);
    expect(await post({ body, headers: confirmationOf(topUp, { success: 'false' }).headers })).toBe(403);
    expect(await post(confirmationOf(topUp, { amount: { value: '1.00', currency: 'TRY' } }))).toBe(400);
    expect(await post(confirmationOf(topUp, { amount: { value: '100.00', currency: 'USD' } }))).toBe(400);
    expect(await post(confirmationOf(topUp, { topUpId: other.id }))).toBe(400);
    const page = await submitForm(`${world.url}/payments/return`, { token: paymentRefOf(topUp), success: 'true' });

    expect(page).toContain('Waiting for the bank');
    expect([(await readTopUp(member, topUp)).status, await member.balance()]).toEqual(['pending', '0.00']);
  });

  test.each(['false', 'TRUE', true, 1])('success: %j is a refusal', async (success) => {
    const member = await world.customer();
    const topUp = await startCardTopUp(member, '100');
    await post(confirmationOf(topUp, { success }));
    expect([(await readTopUp(member, topUp)).status, await member.balance()]).toEqual(['failed', '0.00']);
  });

  test('an abandoned payment fails, a late confirmation still credits it, and a later refusal undoes nothing', async () => {
    const member = await world.reseller();
    const topUp = await startCardTopUp(member, '100');
    await runLater(world, sweepCardPayments, 10);
    expect((await readTopUp(member, topUp)).status).toBe('pending');
    await runLater(world, sweepCardPayments, 40);
    expect((await readTopUp(member, topUp)).status).toBe('failed');
    await post(confirmationOf(topUp));
    await post(confirmationOf(topUp, { success: 'false' }));
    expect([(await readTopUp(member, topUp)).status, await member.balance()]).toEqual(['paid', '100.00']);
  });

  test('the page speaks Turkish, and ends by sending a phone back to the app and telling a browser to close', async () => {
    const member = await world.reseller();
    const onPhone = await startCardTopUp(member, '1250.5');
    const page = await (await fetch(onPhone.paymentUrl, { headers: { 'accept-language': 'tr-TR' } })).text();
    expect(page).toMatch(/₺1\.250,50[\s\S]*Ödemeyi reddet/);
    expect(await submitForm(onPhone.paymentUrl, { success: 'false' })).toMatch(
      RegExp(`url=reseller://top-ups/${onPhone.id}[^]*did not go through`),
    );

    const { token } = await world.anonymous('POST /sessions', {
      body: { login: member.login, password: member.password, deviceName: 'Web', platform: 'web' },
    });
    const inBrowser = await startCardTopUp({ api: apiAs(world.url, token) }, '10');
    const result = await submitForm(inBrowser.paymentUrl, { success: 'true' });
    expect(result).toMatch(/url=\/top-ups\/[\s\S]*Payment received/);
    expect(result).not.toContain('reseller://');
  });

  test('a real installation without iyzico has no card button and no payment pages', async () => {
    const real = { ...world.ctx, config: { ...world.ctx.config, sandbox: undefined } };
    expect([await cardAvailability(real), hasTestPage(real.config), paymentPages(real).stack]).toEqual([
      'none',
      false,
      [],
    ]);
  });
});
