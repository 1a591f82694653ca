import { createHmac, randomUUID } from 'node:crypto';
import { type } from 'arktype';
import express, { type Request, Router } from 'express';
import { readControlBody } from '../control.ts';
import { ControlError, type Definition, type Service } from '../simulator.ts';
import { cardFormPage, returnPage } from './iyzico-pages.ts';
import { outageSwitch } from './outage.ts';

const API_HOSTS = ['api.iyzipay.com', 'sandbox-api.iyzipay.com'];
const PAGE_HOST = 'cpp.iyzipay.com';
/** The one merchant that this gateway knows. */
const KEYS = { apiKey: 'sandbox-api-key', secretKey: 'sandbox-secret-key' };
const GOOD_CARD = '5528790000000008';
const TOKEN_LIFE_S = 1800;
const HIGHEST_PRICE = 100_000;

const filled = type('string > 0');
const price = type(/^\d+\.\d{1,8}$/);
const checkoutForm = type({
  'conversationId?': 'string',
  'basketId?': 'string',
  price,
  paidPrice: price,
  currency: "'TRY' | 'USD' | 'EUR' | 'GBP'",
  callbackUrl: /^https?:\/\//,
  buyer: {
    id: filled,
    name: filled,
    surname: filled,
    identityNumber: filled,
    email: filled,
    gsmNumber: filled,
    registrationAddress: filled,
    city: filled,
    country: filled,
    ip: filled,
  },
  billingAddress: { contactName: filled, address: filled, city: filled, country: filled },
  basketItems: type({ id: filled, name: filled, category1: filled, itemType: "'VIRTUAL'", price }).array(),
});

/** What a test may change about a payment. `signedWith` is another secret, as a forger would have. */
const twist = type({
  'fraudStatus?': '1 | 0 | -1',
  'paymentStatus?': "'INIT_BANK_TRANSFER'",
  'paidPrice?': 'number',
  'currency?': 'string',
  'signedWith?': 'string',
});

interface Checkout {
  form: typeof checkoutForm.infer;
  startedAt: number;
  attempt?: { paymentId: string; status: 'SUCCESS' | 'FAILURE' };
  twist: typeof twist.infer;
}

const sign = (text: string, secret = KEYS.secretKey) => createHmac('sha256', secret).update(text).digest('hex');
const failure = (errorCode: string, errorMessage: string) => ({ status: 'failure', errorCode, errorMessage });
const kurusOf = (lira: string) => Math.round(Number(lira) * 100);

function authFailure(req: Request) {
  const credentials = Buffer.from(req.get('authorization')?.replace('IYZWSv2 ', '') ?? '', 'base64').toString();
  const [, apiKey, randomKey, signature] = /^apiKey:(.+)&randomKey:(.+)&signature:(.+)$/.exec(credentials) ?? [];
  if (apiKey !== KEYS.apiKey) return failure('1001', 'API bilgileri bulunamadı');
  const isSigned = randomKey === req.get('x-iyzi-rnd') && signature === sign(randomKey + req.path + req.body);
  return isSigned ? undefined : failure('1000', 'Geçersiz imza');
}

function detailOf(token: string, conversationId: string, { form, attempt, twist }: Checkout) {
  if (!attempt) return failure('5122', 'Gönderilen tokena ait ödeme bilgisi bulunamadı');
  const { paymentId, status } = attempt;
  const paymentStatus = twist.paymentStatus ?? status;
  if (paymentStatus === 'FAILURE')
    return { ...failure('10051', 'Kart limiti yetersiz, yetersiz bakiye'), paymentStatus, token };
  const { fraudStatus = 1, paidPrice = Number(form.paidPrice), currency = form.currency } = twist;
  // In the order in which they are signed.
  const signed = {
    paymentStatus,
    paymentId,
    currency,
    basketId: form.basketId,
    conversationId,
    paidPrice,
    price: Number(form.price),
    token,
  };
  return {
    status: 'success',
    ...signed,
    fraudStatus,
    installment: 1,
    signature: sign(Object.values(signed).join(':'), twist.signedWith),
  };
}

