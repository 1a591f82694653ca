import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { startWorld } from '../../../test/support/world.ts';
import { transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { insertProducts, insertVariants } from '../catalog/index.ts';

const world = await startWorld({ worker: false });
const { ctx } = world;

const put = (who, { id }, body) => who.api('PUT /store/{productId}', { params: { productId: id }, body });
const pricesOf = async (who, { id }) =>
  (await who.api('GET /products/{id}', { params: { id } })).variants.map(({ salePrice }) => salePrice);
const changesFor = async ({ id }) =>
  (await ctx.db.deleteFrom('offerChanges').where('userId', '=', id).returningAll().execute()).length;

let serial = 0;
const productCosting = (costs, fields = {}) =>
  world.product({
    variants: costs.map((resellerPrice) => ({ sku: `S-${++serial}`, resellerPrice, stock: 1 })),
    ...fields,
  });

test('a price covers each variant that has none of its own, up to a hundred times its cost', async () => {
  const [reseller, other] = [await world.reseller(), await world.reseller()];
  const product = await productCosting(['1', '100']);
  const single = (salePrice, id = product.variants[0].id) => ({ salePrice: '200', variants: [{ id, salePrice }] });
  const problems = async (body) => (await refusal(put(reseller, product, body))).fields;
  expect(await problems({ salePrice: '100.01' })).toEqual({ salePrice: 'too_large' });
  expect(await problems(single('100.01'))).toEqual({ 'variants.0.salePrice': 'too_large' });
  expect(await problems(single('5', product.id))).toEqual({ 'variants.0.id': 'not_found' });
  expect(await changesFor(reseller)).toBe(0);

  await put(reseller, product, single('100'));
  await put(reseller, product, { salePrice: '250' });
  expect(await pricesOf(reseller, product)).toEqual(['100.00', '250.00']);
  expect(await pricesOf(other, product)).toEqual([null, null]);
  await put(reseller, product, { salePrice: '99', variants: [] });
  expect(await pricesOf(reseller, product)).toEqual(['99.00', '99.00']);
  await reseller.api('DELETE /store/{productId}', { params: { productId: product.id } });
  expect(await pricesOf(reseller, product)).toEqual([null, null]);
  expect(await changesFor(reseller)).toBe(8);
});

test('bulk pricing does what its preview said, and keeps the profit asked for', async () => {
  const reseller = await world.reseller();
  const { id: categoryId } = await world.category('Züccaciye');
  const [mug, set, pin] = [
    await productCosting(['100'], { categoryId }),
    await productCosting(['100', '200'], { categoryId }),
    await productCosting(['0.50'], { categoryId }),
  ];
  await productCosting(['100'], { categoryId, active: false });
  await put(reseller, mug, { salePrice: '150' });

  const body = { categoryId, method: 'profit', value: '60' };
  const { samples, ...counts } = await reseller.api('POST /store/bulk-previews', { body });
  expect(counts).toEqual({ added: 1, repriced: 1, unchanged: 0, overLimit: 1, losing: 0 });
  expect(samples[0]).toMatchObject({ productId: mug.id, oldPrice: '150.00', newPrice: '200.00', profit: '60.00' });
  expect(await pricesOf(reseller, set)).toEqual([null, null]);

  expect(await reseller.api('POST /store/bulk', { body })).toEqual(counts);
  expect([await pricesOf(reseller, set), await pricesOf(reseller, pin)]).toEqual([['200.00', '317.65'], [null]]);
  await changesFor(reseller);
  expect(await reseller.api('POST /store/bulk', { body })).toMatchObject({ unchanged: 2, repriced: 0 });
  expect(await changesFor(reseller)).toBe(0);

  const thin = { method: 'markup', value: '10.95', ending: 90 };
  const bulk = (choice) => reseller.api('POST /store/bulk', { body: { ...thin, ...choice } });
  expect(await bulk({ productIds: [mug.id, pin.id], keepPrices: true })).toMatchObject({ added: 1, unchanged: 1 });
  expect(await bulk({ allMyStore: true })).toMatchObject({ repriced: 2, losing: 3 });
  expect(await pricesOf(reseller, set)).toEqual(['111.90', '221.90']);
  for (const choice of [{}, { allMyStore: true, categoryId }])
    expect((await refusal(bulk(choice))).fields).toEqual({ productIds: 'invalid' });
});

test('a category of more than a thousand products is priced whole', async () => {
  const reseller = await world.reseller();
  const { id: categoryId } = await world.category('Vida');
  const products = Array.from({ length: 1001 }, () => ({ id: newId(), name: 'Vida', categoryId, shippingCost: 0n }));
  await transaction(ctx, async (tx) => {
    await insertProducts(tx, products);
    await insertVariants(
      tx,
      products.map(({ id }) => ({ productId: id, sku: id, resellerPrice: 100n, stock: 1 })),
    );
  });
  const body = { categoryId, method: 'markup', value: '50' };
  expect(await reseller.api('POST /store/bulk', { body })).toMatchObject({ added: 1001 });
  expect(await pricesOf(reseller, products.at(-1))).toEqual(['1.50']);
});
