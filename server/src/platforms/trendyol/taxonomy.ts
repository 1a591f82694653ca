import { type } from 'arktype';
import type { Named, RemoteAttribute, RemoteCategory } from '../connector.ts';
import { id, read } from '../replies.ts';
import { call, callList, type TrendyolShop } from './client.ts';

const MAX_VALUE_PAGES = 50;

const categoryNodes = type({ id, name: 'string', 'subCategories?': 'unknown[] | null' }).array();
const categoryTree = type({ categories: 'unknown[]' });
const brandList = type({ id, name: 'string' }).array();
const attributeList = type({
  categoryAttributes: type({
    attribute: { id, name: 'string' },
    required: 'boolean',
    allowCustom: 'boolean',
    'varianter?': 'boolean | null',
    'slicer?': 'boolean | null',
  }).array(),
});
const valuePage = type({
  'totalPages?': 'number',
  content: type({
    attributeValueId: id,
    'attributeValue?': 'string | null',
    'attributeValueName?': 'string | null',
  }).array(),
});

function leavesOf(nodes: unknown[], above: string[]): RemoteCategory[] {
  return read(categoryNodes, nodes).flatMap(({ id, name, subCategories }) => {
    const path = [...above, name];
    return subCategories?.length ? leavesOf(subCategories, path) : { id, name, path };
  });
}

export async function categories(shop: TrendyolShop): Promise<RemoteCategory[]> {
  const tree = await call(shop, { path: '/product/product-categories', quota: 'taxonomy' });
  return leavesOf(read(categoryTree, tree).categories, []);
}

export async function brands(shop: TrendyolShop, name: string): Promise<Named[]> {
  const found = await call(shop, { path: '/product/brands/by-name', query: { name }, quota: 'taxonomy' });
  return read(brandList, found).map((brand) => ({ id: brand.id, name: brand.name }));
}

async function valuesAt(shop: TrendyolShop, path: string): Promise<Named[]> {
  const values: Named[] = [];
  for (let page = 0; page < MAX_VALUE_PAGES; page++) {
    const body = await callList(shop, { path, query: { page, size: 1000 }, quota: 'taxonomy' });
    const { content, totalPages = 0 } = read(valuePage, body);
    for (const value of content) {
      values.push({ id: value.attributeValueId, name: value.attributeValue ?? value.attributeValueName ?? '' });
    }
    if (page + 1 >= totalPages) break;
  }
  return values;
}

export async function attributes(shop: TrendyolShop, categoryId: string): Promise<RemoteAttribute[]> {
  const path = `/product/categories/${encodeURIComponent(categoryId)}/attributes`;
  const { categoryAttributes } = read(attributeList, await call(shop, { path, quota: 'taxonomy' }));
  return Array.fromAsync(categoryAttributes, async ({ attribute, required, allowCustom, varianter, slicer }) => ({
    id: attribute.id,
    name: attribute.name,
    required,
    allowsCustom: allowCustom,
    variesByVariant: Boolean(varianter || slicer),
    values: await valuesAt(shop, `${path}/${attribute.id}/values`),
  }));
}
