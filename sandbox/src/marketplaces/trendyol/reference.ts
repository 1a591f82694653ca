import { type Request, Router } from 'express';
import { queryNumber, queryText } from '../common/http.ts';
import { numberTaxonomy } from '../common/numbered-taxonomy.ts';
import { pageOf } from '../common/paging.ts';
import { type Gate, pagingOf, refusal } from './gate.ts';

export const taxonomy = numberTaxonomy(1001);
export const VARIANTER = 'Beden';
export const ADDRESS_IDS = { Shipment: 71, Returning: 72 };

function leafOf(req: Request) {
  const leaf = taxonomy.leaves.get(Number(req.params.categoryId));
  if (!leaf) throw refusal(404, 'category.not.found', 'Kategori bulunamadı');
  return leaf;
}

function categoryTree() {
  const categories = taxonomy.roots.map(({ id, name, leaves }) => ({
    id,
    name,
    parentId: null,
    subCategories: leaves.map((leaf) => ({ id: leaf.id, name: leaf.name, parentId: id, subCategories: [] })),
  }));
  return { categories };
}

function categoryAttributes(req: Request) {
  const { id, name, attributes } = leafOf(req);
  const rows = attributes.map((attribute) => ({
    categoryId: id,
    attribute: { id: attribute.id, name: attribute.name },
    required: attribute.required,
    allowCustom: attribute.allowsCustom,
    allowMultipleAttributeValues: false,
    varianter: attribute.name === VARIANTER,
    slicer: attribute.variesByVariant && attribute.name !== VARIANTER,
  }));
  return { id, name, displayName: name, categoryAttributes: rows };
}

function attributeValues(req: Request) {
  const attribute = leafOf(req).attributes.find(({ id }) => id === Number(req.params.attributeId));
  if (!attribute) throw refusal(404, 'attribute.not.found', 'Özellik bulunamadı');
  const { page, size } = pagingOf(req, 1000);
  const rows = attribute.values.map(({ id, name }) => ({ attributeValueId: id, attributeValue: name }));
  return { ...pageOf(rows, page, size), page, size };
}

function addresses() {
  const supplierAddresses = Object.entries(ADDRESS_IDS).map(([addressType, id]) => ({
    id,
    addressType,
    city: 'İstanbul',
    district: 'Tuzla',
    fullAddress: 'Depo Sk. No 1 Tuzla İstanbul',
    isDefault: true,
    isShipmentAddress: addressType === 'Shipment',
    isReturningAddress: addressType === 'Returning',
    isInvoiceAddress: false,
  }));
  return {
    supplierAddresses,
    defaultShipmentAddress: supplierAddresses[0],
    defaultReturningAddress: { present: true },
  };
}

export function referenceRoutes(gate: Gate): Router {
  const brands = [...taxonomy.brands.values()];
  const brandPage = (req: Request) => ({ brands: pageOf(brands, queryNumber(req, 'page') ?? 0, 1000).content });
  const brandsNamed = (req: Request) => brands.filter(({ name }) => name.includes(queryText(req, 'name') ?? ''));
  const carriers = () => [{ code: 'TEXMP', name: 'Trendyol Express' }];
  return Router()
    .get('/product/brands', gate.open(brandPage))
    .get('/product/brands/by-name', gate.open(brandsNamed))
    .get('/product/product-categories', gate.open(categoryTree))
    .get('/product/categories/:categoryId/attributes', gate.open(categoryAttributes))
    .get('/product/categories/:categoryId/attributes/:attributeId/values', gate.open(attributeValues))
    .get('/product/lookup/cargo-providers', gate.open(carriers))
    .get('/sellers/:sellerId/addresses', gate.seller('productRead', addresses));
}
