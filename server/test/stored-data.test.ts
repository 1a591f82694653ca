import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';
import pg from 'pg';
import { expect, test } from 'vitest';
import { auditBooks } from '../src/features/audit/index.ts';
import { packagePath } from '../src/infra/paths.ts';
import { apiAs } from './support/client.ts';
import { makeStoredData, readStoredAnswers, STORED_MASTER_KEY } from './support/stored-data.ts';
import { createDatabase, PASSWORD, startWorld } from './support/world.ts';

const FOLDER = packagePath('server/test/stored-data');

// At a release that changes the schema: STORE_AS=VERSION npm test -- stored-data
if (process.env.STORE_AS)
  writeFileSync(`${FOLDER}/${process.env.STORE_AS}.json.gz`, gzipSync(JSON.stringify(await makeStoredData())));

for (const name of readdirSync(FOLDER)) {
  const { dump, rowCounts, login, answers } = JSON.parse(gunzipSync(readFileSync(`${FOLDER}/${name}`)).toString());
  const DATABASE_URL = await createDatabase();
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  await client.query(dump).finally(() => client.end());
  const world = await startWorld({
    worker: false,
    staffName: 'later',
    env: { DATABASE_URL, MASTER_KEY: STORED_MASTER_KEY },
  });

  test(`the data of ${name} opens whole`, async () => {
    for (const [table, count] of Object.entries(rowCounts)) {
      expect((await world.ctx.pool.query(`select from ${table}`)).rowCount, table).toBeGreaterThanOrEqual(count);
    }
    const { token } = await world.signIn(login, 'A later phone', PASSWORD);
    expect(await readStoredAnswers(apiAs(world.url, token))).toMatchObject(answers);
    expect(await auditBooks(world.ctx)).toEqual([]);
  });
}
