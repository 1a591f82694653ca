import { randomUUID } from 'node:crypto';
import express, { type ErrorRequestHandler, type Request, Router } from 'express';
import type { SimulatorContext } from '../../simulator.ts';
import { answerRefusal, Refusal } from '../common/http.ts';
import { catalogOperations } from './catalog.ts';
import { DOCUMENT_HOST, documentHost } from './documents.ts';
import { feedOperations } from './feed-operations.ts';
import { workOffQueue } from './feed-processing.ts';
import { listingOperations } from './listing-operations.ts';
import { orderOperations } from './order-operations.ts';
import { denied, invalidInput, type Operation, quotaExceeded } from './protocol.ts';
import { type AmazonState, MARKETPLACE_ID, newSecret, type Seller } from './seller.ts';

const TOKEN_LIFE_SECONDS = 3600;

type Context = SimulatorContext<AmazonState>;

const participations: Operation = {
  name: 'getMarketplaceParticipations',
  method: 'get',
  path: '/sellers/v1/marketplaceParticipations',
  perSecond: 0.016,
  burst: 15,
  answer({ seller: { switches } }, _req, res) {
    const marketplace = {
      id: MARKETPLACE_ID,
      name: 'Amazon.com.tr',
      countryCode: 'TR',
      defaultCurrencyCode: 'TRY',
      defaultLanguageCode: 'tr_TR',
      domainName: 'www.amazon.com.tr',
    };
    const participation = { isParticipating: switches.participating, hasSuspendedListings: switches.suspendedListings };
    res.json({ payload: [{ marketplace, participation, storeName: 'Örnek Mağaza' }] });
  },
};

function tokenHost({ state, clock }: Context): Router {
  return Router().post('/auth/o2/token', express.urlencoded(), express.json(), (req, res) => {
    const refuse = (status: number, error: string, error_description: string) =>
      new Refusal(status, { error, error_description });
    const { grant_type, refresh_token, client_id, client_secret } = req.body ?? {};
    if (grant_type !== 'refresh_token') throw refuse(400, 'unsupported_grant_type', 'The grant type is not supported');
    const seller = state.sellersByClientId.get(client_id);
    if (!seller || seller.clientSecret !== client_secret) {
      throw refuse(401, 'invalid_client', 'Client authentication failed');
    }
    if (seller.revoked || seller.refreshToken !== refresh_token) {
      throw refuse(400, 'invalid_grant', 'The request has an invalid grant parameter : refresh_token');
    }
    const token = newSecret('Atza|');
    state.tokens.set(token, { seller, expiresAt: clock.now() + TOKEN_LIFE_SECONDS * 1000 });
    res.json({ access_token: token, refresh_token, token_type: 'bearer', expires_in: TOKEN_LIFE_SECONDS });
  });
}

export const tokenOf = (state: AmazonState, req: Request) => state.tokens.get(req.get('x-amz-access-token') ?? '');

function authorize({ state, clock }: Context, req: Request, { role }: Operation): Seller {
  const token = tokenOf(state, req);
  if (!token || token.seller.revoked) throw denied('The access token you provided is revoked, malformed or invalid.');
  if (clock.now() >= token.expiresAt) throw denied('The access token you provided has expired.');
  const { secretExpired, missingRoles } = token.seller.switches;
  if (secretExpired) throw denied('The LWA secret token you provided has expired.');
  if (role && missingRoles.includes(role)) throw denied();
  return token.seller;
}

const refuseBrokenJson: ErrorRequestHandler = (error, _req, _res, next) => {
  next(error instanceof SyntaxError ? invalidInput('The request body is not valid JSON.') : error);
};

function apiHost(context: Context): Router {
  const { state, clock, overQuota } = context;
  const router = Router().use(express.json({ limit: '1mb' }), refuseBrokenJson);
  const operations = [catalogOperations, listingOperations, orderOperations, feedOperations(context)].flat();
  for (const operation of [participations, ...operations]) {
    const { name, method, path, perSecond, burst } = operation;
    router[method](path, (req, res) => {
      res.set('x-amzn-RequestId', randomUUID());
      const visit = { state, clock, seller: authorize(context, req, operation) };
      if (overQuota(`${visit.seller.id} ${name}`, burst, (burst / perSecond) * 1000)) throw quotaExceeded();
      res.set('x-amzn-RateLimit-Limit', String(perSecond));
      workOffQueue(visit);
      operation.answer(visit, req, res);
    });
  }
  // Amazon's gateway denies a path that it does not know.
  return router.use(() => {
    throw denied();
  });
}

export function amazonHosts(context: Context) {
  const hosts = new Map([
    ['api.amazon.com', tokenHost(context)],
    ['sellingpartnerapi-eu.amazon.com', apiHost(context)],
    [DOCUMENT_HOST, documentHost(context.state, context.clock)],
  ]);
  return {
    servesHost: (host: string) => hosts.has(host),
    api: Router()
      .use((req, res, next) => hosts.get(res.locals.host)?.(req, res, next))
      .use(answerRefusal),
  };
}
