import '../device/plural-rules';
import { createInstance } from 'i18next';
import { loadCatalog } from './catalogs.ts';
import { language } from './language.ts';

const i18n = createInstance();

/** Call it while rendering or acting, never while a module loads: the words arrive later. */
export const t: typeof i18n.t = i18n.t.bind(i18n);

export async function loadWords(): Promise<void> {
  await i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: await loadCatalog(language) } },
    // React shows text as text, and members' own words must not be read as nested keys.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
}
