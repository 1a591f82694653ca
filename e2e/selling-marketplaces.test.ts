import { expect, test } from 'vitest';
import { addPicture, readyProduct } from '../server/test/support/ready-products.ts';
import { newSeller } from '../server/test/support/sandbox-control.ts';
import { editVariant, openShop } from '../server/test/support/selling.ts';
import { eventually, startWorld } from '../server/test/support/world.ts';
import { fill, openPhone, see, tap } from './support/phone.ts';

const world = await startWorld();

/** Cost 100, cargo 10 and 15% commission put the floor for a 10% margin at 141.18. */
const TERMS = { commissionPct: '15', parcelFee: '0', cargoCost: '10' };

const connect = async (reseller, platform) => (await openShop(world, platform, { reseller, terms: TERMS })).seller;

async function stocked(reseller, platforms, fields = {}) {
  const product = await readyProduct(world, platforms, fields);
  await reseller.api('PUT /store/{productId}', { params: { productId: product.id }, body: { salePrice: '200' } });
  return product;
}

/** A reseller whose one product is on sale on Trendyol at 200. */
async function selling() {
  const { reseller, seller, sell } = await openShop(world, 'trendyol', { terms: TERMS });
  const product = await sell({ salePrice: '200' });
  return { reseller, seller, product, barcode: product.variants[0].barcode };
}

test('check 7: wrong keys fail their test with a message, and only their last 4 characters are shown', async () => {
  const reseller = await world.reseller();
  const { keys } = await newSeller(world.sandboxUrl, 'trendyol');
  const page = await openPhone(world.url, { as: reseller, path: '/integrations' });
  await page.getByText('Trendyol').click();
  await fill(page, 'Seller ID', 'not a number');
  await fill(page, 'API key', keys.apiKey);
  await fill(page, 'API secret', 'a-wrong-secret-7Q2x');
  await tap(page, 'Save');
  await see(page, "This isn't valid.");
  await fill(page, 'Seller ID', keys.sellerId);
  await tap(page, 'Save');
  await tap(page, 'Test');

  await see(page, /^Failed$/);
  const { lastError } = await reseller.api('GET /integrations/{platform}', { params: { platform: 'trendyol' } });
  expect(lastError).toMatch(/authorization.failed/);
  await see(page, lastError);
  const secret = page.getByLabel('API secret', { exact: true });
  expect([await secret.inputValue(), await secret.getAttribute('placeholder')]).toEqual(['', '••••7Q2x']);
  expect(await page.content()).not.toContain('a-wrong-secret');

  await secret.fill(keys.apiSecret);
  await tap(page, 'Save');
  await tap(page, 'Test');
  await see(page, /^Connected$/);
});

test('check 6: three products on two marketplaces count to 6, and failures say why and can be retried', async () => {
  const reseller = await world.reseller();
  const platforms = ['trendyol', 'n11'];
  const sellers = [await connect(reseller, 'trendyol'), await connect(reseller, 'n11')];
  const products = [];
  for (const name of ['Mavi Kupa', 'Yeşil Kupa', 'Sarı Kupa'])
    products.push(await stocked(reseller, platforms, { name }));
  await world.staff.api('PATCH /admin/products/{id}', { params: { id: products[2].id }, body: { imageIds: [] } });

  const page = await openPhone(world.url, { as: reseller, path: '/catalog?tab=store' });
  await tap(page, 'Select products');
  for (const { name } of products) await page.getByRole('checkbox', { name }).click();
  await tap(page, 'Publish');
  await see(page, 'Choose at least one connected marketplace.');
  expect(await page.getByRole('button', { name: 'Start publishing' }).isDisabled()).toBe(true);
  await tap(page, 'Select all');
  await see(page, 'The operator must fix this');
  await tap(page, 'Start publishing');

  await see(page, '6 / 6');
  const failures = page.getByRole('button', { name: /Sarı Kupa.*Failed.*It has no photo/ });
  await eventually(async () => expect(await failures.count()).toBe(2));

  await addPicture(world, products[2]);
  await tap(page, 'Retry failed');
  await see(page, 'Everything was sent');
  await see(page, '2 / 2');
  for (const seller of sellers) await eventually(async () => expect(await seller.listings()).toHaveLength(3));
});

test('a job is followed by polling once the socket has dropped', async () => {
  const reseller = await world.reseller();
  const seller = await connect(reseller, 'trendyol');
  await stocked(reseller, ['trendyol']);
  await seller.fault('throttle', { times: 1000, match: 'batch-requests' });
  const job = await reseller.api('POST /publish-jobs', {
    body: { mode: 'create', platforms: ['trendyol'], allMyStore: true },
  });

  const page = await openPhone(world.url, { as: reseller, path: '/jobs' });
  await page.routeWebSocket(/live/, (socket) => socket.close());
  await page.goto(`/jobs/${job.id}`);
  await see(page, '0 / 1');
  await seller.clearFaults();
  await page.getByText('Everything was sent').waitFor({ timeout: 90_000 });
});

test('check 8: with a 10% margin on a cost of 100, a competitor at 90 is logged and not followed', async () => {
  const { reseller, seller, barcode } = await selling();
  await seller.call('PUT', `/rivals/${barcode}`, { price: '90' });
  const page = await openPhone(world.url, { as: reseller, path: '/price-rules' });
  await page.getByText('Trendyol').click();
  await fill(page, 'Minimum margin', '10');
  await tap(page, 'Lower', 'radio');
  await fill(page, 'Take off the sale price', '50');
  await see(page, 'Prices lifted to the floor: 1 / 1');
  await see(page, '₺141.18');
  await fill(page, 'Take off the sale price', '0');
  await tap(page, 'Undercut competitors', 'switch');
  await tap(page, 'Save');
  await see(page, 'Saved');

  await tap(page, 'Back');
  await tap(page, 'Buybox');
  await tap(page, 'Check now');
  await page.getByRole('button', { name: /Buybox lost.*₺200.00.*₺90.00.*₺141.18.*below your floor/ }).click();
  await see(page, 'Price history');
  await see(page, 'below your floor');
  expect(Number((await seller.listing(barcode)).price)).toBe(200);
});

test('a product says what is kept on each marketplace, and where it is listed', async () => {
  const { reseller, product } = await selling();
  const page = await openPhone(world.url, { as: reseller, path: `/products/${product.id}` });
  // A profit of 60, less 1.67 withheld and 9.99 of VAT.
  await page.getByRole('button', { name: /Trendyol.*Listed at ₺200.00.*\+₺48.34/ }).waitFor();
  await see(page, /^Live$/);
  await fill(page, 'Sale price', '110');
  await page.getByRole('button', { name: /Listed at ₺129.42.*Floor price/ }).waitFor();
});

test('a marketplace that cannot be reached is removed only after a second warning', async () => {
  const { reseller, seller } = await selling();
  await seller.revokeKeys();
  const page = await openPhone(world.url, { as: reseller, path: '/integrations/trendyol' });
  await tap(page, 'Remove');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove', exact: true }).click();
  await see(page, 'Some listings can still be bought.');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove anyway' }).click();
  await see(page, 'Not connected');
});

test('a listing whose product has sold out says so, and not that it is live', async () => {
  const { reseller, product } = await selling();
  const page = await openPhone(world.url, { as: reseller, path: '/listings' });
  const row = (words) => page.getByRole('button', { name: RegExp(`${product.name}.*${words}`) });
  await row('Live').waitFor();
  await editVariant(world, product, { stock: 0 });
  await row('Out of stock').waitFor();
  expect(await row('Live').count()).toBe(0);
});
