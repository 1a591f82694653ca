import { type Request, Router } from 'express';
import { queryNumber, Refusal } from '../common/http.ts';
import { type NumberedLeaf, numberTaxonomy } from '../common/numbered-taxonomy.ts';
import { pageOf } from '../common/paging.ts';
import { route } from './gate.ts';

export const taxonomy = numberTaxonomy(60_000_001);

export const succeeded = (data: unknown) => ({ success: true, code: 0, version: 1, message: null, data });

/** The catalog fails inside an HTTP 200. */
export const catalogFailure = (code: number, message: string): Refusal =>
  new Refusal(200, { success: false, code, version: 1, message, data: null });

export function catalogPage<Row>(req: Request, rows: Row[], view: (row: Row) => unknown, largestSize = 1000) {
  const number = queryNumber(req, 'page') ?? 0;
  const { content, ...totals } = pageOf(rows, number, Math.min(queryNumber(req, 'size') || 20, largestSize));
  const position = { number, first: number === 0, last: number + 1 >= totals.totalPages };
  return { ...succeeded(content.map(view)), ...totals, ...position, numberOfElements: content.length };
}

const baseField = (id: string, name: string, mandatory: boolean, type = 'string') => ({
  id,
  name,
  mandatory,
  type,
  multiValue: false,
});

export const BASE_FIELDS = [
  baseField('merchantSku', 'Satıcı Stok Kodu', true),
  baseField('VaryantGroupID', 'Varyant Grup Id', false),
  baseField('Barcode', 'Barkod', true),
  baseField('UrunAdi', 'Ürün Adı', true),
  baseField('UrunAciklamasi', 'Ürün Açıklaması', true),
  baseField('Marka', 'Marka', true),
  baseField('GarantiSuresi', 'Garanti Süresi (Ay)', true, 'integer'),
  baseField('kg', 'Desi', true),
  baseField('tax_vat_rate', 'KDV', true),
  baseField('price', 'Fiyat', false),
  baseField('stock', 'Stok', false),
  ...[1, 2, 3, 4, 5].map((number) => baseField(`Image${number}`, `Görsel${number}`, number === 1)),
];

export const fieldsOf = (leaf: NumberedLeaf) =>
  leaf.attributes.map(({ id, name, required, allowsCustom, variesByVariant, values }) => ({
    field: baseField(
      variesByVariant ? `${name.toLowerCase()}_variant_property` : `00${id.toString(36).toUpperCase()}`,
      name,
      required,
      allowsCustom ? 'string' : 'enum',
    ),
    variesByVariant,
    values,
  }));

const CATEGORIES = taxonomy.roots.flatMap((root) =>
  [root, ...root.leaves].map(({ id, name }) => {
    const leaf = id !== root.id;
    const place = { parentCategoryId: leaf ? root.id : 0, paths: leaf ? [root.name, name] : [name] };
    return { categoryId: id, name, displayName: name, ...place, leaf, status: 'ACTIVE', available: leaf };
  }),
);

function categories(req: Request) {
  const rows = CATEGORIES.filter(({ leaf }) => [undefined, String(leaf)].includes(req.query.leaf?.toString()));
  return catalogPage(req, rows, (row) => row, 2000);
}

function requestedFields(req: Request) {
  const categoryId = Number(req.params.categoryId);
  const leaf = taxonomy.leaves.get(categoryId);
  if (leaf) return fieldsOf(leaf);
  if (taxonomy.roots.some(({ id }) => id === categoryId)) throw catalogFailure(1001, 'Category is not a leaf');
  throw catalogFailure(1004, 'Category not found');
}

function attributes(req: Request) {
  const fields = requestedFields(req);
  const those = (vary: boolean) => fields.filter((one) => one.variesByVariant === vary).map(({ field }) => field);
  return succeeded({ baseAttributes: BASE_FIELDS, attributes: those(false), variantAttributes: those(true) });
}

function values(req: Request) {
  const attribute = requestedFields(req).find(({ field }) => field.id === req.params.attributeId);
  if (!attribute) throw catalogFailure(2002, 'Attribute not found');
  if (attribute.field.type !== 'enum') throw catalogFailure(2001, 'Attribute is not an enum');
  return succeeded(catalogPage(req, attribute.values, ({ id, name }) => ({ id: String(id), value: name })).data);
}

export function categoryRoutes(): Router {
  const answer = (view: (req: Request) => unknown) => route((_seller, req) => view(req));
  return Router()
    .get('/get-all-categories', answer(categories))
    .get('/:categoryId/attributes', answer(attributes))
    .get('/:categoryId/attribute/:attributeId/values', answer(values));
}
