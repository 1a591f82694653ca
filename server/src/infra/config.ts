import { resolve } from 'node:path';
import Joi from 'joi';
import { packagePath } from './paths.ts';

export interface Config {
  host: string;
  port: number;
  /** Where people and platforms reach the server. Without it, the address that it listens on. */
  publicUrl: string | undefined;
  dataDir: string;
  databaseUrl: string | undefined;
  redisUrl: string | undefined;
  masterKey: string | undefined;
  /** How many reverse proxies stand in front, whose `X-Forwarded-For` entries are believed. */
  trustedProxies: number;
  logLevel: string;
  metricsToken: string | undefined;
  iyzico: { apiKey: string; secretKey: string; url: string } | undefined;
  expoAccessToken: string | undefined;
  webDir: string;
  adminDir: string;
  /** Set by the demo and tests alone. */
  sandbox?: SandboxLink;
}

export interface SandboxLink {
  url: string;
  /** Platforms' quota windows and poll intervals are divided by this. */
  speed: number;
  quotas: 'enforced' | 'lifted';
  platformTimeoutMs?: number;
}

/** An interval of the outside world in our time, which differs only in the sandbox. */
export const scaled = (config: Config, ms: number): number => Math.ceil(ms / (config.sandbox?.speed ?? 1));

/** A wrong setting. The command prints its message without a stack. */
export class SettingError extends Error {
  override name = 'SettingError';
}

const text = Joi.string().trim().empty('');
const url = (...scheme: string[]) =>
  text.pattern(RegExp(`^(${scheme.join('|')})://`)).message(`{{#label}} must start with ${scheme.join(':// or ')}://`);

const environment = Joi.object({
  HOST: text.hostname().default('127.0.0.1'),
  PORT: Joi.number().port().empty('').default(3000),
  PUBLIC_URL: text
    .pattern(/^https?:\/\/[^/\s?#@]+\/?$/)
    .message('"PUBLIC_URL" must be an address with no path, such as https://shop.example.com'),
  DATA_DIR: text,
  DATABASE_URL: url('postgres', 'postgresql'),
  REDIS_URL: url('redis', 'rediss'),
  MASTER_KEY: text,
  TRUSTED_PROXIES: Joi.number().integer().min(0).max(10).empty(''),
  LOG_LEVEL: text.valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
  METRICS_TOKEN: text.min(16),
  IYZICO_API_KEY: text,
  IYZICO_SECRET_KEY: text,
  IYZICO_URL: url('https').default('https://api.iyzipay.com'),
  EXPO_ACCESS_TOKEN: text,
  WEB_DIR: text.default(packagePath('app/dist')),
  ADMIN_DIR: text.default(packagePath('backoffice/dist')),
})
  .and('IYZICO_API_KEY', 'IYZICO_SECRET_KEY')
  .label('The environment');

export function readConfig(env: NodeJS.ProcessEnv, defaultDataDir: string): Config {
  const { value, error } = environment.validate({ ...env }, { abortEarly: false, stripUnknown: true });
  if (error) throw new SettingError(error.details.map(({ message }) => message).join('\n'));
  return {
    host: value.HOST,
    port: value.PORT,
    publicUrl: value.PUBLIC_URL?.replace(/\/$/, ''),
    dataDir: resolve(value.DATA_DIR ?? defaultDataDir),
    databaseUrl: value.DATABASE_URL,
    redisUrl: value.REDIS_URL,
    masterKey: value.MASTER_KEY,
    // We speak no TLS, so an https address has a proxy. Unbelieved, it would make every caller one guesser.
    trustedProxies: value.TRUSTED_PROXIES ?? (value.PUBLIC_URL?.startsWith('https:') ? 1 : 0),
    logLevel: value.LOG_LEVEL,
    metricsToken: value.METRICS_TOKEN,
    iyzico: value.IYZICO_API_KEY && {
      apiKey: value.IYZICO_API_KEY,
      secretKey: value.IYZICO_SECRET_KEY,
      url: value.IYZICO_URL,
    },
    expoAccessToken: value.EXPO_ACCESS_TOKEN,
    webDir: resolve(value.WEB_DIR),
    adminDir: resolve(value.ADMIN_DIR),
  };
}
