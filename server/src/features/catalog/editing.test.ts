import { isEan13 } from '@reseller/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld({ worker: false });
const { staff } = world;
const [reseller, customer] = [await world.reseller(), await world.customer()];

const read = (who, { id }) => who.api('GET /products/{id}', { params: { id } });
const edit = ({ id }, body) => staff.api('PATCH /admin/products/{id}', { params: { id }, body });
const editVariant = ({ id }, body) => staff.api('PATCH /admin/variants/{id}', { params: { id }, body });
const variant = (sku, rest = {}) => ({ sku, resellerPrice: '100', stock: 5, ...rest });
const takeOfferChanges = async () => (await world.ctx.db.deleteFrom('offerChanges').returningAll().execute()).length;

test('each role sees its own price, and members see nothing inactive', async () => {
  const product = await world.product({
    variants: [variant('A-1', { customerPrice: '130' }), variant('A-2', { resellerPrice: '90' })],
  });
  await reseller.api('PUT /store/{productId}', { params: { productId: product.id }, body: { salePrice: '200' } });
  await editVariant(product.variants[1], { active: false });
  const { id, barcode } = product.variants[0];
  const shared = { id, barcode, sku: 'A-1', options: {}, stock: 5 };

  expect(await read(customer, product)).toMatchObject({ resellerPrice: '130.00', stock: 5 });
  expect((await read(customer, product)).variants).toEqual([{ ...shared, resellerPrice: '130.00' }]);
  expect((await read(reseller, product)).variants).toEqual([
    { ...shared, resellerPrice: '100.00', salePrice: '200.00' },
  ]);

  await edit(product, { active: false });
  expect((await refusal(read(reseller, product))).code).toBe('not_found');
  expect((await read(staff, product)).variants).toHaveLength(2);
});

test('a code is taken whatever its case, and a refused product leaves nothing behind', async () => {
  const first = await world.product({ variants: [variant('IŞIK-1', { barcode: 'ab12' })] });
  const create = (...variants) => refusal(world.product({ variants }));
  expect((await create(variant('B-1'), variant('ışık-1'))).fields).toEqual({ 'variants.1.sku': 'taken' });
  expect((await create(variant('B-1'), variant('b-1'))).fields).toEqual({ 'variants.1.sku': 'taken' });
  expect((await create(variant('B-1', { barcode: 'AB12' }))).fields).toEqual({ 'variants.0.barcode': 'taken' });

  const second = await world.product({ sku: 'B-1' });
  expect((await refusal(editVariant(second.variants[0], { barcode: 'Ab12' }))).fields).toEqual({ barcode: 'taken' });
  const edited = await edit(first, { variants: [variant('ışık-1', { stock: 7 }), variant('IŞIK-2')] });
  expect(edited.variants).toMatchObject([{ sku: 'IŞIK-1', barcode: 'ab12', stock: 7 }, { sku: 'IŞIK-2' }]);
});

test('an in-house barcode is a valid EAN-13 that steps round those that suppliers gave', async () => {
  await world.ctx.pool.query("select setval('in_house_barcodes', 500)");
  await world.product({ variants: [variant('C-1', { barcode: '2860000005010' })] });
  const { barcode } = (await world.product()).variants[0];
  expect(barcode).toBe('2860000005027');
  expect([barcode, '4006381333931', '4006381333932'].map(isEan13)).toEqual([true, true, false]);
});

test('a count typed over a stale stock is refused whole', async () => {
  const product = await world.product({ stock: 10 });
  const [only] = product.variants;
  expect((await editVariant(only, { stock: 8, expectedStock: 10 })).stock).toBe(8);
  const stale = await refusal(editVariant(only, { stock: 20, expectedStock: 10, resellerPrice: '1' }));
  expect(stale.code).toBe('stock_changed');
  expect(await read(staff, product)).toMatchObject({ stock: 8, resellerPrice: '100.00' });
});

test('an edit from before a sale, with the stock that it saw or with none, does not bring the sold units back', async () => {
  const product = await world.product({ sku: 'SOLD', stock: 10 });
  await (await world.reseller({ balance: '1000' })).order(product, 3);
  const send = (rest) => edit(product, { variants: [{ sku: 'SOLD', resellerPrice: '99', ...rest }] });
  expect((await refusal(send({ stock: 10, expectedStock: 10 }))).code).toBe('stock_changed');
  expect((await refusal(send({ stock: 1, expectedStock: null }))).fields).toEqual({ 'variants.0.sku': 'taken' });
  expect(await send({})).toMatchObject({ stock: 7, resellerPrice: '99.00' });
  expect((await send({ stock: 12, expectedStock: 7 })).stock).toBe(12);
  expect((await send({ stock: 20 })).stock).toBe(20);
});

test('listings hear of each change that moves an offer, and of no other', async () => {
  const product = await world.product();
  await takeOfferChanges();
  await edit(product, { name: 'Yeni ad', shippingCost: '10' });
  await editVariant(product.variants[0], { resellerPrice: '100', customerPrice: '150' });
  expect(await takeOfferChanges()).toBe(0);
  for (const body of [{ shippingCost: '11' }, { desi: 3 }, { active: false }]) await edit(product, body);
  for (const body of [{ resellerPrice: '101' }, { stock: 3 }, { active: false }])
    await editVariant(product.variants[0], body);
  expect(await takeOfferChanges()).toBe(6);
});

test('a description keeps its words and layout, and loses scripts and links', async () => {
  const description =
    '<p onclick="x()">&Ccedil;elik &amp; <a href="https://supplier.example">cam</a></p><script>x()</script><ul><li>1 &lt; 2</li></ul>';
  expect(await world.product({ description })).toMatchObject({
    description: 'Çelik & cam\n• 1 < 2',
    descriptionHtml: '<p>Çelik &amp; cam</p><ul><li>1 &lt; 2</li></ul>',
  });
  expect(await world.product({ description: 'Boy < 5 cm\nA & B' })).toMatchObject({
    description: 'Boy < 5 cm\nA & B',
    descriptionHtml: '<p>Boy &lt; 5 cm<br />A &amp; B</p>',
  });
});

test('a picture is served upright, in sizes and without its metadata; anything else is refused', async () => {
  const product = await world.product();
  const upload = (bytes) =>
    staff.api('POST /admin/products/{id}/images', { params: { id: product.id }, upload: new Blob([bytes]) });
  const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
  const photo = await blank(600, 300).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { thumbnailUrl, images } = await upload(photo);
  const served = async (url) => sharp(await (await fetch(world.url + url)).bytes()).metadata();
  expect(await served(thumbnailUrl)).toMatchObject({ format: 'webp', width: 120, height: 240 });
  expect(await served(images[0].jpegUrl)).toMatchObject({ format: 'jpeg', width: 300, height: 600 });
  expect((await served(images[0].jpegUrl)).exif).toBeUndefined();
  expect((await fetch(world.url + thumbnailUrl.replace('thumb', 'huge'))).status).toBe(404);

  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const vast = await blank(8000, 7000).jpeg({ quality: 1, optimiseCoding: false }).toBuffer();
  const codes = [];
  for (const bytes of [drawing, '', photo.subarray(0, -400), vast]) codes.push((await refusal(upload(bytes))).code);
  expect(codes).toEqual(['unsupported_file', 'unsupported_file', 'unreadable_file', 'too_large']);

  expect((await refusal(edit(product, { imageIds: [product.id] }))).fields).toEqual({ imageIds: 'invalid' });
  expect((await edit(product, { imageIds: [] })).thumbnailUrl).toBeNull();
});
