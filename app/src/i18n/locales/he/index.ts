import '@formatjs/intl-pluralrules/locale-data/he.js';

export { default as notices } from '@reseller/core/locales/he/notices.json';
export const files = require.context('.', false, /\.json$/);
