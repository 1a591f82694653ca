export * from './carriers.ts';
export * from './fees.ts';
export * from './money.ts';
export * from './order-moves.ts';
export * from './platforms.ts';
export * from './profit.ts';
export * from './text.ts';
