import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS, today } from '@reseller/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { routeList } from '../src/http/route-list.ts';
import { openSocket } from './support/client.ts';
import { send } from './support/every-resource.ts';
import { startServer } from './support/program.ts';
import { RECIPIENT, startWorld } from './support/world.ts';

const world = await startWorld({ worker: false });
const { token } = await world.reseller();
const { dataDir, databaseUrl } = world.ctx.config;
// A process of its own with a small heap, which would die if it held what it is sent.
const { url } = await startServer(
  { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, NODE_OPTIONS: '--max-old-space-size=160' },
  '--no-worker',
);

const NOTICE = `/top-ups/transfers?amount=100&senderName=Ali&transferDate=${today()}`;
const order = (body) => send(url, 'POST', '/orders', { token, body });

/** Streams up to a gigabyte with no stated length, and answers the status and how much was sent before it came. */
async function flood(path) {
  const headers = { authorization: `Bearer ${token}`, 'idempotency-key': 'flood' };
  const call = request(`${url}/api/v1${path}`, { method: 'POST', headers }).on('error', () => {});
  const answered = once(call, 'response').then(([response]) => response);
  const megabyte = Buffer.alloc(1e6, ' ');
  let [response, megabytes] = [undefined, 0];
  while (!response && megabytes++ < 1000)
    response = await Promise.race([answered, new Promise((next) => call.write(megabyte, () => next()))]);
  call.end();
  const { statusCode } = await answered;
  call.destroy();
  return { statusCode, megabytes };
}

test.each(['/orders', NOTICE])('an endless body for %s is refused before it ends', async (path) => {
  const { statusCode, megabytes } = await flood(path);
  expect(statusCode).toBe(413);
  expect(megabytes).toBeLessThan(100);
});

test('a long list, deep nesting and a crowd of unknown fields are each refused', async () => {
  const lines = Array(300_000).fill(0);
  expect((await order(JSON.stringify({ lines, recipient: RECIPIENT }))).error.fields).toEqual({ lines: 'too_long' });
  expect((await order(`{"lines":${'['.repeat(400_000)}${']'.repeat(400_000)}}`)).status).toBe(400);
  const crowd = Object.fromEntries(Array.from({ length: 80_000 }, (_, index) => [`k${index}`, 0]));
  const { status, text } = await order(JSON.stringify(crowd));
  expect([status, text.length < 2000]).toEqual([400, true]);
});

test('a small file of too many pixels is refused', async () => {
  const side = Math.ceil(Math.sqrt(LIMITS.imagePixels)) + 1;
  const body = await sharp({ create: { width: side, height: side, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
  expect((await send(url, 'POST', NOTICE, { token, body })).error.code).toBe('too_large');
});

test('a socket that says too much is closed', async () => {
  const { closed } = await openSocket(url, 'x'.repeat(LIMITS.socketMessageBytes));
  expect([1006, 1009]).toContain((await closed).code);
});

test('a costly route is refused past its rate, for that member alone', async () => {
  const path = '/integrations/n11/test';
  const { perMinute } = routeList.find(({ route }) => route === 'POST /integrations/{platform}/test');
  const replies = await Promise.all(Array.from({ length: perMinute + 5 }, () => send(url, 'POST', path, { token })));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);
  expect((await send(url, 'POST', path, await world.reseller())).status).not.toBe(429);
});

test('every text, number and list that a route takes has a ceiling', () => {
  const unbounded = [];
  function inspect(schema, where) {
    const ceilings = ['maxLength', 'maxItems', 'maxProperties', 'maximum', 'x-max', 'enum', 'properties', 'anyOf'];
    const isBounded =
      ceilings.some((key) => key in schema) || ['uuid', 'date'].includes(schema.format) || schema.type === 'boolean';
    if (!isBounded) unbounded.push(where);
    const inner = { ...schema.properties, item: schema.items ?? schema.additionalProperties ?? schema.anyOf?.[0] };
    for (const [name, part] of Object.entries(inner)) if (part) inspect(part, `${where} ${name}`);
  }
  for (const { route, body, query } of routeList)
    for (const schema of [body, query]) if (schema) inspect(schema, route);
  expect(unbounded).toEqual([]);
});

test('the server is still well, and its answers forbid framing, sniffing and foreign scripts', async () => {
  const { status, headers } = await send(url, 'GET', '/dashboard', { token });
  expect(status).toBe(200);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringMatching(/^default-src 'self';(?!.*script-src).*frame-ancestors 'none'/),
  });
});
