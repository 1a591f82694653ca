import { existsSync, readFileSync } from 'node:fs';
import { packagePath } from './paths.ts';

type Catalog = 'notices' | 'statement';
type Words = Record<string, string>;

/** The locale that a device's tag names, or English when it names none that is known. */
export function knownLocale(tag: string | undefined): Intl.Locale {
  try {
    const [known = 'en'] = Intl.DateTimeFormat.supportedLocalesOf(tag?.replaceAll('_', '-'));
    return new Intl.Locale(known);
  } catch {
    return new Intl.Locale('en');
  }
}

const loaded = new Map<string, Words>();

function load(catalog: Catalog, language: string): Words {
  const file = packagePath(`core/locales/${language}/${catalog}.json`);
  const words: Words = loaded.get(file) ?? (existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});
  loaded.set(file, words);
  return words;
}

/** Looks words up in `core/locales`, in English where the language lacks them. */
export function wordsOf(catalog: Catalog, { language }: Intl.Locale): (key: string) => string {
  const [own, english] = [load(catalog, language === 'no' ? 'nb' : language), load(catalog, 'en')];
  return (key) => own[key] ?? english[key] ?? key;
}
