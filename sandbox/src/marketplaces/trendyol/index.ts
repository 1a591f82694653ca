import { randomBytes } from 'node:crypto';
import { type } from 'arktype';
import express, { type RequestHandler, Router } from 'express';
import { readControlBody } from '../../control.ts';
import type { Definition } from '../../simulator.ts';
import { answerRefusal } from '../common/http.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { emptyPackageStore } from '../common/packages.ts';
import { found, sellerBook } from '../common/sellers.ts';
import { batchRoutes, batchRunner } from './batches.ts';
import { buyboxRoutes, rivalControl } from './buybox.ts';
import { claimRoutes } from './claims.ts';
import { createGate, refusal, tooManyRequests } from './gate.ts';
import { listingRoutes } from './listings.ts';
import { deskOf, orderRoutes } from './orders.ts';
import { removeProduct } from './products.ts';
import { referenceRoutes } from './reference.ts';
import { initialState, listedProduct, type Seller, type State } from './state.ts';
import { redeliver, webhookRoutes } from './webhooks.ts';

const RETIRED_PATHS = /^\/(sapigw\/|integration\/(product\/sellers\/\d+\/products|order\/sellers\/\d+\/orders)$)/;
const discount = type({ amount: 'number >= 0 | string.numeric' });

const requireUserAgent: RequestHandler = (req, _res, next) => {
  const isWellFormed = /^\d+ - [A-Za-z0-9]{1,30}$/.test(req.get('user-agent') ?? '');
  next(isWellFormed ? undefined : refusal(403, 'forbidden', 'User-Agent bilgisi eksik veya hatalı'));
};

const refuseUnknownPath: RequestHandler = (req) => {
  if (RETIRED_PATHS.test(req.path)) throw refusal(426, 'upgrade.required', 'Bu servis kullanımdan kaldırıldı');
  throw refusal(403, 'forbidden', 'Servis bulunamadı');
};

function openShop(state: State, commissionPct: number) {
  const id = String(100_001 + state.sellers.size);
  const [apiKey, apiSecret] = [randomBytes(10).toString('hex'), randomBytes(10).toString('hex')];
  state.sellerIdOfKey.set(apiKey, id);
  state.sellers.set(id, {
    id,
    revoked: false,
    apiSecret,
    commissionPct,
    discountPerLine: 0n,
    products: new Map(),
    unapproved: new Set(),
    contents: new Map(),
    contentIds: new Map(),
    queue: [],
    reviews: [],
    batches: new Map(),
    recentBodies: new Map(),
    store: emptyPackageStore(),
    labelled: new Set(),
    webhooks: new Map(),
    announced: new Map(),
    redeliveries: [],
  });
  return { id, keys: { sellerId: id, apiKey, apiSecret } };
}

export const trendyol: Definition<State> = {
  initialState,
  create(context) {
    const { state, clock } = context;
    const book = sellerBook(state.sellers);
    const runBatches = batchRunner(context);
    function catchUp(seller: Seller): Seller {
      runBatches(seller);
      redeliver(clock, seller);
      return seller;
    }
    const current = (id: string) => catchUp(book.get(id));
    const gate = createGate(context, catchUp);
    const routes = [
      referenceRoutes(gate),
      batchRoutes(context, gate),
      listingRoutes(gate),
      buyboxRoutes(state, gate, catchUp),
      orderRoutes(context, gate),
      claimRoutes(clock, gate),
      webhookRoutes(gate),
    ];

    return {
      ...book.controls,
      servesHost: (host) => host === 'apigw.trendyol.com' || host === 'api.trendyol.com',
      api: Router()
        .use(requireUserAgent, express.json({ limit: '50mb' }))
        .use('/integration', routes)
        .use(refuseUnknownPath, answerRefusal),
      // The discount is the seller's own campaign: it comes off each line of the orders that follow.
      control: rivalControl(state).put('/sellers/:id/discount', (req, res) => {
        book.get(req.params.id).discountPerLine = toKurus(readControlBody(discount, req.body).amount);
        res.json({});
      }),
      sellerOf: gate.sellerOf,
      throttle: (req, res) => void res.status(429).json(tooManyRequests(req).body),
      createSeller: ({ commissionPct }) => openShop(state, commissionPct),
      listings: (id) =>
        [...current(id).contents.values()]
          .flat()
          .filter(({ archivedAt }) => archivedAt === null)
          .map(({ barcode, stockCode, title, salePrice, stock }) => ({
            barcode,
            sku: stockCode,
            title,
            price: toLiraText(salePrice),
            stock,
          })),
      editListing(id, barcode, { price, stock, deleted }) {
        const seller = current(id);
        const product = found(listedProduct(seller, barcode), `listing ${barcode}`);
        if (price) product.salePrice = product.listPrice = toKurus(price);
        product.stock = stock ?? product.stock;
        product.modifiedAt = clock.now();
        if (deleted) removeProduct(seller, product);
      },
      placeOrder(id, order) {
        const seller = current(id);
        return deskOf(context, seller).place(order, String(11_900_000_000 + ++state.lastId), seller.discountPerLine);
      },
      orders: (id) => deskOf(context, current(id)).summaries(),
      actOnOrder: (id, number, act) => deskOf(context, current(id)).act(number, act),
    };
  },
};
