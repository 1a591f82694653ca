export * from './format.ts';
export { isRtl, language, locale } from './language.ts';
export { noticeText } from './notices.ts';
export { loadWords, t } from './translate.ts';
