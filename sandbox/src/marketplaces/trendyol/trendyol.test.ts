import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { openShop } from '../common/testing.ts';

const OFFERS = 'inventory/sellers/~/products/price-and-inventory';

async function open() {
  const shop = await openShop('trendyol');
  onTestFinished(shop[Symbol.asyncDispose]);
  const { sellerId, apiKey, apiSecret } = shop.keys;
  const keys = {
    authorization: `Basic ${btoa(`${apiKey}:${apiSecret}`)}`,
    'user-agent': `${sellerId} - SelfIntegration`,
  };
  const call = (method, path, body?, headers = {}) =>
    shop.send(method, `apigw.trendyol.com/integration/${path.replace('~', sellerId)}`, body, { ...keys, ...headers });
  const get = async (path) => (await call('GET', path)).body;
  const categoryId = (await get('product/product-categories')).categories[0].subCategories[0].id;
  const [colour, origin] = (await get(`product/categories/${categoryId}/attributes`)).categoryAttributes;
  const [country] = (await get(`product/categories/${categoryId}/attributes/${origin.attribute.id}/values`)).content;
  const [brand] = await get('product/brands/by-name?name=Lodos');
  const item = (barcode, changes = {}) => ({
    ...{ barcode, stockCode: barcode, productMainId: 'KUPA', title: 'Kupa', description: 'Seramik', categoryId },
    ...{ brandId: brand.id, quantity: 9, dimensionalWeight: 1, listPrice: 100, salePrice: 100, vatRate: 20 },
    images: [{ url: 'https://img.example/kupa.jpg' }],
    attributes: [
      { attributeId: colour.attribute.id, customAttributeValue: 'Mor' },
      { attributeId: origin.attribute.id, attributeValueId: country.attributeValueId },
    ],
    ...changes,
  });
  async function write(path, items) {
    const { batchRequestId } = (await call('POST', path, { items })).body;
    await shop.advance(QUEUE_DELAY_MS);
    return get(`product/sellers/~/products/batch-requests/${batchRequestId}`);
  }
  const create = (items) => write('product/sellers/~/v2/products', items);
  async function list(...barcodes) {
    await create(barcodes.map((barcode) => item(barcode)));
    await shop.advance(REVIEW_DELAY_MS);
  }
  const order = async (lines, more = {}) => (await shop.control('POST', 'orders', { lines, ...more })).body.number;
  return { ...shop, call, get, item, write, create, list, order };
}

test('bad keys, a bad User-Agent, retired paths and bursts are refused', async () => {
  const { call, control } = await open();
  const approved = 'product/sellers/~/products/approved';
  expect((await call('GET', approved, undefined, { 'user-agent': 'node' })).status).toBe(403);
  expect((await call('GET', approved.replace('~', '7'))).status).toBe(401);
  expect((await call('GET', `${approved}?size=101`)).status).toBe(400);
  expect((await call('GET', 'order/sellers/~/orders')).status).toBe(426);
  const reads = await Promise.all(Array.from({ length: 31 }, () => call('GET', 'order/sellers/~/orders/stream')));
  expect(reads.filter(({ status }) => status === 429)).toHaveLength(1);
  await control('DELETE', 'keys');
  expect((await call('GET', approved)).body.exception).toBe('TrendyolAuthorizationException');
});

test('a product passes the queue and the review before its price can change', async () => {
  const { call, get, item, create, write, advance, control } = await open();
  const created = await create([item('A 1'), item('B', { title: 'Yasaklı kupa' }), item('C', { attributes: [] })]);
  expect(created.items.map(({ status }) => status)).toEqual(['SUCCESS', 'SUCCESS', 'FAILED']);
  expect((await write(OFFERS, [{ barcode: 'A1', quantity: 1 }])).failedItemCount).toBe(1);
  await advance(REVIEW_DELAY_MS);
  expect((await get('product/sellers/~/products/unapproved')).content).toMatchObject([
    { barcode: 'B', rejectReasonDetails: [{}] },
  ]);
  expect((await create([item('A1')])).items[0].failureReasons[0]).toMatch(/^Aynı barkodlu/);

  const items = [{ barcode: 'A1', quantity: 3, salePrice: 89.9, listPrice: 99 }];
  expect(await write(OFFERS, items)).not.toHaveProperty('status');
  expect((await call('POST', OFFERS, { items })).body.errors[0].message).toMatch(/^15 dakika/);
  expect((await write(OFFERS, [{ barcode: 'A1', quantity: 20_001 }])).failedItemCount).toBe(1);
  expect((await control('GET', 'listings')).body.items).toMatchObject([{ barcode: 'A1', price: '89.90', stock: 3 }]);
  expect((await get('product/sellers/~/products/approved')).content[0].variants[0].stock.quantity).toBe(3);
  await advance(4 * 3_600_000);
  expect((await get(`product/sellers/~/products/batch-requests/${created.batchRequestId}`)).items).toEqual([]);
});

