import '@formatjs/intl-pluralrules/locale-data/da.js';

export { default as notices } from '@reseller/core/locales/da/notices.json';
export const files = require.context('.', false, /\.json$/);
