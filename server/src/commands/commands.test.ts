import { existsSync } from 'node:fs';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test } from 'vitest';
import { apiAs } from '../../test/support/client.ts';
import { newFolder, runProgram, startServer } from '../../test/support/program.ts';
import { addPicture } from '../../test/support/ready-products.ts';
import { newSeller } from '../../test/support/sandbox-control.ts';
import { createDatabase, PASSWORD, startWorld } from '../../test/support/world.ts';
import { newMasterKey } from '../infra/keyring.ts';
import { packagePath } from '../infra/paths.ts';

const world = await startWorld({ worker: false });
const { dataDir, databaseUrl } = world.ctx.config;
const ofWorld = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
/** A port that this test holds, on a loopback address where it does not listen. */
const NOBODY_HOME = `127.0.0.2:${new URL(world.url).port}`;
const fresh = async () => ({ DATA_DIR: await newFolder(), DATABASE_URL: await createDatabase() });

const reseller = await world.reseller({ balance: '500' });
const product = await addPicture(world, await world.product());
await reseller.order(product);
const params = { platform: 'trendyol' };
const { keys } = await newSeller(world.sandboxUrl, 'trendyol');
await reseller.api('PUT /integrations/{platform}', { params, body: { keys } });

async function query(connectionString, statement) {
  const client = new pg.Client(connectionString);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

const maskedKeysAt = async (url) =>
  (await apiAs(url, reseller.token)('GET /integrations/{platform}', { params })).keyFields.map(({ masked }) => masked);

test('with no settings it runs a Postgres of its own, survives a kill, and leaves nothing running', async () => {
  const settings = { DATA_DIR: await newFolder(), METRICS_TOKEN: 'a token for the scraper' };
  const killed = await startServer(settings);
  const added = await runProgram(['staff', 'add', 'depo', 'depo@example.com'], settings);
  const body = {
    login: 'depo',
    password: added.output.match(/Password: (.+)/)[1],
    deviceName: 'Desk',
    platform: 'web',
  };
  const { token } = await apiAs(killed.url)('POST /sessions', { body });
  await killed.stop('SIGKILL');

  const server = await startServer(settings);
  expect((await apiAs(server.url, token)('GET /admin/today')).toPack).toBe(0);
  const scrape = (authorization) => fetch(`${server.url}/metrics`, { headers: { authorization } });
  expect((await scrape('Bearer guess')).status).toBe(401);
  const metrics = await (await scrape(`Bearer ${settings.METRICS_TOKEN}`)).text();
  expect(metrics).toContain('route="GET /admin/today",status="200"');
  const alerts = (await readFile(packagePath('docs/operating.md'), 'utf8')).match(/reseller_\w+\{.+?\}/g);
  expect(alerts.filter((metric) => !metrics.includes(metric))).toEqual([]);
  expect((await server.stop()).code).toBe(0);
  expect(existsSync(join(settings.DATA_DIR, 'postgres/data/postmaster.pid'))).toBe(false);
});

test.each([
  [{ PORT: 'eighty', PUBLIC_URL: 'shop.example.com' }, /"PORT" must be a number\n"PUBLIC_URL" must be an address/],
  [{ DATABASE_URL: `postgres://${NOBODY_HOME}/none` }, /Check "DATABASE_URL"/],
  [{ REDIS_URL: `redis://${NOBODY_HOME}` }, /Check "REDIS_URL"/],
  [{ MASTER_KEY: 'secret' }, /"MASTER_KEY" must be 32 bytes/],
  [{ MASTER_KEY: newMasterKey() }, /not the one that sealed this database/],
])('serve refuses %j and names the setting', async (wrong, message) => {
  const { code, output } = await runProgram(['serve'], { ...ofWorld, ...wrong });
  expect([code, output]).toEqual([1, expect.stringMatching(message)]);
  expect(output).not.toContain('    at ');
});

test('processes that start together migrate once, and an older program refuses a newer database', async () => {
  const settings = await fresh();
  const adding = ['a', 'b', 'c'].map((name) =>
    runProgram(['staff', 'add', `depo-${name}`, `${name}@example.com`, '--password-stdin'], settings, `${PASSWORD}\n`),
  );
  expect((await Promise.all(adding)).map(({ code }) => code)).toEqual([0, 0, 0]);
  await query(settings.DATABASE_URL, "insert into migrations (name) values ('9999_future.sql')");
  expect(await runProgram(['serve'], settings)).toEqual({ code: 1, output: expect.stringContaining('newer version') });
});

test('a backup of a busy server restores whole, and its audit can fail', async () => {
  const [backup, copy] = [join(await newFolder(), 'tonight'), await fresh()];
  const busy = await world.product({ stock: 100_000, resellerPrice: '0.01', shippingCost: '0' });
  let outcome: { code: number } | undefined;
  void runProgram(['backup', backup], ofWorld).then((ended) => {
    outcome = ended;
  });
  while (!outcome) await reseller.order(busy);
  expect(outcome.code).toBe(0);

  // A restore that fails part-way leaves a database that nothing opens, and that a second run fills.
  const dump = join(backup, 'database.dump');
  const table = join(dump, (await readdir(dump)).filter((name) => name.endsWith('.gz')).sort()[20]);
  await rename(table, `${table}.away`);
  expect((await runProgram(['restore', backup], copy)).code).toBe(1);
  expect((await runProgram(['audit'], { ...copy, DATA_DIR: await newFolder() })).output).toContain('not finished');
  expect((await runProgram(['serve'], copy)).output).toContain('not finished');
  await rename(`${table}.away`, table);
  expect((await runProgram(['restore', backup], { ...copy, DATA_DIR: dataDir })).output).toContain('Set "DATA_DIR"');
  expect(await runProgram(['restore', backup], copy)).toEqual({ code: 0, output: expect.stringContaining('in order') });
  expect((await runProgram(['restore', backup], { ...copy, DATA_DIR: await newFolder() })).output).toContain(
    'not empty',
  );

  const server = await startServer(copy, '--no-worker');
  expect(await maskedKeysAt(server.url)).toEqual(await maskedKeysAt(world.url));
  expect((await fetch(server.url + product.thumbnailUrl)).status).toBe(200);
  expect((await runProgram(['rotate-key'], copy)).output).toContain('Stop the server');

  await query(copy.DATABASE_URL, 'update wallets set balance = balance + 1');
  expect(await runProgram(['audit'], copy)).toEqual({ code: 1, output: expect.stringContaining(reseller.username) });
});

test('with MASTER_KEY set, a backup holds no key, and a demo started by mistake leaves the folder as it was', async () => {
  const settings = { ...ofWorld, MASTER_KEY: await readFile(join(dataDir, 'master.key'), 'utf8') };
  const backup = await newFolder();
  expect((await runProgram(['backup', backup], settings)).code).toBe(0);
  expect(await readdir(join(backup, 'files'))).toEqual(['images']);

  const files = await newFolder();
  expect((await runProgram(['demo'], { ...settings, DATA_DIR: files })).output).toContain('a real installation');
  expect(await readdir(files)).toEqual([]);
});

test('import does not choose between two prices by itself', async () => {
  const file = join(await newFolder(), 'liste.csv');
  await writeFile(file, 'sku;name;price;list price;stock\nIKI-1;Çaydanlık;120,50;199,90;4\n');
  const found = async () => (await world.staff.api('GET /products', { query: { q: 'IKI-1' } })).items;
  expect(await runProgram(['import', file], ofWorld)).toEqual({
    code: 1,
    output: expect.stringContaining('several prices'),
  });
  expect(await found()).toEqual([]);
  expect((await runProgram(['import', file, '--accept-guess'], ofWorld)).code).toBe(0);
  expect(await found()).toMatchObject([{ resellerPrice: '120.50', stock: 4 }]);
});
