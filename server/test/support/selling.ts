import { expect } from 'vitest';
import { allItems } from './client.ts';
import { readyProduct } from './ready-products.ts';
import { newSeller } from './sandbox-control.ts';
import { eventually } from './world.ts';

/**
 * Connects a reseller, a new one unless given, to a new shop in the sandbox. `terms` are the other fields of
 * `PUT /integrations/{platform}`, and `commissionPct` is what the platform itself charges.
 */
export async function openShop(
  world,
  platform = 'trendyol',
  { reseller = undefined, balance = '0', terms = {}, commissionPct = 15 } = {},
) {
  reseller ??= await world.reseller({ balance });
  const { api } = reseller;
  const params = { platform };
  const seller = await newSeller(world.sandboxUrl, platform, { commissionPct });
  await api('PUT /integrations/{platform}', { params, body: { keys: seller.keys, ...terms } });
  expect(await api('POST /integrations/{platform}/test', { params })).toMatchObject({ status: 'ok' });
  const { id: integrationId } = await world.ctx.db
    .selectFrom('integrations')
    .select('id')
    .where((is) => is.and({ userId: reseller.id, platform, removedAt: null }))
    .executeTakeFirstOrThrow();

  const setPrice = ({ id }, salePrice) =>
    api('PUT /store/{productId}', { params: { productId: id }, body: { salePrice } });
  const listings = (product?) => allItems(api, 'GET /listings', { query: { platform, productId: product?.id } });

  /** Runs a job to its end. */
  async function publish(products, mode = 'create') {
    const body = { mode, platforms: [platform], productIds: products.map(({ id }) => id) };
    return finished(reseller, await api('POST /publish-jobs', { body }));
  }

  /** Prices and publishes products, and waits until every listing is on sale and in sync. */
  async function list(products, salePrice = '400.00') {
    for (const product of products) await setPrice(product, salePrice);
    expect(await publish(products)).toMatchObject({ done: products.length, problems: [] });
    for (const product of products) await untilListing(product, { state: 'live', inSync: true });
  }

  /** Waits until every listing of the product reads so in the app. */
  const untilListing = (product, expected) =>
    eventually(async () => expect(await listings(product)).toMatchObject(product.variants.map(() => expected)));

  return {
    ...{ reseller, seller, platform, integrationId, setPrice, listings, publish, list, untilListing },
    /** A new product of the operator's, on sale in this shop. `fields` are those of `world.product`. */
    async sell({ salePrice = '400.00', ...fields } = {}) {
      const product = await readyProduct(world, [platform], fields);
      await list([product], salePrice);
      return product;
    },
    /** Waits until the platform itself holds this offer for the product's first variant. */
    untilOffer: (product, expected) =>
      eventually(async () => expect(await seller.listing(product.variants[0].barcode)).toMatchObject(expected)),
    async setRule(changes) {
      const rule = await api('GET /integrations/{platform}/price-rule', { params });
      await api('PUT /integrations/{platform}/price-rule', { params, body: { ...rule, ...changes } });
    },
  };
}

/** Waits for a publish job to end, and answers it with its `problems`. */
export function finished({ api }, { id }) {
  return eventually(async () => {
    const job = await api('GET /publish-jobs/{id}', { params: { id } });
    expect(job.done + job.failed + job.skipped).toBe(job.total);
    return { ...job, problems: await allItems(api, 'GET /publish-jobs/{id}/problems', { params: { id } }) };
  });
}

/** A staff edit of the product's first variant. */
export const editVariant = ({ staff }, product, body) =>
  staff.api('PATCH /admin/variants/{id}', { params: { id: product.variants[0].id }, body });
