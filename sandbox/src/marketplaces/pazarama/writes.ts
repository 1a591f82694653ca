import { randomUUID } from 'node:crypto';
import { ArkErrors, type } from 'arktype';
import { REVIEW_DELAY_MS } from '../../clock.ts';
import { isBanned } from '../../taxonomy.ts';
import { toKurus } from '../common/money.ts';
import { takeDue } from '../common/queue.ts';
import { brands, leaves } from './lookups.ts';
import type { Context } from './protocol.ts';
import { type Batch, type Content, type OfferRow, OUTCOME, type Product, REVIEW, type Seller } from './state.ts';

const UNCHANGED = 'İndirimli fiyat, liste fiyatı ve stok sayısı önceki değerleriyle aynı olamaz';
const ABOVE_LIST = 'İndirimli fiyat liste fiyatından büyük olamaz';

export const namedProduct = type({ name: 'string', code: 'string' });
export const firstOffer = type({
  stockCode: '0 < string <= 100',
  stockCount: 'number.integer >= 0',
  listPrice: 'number > 0',
  salePrice: 'number > 0',
});
const newProduct = firstOffer.and({
  name: '0 < string <= 100',
  displayName: '0 < string <= 250',
  description: 'string > 0',
  code: '0 < string <= 500',
  groupCode: '0 < string <= 10',
  desi: 'number.integer >= 0',
  vatRate: 'number.integer >= 0',
  brandId: 'string',
  categoryId: 'string',
  images: type({ imageurl: 'string.url <= 500' }).array().atLeastLength(1),
  attributes: type({ attributeId: 'string', attributeValueId: 'string' }).array(),
});

export const productOf = (seller: Seller, code: string) => seller.approved.get(code) ?? seller.unapproved.get(code);

export const toProduct = (content: Content, offer: typeof firstOffer.infer, state: Product['state']): Product => ({
  content,
  stockCode: offer.stockCode,
  stock: offer.stockCount,
  listPrice: toKurus(offer.listPrice),
  salePrice: toKurus(offer.salePrice),
  state,
  closed: false,
});

export function* intakeProblems(seller: Seller, data: unknown): Generator<string> {
  const item = newProduct(data);
  if (item instanceof ArkErrors) return yield item.summary;
  const earlier = productOf(seller, item.code);
  if (earlier && earlier.state !== REVIEW.rejected) yield `${item.code} barkodlu ürün zaten mevcut!`;
  if (item.salePrice > item.listPrice) yield ABOVE_LIST;
  if (!brands.has(item.brandId)) yield 'Marka bulunamadı!';
  const leaf = leaves.get(item.categoryId);
  if (!leaf) return yield 'Kategori bulunamadı!';
  for (const { id, name, isRequired } of leaf.attributes) {
    if (isRequired && !item.attributes.some(({ attributeId }) => attributeId === id))
      yield `${name} özelliği zorunludur!`;
  }
  for (const { attributeId, attributeValueId } of item.attributes) {
    const values = leaf.attributes.find(({ id }) => id === attributeId)?.attributeValues;
    if (!values?.some(({ id }) => id === attributeValueId)) yield "Product'a ait attribute bulunamadı!";
  }
}

function sendToStaff({ state, clock }: Context, { seller, dueAt }: Batch, product: Product, priceRow?: OfferRow) {
  state.reviews.push({ seller, product, priceRow, dueAt: dueAt + clock.scaled(REVIEW_DELAY_MS) });
}

function create(context: Context, batch: Batch, data: unknown) {
  const { name: productName, code: productCode } = namedProduct.assert(data);
  const problems = [...intakeProblems(batch.seller, data)];
  if (problems.length === 0) {
    const item = newProduct.assert(data);
    const state = batch.seller.unapproved.has(item.code) ? REVIEW.resubmitted : REVIEW.pending;
    const product = toProduct({ ...item, productId: randomUUID() }, item, state);
    batch.seller.unapproved.set(item.code, product);
    sendToStaff(context, batch, product);
  }
  return problems.map((errorReason) => ({ productName, productCode, errorReason }));
}

function apply(product: Product, row: OfferRow): void {
  row.status = OUTCOME.applied;
  if ('count' in row.change) {
    product.stock = row.change.count;
    return;
  }
  product.listPrice = toKurus(row.change.listPrice);
  product.salePrice = toKurus(row.change.salePrice);
}

function refuse(row: OfferRow, detail: string): void {
  Object.assign(row, { status: OUTCOME.refused, detail });
}

function offerProblem(product: Product, { change }: OfferRow): string | undefined {
  if ('count' in change) return change.count === product.stock ? UNCHANGED : undefined;
  if (change.salePrice > change.listPrice) return ABOVE_LIST;
  const isSame = toKurus(change.listPrice) === product.listPrice && toKurus(change.salePrice) === product.salePrice;
  return isSame ? UNCHANGED : undefined;
}

/** The base of the 70 % rule is not published, so a cut from either the list price or the current price counts. */
const isDeepCut = (product: Product, { change }: OfferRow): boolean =>
  'salePrice' in change &&
  [toKurus(change.listPrice), product.salePrice].some((base) => toKurus(change.salePrice) * 100n <= base * 30n);

function updateOffer(context: Context, batch: Batch, product: Product, row: OfferRow): void {
  if ('salePrice' in row.change && product.heldPrice?.status === OUTCOME.withStaff) {
    refuse(product.heldPrice, 'Daha yeni bir fiyat gönderildi');
  }
  const problem = offerProblem(product, row);
  if (problem) refuse(row, problem);
  else if (isDeepCut(product, row)) {
    row.status = OUTCOME.withStaff;
    product.heldPrice = row;
    sendToStaff(context, batch, product, row);
  } else apply(product, row);
}

function updateOffers(context: Context, batch: Batch, rows: OfferRow[]): void {
  for (const row of rows) {
    const product = batch.seller.approved.get(row.code);
    if (product) updateOffer(context, batch, product, row);
    else refuse(row, 'Ürün bulunamadı');
  }
}

function endReviews({ state }: Context, until: number): void {
  for (const { seller, product, priceRow } of takeDue(state.reviews, ({ dueAt }) => dueAt <= until)) {
    const { content } = product;
    if (priceRow) {
      if (priceRow.status === OUTCOME.withStaff) apply(product, priceRow);
    } else if (isBanned(`${content.name} ${content.displayName}`)) {
      product.state = REVIEW.rejected;
    } else {
      product.state = REVIEW.approved;
      seller.unapproved.delete(content.code);
      seller.approved.set(content.code, product);
      if (!state.catalogue.has(content.code)) state.catalogue.set(content.code, content);
    }
  }
}

/** Applies the batches and ends the reviews whose time has come, in the order that they fell due. */
export function settle(context: Context): void {
  const now = context.clock.now();
  for (const batch of takeDue(context.state.queue, ({ dueAt }) => dueAt <= now)) {
    endReviews(context, batch.dueAt);
    if (batch.kind === 'create') batch.failures = batch.products.flatMap((data) => create(context, batch, data));
    else updateOffers(context, batch, batch.rows);
  }
  endReviews(context, now);
}
