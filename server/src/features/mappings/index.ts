export { type PreparedProduct, prepareDrafts } from './drafts.ts';
