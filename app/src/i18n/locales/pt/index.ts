import '@formatjs/intl-pluralrules/locale-data/pt.js';

export { default as notices } from '@reseller/core/locales/pt/notices.json';
export const files = require.context('.', false, /\.json$/);
