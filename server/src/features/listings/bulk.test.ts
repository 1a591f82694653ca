import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readyProduct } from '../../../test/support/ready-products.ts';
import { openShop } from '../../../test/support/selling.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { rowOf, transaction } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { requestListings } from './index.ts';

const world = await startWorld();
const { ctx } = world;

const count = async (where) => (await rowOf(ctx, sql`select count(*)::integer from listings where ${where}`)).count;

test('a sell-out of more listings than one call takes reaches a shop one call at a time', async () => {
  const shop = await openShop(world, 'woocommerce');
  const variants = Array.from({ length: 60 }, (_, size) => ({
    ...{ sku: `CUP-${size}`, resellerPrice: '100.00', stock: 10 },
    options: { Boy: String(size) },
  }));
  const product = await readyProduct(world, ['woocommerce'], { variants });
  await shop.list([product]);

  const { updateOffers } = connectors.woocommerce;
  const calls = { open: 0, most: 0 };
  const updates = vi.spyOn(connectors.woocommerce, 'updateOffers').mockImplementation((...given) => {
    calls.most = Math.max(calls.most, ++calls.open);
    return updateOffers(...given).finally(() => calls.open--);
  });
  onTestFinished(() => updates.mockRestore());
  await shop.seller.fault('slow', { match: 'batch', delayMs: 1200 });
  await world.staff.api('PATCH /admin/products/{id}', { params: { id: product.id }, body: { active: false } });

  await shop.untilListing(product, { stock: 0, inSync: true });
  expect(await shop.seller.listings()).toMatchObject(variants.map(() => ({ stock: 0 })));
  expect([updates.mock.calls.map(([, offers]) => offers.length), calls.most]).toEqual([[25, 25, 10], 1]);
});

test('a change to a whole platform reaches every listing of its large and small shops', async () => {
  const shops = await Promise.all([1, 2, 3].map(() => openShop(world, 'shopify')));
  const product = await world.product();
  await sql`
    insert into variants (product_id, sku, barcode, options, reseller_price, on_hand)
    select ${product.id}, 'MANY-' || n, 'MANY-' || n, jsonb_build_object('Boy', n::text), 10000, 5
    from generate_series(1, 2100) n`.execute(ctx.db);
  for (const [index, size] of [3, 2100, 1997].entries()) {
    const { integrationId, reseller } = shops[index];
    await sql`
      insert into listings (integration_id, user_id, platform, variant_id, product_id, sku, barcode,
        state, read_at, price, stock, priced_by, break_even, is_losing, goods)
      select ${integrationId}, ${reseller.id}, 'shopify', id, product_id, sku, barcode,
        'gone', now() + interval '1 day', 40000, 5, 'rule', 0, false, ''
      from variants where product_id = ${product.id} limit ${size}`.execute(ctx.db);
  }

  await transaction(ctx, (tx) => noteOfferChange(tx, { platform: 'shopify' }));
  await eventually(async () => expect(await count(sql`withheld = 'not_in_store' and platform = 'shopify'`)).toBe(4100));
});

test('listings are created though the process that asked for them dies straight after its commit', async () => {
  const shop = await openShop(world);
  const product = await readyProduct(world);
  await shop.setPrice(product, '400.00');
  await eventually(async () => {
    const waiting = sql`select exists (table offer_changes) or exists (table offer_rescans) as has_any`;
    expect(await rowOf(ctx, waiting)).toEqual({ hasAny: false });
  });
  const target = { integrationId: shop.integrationId, userId: shop.reseller.id, platform: shop.platform };
  await transaction({ ...ctx, publish() {}, enqueue() {} }, (tx) =>
    requestListings(tx, target, 'create', [product.id]),
  );
  await shop.untilOffer(product, { price: '400.00', stock: 10 });
});

test("a platform's refusal that ends in half a character is still recorded", async () => {
  const shop = await openShop(world);
  const product = await readyProduct(world);
  const results = [{ sku: product.variants[0].sku, outcome: 'refused', reason: 'Olmaz 🙁'.slice(0, -1) }];
  const create = vi.spyOn(connectors.trendyol, 'createListings').mockResolvedValueOnce({ results });
  onTestFinished(() => create.mockRestore());
  await shop.setPrice(product, '400.00');
  expect(await shop.publish([product])).toMatchObject({ problems: [{ detail: 'Olmaz \uFFFD' }] });
});
