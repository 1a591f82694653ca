import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';
import { addPicture } from '../server/test/support/ready-products.ts';
import { editVariant, openShop } from '../server/test/support/selling.ts';
import { sendTransferNotice } from '../server/test/support/top-ups.ts';
import { eventually, PASSWORD, startWorld } from '../server/test/support/world.ts';
import { enterCredentials, mapCategory, openBackOffice, scan, signInAsStaff } from './support/backoffice.ts';

const world = await startWorld();

test('only staff get in, and with a second factor only with its code', async () => {
  const body = { username: 'depo', email: 'depo@example.com', password: PASSWORD, role: 'staff' };
  await world.staff.api('POST /admin/users', { body });
  const clerk = { login: 'depo', password: PASSWORD };
  const page = await openBackOffice(world, '/account');
  await enterCredentials(page, await world.reseller());
  await page.see('The back office is for staff');

  await enterCredentials(page, clerk);
  await page.getByRole('navigation').waitFor();
  await page.field('Password').fill(PASSWORD);
  await page.push('Set up');
  const totp = new TOTP({ secret: await page.locator('code').innerText() });
  await page.field('Code from the authenticator app').fill(totp.generate());
  await page.push('Turn on');
  await page.see('Turn off');
  await page.push('depo');
  await page.getByRole('menuitem', { name: 'Sign out' }).click();

  await enterCredentials(page, clerk);
  await page.field('Code from the authenticator app').fill(totp.generate({ timestamp: Date.now() + 30_000 }));
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'My account' }).waitFor();
});

