import { randomUUID } from 'node:crypto';
import type { NextFunction, Request, Response } from 'express';
import { basicAuthOf, Refusal } from '../common/http.ts';
import type { Context, Seller } from './state.ts';

export const INTEGRATOR_NAME = 'sandbox_dev';
export const HOSTS = {
  catalog: 'mpop.hepsiburada.com',
  listing: 'listing-external.hepsiburada.com',
  oms: 'oms-external.hepsiburada.com',
};
const CATALOG_CALLS_PER_MINUTE = 180;
const OMS_CALLS_PER_SECOND = 1000;

export const omsRefusal = (statusCode: number, code: string, message: string): Refusal =>
  new Refusal(statusCode, { statusCode, code, defaultMessage: null, correlationId: randomUUID(), message });

export function throttle(_req: Request, res: Response): void {
  const headers = { 'x-ratelimit-limit': OMS_CALLS_PER_SECOND, 'x-ratelimit-remaining': 0, 'x-ratelimit-reset': 1 };
  res.status(429).set(headers).end();
}

/** Checks the keys, the User-Agent and the quota, and brings the seller up to date. */
export function admit({ state, overQuota }: Context, catchUp: (seller: Seller) => Seller) {
  return (req: Request, res: Response, next: NextFunction): void => {
    const { host } = res.locals;
    res.set('x-correlation-id', randomUUID());
    const keys = basicAuthOf(req);
    const seller = state.sellers.get(keys?.user ?? '');
    const named = /\/(?:merchantid|all-products-of-merchant)\/([^/]+)/i.exec(req.path)?.[1] ?? keys?.user;
    const isGenuine = seller?.serviceKey === keys?.password && req.get('user-agent') === INTEGRATOR_NAME;
    if (!seller || seller.revoked || !isGenuine || named !== seller.id) {
      if (host === HOSTS.listing) res.status(401).type('text').send('Missing Credentials!');
      else res.status(401).type('json').end();
    } else if (host === HOSTS.catalog && overQuota(`catalog ${req.ip}`, CATALOG_CALLS_PER_MINUTE, 60_000)) {
      res.sendStatus(403);
    } else if (host === HOSTS.oms && overQuota(`oms ${seller.id}`, OMS_CALLS_PER_SECOND, 1000)) {
      throttle(req, res);
    } else {
      res.locals.seller = catchUp(seller);
      next();
    }
  };
}

/** A route behind `admit`. An answer of undefined is a 204. */
export const route = (answer: (seller: Seller, req: Request) => unknown) => async (req: Request, res: Response) => {
  const body = await answer(res.locals.seller, req);
  if (body === undefined) res.status(204).end();
  else res.json(body);
};
