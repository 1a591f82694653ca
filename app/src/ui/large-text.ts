import { useWindowDimensions } from 'react-native';
import { useTextScale } from './text-scale';
import { size, TEXT_SCALE_LIMITS, TYPE } from './theme.ts';

/** The narrowest screen, at the usual text size, on which two columns of words still read well. */
const TWO_COLUMN_WIDTH = 330;

/** True when text is so large for the screen that what stood side by side must go one under another. */
export function useIsCramped(): boolean {
  const width = Math.min(useWindowDimensions().width, size.column);
  return width / useTextScale() < TWO_COLUMN_WIDTH;
}

/** The height of a line of body text, for what is drawn level with the first line. */
export const useLineHeight = (): number => TYPE.body.lineHeight * Math.min(useTextScale(), TEXT_SCALE_LIMITS.body);
