import { expect, onTestFinished, test } from 'vitest';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { openShop } from '../common/testing.ts';

const CATALOG = 'mpop.hepsiburada.com/product/api';
const LISTINGS = 'listing-external.hepsiburada.com/listings/merchantid/~';
const ORDERS = 'oms-external.hepsiburada.com/orders/merchantid/~';
const PACKAGES = 'oms-external.hepsiburada.com/packages/merchantid/~';
const [MUG, BOWL, VASE] = ['8690000000012', '8690000000029', '8690000000036'];

async function open() {
  const shop = await openShop('hepsiburada');
  onTestFinished(shop[Symbol.asyncDispose]);
  const { merchantId, serviceKey, integratorName } = shop.keys;
  const keys = { authorization: `Basic ${btoa(`${merchantId}:${serviceKey}`)}`, 'user-agent': integratorName };
  const call = (method, path, body?, headers = {}) =>
    shop.send(method, path.replace('~', merchantId), body, { ...keys, ...headers });
  const get = async (path) => (await call('GET', path)).body;
  const [{ categoryId }] = (await get(`${CATALOG}/categories/get-all-categories?leaf=true`)).data;
  const [origin] = (await get(`${CATALOG}/categories/${categoryId}/attributes`)).data.attributes;
  const [country] = (await get(`${CATALOG}/categories/${categoryId}/attribute/${origin.id}/values`)).data;

  async function importProducts(...changes) {
    const usual = {
      UrunAdi: 'Kupa',
      UrunAciklamasi: 'Seramik',
      Marka: 'Lodos',
      GarantiSuresi: 24,
      kg: '1',
      tax_vat_rate: '20',
    };
    const offer = { price: '249,90', stock: '9', Image1: 'https://img.example/kupa.jpg' };
    const attributes = { ...usual, ...offer, renk_variant_property: 'Mor', [origin.id]: country.value };
    const rows = changes.map((change) => ({
      categoryId,
      merchant: merchantId,
      attributes: { ...attributes, ...change },
    }));
    const body = new FormData();
    body.set('file', new File([JSON.stringify(rows)], 'products.json'));
    const reply = await fetch(`${shop.url}/${CATALOG}/products/import`, { method: 'POST', headers: keys, body });
    const { trackingId } = (await reply.json()).data;
    return async () => (await get(`${CATALOG}/products/status/${trackingId}`)).data;
  }
  async function listMug() {
    await importProducts({ merchantSku: 'MUG', Barcode: MUG });
    await shop.advance(QUEUE_DELAY_MS + REVIEW_DELAY_MS);
  }
  return { ...shop, call, get, importProducts, listMug };
}

test('each service refuses a wrong User-Agent or request in its own way', async () => {
  const { call, get } = await open();
  const stranger = { 'user-agent': 'sandbox_dev/1.0' };
  expect(await call('GET', LISTINGS, undefined, stranger)).toMatchObject({ status: 401, text: 'Missing Credentials!' });
  expect(await call('GET', ORDERS, undefined, stranger)).toMatchObject({ status: 401, text: '' });
  expect((await call('GET', `${LISTINGS.replace('merchantid', 'merchantId')}?offset=0&limit=1`)).status).toBe(400);
  expect((await call('POST', `${CATALOG}/products/import`, [])).status).toBe(415);
  expect(await get(`${CATALOG}/products/status/unknown`)).toMatchObject({ success: false, code: 4000 });
  expect((await get(`${ORDERS}/cancelled?limit=5&begindate=2027-01-01`)).code).toBe('WrongDateFormat');
});

