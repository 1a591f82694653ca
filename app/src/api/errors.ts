import { ApiError, type ErrorCode } from '@reseller/core';
import { t } from '../i18n/index.ts';

/** No answer came, so a write may or may not have happened. */
export class UnreachableError extends Error {}

export const hasCode = (error: unknown, ...codes: ErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

export const meansSignedOut = (error: unknown): error is ApiError =>
  hasCode(error, 'session_ended', 'not_signed_in', 'account_disabled');

/** The member's words for any failure. A code that only a newer server knows gets the general message. */
export function errorText(error: unknown): string {
  if (error instanceof UnreachableError) return t('errors.unreachable');
  if (!(error instanceof ApiError)) return t('errors.internal');
  return t([`errors.${error.code}`, 'errors.internal']);
}
