import { type } from 'arktype';
import type { ItemResult, ListingDraft, WriteOutcome } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { chunked, read } from '../replies.ts';
import { refused, skuTaken } from '../results.ts';
import { call, failureOf, LOOKUP_TTL_MS, PAGE_SIZE, send, settingOf, WooError, type WooShop } from './client.ts';
import {
  findBySku,
  idsOf,
  isOurs,
  OUR_MARK,
  Product,
  priceFields,
  resultOf,
  stockFields,
  writeBatch,
} from './listings.ts';
import { inPacedRequests, MAX_IMAGES } from './pacing.ts';

const UNITS_PER_KG: Record<string, number> = { kg: 1, g: 1000, lbs: 2.20462, oz: 35.274 };

const WithId = type({ id: 'number' });
const Attributes = type({ 'id?': 'number', name: 'string', options: 'string[]', 'variation?': 'boolean' }).array();

const parentSkuOf = ({ modelCode }: ListingDraft) => `DS-${modelCode}`;

export async function createListings(shop: WooShop, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const parentSkus = new Set(drafts.filter(({ hasSiblings }) => hasSiblings).map(parentSkuOf));
  const held = await findBySku(shop, [...drafts.map(({ sku }) => sku), ...parentSkus]);
  const results = drafts.flatMap((draft): ItemResult[] => {
    const { sku } = draft;
    const product = held(sku);
    if (!product) return [];
    return isOurs(product, draft)
      ? [{ sku, outcome: 'exists', ids: idsOf(product) }]
      : [skuTaken(sku, `Another product in the store has the SKU ${sku}`)];
  });

  const { simple = [], variable = [] } = Object.groupBy(
    drafts.filter(({ sku }) => !held(sku)),
    ({ hasSiblings }) => (hasSiblings ? 'variable' : 'simple'),
  );
  await inPacedRequests(shop, simple, async (some) => {
    results.push(...(await unlessRefused(some, createSimple(shop, some))));
  });
  for (const siblings of Map.groupBy(variable, ({ modelCode }) => modelCode).values()) {
    const [first] = siblings;
    if (!first) continue;
    results.push(...(await unlessRefused(siblings, createVariable(shop, first, siblings, held(parentSkuOf(first))))));
  }
  return { results };
}

async function unlessRefused(drafts: ListingDraft[], creating: Promise<ItemResult[]>): Promise<ItemResult[]> {
  const results = await creating.catch(caught('refused'));
  return results instanceof PlatformError ? drafts.map(({ sku }) => refused(sku, results.message)) : results;
}

async function createSimple(shop: WooShop, drafts: ListingDraft[]): Promise<ItemResult[]> {
  const entries = await Array.fromAsync(drafts, async (draft) => ({
    ...(await pageFields(shop, draft, [draft])),
    ...(await goodsFields(shop, draft)),
    type: 'simple',
  }));
  const answers = await writeBatch(shop, '', 'create', entries);
  return drafts.map((draft, at) => resultOfCreated(draft, answers[at], 0));
}

async function createVariable(shop: WooShop, first: ListingDraft, drafts: ListingDraft[], parent: Product | undefined) {
  const id = parent?.id ?? (await createParent(shop, first, drafts));
  if (parent) {
    const product = await call(shop, `/products/${id}`, { query: { _fields: 'attributes' } });
    const attributes = withOptionsOf(drafts, read(type({ attributes: Attributes }), product).attributes);
    await call(shop, `/products/${id}`, { method: 'PUT', json: { attributes }, repeatable: true });
  }
  const results: ItemResult[] = [];
  for (const some of chunked(drafts, PAGE_SIZE)) {
    const entries = await Array.fromAsync(some, async (draft) => ({
      ...(await goodsFields(shop, draft)),
      attributes: optionsOf(draft).map(([name, option]) => ({ name, option })),
    }));
    const answers = await writeBatch(shop, String(id), 'create', entries);
    results.push(...some.map((draft, at) => resultOfCreated(draft, answers[at], id)));
  }
  return results;
}

async function createParent(shop: WooShop, first: ListingDraft, drafts: ListingDraft[]): Promise<number> {
  const json = {
    ...(await pageFields(shop, first, drafts)),
    type: 'variable',
    sku: parentSkuOf(first),
    attributes: withOptionsOf(drafts, []),
  };
  return read(WithId, await call(shop, '/products', { method: 'POST', json })).id;
}

function resultOfCreated(draft: ListingDraft, entry: unknown, parentId: number): ItemResult {
  const result = resultOf(draft.sku, entry, draft);
  if (!Product.allows(entry)) return result;
  const ids = idsOf({ id: entry.id, parent_id: parentId });
  return result.outcome === 'accepted' ? { ...result, ids, live: entry.status === 'publish' } : { ...result, ids };
}

/** Buyers choose a variation by its options, so one that has none is told apart by its sku. */
const optionsOf = ({ options, sku }: ListingDraft) =>
  Object.entries(Object.keys(options).length > 0 ? options : { Model: sku });

/** A product's attributes are replaced as a whole, so those that it has are sent again. */
function withOptionsOf(drafts: ListingDraft[], held: typeof Attributes.infer): object[] {
  const byName = new Map(held.map((attribute) => [attribute.name, attribute]));
  for (const [name, pairs] of Map.groupBy(drafts.flatMap(optionsOf), ([name]) => name)) {
    const before = byName.get(name) ?? { name, visible: true, options: [] };
    const options = [...new Set([...before.options, ...pairs.map(([, option]) => option)])];
    byName.set(name, { ...before, variation: true, options });
  }
  return [...byName.values()];
}

async function pageFields(shop: WooShop, { title, description, category }: ListingDraft, drafts: ListingDraft[]) {
  const imageUrls = [...new Set(drafts.flatMap((draft) => draft.imageUrls))].slice(0, MAX_IMAGES);
  return {
    name: title,
    status: 'publish',
    description,
    categories: category.name ? [{ id: await categoryIdOf(shop, category.name) }] : [],
    images: imageUrls.map((src) => ({ src })),
  };
}

async function goodsFields(shop: WooShop, draft: ListingDraft) {
  const unit = await shop.remember('weight unit', async () => ({
    value: await settingOf(shop, 'products/woocommerce_weight_unit'),
    ttlMs: LOOKUP_TTL_MS,
  }));
  const unitsPerKg = UNITS_PER_KG[unit];
  return {
    sku: draft.sku,
    ...(/^\d+$/.test(draft.barcode) && { global_unique_id: draft.barcode }),
    ...(unitsPerKg && { weight: (draft.weightKg * unitsPerKg).toFixed(3) }),
    ...priceFields(draft),
    ...stockFields(draft),
    meta_data: [OUR_MARK],
  };
}

/** Creating a category that exists is refused with its id. */
function categoryIdOf(shop: WooShop, name: string): Promise<number> {
  return shop.remember(`category ${name}`, async () => {
    const reply = await send(shop, '/products/categories', { method: 'POST', json: { name }, repeatable: true });
    const existingId = WooError.allows(reply.json) ? reply.json.data?.resource_id : undefined;
    if (!reply.ok && !existingId) throw failureOf(reply);
    return { value: existingId ?? read(WithId, reply.json).id, ttlMs: LOOKUP_TTL_MS };
  });
}
