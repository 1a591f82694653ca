import { updatedSince } from '../common/timeline.ts';
import { DOMAIN_SUFFIX, LOCATION, type Order, PUBLICATIONS, type Shop, type Visit } from './shop.ts';
import {
  connectionOf,
  fromCursor,
  inventoryItemView,
  orderView,
  type Paging,
  paged,
  productView,
  toCursor,
  variantView,
} from './views.ts';

const READABLE_ORDERS_MS = 60 * 86_400_000;

type ById = { id: string };
export type ProductIdentifier = { id?: string | null; handle?: string | null };
type OrderSearch = Paging & { query?: string | null; sortKey?: string; reverse?: boolean };

export const findProduct = (shop: Shop, { id, handle }: ProductIdentifier) =>
  id ? shop.products.get(id) : shop.productsByHandle.get(handle ?? '');

function isReadable({ shop, clock }: Visit, order: Order): boolean {
  return clock.now() - order.createdAt <= READABLE_ORDERS_MS || shop.switches.scopes.includes('read_all_orders');
}

/** The times that a search allows for a field. As at Shopify, a term that cannot be read is ignored. */
function rangeOf(query: string, field: string): { from: number; to: number } {
  const range = { from: 0, to: Number.POSITIVE_INFINITY };
  for (const [, comparison, text = ''] of query.matchAll(RegExp(`${field}:([<>]=?)['"]([^'"]+)['"]`, 'g'))) {
    const second = Math.floor(Date.parse(text) / 1000) * 1000;
    if (Number.isNaN(second)) continue;
    if (comparison === '>=') range.from = second;
    if (comparison === '>') range.from = second + 1000;
    if (comparison === '<') range.to = second;
    if (comparison === '<=') range.to = second + 1000;
  }
  return range;
}

function orders({ first, after, query, sortKey, reverse }: OrderSearch, visit: Visit) {
  const updated = rangeOf(query ?? '', 'updated_at');
  const created = rangeOf(query ?? '', 'created_at');
  const onlyReturns = /return_status:(?!no_return)/i.test(query ?? '');
  const positionOf = (order: Order) => [sortKey === 'UPDATED_AT' ? order.updatedAt : order.createdAt, order.serial];
  const compare = ([timeA = 0, serialA = 0]: number[], [timeB = 0, serialB = 0]: number[]) =>
    (timeA - timeB || serialA - serialB) * (reverse ? -1 : 1);
  const last = after ? fromCursor(after) : undefined;
  const matches = updatedSince(visit.shop.timeline, Math.max(updated.from, created.from))
    .filter((order) => order.updatedAt < updated.to && order.createdAt >= created.from && order.createdAt < created.to)
    .filter((order) => isReadable(visit, order) && (!onlyReturns || order.returns.length > 0))
    .filter((order) => !last || compare(positionOf(order), last) > 0)
    .sort((a, b) => compare(positionOf(a), positionOf(b)));
  const edges = matches
    .slice(0, first)
    .map((order) => ({ cursor: toCursor(positionOf(order)), node: orderView(visit, order) }));
  return connectionOf(edges, matches.length > first);
}

function order({ id }: ById, visit: Visit) {
  const found = visit.shop.orders.get(id);
  return found && isReadable(visit, found) ? orderView(visit, found) : undefined;
}

function product(identifier: ProductIdentifier, visit: Visit) {
  const found = findProduct(visit.shop, identifier);
  return found && productView(visit, found);
}

function node({ id }: ById, visit: Visit) {
  const variant = visit.shop.variants.get(id);
  if (variant) return variantView(visit, variant);
  const stocked = visit.shop.variantsByItem.get(id);
  return stocked ? inventoryItemView(stocked) : (product({ id }, visit) ?? order({ id }, visit));
}

function productVariants(search: Paging & { query?: string | null }, visit: Visit) {
  const terms = [...(search.query ?? '').matchAll(/(sku|barcode):['"]?([^'"\s)]+)/g)];
  const wanted = new Set(terms.map(([, field, value]) => `${field}:${value}`));
  const matches = visit.shop.variants
    .values()
    .filter(({ sku, barcode }) => wanted.size === 0 || wanted.has(`sku:${sku}`) || wanted.has(`barcode:${barcode}`));
  return paged(matches, (variant) => variantView(visit, variant))(search);
}

export const queries = {
  shop: (_: unknown, { shop }: Visit) => ({
    name: 'Örnek Mağaza',
    myshopifyDomain: shop.id + DOMAIN_SUFFIX,
    currencyCode: shop.switches.currency,
    taxesIncluded: true,
    plan: { publicDisplayName: 'Basic' },
  }),
  currentAppInstallation: (_: unknown, { shop }: Visit) => ({
    accessScopes: shop.switches.scopes.map((handle) => ({ handle })),
  }),
  locations: paged([LOCATION]),
  publications: paged(PUBLICATIONS, ({ id, handle, title }) => ({
    id,
    channels: paged([{ handle }]),
    catalog: { __typename: 'AppCatalog', title, apps: paged([{ handle }]) },
  })),
  node,
  nodes: ({ ids }: { ids: string[] }, visit: Visit) => ids.map((id) => node({ id }, visit)),
  product,
  productByIdentifier: ({ identifier }: { identifier: ProductIdentifier }, visit: Visit) => product(identifier, visit),
  products: (paging: Paging, visit: Visit) =>
    paged(visit.shop.products.values(), (found) => productView(visit, found))(paging),
  productVariants,
  order,
  orders,
  job: ({ id }: ById, { shop }: Visit) => ({ id, done: !shop.cancelJobs.some((job) => job.id === id) }),
};
