import { expect, test, vi } from 'vitest';
import { openShop } from './marketplaces/common/testing.ts';

const BRANDS = 'apigw.trendyol.com/integration/product/brands/by-name?name=Lodos';

function signed({ keys: { sellerId, apiKey, apiSecret } }) {
  return { authorization: `Basic ${btoa(`${apiKey}:${apiSecret}`)}`, 'user-agent': `${sellerId} - SelfIntegration` };
}

test('a repeating platform lists each row twice, and then behaves', async () => {
  await using shop = await openShop('trendyol');
  await shop.control('POST', 'faults', { kind: 'repeat' });
  const read = async () => (await shop.send('GET', BRANDS, undefined, signed(shop))).body;
  const [repeated, rows] = [await read(), await read()];
  expect(rows).not.toEqual([]);
  expect(repeated).toEqual([...rows, ...rows.toReversed()]);
});

test('a reordered call fails for its caller, and arrives later all the same', async () => {
  await using shop = await openShop('trendyol');
  await shop.control('POST', 'faults', { kind: 'reorder', delayMs: 50 });
  await expect(shop.send('GET', BRANDS, undefined, signed(shop))).rejects.toThrow();
  const calls = async () => Object.values((await shop.control('GET', 'calls')).body);
  await vi.waitFor(async () => expect(await calls()).toEqual([2]), { timeout: 20_000 });
});
