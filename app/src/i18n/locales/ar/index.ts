import '@formatjs/intl-pluralrules/locale-data/ar.js';

export { default as notices } from '@reseller/core/locales/ar/notices.json';
export const files = require.context('.', false, /\.json$/);
