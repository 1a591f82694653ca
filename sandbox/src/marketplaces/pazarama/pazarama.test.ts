import { expect, test } from 'vitest';
import { openShop } from '../common/testing.ts';

async function open() {
  const shop = await openShop('pazarama');
  const askToken = (secret) =>
    shop.send(
      'POST',
      'isortagimgiris.pazarama.com/connect/token',
      'grant_type=client_credentials&scope=merchantgatewayapi.fullaccess',
      {
        authorization: `Basic ${btoa(`${shop.keys.clientId}:${secret}`)}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
    );
  const authorization = `Bearer ${(await askToken(shop.keys.clientSecret)).body.data.accessToken}`;
  const call = (method, path, body?) => shop.send(method, `isortagimapi.pazarama.com/${path}`, body, { authorization });
  const data = async (method, path, body?) => (await call(method, path, body)).body.data;
  const leaf = (await data('GET', 'category/getCategoryTree')).find((category) => category.leaf);
  const { attributes } = await data('GET', `category/getCategoryWithAttributes?Id=${leaf.id}`);
  const [brand] = await data('GET', 'brand/getBrands?name=lodos');
  const product = (code, changes = {}) => ({
    name: 'Kupa',
    displayName: 'Kupa',
    description: '<p>Kupa</p>',
    brandId: brand.id,
    categoryId: leaf.id,
    code,
    groupCode: 'KUPA',
    stockCode: `SKU-${code}`,
    desi: 1,
    stockCount: 5,
    listPrice: 200,
    salePrice: 200,
    vatRate: 20,
    images: [{ imageurl: 'https://img.example/kupa.jpg' }],
    attributes: attributes.map(({ id, attributeValues }) => ({
      attributeId: id,
      attributeValueId: attributeValues[0].id,
    })),
    ...changes,
  });
  async function stock() {
    const receipt = await data('POST', 'product/create', { products: [product('A')] });
    await shop.advance(30_000);
    return receipt;
  }
  const listings = async () => (await shop.control('GET', 'listings')).body.items;
  return { ...shop, askToken, call, data, product, stock, listings };
}

test('a wrong secret is a 400, and a token lasts an hour', async () => {
  await using shop = await open();
  expect(await shop.askToken('wrong')).toMatchObject({ status: 400, body: { messageCode: 'invalid_token' } });
  await shop.advance(3_600_000);
  const late = await shop.call('GET', 'product/products/approved?Size=1');
  expect([late.status, late.text, late.headers.get('www-authenticate')]).toEqual([
    401,
    '',
    'Bearer error="invalid_token"',
  ]);
});

test('a finished batch lists only its failures, and review decides the rest', async () => {
  await using shop = await open();
  const products = [
    shop.product('A'),
    shop.product('B'),
    shop.product('C', { name: 'Yasaklı Kupa' }),
    shop.product('D', { groupCode: 'ELEVEN-LONG' }),
  ];
  const { batchRequestId } = await shop.data('POST', 'product/create', { products });
  const result = () => shop.data('GET', `product/getProductBatchResult?BatchRequestId=${batchRequestId}`);
  expect((await result()).status).toBe(1);
  await shop.advance(10_000);
  expect(await result()).toMatchObject({ status: 2, successfulCount: 3, failedProducts: [{ productCode: 'D' }] });
  expect(await shop.listings()).toEqual([]);
  await shop.advance(20_000);
  expect(await shop.data('GET', 'product/products/unapproved')).toMatchObject([{ code: 'C', state: 6 }]);
  const { nextCursor } = await shop.data('GET', 'product/products/approved?Size=1');
  const last = await shop.data('GET', `product/products/approved?Size=1&Cursor=${encodeURIComponent(nextCursor)}`);
  expect(last).toMatchObject({ sellerProducts: [{ code: 'B' }], nextCursor: null });
});

test('price and stock share a slot, an unchanged value fails, and a deep cut waits for staff', async () => {
  await using shop = await open();
  expect((await shop.stock()).batchRequestId).toBe('00000000-0000-0000-0000-000000000000');
  async function rows(id) {
    await shop.advance(10_000);
    return (await shop.data('GET', `listing-state/batch-id/${id}/lake-projections?page=1&pageSize=3000`)).data;
  }
  const cut = { items: [{ code: 'A', listPrice: 60, salePrice: 60 }] };
  const stockId = await shop.data('POST', 'product/updateStock-v2', { items: [{ code: 'A', stockCount: 5 }] });
  expect((await shop.call('POST', 'product/updatePrice-v2', cut)).status).toBe(429);
  expect(await rows(stockId)).toMatchObject([
    { stock: { status: 1, operationDetail: expect.stringContaining('aynı') } },
  ]);
  expect(await rows(await shop.data('POST', 'product/updatePrice-v2', cut))).toMatchObject([{ price: { status: 5 } }]);
  expect(await shop.listings()).toMatchObject([{ price: '200.00' }]);
  await shop.advance(20_000);
  expect(await shop.listings()).toMatchObject([{ price: '60.00' }]);
});

test('an order is listed up to but not on its end date, accepted before it ships, and refunded', async () => {
  await using shop = await open();
  await shop.stock();
  await shop.control('PUT', 'switches', { cargoModel: 'own', cancelNeedsApproval: true });
  const placedAt = Date.parse('2027-01-05T21:30:00Z');
  const { number } = (await shop.control('POST', 'orders', { lines: [{ barcode: 'A', qty: 2 }], placedAt })).body;
  const list = (endDate) => shop.data('POST', 'order/getOrdersForApi', { startDate: '2027-01-01', endDate });
  expect(await list('2027-01-06')).toEqual([]);
  const [order] = await list('2027-01-07');
  expect(order).toMatchObject({ orderDate: '2027-01-06 00:30', items: [{ totalPrice: { valueInt: 40_000 } }] });

  const [{ cargoCompanyId }] = (await shop.data('GET', 'sellerRegister/getSellerDelivery')).cargoCompany.cargoCompanies;
  const item = { orderItemId: order.items[0].orderItemId, cargoCompanyId, shippingTrackingNumber: 'T1' };
  const move = (status) =>
    shop.call('PUT', 'order/updateOrderStatus', { orderNumber: order.orderNumber, item: { ...item, status } });
  expect(await move(5)).toMatchObject({ status: 200, body: { success: false } });
  await move(12);
  await shop.control('POST', `orders/${number}`, { action: 'cancel', lines: [{ barcode: 'A', qty: 1 }] });
  const page = { pageNumber: 1, pageSize: 10 };
  const [request] = (await shop.data('POST', 'order/api/cancel/items', page)).refundList;
  await shop.call('PUT', 'order/api/cancel', { refundId: request.refundId, status: 2 });
  expect(await shop.listings()).toMatchObject([{ stock: 4 }]);
  await move(5);

  await shop.control('POST', `orders/${number}`, { action: 'return' });
  const [refund] = (await shop.data('POST', 'order/getRefund', page)).refundList;
  expect(refund).toMatchObject({ productCode: 'A', orderDate: '6 Ocak 2027 00:30' });
  await shop.call('POST', 'order/updateRefund', { refundId: refund.refundId, status: 2 });
  expect((await shop.control('GET', 'orders')).body.items).toMatchObject([
    { status: 'delivered', lines: [{ qty: 1 }], trackingNo: 'T1', returnStatus: 'accepted' },
  ]);
});
