import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { readyProduct } from '../../../test/support/ready-products.ts';
import { editVariant, openShop } from '../../../test/support/selling.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { rowsOf } from '../../infra/context.ts';
import { listings } from './feature.ts';

const world = await startWorld();
const { ctx } = world;

/** Holds a lock as another transaction would. */
async function hold(statement, values = []) {
  const client = await ctx.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(statement, values);
  const waiters = sql`select from pg_stat_activity where ${client.processID} = any(pg_blocking_pids(pid))`;
  return {
    untilAwaitedBy: (count) =>
      eventually(async () => expect((await rowsOf(ctx, waiters)).length).toBeGreaterThanOrEqual(count)),
    release: () => client.query('commit'),
  };
}

test('a worker that waited while the stock buffer was raised goes by the new buffer', async () => {
  onTestFinished(listings.startWorker(ctx));
  const shop = await openShop(world, 'shopify', { terms: { stockCap: 5 } });
  const [plenty, scarce] = [await shop.sell({ stock: 15 }), await shop.sell({ stock: 10 })];

  const publishStep = await hold("select pg_advisory_xact_lock_shared(hashtext('offers'))");
  await shop.setPrice(scarce, '450.00');
  await publishStep.untilAwaitedBy(2);
  await world.staff.api('PATCH /admin/settings', { body: { stockBuffer: 10 } });
  onTestFinished(() => world.staff.api('PATCH /admin/settings', { body: { stockBuffer: 0 } }));

  // The first worker has found that 15 still fill the cap, and the second is left with the change to 12.
  const write = await hold('select from listings where product_id = $1 for no key update', [scarce.id]);
  await publishStep.release();
  await write.untilAwaitedBy(1);
  await editVariant(world, plenty, { stock: 12 });
  await write.release();

  await shop.untilOffer(scarce, { stock: 0 });
  await shop.untilOffer(plenty, { stock: 2 });
});

test('a product that is restocked while it is being dropped as sold out is created after all', async () => {
  const shop = await openShop(world);
  const product = await readyProduct(world);
  await shop.setPrice(product, '400.00');
  async function setStock(stock) {
    await editVariant(world, product, { stock });
    await shop.untilListing(product, { stock });
  }
  await shop.seller.fault('throttle', { times: 100_000, match: 'products' });
  await shop.reseller.api('POST /publish-jobs', {
    body: { mode: 'create', platforms: ['trendyol'], allMyStore: true },
  });
  await eventually(async () =>
    expect((await rowsOf(ctx, sql`select from listings where state = 'unconfirmed'`)).length).toBe(1),
  );
  await setStock(0);

  // The next try has seen that there is no stock, and now waits to prepare its drafts.
  const drafts = await hold('lock table brand_mappings');
  await shop.seller.clearFaults();
  await drafts.untilAwaitedBy(1);
  await setStock(5);
  await drafts.release();

  await shop.untilOffer(product, { stock: 5 });
});
