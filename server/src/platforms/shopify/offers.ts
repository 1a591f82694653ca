import { randomUUID } from 'node:crypto';
import { toDecimal } from '@reseller/core';
import { type } from 'arktype';
import type { ItemResult, OfferUpdate, WriteOutcome } from '../connector.ts';
import { amount, chunked } from '../replies.ts';
import {
  forEachAliased,
  graphql,
  type RepeatedField,
  type ShopifyShop,
  type UserError,
  UserErrors,
  wordsOf,
} from './client.ts';
import { placesOf } from './store.ts';

/** A mutation costs about 10 of the 1,000 points that one request may spend. */
const PRODUCTS_PER_REQUEST = 50;
const MAX_ROUNDS = 5;
const RETRY_MS = 5000;
const GONE_CODES = ['PRODUCT_DOES_NOT_EXIST', 'PRODUCT_VARIANT_DOES_NOT_EXIST', 'INVALID_INVENTORY_ITEM'];

const PRICE: RepeatedField = {
  operation: 'mutation',
  field: `productVariantsBulkUpdate(productId: $productId, variants: $variants) {
    productVariants { id price } userErrors { field message code } }`,
  variableTypes: { productId: 'ID!', variants: '[ProductVariantsBulkInput!]!' },
  repeatable: true,
};
const Priced = type({
  productVariants: type({ id: 'string', price: amount }).array().or('null'),
  userErrors: UserErrors,
});

const STOCK = `mutation Stock($input: InventorySetQuantitiesInput!, $key: String!) {
  inventorySetQuantities(input: $input) @idempotent(key: $key) { userErrors { field message code } }
}`;
const Stocked = type({ inventorySetQuantities: { userErrors: UserErrors } });

/** The offers that did not go through, by sku. */
type Failures = Map<string, ItemResult>;
/** Writes the offers, notes those that failed, and returns those that only fell with a neighbour. */
type Write = (shop: ShopifyShop, offers: OfferUpdate[], failures: Failures) => Promise<OfferUpdate[]>;

export async function updateOffers(shop: ShopifyShop, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const failures: Failures = new Map();
  // Reading a listing back finds its ids.
  for (const { sku, ids } of offers) if (!ids.variantId) failures.set(sku, { sku, outcome: 'unsure' });

  async function send(write: Write, isDue: (offer: OfferUpdate) => boolean) {
    let due = offers.filter((offer) => isDue(offer) && !failures.has(offer.sku));
    for (let round = 0; round < MAX_ROUNDS && due.length > 0; round++) due = await write(shop, due, failures);
    for (const { sku } of due) {
      failures.set(sku, { sku, outcome: 'later', reason: 'Shopify refused others in its batch', afterMs: RETRY_MS });
    }
  }
  // Zeros wait for nothing, and goods come back on sale only once their new price stands.
  const awaitsPrice = ({ changed, stock }: OfferUpdate) => changed.price && stock > 0;
  await send(writeStock, (offer) => offer.changed.stock && !awaitsPrice(offer));
  await send(writePrices, (offer) => offer.changed.price);
  await send(writeStock, (offer) => offer.changed.stock && awaitsPrice(offer));
  return { results: offers.map(({ sku }) => failures.get(sku) ?? { sku, outcome: 'accepted' }) };
}

const writeStock: Write = async (shop, offers, failures) => {
  const { locationId } = await placesOf(shop);
  const quantities = offers.map(({ ids, stock }) => ({
    inventoryItemId: ids.inventoryItemId,
    locationId,
    quantity: stock,
    // Required even when there is nothing to compare with.
    changeFromQuantity: null,
  }));
  const { inventorySetQuantities } = await graphql(shop, Stocked, {
    query: STOCK,
    // Shopify replays its answer to a key for a day, so each write has its own and only retries share it.
    variables: { key: randomUUID(), input: { name: 'available', reason: 'correction', quantities } },
    repeatable: true,
  });
  if (inventorySetQuantities.userErrors.some(({ code }) => code === 'INVALID_LOCATION')) shop.forget('places');
  return blame(offers, inventorySetQuantities.userErrors, failures);
};

const writePrices: Write = async (shop, offers, failures) => {
  const again: OfferUpdate[] = [];
  for (const products of chunked([...Map.groupBy(offers, ({ ids }) => ids.productId)], PRODUCTS_PER_REQUEST)) {
    const replies = await forEachAliased(shop, PRICE, Priced, products, ([productId, siblings]) => ({
      productId,
      variants: siblings.map(({ ids, price }) => ({ id: ids.variantId, price: toDecimal(price) })),
    }));
    for (const [[, siblings], { productVariants, userErrors }] of replies) {
      again.push(...blame(siblings, userErrors, failures));
      if (userErrors.length > 0) continue;
      const held = new Map(productVariants?.map(({ id, price }) => [id, price]));
      for (const { sku, ids, price } of siblings) {
        if (held.get(ids.variantId ?? '') !== price) failures.set(sku, { sku, outcome: 'unsure' });
      }
    }
  }
  return again;
};

/** One bad entry fails its whole mutation. An error's `field` holds that entry's index, or none when it is about all. */
function blame(offers: OfferUpdate[], errors: UserError[], failures: Failures): OfferUpdate[] {
  if (errors.length === 0) return [];
  const byIndex = Map.groupBy(errors, ({ field }) => field?.find((step) => /^\d+$/.test(step)));
  for (const [at, { sku }] of offers.entries()) {
    const own = byIndex.get(String(at)) ?? byIndex.get(undefined);
    if (own) failures.set(sku, failureOf(sku, own));
  }
  return offers.filter(({ sku }) => !failures.has(sku));
}

function failureOf(sku: string, errors: UserError[]): ItemResult {
  const codes = errors.map(({ code }) => code ?? '');
  const reason = wordsOf(errors);
  if (codes.some((code) => GONE_CODES.includes(code))) return { sku, outcome: 'missing' };
  const mayPass = codes.some((code) => code.startsWith('IDEMPOTENCY_') || code === 'INVALID_LOCATION');
  return mayPass ? { sku, outcome: 'later', reason, afterMs: RETRY_MS } : { sku, outcome: 'refused', reason };
}
