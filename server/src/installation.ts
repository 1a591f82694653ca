import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@reseller/core';
import type { Logger } from 'pino';
import { createAuthenticator } from './features/accounts/index.ts';
import { features } from './features/index.ts';
import { logStaffAction } from './features/staff-log/index.ts';
import { startHttp } from './http/server.ts';
import { openBus } from './infra/bus.ts';
import type { Config } from './infra/config.ts';
import type { Context } from './infra/context.ts';
import { openDb } from './infra/db.ts';
import { createLog } from './infra/log.ts';
import { migrate } from './infra/migrate.ts';
import { createOutbound } from './infra/outbound.ts';
import { startPrivatePostgres } from './infra/private-postgres.ts';
import { openQueues } from './infra/queue.ts';
import { loadKeyring, loadSigningKey } from './infra/secrets.ts';

/** One process's hold on an installation. A command starts the parts that it needs. */
export interface Installation extends AsyncDisposable {
  ctx: Context;
  databaseUrl: string;
  /** Answers the address that it listens on. */
  startApi(): Promise<string>;
  startWorker(): Promise<void>;
}

/** `DATABASE_URL` when it is set; otherwise a Postgres of our own in the data folder. */
export async function reachDatabase(config: Config): Promise<{ url: string } & AsyncDisposable> {
  await mkdir(config.dataDir, { recursive: true });
  if (config.databaseUrl) return { url: config.databaseUrl, [Symbol.asyncDispose]: async () => {} };
  const { url, stop } = await startPrivatePostgres(join(config.dataDir, 'postgres'));
  return { url, [Symbol.asyncDispose]: stop };
}

export async function openInstallation(
  config: Config,
  { log = createLog(config.logLevel), now = () => new Date() }: { log?: Logger; now?: () => Date } = {},
): Promise<Installation> {
  await using opening = new AsyncDisposableStack();
  const databaseUrl = opening.use(await reachDatabase(config)).url;
  const keyring = await loadKeyring(config);
  const { db, pool } = opening.adopt(openDb(databaseUrl, log), (opened) => opened.db.destroy());
  await migrate(db);
  const signingKey = await loadSigningKey(db, keyring);
  const close = (part: { close(): Promise<void> }) => part.close();
  const { publish, subscribe } = opening.adopt(await openBus(databaseUrl, pool, log), close);
  const outbound = opening.adopt(
    createOutbound({ maxReplyBytes: LIMITS.importBytes, sandboxUrl: config.sandbox?.url }),
    close,
  );
  const queues = opening.adopt(await openQueues({ databaseUrl, redisUrl: config.redisUrl }, log), close);

  let port = config.port;
  const localUrl = () => `http://${['0.0.0.0', '::'].includes(config.host) ? '127.0.0.1' : config.host}:${port}`;
  const publicUrl = () => config.publicUrl ?? localUrl();
  const { enqueue } = queues;
  const ctx: Context = {
    config,
    db,
    pool,
    log,
    keyring,
    signingKey,
    outbound,
    publicUrl,
    now,
    publish,
    subscribe,
    enqueue,
  };

  const running = opening.move();
  return {
    ctx,
    databaseUrl,
    async startApi() {
      const gates = { authenticate: createAuthenticator(ctx), logStaffAction: logStaffAction(ctx) };
      port = running.adopt(await startHttp(ctx, features, gates), close).port;
      return localUrl();
    },
    async startWorker() {
      await queues.work(
        ctx,
        features.flatMap(({ jobs }) => jobs ?? []),
      );
      for (const { startWorker } of features) if (startWorker) running.defer(startWorker(ctx));
    },
    [Symbol.asyncDispose]: () => running.disposeAsync(),
  };
}
