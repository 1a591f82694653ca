import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readyProduct } from '../../../test/support/ready-products.ts';
import { editVariant, openShop } from '../../../test/support/selling.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { rowsOf, transaction } from '../../infra/context.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { countListingsOnSale, markOffersUnknown, syncListings, unlinkListings } from './index.ts';

const world = await startWorld();
const FLAT = { parcelFee: '0', cargoCost: '10' };

async function buyOne(shop, product) {
  await shop.seller.buy([{ barcode: product.variants[0].barcode, qty: 1 }]);
}

test.concurrent("when the last unit sells through one reseller, every other reseller's listing reads 0", async () => {
  const platforms = ['trendyol', 'trendyol', 'n11', 'shopify'];
  const shops = await Promise.all(platforms.map((platform) => openShop(world, platform, { balance: '1000' })));
  const product = await readyProduct(world, platforms, { stock: 1 });
  await Promise.all(shops.map((shop) => shop.list([product])));

  await buyOne(shops[0], product);
  for (const shop of shops) {
    await shop.untilOffer(product, { stock: 0 });
    await shop.untilListing(product, { state: 'live', reason: 'out_of_stock', stock: 0, inSync: true });
  }
});

test.concurrent('with a stock cap of 5, a listing is still on sale after ten sales, and others are not written', async () => {
  const shop = await openShop(world, 'trendyol', { balance: '5000', terms: { stockCap: 5 } });
  const other = await openShop(world, 'shopify');
  const product = await readyProduct(world, ['trendyol', 'shopify'], { stock: 500 });
  await Promise.all([shop.list([product]), other.list([product])]);
  const [before] = await other.listings(product);

  for (let sold = 1; sold <= 10; sold++) {
    await buyOne(shop, product);
    await eventually(async () => expect(await world.stockOf(product)).toBe(500 - sold));
    await shop.untilOffer(product, { stock: 5 });
  }
  expect(await other.listings(product)).toEqual([{ ...before, stock: 100 }]);
}, 90_000);

test.concurrent('a rule, removal from My Store, deactivation and a disabled account each reach the platform', async () => {
  const shop = await openShop(world);
  const product = await shop.sell();
  const setActive = (active) =>
    world.staff.api('PATCH /admin/products/{id}', { params: { id: product.id }, body: { active } });

  await shop.setRule({ value: '10' });
  await shop.untilOffer(product, { price: '440.00', stock: 10 });
  await shop.reseller.api('DELETE /store/{productId}', { params: { productId: product.id } });
  await shop.untilOffer(product, { price: '440.00', stock: 0 });
  await shop.untilListing(product, { state: 'paused', reason: 'not_in_store' });
  await shop.setPrice(product, '500.00');
  await shop.untilOffer(product, { price: '550.00', stock: 10 });
  await setActive(false);
  await shop.untilOffer(product, { stock: 0 });
  await setActive(true);
  await shop.untilOffer(product, { stock: 10 });
  await world.staff.api('PATCH /admin/users/{id}', { params: { id: shop.reseller.id }, body: { status: 'disabled' } });
  await shop.untilOffer(product, { stock: 0 });
});

test.concurrent('the floor uses the commission that the platform reports for the listing', async () => {
  const shop = await openShop(world, 'trendyol', { terms: FLAT, commissionPct: 20 });
  await shop.untilOffer(await shop.sell({ salePrice: '120.00' }), { price: '137.50' });
});

test.concurrent.for([
  ['prices_lifted', true, '305.89'],
  ['prices_losing', false, '200.00'],
])('a cost rise on three listings is one %s notification', async ([kind, lossProtection, price]) => {
  const shop = await openShop(world, 'trendyol', { terms: FLAT });
  await shop.setRule({ lossProtection });
  const products = await Promise.all([1, 2, 3].map(() => readyProduct(world)));
  await shop.list(products, '200.00');

  await Promise.all(products.map((product) => editVariant(world, product, { resellerPrice: '250.00' })));
  const notices = sql`select kind, params from notifications where user_id = ${shop.reseller.id}`;
  await eventually(async () => expect(await rowsOf(world.ctx, notices)).toEqual([{ kind, params: { listings: '3' } }]));
  for (const product of products) await shop.untilOffer(product, { price });
});

test.concurrent("an edit in the platform's own panel is put right by a read-back", async () => {
  const shop = await openShop(world);
  const product = await shop.sell();
  await shop.seller.editListing(product.variants[0].barcode, { price: '99.00', stock: 77 });
  await syncListings(world.ctx, shop.integrationId);
  await shop.untilOffer(product, { price: '400.00', stock: 10 });
});

test.concurrent('stock that the platform changed by itself is sent again, though the wanted offer is the same', async () => {
  const shop = await openShop(world, 'trendyol', { terms: { stockCap: 5 } });
  const product = await shop.sell();
  const [{ id, barcode }] = product.variants;
  await shop.seller.editListing(barcode, { stock: 4 });
  await transaction(world.ctx, (tx) => markOffersUnknown(tx, shop.integrationId, [id]));
  await shop.untilOffer(product, { stock: 5 });
});

test.concurrent('a connection that is being removed counts its listings as on sale until the platform holds 0', async () => {
  const { ctx } = world;
  const { sell, seller, listings, integrationId, reseller } = await openShop(world);
  await sell();
  expect(await countListingsOnSale(ctx, integrationId)).toBe(1);
  await transaction(ctx, async (tx) => {
    await sql`update integrations set removing_since = now() where id = ${integrationId}`.execute(tx.db);
    noteOfferChange(tx, { userId: reseller.id });
  });
  await eventually(async () => expect(await countListingsOnSale(ctx, integrationId)).toBe(0));
  expect(await seller.listings()).toMatchObject([{ stock: 0 }]);
  await transaction(ctx, (tx) => unlinkListings(tx, integrationId));
  expect(await listings()).toEqual([]);
});
