import { randomUUID } from 'node:crypto';
import { addDays, PLATFORM_IDS, toDecimal, today } from '@reseller/core';
import { buyerNumber } from '@reseller/sandbox';
import { unless } from './client.ts';
import type { Reseller } from './market.ts';
import type { Scene } from './scene.ts';
import { until } from './until.ts';

export async function order({ market, receipts, random }: Scene): Promise<void> {
  const { api } = random.pick(market.resellers);
  const line = { variantId: random.pick(market.variants).id, qty: random.between(1, 2) };
  const { firstName, lastName, phone, address, district, city } = buyerNumber(random.between(0, 999));
  const body = { lines: [line], recipient: { name: `${firstName} ${lastName}`, phone, address, district, city } };
  const idempotencyKey = randomUUID();
  const send = () =>
    api('POST /orders', { body, idempotencyKey }).catch(unless('out_of_stock', 'too_many_waiting_orders'));
  // A double tap, which reaches both APIs at once.
  const replies = await Promise.all(random.oneIn(10) ? [send(), send()] : [send()]);
  const [id, ...others] = new Set(replies.flatMap((reply) => reply?.id ?? []));
  if (others.length > 0) throw new Error('One Idempotency-Key made two orders');
  if (id) receipts.orders.set(idempotencyKey, { id, ...line });
}

export async function cancel({ market, receipts, random }: Scene): Promise<void> {
  const { api } = random.pick(market.resellers);
  const { items } = await api('GET /orders', { query: { status: random.pick(['new', 'awaiting_balance'] as const) } });
  if (items.length === 0) return;
  const params = { id: random.pick(items).id };
  const reply = await api('POST /orders/{id}/cancel', { params }).catch(unless('move_not_allowed'));
  if (reply?.status === 'cancelled') receipts.moves.push({ orderId: reply.id, status: reply.status });
}

export async function topUpByTransfer({ market, receipts, random }: Scene): Promise<void> {
  const { id: userId, api } = random.pick(market.resellers);
  const amount = BigInt(random.between(100_00, 2000_00));
  const query = { amount: toDecimal(amount), senderName: 'Deniz Kaya', transferDate: addDays(today(), -1) };
  const input = { query, upload: market.picture, idempotencyKey: randomUUID() };
  const { id } = await patiently(() => api('POST /top-ups/transfers', input));
  await market.staff
    .api('POST /admin/top-ups/{id}/approve', { params: { id }, body: {} })
    .catch(unless('already_decided'));
  receipts.credits.push({ userId, amount });
}

export async function topUpByCard({ market, receipts, random }: Scene): Promise<void> {
  const { id: userId, api } = random.pick(market.resellers);
  const amount = BigInt(random.between(100_00, 2000_00));
  const input = { body: { amount: toDecimal(amount) }, idempotencyKey: randomUUID() };
  const { id, paymentUrl } = await patiently(() => api('POST /top-ups/cards', input));
  await until('a card payment is credited', async () => {
    const form = { method: 'POST', body: new URLSearchParams({ success: 'true' }) };
    const page = await fetch(paymentUrl, form).catch(() => undefined);
    await page?.body?.cancel();
    if (page?.status === 500) throw new Error('The payment page answered 500');
    return (await api('GET /top-ups/{id}', { params: { id } })).status === 'paid' || undefined;
  });
  receipts.credits.push({ userId, amount });
}

export async function reprice({ market, random, alone }: Scene): Promise<void> {
  const { id, api, salePrices } = random.pick(market.resellers);
  const { productId } = random.pick(market.variants);
  // About a third of these are under the floor.
  const price = BigInt(random.between(120_00, 260_00));
  await alone(`${id} ${productId}`, async () => {
    await api('PUT /store/{productId}', { params: { productId }, body: { salePrice: toDecimal(price) } });
    salePrices.set(productId, price);
  });
}

export async function startJob(
  { receipts }: Scene,
  reseller: Reseller,
  mode: 'create' | 'update',
  productIds: string[],
) {
  const body = { mode, platforms: [...PLATFORM_IDS], productIds };
  const job = await patiently(() => reseller.api('POST /publish-jobs', { body }).catch(unless('nothing_to_publish')));
  if (job) receipts.jobs.push(job.id);
}

export function publish(scene: Scene): Promise<void> {
  const { market, random } = scene;
  const productIds = [random.pick(market.variants).productId];
  return startJob(scene, random.pick(market.resellers), random.oneIn(4) ? 'update' : 'create', productIds);
}

export async function browse({ market, random }: Scene): Promise<void> {
  const route = random.pick(['GET /orders', 'GET /dashboard', 'GET /listings', 'GET /top-ups'] as const);
  await random.pick(market.resellers).api(route);
}

/** Waits out a route's rate limit. */
const patiently = <T>(request: () => Promise<T>): Promise<T> =>
  until('a rate limit lifts', () => request().catch((error) => unless('too_many_requests')(error) ?? undefined));
