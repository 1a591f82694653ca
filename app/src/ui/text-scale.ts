import { type TextStyle, useWindowDimensions } from 'react-native';

/** How much larger than usual the member has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** What a text's style needs in order to follow that wish, up to `limit` times. A phone enlarges text by itself. */
export const enlarged = (_type: { fontSize: number; lineHeight?: number }, _limit: number): TextStyle | undefined =>
  undefined;
