import { randomBytes, randomUUID } from 'node:crypto';
import { Router } from 'express';
import type { Definition } from '../../simulator.ts';
import { answerRefusal } from '../common/http.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { emptyPackageStore } from '../common/packages.ts';
import { found, sellerBook } from '../common/sellers.ts';
import { categoryRoutes } from './categories.ts';
import { createGate } from './gate.ts';
import { deskOf, orderRoutes, TOO_MANY_CALLS } from './orders.ts';
import { soapRoutes } from './soap.ts';
import { activeProduct, initialState, removeProduct, SHIPMENT_TEMPLATE, type State } from './state.ts';
import { productRoutes, taskRunner } from './tasks.ts';

const UNKNOWN_PATH_PAGE = '<html><body><h1>Application is not available</h1></body></html>';

function openShop(state: State, commissionPct: number) {
  const id = String(9_000_001 + state.sellers.size);
  const [appKey, appSecret] = [randomUUID(), randomBytes(8).toString('hex')];
  state.sellerIdOfKey.set(appKey, id);
  state.sellers.set(id, {
    id,
    revoked: false,
    appSecret,
    commissionPct,
    products: new Map(),
    productOfBarcode: new Map(),
    tasks: new Map(),
    queue: [],
    reviews: [],
    createdRows: [],
    store: emptyPackageStore(),
  });
  return { id, keys: { appKey, appSecret, shipmentTemplate: SHIPMENT_TEMPLATE } };
}

export const n11: Definition<State> = {
  initialState,
  create(context) {
    const { state } = context;
    const book = sellerBook(state.sellers);
    const catchUp = taskRunner(context);
    const current = (id: string) => catchUp(book.get(id));
    const gate = createGate(state, catchUp);

    return {
      ...book.controls,
      servesHost: (host) => host === 'api.n11.com',
      api: Router()
        .use('/cdn', gate.cdn, categoryRoutes())
        .use('/ms', gate.ms, productRoutes(context))
        .use('/rest', gate.rest, orderRoutes(context))
        .use('/ws', soapRoutes(context, gate))
        .use((_req, res) => res.status(503).send(UNKNOWN_PATH_PAGE))
        .use(answerRefusal),
      sellerOf: (req) => state.sellerIdOfKey.get(req.get('appkey') ?? ''),
      throttle: (_req, res) => void res.status(429).json(TOO_MANY_CALLS),
      createSeller: ({ commissionPct }) => openShop(state, commissionPct),
      listings: (id) =>
        [...current(id).products.values()]
          .filter(({ status }) => status === 'Active')
          .map((product) => ({
            barcode: product.barcode,
            sku: product.stockCode,
            title: product.title,
            price: toLiraText(product.salePrice),
            stock: product.stock,
          })),
      editListing(id, barcode, edit) {
        const seller = current(id);
        const product = found(activeProduct(seller, barcode), `listing ${barcode}`);
        if (edit.deleted) removeProduct(seller, product);
        if (edit.price) product.salePrice = product.listPrice = toKurus(edit.price);
        product.stock = edit.stock ?? product.stock;
      },
      placeOrder: (id, order) => deskOf(context, current(id)).place(order, String(204_000_000_000 + ++state.lastId)),
      orders: (id) => deskOf(context, current(id)).summaries(),
      actOnOrder: (id, number, act) => deskOf(context, current(id)).act(number, act),
    };
  },
};
