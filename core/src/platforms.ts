export const PLATFORM_NAMES = {
  trendyol: 'Trendyol',
  hepsiburada: 'Hepsiburada',
  n11: 'N11',
  ciceksepeti: 'Çiçeksepeti',
  shopify: 'Shopify',
  pazarama: 'Pazarama',
  idefix: 'idefix',
  woocommerce: 'WooCommerce',
  amazon: 'Amazon',
} as const;

export type PlatformId = keyof typeof PLATFORM_NAMES;

export const PLATFORM_IDS = Object.keys(PLATFORM_NAMES) as PlatformId[];
