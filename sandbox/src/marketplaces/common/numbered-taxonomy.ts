import { attributesOf, BRANDS, CATEGORY_TREE, type TaxonomyAttribute } from '../../taxonomy.ts';

export interface Named {
  id: number;
  name: string;
}

export interface NumberedAttribute extends Omit<TaxonomyAttribute, 'values'> {
  id: number;
  values: Named[];
}

export interface NumberedLeaf extends Named {
  parent: Named;
  attributes: NumberedAttribute[];
}

/** The taxonomy with ids from `firstId` on. No two things share an id, so one sent in the wrong place is caught. */
export function numberTaxonomy(firstId: number) {
  const ids = new Map<string, number>();
  function named(kind: string, name: string): Named {
    const id = ids.get(`${kind}/${name}`) ?? firstId + ids.size;
    ids.set(`${kind}/${name}`, id);
    return { id, name };
  }
  const numberLeaf = (parent: Named, name: string): NumberedLeaf => ({
    ...named('leaf', name),
    parent,
    attributes: attributesOf(name).map((attribute) => ({
      ...attribute,
      ...named('attribute', attribute.name),
      values: attribute.values.map((value) => named(attribute.name, value)),
    })),
  });
  const roots = Object.entries(CATEGORY_TREE).map(([name, leafNames]) => {
    const root = named('root', name);
    return { ...root, leaves: leafNames.map((leafName) => numberLeaf(root, leafName)) };
  });
  const byId = <T extends Named>(things: T[]) => new Map(things.map((thing) => [thing.id, thing]));
  return {
    roots,
    leaves: byId(roots.flatMap((root) => root.leaves)),
    brands: byId(BRANDS.map((name) => named('brand', name))),
  };
}
