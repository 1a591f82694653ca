import { toDecimal } from '@reseller/core';
import { type } from 'arktype';
import type { Handle, ItemResult, ListingRef, Offer, OfferUpdate, RemoteListing, WriteOutcome } from '../connector.ts';
import type { Reply } from '../http.ts';
import { amount, chunked, read } from '../replies.ts';
import { call, failureOf, MetaData, PAGE_SIZE, send, WooError, type WooShop } from './client.ts';

/** Marks what we created, since a store may use one of our skus for goods of its own. */
export const OUR_MARK = { key: 'dropshipping_listing', value: 'yes' };

export const Product = type({
  id: 'number',
  sku: 'string',
  status: 'string',
  'parent_id?': 'number',
  'global_unique_id?': 'string',
  price: 'string | number | null',
  // `parent` on a variation that shares its product's stock.
  manage_stock: 'boolean | string',
  stock_quantity: 'number | null',
  'meta_data?': MetaData,
});
export type Product = typeof Product.infer;
const FIELDS = 'id,sku,status,parent_id,global_unique_id,price,manage_stock,stock_quantity,meta_data';

const Failed = type({ error: WooError });
const Batch = type({ 'create?': 'unknown[]', 'update?': 'unknown[]' });

const shelfOf = (parentId: string) => (parentId ? `/products/${parentId}/variations` : '/products');

const isParentGone = ({ status, json }: Reply) =>
  status === 404 && WooError.allows(json) && json.code !== 'rest_no_route';

export const idsOf = ({ id, parent_id }: Pick<Product, 'id' | 'parent_id'>): Handle => ({
  id: String(id),
  parentId: parent_id ? String(parent_id) : '',
});

/** What a buyer pays, which is the sale price when the seller has set one. */
const priceOf = ({ price }: Product) => (price === '' || price === null ? undefined : read(amount, price));
const stockOf = (product: Product) => (product.manage_stock === true ? (product.stock_quantity ?? 0) : undefined);

export const isOurs = (product: Product, { ids, barcode }: ListingRef): boolean =>
  ids.id === String(product.id) ||
  (barcode !== '' && product.global_unique_id === barcode) ||
  (product.meta_data ?? []).some(({ key }) => key === OUR_MARK.key);

/** Finds products and variations alike. Like the store, the answer ignores a sku's case. */
export async function findBySku(shop: WooShop, skus: string[]): Promise<(sku: string) => Product | undefined> {
  // A comma separates skus unless it is in the only one asked for.
  const { alone = [], together = [] } = Object.groupBy(skus, (sku) => (sku.includes(',') ? 'alone' : 'together'));
  const found = new Map<string, Product>();
  for (const sku of [...alone, ...chunked(together, PAGE_SIZE).map((some) => some.join(','))]) {
    const page = await call(shop, '/products', { query: { sku, per_page: PAGE_SIZE, _fields: FIELDS } });
    for (const product of read(Product.array(), page)) found.set(product.sku.toLowerCase(), product);
  }
  return (sku) => found.get(sku.toLowerCase());
}

/** A variation is listed only under its parent. */
async function findByIds(shop: WooShop, handles: Handle[]): Promise<Map<string | undefined, Product>> {
  const found = new Map<string | undefined, Product>();
  for (const [parentId, siblings] of Map.groupBy(handles, (ids) => ids.parentId ?? '')) {
    const query = { include: siblings.map(({ id }) => id).join(','), per_page: PAGE_SIZE, _fields: FIELDS };
    const reply = await send(shop, shelfOf(parentId), { query });
    if (isParentGone(reply)) continue;
    if (!reply.ok) throw failureOf(reply);
    for (const product of read(Product.array(), reply.json)) found.set(String(product.id), product);
  }
  return found;
}