test('the cheapest offer holds the buybox, unless a dearer rival is made to win', async () => {
  const { call, list, send } = await open();
  await list('A');
  async function against(rival) {
    await send('PUT', 'control/trendyol/rivals/A', rival);
    return (await call('POST', 'product/sellers/~/products/buybox-information', { barcodes: ['A', 'X'] })).body
      .buyboxInfo;
  }
  expect(await against({ price: '95.50' })).toMatchObject([{ buyboxOrder: 2, buyboxPrice: 95.5 }]);
  expect(await against({ price: 120, wins: true })).toMatchObject([{ buyboxOrder: 2, buyboxPrice: 120 }]);
  expect(await against({ price: null })).toMatchObject([{ buyboxOrder: 1, secondBuyboxPrice: null }]);
});

test('a partial cancel retires the package, and a return accepts itself after two days', async () => {
  const { call, get, list, order, control, advance } = await open();
  await list('A');
  await control('PUT', 'discount', { amount: '20.01' });
  const number = await order([{ barcode: 'A', qty: 2 }]);
  const [parent] = (await get('order/sellers/~/orders/stream')).content;
  expect(parent.orderDate - parent.lastModifiedDate).toBe(3 * 3_600_000);
  expect(parent.lines[0].discountDetails.map(({ lineItemPrice }) => lineItemPrice)).toEqual([89.99, 90]);
  const picking = { status: 'Picking', lines: [{ lineId: parent.lines[0].lineId, quantity: 2 }] };
  expect((await call('PUT', `order/sellers/~/shipment-packages/${parent.shipmentPackageId}`, picking)).status).toBe(
    200,
  );

  await control('POST', `orders/${number}`, { action: 'cancel', lines: [{ barcode: 'A', qty: 1 }] });
  const first = await get('order/sellers/~/orders/stream?size=1');
  expect(first.content).toMatchObject([{ createdBy: 'cancel', originPackageIds: [parent.shipmentPackageId] }]);
  expect(await get(`order/sellers/~/orders/stream?size=1&nextCursor=${first.nextCursor}`)).toMatchObject({
    content: [{ status: 'Cancelled' }],
    hasMore: false,
  });
  expect((await control('GET', 'listings')).body.items[0].stock).toBe(8);

  await control('POST', `orders/${number}`, { action: 'return' });
  expect((await call('GET', 'order/sellers/~/claims')).text).toMatch(/"cargoTrackingNumber":\d{20},/);
  await advance(49 * 3_600_000);
  expect((await control('GET', 'orders')).body.items).toMatchObject([
    { status: 'delivered', returnStatus: 'accepted' },
  ]);
});

test('webhooks arrive repeated, in both shapes and out of order', async () => {
  const { call, order, control } = await open();
  const heard = [];
  await using listener = createServer(async (req, res) => {
    const body = await json(req);
    heard.push(`${req.headers['x-api-key']} ${body.content ? `page ${body.content[0].status}` : body.status}`);
    res.setHeader('connection', 'close').end();
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const subscribe = (path) =>
    call('POST', 'webhook/sellers/~/webhooks', {
      url: `http://127.0.0.1:${listener.address().port}/${path}`,
      authenticationType: 'API_KEY',
      apiKey: 'k',
    });
  expect((await subscribe('trendyol')).status).toBe(400);
  await subscribe('orders');
  const number = await order([{ barcode: 'F', qty: 1, foreign: true }]);
  await expect.poll(() => heard, { timeout: 4000 }).toEqual(['k page Created', 'k Created']);
  await control('POST', `orders/${number}`, { action: 'ship' });
  await expect.poll(() => heard.slice(2), { timeout: 4000 }).toEqual(['k page Shipped', 'k Shipped', 'k Created']);
});
