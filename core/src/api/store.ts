import { LIMITS } from '../limits.ts';
import * as s from './shapes.ts';

export const productIds = s.list(s.id, { minItems: 1, maxItems: LIMITS.selectedProducts });

/** Exactly one of `productIds`, `categoryId` and `allMyStore` chooses the products. */
const bulkPricing = s.object({
  productIds: s.optional(productIds),
  categoryId: s.optional(s.id),
  allMyStore: s.optional(s.boolean()),
  /** `markup` is a percentage on the reseller price; `profit` is the amount to keep on each sale. */
  method: s.oneOf(['markup', 'profit']),
  value: s.amountIn('0', '1000000'),
  /** The kuruş that prices are rounded up to end in, such as 90. */
  ending: s.optional(s.integer(0, 99)),
  /** Leaves the prices of products that are in My Store already. */
  keepPrices: s.optional(s.boolean()),
});

const bulkCounts = { added: s.count, repriced: s.count, unchanged: s.count, overLimit: s.count, losing: s.count };

export const storeRoutes = {
  'PUT /store/{productId}': {
    summary: 'Put a product in My Store at a price, for all its variants unless they are priced singly',
    access: 'reseller',
    body: s.object({
      salePrice: s.price,
      /** Replaces the single prices when given. */
      variants: s.optional(s.list(s.object({ id: s.id, salePrice: s.price }), { maxItems: LIMITS.variantsPerProduct })),
    }),
    reply: s.nothing,
  },
  'DELETE /store/{productId}': {
    summary: 'Remove a product from My Store, which takes its listings off sale',
    access: 'reseller',
    reply: s.nothing,
  },
  'POST /store/bulk-previews': {
    summary: 'See what pricing many products would do',
    access: 'reseller',
    body: bulkPricing,
    reply: s.object({
      ...bulkCounts,
      samples: s.list(
        s.object({
          productId: s.id,
          name: s.string,
          resellerPrice: s.amount,
          oldPrice: s.nullable(s.amount),
          newPrice: s.amount,
          profit: s.amount,
        }),
      ),
    }),
    perMinute: 300,
  },
  'POST /store/bulk': {
    summary: 'Add or reprice many products',
    access: 'reseller',
    body: bulkPricing,
    reply: s.object(bulkCounts),
    perMinute: 120,
  },
} satisfies s.Routes;
