import type { Clock } from './clock.ts';

/** A sliding window: the strictest reading of "so many calls a minute". */
export function createQuotaCounter(clock: Clock) {
  const calls = new Map<string, number[]>();
  return (key: string, limit: number, perMs: number): number => {
    const recent = (calls.get(key) ?? []).filter((at) => !clock.hasPassed(at, perMs));
    calls.set(key, recent);
    const oldest = recent[0];
    if (oldest !== undefined && recent.length >= limit) return Math.max(1, oldest + clock.scaled(perMs) - clock.now());
    recent.push(clock.now());
    return 0;
  };
}
