import type { Connector, Shop } from './connector.ts';
import { createPlatformHttp, type PlatformHttpOptions } from './http.ts';

/** Tokens and looked-up ids of one set of keys. It outlives the shops that are opened on it. */
export type ShopMemory = Map<string, { value: Promise<unknown>; expiresAt: number }>;

export function openShop(
  connector: Connector,
  keys: Record<string, string>,
  memory: ShopMemory,
  options: Omit<PlatformHttpOptions, 'hooks' | 'secrets'>,
): Shop {
  const secrets = connector.keyFields.flatMap(({ name, secret }) => (secret && keys[name]) || []);
  return {
    keys,
    http: createPlatformHttp({ ...options, secrets, hooks: connector }),
    forget: (name) => void memory.delete(name),
    remember<T>(name: string, load: () => Promise<{ value: T; ttlMs: number }>) {
      const known = memory.get(name);
      if (known && known.expiresAt > Date.now()) return known.value as Promise<T>;
      const value = load().then(
        (loaded) => {
          entry.expiresAt = Date.now() + loaded.ttlMs;
          return loaded.value;
        },
        (error) => {
          entry.expiresAt = 0;
          throw error;
        },
      );
      const entry = { value, expiresAt: Number.POSITIVE_INFINITY };
      memory.set(name, entry);
      return value;
    },
  };
}
