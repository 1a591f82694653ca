import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Config, readConfig, SettingError } from '../infra/config.ts';
import { createLog } from '../infra/log.ts';
import { masterKeyFile } from '../infra/secrets.ts';
import { type Installation, openInstallation } from '../installation.ts';

/** Reads the settings and makes the data folder. What goes in it is for this user alone. */
export function prepareConfig(defaultDataDir = '.data/live'): Config {
  const config = readConfig(process.env, defaultDataDir);
  // Others may pass through the folder without listing it, as Postgres must when we are root.
  mkdirSync(config.dataDir, { recursive: true, mode: 0o711 });
  process.umask(0o077);
  return config;
}

export const hasInstallation = (config: Config): boolean =>
  existsSync(join(config.dataDir, 'postgres')) || existsSync(masterKeyFile(config));

/** For a command whose output is its own. */
export const openQuietly = (config: Config): Promise<Installation> =>
  openInstallation(config, { log: createLog('error', process.stderr) });

/** For a command that would be meaningless, or falsely reassuring, on a new and empty installation. */
export function openExisting(): Promise<Installation> {
  const config = prepareConfig();
  if (config.databaseUrl || hasInstallation(config)) return openQuietly(config);
  throw new SettingError(`There is no installation in ${config.dataDir}. Set "DATA_DIR" or "DATABASE_URL".`);
}
