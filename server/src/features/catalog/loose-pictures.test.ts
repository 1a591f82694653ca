import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@reseller/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { runLater } from '../../../test/support/services.ts';
import { startWorld } from '../../../test/support/world.ts';
import { prunePictures } from './loose-pictures.ts';

const world = await startWorld({ worker: false });

async function upload({ id }, shade) {
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: { r: shade, g: 0, b: 0 } } });
  const file = new Blob([await picture.png().toBuffer()]);
  return (await world.staff.api('POST /admin/products/{id}/images', { params: { id }, upload: file })).images.at(-1);
}
const clearPictures = ({ id }) =>
  world.staff.api('PATCH /admin/products/{id}', { params: { id }, body: { imageIds: [] } });
const pruneAfter = (days) => runLater(world, prunePictures, days * 24 * 60);
const statusOf = async ({ url }) => (await fetch(world.url + url)).status;

test('a picture goes a month after its last product let it go, and can be uploaded again', async () => {
  const [first, second] = [await world.product(), await world.product()];
  const [own, shared] = [await upload(first, 1), await upload(first, 2), await upload(second, 2)];
  await pruneAfter(40);
  await clearPictures(first);
  await pruneAfter(29);
  expect([await statusOf(own), await statusOf(shared)]).toEqual([200, 200]);
  await pruneAfter(31);
  expect([await statusOf(own), await statusOf(shared)]).toEqual([404, 200]);
  expect(await statusOf(await upload(first, 1))).toBe(200);
});

test('an import forgets a picture before its files go', async () => {
  const product = await world.product();
  const picture = await upload(product, 3);
  const { pool } = world.ctx;
  await pool.query('insert into fetched_pictures values ($1, $2)', ['https://feed.example/1.png', picture.id]);
  await clearPictures(product);
  await pruneAfter(31);
  expect([await statusOf(picture), (await pool.query('select from fetched_pictures')).rowCount]).toEqual([200, 0]);
  await pruneAfter(32);
  expect(await statusOf(picture)).toBe(404);
});

test('the files of a refused upload go too', async () => {
  const product = await world.product();
  for (let shade = 0; shade < LIMITS.imagesPerProduct; shade++) await upload(product, 100 + shade);
  const files = async () =>
    (await readdir(join(world.ctx.config.dataDir, 'images'), { recursive: true })).filter((name) => name.includes('.'));
  const before = await files();
  expect((await refusal(upload(product, 200))).fields).toEqual({ images: 'too_long' });
  await pruneAfter(31);
  expect(await files()).toEqual(before);
});
