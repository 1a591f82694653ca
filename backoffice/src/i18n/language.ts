export const LANGUAGE_NAMES = { en: 'English', tr: 'Türkçe' };

type Language = keyof typeof LANGUAGE_NAMES;

const KEY = 'backoffice.language';

export const language: Language = (localStorage.getItem(KEY) ?? navigator.language).startsWith('tr') ? 'tr' : 'en';
export const otherLanguage: Language = language === 'tr' ? 'en' : 'tr';
export const locale = language === 'tr' ? 'tr-TR' : 'en-GB';

/** Reloads, so that an amount typed in one language is never read by the rules of the other. */
export function switchLanguage(): void {
  localStorage.setItem(KEY, otherLanguage);
  location.reload();
}
