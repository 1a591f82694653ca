import type { Minor } from '@reseller/core';
import type { Generated } from 'kysely';

interface VariantPrice {
  userId: string;
  productId: string;
  variantId: string;
  salePrice: Minor;
}

declare module '../../infra/db.ts' {
  interface Tables {
    storeItems: { userId: string; productId: string; salePrice: Minor; addedAt: Generated<Date> };
    storeVariantPrices: VariantPrice;
    /** A view: each variant's own price, else its product's. */
    storePrices: VariantPrice;
  }
}
