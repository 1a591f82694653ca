import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { addPicture, readyProduct } from '../../../test/support/ready-products.ts';
import { newSeller } from '../../../test/support/sandbox-control.ts';
import { editVariant, finished, openShop } from '../../../test/support/selling.ts';
import { eventually, startWorld } from '../../../test/support/world.ts';
import { pruneJobs } from './jobs.ts';

const world = await startWorld();

test.concurrent('check 6: three products on two marketplaces count to 6, and failures list their reasons', async () => {
  const platforms = ['trendyol', 'n11'];
  const shop = await openShop(world);
  const { reseller } = shop;
  await openShop(world, 'n11', { reseller });
  const ready = await readyProduct(world, platforms);
  const soldOut = await readyProduct(world, platforms, { stock: 0 });
  const bare = await world.product({ brand: 'Lodos', description: ready.description });
  for (const product of [ready, soldOut, bare]) await shop.setPrice(product, '400.00');
  const body = { mode: 'create', platforms, allMyStore: true };

  expect((await reseller.api('POST /publish-checks', { body })).platforms[0]).toEqual({
    ...{ platform: 'trendyol', total: 3, ready: 1 },
    obstacles: [
      { obstacle: 'out_of_stock', owner: 'reseller', count: 1, examples: [soldOut.name] },
      { obstacle: 'image_missing', owner: 'operator', count: 1, examples: [bare.name] },
    ],
  });
  const { events, socket } = await reseller.socket();
  const job = await finished(reseller, await reseller.api('POST /publish-jobs', { body }));
  expect(job).toMatchObject({ status: 'done', total: 6, done: 2, failed: 2, skipped: 2 });
  expect(job.problems.filter(({ platform }) => platform === 'n11')).toMatchObject([
    { productId: soldOut.id, outcome: 'skipped', reason: 'out_of_stock' },
    { productId: bare.id, outcome: 'failed', reason: 'image_missing' },
  ]);
  await eventually(() => expect(events).toContainEqual({ type: 'job', id: job.id }));
  expect(events).toContainEqual({ type: 'listing', id: 'n11' });
  socket.close();

  await addPicture(world, bare);
  const retry = await reseller.api('POST /publish-jobs/{id}/retry', { params: { id: job.id } });
  expect(await finished(reseller, retry)).toMatchObject({ total: 2, done: 2 });
  const again = reseller.api('POST /publish-jobs/{id}/retry', { params: { id: retry.id } });
  expect(await refusal(again)).toMatchObject({ code: 'nothing_to_publish' });
  const peek = (await world.reseller()).api('GET /publish-jobs/{id}', { params: { id: job.id } });
  expect(await refusal(peek)).toMatchObject({ code: 'not_found' });
});

test.concurrent('a job needs a connected marketplace, and keys that are saved but untested will do', async () => {
  const reseller = await world.reseller();
  const product = await world.product();
  await reseller.api('PUT /store/{productId}', { params: { productId: product.id }, body: { salePrice: '300' } });
  const start = (choice = { productIds: [product.id] }) =>
    reseller.api('POST /publish-jobs', { body: { mode: 'create', platforms: ['shopify'], ...choice } });
  expect(await refusal(start())).toMatchObject({ code: 'not_connected' });

  const { keys } = await newSeller(world.sandboxUrl, 'shopify');
  await reseller.api('PUT /integrations/{platform}', { params: { platform: 'shopify' }, body: { keys } });
  expect(await refusal(start({}))).toMatchObject({ fields: { productIds: 'required' } });
  expect(await finished(reseller, await start())).toMatchObject({ status: 'done', done: 1 });
});

test.concurrent('an update job sends offers again, a 0 too, and skips what is not listed', async () => {
  const shop = await openShop(world);
  const [listed, soldOut, unlisted] = [await shop.sell(), await shop.sell(), await world.product()];
  await editVariant(world, soldOut, { stock: 0 });
  await shop.untilListing(soldOut, { stock: 0, inSync: true });
  for (const { variants } of [listed, soldOut]) await shop.seller.editListing(variants[0].barcode, { stock: 50 });

  const job = await shop.publish([listed, soldOut, unlisted], 'update');
  expect(job).toMatchObject({ done: 2, skipped: 1, problems: [{ reason: 'not_listed' }] });
  await shop.untilOffer(listed, { stock: 10 });
  await shop.untilOffer(soldOut, { stock: 0 });
});

test.concurrent("a refused product shows the platform's reason, and publishing again sends it anew", async () => {
  const shop = await openShop(world);
  const product = await readyProduct(world, ['trendyol'], { name: 'Seramik Kupa '.repeat(9) });
  await shop.setPrice(product, '400.00');
  const refused = { reason: 'platform_refused', detail: expect.stringContaining('title') };
  expect(await shop.publish([product])).toMatchObject({ status: 'failed', problems: [refused] });
  await shop.untilListing(product, { state: 'rejected', ...refused });

  await world.staff.api('PATCH /admin/products/{id}', { params: { id: product.id }, body: { name: 'Seramik Kupa' } });
  await shop.list([product]);
});

test.concurrent('many products go in the fewest calls', async () => {
  const shop = await openShop(world);
  await shop.list(await Promise.all(Array.from({ length: 12 }, () => readyProduct(world))));
  const writes = Object.entries(await shop.seller.calls()).filter(([call]) => /v2\/products|inventory/.test(call));
  expect(writes.filter(([call]) => call.startsWith('POST'))).toEqual([[expect.stringContaining('v2/products'), 1]]);
});

test('keys that stop working fail the job with that reason, and an old job is pruned', async () => {
  const shop = await openShop(world);
  const product = await shop.sell();
  await shop.seller.revokeKeys();
  expect(await shop.publish([product], 'update')).toMatchObject({ problems: [{ reason: 'keys_failed' }] });

  expect((await shop.reseller.api('GET /publish-jobs')).items).toHaveLength(2);
  await pruneJobs({ ...world.ctx, now: () => new Date(Date.now() + 31 * 86_400_000) });
  expect((await shop.reseller.api('GET /publish-jobs')).items).toEqual([]);
});
