import '@formatjs/intl-pluralrules/locale-data/bg.js';

export { default as notices } from '@reseller/core/locales/bg/notices.json';
export const files = require.context('.', false, /\.json$/);
