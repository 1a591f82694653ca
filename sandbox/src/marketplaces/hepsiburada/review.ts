import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { isBanned } from '../../taxonomy.ts';
import { isEan13 } from '../common/barcodes.ts';
import { toKurus } from '../common/money.ts';
import type { NumberedLeaf } from '../common/numbered-taxonomy.ts';
import { takeDue } from '../common/queue.ts';
import { faultOf, ItemFault, readItem } from '../common/reading.ts';
import { BASE_FIELDS, fieldsOf, taxonomy } from './categories.ts';
import { type Context, isInBand, type Product, type Seller, type State } from './state.ts';

const importedRow = type({ categoryId: 'number', merchant: 'string', attributes: 'Record<string, unknown>' });

const IS_VALID: Record<string, (text: string) => boolean> = {
  Barcode: isEan13,
  GarantiSuresi: (text) => /^\d+$/.test(text),
  kg: (text) => /^\d+([.,]\d+)?$/.test(text),
  tax_vat_rate: (text) => ['0', '1', '10', '20'].includes(text),
  Image1: (text) => /^https?:\/\//.test(text),
};

function validate(leaf: NumberedLeaf, textOf: (id: string) => string): Product['validationResults'] {
  return [...BASE_FIELDS.map((field) => ({ field, values: [] })), ...fieldsOf(leaf)].flatMap(({ field, values }) => {
    const text = textOf(field.id);
    const problem = (message: string) => [{ attributeName: field.name, message: `${field.name} ${message}` }];
    if (!text) return field.mandatory ? problem('alanı zorunludur.') : [];
    const isValid =
      field.type === 'enum' ? values.some(({ name }) => name === text) : (IS_VALID[field.id]?.(text) ?? true);
    return isValid ? [] : problem('değeri geçersiz.');
  });
}

/** A price that is not written with a decimal comma, or is out of band, opens the listing empty and says nothing. */
function openingOffer(priceText: string, stockText: string): Product['opening'] {
  const price = /^\d{1,12}(,\d{1,2})?$/.test(priceText) ? toKurus(priceText.replace(',', '.')) : 0n;
  if (!isInBand(price)) return { price: 0n, stock: 0 };
  return { price, stock: /^\d+$/.test(stockText) ? Number(stockText) : 0 };
}

function importRow(state: State, seller: Seller, sent: unknown, merchantSku: string): Product {
  const { categoryId, merchant, attributes } = readItem(importedRow, sent);
  const leaf = taxonomy.leaves.get(categoryId);
  if (!leaf) throw new ItemFault(`Category not found: ${categoryId}`);
  if (merchant !== seller.id) throw new ItemFault('Merchant does not match the credentials');
  if (!/^\S+$/.test(merchantSku)) throw new ItemFault('merchantSku must be given, without spaces');
  if (seller.products.get(merchantSku)?.status === 'MATCHED') {
    throw new ItemFault('Can not update product in matched or in catalog progress status');
  }
  const textOf = (id: string) => String(attributes[id] ?? '').trim();
  const validationResults = validate(leaf, textOf);
  const [barcode, title] = [textOf('Barcode'), textOf('UrunAdi')];
  const joinsPage = state.pages.has(barcode) && !isBanned(title);
  return {
    merchantSku,
    barcode,
    title,
    brand: textOf('Marka'),
    vatRate: Number(textOf('tax_vat_rate')),
    opening: openingOffer(textOf('price'), textOf('stock')),
    status: validationResults.length > 0 ? 'MISSING_INFO' : joinsPage ? 'PRE_MATCHED' : 'WAITING',
    hbSku: null,
    validationResults,
    rejectReasons: [],
  };
}

export function pageFor(state: State, { barcode, title, brand }: Pick<Product, 'barcode' | 'title' | 'brand'>) {
  const page = state.pages.get(barcode) ?? {
    hbSku: `HBCV${(++state.lastId).toString(36).toUpperCase().padStart(10, '0')}`,
    productName: title,
    brand,
  };
  state.pages.set(barcode, page);
  return page;
}

export function reject(product: Product, reason: string): void {
  product.status = 'REJECTED';
  product.rejectReasons = [reason];
}

export function accept(state: State, seller: Seller, product: Product): void {
  const { hbSku } = pageFor(state, product);
  if (seller.listings.has(hbSku)) {
    reject(product, 'MerchantAlreadyListedAgainstProduct');
    return;
  }
  Object.assign(product, { status: 'MATCHED', hbSku });
  seller.listings.set(hbSku, {
    id: randomUUID(),
    hbSku,
    product,
    ...product.opening,
    lockedPrice: null,
    isSuspended: false,
  });
}

/** Reads the imports that have come due, and finishes the reviews, in the order that they would have happened. */
export function runCatalog({ state, clock }: Context, seller: Seller): void {
  function reviewUpTo(time: number): void {
    for (const { product } of takeDue(seller.reviews, ({ since }) => since + clock.scaled(REVIEW_DELAY_MS) <= time)) {
      if (seller.products.get(product.merchantSku) !== product) continue;
      if (isBanned(product.title)) reject(product, 'Satışı yasak olan ürünler listelenemez.');
      else accept(state, seller, product);
    }
  }

  for (const { queuedAt, rows } of takeDue(seller.importQueue, (one) =>
    clock.hasPassed(one.queuedAt, QUEUE_DELAY_MS),
  )) {
    const since = queuedAt + clock.scaled(QUEUE_DELAY_MS);
    reviewUpTo(since);
    for (const row of rows) {
      row.fault = faultOf(() => {
        const product = importRow(state, seller, row.sent, row.merchantSku);
        row.product = product;
        seller.products.set(row.merchantSku, product);
        if (product.status === 'WAITING') seller.reviews.push({ product, since });
      });
      row.sent = null;
    }
  }
  reviewUpTo(clock.now());
}
