import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import express, { type Request, type RequestHandler, Router } from 'express';
import type { Definition, Marketplace } from '../../simulator.ts';
import { answerRefusal } from '../common/http.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { found, sellerBook, switchControl } from '../common/sellers.ts';
import { lookupRoutes } from './lookups.ts';
import { orderRoutes } from './order-routes.ts';
import { productRoutes } from './product-routes.ts';
import { badKey, type Context, refusal, throttle } from './protocol.ts';
import { actOnOrder, placeOrder, summarise } from './shipments.ts';
import { initialState, type State } from './state.ts';
import { settle } from './writes.ts';

/** The platform publishes no figure. Its clients keep to two calls a second. */
const CALLS_A_MINUTE = 120;

const switches = type({
  '+': 'reject',
  'cargoModel?': "'platform' | 'own'",
  'priceUnit?': "'lira' | 'kurus'",
  'failureShape?': "'object' | 'array' | 'string'",
  'staffApprovalDropsOffer?': 'boolean',
});

const keysOf = (req: Request) => Buffer.from(req.get('x-api-key') ?? '', 'base64').toString();

function create(context: Context): Marketplace {
  const { state } = context;
  const sellers = sellerBook(state.sellers);
  const sellerOf = (req: Request) => sellers.active(state.sellerIdOfKeys.get(keysOf(req)))?.id;

  function vendor(sellerId: string) {
    settle(context);
    return sellers.get(sellerId);
  }

  const admit: RequestHandler = (req, res, next) => {
    if (!/^[!-~]+:[!-~]+$/.test(keysOf(req))) throw refusal('VENDOR_TOKEN_NOT_FORMATED', 401);
    const sellerId = sellerOf(req);
    if (!sellerId) throw badKey();
    const waitMs = context.overQuota(sellerId, CALLS_A_MINUTE, 60_000);
    if (waitMs) return throttle(res, waitMs);
    res.locals.seller = vendor(sellerId);
    next();
  };

  return {
    ...sellers.controls,
    servesHost: (host) => host === 'merchantapi.idefix.com',
    api: Router()
      .use(['/pim', '/oms'], admit, express.json({ limit: '30mb' }))
      .use('/pim', lookupRoutes, productRoutes(context))
      .use('/oms', orderRoutes(context))
      .use((_req, res) => res.sendStatus(res.locals.seller ? 404 : 503))
      .use(answerRefusal),
    control: switchControl(vendor, switches),
    sellerOf,
    throttle: (_req, res) => throttle(res, 1000),

    createSeller({ commissionPct }) {
      const keys = { apiKey: randomUUID(), apiSecret: randomUUID(), vendorId: String(1001 + state.sellers.size) };
      state.sellerIdOfKeys.set(`${keys.apiKey}:${keys.apiSecret}`, keys.vendorId);
      state.sellers.set(keys.vendorId, {
        id: keys.vendorId,
        revoked: false,
        commissionPct,
        switches: { cargoModel: 'platform', priceUnit: 'lira', failureShape: 'object', staffApprovalDropsOffer: false },
        pool: new Map(),
        inventory: new Map(),
        batches: new Map(),
        orders: new Map(),
        shipments: new Map(),
        claims: new Map(),
      });
      return { id: keys.vendorId, keys };
    },
    listings: (sellerId) =>
      [...vendor(sellerId).inventory.values()].map(({ sent, price, stock }) => ({
        barcode: sent.barcode,
        sku: sent.vendorStockCode,
        title: sent.title,
        price: toLiraText(price ?? 0n),
        stock,
      })),
    editListing(sellerId, barcode, { price, stock, deleted }) {
      const { inventory, pool } = vendor(sellerId);
      const offer = found(inventory.get(barcode), `listing ${barcode}`);
      if (price !== undefined) offer.price = toKurus(price);
      offer.stock = stock ?? offer.stock;
      if (deleted) for (const list of [inventory, pool]) list.delete(barcode);
    },
    placeOrder: (sellerId, order) => ({ number: placeOrder(context, vendor(sellerId), order).number }),
    orders: (sellerId) => [...sellers.get(sellerId).orders.values()].map(summarise),
    actOnOrder(sellerId, number, { action, lines }) {
      const seller = vendor(sellerId);
      actOnOrder(context, seller, found(seller.orders.get(number), `order ${number}`), action, lines);
    },
  };
}

export const idefix: Definition<State> = { initialState, create };
