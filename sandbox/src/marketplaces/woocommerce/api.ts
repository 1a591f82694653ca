import express, { type ErrorRequestHandler, type Request, Router } from 'express';
import type { Clock } from '../../clock.ts';
import { answerRefusal, basicAuthOf, queryText } from '../common/http.ts';
import { orderRoutes, STATES } from './order-routes.ts';
import { productRoutes } from './product-routes.ts';
import { restError, visitOf } from './rest.ts';
import type { Store } from './store.ts';

function authorize(store: Store, req: Request): void {
  const { dropsAuthorization, seesPlainHttp, permission, userMayManage } = store.switches;
  const header = dropsAuthorization ? undefined : basicAuthOf(req);
  const key = queryText(req, 'consumer_key') ?? header?.user;
  const secret = queryText(req, 'consumer_secret') ?? header?.password;
  const cannotView = (status: number) =>
    restError(status, 'woocommerce_rest_cannot_view', 'Sorry, you cannot list resources.');
  const badKey = (message: string) => restError(401, 'woocommerce_rest_authentication_error', message);
  const needed = req.method === 'GET' ? 'read' : 'write';

  if (store.revoked || seesPlainHttp || key !== store.consumerKey) throw cannotView(401);
  if (secret !== store.consumerSecret) throw badKey('Consumer secret is invalid.');
  if (!permission.includes(needed)) throw badKey(`The API key provided does not have ${needed} permissions.`);
  if (!userMayManage) throw cannotView(403);
}

const refuseBrokenJson: ErrorRequestHandler = (error, _req, _res, next) => {
  next(error instanceof SyntaxError ? restError(400, 'rest_invalid_json', 'Invalid JSON body passed.') : error);
};

const storeRoutes = Router()
  .get('/data/currencies/current', (_req, res) => res.json({ code: visitOf(res).store.switches.currency }))
  .get('/data/countries/tr', (_req, res) => res.json({ code: 'TR', name: 'Türkiye', states: STATES }))
  .get('/settings/products/woocommerce_weight_unit', (_req, res) => {
    res.json({ id: 'woocommerce_weight_unit', value: 'lbs' });
  })
  .get('/settings/tax/woocommerce_prices_include_tax', (_req, res) => {
    res.json({ id: 'woocommerce_prices_include_tax', value: visitOf(res).store.switches.vatPct > 0 ? 'yes' : 'no' });
  })
  .get('/settings/general/woocommerce_calc_taxes', (_req, res) => {
    const { addsTax, vatPct } = visitOf(res).store.switches;
    res.json({ id: 'woocommerce_calc_taxes', value: addsTax || vatPct > 0 ? 'yes' : 'no' });
  })
  .use('/products', productRoutes)
  .use('/orders', orderRoutes);

export function wooCommerceApi(storeAt: (host: string) => Store | undefined, clock: Clock): Router {
  const rest = Router().use((req, res, next) => {
    const store = storeAt(res.locals.host);
    if (!store) return void res.status(404).send('<html><body><h1>Not Found</h1></body></html>');
    authorize(store, req);
    res.locals.visit = { store, clock };
    next();
  });
  return Router()
    .use('{/index.php}/wp-json/wc/v3', rest, express.json({ limit: '10mb' }), storeRoutes)
    .use(() => {
      throw restError(404, 'rest_no_route', 'No route was found matching the URL and request method.');
    })
    .use(refuseBrokenJson, answerRefusal);
}
