import '@formatjs/intl-pluralrules/locale-data/id.js';

export { default as notices } from '@reseller/core/locales/id/notices.json';
export const files = require.context('.', false, /\.json$/);
