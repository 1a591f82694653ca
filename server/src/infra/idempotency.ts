import { hash } from 'node:crypto';
import { ApiError } from '@reseller/core';

const sortKeys = (_key: string, value: unknown) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** Stored beside an `Idempotency-Key`, to tell a repeat from another request under the same key. */
export const hashRequest = (input: unknown): string => hash('sha256', JSON.stringify(input, sortKeys), 'base64url');

export function assertSameRequest(isSame: boolean): void {
  if (!isSame) throw new ApiError('idempotency_conflict', 'This Idempotency-Key was already used for another request');
}
