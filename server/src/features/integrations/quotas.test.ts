import { expect, test, vi } from 'vitest';
import { newSeller } from '../../../test/support/sandbox-control.ts';
import { startWorld } from '../../../test/support/world.ts';
import { connectors } from '../../platforms/index.ts';
import { findConnection, shopOf } from './index.ts';

const world = await startWorld({ quotas: 'enforced', speed: 1, worker: false });

async function connect(platform) {
  const [reseller, { keys }] = [await world.reseller(), await newSeller(world.sandboxUrl, platform)];
  await reseller.api('PUT /integrations/{platform}', { params: { platform }, body: { keys } });
  return findConnection(world.ctx, reseller.id, platform);
}

test('a call past the quota is held back, and one too far off is handed back without reaching the platform', async () => {
  const connection = await connect('trendyol');
  const request = vi.spyOn(world.ctx.outbound, 'request');
  const [name, { limit }] = Object.entries(connectors.trendyol.quotas).find(([, quota]) => quota.limit === 30);
  const send = (urgent) =>
    shopOf(world.ctx, connection, { urgent })
      .http.send({ url: 'https://apigw.trendyol.com/integration', quotas: [name] })
      .then(
        () => 'sent',
        ({ kind }) => kind,
      );
  const sentOf = async (urgent) =>
    (await Promise.all(Array.from({ length: limit }, () => send(urgent)))).filter((outcome) => outcome === 'sent');

  expect([(await sentOf(false)).length, (await sentOf(true)).length]).toEqual([24, 6]);
  expect(await send(true)).toBe('throttled');
  expect(request).toHaveBeenCalledTimes(limit);
  request.mockRestore();
});

test('shops that share a quota by address all get their turn, and book it in one place', async () => {
  const connections = await Promise.all([1, 2, 3].map(() => connect('n11')));
  await Promise.all(connections.map((connection) => connection.connector.test(shopOf(world.ctx, connection))));
  const rows = await world.ctx.db.selectFrom('quotaBookings').selectAll().where('name', 'like', 'n11%').execute();
  expect(rows).toHaveLength(1);
  const { bookings } = rows[0];
  expect(new Set(bookings.map(({ by }) => by)).size).toBeGreaterThan(1);
  for (const [index, { at }] of bookings.slice(1).entries()) expect(at - bookings[index].at).toBeGreaterThan(200);
});
