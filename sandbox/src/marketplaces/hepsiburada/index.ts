import { randomBytes, randomUUID } from 'node:crypto';
import { type } from 'arktype';
import express, { Router } from 'express';
import { readControlBody } from '../../control.ts';
import type { Definition } from '../../simulator.ts';
import { answerRefusal, basicAuthOf } from '../common/http.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { found, sellerBook } from '../common/sellers.ts';
import { catalogRoutes } from './catalog.ts';
import { claimRoutes } from './claims.ts';
import { admit, HOSTS, INTEGRATOR_NAME, throttle } from './gate.ts';
import { listingRoutes, runUploads } from './listings.ts';
import { orderDesk, summaryOf } from './order-desk.ts';
import { feedRoutes } from './order-feeds.ts';
import { packingRoutes } from './packing.ts';
import { pageFor, runCatalog } from './review.ts';
import { initialState, isOpen, listingOfBarcode, type Seller, type State } from './state.ts';

const existingPage = type({ title: "string = 'Katalogdaki Ürün'", brand: "string = 'Markasız'" });

function openShop(state: State, commissionPct: number) {
  const [id, serviceKey] = [randomUUID(), randomBytes(6).toString('hex')];
  state.sellers.set(id, {
    id,
    revoked: false,
    serviceKey,
    commissionPct,
    products: new Map(),
    imports: new Map(),
    importQueue: [],
    reviews: [],
    listings: new Map(),
    uploads: new Map(),
    uploadQueue: [],
    uploadedRows: [],
    orders: new Map(),
    lines: new Map(),
    lineFeeds: { unpaid: new Set(), open: new Set(), packed: new Set(), cancelled: new Set() },
    parcels: new Map(),
    parcelFeeds: { packed: new Set(), shipped: new Set(), delivered: new Set(), unpacked: new Set() },
    claims: new Map(),
  });
  return { id, keys: { merchantId: id, serviceKey, integratorName: INTEGRATOR_NAME } };
}

export const hepsiburada: Definition<State> = {
  initialState,
  create(context) {
    const { state } = context;
    const book = sellerBook(state.sellers);
    function catchUp(seller: Seller): Seller {
      runCatalog(context, seller);
      runUploads(context, seller);
      return seller;
    }
    const current = (id: string) => catchUp(book.get(id));
    const routesOfHost = new Map([
      [HOSTS.catalog, catalogRoutes(context)],
      [HOSTS.listing, listingRoutes(context, catchUp)],
      [HOSTS.oms, Router().use(feedRoutes(), packingRoutes(context), claimRoutes(context.clock))],
    ]);

    return {
      ...book.controls,
      servesHost: (host) => routesOfHost.has(host),
      api: Router()
        .use(admit(context, catchUp), express.json({ limit: '5mb' }))
        .use((req, res, next) => routesOfHost.get(res.locals.host)?.(req, res, next))
        .use(answerRefusal),
      // Gives a barcode a page, as another seller's product would, so that importing it ends in PRE_MATCHED.
      control: Router().put('/catalog/:barcode', (req, res) => {
        res.json(pageFor(state, { ...readControlBody(existingPage, req.body), barcode: req.params.barcode }));
      }),
      sellerOf: (req) => state.sellers.get(basicAuthOf(req)?.user ?? '')?.id,
      throttle,
      createSeller: ({ commissionPct }) => openShop(state, commissionPct),
      listings: (id) =>
        [...current(id).listings.values()].filter(isOpen).map(({ product, price, stock }) => ({
          barcode: product.barcode,
          sku: product.merchantSku,
          title: product.title,
          price: toLiraText(price),
          stock,
        })),
      editListing(id, barcode, { price, stock, deleted }) {
        const seller = current(id);
        const listing = found(listingOfBarcode(state, seller, barcode), `listing ${barcode}`);
        if (price) Object.assign(listing, { price: toKurus(price), lockedPrice: null });
        listing.stock = stock ?? listing.stock;
        if (!deleted) return;
        seller.listings.delete(listing.hbSku);
        seller.products.delete(listing.product.merchantSku);
      },
      placeOrder: (id, order) => orderDesk(context, current(id)).place(order),
      orders: (id) => [...current(id).orders.values()].map(summaryOf),
      actOnOrder: (id, number, act) => orderDesk(context, current(id)).act(number, act),
    };
  },
};
