import { createInstance } from 'i18next';
import { language } from './language.ts';

export type Phrase = readonly [english: string, turkish: string];

/**
 * A feature's words, which load with its pages. Both languages sit side by side, so neither can lack a key.
 * A key that ends in `_one` is the singular of the key without it.
 */
export function defineWords<Key extends string>(phrases: Record<Key, Phrase>) {
  const column = language === 'en' ? 0 : 1;
  const translation = Object.fromEntries(Object.entries<Phrase>(phrases).map(([key, both]) => [key, both[column]]));
  const words = createInstance();
  void words.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
  return (key: Key, values: Record<string, string | number> = {}): string => words.t(key as string, values);
}
