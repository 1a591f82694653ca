import { Router } from 'express';
import type { Definition } from '../../simulator.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { found, sellerBook, switchControl } from '../common/sellers.ts';
import { shopifyApi } from './api.ts';
import { finishBulkOperations, STORAGE_HOST, storageHost } from './bulk.ts';
import { throttledAnswer } from './cost.ts';
import { runBulkLine } from './execute.ts';
import { actOnOrder, finishCancelJobs, orderIdOf, placeOrder, summaryOf } from './orders.ts';
import { DOMAIN_SUFFIX, deleteVariant, isOnSale, newShop, type Shop, switchChanges, type Visit } from './shop.ts';

const THROTTLE_FAULT_POINTS = 100;

export const shopify: Definition<{ shops: Map<string, Shop> }> = {
  initialState: () => ({ shops: new Map() }),
  create({ state: { shops }, clock, overQuota }) {
    const book = sellerBook(shops);
    const shopAt = (host: string) => shops.get(host.slice(0, -DOMAIN_SUFFIX.length));
    // Shopify counts cost and not calls, so it only asks whether a quota of one call ever refuses a second.
    const isMetered = [1, 2].some(() => overQuota('probe', 1, Number.MAX_SAFE_INTEGER) > 0);

    function visitTo(id: string): Visit {
      const visit = { shop: book.get(id), clock };
      finishCancelJobs(visit);
      finishBulkOperations(visit, (mutation, variables) => runBulkLine(visit, mutation, variables));
      return visit;
    }

    const storage = storageHost(shops);
    const admin = shopifyApi((host) => {
      const shop = shopAt(host);
      return shop && visitTo(shop.id);
    }, isMetered);

    return {
      ...book.controls,
      servesHost: (host) => host.endsWith(DOMAIN_SUFFIX) || host === STORAGE_HOST,
      api: Router().use((req, res, next) => (res.locals.host === STORAGE_HOST ? storage : admin)(req, res, next)),
      control: switchControl(book.get, switchChanges).get('/sellers/:id/legacy-keys', (req, res) => {
        const shop = book.get(req.params.id);
        res.json({ shopDomain: shop.id + DOMAIN_SUFFIX, accessToken: shop.legacyToken });
      }),
      sellerOf: (_req, host) => shopAt(host)?.id,
      throttle(req, res) {
        if (req.path.endsWith('/graphql.json')) res.json(throttledAnswer(THROTTLE_FAULT_POINTS, 0));
        else res.status(429).json({ errors: 'Too Many Requests' });
      },
      createSeller() {
        const shop = newShop(shops.size + 1);
        const { id, clientId, clientSecret } = shop;
        shops.set(id, shop);
        return { id, keys: { shopDomain: id + DOMAIN_SUFFIX, clientId, clientSecret } };
      },
      listings: (id) =>
        [...visitTo(id).shop.variants.values()].filter(isOnSale).map((variant) => ({
          barcode: variant.barcode ?? '',
          sku: variant.sku ?? '',
          title: variant.product.title,
          price: toLiraText(variant.priceKurus),
          stock: variant.stock,
        })),
      editListing(id, barcode, { price, stock, sku, deleted }) {
        const { shop } = visitTo(id);
        const variant = found(shop.variantsByBarcode.get(barcode), `listing ${barcode}`);
        if (price) variant.priceKurus = toKurus(price);
        variant.stock = stock ?? variant.stock;
        variant.sku = sku ?? variant.sku;
        if (deleted) deleteVariant(shop, variant);
      },
      placeOrder: (id, order) => ({ number: String(placeOrder(visitTo(id), order).serial) }),
      orders: (id) => [...visitTo(id).shop.orders.values()].map(summaryOf),
      actOnOrder(id, number, { action, lines }) {
        const visit = visitTo(id);
        const order = visit.shop.orders.get(orderIdOf(Number(number.replace('#', ''))));
        actOnOrder(visit, found(order, `order ${number}`), action, lines);
      },
    };
  },
};
