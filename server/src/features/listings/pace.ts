import { type Config, scaled } from '../../infra/config.ts';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** As a due time, it means at once. */
export const AT_ONCE = new Date(0);

const DRIFT_READ_EVERY_MS = 6 * HOUR;

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

export type Pace = ReturnType<typeof paceOf>;

/** Every wait of the reconciler, in the platform's time, counted from this moment. */
export function paceOf(config: Config) {
  const now = Date.now();
  const after = (ms: number) => new Date(now + scaled(config, ms));
  return {
    now: new Date(now),
    after,
    isOlderThan: (moment: Date | null, ms: number) => !moment || now - moment.getTime() > scaled(config, ms),
    backoff: (failures: number, mostMs = 30 * MINUTE) => after(Math.min(10 * SECOND * 2 ** failures, mostMs)),
    /** Sooner than any backoff, so that a write in doubt is read back before it is sent again. */
    readSoon: () => after(5 * SECOND),
    /** A review that has taken long is asked about less often. */
    nextReviewRead(submittedAt: Date | null) {
      const waitedMs = now - (submittedAt?.getTime() ?? now);
      return new Date(now + clamp(waitedMs / 4, scaled(config, 15 * SECOND), scaled(config, 5 * MINUTE)));
    },
    /** One connection's listings fall due together, to fill its reads; different connections fall due apart. */
    nextDriftRead(integrationId: string) {
      const periodMs = scaled(config, DRIFT_READ_EVERY_MS);
      const offsetMs = Number.parseInt(integrationId.slice(-8), 16) % periodMs;
      return new Date(Math.ceil((now + periodMs / 4 - offsetMs) / periodMs) * periodMs + offsetMs);
    },
  };
}
