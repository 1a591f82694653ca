import '@formatjs/intl-pluralrules/locale-data/zh.js';

export { default as notices } from '@reseller/core/locales/zh/notices.json';
export const files = require.context('.', false, /\.json$/);
