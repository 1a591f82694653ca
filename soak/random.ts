import { hash } from 'node:crypto';

export type Random = ReturnType<typeof randomFrom>;

/** The same seed gives the same draws. */
export function randomFrom(seed: string) {
  let draws = 0;
  const between = (least: number, most: number) =>
    least + (hash('sha256', `${seed} ${draws++}`, 'buffer').readUInt32BE() % (most - least + 1));
  return {
    between,
    oneIn: (times: number) => between(1, times) === 1,
    pick<T>(items: readonly T[]): T {
      const item = items[between(0, items.length - 1)];
      if (item === undefined) throw new Error('There is nothing to pick from');
      return item;
    },
    shuffle: <T>(items: readonly T[]): T[] =>
      items
        .map((item) => ({ item, place: between(0, 2 ** 30) }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}
