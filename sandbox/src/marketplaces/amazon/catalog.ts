import { isEan13 } from '../common/barcodes.ts';
import { queryText } from '../common/http.ts';
import { included, invalidInput, type Operation, queryChoices, requireMarketplace, requireSeller } from './protocol.ts';
import { searchedIdentifiers, searchResults } from './search.ts';
import { MARKETPLACE_ID, type Seller } from './seller.ts';

// The catalog is not stored: an ASIN spells its barcode's first twelve digits in base 36, after B0 (B1 for a multipack).

function withCheckDigit(digits: string): string {
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

const asinOf = (barcode: string, prefix = 'B0'): string =>
  prefix + Number(barcode.slice(0, 12)).toString(36).toUpperCase().padStart(8, '0');

export const barcodeOf = (asin: string): string =>
  withCheckDigit(String(Number.parseInt(asin.slice(2), 36)).padStart(12, '0'));

export const titleOf = (asin: string): string => `Katalog ürünü ${barcodeOf(asin)}`;

export function asinsOf({ switches }: Seller, barcode: string): string[] {
  if (!isEan13(barcode) || switches.unknownBarcodes.includes(barcode)) return [];
  return switches.ambiguousBarcodes.includes(barcode) ? [asinOf(barcode, 'B1'), asinOf(barcode)] : [asinOf(barcode)];
}

export function restrictionOf(seller: Seller, asin: string): { reasonCode: string; message: string } | undefined {
  const barcode = barcodeOf(asin);
  if (!asinsOf(seller, barcode).includes(asin)) {
    return { reasonCode: 'ASIN_NOT_FOUND', message: 'The ASIN does not exist in this marketplace.' };
  }
  if (!seller.switches.restrictedBarcodes.includes(barcode)) return undefined;
  return { reasonCode: 'APPROVAL_REQUIRED', message: 'You need approval to list this brand.' };
}

function catalogBlocks(asin: string) {
  const marketplaceId = MARKETPLACE_ID;
  return {
    identifiers: [{ marketplaceId, identifiers: [{ identifierType: 'EAN', identifier: barcodeOf(asin) }] }],
    summaries: [
      { marketplaceId, itemName: titleOf(asin), brand: 'Markasız', packageQuantity: asin.startsWith('B1') ? 6 : 1 },
    ],
  };
}

export const catalogOperations: Operation[] = [
  {
    name: 'searchCatalogItems',
    method: 'get',
    path: '/catalog/2022-04-01/items',
    perSecond: 2,
    burst: 2,
    role: 'listings',
    answer({ seller }, req, res) {
      requireMarketplace(req);
      const barcodes = searchedIdentifiers(req, ['EAN', 'GTIN', 'UPC']);
      if (!barcodes) throw invalidInput("Missing required 'identifiers' or 'keywords'.");
      const blocks = queryChoices(req, 'includedData', ['identifiers', 'summaries', 'images', 'productTypes']);
      const asins = barcodes.flatMap((barcode) => asinsOf(seller, barcode));
      const view = (asin: string) => ({ asin, ...included(catalogBlocks(asin), blocks ?? ['summaries']) });
      res.json(searchResults(req, asins, asins.length, view));
    },
  },
  {
    name: 'getListingsRestrictions',
    method: 'get',
    path: '/listings/2021-08-01/restrictions',
    perSecond: 5,
    burst: 10,
    role: 'listings',
    answer(visit, req, res) {
      requireMarketplace(req);
      requireSeller(visit, queryText(req, 'sellerId'));
      const asin = queryText(req, 'asin');
      if (!asin) throw invalidInput("Missing 'asin'.");
      const reason = restrictionOf(visit.seller, asin);
      const restriction = { marketplaceId: MARKETPLACE_ID, conditionType: 'new_new', reasons: [reason] };
      res.json({ restrictions: reason ? [restriction] : [] });
    },
  },
];
