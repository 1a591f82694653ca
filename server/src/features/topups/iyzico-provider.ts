import { createHmac, randomUUID } from 'node:crypto';
import { DECIMAL_PATTERN, invalidField, lowestOf, toDecimal, toMinor } from '@reseller/core';
import { ArkErrors, type } from 'arktype';
import type { Config } from '../../infra/config.ts';
import type { Context } from '../../infra/context.ts';
import {
  assertSigned,
  cardUnavailable,
  PAYMENT_PATHS,
  type Payment,
  type PaymentProvider,
  type Verdict,
} from './provider.ts';

const INITIALIZE = '/payment/iyzipos/checkoutform/initialize/auth/ecom';
const RETRIEVE = '/payment/iyzipos/checkoutform/auth/ecom/detail';
const TIMEOUT_MS = 20_000;
/** Wrong signature, unknown key, too many calls: these say nothing about the payment. */
const OUTAGE_CODES = ['1000', '1001', '50000'];
const FRAUD_STATUS = { approved: 1, rejected: -1 };

/** iyzico demands these, and no account holds them. Its own shop plug-ins send this id, and a word for what they lack. */
const NOT_COLLECTED = {
  identityNumber: '11111111111',
  gsmNumber: '+905000000000',
  address: 'Belirtilmedi',
  city: 'Belirtilmedi',
  country: 'Turkey',
};

const text = type('string | number').pipe((value) => String(value));
/** Written as signatures want it, with no trailing zeros. */
const lira = type('number | string.numeric')
  .pipe((value) => String(Number(value)))
  .to(type('string').matching(DECIMAL_PATTERN));

const envelope = type({
  status: "'success' | 'failure'",
  'errorCode?': 'string | null',
  'errorMessage?': 'string | null',
  'paymentStatus?': 'string | null',
  'fraudStatus?': 'number | null',
});
const session = type({ token: 'string', paymentPageUrl: /^https?:\/\//, signature: 'string' });
const charge = type({
  paymentId: text,
  currency: 'string',
  basketId: 'string',
  paidPrice: lira,
  price: lira,
  signature: 'string',
});
const webhook = type('string.json.parse').to({
  iyziEventType: 'string',
  iyziPaymentId: text,
  token: 'string',
  'paymentConversationId?': 'string | null',
  status: 'string',
});

function checkoutFormOf({ topUpId, amount, currency, buyer }: Payment, callbackUrl: string) {
  const price = toDecimal(amount).replace(/0$/, '');
  const { identityNumber, gsmNumber, address, city, country } = NOT_COLLECTED;
  const { id, username, email, ip } = buyer;
  return {
    locale: /^tr\b/i.test(buyer.locale) ? 'tr' : 'en',
    conversationId: topUpId,
    basketId: topUpId,
    price,
    paidPrice: price,
    currency,
    paymentGroup: 'PRODUCT',
    enabledInstallments: [1],
    callbackUrl,
    buyer: {
      id,
      name: username,
      surname: username,
      email,
      ip,
      identityNumber,
      gsmNumber,
      registrationAddress: address,
      city,
      country,
    },
    billingAddress: { contactName: username, address, city, country },
    basketItems: [{ id: 'topup', name: 'Bakiye', category1: 'Bakiye', itemType: 'VIRTUAL', price }],
  };
}

/** iyzico's hosted Checkout Form. */
export function iyzicoProvider(
  ctx: Context,
  { apiKey, secretKey, url }: NonNullable<Config['iyzico']>,
): PaymentProvider {
  const sign = (content: string) => createHmac('sha256', secretKey).update(content).digest('hex');

  function outage(why: unknown): never {
    ctx.log.warn({ why: String(why) }, 'iyzico gave no usable answer');
    throw cardUnavailable();
  }

  function read<T>(reader: (reply: unknown) => T | ArkErrors, reply: unknown): T {
    const result = reader(reply);
    return result instanceof ArkErrors ? outage('the reply could not be read') : result;
  }

  async function call(path: string, json: object) {
    const [body, rnd] = [JSON.stringify(json), randomUUID()];
    const credentials = `apiKey:${apiKey}&randomKey:${rnd}&signature:${sign(rnd + path + body)}`;
    const headers = {
      'content-type': 'application/json',
      'x-iyzi-rnd': rnd,
      authorization: `IYZWSv2 ${Buffer.from(credentials).toString('base64')}`,
    };
    // Failures come under any HTTP status, so only the body is judged.
    const reply = await ctx.outbound
      .request(new URL(path, url), { method: 'POST', headers, body, timeoutMs: TIMEOUT_MS })
      .then((response) => response.body.json())
      .catch(outage);
    const result = read(envelope, reply);
    return OUTAGE_CODES.includes(result.errorCode ?? '') ? outage(`error ${result.errorCode}`) : result;
  }

  async function retrieve(paymentRef: string): Promise<Verdict> {
    const conversationId = randomUUID();
    const reply = await call(RETRIEVE, { locale: 'tr', conversationId, token: paymentRef });
    if (reply.paymentStatus === 'FAILURE' || reply.fraudStatus === FRAUD_STATUS.rejected) {
      return { paymentRef, outcome: 'refused', reason: reply.errorMessage ?? null };
    }
    if (reply.status !== 'success' || reply.paymentStatus !== 'SUCCESS') return { paymentRef, outcome: 'unpaid' };
    const { paymentId, currency, basketId, paidPrice, price, signature } = read(charge, reply);
    const signed = [reply.paymentStatus, paymentId, currency, basketId, conversationId, paidPrice, price, paymentRef];
    assertSigned(signature, sign(signed.join(':')));
    if (reply.fraudStatus !== FRAUD_STATUS.approved) return { paymentRef, outcome: 'in_review' };
    // An instalment charge may raise what the buyer paid, and is not theirs to spend.
    const amount = lowestOf(toMinor(price), toMinor(paidPrice));
    return { paymentRef, outcome: 'paid', paymentId, topUpId: basketId, amount, currency };
  }

  return {
    async createSession(payment) {
      const reply = await call(INITIALIZE, checkoutFormOf(payment, ctx.publicUrl() + PAYMENT_PATHS.return));
      if (reply.status === 'failure') return { refusal: reply.errorMessage ?? null };
      const { token, paymentPageUrl, signature } = read(session, reply);
      if (signature !== sign(`${payment.topUpId}:${token}`)) outage('the session is not signed');
      return { paymentRef: token, paymentUrl: paymentPageUrl };
    },

    async handleConfirmation(message) {
      if ('paymentRef' in message) return retrieve(message.paymentRef);
      const notice = webhook(message.body.toString());
      if (notice instanceof ArkErrors) throw invalidField('body', 'invalid', 'is not a Checkout Form notification');
      const { iyziEventType, iyziPaymentId, token, paymentConversationId, status } = notice;
      const signed = [secretKey, iyziEventType, iyziPaymentId, token, paymentConversationId, status];
      assertSigned(message.headers['x-iyz-signature-v3'], sign(signed.join('')));
      // A notification holds no amount, so it is only a reason to ask.
      return retrieve(token);
    },
  };
}
