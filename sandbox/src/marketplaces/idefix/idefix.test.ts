import { expect, test } from 'vitest';
import { openShop } from '../common/testing.ts';

async function open() {
  const shop = await openShop('idefix');
  const callAs =
    ({ apiKey, apiSecret, vendorId }) =>
    (path, body?) =>
      shop.send(body ? 'POST' : 'GET', `merchantapi.idefix.com/${path.replace('{v}', vendorId)}`, body, {
        'x-api-key': btoa(`${apiKey}:${apiSecret}`),
      });
  const call = callAs(shop.keys);
  const categoryId = (await call('pim/product-category')).body[0].subs[0].id;
  const attributes = (await call(`pim/category-attribute/${categoryId}`)).body.categoryAttributes.map(
    ({ attributeId, attributeValues }) => ({ attributeId, attributeValueId: attributeValues[0].id }),
  );
  const brandId = (await call('pim/brand/by-name?title=Lodos')).body.id;
  const product = (barcode, changes = {}) => ({
    barcode,
    title: 'Kupa',
    productMainId: 'KUPA',
    vendorStockCode: `SKU-${barcode}`,
    brandId,
    categoryId,
    description: 'Kupa',
    inventoryQuantity: 5,
    price: 249.9,
    vatRate: 20,
    images: [{ url: 'https://img.example/kupa.jpg' }],
    attributes,
    ...changes,
  });
  async function create(products, caller = call) {
    const { batchRequestId } = (await caller('pim/pool/{v}/create', { products })).body;
    await shop.advance(30_000);
    return (await caller(`pim/pool/{v}/batch-result/${batchRequestId}`)).body.products;
  }
  const listings = async () => (await shop.control('GET', 'listings')).body.items;
  return { ...shop, callAs, call, product, create, listings };
}

test("a key opens only its own vendor's paths, at two calls a second", async () => {
  await using shop = await open();
  const refused = { status: 401, body: { message: 'VENDOR_TOKEN_NOT_EXIST' } };
  expect(await shop.callAs({ ...shop.keys, apiSecret: 'wrong' })('oms/{v}/list')).toMatchObject(refused);
  expect(await shop.call('oms/1/list')).toMatchObject(refused);
  expect((await shop.call('api/{v}/list')).status).toBe(503);
  const replies = await Promise.all(Array.from({ length: 120 }, () => shop.call('oms/{v}/list')));
  expect(Number(replies.find(({ status }) => status === 429)?.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('a new barcode goes to staff, and a known one waits for the seller to approve the match', async () => {
  await using shop = await open();
  const rival = shop.callAs((await shop.send('POST', 'control/idefix/sellers', {})).body.keys);
  const first = [shop.product('A'), shop.product('B', { title: 'Yasaklı Kupa' }), shop.product('C', { brandId: 1 })];
  expect(await shop.create(first, rival)).toMatchObject([
    { status: 'ready_for_sale' },
    { status: 'platform_declined' },
    { status: 'decline', failureReasons: { message: 'BRAND_NOT_EXIST' } },
  ]);
  await shop.control('PUT', 'switches', { failureShape: 'array' });
  expect(await shop.create([shop.product('A'), shop.product('A')])).toMatchObject([
    { status: 'waiting_vendor_approve', matchedProduct: { brand: 'Lodos' } },
    { status: 'decline', failureReasons: ['PRODUCT_POOL_ALREADY_EXIST'] },
  ]);
  expect(await shop.listings()).toEqual([]);
  await shop.call('pim/pool/{v}/approve-item', { items: [{ barcode: 'A' }] });
  expect(await shop.listings()).toMatchObject([{ price: '249.90', stock: 5 }]);
});

test('an upload changes the inventory but not the pool, in the unit that the switch names', async () => {
  await using shop = await open();
  await shop.create([shop.product('A')]);
  await shop.control('PUT', 'switches', { priceUnit: 'kurus' });
  const upload = (items) => shop.call('pim/catalog/{v}/inventory-upload', { items });
  expect((await upload(Array(201).fill({ barcode: 'A' }))).status).toBe(400);
  const { batchRequestId } = (await upload([{ barcode: 'A', price: 300 }, { barcode: 'YOK' }])).body;
  await shop.advance(10_000);
  expect((await shop.call(`pim/catalog/{v}/inventory-result/${batchRequestId}`)).body.items).toMatchObject([
    { status: 'completed', price: 300 },
    { status: 'decline', failureReasons: 'PRODUCT_NOT_FOUND' },
  ]);
  expect((await shop.call('pim/catalog/{v}/inventory/list')).body.items).toMatchObject([
    { price: 3, inventoryQuantity: 5 },
  ]);
  expect((await shop.call('pim/pool/{v}/list')).body.products).toMatchObject([{ price: 249.9 }]);
});

test('a shipment has a line per unit, and a split or a refusal moves goods to new ids', async () => {
  await using shop = await open();
  await shop.create([shop.product('A')]);
  const { number } = (await shop.control('POST', 'orders', { lines: [{ barcode: 'A', qty: 4 }] })).body;
  const shipments = async () => (await shop.call('oms/{v}/list?sortByField=id&sortDirection=desc')).body.items;
  await shop.control('POST', `orders/${number}`, { action: 'split' });
  await shop.control('POST', `orders/${number}`, { action: 'cancel', lines: [{ barcode: 'A', qty: 1 }] });
  expect(await shop.listings()).toMatchObject([{ stock: 2 }]);
  const [larger, ...ended] = await shipments();
  expect(ended.map(({ status }) => status)).toEqual(['shipment_cancelled', 'shipment_split']);
  expect(larger.items.map(({ commissionAmount }) => commissionAmount)).toEqual([37.49, 37.49, 37.49]);

  const [reason] = (await shop.call('oms/{v}/reasons/noship')).body;
  await shop.call(`oms/{v}/${larger.id}/unsupplied`, { items: [{ id: larger.items[0].id, reasonId: reason.id }] });
  const [rest] = await shipments();
  const act = async (id, path, body) => (await shop.call(`oms/{v}/${id}/${path}`, body)).status;
  expect(await act(larger.id, 'update-shipment-status', { status: 'picking' })).toBe(400);
  expect(await act(rest.id, 'update-shipment-status', { status: 'picking' })).toBe(200);
  const track = (trackingUrl) => act(rest.id, 'update-tracking-number', { trackingNumber: 'T1', trackingUrl });
  expect([await track('https://kargo.example/T1'), await track('https://www.yurticikargo.com/T1')]).toEqual([400, 200]);

  await shop.control('POST', `orders/${number}`, { action: 'return', lines: [{ barcode: 'A', qty: 1 }] });
  const [claim] = (await shop.call('oms/{v}/claim-list')).body.items;
  expect(claim.items).toMatchObject([{ orderLineId: rest.items[0].id }]);
  await act(claim.id, 'claim-approve', { claimLineIds: [String(claim.items[0].id)] });
  expect((await shop.control('GET', 'orders')).body.items).toMatchObject([
    { status: 'delivered', lines: [{ qty: 2 }], trackingNo: 'T1', returnStatus: 'accepted' },
  ]);
});
