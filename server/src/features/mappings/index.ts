export { mapByName } from './by-name.ts';
export { findObstacles, prepareDrafts } from './drafts.ts';
