import '@formatjs/intl-pluralrules/locale-data/ja.js';

export { default as notices } from '@reseller/core/locales/ja/notices.json';
export const files = require.context('.', false, /\.json$/);
