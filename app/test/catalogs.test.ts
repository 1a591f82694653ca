import languages from '../src/i18n/languages.json';
import { loadCatalog } from './support/catalogs.ts';

const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
/** Names and trade terms stay the same in many languages; a catalog that was never translated is far above this. */
const MAX_SHARE_IN_ENGLISH = 0.2;

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const wordsOf = async (language) => new Map(flatten(await loadCatalog(language)));

/** A plural form may spell its number out, so `count` is optional there. */
const placeholdersOf = (key, text) =>
  [...new Set(text.match(/{{.*?}}/g))].filter((name) => !(PLURAL_FORM.test(key) && name === '{{count}}')).sort();

test.each(languages)('%s has every key, plural form and placeholder', async (language) => {
  const [english, own] = await Promise.all([wordsOf('en'), wordsOf(language)]);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expected = [...english].flatMap(([key, text]) => {
    if (!PLURAL_FORM.test(key)) return [[key, placeholdersOf(key, text)]];
    const forms = key.endsWith('_other') ? pluralCategories : [];
    return forms.map((form) => [key.replace(PLURAL_FORM, `_${form}`), placeholdersOf(key, text)]);
  });
  const found = [...own].filter(([, text]) => text.trim()).map(([key, text]) => [key, placeholdersOf(key, text)]);
  expect(Object.fromEntries(found)).toEqual(Object.fromEntries(expected));

  const unchanged = [...own].filter(([key, text]) => language !== 'en' && text === english.get(key));
  expect(unchanged.length / own.size).toBeLessThan(MAX_SHARE_IN_ENGLISH);
});
