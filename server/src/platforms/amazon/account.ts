import { type } from 'arktype';
import { caught, PlatformError } from '../errors.ts';
import { read } from '../replies.ts';
import { type AmazonShop, call, listingsPath, MARKETPLACE_ID } from './client.ts';
import { searchOrders } from './orders.ts';

const PROBE_SPAN_MS = 3_600_000;

const Participations = type({
  payload: type({ marketplace: { id: 'string' }, participation: { isParticipating: 'boolean' } }).array(),
});

/** A token alone proves little: each of the app's roles is tried. */
export async function testAccount(shop: AmazonShop): Promise<void> {
  const reply = await call(shop, 'getMarketplaceParticipations', '/sellers/v1/marketplaceParticipations');
  const here = read(Participations, reply).payload.find(({ marketplace }) => marketplace.id === MARKETPLACE_ID);
  if (!here?.participation.isParticipating) {
    throw new PlatformError('auth', 'This account does not sell on amazon.com.tr');
  }
  const query = { marketplaceIds: MARKETPLACE_ID, pageSize: 1 };
  const listed = await call(shop, 'searchListingsItems', listingsPath(shop), { query }).catch(caught('refused'));
  // A wrong seller id is answered as bad input.
  if (listed instanceof PlatformError) throw new PlatformError('auth', listed.message);
  // Order searches are so scarce that polling may have used them up, which is no fault of the keys.
  await searchOrders(shop, new Date(Date.now() - PROBE_SPAN_MS)).catch(caught('throttled'));
}
