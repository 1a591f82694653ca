import { expect, test } from 'vitest';
import { openShop } from '../common/testing.ts';

const MINUTE_MS = 60_000;

async function open() {
  const shop = await openShop('ciceksepeti');
  const headers = { 'x-api-key': shop.keys.apiKey, 'user-agent': shop.keys.sellerId };
  const call = (method, path, body?) => shop.send(method, `apis.ciceksepeti.com/api/v1/${path}`, body, headers);
  const categoryId = (await call('GET', 'Categories')).body.categories[0].subCategories[0].id;
  const attributes = (await call('GET', `Categories/${categoryId}/attributes`)).body.categoryAttributes
    .filter(({ required }) => required)
    .map(({ attributeId, attributeValues }) => ({ id: attributeId, ValueId: attributeValues[0].id, textLength: 0 }));
  const product = (stockCode, changes = {}) => ({
    productName: 'Seramik Kupa',
    mainProductCode: 'KUPA',
    stockCode,
    barcode: `869-${stockCode}`,
    categoryId,
    description: 'Elde boyanmış, kulplu ve dayanıklı bir seramik kupa.',
    deliveryType: 2,
    deliveryMessageType: 5,
    stockQuantity: 5,
    salesPrice: 200,
    images: ['https://img.example/kupa.jpg'],
    attributes,
    ...changes,
  });
  async function write(method, path, body) {
    const { batchId } = (await call(method, path, body)).body;
    await shop.advance(10_000);
    return (await call('GET', `Products/batch-status/${batchId}`)).body.items;
  }
  async function stock() {
    await write('POST', 'Products', { products: [product('A')] });
    await shop.advance(20_000);
  }
  const listings = async () => (await shop.control('GET', 'listings')).body.items;
  return { ...shop, call, product, write, stock, listings };
}

test('a created product is on sale only after review, and a banned one never', async () => {
  await using shop = await open();
  const products = [
    shop.product('A'),
    shop.product('B', { productName: 'Yasaklı Kupa' }),
    shop.product('C', { attributes: [] }),
  ];
  const items = await shop.write('POST', 'Products', { products });
  expect(items.map(({ status }) => status)).toEqual(['Success', 'Success', 'Failed']);
  expect(await shop.listings()).toEqual([]);
  await shop.advance(20_000);
  await shop.control('PUT', 'switches', { priceField: 'totalPrice' });
  expect((await shop.call('GET', 'Products?Page=1&PageSize=60')).body.products).toMatchObject([
    { stockCode: 'A', productStatusType: 'YAYINDA', totalPrice: 200, StockQuantity: 5 },
    { stockCode: 'B', passiveDescription: expect.stringContaining('yasak') },
  ]);
});

test('a price may not halve, and a request refused as too soon still counts as sent', async () => {
  await using shop = await open();
  await shop.stock();
  const items = [
    { stockCode: 'A', salesPrice: 99.99 },
    { stockCode: 'A', salesPrice: 150, listPrice: 150 },
    { stockCode: 'A', salesPrice: 150, listPrice: 250 },
    { stockCode: 'YOK', stockQuantity: 1 },
  ];
  const results = await shop.write('PUT', 'Products/price-and-stock', { items });
  expect(results.map(({ status }) => status)).toEqual(['Failed', 'Failed', 'Warning', 'Failed']);
  expect(results[3].failureReasons[0].code).toBe(4000);
  expect(await shop.listings()).toMatchObject([{ price: '150.00', stock: 5 }]);
  expect((await shop.call('PUT', 'Products/price-and-stock', { items })).text).toContain('aynı isteği 30 dakikada');

  await shop.call('GET', 'Products?Page=1');
  const tooSoon = await shop.call('GET', 'Products?Page=2');
  expect(tooSoon).toMatchObject({
    status: 400,
    text: expect.stringMatching(/farklı istekleri.*Kalan Süre: \d saniye/),
  });
  await shop.advance(MINUTE_MS);
  expect((await shop.call('GET', 'Products?Page=2')).text).toContain('aynı isteği 10 dakikada');
});

test('an order is read by line, hides its cancelled part, ships under its cargo model and comes back', async () => {
  await using shop = await open();
  await shop.stock();
  const { number } = (await shop.control('POST', 'orders', { lines: [{ barcode: '869-A', qty: 3 }] })).body;
  await shop.control('POST', `orders/${number}`, { action: 'cancel', lines: [{ barcode: '869-A', qty: 1 }] });
  expect(await shop.listings()).toMatchObject([{ stock: 3 }]);
  async function order(method, name, body) {
    await shop.advance(MINUTE_MS);
    return (await shop.call(method, `Order/${name}`, body)).body;
  }
  const page = { page: 0, pageSize: 100 };
  const rows = async (query) => (await order('POST', 'GetOrders', { ...page, ...query })).supplierOrderListWithBranch;
  const around = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
  const active = await rows({ startDate: around(-1), endDate: around(1) });
  expect(active).toMatchObject([{ code: 'A', quantity: 2, totalPrice: 400, receiverPhone: null }]);
  expect(active[0].orderCreateDate).toMatch(/^\d\d\/\d\d\/\d{4}$/);
  expect(await rows({ orderNo: number, isOrderStatusActive: false })).toMatchObject([{ quantity: 1 }]);
  const tooWide = await order('POST', 'GetOrders', { ...page, startDate: around(-15), endDate: around(0) });
  expect(tooWide.Message).toBe('Date Limit Exceeded');

  const { orderItemId } = active[0];
  const orderItems = [{ orderItemId, orderItemStatusId: 2 }];
  expect((await order('PUT', 'statusupdatewithsupplierintegration', { orderItems })).Message).toContain(
    'not supported',
  );
  const ready = () =>
    order('PUT', 'readyforcargowithcsintegration', { orderItemsGroup: [{ orderItemIds: [orderItemId] }] });
  expect((await ready()).statusUpdateResponse).toMatchObject([{ isSuccess: true }]);
  expect((await ready()).statusUpdateResponse).toMatchObject([{ isSuccess: false }]);

  await shop.control('POST', `orders/${number}`, { action: 'return' });
  expect((await order('POST', 'getcanceledorders', page)).orderItemList).toMatchObject([
    { cancelType: 2 },
    { cancelType: 1 },
  ]);
  expect((await order('POST', 'cancelevaluation', { orderItemId, process: 1 })).isSuccess).toBe(false);
  await order('POST', 'refundprocessstartreceivedprocess', { orderItemIds: [orderItemId] });
  await order('POST', 'cancelevaluation', { orderItemId, process: 1 });
  expect((await shop.control('GET', 'orders')).body.items).toMatchObject([
    { status: 'delivered', returnStatus: 'accepted' },
  ]);
});

test('a revoked key is refused in each of the ways that the platform may', async () => {
  await using shop = await open();
  await shop.control('DELETE', 'keys');
  expect(await shop.call('GET', 'Categories')).toMatchObject({ status: 401, body: { Message: 'Geçersiz API Key' } });
  await shop.control('PUT', 'switches', { badKeyReply: 'empty' });
  expect(await shop.call('GET', 'Categories')).toMatchObject({ status: 401, text: '' });
  await shop.control('PUT', 'switches', { addressBlocked: true });
  expect(await shop.call('GET', 'Categories')).toMatchObject({ status: 403, text: expect.stringContaining('<html>') });
});
