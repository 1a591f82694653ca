import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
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

  // The first worker has found that 15 still fill the cap, and the second is left with the change to 12.
  const write = await hold('select from listings where product_id = $1 for no key update', [scarce.id]);
  await publishStep.release();
  await write.untilAwaitedBy(1);
  await editVariant(world, plenty, { stock: 12 });
  await write.release();

  await shop.untilOffer(scarce, { stock: 0 });
  await shop.untilOffer(plenty, { stock: 2 });
});
