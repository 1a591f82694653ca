import '@formatjs/intl-pluralrules/locale-data/es.js';

export { default as notices } from '@reseller/core/locales/es/notices.json';
export const files = require.context('.', false, /\.json$/);
