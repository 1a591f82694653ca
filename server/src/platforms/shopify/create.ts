import { toDecimal } from '@reseller/core';
import { type } from 'arktype';
import type { ItemResult, ListingDraft, WriteOutcome } from '../connector.ts';
import { chunked } from '../replies.ts';
import {
  allPagesOf,
  forEachAliased,
  graphql,
  PageInfo,
  type RepeatedField,
  type ShopifyShop,
  UserErrors,
  wordsOf,
} from './client.ts';
import { HANDLE_PREFIX, idsOf } from './listings.ts';
import { placesOf } from './store.ts';

export const PRODUCTS_PER_REQUEST = 10;
const MAX_VARIANTS = 250;
const MAX_OPTIONS = 3;
const MAX_IMAGES = 20;

const VARIANT_FIELDS = 'id sku inventoryItem { id }';
const Variants = type({ id: 'string', sku: 'string | null', inventoryItem: { id: 'string' } }).array();

const FIND: RepeatedField = {
  operation: 'query',
  field: 'productByIdentifier(identifier: { handle: $handle }) { id }',
  variableTypes: { handle: 'String!' },
  repeatable: true,
};
const Found = type({ id: 'string' }).or('null');

const SET: RepeatedField = {
  operation: 'mutation',
  field: `productSet(identifier: { handle: $handle }, input: $input, synchronous: true) {
    product { id variants(first: $count) { nodes { ${VARIANT_FIELDS} } } } userErrors { message } }`,
  variableTypes: { handle: 'String!', input: 'ProductSetInput!', count: 'Int!' },
  repeatable: false,
};
const Made = type({
  product: type({ id: 'string', variants: { nodes: Variants } }).or('null'),
  userErrors: UserErrors,
});

const PUBLISH: RepeatedField = {
  operation: 'mutation',
  field: 'publishablePublish(id: $id, input: [{ publicationId: $publicationId }]) { userErrors { message } }',
  variableTypes: { id: 'ID!', publicationId: 'ID!' },
  repeatable: true,
};
const Published = type({ userErrors: UserErrors });

const VARIANTS_OF = `query VariantsOf($handle: String!, $after: String) {
  productByIdentifier(identifier: { handle: $handle }) {
    variants(first: 100, after: $after) { pageInfo { hasNextPage endCursor } nodes { ${VARIANT_FIELDS} } } }
}`;
const VariantsOf = type({ productByIdentifier: { variants: { pageInfo: PageInfo, nodes: Variants } } });

const ADD_VARIANTS = `mutation AddVariants($productId: ID!, $variants: [ProductVariantsBulkInput!]!) {
  productVariantsBulkCreate(productId: $productId, variants: $variants, strategy: PRESERVE_STANDALONE_VARIANT) {
    productVariants { ${VARIANT_FIELDS} } userErrors { message } }
}`;
const Added = type({ productVariantsBulkCreate: { productVariants: Variants.or('null'), userErrors: UserErrors } });

interface Product {
  handle: string;
  drafts: ListingDraft[];
}

/** What became of one product's drafts. It has no id when Shopify made nothing. */
interface Written {
  id?: string;
  results: ItemResult[];
}

export async function createListings(shop: ShopifyShop, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const { locationId, publicationId } = await placesOf(shop);
  const products = [...Map.groupBy(drafts, handleOf)].map(([handle, drafts]) => ({ handle, drafts }));
  const written: Written[] = [];
  const fresh: Product[] = [];
  // `productSet` deletes the variants that it is not given, so it never touches a product that exists.
  for (const [product, found] of await forEachAliased(shop, FIND, Found, products, ({ handle }) => ({ handle }))) {
    const problem = problemOf(product);
    if (problem) written.push({ results: refuse(product.drafts, problem) });
    else if (found) written.push(await extendProduct(shop, found.id, product, locationId));
    else fresh.push(product);
  }
  for (const some of chunked(fresh, PRODUCTS_PER_REQUEST)) written.push(...(await setProducts(shop, some, locationId)));

  const made = written.filter(({ id }) => id);
  for (const [product, reply] of await forEachAliased(shop, PUBLISH, Published, made, ({ id }) => ({
    id,
    publicationId,
  }))) {
    if (reply.userErrors.length > 0) product.results = refuse(product.results, wordsOf(reply.userErrors));
  }
  return { results: written.flatMap(({ results }) => results) };
}

const handleOf = ({ modelCode }: ListingDraft) =>
  HANDLE_PREFIX + modelCode.toLowerCase().split('-').filter(Boolean).join('-');

const refuse = (items: { sku: string }[], reason: string) =>
  items.map(({ sku }): ItemResult => ({ sku, outcome: 'refused', reason }));

