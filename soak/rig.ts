import { startSandbox } from '@reseller/sandbox';
import { type Config, readConfig } from '../server/src/infra/config.ts';
import { createLog } from '../server/src/infra/log.ts';
import { openInstallation } from '../server/src/installation.ts';
import type { Journal } from './journal.ts';
import type { Plan } from './plans.ts';
import { serverOf } from './servers.ts';
import { startPostgres, startRedis } from './stores.ts';

/** Short, so that a call which hangs holds up little. */
const PLATFORM_TIMEOUT_MS = 2000;
const ROLES = ['api', 'api', 'worker', 'worker'] as const;

export type Rig = Awaited<ReturnType<typeof startRig>>;

/** A whole installation on loopback. `ctx` is the soak's own way into its database. */
export async function startRig({ queue, speed }: Plan, folder: string, journal: Journal) {
  await using starting = new AsyncDisposableStack();
  const postgres = starting.use(await startPostgres(folder));
  const redis = queue === 'redis' ? starting.use(await startRedis(folder)) : undefined;
  const quotas = 'lifted';
  const sandbox = starting.adopt(await startSandbox({ speed, quotas }), ({ close }) => close());
  const config: Config = {
    ...readConfig({ DATABASE_URL: postgres.url, REDIS_URL: redis?.url, LOG_LEVEL: 'warn' }, folder),
    sandbox: { url: sandbox.url, speed, quotas, platformTimeoutMs: PLATFORM_TIMEOUT_MS },
  };
  const { ctx } = starting.use(await openInstallation(config, { log: createLog('silent') }));
  const servers = await Array.fromAsync(ROLES, async (role, index) =>
    starting.use(await serverOf(role, index + 1, config, journal)),
  );
  await Promise.all(servers.map(({ start }) => start()));
  const running = starting.move();
  return {
    ctx,
    postgres,
    redis,
    servers,
    sandboxUrl: sandbox.url,
    [Symbol.asyncDispose]: () => running.disposeAsync(),
  };
}
