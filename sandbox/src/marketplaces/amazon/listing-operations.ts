import { type } from 'arktype';
import type { Request } from 'express';
import { queryText } from '../common/http.ts';
import {
  applyChange,
  type Checked,
  checkPatches,
  checkPut,
  deleteListing,
  isVisible,
  listingBlocks,
  patchList,
} from './listings.ts';
import {
  apiError,
  included,
  type Operation,
  queryChoices,
  readInput,
  requireMarketplace,
  requireSeller,
} from './protocol.ts';
import { searchedIdentifiers, searchResults } from './search.ts';
import { type Listing, newSecret, type Visit } from './seller.ts';

const BLOCKS = ['summaries', 'attributes', 'issues', 'offers', 'fulfillmentAvailability'];

const putRequest = type({ productType: 'string', 'requirements?': 'string', attributes: 'object' });
const patchRequest = type({ productType: 'string', patches: patchList.atLeastLength(1) });

function submit({ seller, clock }: Visit, req: Request, sku: string, { issues, change }: Checked) {
  const receipt = { sku, submissionId: newSecret(''), issues };
  if (issues.length > 0) return { ...receipt, status: 'INVALID' };
  if (queryText(req, 'mode') === 'VALIDATION_PREVIEW') return { ...receipt, status: 'VALID' };
  // A new listing is stored at once, and stays out of sight for as long as the queue would have held it.
  if (seller.listings.has(sku)) seller.queue.push({ at: clock.now(), sku, change });
  else applyChange(seller, sku, change, clock.now());
  return { ...receipt, status: 'ACCEPTED' };
}

function viewFor(visit: Visit, req: Request) {
  const blocks = queryChoices(req, 'includedData', BLOCKS) ?? ['summaries'];
  return (listing: Listing) => ({ sku: listing.sku, ...included(listingBlocks(visit, listing), blocks) });
}

function visibleListing(visit: Visit, sku: string): Listing {
  const listing = visit.seller.listings.get(sku);
  if (listing && isVisible(visit, listing)) return listing;
  throw apiError(404, 'NOT_FOUND', `SKU '${sku}' not found in this marketplace.`);
}

function search(visit: Visit, req: Request) {
  const { listings } = visit.seller;
  const named = searchedIdentifiers(req, ['SKU'])?.flatMap((sku) => listings.get(sku) ?? []);
  const shown = (named ?? [...listings.values()]).filter((listing) => isVisible(visit, listing));
  return searchResults(req, shown, shown.length, viewFor(visit, req));
}

function operation(
  name: string,
  method: Operation['method'],
  burst: number,
  bodyOf: (visit: Visit, req: Request, sku: string) => object,
): Operation {
  return {
    name,
    method,
    path: '/listings/2021-08-01/items/:sellerId/:sku',
    perSecond: 5,
    burst,
    role: 'listings',
    answer(visit, req, res) {
      requireSeller(visit, req.params.sellerId);
      requireMarketplace(req);
      res.json(bodyOf(visit, req, String(req.params.sku)));
    },
  };
}

export const listingOperations: Operation[] = [
  { ...operation('searchListingsItems', 'get', 5, search), path: '/listings/2021-08-01/items/:sellerId' },
  operation('getListingsItem', 'get', 10, (visit, req, sku) => viewFor(visit, req)(visibleListing(visit, sku))),
  operation('putListingsItem', 'put', 10, (visit, req, sku) => {
    const { attributes, requirements } = readInput(putRequest, req.body);
    return submit(visit, req, sku, checkPut(visit.seller, sku, attributes, requirements));
  }),
  operation('patchListingsItem', 'patch', 5, (visit, req, sku) =>
    submit(visit, req, sku, checkPatches(visit.seller, sku, readInput(patchRequest, req.body).patches)),
  ),
  operation('deleteListingsItem', 'delete', 5, (visit, _req, sku) => {
    deleteListing(visit.seller, visibleListing(visit, sku).sku);
    return { sku, status: 'ACCEPTED', submissionId: newSecret(''), issues: [] };
  }),
];
