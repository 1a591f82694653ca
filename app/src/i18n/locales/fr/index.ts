import '@formatjs/intl-pluralrules/locale-data/fr.js';

export { default as notices } from '@reseller/core/locales/fr/notices.json';
export const files = require.context('.', false, /\.json$/);
