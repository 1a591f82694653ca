import '@formatjs/intl-pluralrules/locale-data/fa.js';

export { default as notices } from '@reseller/core/locales/fa/notices.json';
export const files = require.context('.', false, /\.json$/);
