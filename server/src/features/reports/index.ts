export { netProfit } from './profit.ts';
