export { rememberListings } from './our-goods.ts';
export { importOrdersNow } from './turns.ts';
