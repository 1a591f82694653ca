import { describe, expect, test } from 'vitest';
import { allItems, refusal } from '../../../test/support/client.ts';
import { lineOf, openSellingShop } from '../../../test/support/marketplace-orders.ts';
import { readyProduct } from '../../../test/support/ready-products.ts';
import { newSeller } from '../../../test/support/sandbox-control.ts';
import { editVariant, openShop } from '../../../test/support/selling.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';

const world = await startWorld();
const params = { platform: 'trendyol' };
const ALWAYS = { times: 100_000 };

const save = ({ api }, body) => api('PUT /integrations/{platform}', { params, body });
const testKeys = ({ api }) => api('POST /integrations/{platform}/test', { params });
const remove = ({ api }, query?) => api('DELETE /integrations/{platform}', { params, query });
const masks = ({ keyFields }) => Object.fromEntries(keyFields.map(({ name, masked }) => [name, masked]));
const untilStatus = (shop, status) => eventually(async () => expect((await shop.connection()).status).toBe(status));

describe.concurrent('a connection', () => {
  test("check 7: wrong keys fail with the platform's message, and only their last 4 characters are shown", async () => {
    const [reseller, { keys }] = [await world.reseller(), await newSeller(world.sandboxUrl, 'trendyol')];
    const wrong = { sellerId: keys.sellerId, apiKey: 'wrong-key-1234', apiSecret: 'short' };
    expect(await save(reseller, { keys: wrong })).toMatchObject({ status: 'untested', lastError: null });
    await testKeys(reseller);

    const saved = await reseller.api('GET /integrations/{platform}', { params });
    expect(saved).toMatchObject({ status: 'failed', lastError: expect.stringContaining('Business exception') });
    expect(masks(saved)).toMatchObject({ apiKey: '1234', apiSecret: '' });
    expect(JSON.stringify(saved)).not.toMatch(/wrong-key|short/);
  });

  test('keeps the keys and terms that a save leaves out, and trims what was pasted', async () => {
    const [reseller, { keys }] = [await world.reseller(), await newSeller(world.sandboxUrl, 'trendyol')];
    await save(reseller, { keys: { ...keys, apiSecret: 'mistyped-secret' }, commissionPct: '12.5', stockCap: 7 });
    await save(reseller, { keys: { apiKey: '', apiSecret: ` ${keys.apiSecret}\n` } });
    expect(await testKeys(reseller)).toMatchObject({ status: 'ok', commissionPct: '12.5', stockCap: 7 });
    expect(await save(reseller, { commissionPct: null })).toMatchObject({ status: 'ok', commissionPct: null });
  });

  test('names each key that is missing, malformed or unknown, and saves none', async () => {
    const reseller = await world.reseller();
    const { fields } = await refusal(save(reseller, { keys: { sellerId: 'abc', apiKey: 'key', token: 'x' } }));
    expect(fields).toEqual({ 'keys.sellerId': 'invalid', 'keys.apiSecret': 'required', 'keys.token': 'unexpected' });
    expect(await refusal(testKeys(reseller))).toMatchObject({ code: 'not_connected' });
  });

  test("does not send a saved secret to another store's address", async () => {
    const { reseller } = await openShop(world, 'woocommerce');
    const moved = { params: { platform: 'woocommerce' }, body: { keys: { storeUrl: 'https://other.woo.example' } } };
    const { fields } = await refusal(reseller.api('PUT /integrations/{platform}', moved));
    expect(fields).toMatchObject({ 'keys.consumerSecret': 'required' });
  });

  test('belongs to the first member whose keys work, until they remove it', async () => {
    const [owner, early, late] = await Promise.all([1, 2, 3].map(() => world.reseller()));
    const { keys } = await newSeller(world.sandboxUrl, 'trendyol');
    for (const reseller of [early, owner]) await save(reseller, { keys });
    expect(await testKeys(owner)).toMatchObject({ status: 'ok' });
    expect(await testKeys(early)).toMatchObject({ status: 'failed', lastError: expect.stringContaining('another') });
    expect(await refusal(save(late, { keys }))).toMatchObject({ code: 'shop_taken' });

    await remove(owner);
    expect(await testKeys(early)).toMatchObject({ status: 'ok' });
  });

  test("starts afresh with another shop's keys, once they work and the old shop sells nothing", async () => {
    const shop = await openSellingShop(world, 'trendyol', { terms: { stockCap: 5 } });
    const product = await shop.sell();
    const next = await newSeller(world.sandboxUrl, 'trendyol');
    const mistyped = await refusal(save(shop.reseller, { keys: { sellerId: next.keys.sellerId } }));
    expect(mistyped).toMatchObject({ code: 'invalid_input' });
    expect(await shop.connection()).toMatchObject({ status: 'ok', listingCount: 1 });

    expect(await save(shop.reseller, { keys: next.keys })).toMatchObject({ listingCount: 0, stockCap: 5 });
    expect(await shop.seller.listings()).toMatchObject([{ stock: 0 }]);
    await shop.list([product]);
    expect(await next.listings()).toMatchObject([{ stock: 5 }]);
  });

  test('is removed after its listings are at 0 and its last sale is in, and its orders stay', async () => {
    const shop = await openSellingShop(world);
    const number = await shop.seller.buy([lineOf(await shop.sell())]);
    await remove(shop.reseller);
    await untilStatus(shop, 'none');
    expect(await shop.seller.listings()).toMatchObject([{ stock: 0 }]);
    expect(await shop.listings()).toEqual([]);
    expect(Object.values(masks(await shop.connection()))).toEqual([null, null, null]);

    await shop.cancel(await shop.untilOrder(number, { status: 'new' }));
    await shop.untilOrder(number, { flag: 'cancel_by_hand' });
  });

  test('whose platform cannot be reached is removed only by force', async () => {
    const shop = await openSellingShop(world);
    await shop.sell();
    await shop.seller.fault('html', ALWAYS);
    expect(await refusal(remove(shop.reseller))).toMatchObject({ code: 'listings_still_on_sale' });
    expect(await shop.connection()).toMatchObject({ status: 'ok', listingCount: 1 });
    expect(await remove(shop.reseller, { force: true })).toMatchObject({ status: 'none', listingCount: 0 });
  });

  test('whose keys stop working raises one notice, and catches up when they are put right', async () => {
    const shop = await openSellingShop(world);
    const { reseller, seller } = shop;
    const product = await shop.sell();
    await save(reseller, { keys: { apiSecret: 'no-longer-valid' } });
    await untilStatus(shop, 'failed');
    await shop.setPrice(product, '450.00');
    const number = await seller.buy([lineOf(product)]);
    const { lastTestAt } = await shop.connection();
    await eventually(async () => expect((await shop.connection()).lastTestAt).not.toBe(lastTestAt));
    expect((await shop.notices()).filter((kind) => kind === 'keys_failed')).toHaveLength(1);
    const failing = await allItems(world.staff.api, 'GET /admin/connections', { query: { failing: true } });
    expect(failing).toContainEqual(expect.objectContaining({ userId: reseller.id }));

    await save(reseller, { keys: seller.keys });
    await untilStatus(shop, 'ok');
    await shop.untilOrder(number, { status: 'new' });
    await shop.untilOffer(product, { price: '450.00', stock: 9 });
  });

  test('whose keys are revoked on the platform is found out by itself', async () => {
    const shop = await openSellingShop(world, 'pazarama');
    await shop.seller.revokeKeys();
    await untilStatus(shop, 'failed');
    expect(await shop.notices()).toContain('keys_failed');
  });

  test("that hangs or fails keeps no other reseller's sell-out waiting", async () => {
    const [hanging, failing, healthy] = await Promise.all([1, 2, 3].map(() => openSellingShop(world)));
    const product = await readyProduct(world);
    await Promise.all([hanging, failing, healthy].map((shop) => shop.list([product])));
    await hanging.seller.fault('hang', ALWAYS);
    await failing.seller.fault('error', ALWAYS);

    await editVariant(world, product, { stock: 0 });
    await healthy.untilOffer(product, { stock: 0 });
    // No call of the hanging shop has timed out yet, so none was waited for.
    expect(await hanging.connection()).toMatchObject({ lastError: null });
    await failing.seller.clearFaults();
    await failing.untilOffer(product, { stock: 0 });
  });
});
