import { expect, test } from 'vitest';
import { addPicture, mapBrand, mapCategory, readyProduct } from '../../../test/support/ready-products.ts';
import { newSeller } from '../../../test/support/sandbox-control.ts';
import { startWorld } from '../../../test/support/world.ts';
import { prepareDrafts } from './index.ts';

const world = await startWorld({ worker: false });
const { staff, ctx } = world;
const reseller = await world.reseller({ balance: '1000' });
const params = { platform: 'trendyol' };
const { keys } = await newSeller(world.sandboxUrl, 'trendyol');
await reseller.api('PUT /integrations/{platform}', { params, body: { keys } });

const [clothes, shoes] = [await world.category('Kadın Giyim'), await world.category('Ayakkabı')];
const addShirt = () => readyProduct(world, ['trendyol'], { categoryId: clothes.id });
const [shirt, twin] = [await addShirt(), await addShirt()];
const editShirt = (body) => staff.api('PATCH /admin/products/{id}', { params: { id: shirt.id }, body });
const editVariant = (body) => staff.api('PATCH /admin/variants/{id}', { params: { id: shirt.variants[0].id }, body });

/** How many are on sale, and ready for Trendyol and for Amazon. Publishing must judge the same. */
async function counts() {
  const { items } = await staff.api('GET /admin/mappings');
  const readyOn = async (platform) => {
    const { ready } = items.find((item) => item.platform === platform);
    const drafts = await prepareDrafts(ctx, platform, [shirt.id, twin.id]);
    expect([...drafts.values()].filter(({ obstacles }) => obstacles.length === 0)).toHaveLength(ready);
    return ready;
  };
  return [items[0].total, await readyOn('trendyol'), await readyOn('amazon')];
}

test('the counts follow each change at once, and agree with publishing', async () => {
  const sized = (Beden) => ({ options: { Beden } });
  const steps = {
    'no change': [() => {}, [2, 2, 2]],
    'an invalid barcode': [() => editVariant({ barcode: '123' }), [2, 2, 1]],
    'a variant off sale': [() => editVariant({ active: false }), [1, 1, 1]],
    'a new variant': [
      () => editShirt({ variants: [{ sku: 'NEW', resellerPrice: '5', stock: 1, ...sized('M') }] }),
      [2, 2, 2],
    ],
    'a variant back on sale': [() => editVariant({ active: true }), [2, 2, 1]],
    'a mapping that asks for a size': [
      () => mapCategory(world, 'trendyol', clothes.id, { Renk: 'Beyaz', Menşei: 'TR' }),
      [2, 0, 1],
    ],
    'an attribute': [() => editShirt({ attributes: { Beden: 'M' } }), [2, 1, 1]],
    'an option that the platform lacks': [() => editVariant(sized('Devasa')), [2, 0, 1]],
    'an option that it has': [() => editVariant(sized('M')), [2, 1, 1]],
    'no picture': [() => editShirt({ imageIds: [] }), [2, 0, 1]],
    'a picture': [() => addPicture(world, shirt), [2, 1, 1]],
    'no brand': [() => editShirt({ brand: null }), [2, 0, 1]],
    'a mapped default brand': [() => mapBrand(world, 'trendyol', 'Markasız'), [2, 1, 1]],
    'another default brand': [() => staff.api('PATCH /admin/settings', { body: { defaultBrand: 'Yeni' } }), [2, 0, 1]],
    'a mapped brand': [() => editShirt({ brand: 'LODOS' }), [2, 1, 1]],
    'an unmapped category': [() => editShirt({ categoryId: shoes.id }), [2, 0, 1]],
    'a product off sale': [() => editShirt({ active: false }), [1, 0, 1]],
  };
  for (const [step, [change, expected]] of Object.entries(steps)) {
    await change();
    expect(await counts(), step).toEqual(expected);
  }
});

test('staff who look at once after a change all see it, counted once', async () => {
  await editShirt({ active: true });
  const lists = await Promise.all(
    [1, 2, 3, 4].map(() => staff.api('GET /admin/mappings/{platform}/brands', { params })),
  );
  for (const { items } of lists) expect(items).toMatchObject([{ products: 2 }]);
});

test('a sale, and a new price, stock or name, leave nothing to count again', async () => {
  await counts();
  await reseller.order(twin);
  await editVariant({ resellerPrice: '77.00', stock: 3 });
  await editShirt({ name: 'Keten gömlek' });
  expect((await ctx.pool.query('select from census_changes')).rowCount).toBe(0);
});
