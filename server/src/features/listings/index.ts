export { countListingsOnSale, markOffersUnknown, syncListings, unlinkListings, wakeConnections } from './connection.ts';
export { offersOfListings } from './offers.ts';
export { LISTED_STATES, requestListings } from './requests.ts';
export { giveWay } from './right-of-way.ts';
export { setUndercutPrices } from './undercuts.ts';
