import { dayOf } from '@reseller/core';
import { expect, test } from 'vitest';
import { refusal } from '../../../test/support/client.ts';
import { openShop } from '../../../test/support/selling.ts';
import { startWorld } from '../../../test/support/world.ts';

const world = await startWorld();
const params = { platform: 'trendyol' };
const FLAT = { parcelFee: '0', cargoCost: '10' };
const RULE = {
  ...{ adjustType: 'percent', value: '0', lossProtection: true },
  ...{ minMarginPct: '10', undercut: false, undercutStep: '1' },
};

test('a rule is refused where it makes no sense, or where there is no connection', async () => {
  const { reseller } = await openShop(world);
  const save = (changes, platform = 'trendyol') =>
    reseller.api('PUT /integrations/{platform}/price-rule', { params: { platform }, body: { ...RULE, ...changes } });
  expect((await refusal(save({ value: '-100' }))).fields).toEqual({ value: 'too_small' });
  expect((await refusal(save({ value: '1001' }))).fields).toEqual({ value: 'too_large' });
  expect((await refusal(save({ undercut: true, undercutStep: '0' }))).fields).toEqual({ undercutStep: 'too_small' });
  expect(await refusal(save({}, 'n11'))).toMatchObject({ code: 'not_connected' });
  expect(await reseller.api('GET /integrations/{platform}/price-rule', { params })).toMatchObject({
    ...{ value: '0.00', lossProtection: true },
  });
});

test('a preview changes nothing, says where the floor decides, and is what saving then lists', async () => {
  const shop = await openShop(world, 'trendyol', { terms: FLAT });
  const [cheap, dear] = await Promise.all(['150.00', '400.00'].map((salePrice) => shop.sell({ salePrice })));
  const rule = { ...RULE, adjustType: 'fixed', value: '-30' };
  const preview = (body) => shop.reseller.api('POST /integrations/{platform}/price-rule/previews', { params, body });

  expect(await preview(rule)).toMatchObject({
    ...{ total: 2, atFloor: 1, losing: 0 },
    samples: [
      { productId: cheap.id, listedPrice: '141.18', profit: '10.00', atFloor: true },
      { productId: dear.id, listedPrice: '370.00', profit: '204.50', atFloor: false },
    ],
  });
  expect(await preview({ ...rule, lossProtection: false })).toMatchObject({ atFloor: 0, losing: 1 });
  await shop.untilListing(dear, { price: '400.00' });

  await shop.setRule(rule);
  await shop.untilOffer(cheap, { price: '141.18' });
  await shop.untilOffer(dear, { price: '370.00' });
});

test("a fee schedule moves floors on its day, and a reseller's own terms stand above it", async () => {
  const [usual, own] = await Promise.all([{}, FLAT].map((terms) => openShop(world, 'shopify', { terms })));
  const [product, ownProduct] = await Promise.all([usual, own].map((shop) => shop.sell({ salePrice: '110.00' })));
  const later = Date.now() + 2 * 86_400_000;
  const { items } = await world.staff.api('PUT /admin/fees/{platform}', {
    params: { platform: 'shopify' },
    body: { validFrom: dayOf(new Date(later)), commissionPct: '0', parcelFee: '25', withholdingPct: '0', cargo: null },
  });
  expect(items.map(({ parcelFee }) => parcelFee)).toEqual(['25.00', '0.00']);
  const termsOf = async ({ reseller }) =>
    (await reseller.api('GET /products/{id}/terms', { params: { id: product.id } })).platforms;
  expect(await termsOf(usual)).toMatchObject([{ parcelFee: '0.00' }]);

  world.travelTo(later);
  await usual.untilOffer(product, { price: '135.00' });
  expect([...(await termsOf(usual)), ...(await termsOf(own))]).toMatchObject([
    { parcelFee: '25.00' },
    { parcelFee: '0.00' },
  ]);
  await own.untilOffer(ownProduct, { price: '110.00' });
});
