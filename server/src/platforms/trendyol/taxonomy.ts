import { type } from 'arktype';
import { leavesIn } from '../category-tree.ts';
import type { Named, RemoteAttribute, RemoteCategory } from '../connector.ts';
import { allRows, numberedPages } from '../paging.ts';
import { id, read } from '../replies.ts';
import { call, callList, type TrendyolShop } from './client.ts';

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

export async function categories(shop: TrendyolShop): Promise<RemoteCategory[]> {
  return leavesIn(await call(shop, { path: '/product/product-categories', quota: 'taxonomy' }));
}

export async function brands(shop: TrendyolShop, name: string): Promise<Named[]> {
  const found = await call(shop, { path: '/product/brands/by-name', query: { name }, quota: 'taxonomy' });
  return read(brandList, found).map((brand) => ({ id: brand.id, name: brand.name }));
}

async function valuesAt(shop: TrendyolShop, path: string): Promise<Named[]> {
  const pages = numberedPages(async (page) => {
    const body = await callList(shop, { path, query: { page, size: 1000 }, quota: 'taxonomy' });
    const { content, totalPages = 0 } = read(valuePage, body);
    return { rows: content, isLast: page + 1 >= totalPages };
  });
  return (await allRows(pages)).map((value) => ({
    id: value.attributeValueId,
    name: value.attributeValue ?? value.attributeValueName ?? '',
  }));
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
