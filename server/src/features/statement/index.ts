export { latestTransactions } from './entries.ts';
export { spanOf } from './period.ts';
