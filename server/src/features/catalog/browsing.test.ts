import { expect, test } from 'vitest';
import { allItems, refusal } from '../../../test/support/client.ts';
import { startWorld } from '../../../test/support/world.ts';
import { transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { categoryAt, insertProducts, insertVariants } from './index.ts';

const world = await startWorld({ worker: false });
const { staff, ctx } = world;
const [reseller, customer] = [await world.reseller(), await world.customer()];

const names = async (query, who = reseller, route = 'GET /products') =>
  (await allItems(who.api, route, { query })).map(({ name }) => name);
const edit = ({ id }, body) => staff.api('PATCH /admin/products/{id}', { params: { id }, body });

const shelves = [await categoryAt(ctx, ['Kamp', 'Çadır']), await categoryAt(ctx, ['KAMP', 'Tulum'])];
const tents = Array.from({ length: 130 }, (_, index) => ({
  id: newId(),
  name: `${['Çadır', 'Çadırlık Bez', 'Çadır Çadırı'][index % 3]} ${index}`,
  categoryId: shelves[index % 2],
  shippingCost: 0n,
}));
await transaction(ctx, async (tx) => {
  await insertProducts(tx, tents);
  await insertVariants(
    tx,
    tents.map(({ id }, index) => ({ productId: id, sku: `TNT-${index}`, resellerPrice: 5000n, stock: index })),
  );
});
const newestTents = tents.map(({ name }) => name).reverse();

test('pages come newest first, fifty at a time, and a category includes those under it', async () => {
  const first = await reseller.api('GET /products');
  expect(first.items).toHaveLength(50);
  await world.product();
  const rest = await reseller.api('GET /products', { query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual(newestTents.slice(0, 100));
  expect(await names({ categoryId: await categoryAt(ctx, ['kamp']) })).toEqual(newestTents);
  expect(await names({ categoryId: shelves[0] })).toHaveLength(65);
  for (const q of [undefined, 'çadır'])
    expect((await refusal(reseller.api('GET /products', { query: { q, cursor: 'x' } }))).fields).toEqual({
      cursor: 'invalid',
    });
});

test('a search pages through each match once, whole words before their completions', async () => {
  const found = await names({ q: 'CADIR' });
  expect(found.toSorted()).toEqual(newestTents.toSorted());
  expect(found[0]).toBe('Çadır 0');
  expect(found.slice(-43).every((name) => name.startsWith('Çadırlık'))).toBe(true);
  expect(await names({ q: 'bez çad', categoryId: shelves[1] })).toHaveLength(22);
  expect(await names({ q: 'tnt-' })).toEqual(newestTents);
});

test('a search ignores Turkish case and accents, knows brands and codes, and follows a rename', async () => {
  const lamp = await world.product({ name: 'IŞIKLI Masa Lambası', brand: 'İmbat', sku: 'Ayna' });
  await world.product({ name: 'Ayna' });
  for (const q of ['isikli', 'ışıklı LAMBA', 'imbat masa', lamp.variants[0].barcode])
    expect(await names({ q })).toEqual([lamp.name]);
  expect(await names({ q: 'ayna' })).toEqual([lamp.name, 'Ayna']);
  for (const q of ['%', 'ışıklı sehpa', "'"]) expect(await names({ q })).toEqual([]);

  await edit(lamp, { name: 'Pirinç Abajur' });
  expect([await names({ q: 'ışıklı' }), await names({ q: 'abajur imbat' })]).toEqual([[], ['Pirinç Abajur']]);
  await edit(lamp, { brand: null });
  expect([await names({ q: 'imbat' }), await names({ q: 'abajur' })]).toEqual([[], ['Pirinç Abajur']]);
});

test("a row shows this moment's price and stock, and only staff see what is off sale", async () => {
  const variants = [
    { sku: 'V-1', resellerPrice: '80', customerPrice: '120', stock: 2 },
    { sku: 'V-2', resellerPrice: '90', stock: 30 },
  ];
  const vase = await world.product({ name: 'Vazo', variants });
  const row = async (who) => (await who.api('GET /products', { query: { q: 'vazo' } })).items[0];
  const retire = ({ id }) => staff.api('PATCH /admin/variants/{id}', { params: { id }, body: { active: false } });
  expect(await row(reseller)).toMatchObject({ resellerPrice: '80.00', stock: 32 });
  expect(await names({ show: 'low_stock' }, staff, 'GET /admin/products')).toEqual(['Vazo', ...newestTents.slice(-6)]);
  await retire(vase.variants[1]);
  expect(await row(customer)).toMatchObject({ resellerPrice: '120.00', stock: 2 });
  await retire(vase.variants[0]);
  expect(await row(reseller)).toBeUndefined();
  await edit(vase, { active: false });
  expect((await staff.api('GET /admin/products', { query: { show: 'inactive' } })).items).toMatchObject([
    { name: 'Vazo', sku: 'V-1', variantCount: 2, active: false, stock: 0 },
  ]);
});

test("favorites and My Store are each member's own", async () => {
  const params = { productId: tents[3].id };
  for (const _twice of [1, 2]) await customer.api('PUT /favorites/{productId}', { params });
  await reseller.api('PUT /store/{productId}', { params, body: { salePrice: '99.90' } });
  expect(await names({ tab: 'favorites', q: 'çadır' }, customer)).toEqual(['Çadır 3']);
  expect(await names({ tab: 'favorites' })).toEqual([]);
  expect((await reseller.api('GET /products', { query: { tab: 'store' } })).items).toMatchObject([
    { salePrice: '99.90' },
  ]);
  expect((await refusal(names({ tab: 'store' }, customer))).code).toBe('forbidden');

  await customer.api('DELETE /favorites/{productId}', { params });
  await reseller.api('DELETE /store/{productId}', { params });
  expect([await names({ tab: 'favorites' }, customer), await names({ tab: 'store' })]).toEqual([[], []]);
});

test('two categories in one place cannot share a name', async () => {
  const garden = await world.category('Bahçe');
  await world.category('Bahçe', garden.id);
  const rename = (name) => staff.api('PATCH /admin/categories/{id}', { params: { id: garden.id }, body: { name } });
  expect((await refusal(rename('kamp'))).fields).toEqual({ name: 'taken' });
  await rename('Avlu');
  expect((await customer.api('GET /categories')).items[0]).toEqual({ ...garden, name: 'Avlu' });
});
