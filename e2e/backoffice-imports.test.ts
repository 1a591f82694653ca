import { expect, test } from 'vitest';
import { importing } from '../server/test/support/imports.ts';
import { startWorld } from '../server/test/support/world.ts';
import { applyImport, signInAsStaff, uploadCatalog } from './support/backoffice.ts';

const world = await startWorld();
const { serve } = importing(world);

const productOf = async (sku) => (await world.staff.api('GET /products', { query: { q: sku } })).items[0];
const show = (page, outcome) => page.getByRole('radiogroup').getByText(outcome).click();

test('a file of unknown shape is mapped once, and the next one is previewed the same way and discarded', async () => {
  const heading = 'sku,name,Toptan,currency,stock';
  const page = await signInAsStaff(world, '/imports');
  await uploadCatalog(page, 'ocak.csv', [heading, 'FENER-1,Kamp Feneri,10.00,USD,5', 'MATARA-1,Matara,80.00,TRY,3']);
  await page.row('FENER-1').getByText('It has no price').waitFor();

  await page.push('Choose fields');
  await page.field('Reseller price').fill('top');
  await page.getByRole('option', { name: 'Toptan 10.00 · 80.00' }).click();
  await page.push('Add a currency');
  await page.field('Code, such as USD').fill('usd');
  await page.field('One unit costs').fill('41,253');
  await page.push('Preview again');
  await page.see('two decimals at most');
  await page.field('One unit costs').fill('41,25');
  await page.push('Preview again');
  await page.row('FENER-1').getByText('₺412.50').waitFor();
  expect(await productOf('FENER-1')).toBeUndefined();
  await applyImport(page);
  expect(await productOf('FENER-1')).toMatchObject({ resellerPrice: '412.50', stock: 5 });

  await page.getByRole('link', { name: '‹ Import' }).click();
  await uploadCatalog(page, 'subat.csv', [heading, 'FENER-1,Kamp Feneri,12.00,USD,5'], { full: true });
  await page.row('FENER-1').getByText('₺412.50 → ₺495.00').waitFor();
  await show(page, 'Zeroed: 1');
  await page.row('MATARA-1').getByText('3 → 0').waitFor();
  await page.push('Discard');
  await page.push('Discard');
  await page.see('Discarded');
  expect([(await productOf('FENER-1')).resellerPrice, (await productOf('MATARA-1')).stock]).toEqual(['412.50', 3]);
});

test('staff are asked which price is meant, and see the pictures that could not be fetched', async () => {
  await serve('yazi.png', 'no picture');
  const page = await signInAsStaff(world, '/imports');
  const addresses = 'https://supplier.example/yazi.png https://supplier.example/yok.png';
  await uploadCatalog(page, 'mart.csv', ['sku,name,Fiyat,Toptan Fiyat,image', `VAZO-1,Cam Vazo,150,100,${addresses}`]);
  await page.getByRole('alert').getByText('The file also has “Toptan Fiyat”').waitFor();
  await applyImport(page);
  await page.row('yazi.png').getByText('Given up').waitFor();
  await page.row('yok.png').getByRole('link', { name: 'Cam Vazo' }).click();

  await page.push('Add a variant');
  await page.field('SKU').fill('vazo-1');
  await page.field('Stock').fill('9');
  await page.push('Save');
  await page.getByRole('dialog').locator('[aria-invalid=true]').waitFor();
  expect((await productOf('VAZO-1')).stock).toBe(0);
});

test('a feed is scheduled, and a run that would zero most of it waits on Today until staff apply it', async () => {
  const rows = Array.from({ length: 10 }, (_, index) => `HAVLU-${index},Havlu ${index},90.00,20`);
  const serveFirst = (count) => serve('havlu.csv', ['sku,name,price,stock', ...rows.slice(0, count)].join('\n'));
  const page = await signInAsStaff(world, '/imports');
  const open = (name) => page.getByRole('navigation').getByRole('link', { name }).click();
  await page.push('Add a feed');
  await page.field('Name').fill('Denizli Tekstil');
  await page.field('Address').fill('supplier.example/havlu.csv');
  await page.getByRole('radio', { name: 'whole catalog' }).check();
  await page.push('Save');
  await page.see('Type a public address that begins with https://');
  await serveFirst(10);
  await page.field('Address').fill('https://supplier.example/havlu.csv');
  await page.push('Save');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.push('Run now');
  await page.getByRole('alert').getByText('It waits for you to check it').waitFor();
  await applyImport(page);

  await serveFirst(2);
  await open('Import');
  await page.push('Run now');
  await page.getByRole('alert').getByText('It would zero unusually many items').waitFor();
  await open('Today');
  await page.getByRole('region', { name: 'Held imports' }).getByRole('link', { name: 'Denizli Tekstil' }).click();
  await page.row('HAVLU-9').getByText('20 → 0').waitFor();
  expect((await productOf('HAVLU-9')).stock).toBe(20);
  await applyImport(page);
  expect((await productOf('HAVLU-9')).stock).toBe(0);

  await open('Import');
  await page.push('Edit');
  await page.field('Run on schedule').uncheck();
  await page.push('Save');
  await page.row('supplier.example').getByText('Paused').waitFor();
  await page.push('Remove');
  await page.push('Remove');
  await page.see('No feeds yet');
});
