import { startSandbox } from '@reseller/sandbox';
import { afterAll } from 'vitest';
import { createOutbound } from '../../src/infra/outbound.ts';
import { openShop } from '../../src/platforms/shop.ts';
import { newSeller } from './sandbox-control.ts';

/** A connector wired to its simulator over real HTTP, with no server or database between them. */
export async function connectorRig(platform, connector, { speed = 1000, timeoutMs = 5000 } = {}) {
  const sandbox = await startSandbox({ speed, quotas: 'lifted' });
  const outbound = createOutbound({ maxReplyBytes: 32e6, sandboxUrl: sandbox.url });
  afterAll(async () => {
    await outbound.close();
    await sandbox.close();
  });
  async function awaitQuota(name) {
    if (!connector.quotas[name]) throw new Error(`${platform} declares no quota "${name}"`);
  }
  const shopWith = (keys) => openShop(connector, keys, new Map(), { outbound, awaitQuota, speed, timeoutMs });
  return {
    sandboxUrl: sandbox.url,
    shopWith,
    async seller(options = {}) {
      const seller = await newSeller(sandbox.url, platform, options);
      return { ...seller, shop: shopWith(seller.keys) };
    },
  };
}
