export { countListingsOnSale, markOffersUnknown, syncListings, unlinkListings, wakeConnections } from './connection.ts';
export { offersOfListings } from './offers.ts';
export { requestListings } from './requests.ts';
export { giveWay } from './right-of-way.ts';
export { LISTED_STATES } from './tables.ts';
export { setUndercutPrices } from './undercuts.ts';
