import { expect, test } from 'vitest';
import { LOGINS } from '../server/src/demo/cast.ts';
import { PAYMENT_PATHS } from '../server/src/features/topups/provider.ts';
import { apiAs, refusal } from '../server/test/support/client.ts';
import { newFolder, runProgram, startServer } from '../server/test/support/program.ts';
import { sendTransferNotice, startCardTopUp } from '../server/test/support/top-ups.ts';
import { createDatabase, PASSWORD, RECIPIENT } from '../server/test/support/world.ts';
import { applyImport, scan, signInAsStaff, uploadCatalog } from './support/backoffice.ts';

const IBAN = 'TR330006100519786457841326';
const CATALOG = [
  'Stok Kodu;Ürün Adı;Kategori;Bayi Fiyatı;Kargo Ücreti;Stok',
  '00417;Seramik Kupa;Mutfak > Kupalar;120,50;30;10',
  '00418;Bakır Cezve;Mutfak > Cezveler;1.249,90;45;4',
];

const settings = { DATA_DIR: await newFolder(), DATABASE_URL: await createDatabase() };
const { url } = await startServer(settings);

async function signIn(credentials) {
  const body = { ...credentials, deviceName: 'Test phone', platform: 'ios' };
  return { api: apiAs(url, (await apiAs(url)('POST /sessions', { body })).token) };
}

test('an operator goes from an empty installation to a shipped and returned order, with books in order', async () => {
  const added = await runProgram(['staff', 'add', 'selin', 'selin@example.com'], settings);
  const [, password] = added.output.match(/Password: (\S+)/);
  const page = await signInAsStaff({ url, staff: { login: 'selin', password } });
  const open = (name) => page.getByRole('navigation').getByRole('link', { name }).click();
  await page.see('Nothing needs doing');

  await open('Import');
  await uploadCatalog(page, 'katalog.csv', CATALOG);
  await page.row('Bakır Cezve').getByText('₺1,249.90').waitFor();
  await applyImport(page);

  await open('Settings');
  await page.field('IBAN').fill(IBAN);
  await page.field('Account holder').fill('Lodos Ticaret AŞ');
  await page.push('Save');
  await page.see(/^Saved$/);

  await open('Members');
  await page.push('New member');
  await page.field('Username').fill('laleev');
  await page.field('E-mail').fill('lale@example.com');
  await page.field('Password').fill(PASSWORD);
  await page.push('Create account');
  await page.getByRole('heading', { name: 'laleev' }).waitFor();

  const reseller = await signIn({ login: 'laleev', password: PASSWORD });
  const balance = async () => (await reseller.api('GET /dashboard')).balance;
  expect(await reseller.api('GET /top-ups/methods')).toMatchObject({ transfer: { iban: IBAN }, card: 'none' });
  expect((await refusal(startCardTopUp(reseller, '500.00'))).code).toBe('card_unavailable');
  await sendTransferNotice(reseller, { amount: '1000.00' });
  await open('Transfers');
  await page.push('Review');
  await page.push('Credit ₺1,000.00');
  await page.see('No transfers here');

  const [{ id }] = (await reseller.api('GET /products', { query: { q: '00417' } })).items;
  const readMug = () => reseller.api('GET /products/{id}', { params: { id } });
  const lines = [{ variantId: (await readMug()).variants[0].id, qty: 2 }];
  const order = await reseller.api('POST /orders', { body: { lines, recipient: RECIPIENT } });
  expect([await balance(), (await readMug()).stock]).toEqual(['729.00', 8]);

  await open('Packing');
  await page.field('Select all').check();
  await page.push('Start preparing');
  await page.row(order.number).getByText('Preparing').waitFor();
  await page.field('Order number or cargo code').focus();
  await scan(page, order.number);
  await page.field('Carrier').fill('Aras Kargo');
  await page.field('Tracking number').focus();
  await scan(page, 'AR100');
  await page.see('Nothing to pack');
  const params = { id: order.id };
  expect(await reseller.api('GET /orders/{id}', { params })).toMatchObject({ status: 'shipped', trackingNo: 'AR100' });

  await reseller.api('POST /orders/{id}/returns', { params, body: { reason: 'Müşteri vazgeçti' } });
  await open('Returns');
  await page.push('Confirm');
  await page.getByLabel('add them to stock').check();
  await page.push('Refund ₺241.00 to laleev');
  await page.see('No returns here');
  expect([await balance(), (await readMug()).stock]).toEqual(['970.00', 10]);

  const audit = await runProgram(['audit'], settings);
  expect(audit).toMatchObject({ code: 0, output: expect.stringContaining('The books are in order') });
});

test('it has no demo account and no test payment page', async () => {
  for (const credentials of Object.values(LOGINS)) {
    expect((await refusal(signIn(credentials))).code).toBe('wrong_credentials');
  }
  // A mounted page would answer OPTIONS with its methods, whether or not the payment exists.
  for (const path of [`${PAYMENT_PATHS.testPage}/any`, PAYMENT_PATHS.confirmation]) {
    const reply = await fetch(url + path, { method: 'OPTIONS' });
    expect(reply.headers.get('allow') ?? '').not.toContain('POST');
  }
});
