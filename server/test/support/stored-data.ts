import { expect } from 'vitest';
import { runPostgresProgram } from '../../src/infra/postgres-programs.ts';
import { resellerWithEverything } from './every-resource.ts';
import { topUpByCard } from './top-ups.ts';
import { eventually, startWorld } from './world.ts';

/** It seals only the simulators' keys in the stored data sets. */
export const STORED_MASTER_KEY = '0123456789abcdef'.repeat(4);

/** What a member reads of their own data. None of it depends on the day that it is read. */
export async function readStoredAnswers(api) {
  const orders = (await api('GET /orders')).items;
  const lists = ['/products', '/listings', '/top-ups', '/publish-jobs', '/notifications', '/announcements', '/buybox'];
  const period = { query: { from: '2026-01-01', to: '2999-01-01' } };
  const params = { platform: 'trendyol' };
  return {
    orders: await Promise.all(orders.map(({ id }) => api('GET /orders/{id}', { params: { id } }))),
    lists: await Promise.all(lists.map((path) => api(`GET ${path}`))),
    statement: await api('GET /statement', period),
    keys: (await api('GET /integrations/{platform}', { params })).keyFields,
    rule: await api('GET /integrations/{platform}/price-rule', { params }),
  };
}

/** Trades a little on today's version, and answers its database as SQL, with what the member read of it. */
export async function makeStoredData() {
  const world = await startWorld({ env: { MASTER_KEY: STORED_MASTER_KEY } });
  const { reseller, shop, product, ids } = await resellerWithEverything(world);
  await topUpByCard(reseller, '250.00');
  await world.staff.api('POST /admin/returns/{id}/confirm', { params: { id: ids.return }, body: { restock: true } });
  await reseller.api('POST /orders/{id}/cancel', { params: { id: ids.order } });
  await reseller.api('PUT /favorites/{productId}', { params: { productId: product.id } });
  await reseller.order(product, 400);
  await shop.setRule({ minMarginPct: '10', undercut: true });
  await shop.seller.buy([{ barcode: product.variants[0].barcode, qty: 2 }]);
  await reseller.api('POST /integrations/{platform}/sync', { params: { platform: 'trendyol' } });
  await eventually(async () => expect((await reseller.api('GET /orders')).items).toHaveLength(4));

  const { pool, config } = world.ctx;
  // The worker is still busy, so the dump counts only if the member read the same before and after it.
  return eventually(async () => {
    const answers = await readStoredAnswers(reseller.api);
    const options = [
      '--inserts',
      '--no-owner',
      '--no-privileges',
      '--exclude-schema=bullmq',
      `--dbname=${config.databaseUrl}`,
    ];
    // What is taken out is for psql, or for one version of Postgres.
    const dump = (await runPostgresProgram('pg_dump', options)).replace(/^(\\\w+ |SET transaction_timeout).*$/gm, '');
    expect(await readStoredAnswers(reseller.api)).toEqual(answers);
    const rowCounts = {};
    for (const table of [
      'users',
      'variants',
      'favorites',
      'order_lines',
      'order_events',
      'platform_orders',
      'category_mappings',
      'staff_log',
    ]) {
      rowCounts[table] = (await pool.query(`select from ${table}`)).rowCount;
    }
    return { dump, rowCounts, answers, login: reseller.login };
  });
}
