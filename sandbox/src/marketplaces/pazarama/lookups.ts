import { type Request, Router } from 'express';
import { v5 } from 'uuid';
import { attributesOf, BRANDS, CATEGORY_TREE } from '../../taxonomy.ts';
import { queryNumber, queryText } from '../common/http.ts';
import { pageOf } from '../common/paging.ts';
import { answer, Declined } from './protocol.ts';
import type { Seller } from './state.ts';

const guid = (...path: string[]) => v5(`pazarama/${path.join('/')}`, v5.URL);
const byId = <T extends { id: string }>(things: T[]) => new Map(things.map((thing) => [thing.id, thing]));

const category = (name: string, parent?: string) => ({
  id: guid('category', name),
  parentId: parent ? guid('category', parent) : null,
  parentCategories: parent ? [parent, name] : [name],
  name,
  displayName: name,
  leaf: parent !== undefined,
});

const tree = Object.entries(CATEGORY_TREE).flatMap(([root, names]) => [
  category(root),
  ...names.map((name) => category(name, root)),
]);

const attributesOfLeaf = (leafName: string) =>
  attributesOf(leafName).map(({ name, required, variesByVariant, values }) => ({
    id: guid('attribute', name),
    name,
    displayName: name,
    isRequired: required,
    isVariantable: variesByVariant,
    attributeValues: values.map((value) => ({ id: guid('attribute', name, value), value })),
  }));

export const leaves = byId(
  tree.filter(({ leaf }) => leaf).map(({ id, name }) => ({ id, name, attributes: attributesOfLeaf(name) })),
);
export const brands = byId(BRANDS.map((name) => ({ id: guid('brand', name), name, status: true })));
export const carriers = byId(
  ['PTT', 'MNG', 'Yurtiçi Kargo', 'Aras Kargo', 'Sürat Kargo'].map((name) => ({ id: guid('carrier', name), name })),
);

function leafWithAttributes(_seller: Seller, req: Request) {
  const leaf = leaves.get(queryText(req, 'Id') ?? '');
  if (!leaf) throw new Declined('Kategori bulunamadı.');
  return leaf;
}

function findBrands(_seller: Seller, req: Request) {
  const wanted = (queryText(req, 'name') ?? '').toLocaleLowerCase('tr');
  const matches = [...brands.values()].filter(({ name }) => name.toLocaleLowerCase('tr').includes(wanted));
  return pageOf(matches, (queryNumber(req, 'Page') ?? 1) - 1, queryNumber(req, 'Size') ?? 10).content;
}

const sellerDelivery = ({ switches }: Seller) => ({
  cargoCompany: {
    contracted: switches.cargoModel === 'platform',
    deliveryDuration: 2,
    cargoCompanies: [...carriers.values()].flatMap(({ id, name }) =>
      [1, 2].map((cargoCardType) => ({ cargoCompanyId: id, cargoCardType, cargoCompanyName: name })),
    ),
  },
});

export const lookupRoutes = Router()
  .get(
    '/category/getCategoryTree',
    answer(() => tree),
  )
  .get('/category/getCategoryWithAttributes', answer(leafWithAttributes))
  .get('/brand/getBrands', answer(findBrands))
  .get('/sellerRegister/getSellerDelivery', answer(sellerDelivery));
