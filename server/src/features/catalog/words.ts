import { fold } from '@reseller/core';

/** The distinct words that a text is searched by. A long one is cut, the same way in a name and in a query. */
export const wordsOf = (text: string): string[] => [
  ...new Set(
    fold(text)
      .match(/[\p{L}\p{M}\p{N}]+/gu)
      ?.map((word) => (word.length > 40 ? [...word].slice(0, 40).join('') : word)),
  ),
];

/** What `products.words` holds. */
export const productWords = (name: string, brand: string | null | undefined): string =>
  ` ${wordsOf(`${name} ${brand ?? ''}`)
    .sort()
    .join(' ')} `;
