import { amazon } from './amazon/index.ts';
import { ciceksepeti } from './ciceksepeti/index.ts';
import type { Connectors } from './connector.ts';
import { hepsiburada } from './hepsiburada/index.ts';
import { idefix } from './idefix/index.ts';
import { n11 } from './n11/index.ts';
import { pazarama } from './pazarama/index.ts';
import { shopify } from './shopify/index.ts';
import { trendyol } from './trendyol/index.ts';
import { woocommerce } from './woocommerce/index.ts';

export const connectors: Connectors = {
  trendyol,
  hepsiburada,
  n11,
  ciceksepeti,
  shopify,
  pazarama,
  idefix,
  woocommerce,
  amazon,
};
