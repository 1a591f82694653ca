import { expect, test } from 'vitest';
import { importing } from '../../../test/support/imports.ts';
import { startWorld } from '../../../test/support/world.ts';
import { applyImport, decide } from './index.ts';

const world = await startWorld({ worker: false });
const { preview, apply, importFile, remap, rows, find } = importing(world);
const reasons = ({ problems }) => problems.map(({ reason }) => reason);
const prices = async (run) => (await rows(run, 'added')).map(({ price }) => price);
const FULL = '?mode=full';

test('a Turkish spreadsheet imports once, and what is doubtful is skipped with its reason', async () => {
  const file = `Stok Kodu;Ürün Adı;Fiyat;Stok;Açıklama;Ağırlık;Müşteri Fiyatı
007;Çaydanlık;1.250,50 TL;4;<p>Çelik<script>x()</script></p>;1,2;1500
C;Tabak;$5;1;;;\nD;Kase;5;1;fazla;;;9\n8,68E+12;Tava;5;1;;;\n007;Yine;5;1;;;\nE;Sürahi;;1;;;`;
  const run = await importFile(file);
  expect(reasons(run)).toEqual(['other_currency', 'uneven_row', 'mangled_code', 'duplicate_sku', 'missing_price']);
  expect(await find('caydanlik')).toMatchObject({
    description: 'Çelik',
    weightKg: 1.2,
    variants: [{ sku: '007', resellerPrice: '1250.50', customerPrice: '1500.00', stock: 4 }],
  });
  expect(await importFile(file)).toMatchObject({ added: 0, changed: 0, unchanged: 1, mappingFrom: 'saved' });
});

test('1.250 is read only when the file or staff settle its decimal mark', async () => {
  const doubtful = await preview('sku;name;price\nN1;Kupa;1.250');
  expect(reasons(doubtful)).toEqual(['ambiguous_number']);
  expect(await prices(await remap(doubtful, { decimalMark: '.' }))).toEqual(['1.25']);
  expect(await prices(await preview('sku;name;price\nN1;Kupa;1.250\nN2;Tas;45,0000'))).toEqual(['1250.00', '45.00']);
});

test.each([
  ['Fiyat (USD),KDV\nV,Vazo,10,20', 'other_currency', { rates: { USD: '41.25' } }, '412.50'],
  ['Fiyat,Döviz\nV,Vazo,10,EUR', 'other_currency', { rates: { EUR: '50' } }, '500.00'],
  ['Fiyat,KDV\nV,Vazo,10 usd,20', 'other_currency', { rates: { USD: '2' } }, '20.00'],
  ['Fiyat (KDV Hariç),KDV\nV,Vazo,10,20', 'vat_excluded', { vat: 'add' }, '12.00'],
  ['Fiyat,KDV,KDVDahil\nV,Vazo,10,10,false', 'vat_excluded', { vat: 'add' }, '11.00'],
])('a foreign or net price waits for staff: %j', async (rest, reason, word, price) => {
  const run = await preview(`sku,name,${rest}`);
  expect(reasons(run)).toEqual([reason]);
  expect(await prices(await remap(run, word))).toEqual([price]);
});

test('a count never brings back reserved units, and a file of counts needs no prices', async () => {
  const product = await world.product({ sku: 'HELD', stock: 10 });
  await (await world.reseller({ balance: '1000' })).order(product, 3);
  await importFile('<products><product><sku>HELD</sku><stock>9</stock></product></products>');
  expect(await world.stockOf(product)).toBe(6);
});

test("a file's new texts replace a product's, and its old ones do not undo staff's edits", async () => {
  const file = (name, text, size) => `sku,name,description,size,price\nT1,${name},${text},${size},10`;
  await importFile(file('Fener', 'Eski', 'S'));
  const { id } = await find('fener');
  await world.staff.api('PATCH /admin/products/{id}', { params: { id }, body: { name: 'Fener Pro' } });
  expect(await importFile(file('Fener', 'Yeni', 'M'))).toMatchObject({ changed: 1 });
  expect(await find('fener')).toMatchObject({
    name: 'Fener Pro',
    description: 'Yeni',
    variants: [{ options: { size: 'M' } }],
  });
  await importFile(file('Lamba', 'Yeni', 'M'));
  expect((await find('lamba')).id).toBe(id);
});

test("Shopify's rows become one product, with the option's name on every variant", async () => {
  const run =
    await importFile(`Handle,Title,Option1 Name,Option1 Value,Variant SKU,Variant Grams,Variant Price,Image Src
bere,Bere,Renk,Mavi,'01,250,20.00,https://supplier.example/1.jpg\nbere,,,Gri,,250,21.00,
bere,,,,,,,https://supplier.example/2.jpg`);
  expect(run).toMatchObject({ shape: 'shopify', products: 1, variants: 2, images: 2 });
  expect(await find('bere')).toMatchObject({
    weightKg: 0.25,
    variants: [
      { sku: '01', options: { Renk: 'Mavi' } },
      { sku: 'bere-Gri', options: { Renk: 'Gri' } },
    ],
  });
});

test('a full file zeroes what its own source no longer has, and nothing whose row is unreadable', async () => {
  const file = (...lines) => ['sku,name,price,stock', ...lines].join('\n');
  await importFile(file('X1,Başkası,5,5'));
  await importFile(file('F1,Makas,5,5', 'F2,Mandal,5,5', 'F3,Matara,5,5', 'F4,Minder,5,5', 'F5,Mumluk,5,5'));
  const cutShort = await preview(file('F1,Makas,5,5', 'F2,Man'), FULL);
  expect(cutShort.error.message).toMatch(/cut short/);

  const today = file('F2,Mandal,sorunuz,5', 'fazla,F3,Matara,5,5', ',Minder,5,5', 'F1,Makas,5,5');
  const run = await importFile(today, FULL);
  expect((await rows(run, 'zeroed')).map(({ sku }) => sku)).toEqual(['F5']);
  expect([(await find('mumluk')).stock, (await find('baskasi')).stock]).toEqual([0, 5]);
  expect(await importFile(today, FULL)).toMatchObject({ zeroed: 0, changed: 0 });
});

