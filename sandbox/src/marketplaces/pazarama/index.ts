import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import express, { type Request, type RequestHandler, Router } from 'express';
import type { Definition, Marketplace } from '../../simulator.ts';
import { answerRefusal, basicAuthOf, Refusal } from '../common/http.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { found, sellerBook, switchControl } from '../common/sellers.ts';
import { actOnOrder, placeOrder, summarise } from './buyer.ts';
import { lookupRoutes } from './lookups.ts';
import { orderRoutes } from './order-routes.ts';
import { productRoutes } from './product-routes.ts';
import { answerDeclined, type Context, envelope, failure, HOUR_MS, throttle } from './protocol.ts';
import { refundRoutes } from './refund-routes.ts';
import { initialState, type State } from './state.ts';
import { writeRoutes } from './write-routes.ts';
import { settle } from './writes.ts';

const TOKEN_HOST = 'isortagimgiris.pazarama.com';
const API_HOST = 'isortagimapi.pazarama.com';
const SCOPE = 'merchantgatewayapi.fullaccess';

const switches = type({
  '+': 'reject',
  'cargoModel?': "'platform' | 'own'",
  'refusalStatus?': '200 | 400',
  'throttleReply?': "'status' | 'envelope'",
  'cancelNeedsApproval?': 'boolean',
});

function create(context: Context): Marketplace {
  const { state, clock } = context;
  const sellers = sellerBook(state.sellers);

  function upToDate(sellerId: string) {
    settle(context);
    return sellers.get(sellerId);
  }

  function sellerOf(req: Request, host: string): string | undefined {
    if (host === TOKEN_HOST) {
      const { user, password } = basicAuthOf(req) ?? {};
      return user && sellers.active(user)?.secret === password ? user : undefined;
    }
    const token = state.tokens.get(/^Bearer (\S+)$/.exec(req.get('authorization') ?? '')?.[1] ?? '');
    return token && token.expiresAt > clock.now() ? sellers.active(token.sellerId)?.id : undefined;
  }

  const issueToken: RequestHandler = (req, res) => {
    const sellerId = sellerOf(req, TOKEN_HOST);
    if (!sellerId || req.body?.grant_type !== 'client_credentials' || req.body.scope !== SCOPE) {
      throw new Refusal(400, failure('Token bulunamadı veya geçersiz', 'invalid_token'));
    }
    for (const [token, { expiresAt }] of state.tokens) {
      if (expiresAt > clock.now()) break;
      state.tokens.delete(token);
    }
    const accessToken = randomUUID();
    state.tokens.set(accessToken, { sellerId, expiresAt: clock.now() + HOUR_MS });
    res.json(envelope({ accessToken, expiresIn: HOUR_MS / 1000, tokenType: 'Bearer', scope: SCOPE }));
  };

  const authenticate: RequestHandler = (req, res, next) => {
    const sellerId = sellerOf(req, API_HOST);
    if (!sellerId) {
      res.set('www-authenticate', req.get('authorization') ? 'Bearer error="invalid_token"' : 'Bearer');
      return void res.status(401).end();
    }
    res.locals.seller = upToDate(sellerId);
    next();
  };

  const login = Router().post('/connect/token', express.urlencoded(), issueToken);
  const gateway = Router()
    .use(authenticate, express.json({ limit: '30mb' }))
    .use(lookupRoutes, writeRoutes(context), productRoutes(context), orderRoutes(context), refundRoutes)
    .use(answerDeclined);

  return {
    ...sellers.controls,
    servesHost: (host) => host === TOKEN_HOST || host === API_HOST,
    api: Router()
      .use((req, res, next) => (res.locals.host === TOKEN_HOST ? login : gateway)(req, res, next))
      .use(answerRefusal),
    control: switchControl(sellers.get, switches),
    sellerOf,
    throttle: (req, res) => throttle(sellers.active(sellerOf(req, res.locals.host)), res),

    createSeller({ commissionPct }) {
      const clientId = randomUUID().replaceAll('-', '');
      const clientSecret = randomUUID().replaceAll('-', '');
      state.sellers.set(clientId, {
        id: clientId,
        revoked: false,
        secret: clientSecret,
        commissionPct,
        switches: { cargoModel: 'platform', refusalStatus: 200, throttleReply: 'status', cancelNeedsApproval: false },
        approved: new Map(),
        unapproved: new Map(),
        batches: new Map(),
        orders: new Map(),
        refunds: { cancel: new Map(), return: new Map() },
      });
      return { id: clientId, keys: { clientId, clientSecret } };
    },
    listings: (sellerId) =>
      [...upToDate(sellerId).approved.values()]
        .filter(({ closed }) => !closed)
        .map(({ content, stockCode, salePrice, stock }) => ({
          barcode: content.code,
          sku: stockCode,
          title: content.name,
          price: toLiraText(salePrice),
          stock,
        })),
    editListing(sellerId, barcode, { price, stock, deleted }) {
      const { approved } = upToDate(sellerId);
      const product = found(approved.get(barcode), `listing ${barcode}`);
      if (price !== undefined) Object.assign(product, { salePrice: toKurus(price), listPrice: toKurus(price) });
      product.stock = stock ?? product.stock;
      if (deleted) approved.delete(barcode);
    },
    placeOrder: (sellerId, order) => ({ number: String(placeOrder(context, upToDate(sellerId), order).number) }),
    orders: (sellerId) => [...sellers.get(sellerId).orders.values()].map(summarise),
    actOnOrder(sellerId, number, { action, lines }) {
      const seller = upToDate(sellerId);
      actOnOrder(context, seller, found(seller.orders.get(Number(number)), `order ${number}`), action, lines);
    },
  };
}

export const pazarama: Definition<State> = { initialState, create };
