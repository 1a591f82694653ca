import '@formatjs/intl-pluralrules/locale-data/fi.js';

export { default as notices } from '@reseller/core/locales/fi/notices.json';
export const files = require.context('.', false, /\.json$/);
