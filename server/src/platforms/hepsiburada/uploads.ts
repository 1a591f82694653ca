import { type } from 'arktype';
import type { Handle, ItemResult, ListingRef, OfferUpdate, WriteOutcome } from '../connector.ts';
import { read, toLira } from '../replies.ts';
import { bodyOf, failureOf, type HepsiburadaShop, merchantSkuOf, send } from './client.ts';
import { LISTINGS, STOCK_IS_THEIRS } from './listings.ts';

type Upload = 'price' | 'stock';

/** Known only by their words: their HTTP status may be 200 or 400. */
const LIMITS = [
  { words: 'too many ongoing/waiting', reason: 'Hepsiburada is still working on earlier uploads', afterMs: 10_000 },
  {
    words: 'inventory upload limit',
    reason: "Hepsiburada's daily allowance of updates is used up",
    afterMs: 1_800_000,
  },
];

const Receipt = type({ 'id?': 'string | null', 'Id?': 'string | null' });
const uploadReport = type({
  status: 'string',
  'errors?': type({ 'merchantSku?': 'string | null', 'errors?': 'string[] | null' }).array().or('null'),
  'priceValidations?': type({ 'merchantSku?': 'string | null', type: 'string', 'description?': 'string | null' })
    .array()
    .or('null'),
});

function rowOf(upload: Upload, offer: OfferUpdate) {
  const change = upload === 'price' ? { price: toLira(offer.price) } : { availableStock: offer.stock };
  return { merchantSku: merchantSkuOf(offer), ...change };
}

export async function updateOffers(shop: HepsiburadaShop, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const results = new Map<string, ItemResult>();
  const ticket: Handle = {};
  for (const { sku, ids, changed } of offers) {
    if (changed.stock && ids.warehouse === 'hepsiburada') {
      results.set(sku, { sku, outcome: 'refused', reason: STOCK_IS_THEIRS });
    }
  }
  for (const upload of ['price', 'stock'] as const) {
    // Stock waits for a price that was put off, lest it sell at the old one. A zero waits for nothing.
    const due = offers.filter(({ sku, changed, stock }) => {
      const earlier = results.get(sku)?.outcome;
      return changed[upload] && (!earlier || (earlier === 'later' && stock === 0));
    });
    if (due.length === 0) continue;
    const reply = await send(shop, 'listing', {
      method: 'POST',
      path: `${LISTINGS}/${upload}-uploads`,
      json: due.map((offer) => rowOf(upload, offer)),
      alsoQuota: 'uploads',
      repeatable: true,
    });
    const limit = LIMITS.find(({ words }) => reply.text.includes(words));
    if (limit) {
      for (const { sku } of due)
        results.set(sku, { sku, outcome: 'later', reason: limit.reason, afterMs: limit.afterMs });
      continue;
    }
    const uploadId = reply.ok && Receipt.allows(reply.json) && (reply.json.id ?? reply.json.Id);
    if (uploadId) ticket[upload] = uploadId;
    // Once the prices are queued, throwing would say that nothing was done.
    else if (ticket.price) for (const { sku } of due) results.set(sku, { sku, outcome: 'unsure' });
    else throw failureOf(reply);
  }
  return { results: [...results.values()], ticket: ticket.price || ticket.stock ? ticket : undefined };
}

export async function checkUploads(
  shop: HepsiburadaShop,
  ticket: Handle,
  waiting: ListingRef[],
): Promise<WriteOutcome> {
  const problems: { merchantSku?: string | null; reason: string }[] = [];
  let hasFailed = false;
  for (const upload of ['price', 'stock'].filter((name) => ticket[name])) {
    const reply = await send(shop, 'listing', { path: `${LISTINGS}/${upload}-uploads/id/${ticket[upload]}` });
    if (reply.status === 404) return { results: [] };
    const { status, errors, priceValidations } = read(uploadReport, bodyOf(reply));
    if (status !== 'Done' && status !== 'Failed') return { results: [], ticket };
    hasFailed ||= status === 'Failed';
    for (const row of errors ?? []) problems.push({ ...row, reason: row.errors?.join(', ') || status });
    // A price outside the category's band is "Done" with no error, and locks the listing.
    for (const row of priceValidations ?? []) problems.push({ ...row, reason: row.description || row.type });
  }
  const bySku = Map.groupBy(problems, ({ merchantSku }) => merchantSku?.toUpperCase() || undefined);
  const isInDoubt = hasFailed || bySku.has(undefined);
  return {
    results: waiting.map(({ sku }) => {
      const reason = [...new Set(bySku.get(merchantSkuOf({ sku }))?.map((problem) => problem.reason))].join('; ');
      if (!reason) return { sku, outcome: isInDoubt ? 'unsure' : 'accepted' };
      if (/ProductNotFound|ListingDeletedRecently/.test(reason)) return { sku, outcome: 'missing' };
      return { sku, outcome: 'refused', reason };
    }),
  };
}
