import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { API_PREFIX, notFound } from '@reseller/core';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../infra/context.ts';
import { apiRouter, type Gatekeepers } from './api.ts';
import { answerErrors } from './errors.ts';
import type { Feature } from './handlers.ts';
import { serveLiveSocket } from './live-socket.ts';
import { observeRequests } from './observe.ts';
import { singlePageApp } from './web-pages.ts';

const FINISH_REQUESTS_WITHIN_MS = 10_000;

function securityHeaders(isHttps: boolean) {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web and the back office's components write their styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // The card payment page is a window that the app opens and then watches.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: isHttps,
  });
}

const refuseUnknown: RequestHandler = (_req, _res, next) => next(notFound('route'));

export async function startHttp(ctx: Context, features: Feature[], gates: Gatekeepers) {
  const { config } = ctx;
  const app = express().disable('etag').disable('x-powered-by').set('trust proxy', config.trustedProxies);
  app.use(securityHeaders(config.publicUrl?.startsWith('https:') ?? false));
  app.use(observeRequests(ctx));
  app.use(API_PREFIX, apiRouter(ctx, Object.assign({}, ...features.map(({ routes }) => routes)), gates));
  for (const { pages } of features) if (pages) app.use(pages(ctx));
  app.use('/api', refuseUnknown);
  app.use('/admin', singlePageApp(config.adminDir), refuseUnknown);
  app.use(singlePageApp(config.webDir), refuseUnknown);
  app.use(answerErrors(ctx.log));

  // Longer than a proxy keeps an idle connection, so that it never reuses one that we are closing.
  const server = createServer({ keepAliveTimeout: 75_000 }, app).listen(config.port, config.host);
  await once(server, 'listening');
  const closeSockets = serveLiveSocket(ctx, server, gates.authenticate);
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      closeSockets();
      const impatience = setTimeout(() => server.closeAllConnections(), FINISH_REQUESTS_WITHIN_MS);
      const idleSweep = setInterval(() => server.closeIdleConnections(), 50);
      await once(server.close(), 'close');
      clearTimeout(impatience);
      clearInterval(idleSweep);
    },
  };
}
