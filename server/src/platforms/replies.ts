import { type Bps, type Minor, toDecimal } from '@reseller/core';
import { ArkErrors, type } from 'arktype';
import { PlatformError } from './errors.ts';
import type { Reply } from './http.ts';
import type { OrderPart, UnreadableOrder } from './orders.ts';

type Reader<T> = (value: unknown) => T | ArkErrors;

/** Says where a value is wrong and never what it was, since that could be a key or a buyer's address. */
function describe(problems: ArkErrors): string {
  return problems.issues
    .map((problem) => problem.propString || 'body')
    .slice(0, 3)
    .join(', ');
}

export function read<T>(reader: Reader<T>, value: unknown): T {
  const result = reader(value);
  if (result instanceof ArkErrors) {
    throw new PlatformError('unreadable', `The platform's answer could not be read (${describe(result)})`);
  }
  return result;
}

/** Reads one order of a page, so that a broken one is reported and the others go on. */
export function readOrder(orderNumber: unknown, toParts: () => OrderPart[]): (OrderPart | UnreadableOrder)[] {
  try {
    return toParts();
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    return [{ unreadable: error.message, orderNumber: orderNumber == null ? null : String(orderNumber) }];
  }
}

/** For a reply that is not 2xx. `message` is the platform's own, when the connector found one. */
export function refusal(reply: Reply, message?: string | null): PlatformError {
  const kind = reply.status === 401 || reply.status === 403 ? 'auth' : 'refused';
  return new PlatformError(kind, message?.slice(0, 500) || `The platform answered HTTP ${reply.status}`);
}

const hundredths = type('number | string.numeric').pipe((value) => Math.round(Number(value) * 100));

/** Lira, as a JSON number or as text with a dot. */
export const amount = hundredths.pipe((value): Minor => BigInt(value));
export const percent = hundredths.pipe((value): Bps => value);
/** An id or code that may come as a number. */
export const id = type('string | number').pipe((value) => String(value));

/** For platforms that take lira as a JSON number. Two decimals survive the round trip exactly. */
export const toLira = (price: Minor): number => Number(toDecimal(price));

export const basicAuth = (user: string, password: string): string =>
  `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;

export function chunked<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, at) => items.slice(at * size, (at + 1) * size));
}
