import type { Request, RequestHandler, Response } from 'express';
import { Refusal } from '../common/http.ts';
import type { Seller, State } from './state.ts';

export const AUTHENTICATION_FAILED = {
  errorCode: 'SELLER_API.authenticationFailed',
  errorMessage: 'Apide doğrulama işlemi başarısız oldu.',
};

/** How the product service reports a bad request. */
export const serverException = (reason: string): Refusal =>
  new Refusal(500, { '@type': 'InternalServerException', message: reason, errors: [{ reason }] });

export const restFailure = (errorCode: string, errorMessage: string): Refusal =>
  new Refusal(400, { code: 400, status: 'failure', errorCode, errorMessage, errorCategory: 'SELLER_API' });

export function createGate(state: State, catchUp: (seller: Seller) => Seller) {
  function ownerOf(appKey: string | undefined): Seller | undefined {
    const seller = state.sellers.get(state.sellerIdOfKey.get(appKey ?? '') ?? '');
    return seller?.revoked ? undefined : seller;
  }

  function signIn(appKey: string | undefined, appSecret: string | undefined): Seller | undefined {
    const seller = ownerOf(appKey);
    return seller && seller.appSecret === appSecret ? catchUp(seller) : undefined;
  }

  const requireKey: RequestHandler = (req, res, next) => {
    if (ownerOf(req.get('appkey'))) next();
    else res.status(403).type('text').send('Authentication failed');
  };

  const requireSeller =
    (refuse: (req: Request) => Refusal): RequestHandler =>
    (req, res, next) => {
      res.locals.seller = signIn(req.get('appkey'), req.get('appsecret'));
      next(res.locals.seller ? undefined : refuse(req));
    };

  return {
    signIn,
    cdn: requireKey,
    rest: [
      requireKey,
      requireSeller(() => restFailure(AUTHENTICATION_FAILED.errorCode, AUTHENTICATION_FAILED.errorMessage)),
    ],
    ms: requireSeller((req) => {
      if (!req.get('appkey') || !req.get('appsecret')) return serverException('MissingRequestHeaderException');
      const message = AUTHENTICATION_FAILED.errorMessage;
      return new Refusal(401, { '@type': 'SellerApiUserUnauthorizedException', message, errors: [] });
    }),
  };
}
export type Gate = ReturnType<typeof createGate>;

/** A route behind the `ms` or `rest` gate. */
export const route = (answer: (seller: Seller, req: Request) => unknown) => (req: Request, res: Response) => {
  res.json(answer(res.locals.seller, req));
};
