import { setTimeout as sleep } from 'node:timers/promises';

/** A little more than it costs this process to take a listing off sale on one connection. */
const MS_PER_ZERO = 1;
/** Other work still moves on, a step at a time, through a flood of zeros. */
const LONGEST_PAUSE_MS = 3000;

let clearAt = 0;
let pausing: Promise<void> | undefined;

/**
 * Node has one thread and no priorities, so zeros get it by having this process's other listing work pause. The pause
 * goes by their number and not by their calls, which a slow platform would drag out.
 */
export function makeWay(zerosLeft: number): void {
  clearAt = Math.max(clearAt, performance.now() + Math.min(zerosLeft * MS_PER_ZERO, LONGEST_PAUSE_MS));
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
