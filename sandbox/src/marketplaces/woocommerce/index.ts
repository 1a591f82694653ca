import type { Definition } from '../../simulator.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { found, sellerBook, switchControl } from '../common/sellers.ts';
import { wooCommerceApi } from './api.ts';
import { actOnOrder, placeOrder, summaryOf } from './orders.ts';
import { deleteProduct, isOnSale, nameOf, saveProduct, sellingPrice } from './products.ts';
import { DOMAIN_SUFFIX, newStore, type Store, switchChanges } from './store.ts';

export const woocommerce: Definition<{ stores: Map<string, Store> }> = {
  initialState: () => ({ stores: new Map() }),
  create({ state: { stores }, clock }) {
    const book = sellerBook(stores);
    const storeAt = (host: string) => stores.get(host.slice(0, -DOMAIN_SUFFIX.length));
    return {
      ...book.controls,
      servesHost: (host) => host.endsWith(DOMAIN_SUFFIX),
      api: wooCommerceApi(storeAt, clock),
      control: switchControl(book.get, switchChanges),
      sellerOf: (_req, host) => storeAt(host)?.id,
      // WooCommerce has no limit of its own: this is the web host speaking.
      throttle: (_req, res) => void res.status(429).send('<html><body><h1>Too Many Requests</h1></body></html>'),
      createSeller() {
        const store = newStore(stores.size + 1);
        const { id, consumerKey, consumerSecret } = store;
        stores.set(id, store);
        return { id, keys: { storeUrl: `https://${id}${DOMAIN_SUFFIX}`, consumerKey, consumerSecret } };
      },
      listings: (id) =>
        [...book.get(id).products.values()].filter(isOnSale).map((product) => ({
          barcode: product.barcode,
          sku: product.sku,
          title: nameOf(product),
          price: toLiraText(toKurus(sellingPrice(product))),
          stock: product.stock,
        })),
      editListing(id, barcode, { price, stock, sku, deleted }) {
        const store = book.get(id);
        const product = found(store.productsByBarcode.get(barcode), `listing ${barcode}`);
        // A merchant lowers a price by a sale, which outlives a change of the regular price.
        const isSale = Number(price) < Number(product.regularPrice);
        const prices = isSale ? { sale_price: price } : price && { regular_price: price, sale_price: '' };
        saveProduct(store, product, { ...prices, sku, stock_quantity: stock });
        if (deleted) deleteProduct(store, product, product.parent !== undefined);
      },
      placeOrder: (id, order) => ({ number: String(placeOrder({ store: book.get(id), clock }, order).id) }),
      orders: (id) => [...book.get(id).orders.values()].map(summaryOf),
      actOnOrder(id, number, { action, lines }) {
        const store = book.get(id);
        actOnOrder({ store, clock }, found(store.orders.get(Number(number)), `order ${number}`), action, lines);
      },
    };
  },
};
