import { expect, onTestFinished, test } from 'vitest';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { openShop } from '../common/testing.ts';

const PACKAGES = 'rest/delivery/v1/shipmentPackages';

async function open() {
  const shop = await openShop('n11');
  onTestFinished(shop[Symbol.asyncDispose]);
  const { appKey, appSecret, shipmentTemplate } = shop.keys;
  const call = (method, path, body?, headers = {}) =>
    shop.send(method, `api.n11.com/${path}`, body, { appKey, appSecret, ...headers });
  const get = async (path) => (await call('GET', path)).body;
  const categoryId = (await get('cdn/categories')).categories[0].subCategories[0].id;
  const attributes = (await get(`cdn/category/${categoryId}/attribute`)).categoryAttributes.map((attribute) => ({
    id: attribute.attributeId,
    valueId: attribute.attributeValues[0].id,
    customValue: null,
  }));
  const sku = (stockCode, changes = {}) => ({
    ...{
      stockCode,
      productMainId: stockCode,
      title: 'Seramik Kupa 350 ml',
      description: 'Kupa',
      categoryId,
      attributes,
    },
    ...{
      currencyType: 'TL',
      preparingDay: 2,
      shipmentTemplate,
      quantity: 9,
      salePrice: 100,
      listPrice: 100,
      vatRate: 20,
    },
    images: [{ url: 'https://img.example/kupa.jpg', order: 1 }],
    ...changes,
  });
  const details = async (taskId) =>
    (await call('POST', 'ms/product/task-details/page-query', { taskId, pageable: { page: 0, size: 100 } })).body;
  const queue = async (name, skus) =>
    (await call('POST', `ms/product/tasks/${name}`, { payload: { integrator: 'Test', skus } })).body.id;
  async function outcomes(taskId) {
    await shop.advance(QUEUE_DELAY_MS);
    return (await details(taskId)).skus.content.map(({ status, reasons }) => (status === 'FAIL' ? reasons[0] : status));
  }
  async function soap(service, operation, fields, secret = appSecret) {
    const request = `<sch:${operation}Request><auth><appKey>${appKey}</appKey><appSecret>${secret}</appSecret></auth>${fields}</sch:${operation}Request>`;
    const xml = `<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" xmlns:sch="http://www.n11.com/ws/schemas"><s:Body>${request}</s:Body></s:Envelope>`;
    return (await shop.send('POST', `api.n11.com/ws/${service}/`, xml, { 'content-type': 'text/xml; charset=utf-8' }))
      .text;
  }
  return { ...shop, call, get, sku, details, queue, outcomes, soap };
}

test('each family of paths refuses bad keys and bad requests in its own way', async () => {
  const { call, soap, details } = await open();
  const statusOf = async (path, headers = {}) => (await call('GET', path, undefined, headers)).status;
  expect(await statusOf('ms/product-query', { appSecret: 'wrong' })).toBe(401);
  expect(await statusOf(PACKAGES, { appSecret: 'wrong' })).toBe(400);
  expect(await statusOf(PACKAGES, { appKey: 'wrong' })).toBe(403);
  expect(await statusOf('cdn/categories', { appSecret: 'wrong' })).toBe(200);
  expect(await soap('returnService', 'ClaimReturnList', '', 'wrong')).toContain('SELLER_API.authenticationFailed');
  expect(await statusOf('ms/product-query?size=251')).toBe(500);
  expect(await statusOf('ms/order/list')).toBe(503);
  expect((await call('POST', 'ms/product/tasks/product-create', '{')).body.errorCode).toBe('TASK_ERR_006');
  expect(await details(7)).toEqual({});
});

