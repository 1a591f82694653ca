import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

/** Reads the same files as `src/i18n/catalogs.ts`, whose `require.context` only Metro has. */
export async function loadCatalog(language) {
  const folder = join(__dirname, '../../src/i18n/locales', language);
  require(`@formatjs/intl-pluralrules/locale-data/${language}.js`);
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  return {
    notices: require(`@reseller/core/locales/${language}/notices.json`),
    ...Object.fromEntries(files.map((file) => [parse(file).name, require(join(folder, file))])),
  };
}
