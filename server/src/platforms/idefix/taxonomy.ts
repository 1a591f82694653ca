import { fold } from '@reseller/core';
import { type } from 'arktype';
import { leavesOf } from '../category-tree.ts';
import type { Named, RemoteAttribute, RemoteCategory, Shop } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { id, read } from '../replies.ts';
import { call, callOrRefusal, type Keys } from './client.ts';

const flag = 'boolean | null';
const category = type({
  categoryAttributes: type({
    attributeId: id,
    attributeTitle: 'string',
    'required?': flag,
    'allowCustom?': flag,
    'isVariant?': flag,
    'isSlicer?': flag,
    'attributeValues?': type({ id, name: 'string' }).array().or('null'),
  })
    .array()
    .or('null'),
});
const brandList = type({ id, title: 'string' }).array();

export async function categories(shop: Shop<Keys>): Promise<RemoteCategory[]> {
  return leavesOf(await call(shop, '/pim/product-category'), 'subs');
}

export async function attributes(shop: Shop<Keys>, categoryId: string): Promise<RemoteAttribute[]> {
  const reply = await call(shop, `/pim/category-attribute/${encodeURIComponent(categoryId)}`);
  return (read(category, reply).categoryAttributes ?? []).map((attribute) => ({
    id: attribute.attributeId,
    name: attribute.attributeTitle,
    required: Boolean(attribute.required),
    allowsCustom: Boolean(attribute.allowCustom),
    variesByVariant: Boolean(attribute.isVariant || attribute.isSlicer),
    values: attribute.attributeValues ?? [],
  }));
}

/** The platform answers with one brand, a list or a 404, and its matching is loose. */
export async function brands(shop: Shop<Keys>, name: string): Promise<Named[]> {
  const reply = await callOrRefusal(shop, '/pim/brand/by-name', { query: { title: name } });
  if (reply === null || reply instanceof PlatformError) return [];
  return read(brandList, [reply].flat())
    .filter(({ title }) => fold(title).includes(fold(name).trim()))
    .map(({ id, title }) => ({ id, name: title }));
}
