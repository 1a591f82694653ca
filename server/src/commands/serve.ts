import { Redis } from 'ioredis';
import { isDemoDatabase, isDemoFolder } from '../demo/marker.ts';
import { SettingError } from '../infra/config.ts';
import { openInstallation } from '../installation.ts';
import { prepareConfig } from './data-folder.ts';
import { stopSignal } from './stop-signal.ts';

/** The queue would retry a wrong address for ever, so it is tried once here. */
async function assertRedisAnswers(url: string): Promise<void> {
  const redis = new Redis(url, { lazyConnect: true, retryStrategy: () => null });
  let cause = 'no answer';
  redis.on('error', ({ message }) => {
    cause = message;
  });
  try {
    await redis.ping();
  } catch {
    throw new SettingError(`Redis cannot be used (${cause}). Check "REDIS_URL".`);
  } finally {
    redis.disconnect();
  }
}

export async function serve(parts: { api: boolean; worker: boolean }): Promise<void> {
  const stopped = stopSignal();
  const config = prepareConfig();
  const refusal = (setting: string) =>
    new SettingError(`"${setting}" holds the demo, whose passwords are public. Give a real installation its own.`);
  if (isDemoFolder(config)) throw refusal('DATA_DIR');
  if (!parts.api && !config.publicUrl) {
    throw new SettingError('"PUBLIC_URL" is needed: marketplaces fetch product pictures from it.');
  }
  if (config.redisUrl) await assertRedisAnswers(config.redisUrl);

  await using installation = await openInstallation(config);
  const { ctx } = installation;
  if (await isDemoDatabase(ctx)) throw refusal('DATABASE_URL');
  const url = parts.api ? await installation.startApi() : undefined;
  if (parts.worker) await installation.startWorker();
  if (!ctx.publicUrl().startsWith('https:'))
    ctx.log.warn('PUBLIC_URL is not https, so marketplaces cannot fetch pictures');
  ctx.log.info({ url, worker: parts.worker }, 'ready');
  await stopped;
  ctx.log.info('stopping');
}
