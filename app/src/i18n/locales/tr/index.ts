import '@formatjs/intl-pluralrules/locale-data/tr.js';

export { default as notices } from '@reseller/core/locales/tr/notices.json';
export const files = require.context('.', false, /\.json$/);
