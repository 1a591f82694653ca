/** A calendar day in the business time zone, as `2027-01-06`. */
export type Day = string;

export const BUSINESS_TIME_ZONE = 'Europe/Istanbul';

// Istanbul has kept +03:00 all year since 2016, so days need no zone tables, which Hermes may lack.
const OFFSET = '+03:00';
const OFFSET_MS = 3 * 3_600_000;
const DAY_MS = 24 * 3_600_000;

export const dayOf = (moment: Date): Day => new Date(moment.getTime() + OFFSET_MS).toISOString().slice(0, 10);

export const today = (): Day => dayOf(new Date());

export const startOfDay = (day: Day): Date => new Date(`${day}T00:00:00${OFFSET}`);

export const addDays = (day: Day, days: number): Day => dayOf(new Date(startOfDay(day).getTime() + days * DAY_MS));

export const daysBetween = (from: Day, to: Day): number =>
  (startOfDay(to).getTime() - startOfDay(from).getTime()) / DAY_MS;

export function isDay(text: string): boolean {
  return (
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(startOfDay(text).getTime()) && addDays(text, 0) === text
  );
}

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export function monthOf(day: Day): Period {
  const from = `${day.slice(0, 7)}-01`;
  return { from, to: addDays(`${addDays(from, 31).slice(0, 7)}-01`, -1) };
}

export const monthBefore = (day: Day): Period => monthOf(addDays(monthOf(day).from, -1));
