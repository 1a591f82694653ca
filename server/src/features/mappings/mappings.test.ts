import { PLATFORM_IDS } from '@reseller/core';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { addPicture, FALLBACKS, mapBrand, mapCategory, readyProduct } from '../../../test/support/ready-products.ts';
import { newSeller } from '../../../test/support/sandbox-control.ts';
import { startWorld } from '../../../test/support/world.ts';
import { mapByName, prepareDrafts } from './index.ts';

const world = await startWorld({ worker: false });
const { staff, ctx } = world;
const reseller = await world.reseller();

async function connect(platform) {
  const seller = await newSeller(world.sandboxUrl, platform);
  await reseller.api('PUT /integrations/{platform}', { params: { platform }, body: { keys: seller.keys } });
  await reseller.api('POST /integrations/{platform}/test', { params: { platform } });
  return seller;
}
const read = (list, query?, platform = 'trendyol') =>
  staff.api(`GET /admin/mappings/{platform}/${list}`, { params: { platform }, query });
const prepare = async ({ id }, platform = 'trendyol') => (await prepareDrafts(ctx, platform, [id])).get(id);
const readiness = async () => (await staff.api('GET /admin/mappings')).items;

const trendyol = await connect('trendyol');
const clothes = await world.category('Kadın Giyim');
const sized = (Beden, rest = {}) => ({ sku: `T-${Beden}`, resellerPrice: '50', stock: 1, options: { Beden, ...rest } });
const shirt = await world.product({
  name: 'Gömlek <Keten>',
  categoryId: clothes.id,
  attributes: { RENK: 'kirmizi' },
  variants: [sized('m'), sized('XXL', { Renk: 'Vişne' })],
});

test('each thing that a product lacks is named, until it is ready', async () => {
  expect((await prepare(shirt)).obstacles).toEqual([
    { obstacle: 'category_unmapped', detail: 'Kadın Giyim' },
    { obstacle: 'brand_unmapped', detail: 'Markasız' },
    { obstacle: 'image_missing', detail: null },
  ]);
  const { images } = await addPicture(world, shirt);
  await mapBrand(world, 'trendyol', 'MARKASIZ');
  await mapCategory(world, 'trendyol', clothes.id, {});
  expect((await prepare(shirt)).obstacles).toEqual([{ obstacle: 'attribute_missing', detail: 'Menşei, Beden' }]);
  expect((await readiness())[0]).toMatchObject({ platform: 'trendyol', hasConnection: true, ready: 0, total: 1 });
  expect((await readiness()).filter(({ hasConnection }) => hasConnection)).toHaveLength(1);

  await mapCategory(world, 'trendyol', clothes.id);
  const drafts = (await prepare(shirt)).variants.map(({ draft }) => draft);
  expect(drafts[0]).toMatchObject({
    hasSiblings: true,
    description: '<p>Gömlek &lt;Keten&gt;</p>',
    brand: { name: 'Markasız', id: expect.any(String) },
    imageUrls: [`https://shop.example${images[0].jpegUrl}`],
  });
  const answers = drafts.map(({ attributes }) =>
    attributes.map(({ value, valueId }) => (valueId ? value : `"${value}"`)),
  );
  expect(answers).toEqual([
    ['Kırmızı', 'TR', 'M'],
    ['"Vişne"', 'TR', 'Standart'],
  ]);
  expect((await read('categories')).items).toMatchObject([{ products: 1, ready: 1, remote: { name: 'Moda > Giyim' } }]);
  expect((await read('categories')).items[0].attributes[0]).toEqual({
    id: expect.any(String),
    source: 'Renk',
    fallback: 'Beyaz',
  });
  expect((await read('brands')).items).toMatchObject([
    { brand: 'Markasız', products: 1, remote: { name: 'Markasız' } },
  ]);
});

test("a platform's lists are searched and suggested from, and read once", async () => {
  const callsBefore = await trendyol.calls();
  const found = await read('remote-categories', { q: 'evcil KOPEK' });
  expect(found.items.map(({ name }) => name)).toEqual(['Evcil Hayvan > Köpek Ürünleri']);
  const [remote] = (await read('remote-categories', { categoryId: clothes.id })).items;
  const { items } = await read('remote-attributes', { categoryId: clothes.id, remoteId: remote.id });
  expect(items.map(({ suggestedSource }) => suggestedSource)).toEqual(['RENK', null, 'Beden', null]);
  expect(await trendyol.calls()).toEqual(callsBefore);

  const params = { platform: 'trendyol', categoryId: clothes.id };
  const problems = async (body) =>
    (await refusal(staff.api('PUT /admin/mappings/{platform}/categories/{categoryId}', { params, body }))).fields;
  const fromMars = [{ id: items[1].id, source: null, fallback: 'Mars' }];
  expect(await problems({ remote, attributes: fromMars })).toEqual({ 'attributes.0.fallback': 'invalid' });
  expect(await problems({ remote: { id: '0', name: 'x' }, attributes: [] })).toEqual({ 'remote.id': 'not_found' });
});

test('staff are told when a list cannot be read', async () => {
  const categoriesOf = (platform) => refusal(read('remote-categories', { q: 'giyim' }, platform));
  expect((await categoriesOf('n11')).code).toBe('not_connected');
  expect((await categoriesOf('shopify')).fields).toEqual({ platform: 'invalid' });
  await (await connect('n11')).revokeKeys();
  expect((await categoriesOf('n11')).code).toBe('platform_failed');
});

test('mapping by name makes a catalog ready on all nine platforms', async () => {
  await staff.api('PATCH /admin/products/{id}', { params: { id: shirt.id }, body: { active: false } });
  for (const platform of PLATFORM_IDS) await connect(platform);
  await addPicture(world, await world.product({ categoryId: (await world.category('AYAKKABI')).id, brand: 'poyraz' }));
  for (const platform of PLATFORM_IDS) await mapByName(ctx, platform, FALLBACKS);
  const mug = await readyProduct(world, PLATFORM_IDS);
  expect((await readiness()).map(({ ready, total }) => [ready, total])).toEqual(PLATFORM_IDS.map(() => [2, 2]));

  await staff.api('PATCH /admin/variants/{id}', { params: { id: mug.variants[0].id }, body: { barcode: '123' } });
  expect((await prepare(mug, 'amazon')).obstacles).toEqual([{ obstacle: 'barcode_invalid', detail: '123' }]);
  expect(await prepare(shirt, 'shopify')).toEqual({
    obstacles: [{ obstacle: 'inactive', detail: null }],
    variants: [],
  });
});
