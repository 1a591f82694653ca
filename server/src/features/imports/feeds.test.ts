import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { importing } from '../../../test/support/imports.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { applyImport, decide } from './index.ts';

const world = await startWorld();
const { api } = world.staff;
const { preview, apply, settled, importFile, rows, find, serve, fetchesOf } = importing(world);
const HOST = 'https://supplier.example';
const skipHours = (hours) => world.travelTo(new Date(world.ctx.now().getTime() + hours * 3_600_000));

const feedOf = (count, price = 100) =>
  `<urunler>${Array.from(
    { length: count },
    (_, n) => `<urun><sku>K${n}</sku><ad>Kilim n${n}</ad><fiyat>${price}</fiyat><stok>5</stok></urun>`,
  ).join('')}</urunler>`;

test('a feed waits for staff once, then runs by itself unless a run is unusual or broken', async () => {
  await serve('feed.xml', feedOf(10));
  await serve('moved?status=302&location=/feed.xml', '');
  const body = { name: 'Kilimci', url: `${HOST}/moved?token=s3cret`, everyMinutes: 60, full: true };
  const params = { id: (await api('POST /admin/feeds', { body })).id };
  const runAfter = (earlier?) =>
    eventually(async () => {
      const [{ lastImport }] = (await api('GET /admin/feeds')).items;
      expect(lastImport.id).not.toBe(earlier?.id);
      return lastImport;
    }).then(settled);
  async function runWith(file) {
    await serve('feed.xml', file);
    return settled(await api('POST /admin/feeds/{id}/run', { params }));
  }
  const first = await runAfter();
  expect(first).toMatchObject({ status: 'held', heldFor: null, added: 10 });
  await apply(first);

  await serve('feed.xml', feedOf(9, 105));
  skipHours(2);
  expect(await runAfter(first)).toMatchObject({ status: 'done', changed: 9, zeroed: 1 });
  expect(await find('n9')).toMatchObject({ stock: 0 });

  expect(await runWith(feedOf(9).slice(0, 300))).toMatchObject({ status: 'failed', zeroed: 0 });
  const emptied = await runWith(feedOf(2, 105));
  expect(emptied).toMatchObject({ status: 'held', heldFor: 'zeroes', zeroed: 7 });
  const repriced = await runWith(feedOf(9, 50));
  expect(repriced).toMatchObject({ status: 'held', heldFor: 'prices' });
  expect(await find('n8')).toMatchObject({ stock: 5, resellerPrice: '105.00' });
  expect((await refusal(apply(emptied))).code).toBe('already_decided');
  await apply(repriced);
  expect(await find('n8')).toMatchObject({ resellerPrice: '50.00' });

  await api('PATCH /admin/feeds/{id}', { params, body: { url: `${HOST}/gone?token=s3cret` } });
  const failed = await runWith('');
  expect(failed.error).toMatch(/status 404/);
  const stored = await world.ctx.pool.query('select sealed_url from feeds');
  expect([stored.rows[0].sealed_url, JSON.stringify(failed), ...world.logLines].join()).not.toContain('s3cret');
  await api('DELETE /admin/feeds/{id}', { params });
  expect((await api('GET /admin/feeds')).items).toEqual([]);
}, 120_000);

test.each(['http://supplier.example/a', 'supplier.example', 'https://me:pw@supplier.example/a'])(
  'the address %s is refused',
  async (url) => {
    const body = { name: 'Bad', url, everyMinutes: 60, full: false, active: false };
    expect((await refusal(api('POST /admin/feeds', { body }))).fields).toEqual({ url: 'invalid' });
  },
);

test('pictures are fetched once, and one that fails is tried again later, but not for ever', async () => {
  const picture = (background) =>
    sharp({ create: { width: 8, height: 8, channels: 3, background } })
      .png()
      .toBuffer();
  await serve('a.png', await picture('red'));
  await serve('text.png', 'no picture');
  for (const name of ['late', 'never']) await serve(`${name}.png?status=503`, '');
  const addresses = ['a', 'text', 'late', 'never'].map((name) => `${HOST}/${name}.png`);
  const file = `sku;name;price;images\nP1;Abajur;5;${addresses.join(', ')}`;
  const run = await importFile(file);
  expect(run.images).toBe(4);
  await eventually(async () => expect((await find('abajur')).images).toHaveLength(1));
  expect((await settled(run)).pictures).toMatchObject({
    waiting: 1,
    failed: 1,
    failures: [
      { name: 'Abajur', url: addresses[1], willRetry: false },
      { url: addresses[2], detail: expect.stringContaining('503'), willRetry: true },
      { url: addresses[3], willRetry: true },
    ],
  });

  await serve('late.png', await picture('blue'));
  for (let tries = 2; tries <= 5; tries++) {
    skipHours(12);
    await eventually(async () => expect(await fetchesOf('never.png')).toBe(tries));
  }
  expect((await find('abajur')).images).toHaveLength(2);
  const again = await importFile(file);
  expect(again.unchanged).toBe(1);
  const failures = [addresses[1], addresses[3]].map((url) => ({ url, willRetry: false }));
  await eventually(async () => expect((await settled(again)).pictures).toMatchObject({ waiting: 0, failures }));
  expect(await Promise.all(['a.png', 'text.png', 'late.png'].map(fetchesOf))).toEqual([1, 1, 2]);
}, 120_000);

test('a worker finishes an import whose process stopped halfway', async () => {
  const lines = Array.from({ length: 2100 }, (_, n) => `R${n},Rulet,5`);
  const { id } = await settled(await preview(['sku,name,price', ...lines].join('\n')));
  await decide(world.ctx, id, 'applying');
  const stop = new AbortController();
  const applying = applyImport(world.ctx, id, stop.signal);
  stop.abort();
  await applying;
  expect(await settled({ id })).toMatchObject({ status: 'done', added: 2100 });
  expect((await world.ctx.pool.query("select from variants where sku like 'R%'")).rowCount).toBe(2100);
}, 120_000);

test('a preview that nobody decides is discarded, with its rows and its file', async () => {
  const run = await settled(await preview('sku,name,price\nOLD,Biblo,5'));
  const folder = join(world.ctx.config.dataDir, 'imports');
  await utimes(join(folder, run.id), 0, 0);
  skipHours(8 * 24);
  await eventually(async () => expect(await readdir(folder)).not.toContain(run.id));
  expect([(await settled(run)).status, await rows(run, 'added')]).toEqual(['discarded', []]);
}, 120_000);
