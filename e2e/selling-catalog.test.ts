import { expect, test } from 'vitest';
import { eventually, startWorld } from '../server/test/support/world.ts';
import { fill, openPhone, see, tap } from './support/phone.ts';

const world = await startWorld({ worker: false });

const RED = 'rgb(176, 35, 45)';

const openProduct = (member, { id }, options = {}) =>
  openPhone(world.url, { as: member, path: `/products/${id}`, ...options });
const read = (member, { id }) => member.api('GET /products/{id}', { params: { id } });
const salePrices = async (member, product) => (await read(member, product)).variants.map(({ salePrice }) => salePrice);
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('check 4: at a reseller price of 100, shipping 10 and 15% commission, a sale price of 200 earns 60', async () => {
  const [reseller, mug] = [await world.reseller(), await world.product()];
  const page = await openProduct(reseller, mug);
  const profit = page.getByTestId('profit');

  await fill(page, 'Sale price', '120');
  await eventually(async () => expect(await profit.innerText()).toBe('−₺8.00'));
  expect(await profit.evaluate((figure) => getComputedStyle(figure).color)).toBe(RED);

  await fill(page, 'Sale price', '10000.01');
  await tap(page, 'Add to My Store');
  await see(page, 'Enter at most ₺10,000.00.');

  await fill(page, 'Sale price', '200');
  await eventually(async () => expect(await profit.innerText()).toBe('+₺60.00'));
  await tap(page, 'Add to My Store');
  await see(page, 'Added to My Store');
  expect(await salePrices(reseller, mug)).toEqual(['200.00']);
});

test('variants are priced singly, typed the Turkish way', async () => {
  const reseller = await world.reseller();
  const variants = ['S', 'L'].map((size) => ({
    sku: `TEE-${size}`,
    options: { Beden: size },
    resellerPrice: '100',
    stock: 3,
  }));
  const shirt = await world.product({ variants });
  const page = await openProduct(reseller, shirt, { locale: 'tr-TR' });
  await fill(page, 'Satış fiyatı', '199,90');
  await tap(page, 'Her varyantı ayrı fiyatla', 'switch');
  await tap(page, 'L', 'radio');
  await fill(page, 'L için satış fiyatı', '1.250');
  await tap(page, 'Mağazama ekle');
  await see(page, 'Mağazanıza eklendi');
  const saved = (await read(reseller, shirt)).variants.map(({ sku, salePrice }) => [sku, salePrice]);
  expect(Object.fromEntries(saved)).toEqual({ 'TEE-S': '199.90', 'TEE-L': '1250.00' });
});

test('My Store shows a product at once, and a failed write takes it back and keeps the price', async () => {
  const page = await openProduct(await world.reseller(), await world.product());
  const held = Promise.withResolvers();
  await page.route(/\/store\//, (route) => held.resolve(route));
  await fill(page, 'Sale price', '180');
  await tap(page, 'Add to My Store');
  const inStore = page.getByText('In My Store', { exact: true });
  await inStore.waitFor();

  await (await held.promise).abort();
  await see(page, "Can't connect, try again");
  expect(await inStore.count()).toBe(0);
  expect(await page.getByLabel('Sale price', { exact: true }).inputValue()).toBe('180');

  await page.context().setOffline(true);
  await see(page, 'Offline');
  for (const name of ['Order', 'Add to My Store', 'Add to favorites'])
    expect(await button(page, name).isDisabled()).toBe(true);
});

test('a customer searches and keeps favorites, and sees nothing of selling', async () => {
  await world.product({ name: 'IŞIKLI Makyaj Aynası' });
  const page = await openPhone(world.url, { as: await world.customer(), path: '/catalog' });
  await page.getByRole('searchbox').fill('bisiklet');
  await see(page, 'No products match');
  await page.getByRole('searchbox').fill('isikli');
  await page.getByText('IŞIKLI Makyaj Aynası').click();
  await tap(page, 'Add to favorites');
  await button(page, 'Remove from favorites').waitFor();
  expect(await page.locator('body').textContent()).not.toMatch(/My Store|Sale price|Reseller price|Profit|Share/);

  await tap(page, 'Back');
  await tap(page, 'Clear');
  await tap(page, 'Favorites', 'tab');
  await eventually(async () => expect(await page.getByText(/^Stock: /).count()).toBe(1));
  await see(page, 'IŞIKLI Makyaj Aynası');
});

test('a category is priced in bulk after its preview, and a selection is repriced to a target profit', async () => {
  const reseller = await world.reseller();
  const { id: categoryId } = await world.category('Aydınlatma');
  const lamp = await world.product({ name: 'Masa Lambası', categoryId });
  const bulb = await world.product({ name: 'Ampul', categoryId, resellerPrice: '40.00' });
  const page = await openPhone(world.url, { as: reseller, path: '/catalog' });
  await tap(page, 'Bulk price');
  await tap(page, 'Aydınlatma', 'radio');
  await fill(page, 'Markup on the reseller price', '60');
  await tap(page, '.90', 'radio');
  await see(page, '₺160.90');
  expect(await salePrices(reseller, lamp)).toEqual([null]);
  await tap(page, 'Apply prices');
  await see(page, 'Sale price: ₺64.90');

  await tap(page, 'Select products');
  await page.getByRole('checkbox', { name: /Masa Lambası/ }).click();
  await tap(page, 'Set prices');
  await tap(page, 'Target profit', 'radio');
  await fill(page, 'Profit on each sale', '60');
  await tap(page, 'Apply prices');
  await see(page, 'Sale price: ₺200.00');
  expect([await salePrices(reseller, lamp), await salePrices(reseller, bulb)]).toEqual([['200.00'], ['64.90']]);
});
