import type { Minor } from '@reseller/core';
import type { Generated, GeneratedAlways } from 'kysely';
import type { JsonWithDefault } from '../../infra/db.ts';

declare module '../../infra/db.ts' {
  interface Tables {
    categories: { id: Generated<string>; name: string; nameKey: string; parentId: string | null };
    products: {
      id: Generated<string>;
      name: string;
      description: Generated<string>;
      descriptionHtml: Generated<string>;
      categoryId: string;
      brand: string | null;
      vatPct: Generated<number>;
      desi: Generated<number>;
      weightKg: Generated<number>;
      shippingCost: Minor;
      attributes: JsonWithDefault<Record<string, string>>;
      imageIds: Generated<string[]>;
      active: Generated<boolean>;
    };
    variants: {
      id: Generated<string>;
      productId: string;
      sku: string;
      barcode: string;
      options: JsonWithDefault<Record<string, string>>;
      resellerPrice: Minor;
      customerPrice: Minor | null;
      onHand: Generated<number>;
      reserved: Generated<number>;
      stock: GeneratedAlways<number>;
      active: Generated<boolean>;
    };
    favorites: { userId: string; productId: string; createdAt: Generated<Date> };
  }
}
