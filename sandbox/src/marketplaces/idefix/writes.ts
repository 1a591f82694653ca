import { ArkErrors, type } from 'arktype';
import { REVIEW_DELAY_MS } from '../../clock.ts';
import { isBanned } from '../../taxonomy.ts';
import { isSecureImageUrl } from '../common/addresses.ts';
import { toKurus } from '../common/money.ts';
import { takeDue } from '../common/queue.ts';
import { taxonomy } from './lookups.ts';
import type { Context } from './protocol.ts';
import type { Batch, InventoryItem, PoolItem, Seller } from './state.ts';

const MAX_IMAGES = 8;

export const fastListing = type({
  barcode: 'string > 0',
  title: 'string > 0',
  vendorStockCode: 'string > 0',
  price: 'number > 0',
  'comparePrice?': 'number >= 0 | null',
  inventoryQuantity: 'number.integer >= 0',
});
export const newProduct = fastListing.and({
  productMainId: 'string > 0',
  description: 'string > 0',
  brandId: 'number.integer',
  categoryId: 'number.integer',
  vatRate: 'number >= 0',
  'images?': type({ url: 'string.url' }).array(),
  'attributes?': type({
    attributeId: 'number.integer',
    'attributeValueId?': 'number.integer | null',
    'customAttributeValue?': 'string | null',
  }).array(),
});
const inventoryChange = type({
  'price?': 'number > 0 | null',
  'comparePrice?': 'number >= 0 | null',
  'inventoryQuantity?': 'number.integer >= 0 | null',
  'deliveryType?': "'regular' | 'same_day_shipping' | null",
});

function attributeFailure({ categoryId, attributes = [] }: typeof newProduct.infer): string | undefined {
  const known = taxonomy.leaves.get(categoryId)?.attributes;
  if (!known) return 'DATA_PARSE_ERROR';
  const sentIds = new Set(attributes.map(({ attributeId }) => attributeId));
  if (sentIds.size < attributes.length) return 'ATTRIBUTE_MULTIPLE_NOT_ALLOWED';
  if (known.some(({ id, required }) => required && !sentIds.has(id))) return 'CATEGORY_MANDATORY_ATTRIBUTE_MISSED';
  for (const { attributeId, attributeValueId, customAttributeValue } of attributes) {
    const attribute = known.find(({ id }) => id === attributeId);
    if (attributeValueId == null && customAttributeValue) {
      if (!attribute?.allowsCustom) return 'CUSTOM_ATTRIBUTE_NOT_SUPPORTED_YET';
    } else if (!attribute?.values.some(({ id }) => id === attributeValueId)) return 'ATTRIBUTEVALUE_NOT_DEFINED';
  }
}

function createFailure({ sent, match }: PoolItem): string | undefined {
  const product = newProduct.assert(sent);
  if (!product.images?.length) return 'PRODUCT_IMAGE_MANDATORY_ONCREATE';
  if (product.images.length > MAX_IMAGES || !product.images.every(({ url }) => isSecureImageUrl(url)))
    return 'DATA_PARSE_ERROR';
  if (!taxonomy.brands.has(sent.brandId)) return 'BRAND_NOT_EXIST';
  if (match && match.brandId !== sent.brandId) return 'BRAND_FAILED_TO_MATCH';
  if (match && match.categoryId !== sent.categoryId) return 'CATEGORY_FAILED_TO_MATCH';
  return attributeFailure(product);
}

export function openForSale(seller: Seller, item: PoolItem, keepsFirstOffer: boolean): void {
  const { sent } = item;
  item.status = 'ready_for_sale';
  seller.inventory.set(sent.barcode, {
    sent,
    price: keepsFirstOffer ? toKurus(sent.price) : null,
    comparePrice: toKurus((keepsFirstOffer && sent.comparePrice) || 0),
    stock: keepsFirstOffer ? sent.inventoryQuantity : 0,
  });
}

function intakeFailure({ seller, kind }: Batch, item: PoolItem): string | undefined {
  const earlier = seller.pool.get(item.sent.barcode);
  if (earlier && !earlier.status.endsWith('_declined')) return 'PRODUCT_POOL_ALREADY_EXIST';
  if (kind === 'create') return createFailure(item);
  return item.match ? undefined : 'PRODUCT_BARCODE_NOT_EXIST';
}

function takeIn({ state, clock }: Context, batch: Batch, item: PoolItem): void {
  const { seller, dueAt } = batch;
  item.match = state.catalogue.get(item.sent.barcode);
  const failure = intakeFailure(batch, item);
  if (failure) return void Object.assign(item, { status: 'decline', failure, match: undefined });
  Object.assign(item, { reference: ++state.lastId, pooledAt: dueAt });
  seller.pool.set(item.sent.barcode, item);
  if (!item.match || isBanned(item.sent.title)) {
    item.status = 'waiting_catalog_action';
    state.reviews.push({ seller, item, dueAt: dueAt + clock.scaled(REVIEW_DELAY_MS) });
  } else if (batch.kind === 'create') {
    item.status = 'waiting_vendor_approve';
  } else {
    const { brandId, categoryId, vatRate } = item.match;
    item.sent = { ...item.sent, brandId, categoryId, vatRate };
    openForSale(seller, item, true);
  }
}

function updateOffer({ inventory, switches }: Seller, { sent }: InventoryItem): string | undefined {
  const change = inventoryChange(sent);
  if (change instanceof ArkErrors) return 'DATA_PARSE_ERROR';
  const offer = inventory.get(sent.barcode);
  if (!offer) return 'PRODUCT_NOT_FOUND';
  if (offer.price === null && change.price == null) return 'NO_PRICE';
  const amountOf = (price: number) => toKurus(switches.priceUnit === 'kurus' ? price / 100 : price);
  if (change.price != null) offer.price = amountOf(change.price);
  if (change.comparePrice != null) offer.comparePrice = amountOf(change.comparePrice);
  offer.stock = change.inventoryQuantity ?? offer.stock;
}

function endReviews({ state }: Context, until: number): void {
  for (const { seller, item } of takeDue(state.reviews, ({ dueAt }) => dueAt <= until)) {
    if (isBanned(item.sent.title)) {
      Object.assign(item, { status: 'platform_declined', failure: 'Satışı yasak olan ürünler kataloğa alınamaz.' });
      continue;
    }
    openForSale(seller, item, !seller.switches.staffApprovalDropsOffer);
    if (!state.catalogue.has(item.sent.barcode)) state.catalogue.set(item.sent.barcode, item.sent);
  }
}

function run(context: Context, batch: Batch): void {
  batch.done = true;
  if (batch.kind !== 'inventory') {
    for (const item of batch.items) takeIn(context, batch, item);
    return;
  }
  for (const item of batch.items) {
    item.failure = updateOffer(batch.seller, item);
    item.status = item.failure ? 'decline' : 'completed';
  }
}

/** Runs the batches and ends the reviews whose time has come, in the order that they fell due. */
export function settle(context: Context): void {
  const now = context.clock.now();
  for (const batch of takeDue(context.state.queue, ({ dueAt }) => dueAt <= now)) {
    endReviews(context, batch.dueAt);
    run(context, batch);
  }
  endReviews(context, now);
}
