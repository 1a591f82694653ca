import ranges from '@fontsource/source-sans-3/unicode.json';
import { FONTS } from '../ui/theme.ts';
import type * as Phone from './fonts.ts';

const files = require.context('../../../node_modules/@fontsource/source-sans-3/files', false, /-[46]00-normal\.woff2$/);

const FAMILY_BY_WEIGHT = { 400: FONTS.regular, 600: FONTS.strong };

/** Only declares the faces: the browser fetches one for each script that it meets, and shows text meanwhile. */
export const loadFonts: typeof Phone.loadFonts = async () => {
  for (const [weight, family] of Object.entries(FAMILY_BY_WEIGHT)) {
    for (const [script, unicodeRange] of Object.entries(ranges)) {
      const url = files<string>(`./source-sans-3-${script}-${weight}-normal.woff2`);
      document.fonts.add(new FontFace(family, `url("${url}")`, { unicodeRange, display: 'swap' }));
    }
  }
};