test('a barcode taken after the preview costs only its row', async () => {
  const run = await preview('sku,name,price,barcode\nB1,Havan,5,8690000000012\nB2,Kepçe,5,');
  await world.product({ variants: [{ sku: 'QUICKER', barcode: '8690000000012', resellerPrice: '5', stock: 1 }] });
  const result = await apply(run);
  expect(result).toMatchObject({ status: 'done', added: 1, skipped: 1 });
  expect(reasons(result)).toEqual(['barcode_taken']);
});

test("a Google Merchant feed gives each item its own price, not its shipping's", async () => {
  const item = (id, size, price, availability) => `<item><g:id>${id}</g:id><g:item_group_id>YLK</g:item_group_id>
    <title>Yün Yelek</title><link>https://supplier.example/?a=1&b=2</link><g:size>${size}</g:size>
    <g:shipping><g:country>TR</g:country><g:price>49.90 TRY</g:price></g:shipping><g:price>${price}</g:price>
    <g:sale_price>1.00 TRY</g:sale_price><g:availability>${availability}</g:availability><g:brand>Örgü & Co</g:brand>
    <g:google_product_category>212</g:google_product_category><g:product_type>Giyim &gt; Yelek</g:product_type>
    <g:shipping_weight>450 g</g:shipping_weight><g:image_link>https://supplier.example/y.jpg</g:image_link></item>`;
  const run = await preview(`<rss xmlns:g="http://base.google.com/ns/1.0" version="2.0"><channel><title>Mağaza</title>
    ${item('Y-S', 'S', '15.00 TRY', 'in stock')}${item('Y-M', 'M', '1,250.50 TRY', 'out_of_stock')}
    ${item('Y-L', 'L', '15.00 USD', 'in_stock')}${item('Y-XL', 'XL', '', 'preorder')}</channel></rss>`);
  expect([run.shape, reasons(run)]).toEqual(['google', ['other_currency', 'missing_price']]);
  await apply(await remap(run, { inStockCount: 7 }));
  expect(await find('yelek')).toMatchObject({
    name: 'Yün Yelek',
    brand: 'Örgü & Co',
    weightKg: 0.45,
    variants: [
      { sku: 'Y-S', resellerPrice: '15.00', stock: 7, options: { size: 'S' } },
      { sku: 'Y-M', resellerPrice: '1250.50', stock: 0 },
    ],
  });
});

test('a guessed price is questioned while the file has others, until staff choose', async () => {
  const run = await preview('sku,name,Fiyat,Toptan Fiyat\nG1,Güğüm,150,100');
  expect(run.otherPrices).toEqual(['Toptan Fiyat']);
  expect((await remap(run, {})).otherPrices).toEqual([]);
});

test('a new variant joins a product whose other rows are unchanged or skipped', async () => {
  const file = 'product code,sku,name,price,size\nPJ,PJ-S,Pijama,5,S\nPJ,PJ-M,Pijama,5,M';
  await importFile(file);
  expect(await importFile(`${file}\nPJ,PJ-L,Pijama,5,L`)).toMatchObject({ added: 1, unchanged: 2, variants: 3 });
  const renamed = 'product code,sku,name,price,size\nPJ,PJ-S,Pijama Takımı,sorunuz,S\nPJ,PJ-XL,Pijama Takımı,5,XL';
  expect(await importFile(renamed)).toMatchObject({ added: 1, skipped: 1 });
  expect(await find('pijama')).toMatchObject({ name: 'Pijama Takımı', variants: { length: 4 } });
});

test('two imports of one large file at once add each item once, in the order of the file', async () => {
  const lines = Array.from({ length: 3200 }, (_, n) => `W${String(n).padStart(4, '0')},Cetvel,5,Raf > Göz ${n % 7}`);
  const file = ['sku,name,price,category', ...lines].join('\n');
  await Promise.all([await preview(file), await preview(file)].map(apply));
  const { rows: stored } = await world.ctx.pool.query(
    "select sku from products p left join variants on product_id = p.id where name = 'Cetvel' order by p.id",
  );
  expect(stored.map(({ sku }) => sku)).toEqual(lines.map((line) => line.slice(0, 5)));
}, 120_000);

test('an import that broke off does not write again what it had written', async () => {
  const lines = Array.from({ length: 900 }, (_, n) => `D${n},Düdük n${n},5,9`);
  const run = await preview(['sku,name,price,stock', ...lines].join('\n'));
  await world.ctx.pool.query("alter table variants add constraint in_the_way check (sku <> 'D0')");
  await decide(world.ctx, run.id, 'applying');
  await expect(applyImport(world.ctx, run.id)).rejects.toThrow('in_the_way');
  const [{ id }] = (await find('n899')).variants;
  await world.staff.api('PATCH /admin/variants/{id}', { params: { id }, body: { stock: 1 } });
  await world.ctx.pool.query('alter table variants drop constraint in_the_way');
  expect(await apply(run)).toMatchObject({ status: 'done', added: 900 });
  expect([(await find('duduk n0')).stock, (await find('n899')).stock]).toEqual([9, 1]);
}, 120_000);
