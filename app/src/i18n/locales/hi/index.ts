import '@formatjs/intl-pluralrules/locale-data/hi.js';

export { default as notices } from '@reseller/core/locales/hi/notices.json';
export const files = require.context('.', false, /\.json$/);
