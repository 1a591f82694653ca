import { Router } from 'express';
import { type Named, type NumberedLeaf, numberTaxonomy } from '../common/numbered-taxonomy.ts';
import { answer, refusal } from './protocol.ts';

const { roots, leaves, brands } = numberTaxonomy(14_000);

export { leaves };

const attribute = ({ id, name }: Named, required: boolean, type: string, attributeValues: Named[]) => ({
  attributeId: id,
  attributeName: name,
  required,
  varianter: type === 'Variant Özelliği',
  type,
  attributeValues,
});

export const attributesOfLeaf = (leaf: NumberedLeaf) => [
  ...leaf.attributes.map((each) =>
    attribute(each, each.required, each.variesByVariant ? 'Variant Özelliği' : 'Ürün Özelliği', each.values),
  ),
  attribute({ id: 501, name: 'Marka' }, true, 'Ürün Özelliği', [...brands.values()]),
  attribute({ id: 502, name: 'Hediye Notu' }, false, 'Kişiselleştirilebilir Özellik', []),
];

const categories = roots.map((root) => ({
  id: root.id,
  name: root.name,
  parentCategoryId: null,
  subCategories: root.leaves.map(({ id, name }) => ({ id, name, parentCategoryId: root.id, subCategories: [] })),
}));

export const categoryRoutes = Router()
  .get(
    '/Categories',
    answer(() => ({ categories })),
  )
  .get(
    '/Categories/:id/attributes',
    answer((_seller, req) => {
      const leaf = leaves.get(Number(req.params.id));
      if (!leaf) throw refusal('Kategori bulunamadı.', 404);
      return { categoryId: leaf.id, categoryName: leaf.name, categoryAttributes: attributesOfLeaf(leaf) };
    }),
  );
