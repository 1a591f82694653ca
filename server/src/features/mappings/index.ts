export { mapByName } from './by-name.ts';
export { prepareDrafts } from './drafts.ts';
