import '@formatjs/intl-pluralrules/locale-data/az.js';

export { default as notices } from '@reseller/core/locales/az/notices.json';
export const files = require.context('.', false, /\.json$/);
