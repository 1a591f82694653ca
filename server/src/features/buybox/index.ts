export { checkBuybox } from './rounds.ts';
