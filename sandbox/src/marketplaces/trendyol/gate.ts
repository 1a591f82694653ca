import type { ArkErrors } from 'arktype';
import type { Request, Response } from 'express';
import { basicAuthOf, queryNumber, Refusal } from '../common/http.ts';
import { readOr } from '../common/reading.ts';
import type { Context, Seller } from './state.ts';

export const refusal = (status: number, key: string, message: string): Refusal =>
  new Refusal(status, { errors: [{ key, message, errorCode: String(status) }] });

export const badRequest = (message: string): Refusal => refusal(400, 'invalid.request', message);

export const unauthorized = (key: string, exception = 'TrendyolAuthorizationException'): Refusal =>
  new Refusal(401, { exception, errors: [{ key, message: `Business exception occurred ${key} `, errorCode: null }] });

export const tooManyRequests = (req: Request): Refusal =>
  req.path.endsWith('/orders/stream')
    ? new Refusal(429, { error: 'Too Many Requests', message: 'too.many.requests' })
    : refusal(429, 'too.many.requests', 'too.many.requests');

export const readBody = <T>(reader: (body: unknown) => T | ArkErrors, req: Request): T =>
  readOr(reader, req.body, badRequest);

export function pagingOf(req: Request, largestSize: number) {
  const size = queryNumber(req, 'size') ?? 50;
  if (size < 1 || size > largestSize) throw badRequest(`size 1 ile ${largestSize} arasında olmalıdır`);
  return { page: queryNumber(req, 'page') ?? 0, size };
}

/** The lowest listing tier. */
const CALLS_PER_MINUTE = {
  productRead: 1000,
  productWrite: 200,
  offers: 350,
  orderRead: 30,
  packageStatus: 300,
  unsupplied: 100,
  split: 100,
  labels: 100,
  claimRead: 1000,
  claimApprove: 5,
  webhooks: 1000,
};
export type QuotaGroup = keyof typeof CALLS_PER_MINUTE;

export function createGate({ state, overQuota }: Context, catchUp: (seller: Seller) => void) {
  const sellerOf = (req: Request) => state.sellerIdOfKey.get(basicAuthOf(req)?.user ?? '');

  function count(req: Request, group: QuotaGroup): void {
    const caller = sellerOf(req);
    const isOver =
      overQuota(`${caller} ${req.method} ${req.route.path}`, 50, 10_000) ||
      overQuota(`${caller} ${group}`, CALLS_PER_MINUTE[group], 60_000);
    if (isOver) throw tooManyRequests(req);
  }

  function authenticate(req: Request): Seller {
    const seller = state.sellers.get(sellerOf(req) ?? '');
    if (!seller) throw unauthorized('authentication.error', 'ClientApiAuthenticationException');
    if (seller.revoked || seller.apiSecret !== basicAuthOf(req)?.password) {
      throw unauthorized('basic.authorization.failed');
    }
    if (seller.id !== req.params.sellerId) throw unauthorized('supplier.api.supplier.not.found');
    return seller;
  }

  return {
    sellerOf,
    /** Reference data answers whatever the keys are. */
    open: (answer: (req: Request) => unknown) => (req: Request, res: Response) => {
      count(req, 'productRead');
      res.json(answer(req));
    },
    /** A seller's route. An answer of undefined is an empty 200. */
    seller: (group: QuotaGroup, answer: (seller: Seller, req: Request) => unknown) => (req: Request, res: Response) => {
      const seller = authenticate(req);
      count(req, group);
      catchUp(seller);
      res.send(answer(seller, req));
    },
  };
}
export type Gate = ReturnType<typeof createGate>;
