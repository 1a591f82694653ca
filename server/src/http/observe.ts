import type { RequestHandler } from 'express';
import { Histogram } from 'prom-client';
import type { Context } from '../infra/context.ts';

export const requestSeconds = new Histogram({
  name: 'reseller_http_request_seconds',
  help: 'Time to answer a request',
  labelNames: ['route', 'status'],
  buckets: [0.002, 0.01, 0.05, 0.25, 1, 5],
  registers: [],
});

/** Times and logs each request by its route's pattern, never its address or body, which can hold a person's details. */
export function observeRequests({ log }: Context): RequestHandler {
  return (_req, res, next) => {
    const startedAt = performance.now();
    res.on('finish', () => {
      const ms = performance.now() - startedAt;
      const labels = { route: res.locals.route ?? 'other', status: res.statusCode };
      requestSeconds.observe(labels, ms / 1000);
      log[res.statusCode < 400 ? 'debug' : 'info']({ ...labels, ms: Math.round(ms) }, 'answered');
    });
    next();
  };
}
