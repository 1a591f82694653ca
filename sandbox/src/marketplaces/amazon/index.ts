import type { Definition } from '../../simulator.ts';
import { toKurus, toLiraText } from '../common/money.ts';
import { found, sellerBook, switchControl } from '../common/sellers.ts';
import { amazonHosts, tokenOf } from './api.ts';
import { barcodeOf, titleOf } from './catalog.ts';
import { workOffQueue } from './feed-processing.ts';
import { applyChange, deleteListing, isOnSale } from './listings.ts';
import { actOnOrder, listingOf, placeOrder, summaryOf, touch } from './orders.ts';
import { quotaExceeded } from './protocol.ts';
import { type AmazonState, newSeller, switchChanges, type Visit } from './seller.ts';

const orderOf = ({ seller }: Visit, number: string) => found(seller.orders.get(number), `order ${number}`);

export const amazon: Definition<AmazonState> = {
  initialState: () => ({
    sellers: new Map(),
    sellersByClientId: new Map(),
    tokens: new Map(),
    documents: new Map(),
    lastId: 0,
  }),
  create(context) {
    const { state, clock } = context;
    const book = sellerBook(state.sellers);

    function visitTo(id: string): Visit {
      const visit = { state, clock, seller: book.get(id) };
      workOffQueue(visit);
      return visit;
    }

    return {
      ...book.controls,
      ...amazonHosts(context),
      control: switchControl(book.get, switchChanges).post(
        '/sellers/:id/orders/:number/cancellation-request',
        (req, res) => {
          const visit = visitTo(req.params.id);
          const order = orderOf(visit, req.params.number);
          order.cancellationRequested = true;
          touch(visit, order);
          res.json({});
        },
      ),
      sellerOf: (req) => tokenOf(state, req)?.seller.id,
      throttle: (_req, res) => void res.status(429).json(quotaExceeded().body),
      createSeller() {
        const seller = newSeller(state.sellers.size + 1);
        const { id, clientId, clientSecret, refreshToken } = seller;
        state.sellers.set(id, seller);
        state.sellersByClientId.set(clientId, seller);
        return { id, keys: { sellerId: id, clientId, clientSecret, refreshToken } };
      },
      listings(id) {
        const visit = visitTo(id);
        return [...visit.seller.listings.values()]
          .filter((listing) => isOnSale(visit, listing))
          .map(({ asin, sku, priceKurus, stock }) => ({
            barcode: barcodeOf(asin),
            sku,
            title: titleOf(asin),
            price: toLiraText(priceKurus),
            stock,
          }));
      },
      editListing(id, barcode, { price, stock, deleted }) {
        const { seller } = visitTo(id);
        const { sku } = found(listingOf(seller, barcode), `listing ${barcode}`);
        applyChange(seller, sku, { priceKurus: price ? toKurus(price) : undefined, stock }, clock.now());
        if (deleted) deleteListing(seller, sku);
      },
      placeOrder: (id, order) => ({ number: placeOrder(visitTo(id), order).id }),
      orders: (id) => [...visitTo(id).seller.orders.values()].map(summaryOf),
      actOnOrder(id, number, { action, lines }) {
        const visit = visitTo(id);
        actOnOrder(visit, orderOf(visit, number), action, lines);
      },
    };
  },
};
