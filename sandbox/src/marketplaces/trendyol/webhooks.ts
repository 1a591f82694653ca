import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import { type Request, Router } from 'express';
import type { Clock } from '../../clock.ts';
import { isLoopbackUrl } from '../common/addresses.ts';
import type { Package } from '../common/packages.ts';
import { takeDue } from '../common/queue.ts';
import { badRequest, type Gate, readBody, refusal } from './gate.ts';
import { packageView } from './package-view.ts';
import type { Seller, Webhook } from './state.ts';

const RETRY_AFTER_MS = 5 * 60_000;
const MOST_ATTEMPTS = 3;
const subscription = type({ url: 'string.url', 'subscribedStatuses?': type(/^[A-Z_]+$/).array() }).and(
  type({ authenticationType: "'API_KEY'", apiKey: 'string > 0' }).or({
    authenticationType: "'BASIC_AUTHENTICATION'",
    username: 'string > 0',
    password: 'string > 0',
  }),
);

/** Never rejects: a failure waits for its retry, and the last one switches the webhook off. */
async function deliver(clock: Clock, seller: Seller, webhook: Webhook, body: string, attempts = 1): Promise<boolean> {
  if (webhook.status !== 'ACTIVE' || !isLoopbackUrl(webhook.url)) return false;
  const headers = { 'content-type': 'application/json', ...webhook.headers };
  const arrived = await fetch(webhook.url, {
    method: 'POST',
    headers,
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(5000),
  })
    .then(async (response) => {
      await response.body?.cancel();
      return response.ok;
    })
    .catch(() => false);
  if (arrived) return true;
  if (attempts >= MOST_ATTEMPTS) webhook.status = 'PASSIVE';
  else seller.redeliveries.push({ webhook, body, attempts, failedAt: clock.now() });
  return false;
}

/** As awkward as Trendyol can be: the change in a page, again as a bare package, and then the state before it. */
export function announce(clock: Clock, seller: Seller, parcel: Package): void {
  const listeners = [...seller.webhooks.values()].filter(
    ({ subscribedStatuses: wanted }) => wanted.length === 0 || wanted.includes(parcel.status.toUpperCase()),
  );
  if (listeners.length === 0) return;
  const view = packageView(parcel, seller);
  const page = JSON.stringify({ totalElements: 1, totalPages: 1, page: 0, size: 1, content: [view] });
  const bare = JSON.stringify(view);
  const bodies = [page, bare, seller.announced.get(parcel.id)];
  seller.announced.set(parcel.id, bare);
  async function tell(webhook: Webhook): Promise<void> {
    for (const body of bodies) if (!body || !(await deliver(clock, seller, webhook, body))) return;
  }
  for (const webhook of listeners) void tell(webhook);
}

export function redeliver(clock: Clock, seller: Seller): void {
  const due = takeDue(seller.redeliveries, ({ failedAt }) => clock.hasPassed(failedAt, RETRY_AFTER_MS));
  for (const { webhook, body, attempts } of due) void deliver(clock, seller, webhook, body, attempts + 1);
}

function readSubscription(req: Request): Omit<Webhook, 'id' | 'status'> {
  const sent = readBody(subscription, req);
  const { url, authenticationType, subscribedStatuses = [] } = sent;
  if (/trendyol|dolap|localhost/i.test(url)) throw badRequest('Adres trendyol, dolap veya localhost içeremez');
  const headers: Webhook['headers'] =
    sent.authenticationType === 'API_KEY'
      ? { 'x-api-key': sent.apiKey }
      : { authorization: `Basic ${Buffer.from(`${sent.username}:${sent.password}`).toString('base64')}` };
  return { url, authenticationType, subscribedStatuses, headers };
}

function subscribe(seller: Seller, req: Request) {
  if (seller.webhooks.size >= 15) throw badRequest('En fazla 15 webhook tanımlanabilir');
  const id = randomUUID();
  seller.webhooks.set(id, { ...readSubscription(req), id, status: 'ACTIVE' });
  return { id };
}

export function webhookRoutes(gate: Gate): Router {
  const change = (edit: (webhook: Webhook, seller: Seller, req: Request) => void) =>
    gate.seller('webhooks', (seller, req) => {
      const webhook = seller.webhooks.get(String(req.params.webhookId));
      if (!webhook) throw refusal(404, 'webhook.not.found', 'Webhook bulunamadı');
      edit(webhook, seller, req);
    });
  const setStatus = (status: Webhook['status']) => change((webhook) => Object.assign(webhook, { status }));
  const update = change((webhook, _seller, req) => Object.assign(webhook, readSubscription(req)));
  const remove = change((webhook, seller) => {
    webhook.status = 'PASSIVE';
    seller.webhooks.delete(webhook.id);
  });
  const list = (seller: Seller) => [...seller.webhooks.values()].map(({ headers: _, ...shown }) => shown);
  const base = '/webhook/sellers/:sellerId/webhooks';
  return Router()
    .post(base, gate.seller('webhooks', subscribe))
    .get(base, gate.seller('webhooks', list))
    .put(`${base}/:webhookId`, update)
    .delete(`${base}/:webhookId`, remove)
    .put(`${base}/:webhookId/activate`, setStatus('ACTIVE'))
    .put(`${base}/:webhookId/deactivate`, setStatus('PASSIVE'));
}
