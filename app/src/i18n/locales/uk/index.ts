import '@formatjs/intl-pluralrules/locale-data/uk.js';

export { default as notices } from '@reseller/core/locales/uk/notices.json';
export const files = require.context('.', false, /\.json$/);
