import { expect, test } from 'vitest';
import { openShop } from '../common/testing.ts';

const BARCODE = '8690000000012';
const OFFER = { sku: 'KUP', global_unique_id: BARCODE, regular_price: '199.90', manage_stock: true, stock_quantity: 5 };

async function openStore() {
  const shop = await openShop('woocommerce');
  const { storeUrl, consumerKey, consumerSecret } = shop.keys;
  const call = (method, path, body, secret = consumerSecret) =>
    shop.send(method, `${new URL(storeUrl).host}/wp-json/wc/v3/${path}`, body, {
      authorization: `Basic ${btoa(`${consumerKey}:${secret}`)}`,
    });
  return { ...shop, call, listings: async () => (await shop.control('GET', 'listings')).body.items };
}

test('keys are judged by secret and permission, and the store tells its currency', async () => {
  await using shop = await openStore();
  expect((await shop.call('POST', 'products/batch', {})).body).toEqual([]);
  expect((await shop.call('GET', 'orders', undefined, 'cs_wrong')).body.message).toBe('Consumer secret is invalid.');
  expect((await shop.call('POST', 'products', '{')).body.code).toBe('rest_invalid_json');
  expect((await shop.call('GET', 'orders?per_page=101')).body.code).toBe('rest_invalid_param');
  await shop.control('PUT', 'switches', { currency: 'EUR', permission: 'read' });
  expect((await shop.call('GET', 'data/currencies/current')).body.code).toBe('EUR');
  expect((await shop.call('POST', 'products/batch', {})).status).toBe(401);
});

test('a product is refused for a taken SKU, a numeric price, a bare image address or a banned name', async () => {
  await using shop = await openStore();
  const create = async (product) => (await shop.call('POST', 'products', product)).body;
  const { id } = await create(OFFER);
  expect(await create({ sku: 'kup' })).toMatchObject({ code: 'product_invalid_sku', data: { resource_id: id } });
  expect((await create({ regular_price: 5 })).code).toBe('rest_invalid_param');
  expect((await create({ images: [{ src: 'https://img.example/1' }] })).code).toContain('image_upload_error');
  expect((await create({ name: 'Yasaklı' })).code).toBe('product_not_allowed');
  expect((await create({ regular_price: '19,90' })).price).toBe('1990');
  await shop.control('PATCH', `listings/${BARCODE}`, { deleted: true });
  expect((await create(OFFER)).code).toBe('woocommerce_rest_product_not_created');
});

test('a batch fails entry by entry, and a sale price outlives a new regular price', async () => {
  await using shop = await openStore();
  const parent = (await shop.call('POST', 'products', { name: 'Kupa', type: 'variable' })).body;
  const variations = `products/${parent.id}/variations/batch`;
  const { create } = (await shop.call('POST', variations, { create: [OFFER, OFFER] })).body;
  expect(create).toMatchObject([{ sku: 'KUP' }, { id: 0, error: { code: 'product_invalid_sku' } }]);
  const change = { id: create[0].id, regular_price: 250, stock_quantity: 0 };
  expect((await shop.call('POST', 'products/batch', { update: [change] })).body.update[0].error).toBeDefined();
  expect((await shop.call('POST', variations, { update: Array(101).fill(change) })).status).toBe(413);
  await shop.control('PATCH', `listings/${BARCODE}`, { price: '150' });
  await shop.call('POST', variations, { update: [change] });
  expect(await shop.listings()).toMatchObject([{ title: 'Kupa', price: '150.00', stock: 0 }]);
});

test('a zone in a GMT bound misses orders, tracking is a note, and a cancellation restocks', async () => {
  await using shop = await openStore();
  await shop.call('POST', 'products', OFFER);
  const buy = async () => (await shop.control('POST', 'orders', { lines: [{ barcode: BARCODE, qty: 2 }] })).body.number;
  const [first, second] = [await buy(), await buy()];
  const hourAgo = new Date(Date.now() - 3_600_000).toISOString().slice(0, 19);
  const since = (bound) => shop.call('GET', `orders?modified_after=${bound}&dates_are_gmt=true&per_page=1`);
  const page = await since(hourAgo);
  expect(page.body).toMatchObject([{ status: 'processing', line_items: [{ total: '399.80', price: 199.9 }] }]);
  expect(page.headers.get('x-wp-totalpages')).toBe('2');
  expect((await since(`${hourAgo}Z`)).body).toEqual([]);

  expect((await shop.call('PUT', `orders/${first}`, { status: 'shipped' })).status).toBe(400);
  await shop.call('POST', `orders/${first}/notes`, { note: 'Aras Kargo 123', customer_note: true });
  await shop.call('PUT', `orders/${first}`, { status: 'completed' });
  await shop.call('PUT', `orders/${second}`, { status: 'cancelled' });
  const { items } = (await shop.control('GET', 'orders')).body;
  expect(items).toMatchObject([{ status: 'shipped', trackingNo: '123' }, { status: 'cancelled' }]);
  expect(await shop.listings()).toMatchObject([{ stock: 3 }]);
  await shop.control('POST', `orders/${first}`, { action: 'return', lines: [{ barcode: BARCODE, qty: 1 }] });
  const refunds = (await shop.call('GET', `orders/${first}/refunds`)).body;
  expect(refunds).toMatchObject([{ amount: '199.90', line_items: [{ quantity: -1 }] }]);
});
