import '@formatjs/intl-pluralrules/locale-data/it.js';

export { default as notices } from '@reseller/core/locales/it/notices.json';
export const files = require.context('.', false, /\.json$/);
