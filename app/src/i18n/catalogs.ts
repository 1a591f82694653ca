/** Lazy, so that only one language is evaluated on a phone, and only one is downloaded by a browser. */
const folders = require.context('./locales', true, /index\.ts$/, 'lazy');

/** One language's words by namespace, with its plural rules loaded. */
export async function loadCatalog(language: string): Promise<Record<string, object>> {
  const path = `./${language}/index.ts`;
  const { files, notices } = await folders<Promise<{ files: typeof folders; notices: object }>>(path);
  const namespaces = files.keys().map((file) => [file.slice('./'.length, -'.json'.length), files<object>(file)]);
  return { notices, ...Object.fromEntries(namespaces) };
}
