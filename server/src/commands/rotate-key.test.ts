import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TOTP } from 'otpauth';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { apiAs, refusal } from '../../test/support/client.ts';
import { newFolder, runProgram, startProgram, startServer } from '../../test/support/program.ts';
import { createDatabase, eventually, PASSWORD } from '../../test/support/world.ts';
import { createKeyring, newMasterKey, splitKeys } from '../infra/keyring.ts';

const settings = { DATA_DIR: await newFolder(), DATABASE_URL: await createDatabase() };
const keysOnFile = async () => splitKeys(await readFile(join(settings.DATA_DIR, 'master.key'), 'utf8'));
const params = { platform: 'trendyol' };
const FEED_URL = 'https://feed.example/all.xml?token=planted';

async function connect() {
  const client = new pg.Client(settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

const signIn = (url, login, code?) =>
  apiAs(url)('POST /sessions', { body: { login, password: PASSWORD, code, deviceName: 'Desk', platform: 'web' } });

/** One of each kind of secret. With no worker, nothing calls the marketplace or the feed. */
async function saveSecrets() {
  await runProgram(['staff', 'add', 'depo', 'depo@example.com', '--password-stdin'], settings, PASSWORD);
  const server = await startServer(settings, '--no-worker');
  const staff = apiAs(server.url, (await signIn(server.url, 'depo')).token);
  const totp = new TOTP({ secret: (await staff('POST /me/second-factor', { body: { password: PASSWORD } })).secret });
  await staff('PUT /me/second-factor', { body: { enabled: true, code: totp.generate() } });
  await staff('POST /admin/feeds', { body: { name: 'Depo', url: FEED_URL, everyMinutes: 60, full: false } });
  const body = { username: 'bayi', email: 'bayi@example.com', password: PASSWORD, role: 'reseller' };
  await staff('POST /admin/users', { body });
  const { token } = await signIn(server.url, 'bayi');
  const keys = { sellerId: '1001', apiKey: 'a-planted-key-1234', apiSecret: 'a-planted-secret-5678' };
  await apiAs(server.url, token)('PUT /integrations/{platform}', { params, body: { keys } });
  await server.stop();
  return { token, totp };
}

/** Each secret as these keys open it, or null. */
async function readSecrets(database, masterKeys) {
  const keyring = createKeyring(masterKeys.join());
  const { rows } = await database.query(`
    select 'feed' as kind, id::text, sealed_url as sealed from feeds
    union all select 'shop', integration_id::text, sealed from integration_keys
    union all select 'factor', user_id::text, sealed_secret from second_factors
    union all select 'signing', name, sealed from server_secrets`);
  const open = ({ id, sealed }) => Promise.try(() => keyring.open(sealed, id)).catch(() => null);
  return Object.fromEntries(await Promise.all(rows.map(async (row) => [row.kind, await open(row)])));
}

const { token, totp } = await saveSecrets();

test('a rotation that is killed part-way loses no secret, and a second run finishes it', async () => {
  const [database, holder] = [await connect(), await connect()];
  const [oldKey] = await keysOnFile();
  const secrets = await readSecrets(database, [oldKey]);
  expect(secrets).toEqual({
    feed: FEED_URL,
    shop: expect.stringContaining('a-planted-secret-5678'),
    factor: totp.secret.base32,
    signing: expect.any(String),
  });

  await holder.query('begin; select from second_factors for update');
  const rotation = startProgram(['rotate-key'], settings);
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await eventually(async () => expect((await database.query(waiting)).rowCount).toBe(1), 120_000);
  expect((await rotation.stop('SIGKILL')).code).toBeNull();

  const [newKey] = await keysOnFile();
  expect(await readSecrets(database, [newKey])).toEqual({ ...secrets, factor: null, signing: null });
  expect(await readSecrets(database, await keysOnFile())).toEqual(secrets);
  expect((await runProgram(['audit'], { ...settings, MASTER_KEY: newKey })).output).toContain(
    'not the one that sealed',
  );

  await holder.query('rollback');
  expect(await runProgram(['rotate-key'], settings)).toEqual({ code: 0, output: expect.stringContaining('Resealed') });
  const lastKeys = await keysOnFile();
  expect(lastKeys).toHaveLength(1);
  expect(await readSecrets(database, lastKeys)).toEqual(secrets);
  expect(Object.values(await readSecrets(database, [oldKey, newKey]))).toEqual([null, null, null, null]);
});

test('MASTER_KEY rotates beside a running server, and signs people out only when asked', async () => {
  const database = await connect();
  const [[oldKey], newKey] = [await keysOnFile(), newMasterKey()];
  const secrets = await readSecrets(database, [oldKey]);
  const both = { ...settings, MASTER_KEY: `${newKey},${oldKey}` };
  const server = await startServer(both, '--no-worker');
  expect((await runProgram(['rotate-key'], both)).output).toContain('Resealed: 4.');
  expect(await readSecrets(database, [newKey])).toEqual(secrets);

  const readShop = () => apiAs(server.url, token)('GET /integrations/{platform}', { params });
  expect((await readShop()).keyFields).toContainEqual(expect.objectContaining({ masked: '5678' }));
  await signIn(server.url, 'depo', totp.generate({ timestamp: Date.now() + 30_000 }));
  expect((await runProgram(['rotate-key', '--sign-out'], both)).output).toContain('Sessions ended: 3.');
  expect((await refusal(readShop())).code).toBe('session_ended');
});
