import { highestOf, highestSalePrice, type Minor, salePriceProblem, toDecimal, toMinor } from '@reseller/core';
import { createRef } from 'react';
import type { TextInputInstance } from 'react-native';
import { amountToType, formatAmount, parseAmount, t } from '../../i18n/index.ts';
import { createStore } from '../../state/store.ts';
import type { Product, StorePrices, Variant } from './queries.ts';

/** Sale prices as they are typed: one for the product, or one for each variant by its id. */
export interface TypedPrices {
  shared: string;
  singles: Record<string, string> | null;
}

/**
 * What is being typed lives outside the screen's state, so that a key press re-renders only the parts that subscribe
 * to `typed`: the field and the profit.
 */
export function createPriceDraft() {
  /** Null while the saved prices stand. */
  const typed = createStore<TypedPrices | null>(null);
  const edited = createStore(false);
  return {
    typed,
    edited,
    /** Whether the field has been left or submitted, from when on it shows its problem. */
    checked: createStore(false),
    input: createRef<TextInputInstance>(),
    set(prices: TypedPrices | null) {
      typed.set(prices);
      edited.set(prices !== null);
    },
  };
}

export type PriceDraft = ReturnType<typeof createPriceDraft>;

function savedPrices({ variants }: Product): TypedPrices {
  const entries = variants.map(({ id, salePrice }) => [id, salePrice ? amountToType(salePrice) : ''] as const);
  const shared = entries[0]?.[1] ?? '';
  return { shared, singles: entries.every(([, text]) => text === shared) ? null : Object.fromEntries(entries) };
}

export const typedFor = ({ shared, singles }: TypedPrices, variant: Variant): string => singles?.[variant.id] ?? shared;

export function priceProblem(prices: TypedPrices, variant: Variant): string | undefined {
  const text = typedFor(prices, variant).trim();
  if (text === '') return t('problems.required');
  const price = parseAmount(text);
  if (price === null) return t('problems.invalid_amount');
  const cost = toMinor(variant.resellerPrice);
  const problem = salePriceProblem(price, cost);
  if (problem === 'too_large') return t('problems.atMost', { max: formatAmount(highestSalePrice(cost)) });
  return problem && t('problems.atLeast', { min: formatAmount(1n) });
}

export const validPrice = (prices: TypedPrices, variant: Variant): Minor | null =>
  priceProblem(prices, variant) ? null : parseAmount(typedFor(prices, variant));

/** For prices that are valid for every variant. */
export function toStorePrices(prices: TypedPrices, { variants }: Product): StorePrices {
  const priced = variants.map((variant) => ({ id: variant.id, price: validPrice(prices, variant) ?? 0n }));
  return {
    // A variant that the operator adds later takes this price, and the highest is the least likely to lose money.
    salePrice: toDecimal(highestOf(0n, ...priced.map(({ price }) => price))),
    variants: prices.singles ? priced.map(({ id, price }) => ({ id, salePrice: toDecimal(price) })) : [],
  };
}

/** Shows why the price cannot be used, and brings its field into view. */
export function askForPrice(draft: PriceDraft): void {
  draft.checked.set(true);
  draft.input.current?.focus();
}

/** What the selling parts of the Product screen share. */
export interface Selling {
  product: Product;
  variant: Variant;
  draft: PriceDraft;
}

export const currentPrices = ({ draft, product }: Selling): TypedPrices => draft.typed.get() ?? savedPrices(product);

export const useTypedPrices = ({ draft, product }: Selling): TypedPrices => draft.typed.use() ?? savedPrices(product);
