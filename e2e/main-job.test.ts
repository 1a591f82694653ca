import { PLATFORM_IDS } from '@reseller/core';
import { expect, test } from 'vitest';
import { allItems, apiAs } from '../server/test/support/client.ts';
import { newFolder, runProgram, startDemo } from '../server/test/support/program.ts';
import { newSeller } from '../server/test/support/sandbox-control.ts';
import { finished } from '../server/test/support/selling.ts';
import { eventually } from '../server/test/support/world.ts';
import { mapCategory, scan, signInAsStaff } from './support/backoffice.ts';
import { openPage } from './support/browser.ts';
import { fill, openPhone, see, signIn, tap } from './support/phone.ts';

const settings = { DATA_DIR: await newFolder() };
let demo = await startDemo(settings);

async function apiOf(role) {
  const body = { ...demo.logins[role], deviceName: 'Test', platform: 'web' };
  return apiAs(demo.url, (await apiAs(demo.url)('POST /sessions', { body })).token);
}

const [reseller, staff] = [await apiOf('reseller'), await apiOf('staff')];
const trendyol = await newSeller(demo.sandboxUrl, 'trendyol');
const lira = (amount) => Number(amount).toLocaleString('en-GB', { minimumFractionDigits: 2 });
const CUP = 'Porselen Kahve Fincanı Tekli';

test('a product is priced, published to Trendyol, sold, paid from the balance and shipped, and the profit follows', async () => {
  const before = await reseller('GET /dashboard');
  const page = await openPhone(demo.url);
  const openTab = (name) => page.getByRole('tab', { name }).click();
  await signIn(page, demo.logins.reseller);
  await openTab('Catalog');
  await page.getByText(CUP).click();
  await fill(page, 'Sale price', '400');
  await eventually(async () => expect(await page.getByTestId('profit').innerText()).toBe('+₺230.00'));
  await tap(page, 'Add to My Store');
  await see(page, 'Added to My Store');

  await page.goto('/integrations/trendyol');
  await fill(page, 'Seller ID', trendyol.keys.sellerId);
  await fill(page, 'API key', trendyol.keys.apiKey);
  await fill(page, 'API secret', 'a-wrong-secret-7Q2x');
  await tap(page, 'Save');
  await tap(page, 'Test');
  await see(page, /authorization.failed/);
  expect(await page.getByLabel('API secret', { exact: true }).getAttribute('placeholder')).toBe('••••7Q2x');
  await fill(page, 'API secret', trendyol.keys.apiSecret);
  await tap(page, 'Save');
  await tap(page, 'Test');
  await see(page, /^Connected$/);

  await page.goto('/publish');
  await page.getByRole('checkbox', { name: 'Trendyol' }).click();
  await tap(page, 'Start publishing');
  await see(page, '0 / 41');
  await see(page, '41 / 41');
  const cup = await eventually(async () => {
    const listing = (await trendyol.listings()).find(({ title }) => title === CUP);
    expect(listing?.price).toBe('400.00');
    return listing;
  });

  await page.goto('/orders');
  await see(page, 'In-app order');
  const market = await openPage();
  await market.goto(`${demo.sandboxUrl}/market/trendyol?search=${cup.barcode}`);
  await market.getByRole('button', { name: 'Buy one' }).click();
  await page.getByRole('button', { name: RegExp(`${CUP}.*Trendyol`) }).click();
  // Trendyol bills the parcel itself, so only the goods are debited.
  await see(page, '−₺100.00');

  const [order] = (await reseller('GET /orders')).items;
  const { trackingNo } = await reseller('GET /orders/{id}', { params: { id: order.id } });
  const desk = await signInAsStaff({ url: demo.url, staff: demo.logins.staff }, '/packing');
  await desk.field('Order number or cargo code').focus();
  await scan(desk, trackingNo);
  await desk.field('Tracking number').waitFor();
  await desk.keyboard.press('Enter');
  await see(page, /^Shipped$/);
  await eventually(async () => expect(await trendyol.orders()).toMatchObject([{ status: 'accepted' }]));

  // 400 less the goods, 15% commission, Trendyol's cargo of 98.34 and its fee of 13.19.
  await page.goto('/');
  await see(page, lira(Number(before.monthProfit) + 128.47));
  expect(lira((await reseller('GET /dashboard')).balance)).toBe(lira(Number(before.balance) - 100));
  expect((await reseller('GET /orders', { query: { q: order.platformNumber } })).items).toHaveLength(1);
});

