import { ArkErrors, type } from 'arktype';
import express, { type Request, Router } from 'express';
import { answerRefusal, Refusal } from '../common/http.ts';
import { answerGraphql } from './execute.ts';
import { newSecret, type Shop, type Visit } from './shop.ts';

const TOKEN_LIFE_MS = 86_399_000;
const BAD_TOKEN = '[API] Invalid API key or access token (unrecognized login or wrong password)';
const BLOCKS = { 402: 'Unavailable Shop', 403: 'Forbidden', 423: 'Locked' };
const TOKEN_ERRORS = {
  application_cannot_be_found: 'Could not find Shopify API application',
  invalid_request: 'Missing or invalid client secret',
  unsupported_grant_type: 'The grant type is not supported',
  app_not_installed: 'The application is not installed on this shop.',
  shop_not_permitted: 'Client credentials cannot be performed on this shop.',
};

const graphqlRequest = type({ query: 'string', 'variables?': 'object | null', 'operationName?': 'string | null' });

function tokenErrorOf(shop: Shop, { body }: Request): keyof typeof TOKEN_ERRORS | null {
  if (body?.client_id !== shop.clientId) return 'application_cannot_be_found';
  if (body.client_secret !== shop.clientSecret || shop.revoked) return 'invalid_request';
  return body.grant_type === 'client_credentials' ? shop.switches.tokenError : 'unsupported_grant_type';
}

function issueToken({ shop, clock }: Visit, req: Request) {
  const error = tokenErrorOf(shop, req);
  if (error) {
    const asJson = req.get('accept')?.includes('json') && !shop.switches.htmlTokenErrors;
    const text = `Oauth error ${error}: ${TOKEN_ERRORS[error]}`;
    const page = `<html><head><title>400 - Oauth error ${error}</title></head><body>${text}</body></html>`;
    throw new Refusal(400, asJson ? { error, error_description: TOKEN_ERRORS[error] } : page);
  }
  const now = clock.now();
  if (!shop.token || shop.token.expiresAt <= now) {
    shop.token = { value: newSecret('shpat_'), expiresAt: now + TOKEN_LIFE_MS };
  }
  const expiresInSeconds = Math.floor((shop.token.expiresAt - now) / 1000);
  return { access_token: shop.token.value, scope: shop.switches.scopes.join(), expires_in: expiresInSeconds };
}

function authorize({ shop, clock }: Visit, req: Request): void {
  const { blockedWith } = shop.switches;
  if (blockedWith) throw new Refusal(blockedWith, { errors: BLOCKS[blockedWith] });
  const sent = req.get('x-shopify-access-token');
  const isFresh = shop.token !== null && sent === shop.token.value && clock.now() < shop.token.expiresAt;
  if (shop.revoked || !(isFresh || sent === shop.legacyToken)) throw new Refusal(401, { errors: BAD_TOKEN });
}

export function shopifyApi(visitAt: (host: string) => Visit | undefined, isMetered: boolean): Router {
  function notFound(): never {
    throw new Refusal(404, { errors: 'Not Found' });
  }
  return Router()
    .use(express.json({ limit: '10mb' }), express.urlencoded())
    .post('/admin/oauth/access_token', (req, res) => {
      res.json(issueToken(visitAt(res.locals.host) ?? notFound(), req));
    })
    .post(/^\/admin\/api\/20\d\d-(?:01|04|07|10)\/graphql\.json$/, async (req, res) => {
      const visit = visitAt(res.locals.host) ?? notFound();
      authorize(visit, req);
      const request = graphqlRequest(req.body);
      if (request instanceof ArkErrors) {
        throw new Refusal(400, { errors: { query: 'Required parameter missing or invalid' } });
      }
      res.json(await answerGraphql(visit, request, isMetered));
    })
    .use(notFound, answerRefusal);
}
