import { ERROR_STATUSES, FIELD_PROBLEMS, NOTICE_TARGETS } from '@reseller/core';
import { chooseLanguage } from '../src/i18n/language.ts';
import { loadCatalog } from './support/catalogs.ts';

function onPhoneIn(languageTag) {
  jest.resetModules();
  require('expo-localization').getLocales.mockReturnValue([{ languageTag }]);
  return require('../src/i18n/index.ts');
}

test.each([
  [['tr-TR'], 'tr', 'tr-TR'],
  [['pt-BR'], 'pt', 'pt-BR'],
  [['zh-Hant'], 'zh', 'zh'],
  [['zh-Hant-TW'], 'zh', 'zh-TW'],
  [['no_NO'], 'nb', 'nb-NO'],
  [['iw-IL'], 'he', 'he-IL'],
  [['es-419'], 'es', 'es-419'],
  [['de-u-ca-gregory'], 'de', 'de'],
  [['sw-KE', 'fr-CA', 'en-US'], 'fr', 'fr-CA'],
  [['tlh'], 'en', 'en'],
  [[], 'en', 'en'],
])('a phone set to %j speaks %s', (tags, language, locale) => {
  expect(chooseLanguage(tags)).toEqual({ language, locale });
});

test('every error code, field problem and notice has words', async () => {
  const { errors, problems, notices } = await loadCatalog('en');
  expect(Object.keys(ERROR_STATUSES).filter((code) => !errors[code])).toEqual([]);
  expect(FIELD_PROBLEMS.filter((problem) => !problems[problem])).toEqual([]);
  expect(Object.keys(NOTICE_TARGETS).filter((kind) => !notices[kind])).toEqual([]);
});

test('a Turkish phone shows and reads amounts and ages the Turkish way', async () => {
  const i18n = onPhoneIn('tr-TR');
  await i18n.loadWords();
  expect(i18n.formatAmount('-13920.43')).toBe('−₺13.920,43');
  expect(i18n.splitAmount('₺13.920,43')).toEqual({ before: '₺', whole: '13.920', after: ',43' });
  expect(['1.250', '199.90', '1,250'].map(i18n.parseAmount)).toEqual([125000n, 19990n, null]);
  expect(i18n.formatPercent('15.5')).toBe('%15,5');
  expect(i18n.formatAge(new Date(Date.now() - 3 * 3_600_000).toISOString())).toBe('3 saat önce');
});

test.each(['en-US', 'de-DE', 'fr-FR', 'hi-IN', 'ar-EG', 'fa-IR', 'he-IL'])(
  '%s reads back the amounts it shows',
  (tag) => {
    const { amountToType, currencySign, formatAmount, parseAmount, isRtl } = onPhoneIn(tag);
    expect(parseAmount(formatAmount(123456789n))).toBe(123456789n);
    expect(parseAmount(amountToType(125050n))).toBe(125050n);
    expect(currencySign()).toBe('₺');
    expect(isRtl).toBe(/^(ar|fa|he)/.test(tag));
  },
);