test('the whole demo catalog goes to all nine platforms, each at the right price and stock', async () => {
  const body = { username: 'dokuz', email: 'dokuz@example.com', password: 'nine platforms', role: 'reseller' };
  await staff('POST /admin/users', { body });
  demo.logins.newcomer = { login: body.username, password: body.password };
  const api = await apiOf('newcomer');
  const sellers = await Promise.all(PLATFORM_IDS.map((platform) => newSeller(demo.sandboxUrl, platform)));
  for (const { platform, keys } of sellers)
    await api('PUT /integrations/{platform}', { params: { platform }, body: { keys } });
  const productIds = (await allItems(api, 'GET /products')).map(({ id }) => id);
  await api('POST /store/bulk', { body: { productIds, method: 'profit', value: '400', ending: 90 } });

  const job = await api('POST /publish-jobs', { body: { mode: 'create', platforms: PLATFORM_IDS, allMyStore: true } });
  expect(await finished({ api }, job)).toMatchObject({ done: 300 * 9, problems: [] });
  const products = await Promise.all(productIds.map((id) => api('GET /products/{id}', { params: { id } })));
  const offersOf = (items) => items.map(({ barcode, price, stock }) => `${barcode} ${price} ${stock}`).sort();
  const wanted = products.flatMap(({ variants }) =>
    variants.map(({ barcode, salePrice, stock }) => ({ barcode, price: salePrice, stock: Math.min(stock, 100) })),
  );
  for (const seller of sellers) {
    await eventually(
      async () => expect(offersOf(await seller.listings()), seller.platform).toEqual(offersOf(wanted)),
      90_000,
    );
  }
});

test('staff map a new category, and the reseller can then publish it', async () => {
  const { id: categoryId } = await staff('POST /admin/categories', { body: { name: 'Dekorasyon Objeleri' } });
  const [{ id }] = (await staff('GET /products', { query: { q: 'nazar' } })).items;
  await staff('PATCH /admin/products/{id}', { params: { id }, body: { categoryId } });
  await reseller('PUT /store/{productId}', { params: { productId: id }, body: { salePrice: '349.90' } });
  const page = await openPhone(demo.url, { path: `/publish?productIds=${id}` });
  await signIn(page, demo.logins.reseller);
  await page.getByRole('checkbox', { name: 'Trendyol' }).click();
  await see(page, 'The operator must fix this');

  const desk = await signInAsStaff({ url: demo.url, staff: demo.logins.staff }, '/mappings/trendyol');
  await mapCategory(desk, 'Dekorasyon Objeleri');
  await desk.row('Dekorasyon Objeleri').getByText('1 of 1').waitFor();

  await page.reload();
  await page.getByRole('checkbox', { name: 'Trendyol' }).click();
  await see(page, 'Ready: 1 / 1');
  await tap(page, 'Start publishing');
  await see(page, 'Everything was sent');
  await eventually(async () =>
    expect(await trendyol.listings()).toContainEqual(expect.objectContaining({ price: '349.90' })),
  );
});

test('a killed demo starts again with its data, its books are in order, and serve refuses its folder', async () => {
  const { balance } = await reseller('GET /dashboard');
  await demo.stop('SIGKILL');
  demo = await startDemo(settings);
  expect((await (await apiOf('reseller'))('GET /dashboard')).balance).toBe(balance);
  const orders = await fetch(`${demo.sandboxUrl}/control/trendyol/sellers/${trendyol.id}/orders`);
  expect((await orders.json()).items).toHaveLength(1);
  expect(await runProgram(['audit'], settings)).toMatchObject({ code: 0 });
  expect(await runProgram(['serve'], settings)).toEqual({ code: 1, output: expect.stringContaining('holds the demo') });
});
