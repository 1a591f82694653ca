import { PAGE_SIZE } from '@reseller/core';
import { wordsOf } from '../catalog/index.ts';

/** Turkish adds its endings to a stem, so `Çanta` and `Çantalar` are told to be alike by how they start. */
const STEM_LENGTH = 5;
const FILLERS = new Set(['ve', 'ile', 'icin']);

const stemsOf = (text: string) =>
  new Set(wordsOf(text).flatMap((word) => (FILLERS.has(word) ? [] : word.slice(0, STEM_LENGTH))));

/** From 0, no stem in common, to 1, all of them. */
export function likenessTo(text: string): (other: string) => number {
  const ours = stemsOf(text);
  return (other) => {
    const theirs = stemsOf(other);
    const shared = [...theirs].filter((stem) => ours.has(stem)).length;
    return shared && shared / (ours.size + theirs.size - shared);
  };
}

/** A page of those that score above 0, highest first. */
export const best = <Item>(items: Item[], scoreOf: (item: Item) => number): Item[] =>
  items
    .map((item) => ({ item, score: scoreOf(item) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, PAGE_SIZE)
    .map(({ item }) => item);
