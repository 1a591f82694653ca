import '@formatjs/intl-pluralrules/locale-data/ro.js';

export { default as notices } from '@reseller/core/locales/ro/notices.json';
export const files = require.context('.', false, /\.json$/);
