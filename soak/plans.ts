export const QUEUES = ['redis', 'postgres'] as const;

/** The size of one run, on one queue. It goes on until it has reached both `operations` and `faults`. */
export interface Size {
  operations: number;
  faults: number;
  resellers: number;
  products: number;
  /** How many operations are under way at once. */
  lanes: number;
  /** How many times faster than life the platforms' time runs. */
  speed: number;
  stormWithinMs: number;
  settleWithinMs: number;
}

export interface Plan extends Size {
  queue: (typeof QUEUES)[number];
  seed: string;
}

export const FULL: Size = {
  operations: 50_000,
  faults: 56,
  resellers: 3,
  products: 40,
  lanes: 16,
  speed: 20,
  stormWithinMs: 30 * 60_000,
  settleWithinMs: 300_000,
};

export const SHORT: Size = {
  operations: 700,
  faults: 14,
  resellers: 2,
  products: 6,
  lanes: 3,
  speed: 100,
  stormWithinMs: 300_000,
  settleWithinMs: 150_000,
};