test('a reseller is created, and an adjustment whose answer was lost is credited once', async () => {
  const page = await signInAsStaff(world, '/members');
  await page.push('New member');
  await page.field('Username').fill(world.staff.login);
  await page.field('E-mail').fill('lale@example.com');
  await page.field('Password').fill(PASSWORD);
  await page.push('Create account');
  await page.see('This is in use already');
  await page.field('Username').fill('laleev');
  await page.push('Create account');
  await page.getByRole('heading', { name: 'laleev' }).waitFor();

  await page.route('**/adjustments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.push('Adjust balance');
  await page.field('Amount').fill('1,250.5');
  await page.field('Reason').fill('Cash at the counter');
  await page.push('Credit ₺1,250.50');
  await page.see('The server could not be reached');
  await page.push('Credit ₺1,250.50');
  await page.see('The balance is now ₺1,250.50');
  expect((await (await world.signIn('laleev')).api('GET /dashboard')).balance).toBe('1250.50');
});

test('a Turkish browser approves a transfer beside its receipt, for the amount that was received', async () => {
  const reseller = await world.reseller();
  await sendTransferNotice(reseller, { amount: '1250.00' });
  const page = await signInAsStaff(world, '/transfers', { locale: 'tr-TR' });
  await page.push('İncele');
  await expect.poll(() => page.getByAltText('Dekont').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await page.field('Hesaba geçen tutar').fill('1.240');
  await page.push('₺1.240,00 yükle');
  await page.see('Burada havale yok');
  expect(await reseller.balance()).toBe('1240.00');
});

test('parcels are picked, labelled without their cost, and shipped by scanner alone', async () => {
  const reseller = await world.reseller({ balance: '1000.00' });
  const mug = await world.product({ sku: 'KUPA-1' });
  const [first, second, cancelled] = [
    await reseller.order(mug, 2),
    await reseller.order(mug, 3),
    await reseller.order(mug),
  ];
  await world.moveOrder(cancelled, 'cancelled');
  const page = await signInAsStaff(world, '/packing');
  await page.field('Select all').check();
  async function printed(paper) {
    const [tab] = await Promise.all([page.context().waitForEvent('page'), page.push(paper)]);
    await tab.getByRole('article').first().waitFor();
    return tab;
  }
  expect(await (await printed('Pick list')).getByRole('row').last().innerText()).toMatch(/^KUPA-1\t.*\t5$/);
  const labels = await printed('Labels');
  expect(await labels.getByRole('main').innerText()).toContain(reseller.login);
  expect(await labels.getByRole('main').innerText()).not.toContain('₺');
  const pdf = (await labels.pdf({ preferCSSPageSize: true })).toString('latin1');
  expect(pdf.match(/MediaBox \[0 0 28[234][.\d]* 42[456][.\d]*\]/g)).toHaveLength(2);

  await page.field('Order number or cargo code').focus();
  await scan(page, cancelled.number);
  await page.see(`Do not pack order ${cancelled.number}`);
  await scan(page, first.number);
  await page.field('Carrier').fill('Aras Kargo');
  await page.field('Tracking number').focus();
  await scan(page, second.number);
  await page.see(`That code belongs to order ${second.number}`);
  await scan(page, 'AR100');
  await page.field('Order number or cargo code').waitFor();
  await scan(page, second.number);
  await page.field('Tracking number').waitFor();
  await scan(page, 'AR200');
  await page.see('Nothing to pack');
  expect(await reseller.readOrder(first)).toMatchObject({ status: 'shipped', trackingNo: 'AR100' });
  expect(await reseller.readOrder(second)).toMatchObject({
    status: 'shipped',
    carrier: 'Aras Kargo',
    trackingNo: 'AR200',
  });
});

test('part of an order is returned, refunded and restocked', async () => {
  const reseller = await world.reseller({ balance: '310.00' });
  const mug = await world.product({ sku: 'KUPA-2' });
  const order = await reseller.order(mug, 3);
  await world.moveOrder(order, 'preparing', 'shipped');
  const page = await signInAsStaff(world, `/orders/${order.id}`);
  await page.push('Open a return');
  await page.field('Reason').fill('Wrong colour');
  await page.getByLabel('(KUPA-2)').fill('2');
  await page.push('Open a return');
  await page.see('Return requested');
  await page.visit('/returns');
  await page.push('Confirm');
  await page.getByLabel('add them to stock').check();
  await page.push(`Refund ₺200.00 to ${reseller.login}`);
  await page.see('No returns here');
  expect([await reseller.balance(), await world.stockOf(mug)]).toEqual(['200.00', 9]);
});

test('a product is created and edited, and a stock that moved meanwhile is not overwritten unseen', async () => {
  await world.category('Işıklı Ürünler');
  const page = await signInAsStaff(world, '/products/new');
  await page.field('Name').fill('Gece Lambası');
  await page.field('Category').fill('isikli');
  await page.getByRole('option', { name: 'Işıklı Ürünler' }).click();
  await page.field('SKU').fill('LAMBA-1');
  await page.field('Stock').fill('10');
  await page.field('Reseller price').fill('149.9');
  await page.push('Create product');
  await page.getByRole('heading', { name: 'Gece Lambası' }).waitFor();
  const read = () => world.staff.api('GET /products/{id}', { params: { id: page.url().split('/').at(-1) } });

  await page.push('Set stock');
  await page.field('Units that can be sold').fill('25');
  await editVariant(world, await read(), { stock: 7 });
  await page.push('Save');
  await page.see('the stock went from 10 to 7');
  expect((await read()).stock).toBe(7);
  await page.push('Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await page.field('Brand').fill('Lodos');
  await page.getByRole('link', { name: 'Members' }).click();
  await page.push('Keep editing');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.push('Save');
  await eventually(async () =>
    expect(await read()).toMatchObject({ stock: 25, resellerPrice: '149.90', brand: 'Lodos' }),
  );
});

test('what is typed during a save goes with the next one, and an emptied VAT rate is refused, not ignored', async () => {
  const { id } = await world.product();
  const page = await signInAsStaff(world, `/products/${id}`);
  const held = Promise.withResolvers();
  await page.route('**/api/v1/admin/products/*', (route) => held.resolve(route), { times: 1 });
  await page.field('Brand').fill('Poyraz');
  await page.push('Save');
  const save = await held.promise;
  await page.field('Shipping cost').fill('44');
  await save.continue();
  await page.see('Saved');

  await page.field('VAT').fill('');
  await page.push('Save');
  await page.field('VAT').and(page.locator('[aria-invalid=true]')).waitFor();
  await page.field('VAT').fill('10');
  await page.push('Save');
  const saved = { brand: 'Poyraz', shippingCost: '44.00', vatPct: 10 };
  await eventually(async () =>
    expect(await world.staff.api('GET /products/{id}', { params: { id } })).toMatchObject(saved),
  );
});

test('mapping a category, its required attributes and a brand lets a reseller publish', async () => {
  const shop = await openShop(world);
  const { id: categoryId } = await world.category('Mutfak Aletleri');
  const mug = await addPicture(
    world,
    await world.product({ categoryId, brand: 'Lodos', description: 'El yapımı seramik kupa.' }),
  );
  const page = await signInAsStaff(world, '/mappings/trendyol');
  await mapCategory(page, 'Mutfak Aletleri');
  await page.row('Lodos').getByRole('button', { name: 'Map' }).click();
  await page.getByRole('radio', { name: 'Lodos', exact: true }).check();
  await page.push('Save');
  await page.row('Mutfak Aletleri').getByText('1 of 1').waitFor();
  await shop.list([mug]);

  const params = { platform: 'trendyol', categoryId };
  const { items } = await world.staff.api('GET /admin/mappings/{platform}/categories', { params });
  const { remote, attributes } = items.find((item) => item.categoryId === categoryId);
  const body = { remote, attributes: attributes.map((choice) => ({ ...choice, source: 'Desen' })) };
  await world.staff.api('PUT /admin/mappings/{platform}/categories/{categoryId}', { params, body });
  await page.reload();
  await page.row('Mutfak Aletleri').getByRole('button', { name: 'Change' }).click();
  const source = page.locator('input[aria-label$="taken from"]').first();
  expect(await source.inputValue(), 'a saved source that no product has').toBe('Desen');
});