test('a task shows a placeholder, then mixed rows, and its products wait for approval', async () => {
  const { sku, queue, details, outcomes, get, advance } = await open();
  const taskId = await queue('product-create', [
    sku('A'),
    sku('B', { title: 'Yasaklı Seramik Kupa' }),
    sku('C', { title: 'Kupa' }),
    sku('D', { shipmentTemplate: 'Yok' }),
    sku('E', { images: [{ url: 'http://img.example/kupa.jpg', order: 1 }] }),
    sku('F', { attributes: [] }),
  ]);
  expect(await details(taskId)).toMatchObject({ status: 'IN_QUEUE', skus: { content: [{ status: 'FAIL' }] } });
  const expected = [/SUCCESS/, /SUCCESS/, /title/, /şablon/, /All Images/, /Marka/];
  expect(await outcomes(taskId)).toEqual(expected.map((pattern) => expect.stringMatching(pattern)));
  expect((await get('ms/product-query?stockCode=A')).content).toMatchObject([{ status: 'InCatalogApproval' }]);

  await advance(REVIEW_DELAY_MS);
  const updates = [{ salePrice: 90 }, { salePrice: 90.001, listPrice: 99 }, { quantity: 0 }].map((row) => ({
    stockCode: 'A',
    ...row,
  }));
  expect(await outcomes(await queue('price-stock-update', updates))).toEqual([
    'list price boş olamaz',
    expect.stringContaining('ondalık'),
    'SUCCESS',
  ]);
  expect((await get('ms/product-query')).content).toMatchObject([
    { saleStatus: 'Out_Of_Stock', salePrice: 100 },
    { status: 'CatalogRejected' },
  ]);
});

test('a split changes the package ids, a return shows only over SOAP, and a wide window is cut', async () => {
  const { sku, queue, advance, control, get, call, soap } = await open();
  await queue('product-create', [sku('A')]);
  await advance(QUEUE_DELAY_MS + REVIEW_DELAY_MS);
  await control('POST', 'orders', { lines: [{ barcode: 'A', qty: 1 }], unpaid: true });
  const { number } = (await control('POST', 'orders', { lines: [{ barcode: 'A', qty: 3 }] })).body;
  const [{ lines }] = (await get(PACKAGES)).content;
  const approve = async () =>
    (
      await call('PUT', 'rest/order/v1/update', {
        lines: [{ lineId: lines[0].orderLineId }, { lineId: 1 }],
        status: 'Picking',
      })
    ).body.content;
  expect(await approve()).toMatchObject([{ status: 'SUCCESS' }]);
  expect(await approve()).toMatchObject([{ status: 'FAIL' }]);
  const cancelAll = `<orderItemId>${lines[0].orderLineId}</orderItemId><cancelQuantity>3</cancelQuantity><cancelReasonTypeId>61</cancelReasonTypeId>`;
  expect(await soap('claimCancelService', 'ClaimCancelPartial', cancelAll)).toContain('tamamı');

  await control('POST', `orders/${number}`, { action: 'split' });
  await control('POST', `orders/${number}`, { action: 'cancel', lines: [{ barcode: 'A', qty: 1 }] });
  await control('POST', `orders/${number}`, { action: 'return' });
  const statuses = (await get(`${PACKAGES}?orderByField=true`)).content.map((one) => one.shipmentPackageStatus);
  expect(statuses).toEqual(['Unpacked', 'Cancelled', 'Delivered']);

  const search =
    '<searchData><status>ALL</status><period><startDate>01/01/2020</startDate><endDate/></period></searchData>';
  const [claimReturnId] = (await soap('returnService', 'ClaimReturnList', search)).match(
    /<claimReturnId>\d+<\/claimReturnId>/,
  );
  await soap('returnService', 'ClaimReturnApprove', claimReturnId);
  expect(await soap('returnService', 'ClaimReturnList', '')).toContain('<totalCount>0</totalCount>');
  expect((await control('GET', 'orders')).body.items[1]).toMatchObject({
    lines: [{ qty: 2 }],
    returnStatus: 'accepted',
  });

  const { now } = (await advance(16 * 86_400_000)).body;
  expect((await get(`${PACKAGES}?startDate=0&endDate=${now}`)).content).toEqual([]);
});
