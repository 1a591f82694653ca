import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startSandbox } from '@reseller/sandbox';
import pg from 'pg';
import { afterAll, expect, vi } from 'vitest';
import { createMember } from '../../src/features/members/index.ts';
import { readConfig } from '../../src/infra/config.ts';
import { createLog } from '../../src/infra/log.ts';
import { openInstallation } from '../../src/installation.ts';
import { apiAs, openSocket } from './client.ts';

export const PASSWORD = 'correct horse battery';
export const RECIPIENT = {
  name: 'Ayşe Yılmaz',
  phone: '0532 123 45 67',
  address: 'Lale Sk. 4',
  district: 'Çankaya',
  city: 'Ankara',
};

/** Retries until the assertions inside hold. */
export const eventually = (check, timeout = 30_000) => vi.waitFor(check, { timeout, interval: 50 });

export async function createDatabase() {
  const url = new URL(process.env.TEST_DATABASE_URL);
  const admin = new pg.Client(url.href);
  await admin.connect();
  url.pathname = `world_${randomUUID().replaceAll('-', '')}`;
  await admin.query(`create database ${url.pathname.slice(1)}`);
  await admin.end();
  return url.href;
}

/**
 * The real server and worker on a database of their own, with the outside world in a sandbox. Call it at the top of a
 * test file: it closes when the file ends, and fails the file if the server logged an error.
 */
export async function startWorld({
  env = {},
  worker = true,
  speed = 100,
  quotas = 'lifted',
  platformTimeoutMs = 20_000,
  staffName = undefined,
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'reseller-world-'));
  const sandbox = await startSandbox({ speed, quotas });
  const { WEB_DIR, ADMIN_DIR } = process.env;
  const config = readConfig({ PORT: '0', DATABASE_URL: await createDatabase(), WEB_DIR, ADMIN_DIR, ...env }, dataDir);
  config.sandbox = { url: sandbox.url, speed, quotas, platformTimeoutMs };
  const logLines = [];
  const isError = (line) => JSON.parse(line).level >= 50;
  function keepLogLine(line) {
    logLines.push(line);
    if (isError(line)) console.error(line);
  }
  let clockOffsetMs = 0;
  const installation = await openInstallation(config, {
    log: createLog('debug', { write: keepLogLine }),
    now: () => new Date(Date.now() + clockOffsetMs),
  });
  const url = await installation.startApi();
  if (worker) await installation.startWorker();
  const { ctx } = installation;

  afterAll(async () => {
    const errors = logLines.filter(isError);
    await sandbox.close();
    await installation[Symbol.asyncDispose]();
    await rm(dataDir, { recursive: true });
    expect(errors).toEqual([]);
  });

  async function signIn(login, deviceName = 'Test phone', password = PASSWORD) {
    const { token, sessionId, user } = await apiAs(url)('POST /sessions', {
      body: { login, password, deviceName, platform: 'ios' },
    });
    return { ...user, login, password, token, sessionId, api: apiAs(url, token), socket: () => openSocket(url, token) };
  }

  let serial = 0;
  const account = (role, username = `${role}${++serial}`) => ({
    username,
    email: `${username}@example.com`,
    password: PASSWORD,
    role,
  });
  const staff = await signIn((await createMember(ctx, account('staff', staffName))).username);

  async function member(role, { balance = '0', username = undefined } = {}) {
    const { id, username: login } = await staff.api('POST /admin/users', { body: account(role, username) });
    const adjust = (amount) =>
      staff.api('POST /admin/users/{id}/adjustments', { params: { id }, body: { amount, reason: 'Opening balance' } });
    if (Number(balance) > 0) await adjust(balance);
    const signedIn = await signIn(login);
    return {
      ...signedIn,
      adjust,
      balance: async () => (await staff.api('GET /admin/users/{id}', { params: { id } })).balance,
      order: (product, qty = 1, input = {}) =>
        signedIn.api('POST /orders', {
          body: { lines: [{ variantId: product.variants[0].id, qty }], recipient: RECIPIENT },
          ...input,
        }),
      readOrder: (order) => signedIn.api('GET /orders/{id}', { params: { id: order.id } }),
    };
  }

  let plainCategory: Promise<{ id: string }> | undefined;
  const category = (name, parentId?) => staff.api('POST /admin/categories', { body: { name, parentId } });

  /** One variant, unless `variants` is given. Other fields are those of `POST /admin/products`. */
  async function product({ resellerPrice = '100.00', stock = 10, sku = `SKU-${++serial}`, ...fields } = {}) {
    if (!fields.categoryId) plainCategory ??= category('Mutfak Gereçleri');
    const categoryId = fields.categoryId ?? (await plainCategory).id;
    const body = {
      name: `Seramik Kupa ${sku}`,
      shippingCost: '10.00',
      variants: [{ sku, resellerPrice, stock }],
      ...fields,
      categoryId,
    };
    return staff.api('POST /admin/products', { body });
  }

  return {
    url,
    sandboxUrl: sandbox.url,
    ctx,
    logLines,
    staff,
    signIn,
    category,
    product,
    anonymous: apiAs(url),
    reseller: (options?) => member('reseller', options),
    customer: (options?) => member('customer', options),
    stockOf: async ({ id }) => (await staff.api('GET /products/{id}', { params: { id } })).stock,
    async moveOrder({ id }, ...statuses) {
      for (const status of statuses) {
        const shipment = status === 'shipped' && { carrier: 'Aras Kargo', trackingNo: `TRK${++serial}` };
        await staff.api('POST /admin/orders/{id}/status', { params: { id }, body: { status, ...shipment } });
      }
    },
    /** Moves the time that business records carry; with no argument, back to the present. */
    travelTo(moment = new Date()) {
      clockOffsetMs = new Date(moment).getTime() - Date.now();
    },
  };
}
