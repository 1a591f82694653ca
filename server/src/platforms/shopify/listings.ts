import { type } from 'arktype';
import type { Handle, ListingRef, RemoteListing } from '../connector.ts';
import { amount, chunked } from '../replies.ts';
import { allPagesOf, graphql, PageInfo, type ShopifyShop } from './client.ts';
import { placesOf } from './store.ts';

/** Marks our products, since a store may use one of our skus for goods of its own. */
export const HANDLE_PREFIX = 'ds-';
const SKUS_PER_SEARCH = 50;

const VARIANT = `fragment Listed on ProductVariant { id sku price
  inventoryItem { id tracked inventoryLevel(locationId: $locationId) { quantities(names: ["available"]) { quantity } } }
  product { id handle status publishedOnPublication(publicationId: $publicationId) media(first: 1) { nodes { status } } }
}`;
const Variant = type({
  id: 'string',
  sku: 'string | null',
  price: amount,
  inventoryItem: {
    id: 'string',
    tracked: 'boolean',
    inventoryLevel: type({ quantities: type({ quantity: 'number' }).array() }).or('null'),
  },
  product: {
    id: 'string',
    handle: 'string',
    status: 'string',
    publishedOnPublication: 'boolean',
    media: { nodes: type({ status: 'string' }).array() },
  },
});
type Variant = typeof Variant.infer;

const BY_ID = `query ById($ids: [ID!]!, $locationId: ID!, $publicationId: ID!) { nodes(ids: $ids) { ...Listed } }
${VARIANT}`;
const ById = type({ nodes: Variant.or('null').array() });

const BY_SKU = `query BySku($search: String!, $after: String, $locationId: ID!, $publicationId: ID!) {
  productVariants(first: ${SKUS_PER_SEARCH}, after: $after, query: $search) {
    pageInfo { hasNextPage endCursor } nodes { ...Listed } }
}
${VARIANT}`;
const BySku = type({ productVariants: { pageInfo: PageInfo, nodes: Variant.array() } });

export const idsOf = (productId: string, variant: { id: string; inventoryItem: { id: string } }): Handle => ({
  productId,
  variantId: variant.id,
  inventoryItemId: variant.inventoryItem.id,
});

export async function readListings(shop: ShopifyShop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const places = await placesOf(shop);
  const found = new Map<string, Variant>();

  const known = listings.filter(({ ids }) => ids.variantId);
  if (known.length > 0) {
    const ids = known.map((listing) => listing.ids.variantId);
    const { nodes } = await graphql(shop, ById, { query: BY_ID, variables: { ids, ...places } });
    for (const [at, { sku }] of known.entries()) if (nodes[at]) found.set(sku, nodes[at]);
  }

  const unknownSkus = listings.filter(({ ids }) => !ids.variantId).map(({ sku }) => sku);
  for (const skus of chunked(unknownSkus, SKUS_PER_SEARCH)) {
    const search = skus.map((sku) => `sku:${JSON.stringify(sku)}`).join(' OR ');
    const variants = await allPagesOf(async (after) => {
      const data = await graphql(shop, BySku, { query: BY_SKU, variables: { search, after, ...places } });
      return data.productVariants;
    });
    for (const variant of variants) {
      const { sku, product } = variant;
      // A create that was cut off before publishing is left out, so that it is sent again and finished.
      const isCreated = product.handle.startsWith(HANDLE_PREFIX) && product.publishedOnPublication;
      if (sku && isCreated && skus.includes(sku)) found.set(sku, variant);
    }
  }
  return [...found].map(([sku, variant]) => toListing(sku, variant));
}

function toListing(sku: string, variant: Variant): RemoteListing {
  const { product, inventoryItem, price } = variant;
  const stock = Math.max(inventoryItem.inventoryLevel?.quantities[0]?.quantity ?? 0, 0);
  return { sku, price, ...(inventoryItem.tracked && { stock }), ids: idsOf(product.id, variant), ...stateOf(variant) };
}

function stateOf({ product, inventoryItem }: Variant): Pick<RemoteListing, 'state' | 'reason'> {
  if (product.status !== 'ACTIVE') return { state: 'paused', reason: `Its status in Shopify is ${product.status}` };
  if (!product.publishedOnPublication) return { state: 'paused', reason: 'It is not published to the Online Store' };
  if (!inventoryItem.tracked) return { state: 'live', reason: 'Shopify does not track its stock, so it can oversell' };
  if (product.media.nodes[0]?.status === 'FAILED')
    return { state: 'live', reason: 'Shopify could not load its picture' };
  return { state: 'live' };
}
