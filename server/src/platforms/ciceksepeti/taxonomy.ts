import { fold } from '@reseller/core';
import { type } from 'arktype';
import { leavesIn } from '../category-tree.ts';
import type { RemoteAttribute, RemoteCategory, Shop } from '../connector.ts';
import { id, read } from '../replies.ts';
import { call, type Keys } from './client.ts';

const ATTRIBUTES_TTL_MS = 3_600_000;

const attributeList = type({
  categoryAttributes: type({
    attributeId: id,
    attributeName: 'string',
    'required?': 'boolean | null',
    'varianter?': 'boolean | null',
    'type?': 'string | null',
    'attributeValues?': type({ id, name: 'string' }).array().or('null'),
  })
    .array()
    .or('null'),
});

export async function categories(shop: Shop<Keys>): Promise<RemoteCategory[]> {
  return leavesIn(await call(shop, { path: '/Categories', quota: 'taxonomy' }));
}

function everyAttribute(shop: Shop<Keys>, categoryId: string): Promise<RemoteAttribute[]> {
  return shop.remember(`attributes ${categoryId}`, async () => {
    const path = `/Categories/${encodeURIComponent(categoryId)}/attributes`;
    const { categoryAttributes } = read(attributeList, await call(shop, { path, quota: 'taxonomy' }));
    const value = (categoryAttributes ?? [])
      // A personalisable attribute asks the buyer for text, which ready-made goods cannot carry.
      .filter((attribute) => !fold(attribute.type ?? '').startsWith('kisisel'))
      .map((attribute) => ({
        id: attribute.attributeId,
        name: attribute.attributeName,
        required: attribute.required ?? false,
        allowsCustom: false,
        variesByVariant: attribute.varianter ?? false,
        values: attribute.attributeValues ?? [],
      }));
    return { value, ttlMs: ATTRIBUTES_TTL_MS };
  });
}

const isBrand = (attribute: RemoteAttribute) => fold(attribute.name).trim() === 'marka';

/** The brand is an attribute here. It is filled from each product, so the operator is not asked to map it. */
export async function attributes(shop: Shop<Keys>, categoryId: string): Promise<RemoteAttribute[]> {
  return (await everyAttribute(shop, categoryId)).filter((attribute) => !isBrand(attribute));
}

export async function brandAttribute(shop: Shop<Keys>, categoryId: string): Promise<RemoteAttribute | undefined> {
  return (await everyAttribute(shop, categoryId)).find(isBrand);
}
