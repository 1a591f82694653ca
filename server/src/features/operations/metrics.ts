import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@reseller/core';
import { Router } from 'express';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import { requestSeconds } from '../../http/observe.ts';
import { type Context, rowOf } from '../../infra/context.ts';
import { countToday } from './today.ts';

/** Read from Postgres, so one API process reports for every worker too. */
const backlog = sql<Record<string, number>>`
  select (select count(*)::int from offer_changes) + (select count(*)::int from offer_backlog) as offer_changes,
    (select count(*)::int from listings where zero_due_at is not null) as zeros_to_send,
    (select count(*)::int from listings where write_due_at is not null and state <> 'unsent') as offers_to_send,
    (select count(*)::int from listing_batches) as open_batches,
    (select count(*)::int from orders where unsent_to_platform) as orders_to_report`;

function gauge(name: string, help: string, read: () => Promise<Record<string, number>>): Gauge {
  return new Gauge({
    name,
    help,
    labelNames: ['kind'],
    registers: [],
    async collect() {
      for (const [kind, value] of Object.entries(await read())) this.set({ kind }, value);
    },
  });
}

const isSame = (a: string, b: string) => timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));

/** `/metrics` for Prometheus. It exists only when `METRICS_TOKEN` is set. */
export function metricsPage(ctx: Context): Router {
  const { metricsToken } = ctx.config;
  if (!metricsToken) return Router();
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registry.registerMetric(requestSeconds);
  registry.registerMetric(gauge('reseller_backlog', 'Work that waits for a worker', () => rowOf(ctx, backlog)));
  registry.registerMetric(gauge('reseller_to_do', 'Work that waits for staff', () => countToday(ctx)));
  return Router().get('/metrics', async (req, res) => {
    if (!isSame(req.headers.authorization ?? '', `Bearer ${metricsToken}`)) {
      throw new ApiError('not_signed_in', 'Send METRICS_TOKEN as "Authorization: Bearer"');
    }
    res.type(registry.contentType).send(await registry.metrics());
  });
}