test('an import is reviewed, matched or sent back, and a dotted price opens an empty listing', async () => {
  const { importProducts, advance, send, call, control, keys } = await open();
  await send('PUT', `control/hepsiburada/catalog/${BOWL}`, {});
  const rows = await importProducts(
    { merchantSku: 'mug', Barcode: MUG, price: '249.90' },
    { merchantSku: 'BOWL', Barcode: BOWL },
    { merchantSku: 'VASE', Barcode: VASE, UrunAdi: 'Yasaklı vazo' },
    { merchantSku: 'CUP', Barcode: '8690000000011' },
  );
  const statuses = async () => (await rows()).map(({ productStatus }) => productStatus);
  expect((await rows())[0]).toMatchObject({ merchantSku: 'MUG', importStatus: 'PROCESSING' });
  await advance(QUEUE_DELAY_MS);
  expect(await statuses()).toEqual(['WAITING', 'PRE_MATCHED', 'WAITING', 'MISSING_INFO']);
  await advance(REVIEW_DELAY_MS);
  await call('POST', `${CATALOG}/products/approve-prematch`, [
    { merchant: keys.merchantId, merchantSkuList: ['BOWL'] },
  ]);
  expect(await statuses()).toEqual(['MATCHED', 'MATCHED', 'REJECTED', 'MISSING_INFO']);
  expect((await control('GET', 'listings')).body.items).toMatchObject([
    { sku: 'MUG', price: '0.00', stock: 0 },
    { sku: 'BOWL', price: '249.90', stock: 9 },
  ]);
});

test('an out-of-band price locks the listing, and uploads are rationed', async () => {
  const { listMug, call, get, advance } = await open();
  await listMug();
  const { id } = (await call('POST', `${LISTINGS}/price-uploads`, [{ merchantSku: 'MUG', price: 0.5 }])).body;
  const uploadStock = async () =>
    (await call('POST', `${LISTINGS}/stock-uploads`, [{ merchantSku: 'MUG', availableStock: 2 }])).text;
  for (let upload = 0; upload < 4; upload++) await uploadStock();
  expect(await uploadStock()).toContain('too many ongoing');
  await advance(QUEUE_DELAY_MS);
  expect(await get(`${LISTINGS}/price-uploads/id/${id}`)).toMatchObject({
    status: 'Done',
    errors: null,
    priceValidations: [{ type: 'MinLock' }],
  });
  expect((await get(`${LISTINGS}?offset=0&limit=9`)).listings).toMatchObject([{ isLocked: true, availableStock: 2 }]);
  for (let upload = 0; upload < 5; upload++) await uploadStock();
  await advance(QUEUE_DELAY_MS);
  expect(await uploadStock()).toContain('exceeds his inventory upload limit');
});

test('a line moves from feed to feed until it is returned', async () => {
  const { listMug, call, get, control, advance } = await open();
  await listMug();
  const { number } = (await control('POST', 'orders', { lines: [{ barcode: MUG, qty: 3 }] })).body;
  await control('POST', `orders/${number}`, { action: 'cancel', lines: [{ barcode: MUG, qty: 1 }] });
  expect((await get(`${ORDERS}/cancelled?limit=50`)).items).toMatchObject([{ quantity: 1 }]);
  expect((await get(`${ORDERS}?limit=50&begindate=2020-01-01T00:00:00`)).items).toEqual([]);
  const [line] = (await get(`${ORDERS}?limit=50`)).items;
  expect(line).toMatchObject({ merchantSKU: 'MUG', quantity: 2, totalPrice: { amount: 499.8 } });

  const { packageNumber } = (await call('POST', PACKAGES, { lineItemRequests: [{ id: line.id, quantity: 2 }] })).body;
  expect((await get(`${ORDERS}?limit=50`)).items).toEqual([]);
  expect(await get(`${PACKAGES}?limit=10&offset=10`)).toMatchObject([{ packageNumber }]);
  await control('POST', `orders/${number}`, { action: 'return' });
  expect((await get(`${PACKAGES}/delivered?limit=50`)).items).toMatchObject([{ PackageNumber: packageNumber }]);

  await advance(QUEUE_DELAY_MS);
  const [claim] = await get('oms-external.hepsiburada.com/claims/merchantId/~/status/AwaitingAction?limit=9');
  await call('POST', `oms-external.hepsiburada.com/claims/number/${claim.number}/accept`, { FinalizedWith: 'Refund' });
  expect((await control('GET', 'orders')).body.items).toMatchObject([
    { status: 'delivered', returnStatus: 'accepted' },
  ]);
  expect((await control('GET', 'listings')).body.items[0].stock).toBe(7);
});
