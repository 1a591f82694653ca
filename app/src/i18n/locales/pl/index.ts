import '@formatjs/intl-pluralrules/locale-data/pl.js';

export { default as notices } from '@reseller/core/locales/pl/notices.json';
export const files = require.context('.', false, /\.json$/);
