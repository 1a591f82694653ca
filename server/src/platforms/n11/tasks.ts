import { type } from 'arktype';
import type { Handle, ItemResult, ListingDraft, ListingRef, Offer, OfferUpdate, WriteOutcome } from '../connector.ts';
import { id, read, toLira } from '../replies.ts';
import { refused, vetted } from '../results.ts';
import { call, type N11Shop } from './client.ts';
import { readListings } from './listings.ts';
import { BRAND_ATTRIBUTE_ID } from './taxonomy.ts';

export const MAX_TASK_ITEMS = 1000;
const INTEGRATOR = 'DropshippingReseller';
const PREPARING_DAYS = 3;
const MAX_STOCK = 999_999;
const MIN_TITLE_LENGTH = 15;

const receipt = type({ 'id?': id.or('null'), status: 'string', 'reasons?': 'string[] | null' });
const taskReport = type({
  'status?': 'string | null',
  'skus?': type({
    content: type({ 'itemCode?': id.or('null'), status: 'string', 'reasons?': 'string[] | null' }).array(),
  }).or('null'),
});

interface Task<Item> {
  name: 'product-create' | 'price-stock-update';
  problemOf(item: Item): string | undefined;
  rowOf(item: Item): object;
}

async function queue<Item extends ListingRef>(shop: N11Shop, items: Item[], task: Task<Item>): Promise<WriteOutcome> {
  const { valid, results } = vetted(items, task.problemOf);
  if (valid.length === 0) return { results };
  const json = { payload: { integrator: INTEGRATOR, skus: valid.map(task.rowOf) } };
  const answer = read(receipt, await call(shop, `/ms/product/tasks/${task.name}`, { method: 'POST', json }));
  if (answer.id && answer.status !== 'REJECT') return { results, ticket: { name: task.name, taskId: answer.id } };
  const reason = answer.reasons?.join('; ') || answer.status;
  return { results: [...results, ...valid.map(({ sku }) => refused(sku, reason))] };
}

/** A higher list price would show as struck through. */
const pricesOf = ({ price }: Offer) => ({ salePrice: toLira(price), listPrice: toLira(price), currencyType: 'TL' });
const quantityOf = ({ stock }: Offer) => ({ quantity: Math.min(stock, MAX_STOCK) });

/** A title that is too short for n11 gains the brand, and then the category. */
function titleOf({ title, brand, category }: ListingDraft): string | undefined {
  const branded = title.includes(brand.name) ? title : `${brand.name} ${title}`.trim();
  return [title, branded, `${branded} ${category.name}`].find(({ length }) => length >= MIN_TITLE_LENGTH);
}

function attributesOf({ attributes, brand }: ListingDraft) {
  const hasBrand = attributes.some((attribute) => attribute.id === BRAND_ATTRIBUTE_ID);
  const all = hasBrand ? attributes : [{ id: BRAND_ATTRIBUTE_ID, valueId: null, value: brand.name }, ...attributes];
  return all.map(({ id, valueId, value }) => ({
    id: Number(id),
    valueId: valueId ? Number(valueId) : null,
    customValue: valueId ? null : value,
  }));
}

export const createListings = (shop: N11Shop, drafts: ListingDraft[]) =>
  queue(shop, drafts, {
    name: 'product-create',
    problemOf(draft) {
      if (draft.price <= 0n) return 'n11 needs a price above zero';
      if (!titleOf(draft)) return `n11 needs a title of at least ${MIN_TITLE_LENGTH} characters`;
      if (!Number(draft.category.id)) return 'n11 needs a mapped category';
      if (draft.imageUrls.length === 0) return 'n11 needs a picture';
      return [0, 1, 10, 20].includes(draft.vatPct) ? undefined : 'n11 needs a VAT rate of 0, 1, 10 or 20';
    },
    rowOf: (draft) => ({
      title: titleOf(draft),
      description: draft.description,
      categoryId: Number(draft.category.id),
      productMainId: draft.modelCode,
      preparingDay: PREPARING_DAYS,
      shipmentTemplate: shop.keys.shipmentTemplate,
      stockCode: draft.sku,
      catalogId: null,
      // n11 reads it as a number, and drops one that is not a real barcode.
      barcode: /^\d{8,14}$/.test(draft.barcode) ? draft.barcode : null,
      images: draft.imageUrls.slice(0, 8).map((url, at) => ({ url, order: at + 1 })),
      attributes: attributesOf(draft),
      vatRate: draft.vatPct,
      ...pricesOf(draft),
      ...quantityOf(draft),
    }),
  });

export const updateOffers = (shop: N11Shop, offers: OfferUpdate[]) =>
  queue(shop, offers, {
    name: 'price-stock-update',
    problemOf: ({ changed, price }) => (changed.price && price <= 0n ? 'n11 needs a price above zero' : undefined),
    rowOf: (offer) => ({
      stockCode: offer.sku,
      ...(offer.changed.price && pricesOf(offer)),
      ...(offer.changed.stock && quantityOf(offer)),
    }),
  });

export async function checkBatch(shop: N11Shop, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const json = { taskId: Number(ticket.taskId), pageable: { page: 0, size: MAX_TASK_ITEMS } };
  const body = await call(shop, '/ms/product/task-details/page-query', { method: 'POST', json, repeatable: true });
  const { status, skus } = read(taskReport, body);
  // A queued task holds a placeholder row with no code, which reads FAIL; in a rejected task that row gives the cause.
  const rows = new Map(skus?.content.map((row) => [row.itemCode || undefined, row]));
  const wholeTask = status === 'REJECT' ? (rows.get(undefined) ?? { status: 'FAIL', reasons: [status] }) : undefined;
  const rowOf = ({ sku }: ListingRef) => rows.get(sku) ?? wholeTask;
  const withStatus = (wanted: string) => waiting.filter((listing) => rowOf(listing)?.status.toUpperCase() === wanted);

  // Reasons are free text, so the shop itself tells a duplicate or a deleted listing from a refusal.
  const failed = withStatus('FAIL');
  const states = new Map((await readListings(shop, failed)).map(({ sku, state }) => [sku, state]));
  const isCreate = ticket.name === 'product-create';
  const failures = failed.map((listing): ItemResult => {
    const { sku } = listing;
    const reason = rowOf(listing)?.reasons?.join('; ') || 'n11 gave no reason';
    if (isCreate) return states.has(sku) ? { sku, outcome: 'exists' } : refused(sku, reason);
    if (states.get(sku) === 'in_review') return { sku, outcome: 'later', reason, afterMs: 60_000 };
    return states.has(sku) ? refused(sku, reason) : { sku, outcome: 'missing' };
  });
  const results = [...withStatus('SUCCESS').map(({ sku }): ItemResult => ({ sku, outcome: 'accepted' })), ...failures];
  // An unknown task answers `{}`.
  const hasEnded = !status || status === 'PROCESSED' || status === 'REJECT';
  return hasEnded ? { results } : { results, ticket };
}
