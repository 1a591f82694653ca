export { mapByName } from './by-name.ts';
export { type PreparedProduct, prepareDrafts } from './drafts.ts';
