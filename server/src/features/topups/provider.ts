import { timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { ApiError, type Minor } from '@reseller/core';

/** Takes card payments on a page of its own. It only translates, and `cards.ts` decides what follows. */
export interface PaymentProvider {
  /** Throws `card_unavailable` when the provider cannot be reached. */
  createSession(payment: Payment): Promise<{ paymentRef: string; paymentUrl: string } | { refusal: string | null }>;
  /** Believes only what the provider has signed. Throws `forbidden` for a forgery, and `card_unavailable` as above. */
  handleConfirmation(confirmation: Confirmation): Promise<Verdict>;
}

export interface Payment {
  topUpId: string;
  amount: Minor;
  currency: string;
  buyer: { id: string; username: string; email: string; locale: string; ip: string };
}

/** What was posted to us; or a session's name alone, when its buyer has come back or nothing was posted. */
export type Confirmation = { body: Buffer; headers: IncomingHttpHeaders } | { paymentRef: string };

export type Verdict = { paymentRef: string } & (
  | { outcome: 'paid'; paymentId: string; topUpId: string; amount: Minor; currency: string }
  | { outcome: 'refused'; reason: string | null }
  /** The card was charged, and the provider is still judging whether to keep the money. */
  | { outcome: 'in_review' }
  | { outcome: 'unpaid' }
);

export const PAYMENT_PATHS = {
  /** Where a provider posts its signed confirmation. */
  confirmation: '/payments/confirmation',
  /** Where the buyer's browser posts `token`, the session's name, on leaving the provider's page. */
  return: '/payments/return',
  result: '/payments/result',
  testPage: '/payments/test',
};

export const cardUnavailable = (): ApiError =>
  new ApiError('card_unavailable', 'Card payments cannot be taken right now');

export function assertSigned(signature: unknown, expected: string): void {
  const [given, wanted] = [Buffer.from(String(signature)), Buffer.from(expected)];
  if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) {
    throw new ApiError('forbidden', 'The confirmation is not signed by the payment provider');
  }
}
