import { CURRENCY } from '@reseller/core';
import { type } from 'arktype';
import type { ItemResult, Offer, OfferUpdate, WriteOutcome } from '../connector.ts';
import { read, toLira } from '../replies.ts';
import { type AmazonShop, failureOf, listingsPath, MARKETPLACE_ID, send } from './client.ts';
import { submitFeed } from './feeds.ts';
import { errorsIn, Issues, withMissing } from './listings.ts';

/** Single calls apply at once but run at five a second; a feed takes minutes whatever its size. */
export const MOST_SINGLE_CALLS = 50;

const Submission = type({ status: 'string', 'issues?': Issues });

export const purchasableOffer = ({ price }: Offer) => [
  {
    marketplace_id: MARKETPLACE_ID,
    currency: CURRENCY,
    our_price: [{ schedule: [{ value_with_tax: toLira(price) }] }],
  },
];

/** `DEFAULT` is the channel of a seller who ships. */
export const availability = ({ stock }: Offer) => ({ fulfillment_channel_code: 'DEFAULT', quantity: stock });

/** Amazon refuses a listing inside HTTP 200. */
export async function submitOne(
  shop: AmazonShop,
  method: 'PUT' | 'PATCH',
  sku: string,
  json: object,
): Promise<ItemResult> {
  const reply = await send(shop, method === 'PUT' ? 'putListingsItem' : 'patchListingsItem', listingsPath(shop, sku), {
    method,
    query: { marketplaceIds: MARKETPLACE_ID, issueLocale: 'tr_TR' },
    json,
    repeatable: true,
  });
  if (reply.status === 404 && method === 'PATCH') return { sku, outcome: 'missing' };
  if (reply.status === 400) return { sku, outcome: 'refused', reason: failureOf(reply).message };
  if (!reply.ok) throw failureOf(reply);
  const { status, issues } = read(Submission, reply.json);
  if (status === 'ACCEPTED') return { sku, outcome: 'accepted' };
  if (status !== 'INVALID') return { sku, outcome: 'unsure' };
  return { sku, outcome: 'refused', reason: errorsIn(issues) || 'Amazon refused the listing and gave no reason' };
}

function patchOf(offer: OfferUpdate) {
  // Replacing the offer drops any discount, which could sell under the floor; merging the stock keeps the handling time.
  const price = { op: 'replace', path: '/attributes/purchasable_offer', value: purchasableOffer(offer) };
  const stock = { op: 'merge', path: '/attributes/fulfillment_availability', value: [availability(offer)] };
  return {
    productType: 'PRODUCT',
    patches: [...(offer.changed.price ? [price] : []), ...(offer.changed.stock ? [stock] : [])],
  };
}

export async function updateOffers(shop: AmazonShop, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const zeros = offers.filter(({ changed, stock }) => changed.stock && stock === 0);
  const urgent = zeros.length <= MOST_SINGLE_CALLS ? zeros : [];
  const singles = new Set(offers.length <= MOST_SINGLE_CALLS ? [...urgent, ...offers] : urgent);
  const replies = await Array.fromAsync(singles, (offer) => submitOne(shop, 'PATCH', offer.sku, patchOf(offer)));
  const results = await withMissing(shop, offers, replies);

  const messages = offers
    .filter((offer) => !singles.has(offer))
    .map((offer) => ({ sku: offer.sku, operationType: 'PATCH', ...patchOf(offer) }));
  const feed = await submitFeed(shop, messages);
  return { ...feed, results: [...results, ...feed.results] };
}
