import '@formatjs/intl-pluralrules/locale-data/cs.js';

export { default as notices } from '@reseller/core/locales/cs/notices.json';
export const files = require.context('.', false, /\.json$/);
