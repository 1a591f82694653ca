import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { listingsIn } from './buyers-work.ts';
import { CHECKS } from './checks.ts';
import { QUEUES, SHORT } from './plans.ts';
import { runSoak } from './soak.ts';

/** For each check, some damage of the kind that it is there to find, and what it must then say. */
function damages(ctx, { market, receipts }) {
  const [reseller] = market.resellers;
  const [shop] = reseller.shops;
  const run = (statement) => sql.raw(statement).execute(ctx.db);
  const onAListing = async (act) => act((await listingsIn(shop))[0]);
  const editListing = (edit) => onAListing(({ barcode }) => shop.control('PATCH', `/listings/${barcode}`, edit));
  const sellUnseen = ({ barcode }) => shop.control('POST', '/orders', { lines: [{ barcode, qty: 1 }], oversell: true });
  return [
    // The servers have stopped, which is damage enough.
    ['bus', /listening processes/, () => {}],
    ['books', /sum of its entries/, () => run('update wallets set balance = balance + 1')],
    [
      'writes',
      /order of key/,
      () => run(`update orders set request_key = 'lost' where request_key = '${[...receipts.orders.keys()][0]}'`),
    ],
    ['writes', /credit of/, () => receipts.credits.push({ userId: reseller.id, amount: 1n })],
    ['writes', /price of/, () => run('update store_items set sale_price = sale_price + 1')],
    ['writes', /sold and unsold/, () => run('update variants set on_hand = on_hand + 1')],
    ['jobs', /progress of job/, () => run('update publish_parts set done = 0')],
    ['offers', /at 1\.00, not/, () => editListing({ price: '1.00' })],
    ['sales', /is 0 orders/, () => onAListing(sellUnseen)],
    ['listings', /is 0, not 1/, () => editListing({ deleted: true })],
  ];
}

test.concurrent.for(QUEUES)('on the %s queue, nothing is lost or doubled under any fault', async (queue) => {
  const missed = [];
  async function afterwards(ctx, scene) {
    for (const [check, complaint, damage] of damages(ctx, scene)) {
      await damage();
      if (!complaint.test((await CHECKS[check](ctx, scene)).join('\n'))) missed.push(complaint);
    }
  }

  const report = await runSoak({ ...SHORT, queue, seed: 'short' }, { afterwards });

  expect(report.problems, `The logs are in ${report.folder}`).toEqual([]);
  expect(report.acknowledged.orders).toBeGreaterThan(0);
  expect(report.simulated.sales).toBeGreaterThan(0);
  expect(report.answers.unavailable).toBeGreaterThan(0);
  expect(missed, 'Damage that no check noticed').toEqual([]);
});
