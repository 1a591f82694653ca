import '@formatjs/intl-pluralrules/locale-data/ka.js';

export { default as notices } from '@reseller/core/locales/ka/notices.json';
export const files = require.context('.', false, /\.json$/);
