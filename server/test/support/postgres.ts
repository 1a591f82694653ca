import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startPrivatePostgres } from '../../src/infra/private-postgres.ts';

/** Vitest's global set-up: one Postgres for the run, in which each world makes a database of its own. */
export default async function setUp() {
  if (process.env.TEST_DATABASE_URL) return;
  const dir = await mkdtemp(join(tmpdir(), 'reseller-test-'));
  await chmod(dir, 0o755);
  const postgres = await startPrivatePostgres(join(dir, 'postgres'), ['fsync=off', 'max_connections=600']);
  process.env.TEST_DATABASE_URL = postgres.url;
  return async () => {
    await postgres.stop();
    await rm(dir, { recursive: true });
  };
}
