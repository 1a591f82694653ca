import '@formatjs/intl-pluralrules/locale-data/nl.js';

export { default as notices } from '@reseller/core/locales/nl/notices.json';
export const files = require.context('.', false, /\.json$/);
