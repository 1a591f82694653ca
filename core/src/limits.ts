import type { Minor } from './money.ts';

export const PAGE_SIZE = 50;

export const LIMITS = {
  jsonBodyBytes: 1_000_000,
  socketMessageBytes: 2048,
  imageBytes: 10_000_000,
  imagePixels: 50_000_000,
  importBytes: 500_000_000,
  orderLines: 50,
  orderQty: 1000,
  waitingAppOrders: 500,
  stock: 1_000_000,
  variantsPerProduct: 250,
  imagesPerProduct: 20,
  selectedProducts: 10_000,
  reportDays: 731,
  passwordLength: { min: 8, max: 200 },
} as const;

export const TOP_UP_RANGE = { min: 1_00n, max: 1_000_000_00n } as const;

const MAX_PRICE_MULTIPLE = 100n;

export const highestSalePrice = (resellerPrice: Minor): Minor => resellerPrice * MAX_PRICE_MULTIPLE;

export function salePriceProblem(salePrice: Minor, resellerPrice: Minor): 'too_small' | 'too_large' | undefined {
  if (salePrice <= 0n) return 'too_small';
  return salePrice > highestSalePrice(resellerPrice) ? 'too_large' : undefined;
}
