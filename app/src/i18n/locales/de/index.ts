import '@formatjs/intl-pluralrules/locale-data/de.js';

export { default as notices } from '@reseller/core/locales/de/notices.json';
export const files = require.context('.', false, /\.json$/);