function webhookOf(token: string, { form, attempt }: Checkout) {
  if (!attempt) throw new ControlError(409, 'Nobody has tried to pay yet');
  const body = {
    iyziEventType: 'CHECKOUT_FORM_AUTH',
    iyziPaymentId: Number(attempt.paymentId),
    token,
    paymentConversationId: form.conversationId,
    status: attempt.status,
  };
  return { body, headers: { 'x-iyz-signature-v3': sign(KEYS.secretKey + Object.values(body).join('')) } };
}

/** iyzico's Checkout Form. It calls nobody: a test fetches the webhook from its control routes and delivers it. */
export const iyzico: Definition<{ checkouts: Map<string, Checkout>; lastPaymentId: number }, Service> = {
  initialState: () => ({ checkouts: new Map(), lastPaymentId: 24_000_000 }),
  create({ state, clock }) {
    const outage = outageSwitch();

    function checkoutOf(token: unknown): Checkout {
      const checkout = state.checkouts.get(String(token));
      if (!checkout) throw new ControlError(404, 'No such payment');
      return checkout;
    }

    function initialize(form: unknown, req: Request) {
      if (!checkoutForm.allows(form)) return failure('11', 'Geçersiz istek');
      if (Number(form.price) >= HIGHEST_PRICE) return failure('5008', 'Tutar 100.000 TL altında olmalıdır');
      if (form.basketItems.reduce((sum, item) => sum + kurusOf(item.price), 0) !== kurusOf(form.price)) {
        return failure('5062', 'Gönderilen tutar tüm kırılımların toplam tutarına eşit olmalıdır');
      }
      const token = randomUUID();
      state.checkouts.set(token, { form, startedAt: clock.now(), twist: {} });
      return {
        status: 'success',
        conversationId: form.conversationId,
        token,
        tokenExpireTime: TOKEN_LIFE_S,
        paymentPageUrl: `http://${req.get('host')}/${PAGE_HOST}/?token=${token}`,
        signature: sign(`${form.conversationId ?? ''}:${token}`),
      };
    }

    function retrieve({ token, conversationId = '' }: { token?: string; conversationId?: string }) {
      if (!token) return failure('5132', 'Token gönderilmesi zorunludur');
      const checkout = state.checkouts.get(token);
      return checkout ? detailOf(token, conversationId, checkout) : failure('5124', 'Token bulunamadı');
    }

    const api = Router().use(outage.middleware);
    const operations = { 'initialize/auth/ecom': initialize, 'auth/ecom/detail': retrieve };
    for (const [path, answer] of Object.entries(operations)) {
      api.post(`/payment/iyzipos/checkoutform/${path}`, express.text({ type: 'application/json' }), (req, res) => {
        res.json({ ...(authFailure(req) ?? answer(JSON.parse(req.body), req)), locale: 'tr', systemTime: clock.now() });
      });
    }
    api.get('/', (req, res) => void res.send(cardFormPage(checkoutOf(req.query.token).form, GOOD_CARD)));
    api.post('/', express.urlencoded(), (req, res) => {
      const checkout = checkoutOf(req.query.token);
      if (clock.now() - checkout.startedAt > TOKEN_LIFE_S * 1000) throw new ControlError(409, 'The page has expired');
      if (checkout.attempt?.status !== 'SUCCESS') {
        const isGood = String(req.body?.cardNumber).replaceAll(' ', '') === GOOD_CARD;
        checkout.attempt = { paymentId: String(++state.lastPaymentId), status: isGood ? 'SUCCESS' : 'FAILURE' };
      }
      res.send(returnPage(checkout.form.callbackUrl, String(req.query.token)));
    });

    const control = Router()
      .use(outage.control)
      .get(
        '/payments/:token/webhook',
        (req, res) => void res.json(webhookOf(req.params.token, checkoutOf(req.params.token))),
      )
      .put('/payments/:token/twist', (req, res) => {
        checkoutOf(req.params.token).twist = readControlBody(twist, req.body);
        res.json({});
      });
    return { servesHost: (host) => host === PAGE_HOST || API_HOSTS.includes(host), api, control };
  },
};
