import '@formatjs/intl-pluralrules/locale-data/sv.js';

export { default as notices } from '@reseller/core/locales/sv/notices.json';
export const files = require.context('.', false, /\.json$/);
