export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Turkey keeps UTC+3 all year. */
export const TURKEY_OFFSET_MS = 3 * HOUR_MS;

/** Where returns are listed by the day that they were opened, a read goes back as far as one stays open. */
export const RETURN_LIFE_MS = 30 * DAY_MS;

/** A time with no zone is Turkey's. Undefined for what is no time, such as the year 1 that stands for none. */
export function timeOf(text: string | null | undefined): Date | undefined {
  if (!text) return undefined;
  const time = new Date(text.replace(' ', 'T') + (/(Z|[+-]\d\d:?\d\d)$/.test(text) ? '' : '+03:00'));
  return time.getTime() > 0 ? time : undefined;
}
