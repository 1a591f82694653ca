export { common } from './common.ts';
export { defineWords, type Phrase } from './define-words.ts';
export { describeError, errorWords, problemWords, WordedError } from './errors.ts';
export * from './format.ts';
export { LANGUAGE_NAMES, language, locale, otherLanguage, switchLanguage } from './language.ts';
