export * from './format.ts';
export { isRtl, language, locale } from './language.ts';
export { loadWords, t } from './translate.ts';
