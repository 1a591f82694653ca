import { Router } from 'express';
import { Refusal } from '../common/http.ts';
import { type NumberedAttribute, numberTaxonomy } from '../common/numbered-taxonomy.ts';

const taxonomy = numberTaxonomy(1_000_001);

const BRAND: NumberedAttribute = {
  id: 1,
  name: 'Marka',
  required: true,
  allowsCustom: true,
  variesByVariant: false,
  values: [...taxonomy.brands.values()],
};

/** A leaf category, with the brand as its first attribute. */
export function leafOf(id: number) {
  const leaf = taxonomy.leaves.get(id);
  return leaf && { ...leaf, attributes: [BRAND, ...leaf.attributes] };
}

export function categoryRoutes(): Router {
  const categories = taxonomy.roots.map(({ id, name, leaves }) => ({
    id,
    parentId: null,
    name,
    subCategories: leaves.map((leaf) => ({ id: leaf.id, parentId: id, name: leaf.name, subCategories: null })),
  }));
  return Router()
    .get('/categories', (_req, res) => res.json({ categories }))
    .get('/category/:categoryId/attribute', (req, res) => {
      const leaf = leafOf(Number(req.params.categoryId));
      if (!leaf) throw new Refusal(400, { errorCode: 'invalidInput', errorMessage: 'Kategori bulunamadı.' });
      const categoryAttributes = leaf.attributes.map((attribute, attributeOrder) => ({
        attributeId: attribute.id,
        categoryId: leaf.id,
        attributeName: attribute.name,
        isMandatory: attribute.required,
        isVariant: attribute.variesByVariant,
        isSlicer: attribute.name === 'Renk',
        isCustomValue: attribute.allowsCustom,
        isN11Grouping: false,
        attributeOrder,
        attributeValues: attribute.values.map(({ id, name }) => ({ id, value: name })),
      }));
      res.json({ id: leaf.id, name: leaf.name, categoryAttributes });
    });
}
