import '@formatjs/intl-pluralrules/locale-data/nb.js';

export { default as notices } from '@reseller/core/locales/nb/notices.json';
export const files = require.context('.', false, /\.json$/);