/** One search by sku serves most. The rest are looked for by id, since the merchant may have renamed them. */
export async function readListings(shop: WooShop, listings: ListingRef[]): Promise<RemoteListing[]> {
  const bySku = await findBySku(
    shop,
    listings.map(({ sku }) => sku),
  );
  const moved = listings.filter(({ sku, ids }) => ids.id && ids.id !== String(bySku(sku)?.id));
  const byId = await findByIds(
    shop,
    moved.map(({ ids }) => ids),
  );
  return listings.flatMap((listing): RemoteListing[] => {
    const product = byId.get(listing.ids.id) ?? bySku(listing.sku);
    if (!product || !isOurs(product, listing)) return [];
    const offer = { sku: listing.sku, price: priceOf(product), stock: stockOf(product), ids: idsOf(product) };
    return product.status === 'publish'
      ? [{ ...offer, state: 'live' }]
      : [{ ...offer, state: 'paused', reason: `Its status in the store is ${product.status}` }];
  });
}

/** A sale price left in place would stay the selling price, under any floor. */
export const priceFields = ({ price }: Offer) => ({ regular_price: toDecimal(price), sale_price: '' });
/** The store ignores a quantity unless it manages the stock. */
export const stockFields = ({ stock }: Offer) => ({ manage_stock: true, stock_quantity: stock });

/** Judges an entry of a reply against what was sent, since the store drops or reformats values without a word. */
export function resultOf(sku: string, entry: unknown, sent: Partial<Offer>): ItemResult {
  if (Failed.allows(entry)) {
    const { code, message } = entry.error;
    return /_invalid_(id|parent)$/.test(code)
      ? { sku, outcome: 'missing' }
      : { sku, outcome: 'refused', reason: message };
  }
  if (!Product.allows(entry)) return { sku, outcome: 'unsure' };
  if (entry.status === 'trash') return { sku, outcome: 'missing' };
  const isAsSent =
    (sent.price === undefined || priceOf(entry) === sent.price) &&
    (sent.stock === undefined || stockOf(entry) === sent.stock);
  return { sku, outcome: isAsSent ? 'accepted' : 'unsure' };
}

/** Answers an entry for each one sent, in order. A site may take fewer at once than WooCommerce's own 100. */
export async function writeBatch(
  shop: WooShop,
  parentId: string,
  action: 'create' | 'update',
  entries: object[],
): Promise<unknown[]> {
  const reply = await send(shop, `${shelfOf(parentId)}/batch`, {
    method: 'POST',
    json: { [action]: entries },
    repeatable: action === 'update',
  });
  if (reply.status === 413 && entries.length > 1) {
    const answers: unknown[] = [];
    for (const half of chunked(entries, Math.ceil(entries.length / 2))) {
      answers.push(...(await writeBatch(shop, parentId, action, half)));
    }
    return answers;
  }
  if (isParentGone(reply)) return entries.map(() => ({ error: reply.json }));
  if (!reply.ok) throw failureOf(reply);
  const answers = read(Batch, reply.json)[action];
  return entries.map((_, at) => answers?.[at]);
}

export async function updateOffers(shop: WooShop, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const { known = [], unknown = [] } = Object.groupBy(offers, ({ ids }) => (ids.id ? 'known' : 'unknown'));
  // Reading a listing back finds its id.
  const results = unknown.map(({ sku }): ItemResult => ({ sku, outcome: 'unsure' }));
  for (const [parentId, group] of Map.groupBy(known, ({ ids }) => ids.parentId ?? '')) {
    const entries = group.map((offer) => ({
      id: Number(offer.ids.id),
      ...(offer.changed.price && priceFields(offer)),
      ...(offer.changed.stock && stockFields(offer)),
    }));
    const answers = await writeBatch(shop, parentId, 'update', entries);
    for (const [at, { sku, changed, price, stock }] of group.entries()) {
      results.push(resultOf(sku, answers[at], { ...(changed.price && { price }), ...(changed.stock && { stock }) }));
    }
  }
  return { results };
}
