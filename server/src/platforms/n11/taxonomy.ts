import { type } from 'arktype';
import { leavesIn } from '../category-tree.ts';
import type { RemoteAttribute, RemoteCategory } from '../connector.ts';
import { id, read } from '../replies.ts';
import { call, type N11Shop } from './client.ts';

export const BRAND_ATTRIBUTE_ID = '1';

const attributeList = type({
  categoryAttributes: type({
    attributeId: id,
    attributeName: 'string',
    isMandatory: 'boolean',
    isCustomValue: 'boolean',
    'isVariant?': 'boolean | null',
    'isSlicer?': 'boolean | null',
    'attributeValues?': type({ id, value: id }).array().or('null'),
  }).array(),
});

export async function categories(shop: N11Shop): Promise<RemoteCategory[]> {
  return leavesIn(await call(shop, '/cdn/categories'));
}

/** The brand is left out where it takes free text, since the product's own is sent. */
export async function attributes(shop: N11Shop, categoryId: string): Promise<RemoteAttribute[]> {
  const body = await call(shop, `/cdn/category/${encodeURIComponent(categoryId)}/attribute`);
  return read(attributeList, body)
    .categoryAttributes.filter((row) => row.attributeId !== BRAND_ATTRIBUTE_ID || !row.isCustomValue)
    .map((row) => ({
      id: row.attributeId,
      name: row.attributeName,
      required: row.isMandatory,
      allowsCustom: row.isCustomValue,
      variesByVariant: Boolean(row.isVariant || row.isSlicer),
      values: (row.attributeValues ?? []).map((known) => ({ id: known.id, name: known.value })),
    }));
}
