import '@formatjs/intl-pluralrules/locale-data/ru.js';

export { default as notices } from '@reseller/core/locales/ru/notices.json';
export const files = require.context('.', false, /\.json$/);
