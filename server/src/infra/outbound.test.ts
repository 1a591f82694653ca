import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { assertPublicUrl, ForbiddenAddressError, publicOnlyLookup } from './address-guard.ts';
import { createOutbound } from './outbound.ts';

const paths = [];
const server = createServer((req, res) => {
  paths.push(req.url);
  if (req.url.endsWith('/moved')) res.writeHead(302, { location: '/elsewhere' }).end();
  else if (!req.url.endsWith('/silent')) res.end('x'.repeat(5000));
}).listen(0, '127.0.0.1');
await once(server, 'listening');
const { port } = server.address();
const origin = `http://127.0.0.1:${port}`;
afterAll(() => server.close());

const answerOf = (address) => ({ address, family: address.includes(':') ? 6 : 4 });

function clientWith(options) {
  const outbound = createOutbound({ maxReplyBytes: 10_000, ...options });
  onTestFinished(() => outbound.close());
  return (url, rest = {}) => outbound.request(new URL(url), { timeoutMs: 20_000, ...rest });
}

/** Only the verdict on a resolver's answer: no socket is opened. */
const verdictOn = (addresses) =>
  new Promise((resolve) =>
    publicOnlyLookup(async () => addresses.map(answerOf))('shop.example', {}, (error, found) =>
      resolve(error ?? found),
    ),
  );

test.for(['127.0.0.1', '10.0.0.5', '172.16.0.5', '192.168.1.5', '100.64.0.5', '169.254.0.5', '0.0.0.0'])(
  'a name that resolves to %s is refused, also as IPv6 or beside a public address',
  async (address) => {
    for (const answer of [[address], [`::ffff:${address}`], ['93.184.216.34', address]]) {
      expect(await verdictOn(answer)).toBeInstanceOf(ForbiddenAddressError);
    }
  },
);

test('private IPv6 and empty answers are refused, and a public answer is handed on as it was checked', async () => {
  for (const answer of [['::1'], ['fd00::5'], ['fe80::5'], []]) {
    expect(await verdictOn(answer)).toBeInstanceOf(ForbiddenAddressError);
  }
  expect(await verdictOn(['93.184.216.34'])).toEqual([answerOf('93.184.216.34')]);
});

test.for(['http://shop.example', 'https://me:secret@shop.example', 'https://[::1]', 'https://2130706433'])(
  '%s is refused on sight',
  (url) => expect(() => assertPublicUrl(new URL(url))).toThrow(ForbiddenAddressError),
);

test('a server on this machine is not connected to, by its address or by a name', async () => {
  const connected = vi.fn();
  server.on('connection', connected);
  const resolve = vi.fn(async () => [answerOf('127.0.0.1')]);
  const request = clientWith({ resolve });
  for (const url of [origin, `https://127.0.0.1:${port}`, `https://shop.example:${port}`]) {
    await expect(request(url)).rejects.toThrow(ForbiddenAddressError);
  }
  expect(resolve).toHaveBeenCalledExactlyOnceWith('shop.example');
  expect(connected).not.toHaveBeenCalled();
});

test('a redirect is answered, not followed', async () => {
  const { statusCode } = await clientWith({ sandboxUrl: origin })('https://shop.example/moved');
  expect(statusCode).toBe(302);
  expect(paths).not.toContain('/elsewhere');
});

test('a reply is cut off past its cap, and one that never comes times out', async () => {
  const request = clientWith({ sandboxUrl: origin });
  const textOf = async (path, options?) => (await request(`https://shop.example${path}`, options)).body.text();
  expect(await textOf('/page')).toHaveLength(5000);
  await expect(textOf('/page', { maxReplyBytes: 4999 })).rejects.toMatchObject({
    code: 'UND_ERR_RES_EXCEEDED_MAX_SIZE',
  });
  await expect(textOf('/silent', { timeoutMs: 50 })).rejects.toMatchObject({ name: 'TimeoutError' });
});