/** Every variant needs an option; `Title: Default Title` is Shopify's way of having none. */
function optionsOf({ options, hasSiblings, sku }: ListingDraft): Record<string, string> {
  if (Object.keys(options).length > 0) return options;
  return hasSiblings ? { Model: sku } : { Title: 'Default Title' };
}

const optionNamesOf = (drafts: ListingDraft[]) => [
  ...new Set(drafts.flatMap((draft) => Object.keys(optionsOf(draft)))),
];
const optionValueOf = (draft: ListingDraft, name: string) => optionsOf(draft)[name] ?? '-';

function problemOf({ drafts }: Product): string | undefined {
  if (drafts.length > MAX_VARIANTS) return `Shopify takes at most ${MAX_VARIANTS} variants of a product at once`;
  if (optionNamesOf(drafts).length > MAX_OPTIONS) return `Shopify allows at most ${MAX_OPTIONS} options on a product`;
  return undefined;
}

function variantInput(draft: ListingDraft, optionNames: string[]) {
  return {
    optionValues: optionNames.map((optionName) => ({ optionName, name: optionValueOf(draft, optionName) })),
    barcode: draft.barcode,
    price: toDecimal(draft.price),
    inventoryPolicy: 'DENY',
    inventoryItem: { tracked: true, measurement: { weight: { unit: 'KILOGRAMS', value: draft.weightKg } } },
  };
}

function productInput({ handle, drafts }: Product, locationId: string) {
  const [first] = drafts;
  const optionNames = optionNamesOf(drafts);
  const imageUrls = [...new Set(drafts.flatMap((draft) => draft.imageUrls))].slice(0, MAX_IMAGES);
  return {
    handle,
    title: first?.title,
    descriptionHtml: first?.description,
    vendor: first?.brand.name,
    productType: first?.category.name,
    status: 'ACTIVE',
    productOptions: optionNames.map((name) => ({
      name,
      values: [...new Set(drafts.map((draft) => optionValueOf(draft, name)))].map((value) => ({ name: value })),
    })),
    files: imageUrls.map((originalSource) => ({ originalSource, contentType: 'IMAGE' })),
    variants: drafts.map((draft) => ({
      ...variantInput(draft, optionNames),
      sku: draft.sku,
      inventoryQuantities: [{ locationId, name: 'available', quantity: draft.stock }],
    })),
  };
}

function resultsOfMade(drafts: ListingDraft[], productId: string, variants: typeof Variants.infer): ItemResult[] {
  const bySku = new Map(variants.map((variant) => [variant.sku, variant]));
  return drafts.map(({ sku }) => {
    const variant = bySku.get(sku);
    return variant
      ? { sku, outcome: 'accepted', live: true, ids: idsOf(productId, variant) }
      : { sku, outcome: 'unsure' };
  });
}

async function setProducts(shop: ShopifyShop, products: Product[], locationId: string): Promise<Written[]> {
  const replies = await forEachAliased(shop, SET, Made, products, (product) => ({
    handle: product.handle,
    input: productInput(product, locationId),
    count: product.drafts.length,
  }));
  return replies.map(([{ drafts }, { product, userErrors }]) =>
    product && userErrors.length === 0
      ? { id: product.id, results: resultsOfMade(drafts, product.id, product.variants.nodes) }
      : { results: refuse(drafts, wordsOf(userErrors)) },
  );
}

/** Adopts the variants that the product has and adds the others. */
async function extendProduct(shop: ShopifyShop, id: string, product: Product, locationId: string): Promise<Written> {
  const held = await allPagesOf(async (after) => {
    const data = await graphql(shop, VariantsOf, { query: VARIANTS_OF, variables: { handle: product.handle, after } });
    return data.productByIdentifier.variants;
  });
  const bySku = new Map(held.map((variant) => [variant.sku, variant]));
  const adopted = product.drafts.flatMap(({ sku }): ItemResult[] => {
    const variant = bySku.get(sku);
    return variant ? [{ sku, outcome: 'exists', ids: idsOf(id, variant) }] : [];
  });
  const fresh = product.drafts.filter(({ sku }) => !bySku.has(sku));
  if (fresh.length === 0) return { id, results: adopted };

  const optionNames = optionNamesOf(product.drafts);
  const variants = fresh.map((draft) => {
    const input = variantInput(draft, optionNames);
    return {
      ...input,
      inventoryItem: { ...input.inventoryItem, sku: draft.sku },
      inventoryQuantities: [{ locationId, availableQuantity: draft.stock }],
    };
  });
  const data = await graphql(shop, Added, { query: ADD_VARIANTS, variables: { productId: id, variants } });
  const { productVariants, userErrors } = data.productVariantsBulkCreate;
  const added =
    userErrors.length > 0 ? refuse(fresh, wordsOf(userErrors)) : resultsOfMade(fresh, id, productVariants ?? []);
  return { id, results: [...adopted, ...added] };
}
