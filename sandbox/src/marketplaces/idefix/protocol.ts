import type { ArkErrors } from 'arktype';
import type { Request, RequestHandler, Response } from 'express';
import type { SimulatorContext } from '../../simulator.ts';
import { queryNumber, Refusal } from '../common/http.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { sliceOf } from '../common/paging.ts';
import { readOr } from '../common/reading.ts';
import type { Seller, State } from './state.ts';

export type Context = SimulatorContext<State>;

export const DAY_MS = 86_400_000;
const MAX_LIMIT = 200;

export const refusal = (message: string, status = 400) => new Refusal(status, { message });
export const badKey = () => refusal('VENDOR_TOKEN_NOT_EXIST', 401);

export const read = <T>(reader: (body: unknown) => T | ArkErrors, req: Request): T =>
  readOr(reader, req.body, (detail) => new Refusal(400, { message: 'DATA_PARSE_ERROR', detail }));

export type Handler = (seller: Seller, req: Request) => unknown;

/** A route's reply. The vendor in its path, if it names one, must be the caller. */
export const answer =
  (reply: Handler): RequestHandler =>
  (req, res) => {
    const seller: Seller = res.locals.seller;
    if ((req.params.vendor ?? seller.id) !== seller.id) throw badKey();
    res.json(reply(seller, req) ?? {});
  };

export function throttle(res: Response, waitMs: number): void {
  res.set('retry-after', String(Math.ceil(waitMs / 1000)));
  res.status(429).json({ message: 'TOO_MANY_REQUESTS' });
}

/** `2027-01-05T11:24:25+03:00` */
export const zonedTime = (at: number): string => `${istanbulTime(at)}+03:00`;

export function paged<T, Row>(req: Request, values: Iterable<T>, totalCount: number, rowOf: (value: T) => Row) {
  const currentPage = queryNumber(req, 'page') || 1;
  const limit = Math.min(queryNumber(req, 'limit') || 10, MAX_LIMIT);
  const items = sliceOf(values, (currentPage - 1) * limit, limit).map(rowOf);
  return { totalCount, itemCount: items.length, pageCount: Math.ceil(totalCount / limit), currentPage, limit, items };
}
