export { importOrdersNow } from './turns.ts';
