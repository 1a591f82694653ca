/** "Red / M", or the sku of a variant without options. */
export const variantName = ({ options, sku }: { options: Record<string, string>; sku: string }): string =>
  Object.values(options).join(' / ') || sku;
