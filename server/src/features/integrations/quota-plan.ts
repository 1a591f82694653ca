import type { Quota } from '../../platforms/http.ts';

/** A call that was made, or will be, at this time in epoch milliseconds. */
export interface Booking {
  at: number;
  /** The connection. */
  by: string;
  urgent: boolean;
}

/** At most `limit` of the calls at `times` in any stretch of `windowMs`. */
interface Ceiling {
  times: number[];
  limit: number;
  windowMs: number;
}

/** One call in this many is kept for taking sold-out listings off sale. */
const URGENT_ONE_IN = 5;
/** The connections that are using a shared quota split this much of it, so that one more can start at once. */
const SHARED_OUT = 0.75;

/** A shared quota of under five calls is looked at over several windows, since a part of one call cannot be kept. */
const windowsOf = ({ limit, scope }: Quota) => (scope === 'ip' ? Math.ceil(URGENT_ONE_IN / limit) : 1);

function ceilingsOf(quota: Quota, bookings: Booking[], { by, urgent }: Booking): Ceiling[] {
  const timesOf = (some: Booking[]) => some.map(({ at }) => at);
  const platforms = { times: timesOf(bookings), limit: quota.limit, windowMs: quota.perMs };
  if (urgent) return [platforms];

  const [calls, windowMs] = [quota.limit * windowsOf(quota), quota.perMs * windowsOf(quota)];
  const limit = calls - Math.floor(calls / URGENT_ONE_IN);
  const ordinary = bookings.filter((booking) => !booking.urgent);
  const ceilings = [platforms, { times: timesOf(ordinary), limit, windowMs }];
  if (quota.scope !== 'ip') return ceilings;

  const sharers = new Set([by, ...ordinary.map((booking) => booking.by)]).size;
  const own = ordinary.filter((booking) => booking.by === by);
  return [...ceilings, { times: timesOf(own), limit: Math.ceil((limit * SHARED_OUT) / sharers), windowMs }];
}

function firstFit(from: number, { times, limit, windowMs }: Ceiling): number {
  let at = from;
  for (const [index, first] of times.entries()) {
    const last = times[index + limit - 1];
    if (last === undefined) break;
    const wouldShareAWindow = Math.max(last, at) - Math.min(first, at) < windowMs;
    if (wouldShareAWindow) at = first + windowMs;
  }
  return at;
}

/** Books the earliest moment, from `wanted.at` on, that the quota allows. Bookings are kept sorted by time. */
export function book(quota: Quota, earlier: Booking[], wanted: Booking): { at: number; bookings: Booking[] } {
  const current = earlier.filter(({ at }) => at > wanted.at - quota.perMs * windowsOf(quota));
  const ceilings = ceilingsOf(quota, current, wanted);
  for (let at = wanted.at; ; ) {
    const fit = ceilings.reduce(firstFit, at);
    if (fit === at) return { at, bookings: [...current, { ...wanted, at }].sort((a, b) => a.at - b.at) };
    at = fit;
  }
}
