import { type } from 'arktype';
import type { Named, RemoteAttribute, RemoteCategory } from '../connector.ts';
import { id, read } from '../replies.ts';
import { callCatalog, catalogRows, type HepsiburadaShop } from './client.ts';

/** Filled in from the product itself, so the operator has nothing to map. */
const FROM_THE_PRODUCT =
  /^(merchantSku|VaryantGroupID|Barcode|UrunAdi|UrunAciklamasi|Marka|kg|tax_vat_rate|price|stock|Image\d+)$/;

const categoryRows = type({ categoryId: id, name: 'string', 'paths?': 'string[] | null' }).array();
const attributeRows = type({ id, name: 'string', mandatory: 'boolean', 'type?': 'string | null' }).array().or('null');
const attributeGroups = type({
  'baseAttributes?': attributeRows,
  'attributes?': attributeRows,
  'variantAttributes?': attributeRows,
});
const valueRows = type({ id, value: id }).array();

export async function categories(shop: HepsiburadaShop): Promise<RemoteCategory[]> {
  const query = { leaf: true, status: 'ACTIVE', available: true };
  const rows = await catalogRows(shop, { path: '/categories/get-all-categories', query }, 2000);
  return read(categoryRows, rows).map(({ categoryId, name, paths }) => ({
    id: categoryId,
    name,
    path: paths?.at(-1) === name ? paths : [...(paths ?? []), name],
  }));
}

async function valuesAt(shop: HepsiburadaShop, path: string): Promise<Named[]> {
  const rows = await catalogRows(shop, { path, alsoQuota: 'attributeValues' }, 1000);
  return read(valueRows, rows).map((row) => ({ id: row.id, name: row.value }));
}

export async function attributes(shop: HepsiburadaShop, categoryId: string): Promise<RemoteAttribute[]> {
  const path = `/categories/${encodeURIComponent(categoryId)}`;
  const groups = read(attributeGroups, (await callCatalog(shop, { path: `${path}/attributes` })).data);
  const varying = groups.variantAttributes ?? [];
  const all = [...(groups.baseAttributes ?? []), ...(groups.attributes ?? []), ...varying];
  return Array.fromAsync(
    all.filter((row) => !FROM_THE_PRODUCT.test(row.id)),
    async (row) => ({
      id: row.id,
      name: row.name,
      // The warranty has a default, which the operator may override.
      required: row.mandatory && row.id !== 'GarantiSuresi',
      allowsCustom: row.type !== 'enum',
      variesByVariant: varying.includes(row),
      values: row.type === 'enum' ? await valuesAt(shop, `${path}/attribute/${encodeURIComponent(row.id)}/values`) : [],
    }),
  );
}
