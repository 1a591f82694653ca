import '@formatjs/intl-pluralrules/locale-data/ko.js';

export { default as notices } from '@reseller/core/locales/ko/notices.json';
export const files = require.context('.', false, /\.json$/);
