import { expect } from 'vitest';
import { retire } from '../../src/features/connections/remove.ts';
import { findConnection } from '../../src/features/integrations/index.ts';
import { transaction } from '../../src/infra/context.ts';
import { allItems } from './client.ts';
import { openShop } from './selling.ts';
import { eventually } from './world.ts';

/** A line of a buyer's order, for the product's first variant. */
export const lineOf = (product, qty = 1) => ({ barcode: product.variants[0].barcode, qty });
export const FOREIGN_LINE = { barcode: '8690000099996', qty: 1, foreign: true };

/**
 * `openShop`, with 1,000 on the balance unless given, and the steps of following its orders. Hold it with `await using`
 * in a file of many shops: each is polled several times a second until it is removed.
 */
export async function openSellingShop(world, platform = 'trendyol', options = {}) {
  const shop = await openShop(world, platform, { balance: '1000', ...options });
  const { reseller, seller } = shop;
  const params = { platform };
  const orders = () => allItems(reseller.api, 'GET /orders');
  const connection = () => reseller.api('GET /integrations/{platform}', { params });

  /** Waits until the platform's order is exactly one order of ours that reads so, and answers it. */
  const untilOrder = (number, expected = {}) =>
    eventually(async () => {
      const found = (await orders()).filter(({ platformNumber }) => platformNumber === number);
      expect(found).toHaveLength(1);
      const order = await reseller.readOrder(found[0]);
      expect(order).toMatchObject(expected);
      return order;
    });

  return {
    ...{ ...shop, params, orders, connection, untilOrder },
    untilRemoteOrder: (number, expected) =>
      eventually(async () => expect(await seller.order(number)).toMatchObject(expected)),
    /** Buys on the platform, and answers our order once it reads so. */
    imported: async (lines, expected = { status: 'new' }, rest = {}) =>
      untilOrder(await seller.buy(lines, rest), expected),
    cancel: ({ id }) => reseller.api('POST /orders/{id}/cancel', { params: { id } }),
    /** Runs a Sync to its end, so that everything the platform holds has been read. */
    async sync() {
      const started = await reseller.api('POST /integrations/{platform}/sync', { params });
      expect(started.status).toBe('syncing');
      await eventually(async () => expect((await connection()).status).toBe('ok'));
    },
    [Symbol.asyncDispose]: () =>
      transaction(world.ctx, async (tx) => {
        const open = await findConnection(tx, reseller.id, platform);
        if (open) await retire(tx, open);
      }),
    notices: async () => (await allItems(reseller.api, 'GET /notifications')).map(({ kind }) => kind),
  };
}
