import '@formatjs/intl-pluralrules/locale-data/en.js';

export { default as notices } from '@reseller/core/locales/en/notices.json';
export const files = require.context('.', false, /\.json$/);
