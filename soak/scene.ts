import type { Minor, OrderStatus } from '@reseller/core';
import type { Market } from './market.ts';
import type { Random } from './random.ts';

/** Every write that the server acknowledged, other than the prices, costs and stock that the market holds. */
interface Receipts {
  /** By Idempotency-Key. */
  orders: Map<string, { id: string; variantId: string; qty: number }>;
  moves: { orderId: string; status: OrderStatus }[];
  credits: { userId: string; amount: Minor }[];
  jobs: string[];
}

/** What every operation is handed. */
export interface Scene {
  market: Market;
  receipts: Receipts;
  random: Random;
  /** Runs edits of one thing one after another, so that it is known which came last. */
  alone(key: string, edit: () => Promise<void>): Promise<void>;
}

export function sceneOf(market: Market, random: Random): Scene {
  const lastEdits = new Map<string, Promise<void>>();
  return {
    market,
    random,
    receipts: { orders: new Map(), moves: [], credits: [], jobs: [] },
    alone(key, edit) {
      const turn = Promise.resolve(lastEdits.get(key)).then(edit, edit);
      lastEdits.set(key, turn);
      return turn;
    },
  };
}
