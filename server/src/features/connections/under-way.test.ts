import { expect, test, vi } from 'vitest';
import { openShop } from '../../../test/support/selling.ts';
import { startWorld } from '../../../test/support/world.ts';
import { syncJob } from './sync.ts';

// With no worker, a Sync or a removal stays under way until the test moves it.
const world = await startWorld({ worker: false });
const params = { platform: 'trendyol' };

const rowOf = ({ reseller }) =>
  world.ctx.db.selectFrom('integrations').select('id').where('userId', '=', reseller.id).executeTakeFirstOrThrow();

test('a Sync that meets a fault of ours ends, says so and is logged', async () => {
  const shop = await openShop(world, 'trendyol');
  expect(await shop.reseller.api('POST /integrations/{platform}/sync', { params })).toMatchObject({
    status: 'syncing',
  });
  const log = Object.assign(world.ctx.log.child({}), { error: vi.fn() });
  const keyring = { open: () => JSON.parse('not keys') };
  await syncJob.run({ ...world.ctx, log, keyring }, (await rowOf(shop)).id, new AbortController().signal);
  expect(await shop.reseller.api('GET /integrations/{platform}', { params })).toMatchObject({
    status: 'ok',
    lastSyncAt: null,
    lastError: expect.stringContaining('Sync stopped'),
  });
  expect(log.error).toHaveBeenCalled();
});

test('a removal goes on when only the terms are saved, and is called off by saving the keys', async () => {
  const shop = await openShop(world, 'trendyol');
  const save = (body) => shop.reseller.api('PUT /integrations/{platform}', { params, body });
  const { id } = await rowOf(shop);
  await world.ctx.db.updateTable('integrations').set({ removingSince: new Date() }).where('id', '=', id).execute();
  expect(await save({ stockCap: 3 })).toMatchObject({ status: 'removing', stockCap: 3 });
  expect(await save({ keys: { apiKey: '' } })).toMatchObject({ status: 'removing' });
  expect(await save({ keys: shop.seller.keys })).toMatchObject({ status: 'ok' });
});
