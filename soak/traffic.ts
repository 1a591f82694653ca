import { buy, changeSale } from './buyers-work.ts';
import type { Journal } from './journal.ts';
import { browse, cancel, order, publish, reprice, topUpByCard, topUpByTransfer } from './members-work.ts';
import type { Scene } from './scene.ts';
import { editCost, editStock, moveOrder } from './staff-work.ts';

/** Each operation, and how many times it comes in two hundred. */
const MIX: [(scene: Scene) => Promise<void>, number][] = [
  [order, 30],
  [cancel, 8],
  [topUpByTransfer, 2],
  [topUpByCard, 2],
  [reprice, 24],
  [publish, 2],
  [browse, 100],
  [moveOrder, 12],
  [editCost, 3],
  [editStock, 8],
  [buy, 7],
  [changeSale, 2],
];

const OPERATIONS = MIX.flatMap(([operation, weight]) => Array.from({ length: weight }, () => operation));

/** One operation after another, for as long as `mayGoOn` says. */
export async function runLane(scene: Scene, journal: Journal, mayGoOn: () => Promise<boolean>): Promise<void> {
  while (await mayGoOn()) {
    const operation = scene.random.pick(OPERATIONS);
    await operation(scene).catch((error) => journal.problem(`${operation.name} failed: ${error.message}`));
    journal.count('operations', operation.name);
  }
}
