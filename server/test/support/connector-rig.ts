import { startSandbox } from '@reseller/sandbox';
import { afterAll } from 'vitest';
import { createOutbound } from '../../src/infra/outbound.ts';
import { openShop } from '../../src/platforms/shop.ts';
import { connectorStory } from './connector-story.ts';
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
  async function seller(options = {}) {
    const made = await newSeller(sandbox.url, platform, options);
    return { ...made, shop: shopWith(made.keys) };
  }
  /** A new shop with the steps of its story. `switches` and `set` are for the simulators that have switches. */
  async function open(switches?) {
    const made = await seller();
    const set = (changes) => made.call('PUT', `/sellers/${made.id}/switches`, changes);
    if (switches) await set(switches);
    return { ...made, seller: made, set, ...connectorStory(connector, made.shop) };
  }
  return { sandboxUrl: sandbox.url, shopWith, seller, open };
}

export const SHIPMENT = { carrier: 'Aras Kargo', trackingNo: '1234567890' };

export const outcomes = (results) => results.map((result) => result?.outcome);
