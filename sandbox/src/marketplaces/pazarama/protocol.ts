import { type ArkErrors, type } from 'arktype';
import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import type { SimulatorContext } from '../../simulator.ts';
import { toLira, toLiraText } from '../common/money.ts';
import { readOr } from '../common/reading.ts';
import type { Seller, State } from './state.ts';

export type Context = SimulatorContext<State>;

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const envelope = (data: unknown, messageCode: string | null = null) => ({
  data,
  success: true,
  messageCode,
  message: null,
  userMessage: null,
  fromCache: false,
});

export const failure = (message: string, messageCode: string | null = null) => ({
  ...envelope(null, messageCode),
  success: false,
  message,
  userMessage: message,
});

/** A business refusal. Its HTTP status is a switch of the seller's. */
export class Declined extends Error {
  readonly code: string | null;

  constructor(message: string, code: string | null = null) {
    super(message);
    this.code = code;
  }
}

export const callerOf = (res: Response): Seller => res.locals.seller;

export const answerDeclined: ErrorRequestHandler = (error, _req, res, next) => {
  if (!(error instanceof Declined)) return next(error);
  res.status(callerOf(res).switches.refusalStatus).json(failure(error.message, error.code));
};

export const read = <T>(reader: (body: unknown) => T | ArkErrors, req: Request): T =>
  readOr(reader, req.body, (why) => new Declined(why));

export type Handler = (seller: Seller, req: Request) => unknown;

export const answer =
  (dataOf: Handler, messageCode?: string): RequestHandler =>
  (req, res) =>
    res.json(envelope(dataOf(callerOf(res), req) ?? null, messageCode));

export function throttle(seller: Seller | undefined, res: Response): void {
  res.status(seller?.switches.throttleReply === 'envelope' ? 200 : 429).json(failure('Çok fazla istek gönderdiniz.'));
}

const PROSE = new Intl.DateTimeFormat('tr', { dateStyle: 'long', timeStyle: 'short', timeZone: 'Europe/Istanbul' });

/** `6 Ocak 2027 14:53` */
export const proseTime = (at: number): string => PROSE.format(at);

export const localInstant = type(/^\d{4}-\d\d-\d\d(T\d\d:\d\d(:\d\d)?)?$/).pipe(
  (text, ctx) => Date.parse(`${text.includes('T') ? text : `${text}T00:00`}+03:00`) || ctx.error('a date'),
);

export const money = (kurus: bigint) => ({
  currency: 'TL',
  value: toLira(kurus),
  valueInt: Number(kurus),
  valueString: `${toLiraText(kurus).replace('.', ',')} TL`,
});
