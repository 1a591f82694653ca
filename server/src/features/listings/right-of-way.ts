import { setTimeout as sleep } from 'node:timers/promises';

/** About what it costs this process to take one connection's listing off sale, in each of the two stages. */
const MS_PER_CONNECTION = 0.5;
/** Other work still moves on, a step at a time, through a flood of zeros. */
const LONGEST_PAUSE_MS = 2000;

let clearAt = 0;
let pausing: Promise<void> | undefined;

/**
 * Node has one thread and no priorities, so zeros get it by having this process's other listing work pause. The pause
 * goes by their number and not by their calls, which a slow platform would drag out.
 */
export function makeWay(connections: number): void {
  const now = performance.now();
  clearAt = Math.min(Math.max(clearAt, now) + connections * MS_PER_CONNECTION, now + LONGEST_PAUSE_MS);
}

async function pause(): Promise<void> {
  const endsAt = performance.now() + LONGEST_PAUSE_MS;
  const leftMs = () => Math.min(clearAt, endsAt) - performance.now();
  do await sleep(Math.max(leftMs(), 1));
  while (leftMs() > 0);
  pausing = undefined;
}

/** Call it between steps: never under a lock, and never between recording a batch and sending it. */
export async function giveWay(): Promise<void> {
  if (performance.now() < clearAt) pausing ??= pause();
  await pausing;
}
