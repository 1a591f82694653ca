import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { runLater, serviceControl } from '../../../test/support/services.ts';
import { readTopUp, startCardTopUp, submitForm } from '../../../test/support/top-ups.ts';
import { startWorld } from '../../../test/support/world.ts';
import { sweepCardPayments } from './cards.ts';
import { cardAvailability } from './gateway.ts';

const world = await startWorld({
  worker: false,
  env: { IYZICO_API_KEY: 'sandbox-api-key', IYZICO_SECRET_KEY: 'sandbox-secret-key' },
});
const gateway = serviceControl(world, 'iyzico');
const [GOOD_CARD, EMPTY_CARD] = ['5528 7900 0000 0008', '4111 1111 1111 1129'];

async function checkout(amount = '250.50') {
  const member = await world.reseller();
  const topUp = await startCardTopUp(member, amount);
  const token = new URL(topUp.paymentUrl).searchParams.get('token');
  let callbackUrl = `${world.url}/payments/return`;
  return {
    member,
    topUp,
    token,
    async payWith(cardNumber) {
      [, callbackUrl] = /action="(.+?)"/.exec(await submitForm(topUp.paymentUrl, { cardNumber }));
    },
    comeBack: () => submitForm(callbackUrl, { token }),
    twist: (changes) => gateway(`/payments/${token}/twist`, changes),
    async deliverWebhook(changes = {}) {
      const { body, headers } = await gateway(`/payments/${token}/webhook`);
      const request = { method: 'POST', headers, body: JSON.stringify({ ...body, ...changes }) };
      return (await fetch(`${world.url}/payments/confirmation`, request)).status;
    },
    state: async () => [(await readTopUp(member, topUp)).status, await member.balance()],
  };
}

test.each(['250.50', '100.00', '19.99'])('a payment of %s is credited when the buyer comes back', async (amount) => {
  const payment = await checkout(amount);
  await payment.payWith(GOOD_CARD);
  expect(await payment.comeBack()).toContain('Payment received');
  expect(await payment.state()).toEqual(['paid', amount]);
});

test('returns and webhooks that race credit once', async () => {
  const payment = await checkout();
  await payment.payWith(GOOD_CARD);
  await Promise.all(Array.from({ length: 20 }, (_, at) => (at % 2 ? payment.comeBack() : payment.deliverWebhook())));
  expect(await payment.state()).toEqual(['paid', '250.50']);
});

test('coming back without paying credits nothing, and there is no test page to pay on', async () => {
  const payment = await checkout();
  await payment.comeBack();
  await submitForm(`${world.url}/payments/test/${payment.token}`, { success: 'true' });
  expect(await payment.state()).toEqual(['pending', '0.00']);
});

test("a declined card fails with the bank's reason, and a second card on the same page still credits", async () => {
  const payment = await checkout();
  await payment.payWith(EMPTY_CARD);
  expect(await payment.deliverWebhook({ status: 'SUCCESS' })).toBe(403);
  await payment.comeBack();
  expect(await readTopUp(payment.member, payment.topUp)).toMatchObject({
    status: 'failed',
    reason: expect.stringContaining('yetersiz'),
  });
  await payment.payWith(GOOD_CARD);
  expect(await payment.deliverWebhook()).toBe(200);
  expect(await payment.state()).toEqual(['paid', '250.50']);
});

test.each([{ signedWith: 'another secret' }, { paidPrice: 2.5 }, { currency: 'USD' }])(
  'an answer with %j credits nothing',
  async (changes) => {
    const payment = await checkout();
    await payment.payWith(GOOD_CARD);
    await payment.twist(changes);
    await payment.comeBack();
    expect(await payment.state()).toEqual(['pending', '0.00']);
  },
);

test('the sweep credits a payment that nobody confirmed, also after an outage', async () => {
  const payment = await checkout();
  await payment.payWith(GOOD_CARD);
  await gateway('/outage', { down: true });
  expect(await payment.comeBack()).toContain('Waiting for the bank');
  await runLater(world, sweepCardPayments, 40);
  await gateway('/outage', { down: false });
  expect(await payment.state()).toEqual(['pending', '0.00']);
  await runLater(world, sweepCardPayments, 70);
  expect(await payment.state()).toEqual(['paid', '250.50']);
});

test('money that arrives days after its page has closed is still credited', async () => {
  const payment = await checkout();
  await payment.payWith(GOOD_CARD);
  await payment.twist({ paymentStatus: 'INIT_BANK_TRANSFER' });
  await runLater(world, sweepCardPayments, 3 * 24 * 60);
  expect(await payment.state()).toEqual(['failed', '0.00']);
  await payment.twist({});
  await runLater(world, sweepCardPayments, 6 * 24 * 60);
  expect(await payment.state()).toEqual(['paid', '250.50']);
});

test.each([
  [1, ['paid', '250.50']],
  [-1, ['failed', '0.00']],
])('a payment under fraud review waits for days, until the verdict %i', async (fraudStatus, state) => {
  const payment = await checkout();
  await payment.payWith(GOOD_CARD);
  await payment.twist({ fraudStatus: 0 });
  await runLater(world, sweepCardPayments, 2 * 24 * 60);
  expect(await payment.state()).toEqual(['pending', '0.00']);
  await payment.twist({ fraudStatus });
  await runLater(world, sweepCardPayments, 4 * 24 * 60);
  expect(await payment.state()).toEqual(state);
});

test('an amount that iyzico refuses is a failed top-up, whose page says so', async () => {
  const { topUp } = await checkout('100000');
  expect(topUp).toMatchObject({ status: 'failed', reason: expect.stringContaining('100.000') });
  expect(await (await fetch(topUp.paymentUrl)).text()).toContain('did not go through');
});

test('an unreachable gateway disables cards until a retry finds it again', async () => {
  const member = await world.reseller();
  const card = async () => (await member.api('GET /top-ups/methods')).card;
  expect(await card()).toBe('available');
  await gateway('/outage', { down: true });
  expect((await refusal(startCardTopUp(member, '100'))).code).toBe('card_unavailable');
  expect(await card()).toBe('unreachable');
  await gateway('/outage', { down: false });
  expect(await card()).toBe('available');
  expect((await member.api('GET /top-ups')).items).toEqual([]);
});

test('a wrong secret key disables cards', async () => {
  const { config } = world.ctx;
  const mistyped = { ...config, iyzico: { ...config.iyzico, secretKey: 'mistyped' } };
  expect(await cardAvailability({ ...world.ctx, config: mistyped })).toBe('unreachable');
});
