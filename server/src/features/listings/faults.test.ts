import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readyProduct } from '../../../test/support/ready-products.ts';
import { editVariant, openShop } from '../../../test/support/selling.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { rowsOf } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';

const world = await startWorld({ platformTimeoutMs: 3000 });
const CREATE = 'POST .*/v2/products';
const OFFERS = 'price-and-inventory';

async function readyToPublish() {
  const shop = await openShop(world);
  const product = await readyProduct(world);
  await shop.setPrice(product, '400.00');
  return { shop, product };
}

async function expectExactly(shop, product, offer) {
  await shop.untilListing(product, { state: 'live', inSync: true, ...offer });
  await shop.untilOffer(product, offer);
  expect(await shop.seller.listings()).toHaveLength(1);
}

test.concurrent.for([
  ['timed out but arrived', 'hang-after'],
  ['timed out and never arrived', 'hang'],
])('a create that %s fails its item, and still ends as one listing', async ([, fault]) => {
  const { shop, product } = await readyToPublish();
  await shop.seller.fault(fault, { match: CREATE });
  expect(await shop.publish([product])).toMatchObject({ status: 'failed', problems: [{ reason: 'platform_timeout' }] });
  await expectExactly(shop, product, { price: '400.00', stock: 10 });
});

test.concurrent.for([
  ['a lost batch result', 'lose-batch', {}],
  ['a 429', 'throttle', { times: 4, match: `${CREATE}|${OFFERS}` }],
])('%s delays a create, an update and a zero, and changes nothing else', async ([, fault, options]) => {
  const { shop, product } = await readyToPublish();
  await shop.seller.fault(fault, options);
  expect(await shop.publish([product])).toMatchObject({ status: 'done', done: 1 });
  await expectExactly(shop, product, { price: '400.00', stock: 10 });
  for (const stock of [4, 0]) {
    await shop.seller.fault(fault, options);
    await editVariant(world, product, { stock });
    await expectExactly(shop, product, { price: '400.00', stock });
  }
});

test.concurrent('stock that goes 0, 5, 0, 5 arrives although the platform refuses a repeated request', async () => {
  const shop = await openShop(world);
  const product = await shop.sell();
  for (const stock of [0, 5, 0, 5]) {
    await editVariant(world, product, { stock });
    await expectExactly(shop, product, { stock });
  }
});

test.concurrent('a sell-out overtakes a write in flight, and still ends at 0 when that write lands later', async () => {
  const shop = await openShop(world);
  const product = await shop.sell();
  await shop.seller.fault('slow', { match: OFFERS, delayMs: 2000 });
  const offerCalls = async () => Object.entries(await shop.seller.calls()).find(([call]) => call.includes(OFFERS))?.[1];
  await editVariant(world, product, { stock: 8 });
  await eventually(async () => expect(await offerCalls()).toBe(1));

  await editVariant(world, product, { stock: 0 });
  await expectExactly(shop, product, { stock: 0 });
  expect(await offerCalls()).toBeGreaterThan(2);
});

test.concurrent('what a killed process held, a turn and a write in flight, is taken over', async () => {
  const shop = await openShop(world);
  const product = await shop.sell();
  await sql`
    with held as (
      update listing_turns set lease = new_id(), leased_until = now() + interval '1 second'
      where integration_id = ${shop.integrationId}),
    sending as (update listings set batch_id = id where integration_id = ${shop.integrationId} returning id)
    insert into listing_batches (id, integration_id, kind, listing_ids, check_at)
    select id, ${shop.integrationId}, 'update', array[id], now() + interval '1 second' from sending`.execute(
    world.ctx.db,
  );
  await editVariant(world, product, { stock: 3 });
  await expectExactly(shop, product, { stock: 3 });
});

test('a create that hangs does not hold up a zero on the same connection', async () => {
  const shop = await openShop(world);
  const [onSale, next] = [await shop.sell(), await readyProduct(world)];
  const { promise, resolve } = Promise.withResolvers();
  const create = vi.spyOn(connectors.trendyol, 'createListings').mockReturnValueOnce(promise);
  onTestFinished(() => create.mockRestore());
  await shop.setPrice(next, '400.00');
  const job = shop.publish([next]);
  await eventually(() => expect(create).toHaveBeenCalled());

  await editVariant(world, onSale, { stock: 0 });
  await shop.untilOffer(onSale, { stock: 0 }).finally(() => resolve({ results: [] }));
  expect(await job).toMatchObject({ done: 1 });
});

test('a price that reads back wrong takes the listing off sale, with a notice, until the price stands', async () => {
  const shop = await openShop(world, 'woocommerce');
  const product = await shop.sell();
  const { updateOffers } = connectors.woocommerce;
  const ignoringPrices = vi
    .spyOn(connectors.woocommerce, 'updateOffers')
    .mockImplementation(async (remote, offers) =>
      offers[0].changed.price ? { results: [{ sku: offers[0].sku, outcome: 'unsure' }] } : updateOffers(remote, offers),
    );
  onTestFinished(() => ignoringPrices.mockRestore());

  await shop.setPrice(product, '450.00');
  await shop.untilListing(product, { state: 'paused', reason: 'price_mismatch' });
  await shop.untilOffer(product, { price: '400.00', stock: 0 });
  const notices = sql`select kind from notifications where user_id = ${shop.reseller.id}`;
  await eventually(async () => expect(await rowsOf(world.ctx, notices)).toEqual([{ kind: 'listings_paused' }]));

  ignoringPrices.mockRestore();
  await shop.setPrice(product, '460.00');
  await expectExactly(shop, product, { price: '460.00', stock: 10 });
});
