import { PLATFORM_IDS } from '@reseller/core';
import { expect, test } from 'vitest';
import { routeList } from '../src/http/route-list.ts';
import { runPostgresProgram } from '../src/infra/postgres-programs.ts';
import { connectors } from '../src/platforms/index.ts';
import { refusal } from './support/client.ts';
import { send } from './support/every-resource.ts';
import { openShop } from './support/selling.ts';
import { eventually, PASSWORD, startWorld } from './support/world.ts';

const world = await startWorld();

const spellingsOf = (secret) => [
  secret,
  ...['hex', 'base64'].map((form) => Buffer.from(secret).toString(form).replace(/.=*$/, '')),
];

test('no reply, log line or database dump holds a key, a password or a token', async () => {
  const reseller = await world.reseller();
  const shops = await Promise.all(PLATFORM_IDS.map((platform) => openShop(world, platform, { reseller })));
  const secrets = [PASSWORD, 'a planted guess', reseller.token, world.staff.token];
  const replies = [await refusal(world.signIn(reseller.username, 'Phone', 'a planted guess'))].map(
    ({ message }) => message,
  );
  replies.push((await send(world.url, 'POST', '/sessions', { body: `{"password":"${PASSWORD}",` })).text);
  for (const { platform, seller } of shops) {
    const secretFields = connectors[platform].keyFields.filter(({ secret }) => secret);
    secrets.push(...secretFields.flatMap(({ name }) => seller.keys[name] ?? []));
    await seller.revokeKeys();
    const garbled = JSON.stringify({
      keys: Object.fromEntries(Object.entries(seller.keys).map(([name, key]) => [name, `${key}\n!`])),
    });
    replies.push((await send(world.url, 'PUT', `/integrations/${platform}`, { ...reseller, body: garbled })).text);
    replies.push((await send(world.url, 'POST', `/integrations/${platform}/test`, reseller)).text);
  }
  await eventually(async () => expect((await reseller.api('GET /dashboard')).failingPlatforms).toHaveLength(9));
  for (const { path } of routeList.filter(({ method }) => method === 'get')) {
    const filled = path.replace('{platform}', 'trendyol').replace('{id}', reseller.id);
    for (const caller of [reseller, world.staff]) replies.push((await send(world.url, 'GET', filled, caller)).text);
  }
  const dump = await runPostgresProgram('pg_dump', ['--data-only', `--dbname=${world.ctx.config.databaseUrl}`]);

  const everything = [...replies, ...world.logLines, dump].join('\n');
  expect(secrets.length).toBeGreaterThan(12);
  expect([dump.includes(reseller.email), world.logLines.length > 100]).toEqual([true, true]);
  expect(secrets.flatMap(spellingsOf).filter((secret) => everything.includes(secret))).toEqual([]);
});
