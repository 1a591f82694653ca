import '@formatjs/intl-pluralrules/locale-data/el.js';

export { default as notices } from '@reseller/core/locales/el/notices.json';
export const files = require.context('.', false, /\.json$/);
