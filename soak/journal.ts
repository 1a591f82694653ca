const MOST_PROBLEMS = 100;

type Tally = Record<string, number>;

export const sumOf = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0);

/** What a run did and saw. */
export class Journal {
  readonly operations: Tally = {};
  readonly faults: Tally = {};
  readonly answers: Tally = {};
  readonly slowestMs: Tally = {};
  readonly mostConnections: Tally = {};
  readonly problems = new Set<string>();

  readonly note: (step: string) => void;

  constructor(note: (step: string) => void) {
    this.note = note;
  }

  count(tally: 'operations' | 'faults' | 'answers', name: string): void {
    this[tally][name] = (this[tally][name] ?? 0) + 1;
  }

  peak(tally: 'slowestMs' | 'mostConnections', name: string, value: number): void {
    this[tally][name] = Math.max(this[tally][name] ?? 0, value);
  }

  took(name: string, startedAt: number): void {
    this.peak('slowestMs', name, Math.round(performance.now() - startedAt));
  }

  problem(text: string): void {
    if (this.problems.has(text) || this.problems.size === MOST_PROBLEMS) return;
    this.problems.add(text);
    this.note(`Problem: ${text}`);
  }
}
