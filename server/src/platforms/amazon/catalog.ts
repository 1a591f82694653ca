import { asEan13 } from '@reseller/core';
import { type } from 'arktype';
import { allRows } from '../paging.ts';
import { chunked, read } from '../replies.ts';
import { type AmazonShop, call, MARKETPLACE_ID, pagesOf } from './client.ts';

export const IDENTIFIERS_PER_SEARCH = 20;
export const EAN = /^\d{13}$/;

const CatalogPage = type({
  items: type({
    asin: 'string',
    'identifiers?': type({ identifiers: type({ identifier: 'string' }).array() }).array(),
  }).array(),
});

/** Each barcode's ASINs. */
export async function searchCatalog(shop: AmazonShop, barcodes: string[]): Promise<Map<string, Set<string>>> {
  const asins = new Map<string, Set<string>>();
  for (const some of chunked([...new Set(barcodes)], IDENTIFIERS_PER_SEARCH)) {
    const query = {
      marketplaceIds: MARKETPLACE_ID,
      identifiersType: 'EAN',
      identifiers: some.join(','),
      includedData: 'identifiers',
      pageSize: IDENTIFIERS_PER_SEARCH,
    };
    const pages = pagesOf(
      (pageToken) => call(shop, 'searchCatalogItems', '/catalog/2022-04-01/items', { query: { ...query, pageToken } }),
      (page) => read(CatalogPage, page).items,
    );
    for (const { asin, identifiers = [] } of await allRows(pages)) {
      for (const { identifier } of identifiers.flatMap((market) => market.identifiers)) {
        const barcode = asEan13(identifier);
        asins.set(barcode, (asins.get(barcode) ?? new Set<string>()).add(asin));
      }
    }
  }
  return asins;
}
