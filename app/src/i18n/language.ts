import { getLocales } from 'expo-localization';
import LANGUAGES from './languages.json';

/** Older or broader codes that phones still report. */
const ALIASES: Record<string, string> = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };
const RIGHT_TO_LEFT = ['ar', 'fa', 'he'];

/** The first supported language among the device's, and the locale that formats it with the device's region. */
export function chooseLanguage(tags: readonly string[]): { language: string; locale: string } {
  for (const tag of tags) {
    const [code = '', ...rest] = tag.toLowerCase().split(/[-_]/);
    const language = ALIASES[code] ?? code;
    if (!LANGUAGES.includes(language)) continue;
    const region = /^(?:[a-z]{4}-)?([a-z]{2}|\d{3})(?:-|$)/.exec(rest.join('-'))?.[1];
    return { language, locale: region ? `${language}-${region.toUpperCase()}` : language };
  }
  return { language: 'en', locale: 'en' };
}

// Settled before the first render, so that the very first launch already has the right direction.
export const { language, locale } = chooseLanguage(getLocales().map(({ languageTag }) => languageTag));
export const isRtl = RIGHT_TO_LEFT.includes(language);
