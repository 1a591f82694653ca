export interface Clock {
  /** Epoch milliseconds: the wall clock, plus however far a test has moved it. */
  now(): number;
  /** How long one of the platform's own delays or windows lasts at the sandbox's speed. */
  scaled(lifeMs: number): number;
  /** Whether such a delay has run out since `startedAt`. */
  hasPassed(startedAt: number, lifeMs: number): boolean;
  advance(ms: number): void;
}

/** Before scaling: a write leaves its queue, and a new product leaves review. */
export const QUEUE_DELAY_MS = 10_000;
export const REVIEW_DELAY_MS = 20_000;

export function createClock(speed: number): Clock {
  let offsetMs = 0;
  const now = () => Date.now() + offsetMs;
  return {
    now,
    scaled: (lifeMs) => lifeMs / speed,
    hasPassed: (startedAt, lifeMs) => now() - startedAt >= lifeMs / speed,
    advance: (ms) => {
      offsetMs += ms;
    },
  };
}
