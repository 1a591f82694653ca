import '@formatjs/intl-pluralrules/locale-data/hu.js';

export { default as notices } from '@reseller/core/locales/hu/notices.json';
export const files = require.context('.', false, /\.json$/);
