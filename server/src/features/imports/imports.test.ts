import { expect, test } from 'vitest';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld({ worker: false });

async function importFile(body) {
  const headers = { authorization: `Bearer ${world.staff.token}`, 'content-type': 'application/octet-stream' };
  const preview = await (await fetch(`${world.url}/api/v1/admin/imports`, { method: 'POST', headers, body })).json();
  return preview.error ? preview : world.staff.api('POST /admin/imports/{id}/apply', { params: { id: preview.id } });
}

test('a Turkish spreadsheet imports once, and what is doubtful is skipped with its reason', async () => {
  const file = 'Stok Kodu;Ürün Adı;Fiyat;Stok\n007;Çaydanlık;1.250,50 TL;4\nB;Kupa;1.250;1\nC;Tabak;$5;1\n';
  const { added, problems } = await importFile(file);
  expect([added, ...problems.map(({ reason }) => reason)]).toEqual([1, 'ambiguous_number', 'other_currency']);
  const { items } = await world.staff.api('GET /products', { query: { q: 'caydanlik' } });
  expect(items).toMatchObject([{ resellerPrice: '1250.50', stock: 4 }]);
  expect(await importFile(file)).toMatchObject({ added: 0, changed: 0, unchanged: 1 });
});

test('a count never brings back reserved units', async () => {
  const product = await world.product({ sku: 'HELD', stock: 10 });
  await (await world.reseller({ balance: '1000' })).order(product, 3);
  await importFile('<products><product><sku>HELD</sku><price>100</price><stock>9</stock></product></products>');
  expect(await world.stockOf(product)).toBe(6);
});

test('XML that is cut short is refused', async () => {
  expect((await importFile('<products><product><sku>A</sku></product>')).error.code).toBe('unreadable_file');
});
