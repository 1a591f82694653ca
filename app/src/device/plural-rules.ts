// Hermes has no plural rules, and without them i18next quietly knows only "one" and "other".
import '@formatjs/intl-pluralrules/polyfill-force.js';
