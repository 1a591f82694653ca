import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { importing, workbook } from '../../../test/support/imports.ts';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld({ worker: false });
const { preview, apply, rows, serve, fetchesOf } = importing(world);

const HEADER = ['Stok Kodu', 'Ürün Adı', 'Fiyat', 'Stok', 'KDV'];
const CSV = `${HEADER.join(';')}\n007;Işıklı Şamdan;1.250,50;4;20\n`;
const XML = `<?xml version="1.0" encoding="ISO-8859-9"?><Urunler><Urun><UrunAdi>Işıklı Şamdan</UrunAdi>
  <Secenek><StokKodu>007</StokKodu><Fiyat>1250.50</Fiyat><StokAdedi>4</StokAdedi></Secenek></Urun></Urunler>`;
const XLSX = workbook([['Ocak listesi'], HEADER, [[7, '000'], 'Işıklı Şamdan', 1250.4999999999998, 4, [0.2, '0%']]]);

const TURKISH_BYTES = { ı: 'ý', İ: 'Ý', ş: 'þ', Ş: 'Þ', ğ: 'ð', Ğ: 'Ð' };
const windows1254 = (text) =>
  Buffer.from(
    text.replace(/[ıİşŞğĞ]/g, (letter) => TURKISH_BYTES[letter]),
    'latin1',
  );

test.each([
  ['CSV under a title, with CRLF and a BOM', `\ufeffOcak listesi, 2027\n\n${CSV}`.replaceAll('\n', '\r\n')],
  ['CSV in Windows-1254', windows1254(CSV)],
  ['tab-separated text in UTF-16', Buffer.from(`\ufeff${CSV.replaceAll(';', '\t')}`, 'utf16le')],
  ['XML in ISO-8859-9', windows1254(XML)],
  ['a workbook whose code is a padded number', XLSX],
])('%s reads the same as any other', async (_, file) => {
  const run = await preview(file);
  expect(run.error).toBeNull();
  expect(await rows(run, 'added')).toMatchObject([{ sku: '007', name: 'Işıklı Şamdan', price: '1250.50', stock: 4 }]);
});

test("a workbook's dollar format, and codes that it took for a date or cut short, are not read as they stand", async () => {
  const file = workbook([HEADER, ['A', 'Vazo', [5, '[$$-409]0.00']], [[46054, 'd-mmm'], 'Tas', 5], [1.2e17, 'Kap', 5]]);
  const { problems } = await preview(file);
  expect(problems.map(({ reason }) => reason)).toEqual(['other_currency', 'mangled_code', 'mangled_code']);
});

test('UTF-8 that begins with a long stretch of plain letters is still UTF-8', async () => {
  const run = await preview(`sku;name;price;description\nA;Kupa;5;${'bir de bu var '.repeat(5000)}\nB;Şişe;1.25E+03;`);
  expect((await rows(run, 'added'))[1]).toMatchObject({ name: 'Şişe', price: '1250.00' });
});

test.each([
  ['cut short', XML.slice(0, -10), /XML is broken/],
  ['nested too deep', `<product>${'<a>'.repeat(40)}`, /deeper than 32/],
  ['one huge product', `<product><name>${'x'.repeat(1_200_000)}</name></product>`, /within 1 MB/],
  ['one huge cell', `sku,name\nA,"${'x'.repeat(1_200_000)}"`, /CSV is broken/],
  ['too wide', `${'a,'.repeat(1001)}\n1`, /1000 columns/],
  ['too large once unzipped', workbook([HEADER], { 'xl/styles.xml': ' '.repeat(10_000_001) }), /over 10 MB/],
  ['half a workbook', XLSX.subarray(0, 400), /damaged or cut short/],
  ['only a header', HEADER.join(), /no products/],
])('a file that is %s is refused with the cause', async (_, file, cause) => {
  expect((await preview(file)).error).toMatchObject({ code: 'unreadable_file', message: expect.stringMatching(cause) });
});

test('a bare & and the names that HTML has for letters read as clean XML does, wherever the file is cut in pieces', async () => {
  const feed = (padding, name) => `<p><!--${' '.repeat(padding)}--><product><name>${name}</name>
    <sku>A</sku><price>5</price><link to="?a=1&copy=2"/></product></p>`;
  const name = 'A&B &amp; <![CDATA[&amp; C&D]]>&#246;&ouml; E&F; &';
  const nameAt = feed(0, name).indexOf(name);
  for (const cut of [2, 6, 11, 15, 19, 29, 30, 34, 40, 46, 50]) {
    const run = await preview(feed(65_536 - nameAt - cut, name));
    expect(await rows(run, 'added')).toMatchObject([{ name: 'A&B & &amp; C&Döö E&F; &' }]);
  }
});

test('no external entity is read', async () => {
  const path = join(world.ctx.config.dataDir, 'note.txt');
  await Promise.all([writeFile(path, 'private'), serve('note.txt', 'private')]);
  for (const address of [`file://${path}`, `${world.sandboxUrl}/supplier.example/note.txt`]) {
    const file = `<!DOCTYPE p [<!ENTITY e SYSTEM "${address}">]><p><product><sku>A</sku><name>&e;</name></product></p>`;
    expect((await preview(file)).error.message).toMatch(/undefined entity/);
  }
  expect(await fetchesOf('note.txt')).toBe(0);
});

async function expectResultOrRefusal(file) {
  const run = await preview(file);
  if (run.error) expect(run.error.code).toBe('unreadable_file');
  else expect((await apply(run)).status).toBe('done');
}

test('a damaged file is imported or clearly refused', async () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(fc.constantFrom(CSV, XML, XLSX), damage, (file, changes) => {
    const bytes = Buffer.from(file);
    for (const [place, byte] of changes) bytes[place % bytes.length] = byte;
    return expectResultOrRefusal(bytes);
  });
  await fc.assert(property, { seed: 6, numRuns: 90 });
}, 120_000);

test('whatever its cells hold, a table is imported or clearly refused', async () => {
  const header = 'sku,name,price,stock,barcode,category,brand,images,size,weight,desi,kdv,currency,shipping cost';
  const odd = fc.constantFrom(
    '',
    '',
    '1',
    '-1',
    '1e9',
    '0,005',
    '999999999999',
    '__proto__',
    '>',
    '\u0301',
    'https://',
  );
  const cell = fc.oneof({ arbitrary: odd, weight: 2 }, { arbitrary: fc.string({ unit: 'binary' }), weight: 1 });
  const row = fc.tuple(fc.nat(13), cell, fc.nat(13), cell).map(([a, first, b, second]) => {
    const cells = Object.assign([`Z${a}-${b}`, 'Zincir', '5', ...Array(11).fill('')], { [a]: first, [b]: second });
    return cells.map((text) => `"${text.replaceAll('"', '""')}"`).join();
  });
  const table = fc.array(row, { minLength: 30, maxLength: 60 });
  const property = fc.asyncProperty(table, (lines) => expectResultOrRefusal([header, ...lines].join('\n')));
  await fc.assert(property, { seed: 6, numRuns: 20 });
}, 120_000);
