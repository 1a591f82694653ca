import { Router } from 'express';
import { queryNumber, queryText } from '../common/http.ts';
import { numberTaxonomy } from '../common/numbered-taxonomy.ts';
import { pageOf } from '../common/paging.ts';
import { answer, type Handler, refusal } from './protocol.ts';

export const CARRIER = { id: 74, title: 'Yurtiçi Kargo', code: 'yurtici', domain: 'yurticikargo.com' };

export const taxonomy = numberTaxonomy(2000);

const brandRows = [...taxonomy.brands.values()].map(({ id, name }) => ({ id, title: name, exclusiveBrand: false }));

const categoryTree: Handler = () =>
  taxonomy.roots.map((root) => ({
    id: root.id,
    parentId: null,
    name: root.name,
    subs: root.leaves.map(({ id, name }) => ({ id, parentId: root.id, name, subs: [] })),
  }));

const categoryAttributes: Handler = (_seller, req) => {
  const leaf = taxonomy.leaves.get(Number(req.params.id));
  if (!leaf) throw refusal('CATEGORY_NOT_EXIST', 404);
  return {
    id: leaf.id,
    name: leaf.name,
    categoryAttributes: leaf.attributes.map((attribute) => ({
      attributeId: attribute.id,
      attributeTitle: attribute.name,
      required: attribute.required,
      allowCustom: attribute.allowsCustom,
      isVariant: attribute.variesByVariant,
      isSlicer: false,
      attributeValues: attribute.values,
    })),
  };
};

const listBrands: Handler = (_seller, req) =>
  pageOf(brandRows, (queryNumber(req, 'page') || 1) - 1, queryNumber(req, 'size') ?? 10).content;

const brandByName: Handler = (_seller, req) => {
  const wanted = queryText(req, 'title')?.toLocaleLowerCase('tr');
  const brand = brandRows.find(({ title }) => title.toLocaleLowerCase('tr') === wanted);
  if (!brand) throw refusal('BRAND_NOT_EXIST', 404);
  return brand;
};

const addresses: Handler = () =>
  ['shipping', 'return', 'invoice'].map((addressType, index) => ({ id: index + 1, addressType, isDefault: true }));

const carriers: Handler = () => [{ id: CARRIER.id, title: CARRIER.title, code: CARRIER.code }];

const cargoProfiles: Handler = ({ switches }) => [
  { id: 1, title: CARRIER.title, isPlatformAgreementSupport: switches.cargoModel === 'platform' },
];

export const lookupRoutes = Router()
  .get('/product-category', answer(categoryTree))
  .get('/category-attribute/:id', answer(categoryAttributes))
  .get('/brand', answer(listBrands))
  .get('/brand/by-name', answer(brandByName))
  .get('/vendor/:vendor/address', answer(addresses))
  .get('/cargo-company', answer(carriers))
  .get('/cargo-company/:vendor/profile/list', answer(cargoProfiles));
