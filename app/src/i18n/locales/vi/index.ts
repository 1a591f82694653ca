import '@formatjs/intl-pluralrules/locale-data/vi.js';

export { default as notices } from '@reseller/core/locales/vi/notices.json';
export const files = require.context('.', false, /\.json$/);
