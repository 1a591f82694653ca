import { type } from 'arktype';
import type { RemoteReturn } from '../orders.ts';
import { id, read } from '../replies.ts';
import { RETURN_LIFE_MS, timeOf } from '../time.ts';
import { failureOf, type HepsiburadaShop, send } from './client.ts';
import { readFeed } from './feeds.ts';
import { linesOfOrder } from './lines.ts';

const claimRow = type({
  number: id,
  status: 'string',
  claimType: 'string',
  'claimDate?': 'string | null',
  orderNumber: id,
  'sku?': 'string | null',
  'MerchantSku?': 'string | null',
  'merchantSku?': 'string | null',
  quantity: 'number.integer',
  'explanation?': 'string | null',
});
const claimRows = claimRow.array();
type Claim = typeof claimRow.infer;

const ENDED: Record<string, RemoteReturn['status']> = {
  Accepted: 'accepted',
  Refunded: 'accepted',
  Rejected: 'withdrawn',
  Cancelled: 'withdrawn',
};

/** Other kinds of claim, such as a missing invoice, bring no goods back. */
async function readClaims(shop: HepsiburadaShop): Promise<Claim[]> {
  const rows = await readFeed(shop, '/claims/merchantId/{merchant}', 100);
  return read(
    claimRows,
    rows.filter((row) => row.claimType === 'Return'),
  );
}

/** A claim is only sure to carry Hepsiburada's SKU; its order has ours. */
async function skuOf(shop: HepsiburadaShop, claim: Claim): Promise<string | undefined> {
  const given = claim.MerchantSku || claim.merchantSku;
  if (given) return given;
  const line = (await linesOfOrder(shop, claim.orderNumber)).find(({ sku }) => sku === claim.sku);
  return line?.merchantSKU || line?.merchantSku || claim.sku || undefined;
}

export async function readReturns(shop: HepsiburadaShop, since: Date): Promise<RemoteReturn[]> {
  const isRecent = (claim: Claim) => (timeOf(claim.claimDate) ?? since).getTime() >= since.getTime() - RETURN_LIFE_MS;
  const claims = (await readClaims(shop)).filter((claim) => !ENDED[claim.status] || isRecent(claim));
  return Array.fromAsync(claims, async (claim) => ({
    id: claim.number,
    orderNumber: claim.orderNumber,
    status: ENDED[claim.status] ?? 'open',
    reason: claim.explanation ?? '',
    lines: [{ sku: await skuOf(shop, claim), qty: claim.quantity }],
    handle: {},
  }));
}

export async function approveReturn(shop: HepsiburadaShop, claim: RemoteReturn): Promise<void> {
  const path = `/claims/number/${encodeURIComponent(claim.id)}/accept`;
  const reply = await send(shop, 'orders', { method: 'POST', path, json: { FinalizedWith: 'Refund' } });
  if (reply.ok) return;
  const current = (await readClaims(shop)).find(({ number }) => number === claim.id);
  if (ENDED[current?.status ?? ''] !== 'accepted') throw failureOf(reply);
}
