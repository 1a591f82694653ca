import { createStore } from './store.ts';

/** True while the lock screen is up. Sheets, which the system draws above everything, step aside for it. */
export const locked = createStore(false);
