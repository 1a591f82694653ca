import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import express, { type Request, type RequestHandler, Router } from 'express';
import type { Definition, Marketplace } from '../../simulator.ts';
import { answerRefusal, Refusal } from '../common/http.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { found, sellerBook, switchControl } from '../common/sellers.ts';
import { actOnOrder, placeOrder, summarise } from './buyer.ts';
import { categoryRoutes } from './categories.ts';
import { orderRoutes } from './order-routes.ts';
import { productRoutes } from './product-routes.ts';
import { type Context, camelCaseKeys, limitMessage, refusal } from './protocol.ts';
import { initialState, isListed, type State } from './state.ts';
import { settle } from './writes.ts';

const BLOCKED_PAGE = '<html><head><title>403 Forbidden</title></head><body><h1>Access denied</h1></body></html>';

const switches = type({
  '+': 'reject',
  'cargoModel?': "'platform' | 'own'",
  'badKeyReply?': "'json' | 'empty'",
  'addressPerLine?': 'boolean',
  'street?': 'string',
  'addressBlocked?': 'boolean',
  'priceField?': "'salesPrice' | 'totalPrice'",
});

function create(context: Context): Marketplace {
  const { state } = context;
  const sellers = sellerBook(state.sellers);
  const sellerOf = (req: Request) => state.sellerIdOfKey.get(req.get('x-api-key') ?? '');

  function settled(sellerId: string) {
    settle(context);
    return sellers.get(sellerId);
  }

  const authenticate: RequestHandler = (req, res, next) => {
    const seller = state.sellers.get(sellerOf(req) ?? '');
    if (seller?.switches.addressBlocked) throw new Refusal(403, BLOCKED_PAGE);
    if (seller?.revoked && seller.switches.badKeyReply === 'empty') throw new Refusal(401, '');
    if (!seller || seller.revoked) throw refusal('Geçersiz API Key', 401);
    res.locals.seller = settled(seller.id);
    next();
  };
  const readJson = express.json({ limit: '30mb', reviver: camelCaseKeys });

  return {
    ...sellers.controls,
    servesHost: (host) => host === 'apis.ciceksepeti.com',
    api: Router()
      .use('/api/v1', authenticate, readJson, categoryRoutes, productRoutes(context), orderRoutes(context))
      .use(answerRefusal),
    control: switchControl(settled, switches),
    sellerOf,
    throttle: (_req, res) => res.status(400).json({ Message: limitMessage('farklı istekleri 5 saniyede 1', 1000) }),

    createSeller({ commissionPct }) {
      const id = String(++state.lastId);
      const apiKey = randomUUID().replaceAll('-', '');
      state.sellerIdOfKey.set(apiKey, id);
      state.sellers.set(id, {
        id,
        revoked: false,
        commissionPct,
        switches: {
          cargoModel: 'platform',
          badKeyReply: 'json',
          addressBlocked: false,
          addressPerLine: false,
          priceField: 'salesPrice',
        },
        byStockCode: new Map(),
        byBarcode: new Map(),
        batches: new Map(),
        orders: new Map(),
        orderOfLine: new Map(),
      });
      return { id, keys: { apiKey, sellerId: id } };
    },
    listings: (sellerId) =>
      [...settled(sellerId).byStockCode.values()]
        .filter(isListed)
        .map(({ barcode, stockCode, name, price, stock }) => ({
          barcode,
          sku: stockCode,
          title: name,
          price: toLiraText(price),
          stock,
        })),
    editListing(sellerId, barcode, { price, stock, deleted }) {
      const product = found(settled(sellerId).byBarcode.get(barcode), `listing ${barcode}`);
      if (price !== undefined) product.price = toKurus(price);
      product.stock = stock ?? product.stock;
      // Nothing can be deleted here, only switched off.
      if (deleted !== undefined) product.isActive = !deleted;
    },
    placeOrder: (sellerId, order) => ({ number: String(placeOrder(context, settled(sellerId), order).id) }),
    orders: (sellerId) => [...sellers.get(sellerId).orders.values()].map(summarise),
    actOnOrder(sellerId, number, { action, lines }) {
      const seller = settled(sellerId);
      actOnOrder(context, seller, found(seller.orders.get(Number(number)), `order ${number}`), action, lines);
    },
  };
}

export const ciceksepeti: Definition<State> = { initialState, create };
