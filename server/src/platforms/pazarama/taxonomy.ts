import { type } from 'arktype';
import type { Named, RemoteAttribute, RemoteCategory, Shop } from '../connector.ts';
import { read } from '../replies.ts';
import { call, type Keys } from './client.ts';

const named = { id: 'string', name: 'string.trim' } as const;
const categoryList = type({
  data: type({ ...named, leaf: 'boolean', 'parentCategories?': 'string[] | null' }).array(),
});
const category = type({
  data: {
    attributes: type({
      ...named,
      isRequired: 'boolean',
      isVariantable: 'boolean',
      'attributeValues?': type({ id: 'string', value: 'string' }).array().or('null'),
    })
      .array()
      .or('null'),
  },
});
const brandList = type({ data: type(named).array().or('null') });

export async function categories(shop: Shop<Keys>): Promise<RemoteCategory[]> {
  const { data } = read(categoryList, await call(shop, { path: '/category/getCategoryTree', quota: 'reads' }));
  return data
    .filter(({ leaf }) => leaf)
    .map(({ id, name, parentCategories }) => {
      const above = parentCategories?.map((parent) => parent.trim()) ?? [];
      return { id, name, path: above.at(-1) === name ? above : [...above, name] };
    });
}

export async function attributes(shop: Shop<Keys>, categoryId: string): Promise<RemoteAttribute[]> {
  const path = '/category/getCategoryWithAttributes';
  const { data } = read(category, await call(shop, { path, query: { Id: categoryId }, quota: 'reads' }));
  return (data.attributes ?? []).map(({ id, name, isRequired, isVariantable, attributeValues }) => ({
    id,
    name,
    required: isRequired,
    allowsCustom: false,
    variesByVariant: isVariantable,
    values: attributeValues?.map(({ id, value }) => ({ id, name: value })) ?? [],
  }));
}

export async function brands(shop: Shop<Keys>, name: string): Promise<Named[]> {
  const reply = await call(shop, { path: '/brand/getBrands', query: { Page: 1, Size: 100, name }, quota: 'reads' });
  return read(brandList, reply).data?.map(({ id, name }) => ({ id, name })) ?? [];
}
