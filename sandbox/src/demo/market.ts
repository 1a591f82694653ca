import express, { type Request, type RequestHandler, Router } from 'express';
import { callControl } from '../control-client.ts';
import type { Marketplace } from '../simulator.ts';
import { marketPage } from './market-view.ts';

const MOST_SHOPS = 20;

type Params = { platform: string; shop?: string };

/** The page where a visitor plays the buyer and the rival. It acts through the control routes, as a test does. */
export function marketPages(
  marketplaces: Map<string, Marketplace>,
  keysByShop: Map<string, Record<string, string>>,
): Router {
  const control = <Reply>(req: Request<Params>, method: string, path: string, body?: object) =>
    callControl<Reply>(`http://127.0.0.1:${req.socket.localPort}`, method, `/${req.params.platform}${path}`, body);

  const acting =
    (act: (req: Request<Params>) => Promise<string>): RequestHandler<Params> =>
    async (req, res) => {
      const message = await act(req).catch((error) => error.message);
      res.redirect(303, `/market/${req.params.platform}?${new URLSearchParams({ message })}`);
    };

  const router = Router().use('/market', express.urlencoded());
  router.param('platform', (_req, _res, next, platform) => next(marketplaces.has(platform) ? undefined : 'router'));
  router.get('/', (_req, res) => res.redirect('/market/trendyol'));
  router.get('/market/:platform', async (req, res) => {
    const { platform } = req.params;
    const marketplace = marketplaces.get(platform);
    const search = String(req.query.search ?? '');
    const isWanted = (text: string) => text.toLocaleLowerCase('tr').includes(search.toLocaleLowerCase('tr'));
    const shops = (marketplace?.sellerIds() ?? [])
      .slice(-MOST_SHOPS)
      .toReversed()
      .map((id) => ({
        id,
        keys: keysByShop.get(`${platform} ${id}`),
        listings: marketplace?.listings(id).filter(({ title, barcode }) => isWanted(`${title} ${barcode}`)) ?? [],
        orders: marketplace?.orders(id) ?? [],
      }));
    const rivals =
      platform === 'trendyol' &&
      (await control<{ items: { barcode: string; price: string }[] }>(req, 'GET', '/rivals'));
    res.send(
      marketPage({
        platform,
        search,
        platforms: [...marketplaces.keys()],
        shops: shops.filter(({ keys, listings, orders }) => keys || listings.length + orders.length > 0),
        rivals: rivals ? new Map(rivals.items.map(({ barcode, price }) => [barcode, price])) : undefined,
        message: String(req.query.message ?? ''),
      }),
    );
  });
  router.post(
    '/market/:platform/shops',
    acting(async (req) => {
      const { id, keys } = await control<{ id: string; keys: Record<string, string> }>(req, 'POST', '/sellers');
      keysByShop.set(`${req.params.platform} ${id}`, keys);
      return `Shop ${id} is open. In the app, enter its keys under Account, Integrations.`;
    }),
  );
  router.post(
    '/market/:platform/:shop/buy',
    acting(async (req) => {
      const lines = [{ barcode: req.body.barcode, qty: 1 }];
      const { number } = await control<{ number: string }>(req, 'POST', `/sellers/${req.params.shop}/orders`, {
        lines,
      });
      return `Order ${number} is placed. It reaches the app within a few seconds.`;
    }),
  );
  router.post(
    '/market/:platform/:shop/act',
    acting(async (req) => {
      await control(req, 'POST', `/sellers/${req.params.shop}/orders/${req.body.number}`, { action: req.body.action });
      return `Done. The app follows within a few seconds.`;
    }),
  );
  router.post(
    '/market/:platform/:shop/rival',
    acting(async (req) => {
      const price = String(req.body.price).trim().replace(',', '.') || null;
      await control(req, 'PUT', `/rivals/${req.body.barcode}`, { price });
      return `${price ? `The rival sells at ${price}` : 'The rival has left'}. Tap Sync on the connection to check the buybox now.`;
    }),
  );
  return router;
}
